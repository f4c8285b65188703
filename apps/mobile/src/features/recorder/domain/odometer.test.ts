import { displace, seededRandom, settleWorkout, tempoOf } from "@route-receipt/workout";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { createOdometer } from "./odometer";

const START_MS = Date.UTC(2026, 4, 3, 6, 30);
const ORIGIN = { lat: 41.39, lon: 2.17 };
const SEEDS = Array.from({ length: 30 }, (_, index) => `seed ${index}`);

const fixAt = (seconds: number, eastM: number, northM = 0, accuracyM = 5) => ({
  ...displace(ORIGIN, eastM, northM),
  timeMs: START_MS + seconds * 1000,
  altM: null,
  accuracyM,
});

/** An error of 3 m along one axis. It takes `memorySeconds` to forget itself, and `ease` to change course. */
function noise(seed: string, memorySeconds: number, ease: number) {
  const random = seededRandom(seed);
  const normal = () =>
    3 * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const kept = Math.exp(-1 / memorySeconds);
  let rawM = normal();
  let [onceM, twiceM] = [rawM, rawM];
  return () => {
    rawM = kept * rawM + Math.sqrt(1 - kept ** 2) * normal();
    onceM += (rawM - onceM) / ease;
    return (twiceM += (onceM - twiceM) / ease);
  };
}

/** One fix a second, along a straight road. */
function travel(
  seconds: number,
  eastAt: (second: number) => number,
  error = [(_: number) => 0, (_: number) => 0],
) {
  const odometer = createOdometer("run");
  for (let second = 0; second <= seconds; second++)
    odometer.add(fixAt(second, eastAt(second) + error[0](second), error[1](second)), 0);
  return odometer;
}

const settle = (odometer: ReturnType<typeof createOdometer>) =>
  settleWorkout({
    sourceId: "a",
    sourceApp: "a",
    origin: "recorder",
    type: "run",
    track: odometer.track(),
  });

describe.each([
  ["jitter", 0, 1],
  ["rough drift", 30, 1],
  ["smooth drift", 30, 3],
])("with %s", (_, memorySeconds, ease) => {
  const error = (seed: string) =>
    ["east", "north"].map((axis) => noise(seed + axis, memorySeconds, ease));

  test.each([
    ["from the start", 0],
    ["after a walk", 1.4],
    ["after a run", 3],
  ])("ten minutes of standing %s add under 20 m", (_, speed) => {
    const eastAt = (second: number) => speed * Math.min(second, 100);
    for (const seed of SEEDS) {
      const [before, after] = [100, 700].map((seconds) => travel(seconds, eastAt, error(seed)));
      expect(after.distanceM() - before.distanceM()).toBeLessThan(20);
    }
  });

  test.each([
    ["a walk", 1.5],
    ["a run", 3],
  ])("%s is at most 4 in 100 too long", (_, speed) => {
    for (const seed of SEEDS) {
      const distanceM = travel(1800 / speed, (second) => speed * second, error(seed)).distanceM();
      expect(distanceM).toBeGreaterThan(1770);
      expect(distanceM).toBeLessThan(1800 * 1.04);
    }
  });
});

test("jitter that sets in only at a stop adds under 20 m", () => {
  for (const seed of SEEDS) {
    const error = ["east", "north"]
      .map((axis) => noise(seed + axis, 0, 1))
      .map((errorM) => (second: number) => (second > 100 ? errorM() : 0));
    expect(travel(700, (second) => 1.4 * Math.min(second, 100), error).distanceM()).toBeLessThan(
      160,
    );
  }
});

test("a slow climb counts whole, with its hairpins and its breathers", () => {
  const odometer = createOdometer("hike");
  let walkedM = 0;
  for (let second = 0; second <= 6000; second++) {
    if (second % 60 < 45) walkedM += 0.6;
    const acrossM = 15 - Math.abs(((0.8 * walkedM) % 30) - 15);
    odometer.add(fixAt(second, acrossM, 0.6 * walkedM), 0);
  }
  expect(odometer.distanceM() / walkedM).toBeGreaterThan(0.98);
  expect(odometer.distanceM()).toBeLessThanOrEqual(walkedM);
});

test.each([5, 12, 20])("laps of a small park count whole at an accuracy of %i m", (accuracyM) => {
  const odometer = createOdometer("run");
  for (let second = 0; second <= 600; second++) {
    const angle = (3 * second) / 30;
    odometer.add(fixAt(second, 30 * Math.cos(angle), 30 * Math.sin(angle), accuracyM), 0);
  }
  expect(odometer.distanceM() / 1800).toBeCloseTo(1, 1.7);
});

