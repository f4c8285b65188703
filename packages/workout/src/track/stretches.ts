import { METRES_PER_DEGREE, metresPerDegreeLon } from "../geo";
import type { WorkoutType } from "../workout";
import { GPS_SLACK_M, judgeStep, PAUSE_AFTER_MS, stepLengthM } from "./steps";
import { segmentsOf, type Span, type Track } from "./track";

/** Points that follow each other believably. Stretches in different laps are never joined. */
export type Stretch = Span & { lap: number };

/** Nobody recorded a route before 1990: older times are a receiver's blank clock. */
export const EARLIEST_TIME_MS = Date.UTC(1990, 0, 1);
export const LATEST_TIME_MS = Date.UTC(2200, 0, 1);

/**
 * Cuts a raw track at every invalid point and odd step, and measures each step on the way.
 * This loop sees every imported point without a JIT, so the usual short step makes no call of ours.
 */
export function findStretches(
  track: Track,
  type: WorkoutType,
): { stretches: Stretch[]; stepsM: Float64Array } {
  const { lat: lats, lon: lons, timeMs: times } = track;
  const { sqrt } = Math;
  const stepsM = new Float64Array(lats.length);
  const stretches: Stretch[] = [];
  let lap = 0;

  for (const { from, to } of segmentsOf(track)) {
    let open = -1;
    let lastLat = 0,
      lastLon = 0,
      lastTime = 0,
      lonScale = 0,
      scaleDue = 0;
    for (let i = from; i < to; i++) {
      const lat = lats[i],
        lon = lons[i],
        time = times[i];
      const isOnEarth = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
      if (
        !(isOnEarth && time >= EARLIEST_TIME_MS && time < LATEST_TIME_MS) ||
        (lat === 0 && lon === 0)
      ) {
        if (open >= 0) stretches.push({ from: open, to: i, lap });
        open = -1;
        if (lat > 90) lap++; // Some recorders mark a pause with latitude 100 or 200.
        continue;
      }
      if (open < 0 || i >= scaleDue) {
        lonScale = metresPerDegreeLon(lat);
        scaleDue = i + 32;
      }
      if (open < 0) open = i;
      else {
        const north = (lat - lastLat) * METRES_PER_DEGREE;
        const east = (lon - lastLon) * lonScale;
        const stepM = sqrt(north * north + east * east);
        const elapsedMs = time - lastTime;
        if (stepM <= GPS_SLACK_M && elapsedMs >= 0 && elapsedMs <= PAUSE_AFTER_MS)
          stepsM[i] = stepM;
        else {
          stepsM[i] = stepLengthM(track, i - 1, i);
          scaleDue = i;
          if (judgeStep(type, stepsM[i], elapsedMs) !== "move") {
            stretches.push({ from: open, to: i, lap });
            open = i;
          }
        }
      }
      lastLat = lat;
      lastLon = lon;
      lastTime = time;
    }
    if (open >= 0) stretches.push({ from: open, to, lap });
    lap++;
  }
  return { stretches, stepsM };
}
