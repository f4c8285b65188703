import { join } from "node:path";

import { pointsIn, segmentsOf, type Track, type WorkoutType } from "@route-receipt/workout";
import { readWorkoutFiles } from "@route-receipt/workout-files";

import { compare, readExpected, type Reference } from "./expected";
import type { Step } from "./step";
import { findFiles } from "../../apps/cli/src/disk-files";
import { createOdometer } from "../../apps/mobile/src/features/recorder/domain/odometer";

const TOLERANCE = 0.02;
/** Files give no accuracy. This is a phone's under an open sky. */
const ACCURACY_M = 5;
/** A line's length includes its spikes, and any last slow steps that look like standing. */
const LINE_SLACK = { share: 0.03, metres: 30 };

function replay(type: WorkoutType, track: Track): number {
  const odometer = createOdometer(type);
  segmentsOf(track).forEach((segment, lap) => {
    for (const point of pointsIn(track, segment))
      odometer.add({ ...point, altM: null, accuracyM: point.accuracyM ?? ACCURACY_M }, lap);
  });
  return odometer.distanceM();
}

/** Mostly standing, which the watch counted as distance and the recorder must not. */
function isTransition({ sessions = [] }: Reference, startMs: number): boolean {
  return sessions.some(
    ({ typeInFile, deviceStartUtc }) =>
      typeInFile === "transition" && Date.parse(deviceStartUtc) === startMs,
  );
}

/**
 * Real tracks, fed to the recorder's odometer as fixes. The reference is the distance that the
 * device states, or else the length of the line. The step for workout files has checked both.
 */
export const checkRecorder: Step = async function* (folder) {
  const errors: number[] = [];
  // Summed by other software, so it holds even if our own lengths are wrong.
  const unstated = { recordedM: 0, rawM: 0 };
  for (const [name, reference] of readExpected(folder)) {
    if (!("pointCount" in reference)) continue;

    for await (const found of readWorkoutFiles(findFiles([join(folder, name)]).files)) {
      if ("reason" in found || !found.route) continue;
      const { type, startMs, distanceM } = found.workout;
      if (!distanceM || isTransition(reference, startMs)) continue;

      const recordedM = replay(type, found.route.track);
      const slackM = reference.deviceDistanceM
        ? TOLERANCE * distanceM
        : Math.max(LINE_SLACK.share * distanceM, LINE_SLACK.metres);
      if (!reference.deviceDistanceM) {
        unstated.recordedM += recordedM;
        unstated.rawM += reference.computedDistanceM ?? 0;
      }
      errors.push(Math.abs(recordedM / distanceM - 1));
      yield {
        name: `${name}, recorded`,
        problems: compare("distance", recordedM, distanceM, slackM),
      };
    }
  }
  const nearCount = errors.filter((error) => error <= TOLERANCE).length;
  const tally = `${nearCount} of ${errors.length} within 2%`;
  yield {
    name: "all tracks, recorded",
    problems: [
      ...compare(
        "the unstated total",
        unstated.recordedM,
        unstated.rawM,
        TOLERANCE * unstated.rawM,
      ),
      ...(nearCount < 0.99 * errors.length ? [`only ${tally}`] : []),
    ],
    note: tally,
  };
};
