import { beforeEach, describe, expect, it, vi } from "vitest";

import { createCityNamer } from "@/src/features/cities/city-namer";
import { listGeocoder } from "@/src/features/cities/geocoder/list-geocoder";
import { damagedWorkoutIds } from "@/src/features/workouts/data/damage";
import { readWorkout } from "@/src/features/workouts/data/read-workouts";
import { createPhone } from "@/test/recording-phone";

import { readUnfinished } from "./data/recordings";
import { isShort } from "./domain/session";
import { mirrorOnLockScreen } from "./mirror";

beforeEach(() => void vi.spyOn(console, "warn").mockImplementation(() => {}));

/** A phone that is `seconds` into a workout, at 3 m/s. The first second's fix is where the route starts. */
async function recording(type = "run", seconds = 101) {
  const phone = createPhone();
  const app = await phone.openApp();
  await app.recorder.start(type);
  await app.recorder.take(phone.move(seconds));
  return { phone, ...app };
}

async function finish(recorder) {
  const { workout, sending } = await recorder.end();
  return { ...workout, outcome: await sending };
}

describe("a recording", () => {
  it("prints the distance that was on the screen, and gives the health store the same time", async () => {
    const { phone, recorder } = await recording();
    await recorder.press("pause");
    await recorder.take(phone.move(300));
    await recorder.press("resume");
    await recorder.take(phone.move(101));
    const { distanceM } = recorder.live.get();

    expect(distanceM).toBeCloseTo(600, -1);
    expect(await finish(recorder)).toMatchObject({
      distanceM,
      activeSeconds: 202,
      hasRoute: true,
      outcome: "done",
    });
    expect(await phone.inHealth()).toMatchObject([
      { summary: { distanceM, activeSeconds: 202 }, route: "present", pauses: [{}] },
    ]);
    expect([recorder.live.get(), phone.gps.isOn, phone.count("fixes")]).toEqual([null, false, 0]);
  });

  it("sorts each batch, and drops fixes that are repeated, stale or worse than 50 m", async () => {
    const { phone, recorder } = await recording("run", 0);
    const batch = phone.move(10);
    batch[3].accuracyM = 51;
    batch[4].accuracyM = 50;
    await recorder.take(
      [...batch, batch[5], { ...batch[0], timeMs: batch[0].timeMs - 5000 }].reverse(),
    );
    await recorder.take(batch);
    expect(phone.count("fixes")).toBe(9);
  });

  it("ends where the pause began, whatever the wall clock did meanwhile", async () => {
    const { phone, recorder } = await recording();
    phone.time.wallMs -= 3_600_000;
    await recorder.take(phone.move(100));
    await recorder.press("pause");
    phone.wait(900);
    const { activeSeconds, startMs, endMs, distanceM } = await finish(recorder);
    expect([activeSeconds, endMs - startMs]).toEqual([201, 201_000]);
    expect(distanceM).toBeCloseTo(600, -1);
  });

  it("uses no GPS for a route-less type, and does not start a route without it", async () => {
    const phone = createPhone();
    const { recorder } = await phone.openApp();
    phone.trouble.isGpsRefused = true;
    await expect(recorder.start("run")).rejects.toThrow("Location is off");
    await recorder.start("strength");
    phone.wait(1800);
    expect(await finish(recorder)).toMatchObject({
      type: "strength",
      activeSeconds: 1800,
      distanceM: null,
    });
  });

  it("leaves nothing behind when discarded", async () => {
    const { phone, recorder } = await recording();
    await recorder.discard();
    expect(["recordings", "fixes", "workouts"].map(phone.count)).toEqual([0, 0, 0]);
    expect(phone.gps.isOn).toBe(false);
  });

  it.each([
    ["run", 59, 500, true],
    ["run", 600, 49, true],
    ["run", 60, 50, false],
    ["strength", 60, 0, false],
  ])("%s of %i s and %i m is short: %s", (type, seconds, metres, expected) => {
    expect(isShort(type, seconds, metres)).toBe(expected);
  });
});

