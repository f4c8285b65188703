import { DAY_MS, MAY_MORNING_MS } from "@route-receipt/workout/testing";
import { AppState } from "react-native";
import { expect, it, vi } from "vitest";

import { notifyOfWorkout } from "@/src/features/notifications/notify";
import { navigator } from "@/src/lib/routes";

import { HealthBusyError } from "./domain/health-store";
import { healthStore } from "./stores/health-store";
import type { StandIn } from "./stores/stand-in";
import { healthLooksEmpty, syncHealth, syncState } from "./sync";

vi.mock("react-native", () => ({ AppState: {}, Platform: { OS: "ios" } }));
vi.mock("@react-native-async-storage/async-storage", () => import("@/test/fake-async-storage"));
vi.mock("@/db", async () => ({ store: (await import("@/test/test-store")).openTestStore() }));
vi.mock("@/src/features/notifications/notify", () => ({ notifyOfWorkout: vi.fn() }));
vi.mock("@/src/lib/routes", () => ({
  navigator: { getCurrentRoute: () => ({ name: "Home" }), navigate: vi.fn() },
}));
vi.mock("./stores/health-store", async () => ({
  healthStore: (await import("./stores/stand-in")).createStandIn(),
}));

async function arrive(day: number, appState: "active" | "background") {
  const startMs = MAY_MORNING_MS + day * DAY_MS;
  (healthStore as StandIn).put({
    summary: {
      sourceId: `day-${day}`,
      sourceApp: "Watch",
      origin: "health",
      startMs,
      endMs: startMs + 600_000,
    },
  });
  AppState.currentState = appState;
  await syncHealth("app");
}

it("is silent for a first import in the background, notifies of later workouts, and prints when open", async () => {
  await syncHealth("app");
  expect(healthLooksEmpty.get()).toBe(true);
  await arrive(1, "background");
  await arrive(2, "background");
  await arrive(3, "active");

  expect(healthLooksEmpty.get()).toBe(false);
  expect(vi.mocked(notifyOfWorkout).mock.calls).toMatchObject([[{ sourceId: "day-2" }]]);
  expect(vi.mocked(navigator.navigate).mock.calls).toMatchObject([["Receipt", { print: true }]]);
});

it("waits while the store is busy, shows any other fault, and recovers from both", async () => {
  const error = new Error("Broken");
  vi.spyOn(healthStore, "readWorkouts")
    .mockRejectedValueOnce(new HealthBusyError("locked"))
    .mockRejectedValueOnce(error);
  for (const state of [
    { step: "waiting", reason: "locked" },
    { step: "failed", error },
    { step: "idle" },
  ]) {
    await syncHealth("app");
    expect(syncState.get()).toEqual(state);
  }
});
