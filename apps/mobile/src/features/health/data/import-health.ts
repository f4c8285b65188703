import { settleWorkout, type Workout } from "@route-receipt/workout";

import type { Store } from "@/db/store";
import type { Feed } from "@/db/tables/health";
import { deleteWorkouts } from "@/src/features/workouts/data/edit-workouts";
import { readWorkout } from "@/src/features/workouts/data/read-workouts";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";
import { inBatches } from "@/src/lib/batches";
import { createBreather } from "@/src/lib/breather";

import { type RouteReading, saveRoutes, settleRoute } from "./import-routes";
import {
  findNews,
  findWorkoutIds,
  makeMissingDue,
  type Missing,
  notePage,
  readCursor,
  readDueRoutes,
  readNewestMissing,
  type StoredRecord,
  workoutIdOf,
} from "./records";
import { HealthBusyError, type HealthStore, type WorkoutPage } from "../domain/health-store";

export type ImportProgress =
  { step: "workouts"; count: number } | { step: "routes"; count: number; total: number };

export type ImportOptions = {
  feed?: Feed;
  nowMs?: number;
  /** Costs one read, and finds the routes that iOS was hiding if they have been allowed since. */
  looksForUnseenRoutes?: boolean;
  /** Once aborted, the import ends at its next step and can be run again. */
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
  /** The newest of the added workouts, as soon as it has its route. */
  onNewest?: (workout: Workout, context: { isFirstImport: boolean }) => void;
};

type ImportOutcome = { addedCount: number; unreadRouteCount: number };

type Job = ImportOptions & {
  store: Store;
  health: HealthStore;
  feed: Feed;
  nowMs: number;
  breathe: () => Promise<void>;
};

const ROUTES_AT_ONCE = 25;

/** Returns the workouts that are new to the app. */
async function savePage(job: Job, page: WorkoutPage, isFirstImport: boolean): Promise<Workout[]> {
  const { store, feed, nowMs } = job;
  const news = await findNews(store, page.workouts);
  const settled = news
    .map(({ summary }) => settleWorkout(summary))
    .filter((settlement) => "workout" in settlement);
  const newIds = new Set(settled.length > 0 ? (await saveWorkouts(store, settled)).newIds : []);

  const stillThere = new Set(page.workouts.map(workoutIdOf));
  const deletedIds = (await findWorkoutIds(store, feed, page.deletedRecordIds)).filter(
    (id) => !stillThere.has(id),
  );
  if (deletedIds.length > 0) await deleteWorkouts(store, deletedIds);

  const arrivals = news.map((record) => ({
    workoutId: workoutIdOf(record),
    arrivedMs: isFirstImport ? record.summary.endMs : nowMs,
    record,
  }));
  await notePage(store, feed, arrivals, page.cursor);
  return settled.map(({ workout }) => workout).filter(({ id }) => newIds.has(id));
}

async function importSummaries(job: Job, from: string | null): Promise<Workout[]> {
  const added: Workout[] = [];
  for (let cursor = from, hasMore = true; hasMore && !job.signal?.aborted;) {
    const page = await job.health.readWorkouts(cursor);
    added.push(...(await savePage(job, page, from === null)));
    if (added.length > 0) job.onProgress?.({ step: "workouts", count: added.length });
    ({ cursor, hasMore } = page);
    await job.breathe();
  }
  return added;
}

/** Returns how many could not be read. Those stay due, and cost no other route. */
async function importRoutes(job: Job, due: readonly StoredRecord[]): Promise<number> {
  const readings: RouteReading[] = [];
  let unreadCount = 0;
  try {
    for (const stored of due) {
      if (job.signal?.aborted) break;
      try {
        const answer = await job.health.readRoute(stored.record.recordId);
        readings.push(settleRoute(stored, answer, job.nowMs));
      } catch (error) {
        if (error instanceof HealthBusyError) throw error;
        unreadCount++;
      }
      await job.breathe();
    }
  } finally {
    await saveRoutes(job.store, readings);
  }
  return unreadCount;
}

/** Copies overlap, and their routes decide which one is kept, so those are read with it. */
async function completeNewest(job: Job, added: readonly Workout[]): Promise<Workout | null> {
  const { store, feed, nowMs } = job;
  const newest = added.reduce((a, b) => (b.startMs > a.startMs ? b : a));
  await importRoutes(job, await readDueRoutes(store, feed, nowMs, newest));
  const keptId = (await readWorkout(store, newest.id))?.duplicateOf ?? newest.id;
  return added.some(({ id }) => id === keptId) ? readWorkout(store, keptId) : null;
}

/** Neither platform says when the user allows routes, so one is tried on behalf of all. */
async function probeMissing({ store, health }: Job, missing: Missing): Promise<void> {
  const stored = await readNewestMissing(store, missing);
  // An error says nothing of consent, and one that lasts is reported by the reads that follow.
  const answer = stored && (await health.readRoute(stored.record.recordId).catch(() => null));
  if (answer && answer !== "withheld") await makeMissingDue(store, missing);
}

/**
 * Brings the app up to date with a health store: every summary first, then the routes, newest first.
 * Each step is stored as it is done, so a run that stops for any reason goes on from there next time.
 */
export async function importHealth(
  store: Store,
  health: HealthStore,
  { feed = "health", nowMs = Date.now(), ...options }: ImportOptions = {},
): Promise<ImportOutcome> {
  const job = { ...options, store, health, feed, nowMs, breathe: createBreather() };
  const cursor = await readCursor(store, feed);
  const added = await importSummaries(job, cursor);
  await probeMissing(job, "withheld");
  if (job.looksForUnseenRoutes) await probeMissing(job, "unseen");

  const newest = added.length > 0 ? await completeNewest(job, added) : null;
  if (newest && !job.signal?.aborted) job.onNewest?.(newest, { isFirstImport: cursor === null });

  const due = await readDueRoutes(store, feed, nowMs);
  let unreadRouteCount = 0;
  for (const [index, batch] of inBatches(due, ROUTES_AT_ONCE).entries()) {
    if (job.signal?.aborted) break;
    job.onProgress?.({ step: "routes", count: index * ROUTES_AT_ONCE, total: due.length });
    unreadRouteCount += await importRoutes(job, batch);
  }
  return { addedCount: added.length, unreadRouteCount };
}
