import { NO_VEIL, pointsIn, segmentsOf } from "@route-receipt/workout";

import type { Store } from "@/db/store";
import { readAreas } from "@/src/features/cities/data/areas";
import { readCities } from "@/src/features/cities/data/cities";
import { readCursor, readDueRoutes } from "@/src/features/health/data/records";
import { readUndecidedPlaces } from "@/src/features/privacy/data/places";
import { readSharingVeil } from "@/src/features/privacy/data/veil";
import { readZones } from "@/src/features/privacy/data/zones";
import { readFixes, readUnfinished } from "@/src/features/recorder/data/recordings";
import { readSettings } from "@/src/features/settings/data/settings";
import { readOutlines, readSplits, readTracks } from "@/src/features/workouts/data/read-routes";
import { readAllWorkouts } from "@/src/features/workouts/data/read-workouts";

/** All that a person has stored, as the app reads it, in plain JSON values. */
export async function readEverything(store: Store): Promise<unknown> {
  const workouts = await readAllWorkouts(store);
  const ids = workouts.map(({ id }) => id);
  const tracks = await readTracks(store, ids);
  const outlines = await readOutlines(store, ids, NO_VEIL);
  const sessions = await readUnfinished(store);
  const routeOf = async (id: string) => {
    const track = tracks.get(id);
    return (
      track && {
        segments: segmentsOf(track).map((span) => pointsIn(track, span).map(Object.values)),
        outline: [...outlines.get(id)!.xy],
        splits: [await readSplits(store, id, "km"), await readSplits(store, id, "mi")],
      }
    );
  };

  const everything = {
    workouts,
    routes: await Promise.all(ids.map(routeOf)),
    settings: await readSettings(store),
    zones: await readZones(store),
    veil: await readSharingVeil(store),
    undecidedPlaces: await readUndecidedPlaces(store, ids),
    cities: await readCities(store),
    areas: await readAreas(store.db),
    sessions,
    fixes: await Promise.all(sessions.map(({ id }) => readFixes(store, id))),
    healthCursor: await readCursor(store, "health"),
    dueRoutes: await readDueRoutes(store, "health", Number.MAX_SAFE_INTEGER),
  };
  return JSON.parse(JSON.stringify(everything));
}
