import { type Effort, MIN_MEASURABLE_M } from "./figures";
import { isCounted, type Workout, WORKOUT_TYPES, type WorkoutType } from "./workout";

export type Totals = {
  count: number;
  distanceM: number;
  activeSeconds: number;
  /** Null when no workout states it. */
  energyKcal: number | null;
  climbM: number | null;
};

type TypeTotals = Totals & {
  type: WorkoutType;
  /** Time and distance of the workouts that have a distance: give it to `tempoOf`. */
  effort: Effort;
};

/** Leaves out duplicates and hidden workouts, and rounds nothing. */
export function totalsOf(workouts: readonly Workout[]): Totals {
  const totals: Totals = {
    count: 0,
    distanceM: 0,
    activeSeconds: 0,
    energyKcal: null,
    climbM: null,
  };
  for (const workout of workouts) {
    if (!isCounted(workout)) continue;
    totals.count++;
    totals.distanceM += workout.distanceM ?? 0;
    totals.activeSeconds += workout.activeSeconds;
    if (workout.energyKcal !== null)
      totals.energyKcal = (totals.energyKcal ?? 0) + workout.energyKcal;
    if (workout.climbM !== null) totals.climbM = (totals.climbM ?? 0) + workout.climbM;
  }
  return totals;
}

/** One entry for each type that occurs, in the order of `WORKOUT_TYPES`. */
export function totalsByType(workouts: readonly Workout[]): TypeTotals[] {
  const byType = groupBy(workouts, (workout) => workout.type);
  return WORKOUT_TYPES.map((type): TypeTotals => {
    const ofType = byType.get(type) ?? [];
    const { distanceM, activeSeconds } = totalsOf(
      ofType.filter((workout) => (workout.distanceM ?? 0) >= MIN_MEASURABLE_M),
    );
    return { ...totalsOf(ofType), type, effort: { type, distanceM, activeSeconds } };
  }).filter(({ count }) => count > 0);
}

/** Stands in for `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
