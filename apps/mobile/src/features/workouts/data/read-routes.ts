import {
  mayHide,
  type Outline,
  packOutline,
  type Split,
  stableId,
  type Track,
  type Units,
  unpackOutline,
  unpackTrack,
  type Veil,
  visibleOutline,
} from "@route-receipt/workout";
import { splitsSchema } from "@route-receipt/workout/schemas";
import { and, eq } from "drizzle-orm";

import { blobIn } from "@/db/blob";
import type { Store } from "@/db/store";
import { routes, tracks, veiledOutlines } from "@/db/tables/workouts";
import { inBatches } from "@/src/lib/batches";

import { unlessDamaged } from "./damage";
import { isAmong } from "./rows";

const TRACKS_AT_ONCE = 25;

export async function readSplits({ db }: Store, workoutId: string, units: Units): Promise<Split[]> {
  const [row] = await db
    .select({ json: routes.splitsJson })
    .from(routes)
    .where(eq(routes.workoutId, workoutId));
  return (
    (row && unlessDamaged(workoutId, () => splitsSchema.parse(JSON.parse(row.json))[units])) ?? []
  );
}

function decodeEach<Value>(
  rows: { id: string; blob: Uint8Array | null }[],
  decode: (blob: Uint8Array) => Value,
): Map<string, Value> {
  const decoded = new Map<string, Value>();
  for (const { id, blob } of rows) {
    const value = blob && unlessDamaged(id, () => decode(blob));
    if (value) decoded.set(id, value);
  }
  return decoded;
}

/** Whole and unmasked. */
export async function readTracks(
  { db }: Store,
  workoutIds: readonly string[],
): Promise<Map<string, Track>> {
  const rows = await db
    .select({ id: tracks.workoutId, blob: blobIn(tracks.points) })
    .from(tracks)
    .where(isAmong(tracks.workoutId, workoutIds));
  return decodeEach(rows, unpackTrack);
}

/** What the veil leaves of each route. A workout with no route, or a wholly hidden one, has no entry. */
export async function readOutlines(
  store: Store,
  workoutIds: readonly string[],
  veil: Veil,
): Promise<Map<string, Outline>> {
  const rows = await store.db
    .select({ id: routes.workoutId, blob: blobIn(routes.outline) })
    .from(routes)
    .where(isAmong(routes.workoutId, workoutIds));
  const outlines = decodeEach(rows, unpackOutline);
  const nearVeil = [...outlines]
    .filter(([, { bounds }]) => mayHide(veil, bounds))
    .map(([id]) => id);
  if (nearVeil.length === 0) return outlines;

  const veiled = await readVeiledOutlines(store, nearVeil, veil);
  for (const id of nearVeil) {
    const outline = veiled.get(id);
    if (outline) outlines.set(id, outline);
    else outlines.delete(id);
  }
  return outlines;
}

/** Masking needs the full track, so each route is masked once for a veil and the result is kept. */
async function readVeiledOutlines(
  store: Store,
  workoutIds: string[],
  veil: Veil,
): Promise<Map<string, Outline>> {
  const veilKey = stableId(JSON.stringify(veil.circles));
  const cached = await store.db
    .select({ id: veiledOutlines.workoutId, blob: blobIn(veiledOutlines.outline) })
    .from(veiledOutlines)
    .where(and(isAmong(veiledOutlines.workoutId, workoutIds), eq(veiledOutlines.veilKey, veilKey)));
  const outlines = decodeEach(cached, unpackOutline);

  const cachedIds = new Set(cached.map(({ id }) => id));
  for (const ids of inBatches(
    workoutIds.filter((id) => !cachedIds.has(id)),
    TRACKS_AT_ONCE,
  )) {
    const rows = [...(await readTracks(store, ids))].map(([workoutId, track]) => {
      const outline = visibleOutline(track, veil);
      if (outline) outlines.set(workoutId, outline);
      return { workoutId, veilKey, outline: outline && packOutline(outline) };
    });
    // Only a cache: a full disk or a workout deleted meanwhile must not fail the read.
    await store
      .write([], async (db) => {
        await db.delete(veiledOutlines).where(isAmong(veiledOutlines.workoutId, ids));
        await db.insert(veiledOutlines).values(rows);
      })
      .catch(() => undefined);
  }
  return outlines;
}
