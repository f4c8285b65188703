import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { expect, it, vi } from "vitest";

import { gps } from "./gps";

vi.mock("expo-task-manager", () => ({ defineTask: vi.fn() }));
vi.mock("expo-location", () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  startLocationUpdatesAsync: vi.fn(),
  hasStartedLocationUpdatesAsync: vi.fn(),
  stopLocationUpdatesAsync: vi.fn(),
  watchPositionAsync: vi.fn(),
}));

const coords = { latitude: 38.7, longitude: -9.1, altitude: 0, altitudeAccuracy: -1, accuracy: 8 };

it("starts the task that it listens to, unpaused and in a foreground service", async () => {
  const onFixes = vi.fn();
  gps.listen(onFixes);
  await gps.start();
  const [name, task] = vi.mocked(defineTask).mock.lastCall;
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    name,
    expect.objectContaining({
      accuracy: 6,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.anything(),
    }),
  );

  await task({ data: { locations: [{ coords, timestamp: 5 }] } });
  await task({ data: null, error: { message: "No signal" } });
  expect(onFixes.mock.calls).toEqual([
    [[{ lat: 38.7, lon: -9.1, altM: null, accuracyM: 8, timeMs: 5 }]],
    [[]],
  ]);
});

it("stops only a task that is running, since the library throws otherwise", async () => {
  vi.mocked(Location.hasStartedLocationUpdatesAsync)
    .mockResolvedValueOnce(false)
    .mockResolvedValueOnce(true);
  await gps.stop();
  await gps.stop();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledOnce();
});

it("ends a preview that was left before it had begun", async () => {
  const remove = vi.fn();
  vi.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });
  gps.preview(() => {})();
  await vi.waitFor(() => expect(remove).toHaveBeenCalled());
});
