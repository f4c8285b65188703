import type { Origin, WorkoutType } from "@route-receipt/workout";
import { eq, or, type SQL } from "drizzle-orm";

import type { Store } from "@/db/store";
import { workouts } from "@/db/tables/workouts";

import { markDuplicatesAround } from "./mark-duplicates";
import { isAmong } from "./rows";

const times = { startMs: workouts.startMs, endMs: workouts.endMs };

/** The workout with the copies merged into it, which must not resurface when it changes. */
function withItsCopies(id: string): SQL | undefined {
  return or(eq(workouts.id, id), eq(workouts.duplicateOf, id));
}

export function changeWorkoutType(store: Store, id: string, type: WorkoutType): Promise<void> {
  return store.write(["workouts"], async (db) => {
    await markDuplicatesAround(
      db,
      await db
        .update(workouts)
        .set({ type, typeChosen: true })
        .where(withItsCopies(id))
        .returning(times),
    );
  });
}

export function setWorkoutHidden(store: Store, id: string, hidden: boolean): Promise<void> {
  return store.write(["workouts"], async (db) => {
    await db.update(workouts).set({ hidden }).where(withItsCopies(id));
  });
}

function deleteWhere(store: Store, where: SQL): Promise<void> {
  return store.write(["workouts"], async (db) => {
    await markDuplicatesAround(db, await db.delete(workouts).where(where).returning(times));
  });
}

export function deleteWorkouts(store: Store, ids: readonly string[]): Promise<void> {
  return deleteWhere(store, isAmong(workouts.id, ids));
}

export function deleteWorkoutsFrom(store: Store, origin: Origin): Promise<void> {
  return deleteWhere(store, eq(workouts.origin, origin));
}
