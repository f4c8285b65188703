import { eq, inArray } from "drizzle-orm";

import type { Store } from "@/db/store";
import { cities, cityAreas } from "@/db/tables/cities";
import { workouts } from "@/db/tables/workouts";

import { type City, cityNameRule } from "../domain/city";

/** Those that have a workout, by name. */
export function readCities({ db }: Store): Promise<City[]> {
  const visited = db.select({ id: workouts.cityId }).from(workouts);
  return db.select().from(cities).where(inArray(cities.id, visited)).orderBy(cities.name);
}

export function renameCity(store: Store, { id, name }: Pick<City, "id" | "name">): Promise<void> {
  return store.write(["workouts"], async (db) => {
    await db
      .update(cities)
      .set({ name: cityNameRule.parse(name) })
      .where(eq(cities.id, id));
  });
}

export type Merge = { fromId: string; intoId: string };

/** Later workouts in the merged city go to the kept one as well. */
export function mergeCities(store: Store, { fromId, intoId }: Merge): Promise<void> {
  return store.write(["workouts"], async (db) => {
    if (fromId === intoId) return;
    for (const table of [cityAreas, workouts])
      await db.update(table).set({ cityId: intoId }).where(eq(table.cityId, fromId));
    await db.delete(cities).where(eq(cities.id, fromId));
  });
}
