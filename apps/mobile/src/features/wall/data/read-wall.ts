import { pairRoutes, type WallRoute } from "@route-receipt/wall";
import { belongsOnWall, type Veil, type Workout } from "@route-receipt/workout";

import type { Store } from "@/db/store";
import { readOutlines } from "@/src/features/workouts/data/read-routes";
import { readAllWorkouts } from "@/src/features/workouts/data/read-workouts";

export async function readRoutesOf(
  store: Store,
  workouts: readonly Workout[],
  veil: Veil,
): Promise<WallRoute[]> {
  const ids = workouts.map(({ id }) => id);
  return pairRoutes(workouts, await readOutlines(store, ids, veil));
}

/** Oldest first, from the small stored outlines. */
export async function readWall(store: Store, veil: Veil): Promise<WallRoute[]> {
  return readRoutesOf(store, (await readAllWorkouts(store)).filter(belongsOnWall), veil);
}
