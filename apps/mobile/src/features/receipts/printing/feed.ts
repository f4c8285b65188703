/** The sound is made to the same beat. */
export const STEP_MS = 70;
export const MOST_STEPS = 40;
export const CUT_MS = 420;

/** The motor moves in the first part of a step, and the head burns in the rest. */
export const MOVING_SHARE = 0.55;

/**
 * How much paper is out after each step, from 0 to all of it. The paper feeds downwards, so its
 * last line comes first. A long receipt feeds several lines a step, and takes no longer.
 */
export function feedStops(lineStops: readonly number[]): number[] {
  const height = lineStops[lineStops.length - 1];
  const lineTops = [0, ...lineStops.slice(0, -1)].reverse();
  const steps = Math.min(lineTops.length, MOST_STEPS);
  return [
    0,
    ...Array.from(
      { length: steps },
      (_, step) => height - lineTops[Math.ceil(((step + 1) * lineTops.length) / steps) - 1],
    ),
  ];
}

/** The paper out at a fractional step. */
export function fedLength(stops: readonly number[], step: number): number {
  "worklet";
  const whole = Math.min(Math.floor(step), stops.length - 2);
  const moved = Math.min(1, (step - whole) / MOVING_SHARE);
  return stops[whole] + moved * (stops[whole + 1] - stops[whole]);
}
