import type { WallRoute } from "@route-receipt/wall";
import type { Workout } from "@route-receipt/workout";

/** Whether two readings of the wall would draw the same. */
export function areSameRoutes(before: readonly WallRoute[], after: readonly WallRoute[]): boolean {
  if (before.length !== after.length) return false;
  const fields = Object.keys(before[0]?.workout ?? {}) as (keyof Workout)[];
  return before.every(
    ({ workout, outline }, index) =>
      outline.xy.length === after[index].outline.xy.length &&
      fields.every((field) => workout[field] === after[index].workout[field]),
  );
}
