import {
  LIMITS,
  packOutline,
  packTrack,
  type Route,
  type SettledWorkout,
  type Workout,
} from "@route-receipt/workout";
import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";

import type { Db, Store } from "@/db/store";
import { routes, tracks, veiledOutlines, workouts } from "@/db/tables/workouts";
import { inBatches } from "@/src/lib/batches";
import { TooManyWorkoutsError } from "@/src/lib/faults";

import { readHoldings } from "./holdings";
import { markDuplicatesAround } from "./mark-duplicates";
import { isAmong } from "./rows";

type SaveOutcome = {
  /** Ids that were not stored before. */
  newIds: string[];
  /** How many more duplicates there are than before, whichever copy was kept. */
  mergedCount: number;
};

type Row = typeof workouts.$inferSelect;

const ROWS_AT_ONCE = 50;

const everyColumnAnew = Object.fromEntries(
  Object.entries(getTableColumns(workouts)).map(([key, { name }]): [string, SQL] => [
    key,
    sql.raw(`excluded.${name}`),
  ]),
);

/**
 * Adds or updates workouts in one transaction, so an import that stops midway can simply run again.
 * The user's own edits survive, and a person's own workouts replace the sample history.
 */
export function saveWorkouts(
  store: Store,
  settled: readonly SettledWorkout[],
): Promise<SaveOutcome> {
  const incoming = [...new Map(settled.map((entry) => [entry.workout.id, entry])).values()];
  return store.write(incoming.length > 0 ? ["workouts"] : [], async (db) => {
    if (incoming.some(({ workout }) => workout.origin !== "sample"))
      await db.delete(workouts).where(eq(workouts.origin, "sample"));
    else if ((await readHoldings({ db })) === "own") return { newIds: [], mergedCount: 0 };

    const storedRows = await db
      .select()
      .from(workouts)
      .where(
        isAmong(
          workouts.id,
          incoming.map(({ workout }) => workout.id),
        ),
      );
    const stored = new Map(storedRows.map((row) => [row.id, row]));
    const newIds = incoming.map(({ workout }) => workout.id).filter((id) => !stored.has(id));
    if (newIds.length > 0 && (await db.$count(workouts)) + newIds.length > LIMITS.workouts)
      throw new TooManyWorkoutsError();

    const times = [...storedRows, ...incoming.map(({ workout }) => workout)];
    const duplicatesBefore = await markDuplicatesAround(db, times);
    // A summary that comes again without its route must not undo what the route supplied.
    const changed = incoming.filter(
      ({ workout, route }) => route || !stored.get(workout.id)?.hasRoute,
    );
    for (const batch of inBatches(changed, ROWS_AT_ONCE)) {
      const rows = batch.map(({ workout }) => rowOf(workout, stored.get(workout.id)));
      await db
        .insert(workouts)
        .values(rows)
        .onConflictDoUpdate({ target: workouts.id, set: everyColumnAnew });
      await replaceRoutes(
        db,
        batch.flatMap(({ workout, route }) => (route ? [{ ...route, workoutId: workout.id }] : [])),
      );
    }
    const duplicates = await markDuplicatesAround(db, times);
    return { newIds, mergedCount: Math.max(0, duplicates.size - duplicatesBefore.size) };
  });
}

function rowOf({ cityName: _cityName, ...workout }: Workout, stored: Row | undefined): Row {
  if (!stored) return { ...workout, typeChosen: false, cityId: null };
  const { hidden, cityId, typeChosen, duplicateOf } = stored;
  return {
    ...workout,
    hidden,
    cityId,
    typeChosen,
    duplicateOf,
    type: typeChosen ? stored.type : workout.type,
  };
}

async function replaceRoutes(
  db: Db,
  replacements: (Route & { workoutId: string })[],
): Promise<void> {
  if (replacements.length === 0) return;
  const ids = replacements.map(({ workoutId }) => workoutId);
  for (const table of [routes, tracks, veiledOutlines])
    await db.delete(table).where(isAmong(table.workoutId, ids));

  await db
    .insert(tracks)
    .values(replacements.map(({ workoutId, track }) => ({ workoutId, points: packTrack(track) })));
  await db.insert(routes).values(
    replacements.map(({ workoutId, track: { lat, lon }, outline, splits }) => ({
      workoutId,
      startLat: lat[0],
      startLon: lon[0],
      endLat: lat[lat.length - 1],
      endLon: lon[lon.length - 1],
      outline: packOutline(outline),
      splitsJson: JSON.stringify(splits),
    })),
  );
}
