import { createNavigationContainerRef, type NavigatorScreenParams } from "@react-navigation/native";
import type { LocalDate, PeriodKind } from "@route-receipt/workout";

export type TabRoutes = {
  /** Without a date, Today. */
  Home: { date?: LocalDate } | undefined;
  Summaries: { kind?: PeriodKind; date?: LocalDate } | undefined;
  Wall: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `print` plays the print animation first. `asShared` shows it masked, as an export is. */
  Receipt: { workoutId: string; print?: boolean; asShared?: boolean };
  Onboarding: undefined;
  Recorder: undefined;
  Import: undefined;
  Paywall: undefined;
  Zones: undefined;
  Licences: undefined;
  Widgets: undefined;
  StreetMaps: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how the library takes route types
    interface RootParamList extends StackRoutes {}
  }
}

/** For code outside any screen, such as the end of an import. */
export const navigator = createNavigationContainerRef<StackRoutes>();
