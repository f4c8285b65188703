import {
  deviceOffsetMinutes,
  type Effort,
  isRouteType,
  type Outline,
  type Workout,
  type WorkoutType,
} from "@route-receipt/workout";

import type { Store } from "@/db/store";
import type { HealthStore } from "@/src/features/health/domain/health-store";
import { createSignal, type Signal } from "@/src/lib/signal";

import { readWorkoutOf, saveLocally, sendToHealth } from "./data/finish";
import { type Journal, openJournal } from "./data/journal";
import { deleteSession, readFixes, readUnfinished, writeSession } from "./data/recordings";
import type { Fix } from "./domain/fix";
import { applyPresses, recover } from "./domain/recovery";
import {
  advance,
  beginSession,
  type Instant,
  isUnderWay,
  type Session,
  sessionTime,
} from "./domain/session";
import type { Gps } from "./gps/gps-type";
import type { LockScreen } from "./lock-screen/types";

type Surroundings = {
  store: Store;
  clock(): Instant;
  gps: Pick<Gps, "start" | "stop">;
  lockScreen: Pick<LockScreen, "takePresses">;
  health: Pick<HealthStore, "saveWorkout">;
  newId(): string;
};

/** The workout under way, as of its last event. */
export type Live = {
  session: Session;
  distanceM: number;
  latestFix: Fix | null;
  storageFault: unknown;
  recentEffort(nowMs: number): Effort | null;
  outlines(): Outline[];
};

/** The workout is safe on the device by now. The health store may take longer. */
type Ending = { workout: Workout; sending: Promise<"done" | "failed"> };

export type Recorder = {
  live: Signal<Live | null>;
  /** Call first. Picks up what an earlier run of the app left, and retries failed health writes. */
  launch(inBackground: boolean): Promise<void>;
  start(type: WorkoutType): Promise<void>;
  press(action: "pause" | "resume"): Promise<void>;
  /** Also applies lock-screen presses and notes that the app is alive, for which no fix is needed. */
  take(batch: readonly Fix[]): Promise<void>;
  /** Null if nothing is under way. If the workout cannot be saved, it rejects and stays paused. */
  end(): Promise<Ending | null>;
  discard(): Promise<void>;
  /** Android lets GPS start only while the app is open, so call this on each return to it. */
  matchGps(): Promise<void>;
};

export function createRecorder({
  store,
  clock,
  gps,
  lockScreen,
  health,
  newId,
}: Surroundings): Recorder {
  const live = createSignal<Live | null>(null);
  let open: Journal | null = null;
  let lastTurn: Promise<unknown> = Promise.resolve();

  function publish(): void {
    if (!open) return live.set(null);
    const { session, latestFix, storageFault, odometer } = open;
    const { recentEffort, outlines } = odometer;
    live.set({
      session,
      latestFix,
      storageFault,
      recentEffort,
      outlines,
      distanceM: odometer.distanceM(),
    });
  }

  /** Events happen one at a time, and each is stored before it shows. */
  function inTurn<Result>(event: () => Promise<Result> | Result): Promise<Result> {
    const turn = lastTurn.then(async () => {
      if (open) open.session = applyPresses(open.session, lockScreen.takePresses());
      try {
        return await event();
      } finally {
        await open?.flush();
        publish();
      }
    });
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  const afterEnd = (session: Session): Session =>
    advance(session, "end", sessionTime(session, clock().uptimeMs));

  // GPS stays on through a pause: it is what keeps the app running for the Resume button.
  const matchGps = (): Promise<void> =>
    (open && isRouteType(open.session.type) ? gps.start() : gps.stop()).catch(console.warn);

  async function close(journal: Journal): Promise<Ending> {
    const ended = afterEnd(journal.session);
    try {
      journal.session = ended;
      await journal.flush();
      const workout = await saveLocally(store, ended, journal.odometer);
      open = null;
      return { workout, sending: sendToHealth(store, health, ended, workout) };
    } catch (error) {
      journal.session = { ...ended, state: "paused" };
      throw error;
    }
  }

  async function pickUp(inBackground: boolean): Promise<Promise<unknown>[]> {
    const presses = lockScreen.takePresses();
    const sendings: Promise<unknown>[] = [];
    for (const left of await readUnfinished(store)) {
      const workout = await readWorkoutOf(store, left);
      if (workout) {
        // On a full disk the workout may have been saved without its session hearing of it.
        sendings.push(sendToHealth(store, health, afterEnd(left), workout));
        continue;
      }
      const session = recover(left, { now: clock(), inBackground, presses });
      open = openJournal(store, session, await readFixes(store, left.id));
      if (!isUnderWay(session))
        await close(open).then(({ sending }) => sendings.push(sending), console.warn);
    }
    await matchGps();
    return sendings;
  }

  return {
    live,
    matchGps: () => inTurn(matchGps),

    async launch(inBackground) {
      await Promise.all(await inTurn(() => pickUp(inBackground)));
    },

    start: (type) =>
      inTurn(async () => {
        if (open) return;
        // Any still waiting were meant for an earlier workout.
        lockScreen.takePresses();
        const now = clock();
        const session = beginSession(
          { id: newId(), type, utcOffsetMinutes: deviceOffsetMinutes(now.wallMs) },
          now,
        );
        try {
          if (isRouteType(type)) await gps.start();
          await writeSession(store, session);
        } catch (error) {
          await matchGps();
          throw error;
        }
        open = openJournal(store, session);
      }),

    press(action) {
      // Read now: the turn may have to wait behind a long import.
      const { uptimeMs } = clock();
      return inTurn(() => {
        if (open) open.session = applyPresses(open.session, [{ action, uptimeMs }]);
      });
    },

    take(batch) {
      const arrival = clock();
      return inTurn(() => open?.take(batch, arrival));
    },

    end: () =>
      inTurn(async () => {
        const ending = open && (await close(open));
        await matchGps();
        return ending;
      }),

    discard: () =>
      inTurn(async () => {
        if (open) await deleteSession(store, open.session.id);
        open = null;
        await matchGps();
      }),
  };
}
