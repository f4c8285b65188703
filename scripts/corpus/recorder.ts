import { join } from "node:path";

import { pointsIn, segmentsOf, type Track, type WorkoutType } from "@route-receipt/workout";
import { readWorkoutFiles } from "@route-receipt/workout-files";

import { compare, readExpected } from "./expected";
import type { Step } from "./step";
import { findFiles } from "../../apps/cli/src/disk-files";
import { createOdometer } from "../../apps/mobile/src/features/recorder/domain/odometer";

const TOLERANCE = 0.02;
/** Files give no accuracy. This is a phone's under an open sky. */
const ACCURACY_M = 5;
/** Any shorter, and the few metres that the recorder waits for at each end are most of the tolerance. */
const SHORTEST_M = 1000;
/** A distance summed from raw points includes their jitter, which the recorder is there to leave out. */
const LEAST_SHARE_NEAR_RAW_SUM = 0.9;

function replay(type: WorkoutType, track: Track): number {
  const odometer = createOdometer(type);
  segmentsOf(track).forEach((segment, lap) => {
    for (const point of pointsIn(track, segment))
      odometer.add({ ...point, altM: null, accuracyM: point.accuracyM ?? ACCURACY_M }, lap);
  });
  return odometer.distanceM();
}

/** Real tracks fed to the recorder's odometer as fixes. Each distance that a device states must be met. */
export const checkRecorder: Step = async function* (folder) {
  const unstated: { recordedM: number; rawM: number }[] = [];
  for (const [name, reference] of readExpected(folder)) {
    if (!("pointCount" in reference) || reference.type === "multisport") continue;
    const { deviceDistanceM, computedDistanceM } = reference;
    if (computedDistanceM === null || computedDistanceM < SHORTEST_M) continue;

    for await (const found of readWorkoutFiles(findFiles([join(folder, name)]).files)) {
      if ("reason" in found || !found.route) continue;
      const recordedM = replay(found.workout.type, found.route.track);
      if (!deviceDistanceM) unstated.push({ recordedM, rawM: computedDistanceM });
      else
        yield {
          name: `${name}, recorded`,
          problems: compare("distance", recordedM, deviceDistanceM, TOLERANCE * deviceDistanceM),
        };
    }
  }
  if (unstated.length === 0) return;

  const total = (key: "recordedM" | "rawM") => unstated.reduce((sum, one) => sum + one[key], 0);
  const near = unstated.filter(
    ({ recordedM, rawM }) => Math.abs(recordedM / rawM - 1) <= TOLERANCE,
  );
  const tally = `${near.length} of ${unstated.length} within 2% of the sum of their raw points`;
  yield {
    name: "tracks with no stated distance, recorded",
    problems: [
      ...compare("their total", total("recordedM"), total("rawM"), TOLERANCE * total("rawM")),
      ...(near.length < LEAST_SHARE_NEAR_RAW_SUM * unstated.length ? [`only ${tally}`] : []),
    ],
    note: `${tally}, and ${((100 * total("recordedM")) / total("rawM")).toFixed(1)}% of it in total`,
  };
};
