import {
  aggregateRecord,
  getChanges,
  readRecord,
  readRecords,
  requestExerciseRoute,
} from "react-native-health-connect";
import { z } from "zod";

import { parseJson } from "@/src/lib/parse-json";

import { mayReadEnergy } from "./access";
import {
  describeSession,
  type ReadLocation,
  routeOf,
  type Session,
  type Totals,
  trackOf,
} from "./describe";
import {
  HealthBusyError,
  type HealthWorkout,
  type RouteAnswer,
  type WorkoutPage,
} from "../../domain/health-store";

/** Small, because each session arrives with its whole route. */
const PAGE_SIZE = 20;

const cursorShape = z.object({
  changesToken: z.string(),
  /** Set while the history is being listed. Changes are followed after that. */
  listing: z.object({ pageToken: z.string().optional() }).optional(),
  oldestMs: z.number(),
});
type Cursor = z.infer<typeof cursorShape>;
type Step = { sessions: Session[]; deletedRecordIds: string[]; cursor: Cursor; hasMore: boolean };

/** The library passes on the platform's message, and has no code for this. */
function rethrowQuota(error: unknown): never {
  throw /quota|rate limit/i.test(String(error)) ? new HealthBusyError("quota") : error;
}

/** The token comes first, so that nothing written during the listing is missed. */
async function startListing(): Promise<Cursor> {
  const { nextChangesToken } = await getChanges({ recordTypes: ["ExerciseSession"] });
  return { changesToken: nextChangesToken, listing: {}, oldestMs: Date.now() };
}

async function listHistory(cursor: Cursor): Promise<Step> {
  const { records, pageToken } = await readRecords("ExerciseSession", {
    timeRangeFilter: { operator: "after", startTime: new Date(0).toISOString() },
    ascendingOrder: false,
    pageSize: PAGE_SIZE,
    ...cursor.listing,
  });
  const listing = pageToken ? { pageToken } : undefined;
  return { sessions: records, deletedRecordIds: [], cursor: { ...cursor, listing }, hasMore: true };
}

/** The permission to read past 30 days is never reported, but what it uncovers can be seen. */
async function hasOlderSessions(oldestMs: number): Promise<boolean> {
  const { records } = await readRecords("ExerciseSession", {
    timeRangeFilter: { operator: "before", endTime: new Date(oldestMs).toISOString() },
    pageSize: 1,
  });
  return records.some(({ startTime }) => Date.parse(startTime) < oldestMs);
}

async function followChanges(cursor: Cursor): Promise<Step> {
  const changes = await getChanges({ changesToken: cursor.changesToken });
  if (changes.changesTokenExpired) return listHistory(await startListing());

  const sessions = changes.upsertionChanges.map(({ record }) => record as Session);
  const hasMore = changes.hasMore || sessions.length > 0;
  const relists = !hasMore && (await hasOlderSessions(cursor.oldestMs));
  return {
    sessions,
    deletedRecordIds: changes.deletionChanges.map(({ recordId }) => recordId),
    cursor: {
      ...cursor,
      changesToken: changes.nextChangesToken,
      listing: relists ? {} : undefined,
    },
    hasMore: hasMore || relists,
  };
}

/** A session holds no totals. Other apps' records of the same minutes must not be added to its own. */
async function readTotals(session: Session, withEnergy: boolean): Promise<Totals> {
  const { startTime, endTime, metadata } = session;
  const during = {
    timeRangeFilter: { operator: "between" as const, startTime, endTime },
    dataOriginFilter: [metadata?.dataOrigin ?? ""],
  };
  const distance = await aggregateRecord({ recordType: "Distance", ...during });
  const energy = withEnergy
    ? await aggregateRecord({ recordType: "ActiveCaloriesBurned", ...during })
    : null;
  return {
    distanceM: distance.DISTANCE.inMeters || undefined,
    energyKcal: energy?.ACTIVE_CALORIES_TOTAL.inKilocalories || undefined,
  };
}

/** A page of changes can need more reads than the quota allows, so what it has read outlives a refusal. */
const totalsOfPage = new Map<string, Totals>();

async function describeAll(sessions: readonly Session[]): Promise<HealthWorkout[]> {
  const withEnergy = sessions.length > 0 && (await mayReadEnergy());
  const workouts: HealthWorkout[] = [];
  for (const session of sessions) {
    const key = `${session.metadata?.id} ${session.metadata?.lastModifiedTime}`;
    const totals = totalsOfPage.get(key) ?? (await readTotals(session, withEnergy));
    totalsOfPage.set(key, totals);
    workouts.push(describeSession(session, totals));
  }
  totalsOfPage.clear();
  return workouts;
}

async function readPage(from: Cursor): Promise<WorkoutPage> {
  const { sessions, cursor, ...step } = await (from.listing
    ? listHistory(from)
    : followChanges(from));
  const workouts = await describeAll(sessions);
  const oldestMs = Math.min(cursor.oldestMs, ...workouts.map(({ summary }) => summary.startMs));
  return { ...step, workouts, cursor: JSON.stringify({ ...cursor, oldestMs }) };
}

export async function readWorkouts(cursor: string | null): Promise<WorkoutPage> {
  const from = parseJson(cursorShape, cursor) ?? (await startListing().catch(rethrowQuota));
  return readPage(from).catch(rethrowQuota);
}

export async function readRoute(recordId: string): Promise<RouteAnswer> {
  return routeOf(await readRecord("ExerciseSession", recordId).catch(rethrowQuota));
}

/** The library rejects when the user says no. */
export function requestRoute(recordId: string): Promise<RouteAnswer> {
  return requestExerciseRoute(recordId).then(
    (locations) => trackOf(locations as unknown as ReadLocation[]),
    () => "withheld",
  );
}
