import { METRES_PER_UNIT, MIN_MEASURABLE_M, type Units } from "../figures";
import type { CleanTrack } from "./clean";
import { segmentsOf, type Track } from "./track";

export type Split = { distanceM: number; seconds: number; partial: boolean };

/** Altitude from GPS drifts by a few metres on flat ground. */
const CLIMB_NOISE_M = 4;

export function lengthM({ alongM }: CleanTrack): number {
  return alongM.at(-1) ?? 0;
}

/** Active time on reaching a point, which leaves out the pauses before it. */
function activeMsAt({ timeMs, segmentStarts }: Track, index: number): number {
  let activeMs = timeMs[index] - timeMs[0];
  for (const start of segmentStarts) {
    if (start > 0 && start <= index) activeMs -= timeMs[start] - timeMs[start - 1];
  }
  return activeMs;
}

export function activeMsOf(track: Track): number {
  return segmentsOf(track).reduce(
    (total, { from, to }) => total + track.timeMs[to - 1] - track.timeMs[from],
    0,
  );
}

function activeMsToCover({ track, alongM }: CleanTrack, distanceM: number): number {
  let before = 0;
  let after = alongM.length - 1;
  while (after - before > 1) {
    const middle = (before + after) >> 1;
    if (alongM[middle] < distanceM) before = middle;
    else after = middle;
  }
  const share = (distanceM - alongM[before]) / (alongM[after] - alongM[before]);
  return activeMsAt(track, before) + share * (track.timeMs[after] - track.timeMs[before]);
}

/** Every full kilometre or mile and the rest, scaled to add up to the printed distance and time. */
export function splitsOf(
  clean: CleanTrack,
  printed: { distanceM: number; activeSeconds: number },
  units: Units,
): Split[] {
  const { distanceM, activeSeconds } = printed;
  const trackM = lengthM(clean);
  const trackMs = activeMsOf(clean.track);
  // Stretching a scrap of GPS over a whole workout would invent its splits.
  if (distanceM < MIN_MEASURABLE_M || trackM < distanceM / 2 || trackMs <= 0) return [];

  const unitM = METRES_PER_UNIT[units];
  const count = Math.max(1, Math.floor((distanceM - MIN_MEASURABLE_M) / unitM) + 1);
  let secondsSoFar = 0;
  return Array.from({ length: count }, (_, index) => {
    const isLast = index === count - 1;
    const share = isLast
      ? 1
      : activeMsToCover(clean, ((index + 1) * unitM * trackM) / distanceM) / trackMs;
    const seconds = Math.round(share * activeSeconds) - secondsSoFar;
    secondsSoFar += seconds;
    const splitM = isLast ? distanceM - index * unitM : unitM;
    // A split that prints as 1.00 is not called partial.
    return { distanceM: splitM, seconds, partial: splitM < unitM * 0.995 };
  });
}

/** Null where the heights are unknown. */
export function climbOf(heightsM: Float32Array): number | null {
  let levelM = NaN;
  let climbM = 0;
  let varies = false;
  for (const heightM of heightsM) {
    if (Number.isNaN(levelM)) levelM = heightM;
    const riseM = heightM - levelM;
    if (riseM > 0 || riseM < 0) varies = true;
    if (riseM >= CLIMB_NOISE_M) climbM += riseM;
    if (Math.abs(riseM) >= CLIMB_NOISE_M) levelM = heightM;
  }
  // Writers with no altimeter fill in one constant.
  return varies ? climbM : null;
}
