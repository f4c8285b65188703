import { isRouteType, type Pause, pausedMsIn, type WorkoutType } from "@route-receipt/workout";

/** The recorder is idle when no session is recording, paused or saving. */
export const SESSION_STATES = ["recording", "paused", "saving", "done", "failed"] as const;

/** Its times are on the session's own clock, which starts as the wall clock and never jumps. */
export type Session = {
  id: string;
  type: WorkoutType;
  state: (typeof SESSION_STATES)[number];
  startMs: number;
  utcOffsetMinutes: number;
  /** The session's clock is the device's uptime plus this. */
  clockOffsetMs: number;
  /** Those that are over. */
  pauses: Pause[];
  /** When the timer stopped, or null while it runs. */
  stoppedMs: number | null;
  /** The last sign of life. */
  lastSeenMs: number;
  /** Paused because the app died, and not by the user. */
  interrupted: boolean;
};

type SessionEvent = "tick" | "pause" | "resume" | "interrupt" | "end" | "succeed" | "fail";

/** One reading of both clocks. Uptime counts through sleep, and nobody can set it. */
export type Instant = { wallMs: number; uptimeMs: number };

const SHORT_SECONDS = 60;
const SHORT_METRES = 50;

export function beginSession(
  facts: Pick<Session, "id" | "type" | "utcOffsetMinutes">,
  { wallMs, uptimeMs }: Instant,
): Session {
  return {
    ...facts,
    state: "recording",
    startMs: wallMs,
    clockOffsetMs: wallMs - uptimeMs,
    pauses: [],
    stoppedMs: null,
    lastSeenMs: wallMs,
    interrupted: false,
  };
}

export function sessionTime({ clockOffsetMs, lastSeenMs }: Session, uptimeMs: number): number {
  return Math.max(lastSeenMs, uptimeMs + clockOffsetMs);
}

export function isUnderWay({ state }: Session): boolean {
  return state === "recording" || state === "paused";
}

/** An event that the state does not allow gives back the very same session. */
export function advance(session: Session, event: SessionEvent, atMs: number): Session {
  const { state, pauses } = session;
  const lastSeenMs = Math.max(atMs, session.lastSeenMs);
  const stoppedMs = session.stoppedMs ?? lastSeenMs;
  const from = (isAllowed: boolean, changes: Partial<Session>): Session =>
    isAllowed ? { ...session, lastSeenMs, interrupted: false, ...changes } : session;
  const isEnded = state === "saving" || state === "failed";

  switch (event) {
    case "tick":
      return from(state === "recording", {});
    case "pause":
      return from(state === "recording", { state: "paused", stoppedMs });
    case "interrupt":
      return from(state === "recording", { state: "paused", stoppedMs, interrupted: true });
    case "resume":
      return from(state === "paused", {
        state: "recording",
        stoppedMs: null,
        pauses: [...pauses, { startMs: stoppedMs, endMs: lastSeenMs }],
      });
    case "end":
      // Ended while paused, a workout is over where the pause began, however much later that is.
      return from(isUnderWay(session), { state: "saving", stoppedMs });
    case "succeed":
      return from(isEnded, { state: "done" });
    case "fail":
      return from(isEnded, { state: "failed" });
  }
}

export function activeMsAt({ startMs, stoppedMs, pauses }: Session, nowMs: number): number {
  return (stoppedMs ?? nowMs) - startMs - pausedMsIn(pauses);
}

/** How many pauses came before a moment, or null if the timer was not running then. */
export function lapAt({ startMs, stoppedMs, pauses }: Session, timeMs: number): number | null {
  if (timeMs < startMs || timeMs > (stoppedMs ?? Infinity)) return null;
  let lap = pauses.length;
  while (lap > 0 && timeMs <= pauses[lap - 1].startMs) lap--;
  return lap > 0 && timeMs < pauses[lap - 1].endMs ? null : lap;
}

/** Short enough to have been started by mistake. */
export function isShort(type: WorkoutType, activeSeconds: number, distanceM: number): boolean {
  return activeSeconds < SHORT_SECONDS || (isRouteType(type) && distanceM < SHORT_METRES);
}
