import { receiptWording } from "@route-receipt/receipt";
import { wallWording } from "@route-receipt/wall";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { fileImportStrings } from "@/src/features/file-import/strings";
import { healthStrings } from "@/src/features/health/strings";
import { homeStrings } from "@/src/features/home/strings";
import { mapStrings } from "@/src/features/map/strings";
import { notificationStrings } from "@/src/features/notifications/strings";
import { onboardingStrings } from "@/src/features/onboarding/strings";
import { permissionStrings } from "@/src/features/permissions/strings";
import { privacyStrings } from "@/src/features/privacy/strings";
import { proStrings } from "@/src/features/pro/strings";
import { profileStrings } from "@/src/features/profile/strings";
import { receiptStrings } from "@/src/features/receipts/strings";
import { recorderStrings } from "@/src/features/recorder/strings";
import { summaryStrings } from "@/src/features/summaries/strings";
import { wallStrings } from "@/src/features/wall/strings";
import { widgetStrings } from "@/src/features/widgets/strings";

import { commonStrings } from "./common";

/** One namespace for each feature, kept in that feature's strings.ts. */
const english = {
  common: commonStrings,
  profile: profileStrings,
  widgets: widgetStrings,
  privacy: privacyStrings,
  pro: proStrings,
  home: homeStrings,
  onboarding: onboardingStrings,
  paper: receiptWording,
  poster: wallWording,
  receipts: receiptStrings,
  summaries: summaryStrings,
  wall: wallStrings,
  fileImport: fileImportStrings,
  health: healthStrings,
  notifications: notificationStrings,
  permissions: permissionStrings,
  map: mapStrings,
  recorder: recorderStrings,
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
