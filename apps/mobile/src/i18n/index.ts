import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { fileImportStrings } from "@/src/features/file-import/strings";
import { healthStrings } from "@/src/features/health/strings";
import { mapStrings } from "@/src/features/map/strings";

import { commonStrings } from "./common";

/** One namespace for each feature, kept in that feature's strings.ts. */
const english = {
  common: commonStrings,
  fileImport: fileImportStrings,
  health: healthStrings,
  map: mapStrings,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: english },
  defaultNS: "common",
  initAsync: false,
  // React never reads a string as markup.
  interpolation: { escapeValue: false },
});
