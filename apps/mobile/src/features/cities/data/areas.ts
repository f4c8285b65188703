import { groupBy, type Position } from "@route-receipt/workout";
import { and, desc, eq, isNull } from "drizzle-orm";

import type { Db, Store } from "@/db/store";
import { cities, cityAreas } from "@/db/tables/cities";
import { routes, workouts } from "@/db/tables/workouts";
import { isAmong } from "@/src/features/workouts/data/rows";

import { areaAround, cityIdFor, type CityName, type KnownArea, roughly } from "../domain/areas";

/** Workouts without a city that start at the same rounded position. */
export type Start = Position & { workoutIds: string[] };

export function keyOf({ lat, lon }: Position): string {
  return `${lat},${lon}`;
}

export function readAreas(db: Db): Promise<KnownArea[]> {
  return db.select().from(cityAreas);
}

/** Newest first. A virtual ride happens in no city. */
export async function readUnnamedStarts({ db }: Store): Promise<Start[]> {
  const rows = await db
    .select({ id: workouts.id, lat: routes.startLat, lon: routes.startLon })
    .from(workouts)
    .innerJoin(routes, eq(routes.workoutId, workouts.id))
    .where(and(isNull(workouts.cityId), eq(workouts.virtual, false)))
    .orderBy(desc(workouts.startMs));
  return Array.from(groupBy(rows, (row) => keyOf(roughly(row))).values(), (together) => ({
    ...roughly(together[0]),
    workoutIds: together.map(({ id }) => id),
  }));
}

/** Keeps a geocoder's answer, under a new city unless it has named this one before. */
export function rememberArea(
  store: Store,
  { lat, lon }: Position,
  answer: CityName | null,
): Promise<KnownArea> {
  return store.write([], async (db) => {
    let cityId = answer && cityIdFor(await readAreas(db), { lat, lon }, answer);
    if (answer && !cityId) {
      cityId = `${answer.name}@${keyOf({ lat, lon })}`;
      await db.insert(cities).values({ id: cityId, name: answer.name, region: answer.region });
    }
    const area = { lat, lon, name: answer?.name ?? null, region: answer?.region ?? null, cityId };
    await db.insert(cityAreas).values(area);
    return area;
  });
}

/** The areas are read inside the write, so a merge cannot slip in between. */
export function giveCities(store: Store, starts: readonly Start[]): Promise<void> {
  return store.write(["workouts"], async (db) => {
    const areas = await readAreas(db);
    for (const [cityId, inCity] of groupBy(
      starts,
      (start) => areaAround(areas, start)?.cityId ?? null,
    )) {
      const ids = inCity.flatMap(({ workoutIds }) => workoutIds);
      await db.update(workouts).set({ cityId }).where(isAmong(workouts.id, ids));
    }
  });
}
