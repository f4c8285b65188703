import { workoutAt } from "@route-receipt/workout/testing";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { writeSettings } from "@/src/features/settings/data/settings";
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
