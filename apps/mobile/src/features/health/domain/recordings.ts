import { type Pause, pointsIn, type RoutePoint } from "@route-receipt/workout";

import type { FinishedRecording } from "./health-store";

const MARK_PREFIX = "route-receipt:";

/** Saved with a recording, so that a retry finds it and an import knows it. */
export const markOf = (sourceId: string): string => MARK_PREFIX + sourceId;

export function sourceIdInMark(mark: string | null | undefined): string | null {
  return mark?.startsWith(MARK_PREFIX) ? mark.slice(MARK_PREFIX.length) : null;
}

/**
 * Health stores work the active time out from the end and the pauses. This gives an end and pauses,
 * in order and apart, that come to the receipt's active time exactly.
 */
export function timelineOf({ workout, pauses: given }: FinishedRecording): {
  endMs: number;
  pauses: Pause[];
} {
  const pauses: Pause[] = [];
  let activeUntilMs = workout.startMs + workout.activeSeconds * 1000;
  for (const pause of [...given].sort((a, b) => a.startMs - b.startMs)) {
    const startMs = Math.max(Math.round(pause.startMs), pauses.at(-1)?.endMs ?? workout.startMs);
    const endMs = Math.min(Math.round(pause.endMs), workout.endMs);
    if (startMs >= endMs || startMs >= activeUntilMs) continue;
    pauses.push({ startMs, endMs });
    activeUntilMs += endMs - startMs;
  }
  // Under a second is the rounding of the active time, and not a pause.
  if (workout.endMs - activeUntilMs < 1000) return { endMs: activeUntilMs, pauses };
  return {
    endMs: workout.endMs,
    pauses: [...pauses, { startMs: activeUntilMs, endMs: workout.endMs }],
  };
}

/** Health Connect refuses a whole route over one point that is outside its workout or repeats a time. */
export function pointsToSave({ workout, track }: FinishedRecording, endMs: number): RoutePoint[] {
  if (!track) return [];
  let latestMs = workout.startMs - 1;
  return pointsIn(track, { from: 0, to: track.lat.length }).filter((point) => {
    const timeMs = Math.floor(point.timeMs);
    if (!(timeMs > latestMs && timeMs < endMs)) return false;
    latestMs = timeMs;
    return true;
  });
}
