import { findDuplicates, type Workout } from "@route-receipt/workout";
import { eq, sql } from "drizzle-orm";

import type { Db } from "@/db/store";
import { workouts } from "@/db/tables/workouts";

/**
 * Decides the duplicates afresh among all workouts linked to these times by a chain of overlaps.
 * Returns the ids of the duplicates there.
 */
export async function markDuplicatesAround(
  db: Db,
  times: readonly Pick<Workout, "startMs" | "endMs">[],
): Promise<Set<string>> {
  const spans = JSON.stringify(times.map(({ startMs, endMs }) => [startMs, endMs]));
  const linkedIds = sql`
    with recursive linked(id, start_ms, end_ms) as (
      select null, value ->> 0, value ->> 1 from json_each(${spans})
      union
      select other.id, other.start_ms, other.end_ms from linked join workouts other
        on other.start_ms between linked.start_ms - (select max(end_ms - start_ms) from workouts) and linked.end_ms
        and other.end_ms >= linked.start_ms
    ) select id from linked`;
  const { id, type, startMs, endMs, hasRoute, distanceStated, duplicateOf } = workouts;
  const linked = await db
    .select({ id, type, startMs, endMs, hasRoute, distanceStated, duplicateOf })
    .from(workouts)
    .where(sql`${id} in (${linkedIds})`);

  const keptIdOf = findDuplicates(linked);
  for (const workout of linked) {
    const keptId = keptIdOf.get(workout.id) ?? null;
    if (keptId !== workout.duplicateOf)
      await db.update(workouts).set({ duplicateOf: keptId }).where(eq(id, workout.id));
  }
  return new Set(keptIdOf.keys());
}
