import type { LocalDate, PeriodKind } from "@route-receipt/workout";

export const LINK_PREFIX = "routereceipt://";

/** Addresses that widgets, notifications and shortcuts open. app/linking.ts reads them. */
export const links = {
  today: `${LINK_PREFIX}day`,
  day: (date: LocalDate): string => `${LINK_PREFIX}day/${date}`,
  summary: (kind: PeriodKind, date: LocalDate): string => `${LINK_PREFIX}summary/${kind}/${date}`,
  recorder: `${LINK_PREFIX}record`,
};