test("standing before End slows the last split alone", () => {
  const { route } = settle(travel(620, (second) => 4 * Math.min(second, 500)));
  expect(route.splits.km[0].seconds).toBe(250);
});

test("the live distance is the length of the track that is saved", () => {
  const odometer = travel(701, (second) => 2.9 * second);
  expect(odometer.distanceM()).toBeCloseTo(2.9 * 701, 0);
  expect(settle(odometer).workout.distanceM).toBeCloseTo(odometer.distanceM(), 0);
});

test("a wait at a crossing slows its own split, and leaves the line whole", () => {
  const eastAt = (second: number) => 4 * (Math.min(second, 100) + Math.max(0, second - 220));
  const { route } = settle(travel(620, eastAt));
  expect(route.splits.km.map(({ seconds }) => seconds)).toEqual([370, 250]);
  expect(route.track.segmentStarts).toEqual([0]);
});

test("one wild fix adds nothing and costs nothing", () => {
  expect(travel(100, (second) => (second === 50 ? 5000 : 3 * second)).distanceM()).toBeCloseTo(
    300,
    0,
  );
});

test.each([
  ["standing", 0],
  ["running", 3],
])("fixes that bounce off a building add nothing while %s", (_, speed) => {
  for (const [seconds, sidewaysM] of [
    [1, 15],
    [1, 38],
    [3, 25],
  ]) {
    const bounce = (second: number) =>
      second % 60 >= 30 && second % 60 < 30 + seconds ? sidewaysM : 0;
    const odometer = travel(600, (second) => speed * second, [() => 0, bounce]);
    expect(odometer.distanceM()).toBeCloseTo(600 * speed, 0);
  }
});

test("a sudden turn at speed is followed", () => {
  const odometer = createOdometer("ride");
  for (let second = 0; second <= 120; second++)
    odometer.add(fixAt(second, 12 * Math.min(second, 60), 12 * Math.max(0, second - 60)), 0);
  expect(odometer.distanceM()).toBeCloseTo(1440, -1);
  expect(odometer.track().segmentStarts).toEqual([0]);
});

test("a first fix from somewhere else is outvoted", () => {
  const odometer = travel(101, (second) => (second === 0 ? 9000 : 3 * second));
  expect(odometer.distanceM()).toBeCloseTo(300, 0);
  expect(settle(odometer).route.track.timeMs[0]).toBe(START_MS + 1000);
});

test.each([
  ["a tunnel is bridged", 0, 900],
  ["ground covered during a pause does not count", 1, 600],
])("%s", (_, lap, expectedM) => {
  const odometer = travel(100, (second) => 3 * second);
  for (let second = 200; second <= 300; second++) odometer.add(fixAt(second, 3 * second), lap);
  expect(odometer.distanceM()).toBeCloseTo(expectedM, 0);
});

test("the pace follows a change within a minute, and goes at a standstill or without signal", () => {
  const eastAt = (second: number) =>
    2.5 * Math.min(second, 200) + 4 * Math.max(0, Math.min(second, 300) - 200);
  const paceAt = (second: number, readAt = second) => {
    const effort = travel(second, eastAt).recentEffort(START_MS + readAt * 1000);
    return effort && tempoOf(effort, "km").value;
  };
  expect(paceAt(200)).toBe("6:40");
  expect(paceAt(260)).toMatch(/^4:1\d$/);
  expect(paceAt(325)).toBeNull();
  expect(paceAt(200, 220)).toBeNull();
});

test("whatever the fixes, distance never falls and the track's times rise, as health stores demand", () => {
  const metres = fc.oneof(fc.integer({ min: -6, max: 6 }), fc.integer({ min: -90, max: 90 }));
  const move = fc.record({
    seconds: fc.constantFrom(0.2, 1, 1, 1, 3, 40, 200),
    eastM: metres,
    northM: metres,
    accuracyM: fc.constantFrom(0, 5, 5, 50),
    afterPause: fc.integer({ min: 0, max: 30 }).map((draw) => draw === 30),
  });
  fc.assert(
    fc.property(fc.array(move, { minLength: 1, maxLength: 200, size: "max" }), (moves) => {
      const odometer = createOdometer("run");
      let [second, east, north, lap] = [0, 0, 0, 0];
      for (const { seconds, eastM, northM, accuracyM, afterPause } of moves) {
        const beforeM = odometer.distanceM();
        if (afterPause) lap++;
        odometer.add(
          fixAt((second += seconds), (east += eastM), (north += northM), accuracyM),
          lap,
        );
        expect(odometer.distanceM()).toBeGreaterThanOrEqual(beforeM);
      }
      const timesMs = [...odometer.track().timeMs];
      expect(timesMs).toEqual([...new Set(timesMs)].sort((a, b) => a - b));
    }),
    { numRuns: 60 },
  );
});
