import { stableId } from "@route-receipt/workout";
import { desc, eq, ne } from "drizzle-orm";
import { z } from "zod";

import type { Store } from "@/db/store";
import { fixes, recordings } from "@/db/tables/recorder";
import { reportDamage } from "@/src/features/workouts/data/damage";
import { inBatches } from "@/src/lib/batches";
import { parseJson } from "@/src/lib/parse-json";

import type { KeptFix } from "../domain/fix";
import { type Session, SESSION_STATES } from "../domain/session";

const FIXES_AT_ONCE = 100;

const stateSchema = z.enum(SESSION_STATES);
const pausesSchema = z.array(z.object({ startMs: z.number(), endMs: z.number() }));

/** Oldest first. */
export async function readUnfinished({ db }: Store): Promise<Session[]> {
  const rows = await db
    .select()
    .from(recordings)
    .where(ne(recordings.state, "done"))
    .orderBy(recordings.startMs);
  return rows.map(({ pausesJson, ...row }) => {
    const state = stateSchema.safeParse(row.state).data;
    const pauses = parseJson(pausesSchema, pausesJson);
    // The fixes are worth more than a damaged field, so the run is still offered back.
    if (!state || !pauses) reportDamage(stableId(row.id));
    return { ...row, state: state ?? "recording", pauses: pauses ?? [] };
  });
}

export function readFixes({ db }: Store, sessionId: string): Promise<KeptFix[]> {
  return db.select().from(fixes).where(eq(fixes.recordingId, sessionId)).orderBy(fixes.timeMs);
}

/** One transaction. Once a session is done or failed its workout holds the route, and its fixes go. */
export function writeSession(
  store: Store,
  { id, pauses, ...session }: Session,
  newFixes: readonly KeptFix[] = [],
): Promise<void> {
  // The id stays out of the update: setting it, even to itself, makes SQLite check every fix.
  const row = { ...session, pausesJson: JSON.stringify(pauses) };
  return store.write([], async (db) => {
    await db
      .insert(recordings)
      .values({ id, ...row })
      .onConflictDoUpdate({ target: recordings.id, set: row });
    for (const batch of inBatches(newFixes, FIXES_AT_ONCE))
      await db.insert(fixes).values(batch.map((fix) => ({ ...fix, recordingId: id })));
    if (row.state === "done" || row.state === "failed")
      await db.delete(fixes).where(eq(fixes.recordingId, id));
  });
}

export function deleteSession(store: Store, sessionId: string): Promise<void> {
  return store.write([], async (db) => {
    await db.delete(recordings).where(eq(recordings.id, sessionId));
  });
}

export async function readLastType({ db }: Store): Promise<Session["type"] | null> {
  const [last] = await db.select().from(recordings).orderBy(desc(recordings.startMs)).limit(1);
  return last?.type ?? null;
}
