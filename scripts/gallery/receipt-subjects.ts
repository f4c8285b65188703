import type { PeriodSubject, WorkoutSubject } from "@route-receipt/receipt";
import { draftOf, sampleHistory } from "@route-receipt/sample-history";
import { cityAt } from "@route-receipt/wall/places";
import {
  isCounted,
  type LocalDate,
  periodAround,
  type PeriodKind,
  positionOf,
  type SettledWorkout,
  settleWorkout,
  streakOn,
  withDuplicatesMarked,
  type Workout,
} from "@route-receipt/workout";

const NOW_MS = Date.parse("2026-12-31T20:00:00Z");

export type SampleSubjects = {
  /** Newest first. */
  workouts: Workout[];
  ofWorkout: (workout: Workout) => WorkoutSubject;
  ofPeriod: (kind: PeriodKind, date: LocalDate) => PeriodSubject;
};

/** The sample history up to the end of 2026, ready to print. */
export function sampleSubjects(count?: number): SampleSubjects {
  const settled = sampleHistory({ nowMs: NOW_MS, utcOffsetMinutes: -480, count })
    .map((planned) => settleWorkout(draftOf(planned)))
    .filter((settlement): settlement is SettledWorkout => "workout" in settlement);
  const routes = new Map(
    settled.flatMap(({ workout, route }) => (route ? [[workout.id, route]] : [])),
  );
  const workouts = withDuplicatesMarked(
    settled.map(({ workout, route }) => ({
      ...workout,
      cityName: (route && cityAt(positionOf(route.track, 0))?.name) ?? null,
    })),
  ).filter(isCounted);
  const activeDates = new Set(workouts.map(({ localDate }) => localDate));
  const outdoes = (other: Workout, { type, startMs, distanceM }: Workout): boolean =>
    other.type === type && other.startMs < startMs && (other.distanceM ?? 0) >= (distanceM ?? 0);

  return {
    workouts,
    ofWorkout: (workout) => ({
      kind: "workout",
      workout,
      outline: routes.get(workout.id)?.outline ?? null,
      splits: routes.get(workout.id)?.splits.km ?? [],
      feats: {
        streakDays: streakOn(workout.localDate, activeDates),
        isLongest: !workouts.some((other) => outdoes(other, workout)),
      },
    }),
    ofPeriod: (kind, date) => ({
      kind,
      period: periodAround(kind, date, 1),
      typeFilter: [],
      workouts,
      outlines: new Map([...routes].map(([id, { outline }]) => [id, outline])),
    }),
  };
}
