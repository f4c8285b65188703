import {
  printDistance,
  printNumber,
  type Totals,
  TYPE_NAMES,
  type Units,
} from "@route-receipt/workout";

/** The words that are drawn into pictures, with i18next's placeholders. */
export const wallWording = {
  unknownCity: "Unknown",
  title: "Route wall",
  freeMark: "free version",
  brand: "Route Receipt",
  heatKey: "Workouts passing",
  route: "{{count}} route",
  routes: "{{count}} routes",
  places: "{{count}} places",
  labels: { routes: "Routes", distance: "Distance", time: "Time", longest: "Longest" },
  types: TYPE_NAMES,
};

export type WallWording = typeof wallWording;

export function withCount(phrase: string, count: number): string {
  return phrase.replace("{{count}}", printNumber(count));
}

export function printRouteCount(count: number, wording: WallWording): string {
  return withCount(count === 1 ? wording.route : wording.routes, count);
}

/** Tenths matter for one route, and are noise for a decade. */
export function printRoundDistance(distanceM: number, units: Units): string {
  return printDistance(distanceM, units, distanceM < 100_000 ? 1 : 0);
}

export function printTotals(
  { count, distanceM }: Totals,
  units: Units,
  wording: WallWording,
): string {
  return `${printRouteCount(count, wording)} · ${printRoundDistance(distanceM, units)}`;
}
