import type { TypedOutline } from "@route-receipt/wall";
import { frequentPlaces, type Position, type RouteEnds, type Veil } from "@route-receipt/workout";

import type { Store } from "@/db/store";
import { readOutlines } from "@/src/features/workouts/data/read-routes";
import { readWorkout, readWorkoutsById } from "@/src/features/workouts/data/read-workouts";

import { readRouteEnds } from "./places";

export type NamedPlace = Position & { workoutCount: number; cityName: string | null };

/** The bundled map has no streets, so users find their door by their own routes. */
export type Surroundings = {
  routes: TypedOutline[];
  starts: Position[];
  places: NamedPlace[];
  /** Oldest first. */
  ends: RouteEnds[];
};

const NEWEST_ROUTES = 200;
const BUSIEST_PLACES = 50;
const ROUTES_AT_EACH_PLACE = 5;

export async function readSurroundings(store: Store, veil: Veil): Promise<Surroundings> {
  const ends = await readRouteEnds(store);
  const newest = ends.slice(-NEWEST_ROUTES);
  const frequent = frequentPlaces(ends).slice(0, BUSIEST_PLACES);
  const ids = [
    ...newest.map(({ workoutId }) => workoutId),
    ...frequent.flatMap(({ workoutIds }) => [...workoutIds].slice(-ROUTES_AT_EACH_PLACE)),
  ];
  const outlines = await readOutlines(store, ids, veil);
  const routes = (await readWorkoutsById(store, ids)).flatMap(({ id, type }) => {
    const outline = outlines.get(id);
    return outline ? [{ outline, type }] : [];
  });

  const places = await Promise.all(
    frequent.map(async ({ lat, lon, workoutIds }) => {
      const [firstId] = workoutIds;
      const cityName = (await readWorkout(store, firstId))?.cityName ?? null;
      return { lat, lon, workoutCount: workoutIds.size, cityName };
    }),
  );
  // A frequent place gets one dot, not one for each of its starts.
  const loneStarts = newest
    .filter(({ workoutId }) => !frequent.some(({ workoutIds }) => workoutIds.has(workoutId)))
    .map(({ start }) => start);
  return { routes, starts: [...places, ...loneStarts], places, ends };
}
