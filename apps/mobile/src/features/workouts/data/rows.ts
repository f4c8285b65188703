import type { Workout } from "@route-receipt/workout";
import { workoutSchema } from "@route-receipt/workout/schemas";
import { and, eq, getTableColumns, isNull, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Db } from "@/db/store";
import { cities } from "@/db/tables/cities";
import { workouts } from "@/db/tables/workouts";

import { reportDamage } from "./damage";

const { typeChosen: _typeChosen, ...workoutColumns } = getTableColumns(workouts);

/** `isCounted`, as SQL. */
export const counted = and(isNull(workouts.duplicateOf), eq(workouts.hidden, false));

/** `inArray` for any number of values: they travel as one parameter. */
export function isAmong(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

type Selection = { where?: SQL; orderBy?: SQL; limit?: number };

/** A damaged row is reported and left out, so that it hides no other. */
export async function selectWorkouts(
  db: Db,
  { where, orderBy = sql`${workouts.startMs}`, limit = -1 }: Selection,
): Promise<Workout[]> {
  const rows = await db
    .select({ ...workoutColumns, cityName: cities.name })
    .from(workouts)
    .leftJoin(cities, eq(cities.id, workouts.cityId))
    .where(where)
    .orderBy(orderBy)
    .limit(limit);
  return rows.filter((row) => workoutSchema.safeParse(row).success || reportDamage(row.id));
}
