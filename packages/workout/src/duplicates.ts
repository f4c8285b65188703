import { groupBy } from "./totals";
import type { Workout } from "./workout";

type Contender = Pick<Workout, "id" | "type" | "startMs" | "endMs" | "hasRoute" | "distanceStated">;

const elapsedMs = ({ startMs, endMs }: Contender): number => endMs - startMs;
const overlapMs = (a: Contender, b: Contender): number =>
  Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs);

function areOneWorkout(a: Contender, b: Contender): boolean {
  return overlapMs(a, b) > Math.min(elapsedMs(a), elapsedMs(b)) / 2;
}

/** Each workout that has copies, with those copies. */
function findRivals(workouts: readonly Contender[]): Map<Contender, Contender[]> {
  const pairs: [Contender, Contender][] = [];
  for (const ofType of groupBy(workouts, ({ type }) => type).values()) {
    ofType.sort((a, b) => a.startMs - b.startMs);
    ofType.forEach((workout, index) => {
      for (let later = index + 1; ofType[later]?.startMs < workout.endMs; later++) {
        if (areOneWorkout(workout, ofType[later]))
          pairs.push([workout, ofType[later]], [ofType[later], workout]);
      }
    });
  }
  const byWorkout = groupBy(pairs, ([workout]) => workout);
  return new Map([...byWorkout].map(([workout, its]) => [workout, its.map(([, rival]) => rival)]));
}

/** Maps each duplicate's id to the id of the copy that is kept, whatever the order given. */
export function findDuplicates(workouts: readonly Contender[]): Map<string, string> {
  const ranked = [...findRivals(workouts)]
    .map(([workout, rivals]) => {
      const isFragment = rivals.some((rival) => overlapMs(workout, rival) <= elapsedMs(rival) / 2);
      return { workout, rivals, standing: isFragment ? 0 : workout.hasRoute ? 2 : 1 };
    })
    .sort(
      (a, b) =>
        b.standing - a.standing ||
        wholeSeconds(b.workout) - wholeSeconds(a.workout) ||
        Number(b.workout.hasRoute) - Number(a.workout.hasRoute) ||
        Number(b.workout.distanceStated) - Number(a.workout.distanceStated) ||
        (a.workout.id < b.workout.id ? -1 : 1),
    );

  const keptRanks = new Map<Contender, number>();
  const keptIdOf = new Map<string, string>();
  ranked.forEach(({ workout, rivals }, rank) => {
    const bestRank = Math.min(...rivals.map((rival) => keptRanks.get(rival) ?? Infinity));
    if (bestRank === Infinity) keptRanks.set(workout, rank);
    else keptIdOf.set(workout.id, ranked[bestRank].workout.id);
  });
  return keptIdOf;
}

// Formats differ in whether they keep milliseconds, which must not decide between two copies.
function wholeSeconds(workout: Contender): number {
  return Math.round(elapsedMs(workout) / 1000);
}

export function withDuplicatesMarked(workouts: readonly Workout[]): Workout[] {
  const keptIdOf = findDuplicates(workouts);
  return workouts.map((workout) => ({ ...workout, duplicateOf: keptIdOf.get(workout.id) ?? null }));
}
