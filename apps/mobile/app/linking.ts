import type { LinkingOptions } from "@react-navigation/native";
import { PERIOD_KINDS } from "@route-receipt/workout";
import { z } from "zod";

import { LINK_PREFIX } from "@/src/lib/links";
import type { StackRoutes } from "@/src/lib/routes";

// Any app can send a link, so a part that makes no sense falls back to its default.
const date = (text: string): string | undefined => z.iso.date().safeParse(text).data;
const kind = (text: string): string | undefined => z.enum(PERIOD_KINDS).safeParse(text).data;

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Home: { path: "day/:date?", parse: { date } },
          Summaries: { path: "summary/:kind?/:date?", parse: { kind, date } },
          Wall: "wall",
          Profile: "profile",
        },
      },
      Receipt: "receipt/:workoutId",
      Onboarding: "welcome",
      Recorder: "record",
      Import: "import",
      Paywall: "pro",
      Zones: "zones",
      Licences: "licences",
      Widgets: "widgets",
      StreetMaps: "street-maps",
    },
  },
};
