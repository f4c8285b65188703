import { join } from "node:path";

import {
  metresBetween,
  periodAround,
  totalsOf,
  type Track,
  trackFromSegments,
  type Workout,
  type WorkoutType,
} from "@route-receipt/workout";

import { type Activity, positionsIn, readActivities } from "./activities";
import { compare, type HistoryReference, readExpected } from "./expected";
import type { Step, Verdict } from "./step";
import { importHealth } from "../../apps/mobile/src/features/health/data/import-health";
import {
  createStandIn,
  type StandInWorkout,
} from "../../apps/mobile/src/features/health/stores/stand-in";
import {
  readAllWorkouts,
  readWorkoutsIn,
} from "../../apps/mobile/src/features/workouts/data/read-workouts";
import { openTestStore } from "../../apps/mobile/test/test-store";

const TYPES: Record<string, WorkoutType | undefined> = { Run: "run", Walk: "walk" };

const clockMs = (text: string): number => Date.parse(`${text.slice(0, 19).replace(" ", "T")}Z`);

/** A summary line has no times, so it is covered at a steady speed. */
function trackAlong(encoded: string, startMs: number, endMs: number): Track {
  const positions = positionsIn(encoded);
  let totalM = 0;
  const alongM = positions.map(
    (position, i) => (totalM += metresBetween(positions[i - 1] ?? position, position)),
  );
  return trackFromSegments([
    positions.map((position, i) => ({
      ...position,
      timeMs: startMs + ((endMs - startMs) * alongM[i]) / totalM,
    })),
  ]);
}

function standInWorkout(activity: Activity): StandInWorkout {
  const startMs = clockMs(activity.start_date);
  const activeSeconds = activity.moving_time
    .split(":")
    .reduce((total, part) => total * 60 + Number(part), 0);
  const endMs = startMs + activeSeconds * 1000;
  const line = activity.summary_polyline;
  return {
    summary: {
      sourceId: String(activity.run_id),
      sourceApp: "Corpus",
      origin: "health",
      type: TYPES[activity.type] ?? "other",
      startMs,
      endMs,
      activeSeconds,
      distanceM: activity.distance,
      utcOffsetMinutes: (clockMs(activity.start_date_local) - startMs) / 60_000,
    },
    drawTrack: line ? () => trackAlong(line, startMs, endMs) : null,
  };
}

/** The rule for duplicates said again, plainly, as a check on the quick way in which the app finds them. */
function areCopies(a: Workout, b: Workout): boolean {
  const overlapMs = Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs);
  return a.type === b.type && 2 * overlapMs > Math.min(a.endMs - a.startMs, b.endMs - b.startMs);
}

function duplicateProblems(workouts: Workout[]): string[] {
  const kept = workouts.filter(({ duplicateOf }) => duplicateOf === null);
  return workouts.flatMap((workout) => {
    const keptCopies = kept.filter((other) => other !== workout && areCopies(workout, other));
    const isRight = workout.duplicateOf
      ? keptCopies.some(({ id }) => id === workout.duplicateOf)
      : keptCopies.length === 0;
    return isRight
      ? []
      : [`${workout.sourceId} is wrongly ${workout.duplicateOf ? "merged" : "counted twice"}`];
  });
}

async function* checkOne(
  path: string,
  name: string,
  reference: HistoryReference,
): AsyncIterable<Verdict> {
  const activities = readActivities(path);
  const store = openTestStore();
  const health = createStandIn({ workouts: activities.map(standInWorkout) });
  const { addedCount } = await importHealth(store, health);
  const workouts = await readAllWorkouts(store);
  const duplicateIds = new Set(
    workouts.filter(({ duplicateOf }) => duplicateOf).map(({ sourceId }) => sourceId),
  );
  yield {
    name,
    problems: [
      ...compare("the count", addedCount, activities.length, 0),
      ...compare(
        "the count that a second import adds",
        (await importHealth(store, health)).addedCount,
        0,
        0,
      ),
      ...duplicateProblems(workouts),
    ],
    note: `${addedCount} workouts, ${workouts.filter(({ hasRoute }) => hasRoute).length} routes, ${duplicateIds.size} duplicates`,
  };

  for (const [year, expected] of Object.entries(reference.totalsByLocalYear)) {
    const copies = activities.filter(
      ({ run_id, start_date_local }) =>
        duplicateIds.has(String(run_id)) && start_date_local.startsWith(year),
    );
    const copiesM = copies.reduce((sum, { distance }) => sum + distance, 0);
    const totals = totalsOf(await readWorkoutsIn(store, periodAround("year", `${year}-01-01`, 1)));
    yield {
      name: `${name} in ${year}`,
      problems: [
        ...compare("the count", totals.count, expected.count - copies.length, 0),
        ...compare("the distance", totals.distanceM, expected.deviceDistanceM - copiesM, 1),
      ],
    };
  }
}

/** A long history goes through the health store's stand-in, the app's own import and its database. */
export const checkHistories: Step = async function* (folder) {
  for (const [name, reference] of readExpected(folder)) {
    if (reference.format === "running-page-json")
      yield* checkOne(join(folder, name), name, reference);
  }
};
