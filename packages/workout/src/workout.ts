import type { LocalDate } from "./calendar";

export const WORKOUT_TYPES = [
  "run",
  "walk",
  "hike",
  "ride",
  "elliptical",
  "strength",
  "other",
] as const;
export type WorkoutType = (typeof WORKOUT_TYPES)[number];

/** In English. The app's strings, the receipts and the posters all start from these. */
export const TYPE_NAMES = {
  run: "Run",
  walk: "Walk",
  hike: "Hike",
  ride: "Ride",
  elliptical: "Elliptical",
  strength: "Strength",
  other: "Other",
} as const satisfies Record<WorkoutType, string>;

/** The types that go somewhere, and so are recorded with GPS. */
export const ROUTE_TYPES = ["run", "walk", "hike", "ride"] as const satisfies WorkoutType[];

export const ORIGINS = ["health", "file", "recorder", "sample"] as const;
export type Origin = (typeof ORIGINS)[number];

export type Workout = {
  id: string;
  sourceId: string;
  sourceApp: string;
  origin: Origin;
  type: WorkoutType;
  startMs: number;
  endMs: number;
  utcOffsetMinutes: number;
  /** The calendar date on which it started, where it happened. */
  localDate: LocalDate;
  activeSeconds: number;
  distanceM: number | null;
  /** Whether the source gave the distance, as opposed to our measuring the track. */
  distanceStated: boolean;
  energyKcal: number | null;
  climbM: number | null;
  hasRoute: boolean;
  /** Ridden or run in a game world: it counts in totals and stays off the wall. */
  virtual: boolean;
  hidden: boolean;
  cityId: string | null;
  cityName: string | null;
  duplicateOf: string | null;
};

export function isRouteType(type: WorkoutType): boolean {
  return ROUTE_TYPES.some((routeType) => routeType === type);
}

/** Whether a workout takes part in totals, streaks and the wall. */
export function isCounted(workout: Pick<Workout, "duplicateOf" | "hidden">): boolean {
  return workout.duplicateOf === null && !workout.hidden;
}

export function belongsOnWall(workout: Workout): boolean {
  return isCounted(workout) && workout.hasRoute && !workout.virtual;
}
