import { groupBy, ORIGINS, stableId, type Workout, WORKOUT_TYPES } from "@route-receipt/workout";
import { and, desc, eq, gte, lte, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import type { Store } from "@/db/store";
import { type Feed, healthCursors, healthRecords } from "@/db/tables/health";
import { workouts } from "@/db/tables/workouts";
import { reportDamage } from "@/src/features/workouts/data/damage";
import { isAmong } from "@/src/features/workouts/data/rows";
import { parseJson } from "@/src/lib/parse-json";

import type { HealthWorkout } from "../domain/health-store";

export type StoredRecord = { workoutId: string; arrivedMs: number; record: HealthWorkout };
export type RoutePlan = { workoutId: string; routeDueMs: number | null; routeWithheld: boolean };

const span = { startMs: z.number(), endMs: z.number() };
// JSON turns a figure that is not a number into null.
const figure = z.number().optional().catch(undefined);

const storedRecord: z.ZodType<HealthWorkout> = z.object({
  recordId: z.string(),
  version: z.string(),
  summary: z.object({
    ...span,
    sourceId: z.string(),
    sourceApp: z.string(),
    origin: z.enum(ORIGINS),
    type: z.enum(WORKOUT_TYPES).optional(),
    timeZone: z.string().optional(),
    utcOffsetMinutes: figure,
    activeSeconds: figure,
    distanceM: figure,
    energyKcal: figure,
    climbM: figure,
    virtual: z.boolean().optional(),
    indoor: z.boolean().optional(),
  }),
  savedByThisApp: z.boolean(),
  pauses: z.array(z.object(span)),
  route: z.enum(["none", "present", "unknown"]),
});

export const workoutIdOf = ({ summary }: HealthWorkout): string => stableId(summary.sourceId);

const inFeed = (feed: Feed, ...others: (SQL | undefined)[]): SQL | undefined =>
  and(eq(healthRecords.feed, feed), ...others);

export async function hasOtherAppsWorkouts({ db }: Store, feed: Feed): Promise<boolean> {
  const found = await db
    .select({ id: healthRecords.workoutId })
    .from(healthRecords)
    .where(inFeed(feed, eq(healthRecords.savedByThisApp, false)))
    .limit(1);
  return found.length > 0;
}

/** Null until something has come from other apps: reading may have been refused, or the app erased. */
export async function readCursor(store: Store, feed: Feed): Promise<string | null> {
  if (!(await hasOtherAppsWorkouts(store, feed))) return null;
  const [row] = await store.db.select().from(healthCursors).where(eq(healthCursors.feed, feed));
  return row?.cursor ?? null;
}

/** Leaves out what is stored as it stands, and what the recorder made, whose own copy is the better one. */
export async function findNews({ db }: Store, records: HealthWorkout[]): Promise<HealthWorkout[]> {
  const ids = records.map(workoutIdOf);
  const rows = await db
    .select({ id: workouts.id, origin: workouts.origin, json: healthRecords.recordJson })
    .from(workouts)
    .leftJoin(healthRecords, eq(healthRecords.workoutId, workouts.id))
    .where(isAmong(workouts.id, ids));
  const stored = new Map(rows.map((row) => [row.id, row]));
  return records.filter((record, index) => {
    const row = stored.get(ids[index]);
    return row?.origin !== "recorder" && row?.json !== JSON.stringify(record);
  });
}

export async function findWorkoutIds(
  { db }: Store,
  feed: Feed,
  recordIds: readonly string[],
): Promise<string[]> {
  const rows = await db
    .select({ id: healthRecords.workoutId })
    .from(healthRecords)
    .where(inFeed(feed, isAmong(healthRecords.recordId, recordIds)));
  return rows.map(({ id }) => id);
}

/** Notes a page's records together with the cursor that follows them. */
export function notePage(
  store: Store,
  feed: Feed,
  arrivals: readonly StoredRecord[],
  cursor: string,
): Promise<void> {
  const ids = arrivals.map(({ workoutId }) => workoutId);
  return store.write([], async (db) => {
    const saved = await db
      .select({ id: workouts.id })
      .from(workouts)
      .where(isAmong(workouts.id, ids));
    const savedIds = new Set(saved.map(({ id }) => id));
    const rows = arrivals
      .filter(({ workoutId }) => savedIds.has(workoutId))
      .map(({ workoutId, arrivedMs, record }) => ({
        workoutId,
        feed,
        recordId: record.recordId,
        recordJson: JSON.stringify(record),
        savedByThisApp: record.savedByThisApp,
        arrivedMs,
        routeDueMs: record.route === "none" ? null : 0,
        routeWithheld: false,
      }));
    await db.delete(healthRecords).where(isAmong(healthRecords.workoutId, ids));
    if (rows.length > 0) await db.insert(healthRecords).values(rows).onConflictDoNothing();
    await db
      .insert(healthCursors)
      .values({ feed, cursor })
      .onConflictDoUpdate({ target: healthCursors.feed, set: { cursor } });
  });
}

async function selectRecords({ db }: Store, where?: SQL, limit = -1): Promise<StoredRecord[]> {
  const { workoutId, arrivedMs, recordJson } = healthRecords;
  const rows = await db
    .select({ workoutId, arrivedMs, recordJson })
    .from(healthRecords)
    .innerJoin(workouts, eq(workouts.id, workoutId))
    .where(where)
    .orderBy(desc(workouts.startMs))
    .limit(limit);
  return rows.flatMap(({ recordJson: json, ...row }) => {
    const record = parseJson(storedRecord, json);
    if (!record) reportDamage(row.workoutId);
    return record ? [{ ...row, record }] : [];
  });
}

/** Newest first: all of them, or those that overlap `during`. */
export function readDueRoutes(
  store: Store,
  feed: Feed,
  nowMs: number,
  during?: Pick<Workout, "startMs" | "endMs">,
): Promise<StoredRecord[]> {
  const overlaps =
    during && and(gte(workouts.endMs, during.startMs), lte(workouts.startMs, during.endMs));
  return selectRecords(store, inFeed(feed, lte(healthRecords.routeDueMs, nowMs), overlaps));
}

/** Routes that a change of permission could bring out, with no word from the store. */
const MISSING = {
  withheld: eq(healthRecords.routeWithheld, true),
  /** iOS hides routes that it may not share, so these were looked for and not found. */
  unseen: sql`${healthRecords.routeDueMs} is null
    and ${healthRecords.recordJson} like '%"route":"unknown"%'
    and ${healthRecords.workoutId} not in (select workout_id from routes)`,
};

export type Missing = keyof typeof MISSING;

export async function readNewestMissing(
  store: Store,
  missing: Missing,
): Promise<StoredRecord | null> {
  return (await selectRecords(store, MISSING[missing], 1))[0] ?? null;
}

export async function countWithheldRoutes({ db }: Store): Promise<number> {
  return db.$count(healthRecords, MISSING.withheld);
}

export function makeMissingDue(store: Store, missing: Missing): Promise<void> {
  return store.write([], async (db) => {
    await db
      .update(healthRecords)
      .set({ routeWithheld: false, routeDueMs: 0 })
      .where(MISSING[missing]);
  });
}

export function noteRoutePlans(store: Store, plans: readonly RoutePlan[]): Promise<void> {
  const alike = groupBy(plans, (plan) => `${plan.routeDueMs} ${plan.routeWithheld}`);
  return store.write([], async (db) => {
    for (const group of alike.values()) {
      const { routeDueMs, routeWithheld } = group[0];
      const ids = group.map(({ workoutId }) => workoutId);
      await db
        .update(healthRecords)
        .set({ routeDueMs, routeWithheld })
        .where(isAmong(healthRecords.workoutId, ids));
    }
  });
}
