import { join } from "node:path";

import { totalsOf, withDuplicatesMarked, type Workout } from "@route-receipt/workout";
import { explainSkip, type Found, readWorkoutFiles, type Skip } from "@route-receipt/workout-files";

import { compare, readExpected, type Reference } from "./expected";
import type { Step, Verdict } from "./step";
import { findFiles } from "../../apps/cli/src/disk-files";

type Read = { found: Found[]; skipped: Skip[] };

async function read(path: string): Promise<Read> {
  const { files, skipped } = findFiles([path]);
  const found: Found[] = [];
  for await (const finding of readWorkoutFiles(files)) {
    if ("reason" in finding) skipped.push(finding);
    else found.push(finding);
  }
  return { found, skipped };
}

const secondsOf = (utc: string | null | undefined): number => Date.parse(utc ?? "") / 1000;
const differs = (what: string, actual: unknown, expected: unknown): string[] =>
  actual === expected ? [] : [`${what} is ${actual}, not ${expected}`];

function lacksTimes({ startUtc, untimedPoints = 0, pointCount }: Reference): boolean {
  return !(secondsOf(startUtc) > 0) || untimedPoints > pointCount / 2;
}

function statedProblems({ workout, route }: Found, reference: Reference): string[] {
  const { deviceDistanceM, deviceTimerSeconds, deviceUtcOffsetSeconds = Infinity } = reference;
  const startSeconds = secondsOf(reference.deviceStartUtc ?? reference.startUtc);
  const hasLine = (reference.computedDistanceM ?? 0) > 10;
  return [
    ...compare("distance", workout.distanceM, deviceDistanceM ?? 0, 0.1),
    ...compare(
      "time",
      workout.activeSeconds,
      deviceTimerSeconds ?? reference.elapsedSeconds ?? 0,
      1,
    ),
    ...compare("start", workout.startMs / 1000, startSeconds, 1),
    ...(Math.abs(deviceUtcOffsetSeconds) <= 14 * 3600
      ? differs("UTC offset", workout.utcOffsetMinutes * 60, deviceUtcOffsetSeconds)
      : []),
    // An indoor workout's points are left out, and only an export says which those are.
    ...(reference.deviceStartUtc ? differs("having a route", route !== null, hasLine) : []),
  ];
}

/** The reference measures the raw line. Each point dropped and each pause found may cost a step or two. */
function measuredProblems({ workout, route }: Found, reference: Reference): string[] {
  const { pointCount, segmentCount, maxStepM, maxStepSeconds, backwardTimeSteps } = reference;
  const rawM = reference.computedDistanceM ?? 0;
  if (!route) return compare("distance", workout.distanceM, rawM, 5);

  const droppedCount = pointCount - route.track.lat.length;
  const cutCount = 2 * droppedCount + Math.max(0, route.track.segmentStarts.length - segmentCount);
  const isFlawless = maxStepM <= 30 && maxStepSeconds <= 60 && backwardTimeSteps === 0;
  const isUntouched = cutCount === 0;
  return [
    ...compare("points dropped", droppedCount, 0, isFlawless ? 0 : Math.max(2, pointCount / 10)),
    ...compare(
      "distance",
      workout.distanceM,
      rawM,
      isUntouched ? rawM / 100 : cutCount * maxStepM + rawM / 1000,
    ),
    ...((workout.distanceM ?? 0) > rawM * 1.01 ? ["cleaning made the route longer"] : []),
    ...(isUntouched
      ? compare("start", workout.startMs / 1000, secondsOf(reference.startUtc), 1)
      : []),
    ...(isUntouched && segmentCount === 1
      ? compare("time", workout.activeSeconds, reference.elapsedSeconds ?? 0, 1)
      : []),
  ];
}

function splitProblems({ workout, route }: Found): string[] {
  return Object.values(route?.splits ?? {})
    .filter((splits) => splits.length > 0)
    .flatMap((splits) => {
      const sum = (key: "distanceM" | "seconds"): number =>
        splits.reduce((total, split) => total + split[key], 0);
      return [
        ...compare("the splits' distance", sum("distanceM"), workout.distanceM ?? 0, 0.01),
        ...compare("the splits' time", sum("seconds"), workout.activeSeconds, 0),
      ];
    });
}

function workoutProblems(found: Found, reference: Reference): string[] {
  return [
    ...(reference.type ? differs("type", found.workout.type, reference.type) : []),
    ...(reference.deviceDistanceM === null ? measuredProblems : statedProblems)(found, reference),
  ];
}

function legProblems(found: Found[], legs: NonNullable<Reference["sessions"]>): string[] {
  const workouts = withDuplicatesMarked(found.map(({ workout }) => workout));
  return [
    ...differs("the count of legs", totalsOf(workouts).count, legs.length),
    ...workouts.flatMap((workout, i) => [
      ...differs(`leg ${i + 1}'s type`, workout.type, legs[i].type),
      ...compare(`leg ${i + 1}'s distance`, workout.distanceM, legs[i].deviceDistanceM, 0.1),
      ...compare(`leg ${i + 1}'s time`, workout.activeSeconds, legs[i].deviceElapsedSeconds, 1),
    ]),
  ];
}

function judge({ found, skipped }: Read, references: Reference[]): Omit<Verdict, "name"> {
  const reasons = skipped.map((skip) => explainSkip(skip));
  if (references.every(lacksTimes)) {
    const isRight = found.length === 0 && skipped[0]?.reason === "plannedRoute";
    return {
      problems: isRight ? [] : ["it should be skipped as a planned route"],
      note: `skipped. ${reasons}`,
    };
  }
  const problems = [...reasons, ...found.flatMap(splitProblems)];
  if (references[0].sessions)
    return { problems: [...problems, ...legProblems(found, references[0].sessions)] };
  if (found.length !== references.length)
    return { problems: [...problems, ...differs("the count", found.length, references.length)] };

  const byStart = [...references].sort((a, b) => secondsOf(a.startUtc) - secondsOf(b.startUtc));
  const inOrder = [...found].sort((a, b) => a.workout.startMs - b.workout.startMs);
  return {
    problems: [...problems, ...inOrder.flatMap((one, i) => workoutProblems(one, byStart[i]))],
  };
}

/** Every workout file against its reference values. Then each workout that comes in two files must count once. */
export const checkWorkoutFiles: Step = async function* (folder) {
  const filesByStart = new Map<string, { names: string[]; workouts: Workout[] }>();
  for (const [name, reference] of readExpected(folder)) {
    if (reference.format === "running-page-json") continue;
    const result = await read(join(folder, name));
    yield { name, ...judge(result, "workouts" in reference ? reference.workouts : [reference]) };

    if ("workouts" in reference || result.found.length !== 1) continue;
    const key = `${reference.startUtc} ${reference.elapsedSeconds}`;
    const { names = [], workouts = [] } = filesByStart.get(key) ?? {};
    filesByStart.set(key, {
      names: [...names, name],
      workouts: [...workouts, result.found[0].workout],
    });
  }
  for (const { names, workouts } of filesByStart.values()) {
    if (names.length === 1) continue;
    const { count } = totalsOf(withDuplicatesMarked(workouts));
    yield {
      name: names.join(" and "),
      problems: differs("the count", count, 1),
      note: "counted once",
    };
  }
};
