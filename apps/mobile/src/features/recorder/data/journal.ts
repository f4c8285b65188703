import type { Store } from "@/db/store";

import { writeSession } from "./recordings";
import { createRetimer, type Fix, isUsable, type KeptFix } from "../domain/fix";
import { createOdometer, type Odometer } from "../domain/odometer";
import { advance, type Instant, lapAt, type Session, sessionTime } from "../domain/session";

/** One recording in memory, and how much of it storage has yet to take. */
export type Journal = {
  session: Session;
  odometer: Odometer;
  /** Whether or not it was good enough to keep. */
  latestFix: Fix | null;
  /** Why the last write failed, or null. Recording goes on in memory, and each write tries again. */
  storageFault: unknown;
  take(batch: readonly Fix[], now: Instant): void;
  flush(): Promise<void>;
};

export function openJournal(
  store: Store,
  session: Session,
  stored: readonly KeptFix[] = [],
): Journal {
  const odometer = createOdometer(session.type);
  const retime = createRetimer();
  let written: Session | null = null;
  let unwritten: KeptFix[] = [];
  let keptUntilMs = stored.at(-1)?.timeMs ?? -Infinity;
  for (const fix of stored) odometer.add(fix, fix.lap);

  const journal: Journal = {
    session,
    odometer,
    latestFix: stored.at(-1) ?? null,
    storageFault: null,

    take(batch, { wallMs, uptimeMs }) {
      const nowMs = sessionTime(journal.session, uptimeMs);
      journal.session = advance(journal.session, "tick", nowMs);
      for (const fix of retime(batch, wallMs, nowMs)) {
        if (fix.timeMs <= keptUntilMs) continue;
        journal.latestFix = fix;
        const lap = lapAt(journal.session, fix.timeMs);
        if (lap === null || !isUsable(fix)) continue;
        keptUntilMs = fix.timeMs;
        odometer.add(fix, lap);
        unwritten.push({ ...fix, lap });
      }
    },

    async flush() {
      if (written === journal.session && unwritten.length === 0) return;
      try {
        await writeSession(store, journal.session, unwritten);
        written = journal.session;
        unwritten = [];
        journal.storageFault = null;
      } catch (error) {
        journal.storageFault = error;
      }
    },
  };
  return journal;
}
