import type {
  Outline,
  Period,
  PeriodKind,
  Split,
  Workout,
  WorkoutType,
} from "@route-receipt/workout";

/**
 * Outlines arrive already masked. A wholly hidden route has no outline and no city name, while its
 * workout's `hasRoute` stays true.
 */
export type WorkoutSubject = {
  kind: "workout";
  workout: Workout;
  outline: Outline | null;
  splits: Split[];
  /** `isLongest`: the longest of its type up to that date. */
  feats: { streakDays: number; isLongest: boolean };
};

export type PeriodSubject = {
  kind: PeriodKind;
  period: Period;
  /** Empty means every type. */
  typeFilter: WorkoutType[];
  workouts: Workout[];
  /** By workout id. */
  outlines: ReadonlyMap<string, Outline>;
};

export type ReceiptSubject = WorkoutSubject | PeriodSubject;
