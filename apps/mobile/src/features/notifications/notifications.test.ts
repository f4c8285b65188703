import { addDays, deviceDateAt } from "@route-receipt/workout";
import { workoutAt } from "@route-receipt/workout/testing";
import { beforeEach, expect, test, vi } from "vitest";

import { store } from "@/db";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";
import { navigator } from "@/src/lib/routes";

import { notifyOfWorkout } from "./notify";
import { openDayOnTap } from "./open-on-tap";

const { system } = vi.hoisted(() => ({
  system: { isAllowed: true, posted: [], lastTap: null, listeners: new Set() },
}));

vi.mock("@/db", async () => ({ store: (await import("@/test/test-store")).openTestStore() }));
vi.mock("@/src/lib/routes", () => ({ navigator: { navigate: vi.fn() } }));
vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));
vi.mock("expo-notifications", () => ({
  setNotificationHandler() {},
  dismissAllNotificationsAsync() {},
  getPermissionsAsync: async () => ({ granted: system.isAllowed, canAskAgain: false }),
  scheduleNotificationAsync: async (request) => system.posted.push(request),
  addNotificationResponseReceivedListener: (listener) => (
    system.listeners.add(listener),
    { remove: () => system.listeners.delete(listener) }
  ),
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => (system.lastTap = null),
}));

const yesterday = addDays(deviceDateAt(Date.now()), -1);
const strength = workoutAt(`${yesterday}T18:00:00Z`, { type: "strength", distanceM: null });

function tap(request) {
  system.lastTap = { notification: { request } };
  system.listeners.forEach((listener) => listener(system.lastTap));
}

const expectHomeAt = (date) =>
  vi.waitFor(
    () =>
      expect(navigator.navigate.mock.calls).toEqual([
        ["Tabs", { screen: "Home", params: { date } }, { pop: true }],
      ]),
    60_000,
  );

beforeEach(async () => {
  vi.clearAllMocks();
  Object.assign(system, { isAllowed: true, posted: [], lastTap: null, listeners: new Set() });
  await saveWorkouts(store, [{ workout: strength, route: null }]);
});

test("Acceptance check 9: Notification target", async () => {
  openDayOnTap();
  await notifyOfWorkout(strength);
  expect(system.posted).toMatchObject([
    {
      content: { title: "Strength receipt ready", body: "25:00", data: { workoutId: strength.id } },
    },
  ]);
  tap(system.posted[0]);
  await expectHomeAt(yesterday);
});

test("the tap that launched the app is followed, and only once", async () => {
  await notifyOfWorkout(strength);
  tap(system.posted[0]);
  openDayOnTap()();
  openDayOnTap();
  await expectHomeAt(yesterday);
});

test("a tap for a workout that is gone opens Today", async () => {
  openDayOnTap();
  tap({ content: { data: { workoutId: "deleted" } } });
  await expectHomeAt(undefined);
});

test("nothing is posted without permission", async () => {
  system.isAllowed = false;
  await notifyOfWorkout(strength);
  expect(system.posted).toEqual([]);
});
