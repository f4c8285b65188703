import { inferType, PAUSE_AFTER_MS, stepLengthM } from "./steps";
import type { Track } from "./track";

/** A real ride, at a point a second, sets off or stops somewhere. */
const SLOW_STEP_M = 2;
const MOST_SLOW_STEPS = 2;
/** Any further, and the first point is a stale fix from somewhere else. */
const LONGEST_OPENING_M = 100;

/** Exactly a second apart, but for one long wait that goes nowhere among the first two steps. */
function isCounted(track: Track): boolean {
  const { timeMs, segmentStarts } = track;
  const openingMs = timeMs[2] - timeMs[0];
  return (
    segmentStarts.length === 1 &&
    openingMs > PAUSE_AFTER_MS &&
    stepLengthM(track, 0, 2) <= LONGEST_OPENING_M &&
    timeMs.every((time, i) => i <= 2 || time - timeMs[i - 1] === 1000) &&
    timeMs.filter((_, i) => i > 0 && stepLengthM(track, i - 1, i) < SLOW_STEP_M).length <=
      MOST_SLOW_STEPS
  );
}

/**
 * Some exporters know only when a run began and ended, and count its points back from the end, a
 * second each. That makes a ride at 40 km/h of it, so such points are spread over the whole time.
 */
export function withCountedTimesSpread(track: Track): Track {
  if (!isCounted(track) || inferType(track) !== "ride") return track;
  const { timeMs } = track;
  const stepMs = (timeMs[timeMs.length - 1] - timeMs[0]) / (timeMs.length - 1);
  const spread = { ...track, timeMs: timeMs.map((_, i) => Math.round(timeMs[0] + i * stepMs)) };
  return inferType(spread) === "run" ? spread : track;
}
