import {
  LIMITS,
  outlineOf,
  packTrack,
  type Route,
  stableId,
  unpackTrack,
} from "@route-receipt/workout";
import { splitsSchema, workoutSchema } from "@route-receipt/workout/schemas";
import { strFromU8, strToU8 } from "fflate";
import { z } from "zod";

import { type Chunks, decoded } from "./containers/chunks";
import type { BackedUp, Reading } from "./reading";
import { Unreadable } from "./skips";
import { BACKUP_FORMAT } from "./sniff";

// JSON Lines: a header, a line for each workout, and a footer. docs/importing.md describes it.

const VERSION = 1;

/** The outline is left out, since it follows from the track. */
export type BackupEntry = Omit<BackedUp, "route"> & { route: Omit<Route, "outline"> | null };

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });
const lineSchema = z.union([
  z.object({ end: z.literal(true) }),
  z.object({
    workout: workoutSchema.refine(({ id, sourceId }) => id === stableId(sourceId)),
    typeChosen: z.boolean(),
    route: z.object({ track: z.string(), splits: splitsSchema }).nullable(),
  }),
]);

const lineOf = (value: object): string => `${JSON.stringify(value)}\n`;

/** Gives the file a line at a time, so that only one route is ever in memory. Nothing is masked. */
export async function* writeBackup(
  workouts: AsyncIterable<BackupEntry> | Iterable<BackupEntry>,
): AsyncIterable<string> {
  yield lineOf({ format: BACKUP_FORMAT, version: VERSION });
  for await (const { workout, typeChosen, route } of workouts) {
    yield lineOf({
      workout,
      typeChosen,
      route: route && {
        track: btoa(strFromU8(packTrack(route.track), true)),
        splits: route.splits,
      },
    });
  }
  yield lineOf({ end: true });
}

async function* linesOf(chunks: Chunks): AsyncIterable<string> {
  let unfinished = "";
  for await (const piece of decoded(chunks)) {
    const [rest, ...fresh] = piece.split("\n");
    unfinished += rest;
    for (const line of fresh) {
      yield unfinished;
      unfinished = line;
    }
    if (unfinished.length > LIMITS.workoutFileBytes) throw new Unreadable("tooLarge");
  }
  // Without its newline, only the footer can be told to be whole.
  if (unfinished.trim() === lineOf({ end: true }).trim()) yield unfinished;
}

function routeFrom(saved: Pick<Route, "splits"> & { track: string }): Route {
  const track = unpackTrack(strToU8(atob(saved.track), true));
  const { lat, lon, timeMs, segmentStarts } = track;
  const isSound =
    segmentStarts[0] === 0 &&
    lat.length <= LIMITS.pointsPerWorkout &&
    segmentStarts.every((start, i) => start < (segmentStarts[i + 1] ?? lat.length)) &&
    lat.every((_, i) => Math.abs(lat[i]) <= 90 && Math.abs(lon[i]) <= 180 && timeMs[i] > 0);
  if (!isSound) throw new Unreadable("damaged");
  return { track, outline: outlineOf(track), splits: saved.splits };
}

/** A damaged line costs only its own workout. */
export async function* readBackup(file: string, chunks: Chunks): AsyncIterable<Reading> {
  let lineNumber = 0;
  let hasEnded = false;
  for await (const text of linesOf(chunks)) {
    if (++lineNumber === 1) {
      if (headerSchema.parse(JSON.parse(text)).version > VERSION)
        throw new Unreadable("newerBackup");
      continue;
    }
    if (text.trim() === "") continue;
    let restored: BackedUp;
    try {
      const line = lineSchema.parse(JSON.parse(text));
      hasEnded = "end" in line;
      if ("end" in line) continue;
      const route = line.route && routeFrom(line.route);
      // Which copies are duplicates is worked out again among the workouts that they join.
      const workout = { ...line.workout, hasRoute: route !== null, duplicateOf: null };
      restored = { workout, typeChosen: line.typeChosen, route };
    } catch {
      yield { file, reason: "damaged", detail: `line ${lineNumber}` };
      continue;
    }
    yield { file, restored };
  }
  if (!hasEnded) throw new Unreadable("cutOff");
}
