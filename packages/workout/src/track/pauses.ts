type ClockEvent = { timeMs: number; stops: boolean };
export type Pause = { startMs: number; endMs: number };

/** A stop that nothing follows is the end of the workout, or a resume that was lost: it cuts nothing. */
export function pausesBetween(events: readonly ClockEvent[]): Pause[] {
  const pauses: Pause[] = [];
  let startMs: number | undefined;
  for (const { timeMs, stops } of events) {
    if (Number.isNaN(timeMs)) continue;
    if (stops) startMs ??= timeMs;
    else if (startMs !== undefined) {
      pauses.push({ startMs, endMs: timeMs });
      startMs = undefined;
    }
  }
  return pauses;
}

export function pausedMsIn(pauses: readonly Pause[]): number {
  return pauses.reduce((total, { startMs, endMs }) => total + endMs - startMs, 0);
}
