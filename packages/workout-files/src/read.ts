import { LIMITS, type SettledWorkout, settleWorkout } from "@route-receipt/workout";

import { type Entry, entryOf } from "./containers/entry";
import type { BackedUp, Reading } from "./reading";
import { type Skip, Unreadable } from "./skips";
import type { SourceFile } from "./source-file";
import { walk } from "./walk";

/** Only a workout from a backup has `typeChosen`. */
export type Found = SettledWorkout & Partial<BackedUp> & { file: string };
type Finding = Found | Skip;

export type ReadOptions = {
  /** Ends the reading quietly, in the middle of a file too. */
  signal?: AbortSignal;
  /** Gets the share of all bytes read so far. It is awaited, so it can give the screen a turn. */
  onProgress?: (share: number) => void | Promise<void>;
  /** Spares reading a Health export's route again: its workout then comes without one. */
  hasRouteAlready?: (sourceId: string) => boolean;
};

/** Adds progress, cancelling and the system's own complaint to each read. */
function watch(
  files: readonly SourceFile[],
  { signal, onProgress }: ReadOptions,
): { entries: Entry[]; checkIn: () => Promise<void> } {
  const totalBytes = files.reduce((sum, { size }) => sum + size, 0);
  let doneBytes = 0;

  async function checkIn(): Promise<void> {
    await onProgress?.(doneBytes / (totalBytes || 1));
    if (signal?.aborted) throw new Error("Cancelled");
  }

  const entries = files.map((file) => {
    let leftBytes = file.size;
    async function read(offset: number, length: number): Promise<Uint8Array> {
      const bytes = await file.read(offset, length).catch((error: unknown) => {
        throw new Unreadable("unreadable", error instanceof Error ? error.message : undefined);
      });
      if (bytes.length < length) throw new Unreadable("cutOff");
      const freshBytes = Math.min(leftBytes, length);
      leftBytes -= freshBytes;
      doneBytes += freshBytes;
      await checkIn();
      return bytes;
    }
    return entryOf({ ...file, read });
  });
  return { entries, checkIn };
}

function settle(reading: Reading): Finding {
  if ("reason" in reading) return reading;
  const { file } = reading;
  const settlement = "draft" in reading ? settleWorkout(reading.draft) : reading.restored;
  return "refused" in settlement ? { file, reason: settlement.refused } : { file, ...settlement };
}

/** Every workout in the files, one at a time, and a named skip for whatever could not be read. */
export async function* readWorkoutFiles(
  files: readonly SourceFile[],
  options: ReadOptions = {},
): AsyncIterable<Finding> {
  const { signal, hasRouteAlready = () => false } = options;
  const ids = new Set<string>();
  const { entries, checkIn } = watch(files, options);
  for await (const reading of walk(entries, { hasRouteAlready, checkIn, depth: 0 })) {
    if (signal?.aborted) return;
    const finding = settle(reading);
    if ("workout" in finding && ids.add(finding.workout.id).size > LIMITS.workouts)
      return yield { file: finding.file, reason: "tooManyWorkouts" };
    yield finding;
  }
}
