import {
  printDistance,
  printNumber,
  type Totals,
  TYPE_NAMES,
  type Units,
} from "@route-receipt/workout";

/** The words that are drawn into pictures. */
export const WORDING = {
  unknownCity: "Unknown",
  title: "Route wall",
  freeMark: "free version",
  brand: "Route Receipt",
  heatKey: "Workouts passing",
  routes: (count: number): string => `${printNumber(count)} ${count === 1 ? "route" : "routes"}`,
  places: (count: number): string => `${printNumber(count)} places`,
  labels: { routes: "Routes", distance: "Distance", time: "Time", longest: "Longest" },
  types: TYPE_NAMES,
} as const;

/** Tenths matter for one route, and are noise for a decade. */
export function printRoundDistance(distanceM: number, units: Units): string {
  return printDistance(distanceM, units, distanceM < 100_000 ? 1 : 0);
}

export function printTotals({ count, distanceM }: Totals, units: Units): string {
  return `${WORDING.routes(count)} · ${printRoundDistance(distanceM, units)}`;
}
