import {
  type FrequentPlace,
  frequentPlaces,
  isInsideAny,
  type Position,
  type RouteEnds,
} from "@route-receipt/workout";
import { eq } from "drizzle-orm";

import type { Store } from "@/db/store";
import { routes, workouts } from "@/db/tables/workouts";
import { shownPlaces } from "@/db/tables/zones";
import { counted } from "@/src/features/workouts/data/rows";

import { readZones } from "./zones";
import { USUAL_RADIUS_M } from "../domain/zone";

/** Oldest first. */
export function readRouteEnds({ db }: Store): Promise<RouteEnds[]> {
  return db
    .select({
      workoutId: routes.workoutId,
      start: { lat: routes.startLat, lon: routes.startLon },
      end: { lat: routes.endLat, lon: routes.endLon },
    })
    .from(routes)
    .innerJoin(workouts, eq(workouts.id, routes.workoutId))
    .where(counted)
    .orderBy(workouts.startMs);
}

/** The frequent places that sharing these workouts would show, and that the user has not decided on. */
export async function readUndecidedPlaces(
  store: Store,
  workoutIds: readonly string[],
): Promise<FrequentPlace[]> {
  const shown = await store.db.select().from(shownPlaces);
  const decided = [
    ...(await readZones(store)),
    ...shown.map((place) => ({ ...place, radiusM: USUAL_RADIUS_M })),
  ];
  return frequentPlaces(await readRouteEnds(store)).filter(
    (place) => workoutIds.some((id) => place.workoutIds.has(id)) && !isInsideAny(place, decided),
  );
}

export function leaveShown(store: Store, places: readonly Position[]): Promise<void> {
  return store.write([], async (db) => {
    for (const { lat, lon } of places) await db.insert(shownPlaces).values({ lat, lon });
  });
}
