import { ORIGINS, type Workout, WORKOUT_TYPES } from "@route-receipt/workout";
import { and, eq, getTableColumns, isNull, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { z } from "zod";

import type { Db } from "@/db/store";
import { cities } from "@/db/tables/cities";
import { workouts } from "@/db/tables/workouts";

import { reportDamage } from "./damage";

const amount = z.number().nonnegative();

const storedWorkout: z.ZodType<Workout> = z.object({
  id: z.string(),
  sourceId: z.string(),
  sourceApp: z.string(),
  origin: z.enum(ORIGINS),
  type: z.enum(WORKOUT_TYPES),
  startMs: z.number(),
  endMs: z.number(),
  utcOffsetMinutes: z.number(),
  localDate: z.iso.date(),
  activeSeconds: amount,
  distanceM: amount.nullable(),
  distanceStated: z.boolean(),
  energyKcal: amount.nullable(),
  climbM: amount.nullable(),
  hasRoute: z.boolean(),
  virtual: z.boolean(),
  hidden: z.boolean(),
  cityId: z.string().nullable(),
  cityName: z.string().nullable(),
  duplicateOf: z.string().nullable(),
});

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
  return rows.filter((row) => storedWorkout.safeParse(row).success || reportDamage(row.id));
}