describe("when something fails", () => {
  it("keeps a workout that the health store refuses, and sends it at the next launch", async () => {
    const { phone, recorder, store } = await recording();
    phone.health.setAccess({ read: "granted", write: "denied" });
    expect((await finish(recorder)).outcome).toBe("failed");
    expect(await readUnfinished(store)).toMatchObject([{ state: "failed" }]);
    expect([phone.count("workouts"), await phone.inHealth()]).toEqual([1, []]);

    phone.health.setAccess({ read: "granted", write: "granted" });
    await phone.openApp();
    await phone.openApp();
    expect(await phone.inHealth()).toMatchObject([{ version: "1", route: "present" }]);
  });

  it("records on through a full disk, and stores it all once there is room", async () => {
    const { phone, recorder } = await recording();
    phone.trouble.isDiskFull = true;
    await recorder.take(phone.move(100));
    await expect(recorder.end()).rejects.toThrow("disk is full");
    expect(recorder.live.get()).toMatchObject({
      session: { state: "paused" },
      storageFault: expect.any(Error),
    });

    phone.trouble.isDiskFull = false;
    await recorder.take([]);
    expect([phone.count("fixes"), recorder.live.get().storageFault]).toEqual([201, null]);
    expect((await finish(recorder)).activeSeconds).toBe(201);
  });

  it("offers everything up to the last fix after a flat battery, and resumes from there", async () => {
    const { phone, recorder: before } = await recording();
    phone.wait(7200);
    phone.reboot();
    const { recorder } = await phone.openApp();
    expect(recorder.live.get()).toMatchObject({
      session: { state: "paused", interrupted: true },
      distanceM: before.live.get().distanceM,
    });

    await recorder.press("resume");
    await recorder.take(phone.move(101));
    expect((await finish(recorder)).activeSeconds).toBe(202);
  });

  it("carries on when the system restarts the app in a pocket", async () => {
    const { phone } = await recording();
    phone.move(30);
    const { recorder } = await phone.openApp({ inBackground: true });
    await recorder.take(phone.move(70));
    expect(recorder.live.get().session.state).toBe("recording");
    expect((await finish(recorder)).distanceM).toBeCloseTo(600, -1);
  });

  it("counts a lock-screen pause from its press, though the app was unloaded", async () => {
    const { phone } = await recording("strength", 0);
    phone.wait(1200);
    phone.pressOnLockScreen("pause");
    phone.wait(600);
    const { recorder } = await phone.openApp();
    expect((await finish(recorder)).activeSeconds).toBe(1200);
  });
});

it("Acceptance check 4: Pause from the lock screen", async () => {
  const { phone, recorder, store, clock } = await recording();
  const show = vi.fn();
  const onPress = vi.fn();
  mirrorOnLockScreen(recorder, { store, clock, lockScreen: { show, onPress } });
  const shows = (readout) => vi.waitFor(() => expect(show.mock.lastCall[0]).toMatchObject(readout));
  await shows({ isPaused: false, clock: "1:41" });

  phone.wait(4);
  phone.pressOnLockScreen("pause");
  phone.wait(2);
  onPress.mock.lastCall[0]();
  await shows({ isPaused: true, clock: "1:45" });

  show.mockClear();
  await recorder.take(phone.move(120));
  await shows({ isPaused: true, clock: "1:45" });
  expect(await readUnfinished(store)).toMatchObject([{ state: "paused" }]);

  await finish(recorder);
  await vi.waitFor(() => expect(show).toHaveBeenLastCalledWith(null));
});

it("Acceptance check 11: Offline city", async () => {
  const { recorder, store } = await recording();
  const geocoder = vi.fn().mockRejectedValue(new Error("Network error"));
  const namer = createCityNamer(store, geocoder);
  const { id } = await finish(recorder);
  await namer.run();
  expect(geocoder).toHaveBeenCalled();
  expect((await readWorkout(store, id)).cityName).toBeNull();

  geocoder.mockImplementation(listGeocoder);
  await namer.run();
  expect((await readWorkout(store, id)).cityName).toBe("Lisbon");
});

it("offers a run back, and reports it, when its stored session is damaged", async () => {
  const { phone } = await recording();
  phone.database.exec("UPDATE recordings SET state = 'rec', pauses_json = '[{'");

  const workout = await finish((await phone.openApp()).recorder);
  expect(workout.distanceM).toBeCloseTo(300, -1);
  expect(damagedWorkoutIds.get()).toEqual([workout.id]);
});
