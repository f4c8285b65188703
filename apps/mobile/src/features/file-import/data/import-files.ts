import { isCounted } from "@route-receipt/workout";
import {
  type Found,
  readWorkoutFiles,
  type Skip,
  type SourceFile,
} from "@route-receipt/workout-files";
import { and, eq, not } from "drizzle-orm";

import type { Store } from "@/db/store";
import { workouts } from "@/db/tables/workouts";
import { damagedWorkoutIds } from "@/src/features/workouts/data/damage";
import { changeWorkoutType, setWorkoutHidden } from "@/src/features/workouts/data/edit-workouts";
import { readWorkoutsById } from "@/src/features/workouts/data/read-workouts";
import { isAmong } from "@/src/features/workouts/data/rows";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";

export type ImportProgress = { share: number; foundCount: number };

export type ImportOutcome = {
  addedCount: number;
  /** New, but a second recording of another workout. */
  mergedCount: number;
  /** Stored already. */
  knownCount: number;
  skipped: Skip[];
  /** The latest of what arrived, or the copy of it that counts. */
  newestId: string | null;
} & ({ ending: "finished" | "stopped" } | { ending: "failed"; fault: unknown });

type Options = {
  signal?: AbortSignal;
  /** Is awaited, so it can give the screen a turn. */
  onProgress?: (progress: ImportProgress) => void | Promise<void>;
};

/** Small enough to save without a pause that anyone would notice. */
const BATCH = { workouts: 200, points: 60_000 } as const;

/** Leaves out damaged workouts, which importing again is meant to repair. */
async function readRoutedSourceIds({ db }: Store): Promise<Set<string>> {
  const rows = await db
    .select({ sourceId: workouts.sourceId })
    .from(workouts)
    .where(
      and(
        eq(workouts.origin, "file"),
        eq(workouts.hasRoute, true),
        not(isAmong(workouts.id, damagedWorkoutIds.get())),
      ),
    );
  return new Set(rows.map(({ sourceId }) => sourceId));
}

/** A new phone may have read the same workouts from its health store before the backup arrives. */
async function restoreEdits(store: Store, batch: readonly Found[]): Promise<void> {
  for (const { workout, typeChosen } of batch) {
    if (typeChosen) await changeWorkoutType(store, workout.id, workout.type);
    if (workout.hidden) await setWorkoutHidden(store, workout.id, true);
  }
}

async function newestOf(store: Store, ids: readonly string[]): Promise<string | null> {
  const newest = (await readWorkoutsById(store, ids)).findLast(({ hidden }) => !hidden);
  return newest ? (isCounted(newest) ? newest.id : newest.duplicateOf) : null;
}

/** Saves as it reads, so whatever ends it early, what was read is kept and a second run adds the rest. */
export async function importFiles(
  store: Store,
  files: readonly SourceFile[],
  { signal, onProgress }: Options = {},
): Promise<ImportOutcome> {
  const hasRouteById = new Map<string, boolean>();
  const savedIds = new Set<string>();
  const newIds: string[] = [];
  const skipped: Skip[] = [];
  let mergedCount = 0;
  let batch: Found[] = [];
  let batchPoints = 0;

  async function saveBatch(): Promise<void> {
    if (batch.length === 0) return;
    const saved = await saveWorkouts(store, batch);
    newIds.push(...saved.newIds);
    mergedCount += saved.mergedCount;
    for (const { workout } of batch) savedIds.add(workout.id);
    await restoreEdits(store, batch);
    [batch, batchPoints] = [[], 0];
  }

  async function readAndSave(): Promise<void> {
    const routed = await readRoutedSourceIds(store);
    const findings = readWorkoutFiles(files, {
      signal,
      hasRouteAlready: (sourceId) => routed.has(sourceId),
      onProgress: (share) => onProgress?.({ share, foundCount: hasRouteById.size }),
    });
    for await (const finding of findings) {
      if ("reason" in finding) skipped.push(finding);
      else if (!hasRouteById.get(finding.workout.id)) {
        hasRouteById.set(finding.workout.id, finding.workout.hasRoute);
        batchPoints += finding.route?.track.lat.length ?? 0;
        if (batch.push(finding) >= BATCH.workouts || batchPoints >= BATCH.points) await saveBatch();
      }
    }
    await saveBatch();
  }

  const end = await readAndSave().then(
    () => ({ ending: signal?.aborted ? "stopped" : "finished" }) as const,
    (fault: unknown) => ({ ending: "failed", fault }) as const,
  );
  mergedCount = Math.min(mergedCount, newIds.length);
  return {
    ...end,
    addedCount: newIds.length - mergedCount,
    mergedCount,
    knownCount: savedIds.size - newIds.length,
    skipped,
    newestId: await newestOf(store, newIds).catch(() => null),
  };
}
