import type { ReceiptSubject } from "@route-receipt/receipt";
import type { Outline, Units, Veil, Workout } from "@route-receipt/workout";

import type { Store } from "@/db/store";
import { readOutlines, readSplits } from "@/src/features/workouts/data/read-routes";
import {
  isLongestSoFar,
  readStreak,
  readWorkout,
  readWorkoutsIn,
} from "@/src/features/workouts/data/read-workouts";

import type { ReceiptOrder } from "../domain/receipt-order";

/** A city would give away a route that the veil hides whole. */
function withVisibleCity(workout: Workout, outlines: Map<string, Outline>): Workout {
  return outlines.has(workout.id) ? workout : { ...workout, cityId: null, cityName: null };
}

/** Everything that a receipt prints, as far as the veil lets it be seen. Null if the workout is gone. */
export async function readSubject(
  store: Store,
  order: ReceiptOrder,
  veil: Veil,
  units: Units,
): Promise<ReceiptSubject | null> {
  if (order.kind !== "workout") {
    const { period, typeFilter } = order;
    const workouts = (await readWorkoutsIn(store, period)).filter(
      ({ type }) => typeFilter.length === 0 || typeFilter.includes(type),
    );
    const outlines = await readOutlines(
      store,
      workouts.map(({ id }) => id),
      veil,
    );
    return {
      ...order,
      workouts: workouts.map((workout) => withVisibleCity(workout, outlines)),
      outlines,
    };
  }

  const workout = await readWorkout(store, order.workoutId);
  if (!workout) return null;
  const [outlines, splits, streakDays, isLongest] = await Promise.all([
    readOutlines(store, [workout.id], veil),
    readSplits(store, workout.id, units),
    readStreak(store, workout.localDate),
    isLongestSoFar(store, workout),
  ]);
  return {
    kind: "workout",
    workout: withVisibleCity(workout, outlines),
    outline: outlines.get(workout.id) ?? null,
    splits,
    feats: { streakDays, isLongest },
  };
}
