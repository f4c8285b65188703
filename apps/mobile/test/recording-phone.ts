// A phone for the recorder to run on: its storage, clocks and health store outlive each run of the app.
import { displace } from "@route-receipt/workout";
import { LISBON, MAY_MORNING_MS } from "@route-receipt/workout/testing";
import Database from "better-sqlite3";

import { createStore, type Sqlite } from "@/db/store";
import type { HealthStore } from "@/src/features/health/domain/health-store";
import { createStandIn } from "@/src/features/health/stores/stand-in";
import { createRecorder } from "@/src/features/recorder/create-recorder";
import type { Fix } from "@/src/features/recorder/domain/fix";
import type { Press } from "@/src/features/recorder/domain/recovery";

import { fakeExpoSqlite } from "./fake-sqlite";
import { MIGRATIONS } from "./test-store";

export function createPhone(database = new Database(":memory:")) {
  const time = { wallMs: MAY_MORNING_MS, uptimeMs: 86_400_000 };
  const health = createStandIn();
  const presses: Press[] = [];
  const trouble = { isDiskFull: false, isGpsRefused: false };
  const gps = { isOn: false };
  let ids = 0;
  let northM = 0;

  function wait(seconds: number): void {
    time.wallMs += seconds * 1000;
    time.uptimeMs += seconds * 1000;
  }

  /** One run of the app. Once killed it stops dead, in the middle of whatever it was doing. */
  function runApp() {
    if (database.inTransaction) database.exec("ROLLBACK");
    const sqlite = fakeExpoSqlite(database);
    let stepsLeft = Infinity;
    let die = () => {};
    const death = new Promise<"killed">((resolve) => (die = () => resolve("killed")));
    const step = async (): Promise<void> => {
      if (--stepsLeft >= 0) return;
      die();
      await new Promise(() => {});
    };
    const mortal: Sqlite = {
      ...sqlite,
      prepareAsync: (sql) => step().then(() => sqlite.prepareAsync(sql)),
      async execAsync(sql) {
        await step();
        if (trouble.isDiskFull && sql === "COMMIT") throw new Error("database or disk is full");
        return sqlite.execAsync(sql);
      },
    };
    const saveWorkout: HealthStore["saveWorkout"] = (recording) =>
      step()
        .then(() => health.saveWorkout(recording))
        .then(step);

    const store = createStore(Promise.resolve(mortal), MIGRATIONS);
    const clock = () => ({ ...time });
    const recorder = createRecorder({
      store,
      clock,
      health: { saveWorkout },
      lockScreen: { takePresses: () => presses.splice(0) },
      newId: () => `recording ${++ids}`,
      gps: {
        async start() {
          if (trouble.isGpsRefused) throw new Error("Location is off");
          gps.isOn = true;
        },
        stop: async () => void (gps.isOn = false),
      },
    });
    return {
      store,
      clock,
      recorder,
      death,
      killAfter: (steps: number) => void (stepsLeft = steps),
    };
  }

  return {
    database,
    time,
    health,
    trouble,
    gps,
    wait,
    runApp,
    reboot() {
      time.uptimeMs = 30_000;
    },
    async openApp({ inBackground = false } = {}) {
      const app = runApp();
      await app.recorder.launch(inBackground);
      return app;
    },
    /** Heads north, and gives a fix for each second of it. */
    move: (seconds: number, metresASecond = 3): Fix[] =>
      Array.from({ length: seconds }, () => {
        wait(1);
        northM += metresASecond;
        return { ...displace(LISBON, 0, northM), timeMs: time.wallMs, altM: 20, accuracyM: 5 };
      }),
    pressOnLockScreen: (action: Press["action"]) =>
      void presses.push({ action, uptimeMs: time.uptimeMs }),
    inHealth: async () => (await health.readWorkouts(null)).workouts,
    count: (table: string) =>
      Number(database.prepare(`SELECT count(*) FROM ${table}`).pluck().get()),
  };
}
