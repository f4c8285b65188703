import { leg, LISBON, settledAlong, workoutAt } from "@route-receipt/workout/testing";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { saveZone } from "@/src/features/privacy/data/zones";
import { writeSettings } from "@/src/features/settings/data/settings";
import { deleteWorkouts } from "@/src/features/workouts/data/edit-workouts";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";
import { openTestStore } from "@/test/test-store";

import { keepWidgetsFresh } from "../keep-fresh";

const { appState } = vi.hoisted(() => ({
  appState: {
    currentState: "active",
    addEventListener: (_, listener) => (appState.change = listener),
  },
}));
vi.mock("react-native", () => ({ AppState: appState }));
vi.mock("expo-crypto", () => ({ randomUUID: () => "secret" }));

const saveRun = (store, minute) =>
  saveWorkouts(store, [
    {
      workout: workoutAt(new Date(Date.now() - minute * 60_000).toISOString(), { endMs: 0 }),
      route: null,
    },
  ]);

beforeEach(() => void vi.useFakeTimers({ now: new Date(2026, 4, 6, 20) }));
afterEach(() => void vi.useRealTimers());

async function start(publish = vi.fn(async () => {})) {
  const store = openTestStore();
  keepWidgetsFresh(store, { publish });
  await vi.runAllTimersAsync();
  return { store, publish, shown: () => publish.mock.lastCall[0].timeline[0].model };
}

test("a large import causes few refreshes, and the last one has all of it", async () => {
  const { store, publish, shown } = await start();
  for (let minute = 0; minute < 100; minute++) {
    await saveRun(store, minute);
    await vi.advanceTimersByTimeAsync(100);
  }
  await vi.runAllTimersAsync();
  expect(publish.mock.calls.length).toBeLessThanOrEqual(5);
  expect(shown().totals.count).toBe(100);
});

test("a change of units, and a return on a new day, each refresh", async () => {
  const { store, shown } = await start();
  await saveRun(store, 0);
  await writeSettings(store, { units: "mi" });
  await vi.runAllTimersAsync();
  expect(shown()).toMatchObject({ units: "mi", today: "2026-05-06" });

  vi.setSystemTime(new Date(2026, 4, 7, 8));
  appState.change();
  await vi.advanceTimersByTimeAsync(0);
  expect(shown().today).toBe("2026-05-07");
});

test("a widget that fails breaks no import, and is tried again", async () => {
  const warn = vi.spyOn(console, "warn").mockImplementation(() => {});
  const { store, publish } = await start(vi.fn().mockRejectedValue(new Error("No app group")));
  expect((await saveRun(store, 0)).newIds).toHaveLength(1);
  await vi.runAllTimersAsync();
  expect([publish.mock.calls.length, warn.mock.calls.length]).toEqual([2, 2]);
});

test("routes stay whole until zones are hidden on this phone, and then follow each zone and deletion", async () => {
  const { store, publish } = await start();
  const run = settledAlong(leg({ metres: 3000, startMs: Date.now() - 3_600_000 }));
  const routesAfter = async (change) => {
    await change;
    await vi.runAllTimersAsync();
    return [...publish.mock.lastCall[0].outlines.values()];
  };
  await saveWorkouts(store, [run]);

  const home = { id: "home", label: "Home", ...LISBON, radiusM: 200 };
  expect(await routesAfter(saveZone(store, home))).toMatchObject([{ masked: false }]);
  const [masked] = await routesAfter(writeSettings(store, { hideZonesOnPhone: true }));
  const [maskedMore] = await routesAfter(saveZone(store, { ...home, radiusM: 900 }));
  expect(masked.masked).toBe(true);
  expect(maskedMore.bounds.minX).toBeGreaterThan(masked.bounds.minX);
  expect(await routesAfter(deleteWorkouts(store, [run.workout.id]))).toEqual([]);
});

test("a change of theme or week start refreshes", async () => {
  const { store, publish, shown } = await start();
  await saveRun(store, 0);
  await writeSettings(store, { themeColour: "ocean", weekStart: 0 });
  await vi.runAllTimersAsync();
  expect([publish.mock.lastCall[0].themeColour, shown().week.first]).toEqual([
    "ocean",
    "2026-05-03",
  ]);
});
