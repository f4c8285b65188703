import { metresBetween } from "../geo";
import type { WorkoutType } from "../workout";
import { positionOf, type Track } from "./track";

/** Metres a second. Generous, since a walker may jog and a cyclist may descend a pass. */
const TOP_SPEEDS: Record<WorkoutType, number> = {
  run: 12.5,
  walk: 10,
  hike: 10,
  ride: 40,
  elliptical: 12.5,
  strength: 12.5,
  other: 90,
};

/** GPS wanders this far between two fixes whatever the speed. */
export const GPS_SLACK_M = 30;
export const PAUSE_AFTER_MS = 60_000;
const SLOWEST_BRIDGED_SPEED = 0.5;

/** What happened between two points. A long `move` is lost signal, as in a tunnel. */
export type Step = "move" | "pause" | "jump" | "backwards";

export function judgeStep(type: WorkoutType, distanceM: number, elapsedMs: number): Step {
  if (elapsedMs < 0) return "backwards";
  const seconds = elapsedMs / 1000;
  if (distanceM > TOP_SPEEDS[type] * seconds + GPS_SLACK_M) return "jump";
  return elapsedMs > PAUSE_AFTER_MS && distanceM < SLOWEST_BRIDGED_SPEED * seconds
    ? "pause"
    : "move";
}

export function stepLengthM(track: Track, from: number, to: number): number {
  return metresBetween(positionOf(track, from), positionOf(track, to));
}

const SPEED_SAMPLES = 120;
const TYPE_BY_SPEED: [belowMetresPerSecond: number, type: WorkoutType][] = [
  [1.9, "walk"],
  [5, "run"],
  [18, "ride"],
];

/** Guesses from the median moving speed, which stops and spikes do not shift. */
export function inferType(track: Track): WorkoutType {
  const stride = Math.ceil(track.lat.length / SPEED_SAMPLES);
  // Over a few points GPS jitter averages out, and a running track's bends still count.
  const reach = Math.min(stride, 4);
  const speeds: number[] = [];
  for (let i = reach; i < track.lat.length; i += stride) {
    const speed =
      stepLengthM(track, i - reach, i) / ((track.timeMs[i] - track.timeMs[i - reach]) / 1000);
    if (speed > 0.3 && speed < Infinity) speeds.push(speed);
  }
  const median = speeds.sort((a, b) => a - b)[speeds.length >> 1];
  return TYPE_BY_SPEED.find(([below]) => median < below)?.[1] ?? "other";
}
