import { deviceDateAt, trackFromSegments, type Workout } from "@route-receipt/workout";
import { DAY_MS, leg, MAY_MORNING_MS, settled } from "@route-receipt/workout/testing";
import { beforeEach, describe, expect, it, vi } from "vitest";

import { readAllWorkouts, readLatestWorkout } from "@/src/features/workouts/data/read-workouts";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";
import { storedItems } from "@/test/fake-async-storage";
import { openTestStore } from "@/test/test-store";

import { importHealth } from "./import-health";
import { mayPrintOver } from "../domain/printing";
import { loadSample } from "../sample/load-sample";
import { createStandIn, type StandInWorkout } from "../stores/stand-in";

vi.mock("@react-native-async-storage/async-storage", () => import("@/test/fake-async-storage"));
vi.mock("@route-receipt/sample-history", async (original) => {
  const { sampleHistory } = await original<typeof import("@route-receipt/sample-history")>();
  return {
    sampleHistory: (options: { nowMs: number }) => sampleHistory({ ...options, count: 40 }),
  };
});

let store: ReturnType<typeof openTestStore>;
let readDays: number[];

function runOn(daysAgo: number, sourceId = `run-${daysAgo}`): StandInWorkout {
  const startMs = MAY_MORNING_MS - daysAgo * DAY_MS;
  return {
    summary: {
      sourceId,
      sourceApp: "Watch",
      origin: "health",
      type: "run",
      startMs,
      endMs: startMs + 250_000,
    },
    drawTrack: () => (
      readDays.push(daysAgo),
      trackFromSegments([leg({ startMs, everySeconds: 10 })])
    ),
  };
}

beforeEach(() => {
  store = openTestStore();
  readDays = [];
  storedItems.clear();
});

describe("importHealth", () => {
  it("reports the newest workout, with its route, before it reads any other route", async () => {
    const health = createStandIn({ workouts: [2, 0, 3, 1].map((day) => runOn(day)) });
    const reports: unknown[] = [];
    await importHealth(store, health, {
      onProgress: (progress) => reports.push(progress),
      onNewest: ({ sourceId, hasRoute }, context) =>
        reports.push([sourceId, hasRoute, [...readDays], context]),
    });
    expect(reports).toEqual([
      { step: "workouts", count: 4 },
      ["run-0", true, [0], { isFirstImport: true }],
      { step: "routes", count: 0, total: 3 },
    ]);
    expect(readDays).toEqual([0, 1, 2, 3]);
  });

  it("reports a later workout as no first import, and neither a repeat nor a merged copy", async () => {
    const health = createStandIn({ workouts: [runOn(1)] });
    await importHealth(store, health);
    const onNewest = vi.fn<(workout: Workout) => void>();
    await importHealth(store, health, { onNewest });
    health.put({ ...runOn(1, "copy"), drawTrack: null });
    await importHealth(store, health, { onNewest });
    expect(onNewest).not.toHaveBeenCalled();
    health.put(runOn(0));
    await importHealth(store, health, { onNewest });
    expect(onNewest.mock.calls).toMatchObject([[{ sourceId: "run-0" }, { isFirstImport: false }]]);
  });

  it("goes on where it stopped, and reads no route twice", async () => {
    const days = Array.from({ length: 60 }, (_, day) => day);
    const health = createStandIn({ workouts: days.map((day) => runOn(day)) });
    const stop = new AbortController();
    await importHealth(store, health, {
      signal: stop.signal,
      onProgress: () => readDays.length > 20 && stop.abort(),
    });
    expect(readDays.length).toBeLessThan(60);
    await importHealth(store, health);
    expect(readDays).toEqual(days);
  });

  it("counts a route that cannot be read, keeps the others, and tries it again", async () => {
    const drawTrack = vi.fn(runOn(1).drawTrack!).mockImplementationOnce(() => {
      throw new Error("Unexpected empty response");
    });
    const health = createStandIn({ workouts: [runOn(0), { ...runOn(1), drawTrack }, runOn(2)] });
    expect(await importHealth(store, health)).toEqual({ addedCount: 3, unreadRouteCount: 1 });
    await importHealth(store, health);
    expect(readDays).toEqual([0, 2, 1]);
  });
});

describe("the sample history", () => {
  it("still ends today on a later day, at the same size", async () => {
    for (const nowMs of [MAY_MORNING_MS, MAY_MORNING_MS + 3 * DAY_MS]) {
      await loadSample(store, { nowMs });
      expect((await readLatestWorkout(store))?.localDate).toBe(deviceDateAt(nowMs));
      expect(await readAllWorkouts(store)).toHaveLength(40);
    }
  });

  it("leaves nothing behind when a person's own workout arrives while it loads", async () => {
    const own = settled({ startMs: MAY_MORNING_MS, activeSeconds: 600, utcOffsetMinutes: 60 });
    await loadSample(store, {
      nowMs: MAY_MORNING_MS,
      onProgress: ({ step }) => step === "routes" && void saveWorkouts(store, [own]),
    });
    expect(await readAllWorkouts(store)).toEqual([own.workout]);
  });
});

it.each([
  [{ name: "Home" }, "app", true],
  [{ name: "Home", path: "day" }, "app", false],
  [{ name: "Home", params: { date: "2026-05-03" } }, "app", false],
  [{ name: "Home", params: { date: "2026-05-03" } }, "user", true],
  [{ name: "Recorder" }, "user", false],
] as const)("over %j, an import that the %s started prints: %s", (route, prompter, prints) => {
  expect(mayPrintOver(route, prompter)).toBe(prints);
});
