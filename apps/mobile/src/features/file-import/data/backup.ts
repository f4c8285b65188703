import { type BackupEntry, writeBackup } from "@route-receipt/workout-files/backup";
import { eq, ne } from "drizzle-orm";

import type { Store } from "@/db/store";
import { workouts } from "@/db/tables/workouts";
import { readSplits, readTracks } from "@/src/features/workouts/data/read-routes";
import { selectWorkouts } from "@/src/features/workouts/data/rows";

const isOwn = ne(workouts.origin, "sample");

export async function hasOwnWorkouts({ db }: Store): Promise<boolean> {
  return (await db.$count(workouts, isOwn)) > 0;
}

async function* ownWorkouts(store: Store): AsyncIterable<BackupEntry> {
  const { db } = store;
  const retyped = await db
    .select({ id: workouts.id })
    .from(workouts)
    .where(eq(workouts.typeChosen, true));
  const retypedIds = new Set(retyped.map(({ id }) => id));

  for (const workout of await selectWorkouts(db, { where: isOwn })) {
    const { id, hasRoute } = workout;
    const track = hasRoute && (await readTracks(store, [id])).get(id);
    const route = track
      ? {
          track,
          splits: { km: await readSplits(store, id, "km"), mi: await readSplits(store, id, "mi") },
        }
      : null;
    yield { workout, typeChosen: retypedIds.has(id), route };
  }
}

/** Every workout but the sample's, unmasked, with one route in memory at a time. */
export async function* backupChunks(store: Store): AsyncIterable<Uint8Array> {
  const encoder = new TextEncoder();
  for await (const line of writeBackup(ownWorkouts(store))) yield encoder.encode(line);
}
