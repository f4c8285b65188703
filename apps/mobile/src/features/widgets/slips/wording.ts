import {
  distanceFigure,
  type Figure,
  groupBy,
  printClock,
  printFigure,
  type Totals,
  type Units,
} from "@route-receipt/workout";

import { i18n } from "@/src/i18n";

import type { Sketch, Tally } from "../domain/model";

export const t = i18n.getFixedT(null, "widgets");

const MOST_TYPE_CHARACTERS = 15;

const isByTime = ({ count, distanceM }: Totals): boolean => count > 0 && distanceM === 0;
const minutesOf = ({ activeSeconds }: Totals): number => Math.round(activeSeconds / 60);

/** As on a receipt: the distance, or the time if nothing covered any. */
export function totalFigure(totals: Totals, units: Units): Figure {
  return isByTime(totals)
    ? { value: printClock(totals.activeSeconds), unit: "" }
    : distanceFigure(totals.distanceM, units);
}

export function printTotal(totals: Totals, units: Units): string {
  return printFigure(totalFigure(totals, units));
}

/** For a column five characters wide. */
export function printBriefly(totals: Totals, units: Units): string {
  if (!isByTime(totals)) {
    const { value } = distanceFigure(totals.distanceM, units, 1);
    return value.length <= 4 ? value : distanceFigure(totals.distanceM, units, 0).value;
  }
  const minutes = minutesOf(totals);
  if (minutes < 60) return t("slip.minutes", { minutes });
  return t("slip.hours", {
    hours: Math.floor(minutes / 60),
    minutes: `${minutes % 60}`.padStart(2, "0"),
  });
}

/** "Run x2 + Walk", or a count where that would be too long. */
export function printTypes(sketches: readonly Sketch[]): string {
  const types = Array.from(
    groupBy(sketches, ({ type }) => type),
    ([type, { length: count }]) => {
      const name = i18n.t(`types.${type}`);
      return count > 1 ? `${name} ${t("slip.times", { count })}` : name;
    },
  ).join(" + ");
  return types.length <= MOST_TYPE_CHARACTERS
    ? types
    : t("slip.workouts", { count: sketches.length });
}

/** How this week stands against last week, in whatever last week was measured in. */
export function printLead({ totals, lastWeekTotals, units }: Tally): string {
  const byTime = isByTime(lastWeekTotals);
  const measure = byTime ? "activeSeconds" : "distanceM";
  const lead = totals[measure] - lastWeekTotals[measure];
  const amount = byTime ? printClock(Math.abs(lead)) : distanceFigure(Math.abs(lead), units).value;
  if (!/[1-9]/.test(amount)) return t("slip.level");
  return t(lead > 0 ? "slip.ahead" : "slip.toGo", { amount });
}

export function speakTotals(totals: Totals, units: Units): string {
  if (totals.count === 0) return t("spoken.nothing");
  const amount = isByTime(totals)
    ? t("spoken.minutes", { count: minutesOf(totals) })
    : t(`spoken.${units}`, { value: distanceFigure(totals.distanceM, units).value });
  return `${t("slip.workouts", { count: totals.count })}, ${amount}`;
}
