import { isRouteType } from "@route-receipt/workout";

import { advance, type Instant, type Session, sessionTime } from "./session";

/** A button pressed on the lock screen, perhaps while the app was not running. */
export type Press = { action: "pause" | "resume"; uptimeMs: number };

/** The wall clock and uptime drift apart by less than this, unless the phone restarts. */
const SAME_BOOT_MS = 10_000;
/** The system restarts a killed app within this time to hand it fixes. */
const RESTART_IN_POCKET_MS = 10 * 60_000;
/** With no GPS to keep it running, the app is often unloaded during a workout. */
const LONGEST_ROUTELESS_MS = 6 * 3_600_000;

export function applyPresses(session: Session, presses: readonly Press[]): Session {
  return presses.reduce(
    (before, { action, uptimeMs }) => advance(before, action, sessionTime(before, uptimeMs)),
    session,
  );
}

type Relaunch = { now: Instant; inBackground: boolean; presses: readonly Press[] };

/**
 * What becomes of a session that an earlier run of the app left under way. It stops at its last
 * sign of life, for the user to resume or finish, unless they must believe it is still going.
 */
export function recover(left: Session, { now, inBackground, presses }: Relaunch): Session {
  const interrupt = (session: Session): Session =>
    advance(session, "interrupt", session.lastSeenMs);

  if (Math.abs(now.wallMs - now.uptimeMs - left.clockOffsetMs) > SAME_BOOT_MS)
    return {
      ...interrupt(left),
      clockOffsetMs: Math.max(now.wallMs, left.lastSeenMs) - now.uptimeMs,
    };

  const patienceMs = !isRouteType(left.type)
    ? LONGEST_ROUTELESS_MS
    : inBackground
      ? RESTART_IN_POCKET_MS
      : -1;
  const reach = (session: Session, uptimeMs: number): Session =>
    sessionTime(session, uptimeMs) - session.lastSeenMs > patienceMs ? interrupt(session) : session;

  const pressed = presses.reduce(
    (session, press) => applyPresses(reach(session, press.uptimeMs), [press]),
    left,
  );
  return reach(pressed, now.uptimeMs);
}
