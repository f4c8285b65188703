import {
  addDays,
  daysBetween,
  type LocalDate,
  type Period,
  streakOn,
  type Workout,
} from "@route-receipt/workout";
import { and, between, desc, eq, gte, lt, lte, ne, sql } from "drizzle-orm";

import type { Store } from "@/db/store";
import { workouts } from "@/db/tables/workouts";

import { counted, isAmong, selectWorkouts } from "./rows";

/** The counted workouts of a period, oldest first. */
export function readWorkoutsIn(
  { db }: Store,
  { first, last }: Pick<Period, "first" | "last">,
): Promise<Workout[]> {
  return selectWorkouts(db, { where: and(between(workouts.localDate, first, last), counted) });
}

/** Every workout, oldest first, duplicates and hidden ones included. */
export function readAllWorkouts({ db }: Store): Promise<Workout[]> {
  return selectWorkouts(db, {});
}

export function readWorkoutsById({ db }: Store, ids: readonly string[]): Promise<Workout[]> {
  return selectWorkouts(db, { where: isAmong(workouts.id, ids) });
}

export async function readWorkout(store: Store, id: string): Promise<Workout | null> {
  return (await readWorkoutsById(store, [id]))[0] ?? null;
}

/** The last counted workout, or the last one before a date. */
export async function readLatestWorkout(
  { db }: Store,
  before?: LocalDate,
): Promise<Workout | null> {
  const where = and(counted, before ? lt(workouts.localDate, before) : undefined);
  const orderBy = desc(before ? workouts.localDate : workouts.startMs);
  return (await selectWorkouts(db, { where, orderBy, limit: 1 }))[0] ?? null;
}

/** The last counted workout that has a route, or failing that the last of all. */
export async function readLatestRouted({ db }: Store): Promise<Workout | null> {
  const orderBy = sql`${workouts.hasRoute} desc, ${workouts.startMs} desc`;
  return (await selectWorkouts(db, { where: counted, orderBy, limit: 1 }))[0] ?? null;
}

/** All of a date's workouts that the user hid. */
export function readHiddenWorkouts({ db }: Store, date: LocalDate): Promise<Workout[]> {
  return selectWorkouts(db, {
    where: and(eq(workouts.localDate, date), eq(workouts.hidden, true)),
  });
}

/** The copies that were merged into a workout. They overlap it, so their dates are near its own. */
export function readCopiesOf({ db }: Store, { id, localDate }: Workout): Promise<Workout[]> {
  const nearby = between(workouts.localDate, addDays(localDate, -7), addDays(localDate, 7));
  return selectWorkouts(db, { where: and(nearby, eq(workouts.duplicateOf, id)) });
}

const STREAK_WINDOW_DAYS = 60;

/** Reads back only as far as the streak goes, however long the history is. */
export async function readStreak({ db }: Store, today: LocalDate): Promise<number> {
  for (let windowDays = STREAK_WINDOW_DAYS; ; windowDays *= 8) {
    const first = addDays(today, -windowDays);
    const rows = await db
      .selectDistinct({ date: workouts.localDate })
      .from(workouts)
      .where(and(between(workouts.localDate, first, today), counted));
    const streak = streakOn(today, new Set(rows.map(({ date }) => date)));
    if (streak < daysBetween(first, today)) return streak;
  }
}

/** Whether it went further than every earlier workout of its type, of which there must be one. */
export async function isLongestSoFar(
  { db }: Store,
  { id, type, startMs, distanceM }: Workout,
): Promise<boolean> {
  if (distanceM === null) return false;
  const anyEarlierFrom = async (minimumM: number): Promise<boolean> => {
    const where = and(
      eq(workouts.type, type),
      gte(workouts.distanceM, minimumM),
      lte(workouts.startMs, startMs),
      ne(workouts.id, id),
      counted,
    );
    return (await db.select({ id: workouts.id }).from(workouts).where(where).limit(1)).length > 0;
  };
  return !(await anyEarlierFrom(distanceM)) && (await anyEarlierFrom(0));
}
