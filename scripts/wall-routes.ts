import { draftOf, type PlannedWorkout } from "@route-receipt/sample-history";
import { pairRoutes, selectRoutes, tallyCities, type WallRoute } from "@route-receipt/wall";
import { cityAt } from "@route-receipt/wall/places";
import {
  type Outline,
  positionOf,
  settleWorkout,
  withDuplicatesMarked,
  type Workout,
  type WorkoutDraft,
} from "@route-receipt/workout";

/** The wall as the app would read it, for the gallery and the benchmarks. */
export function wallOf(drafts: Iterable<WorkoutDraft>): WallRoute[] {
  const workouts: Workout[] = [];
  const outlines = new Map<string, Outline>();
  for (const draft of drafts) {
    const settled = settleWorkout(draft);
    if ("refused" in settled || !settled.route) continue;
    const city = cityAt(positionOf(settled.route.track, 0));
    workouts.push({ ...settled.workout, cityId: city?.id ?? null, cityName: city?.name ?? null });
    outlines.set(settled.workout.id, settled.route.outline);
  }
  return pairRoutes(withDuplicatesMarked(workouts), outlines);
}

/** One at a time, so that only one full track is in memory. */
export function* draftsOf(history: readonly PlannedWorkout[]): Iterable<WorkoutDraft> {
  for (const planned of history) yield draftOf(planned);
}

export function inHomeCity(routes: readonly WallRoute[]): WallRoute[] {
  return selectRoutes(routes, { cityId: tallyCities(routes)[0].cityId });
}
