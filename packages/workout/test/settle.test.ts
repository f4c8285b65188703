import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  allocateTrack,
  displace,
  LIMITS,
  settleWorkout,
  trackFromSegments,
  withoutPauses,
} from "../src";
import { draftOf, leg, LISBON, MAY_MORNING_MS, settled, settledAlong } from "./builders";

/** Two kilometres in two halves, the second starting after a gap of some seconds and metres. */
function withGap(seconds, metres) {
  const first = leg();
  const end = first.at(-1);
  return [
    ...first,
    ...leg({ from: displace(end, metres, 0), startMs: end.timeMs + seconds * 1000 }),
  ];
}

const figuresOf = ({ workout, route }) => [
  Math.round(workout.distanceM),
  workout.activeSeconds,
  route.track.segmentStarts.length,
];
const sum = (values) => values.reduce((total, value) => total + value, 0);

describe("times counted back from the end", () => {
  /** A point every 12 m for 1,200 m. The first is 400 s before the last, and the rest a second apart. */
  const counted = (eastM = (index) => 12 * index) =>
    Array.from({ length: 101 }, (_, index) => ({
      ...displace(LISBON, eastM(index), 0),
      timeMs: MAY_MORNING_MS + (index && 300_000 + index * 1000),
    }));

  test.each([undefined, "run"])("are spread over the whole run, with the type %s", (type) => {
    const result = settledAlong(counted(), { type });
    expect(result.workout).toMatchObject({ type: "run", startMs: MAY_MORNING_MS });
    expect(figuresOf(result)).toEqual([1200, 400, 1]);
  });

  test.each([
    ["is said to be one", counted(), "ride"],
    ["sets off from rest", counted((index) => 12 * Math.max(0, index - 4)), undefined],
    ["opens with a fix from elsewhere", counted((index) => (index ? 12 * index : -900)), undefined],
  ])("are left alone in a ride that %s", (_, points, type) => {
    expect(settledAlong(points, { type }).workout).toMatchObject({
      type: "ride",
      activeSeconds: 99,
    });
  });
});

describe("pauses", () => {
  test("a long step that goes nowhere adds no distance, time or line", () => {
    expect(figuresOf(settledAlong(withGap(300, 100)))).toEqual([2000, 500, 2]);
  });

  test("lost signal at a possible speed is bridged", () => {
    expect(figuresOf(settledAlong(withGap(100, 400)))).toEqual([2400, 600, 1]);
  });

  test("a train ride in the middle of a run is a pause", () => {
    expect(figuresOf(settledAlong(withGap(300, 9000)))).toEqual([2000, 500, 2]);
  });

  test("the points taken during a source's own pause are left out", () => {
    const pause = { startMs: MAY_MORNING_MS + 100_000, endMs: MAY_MORNING_MS + 150_000 };
    const track = withoutPauses(trackFromSegments([leg()]), [pause]);
    expect(figuresOf(settled({ track }))).toEqual([800, 200, 2]);
  });
});

describe("points that cannot be true", () => {
  const faults = {
    "out of range": (point) => ({ ...point, lon: 400 }),
    "at 0,0": (point) => ({ ...point, lat: 0, lon: 0 }),
    "without a position": (point) => ({ ...point, lat: NaN }),
    "far away": (point) => ({ ...point, ...displace(point, 0, 5000) }),
    "from an hour before": (point) => ({ ...point, timeMs: point.timeMs - 3_600_000 }),
    "from next year": (point) => ({ ...point, timeMs: point.timeMs + 3e10 }),
  };

  test.each(Object.keys(faults))("one point %s costs no other, wherever it lies", (name) => {
    for (const index of [0, 1, 2, 120, 248, 249, 250]) {
      const { workout, route } = settledAlong(
        leg().map((point, i) => (i === index ? faults[name](point) : point)),
      );
      expect(Math.abs(workout.distanceM - 1000), `at ${index}`).toBeLessThan(8.1);
      expect(workout.endMs - workout.startMs, `at ${index}`).toBeLessThanOrEqual(250_000);
      expect(route.track.lat.length, `at ${index}`).toBeGreaterThanOrEqual(249);
    }
  });

  test("a stale first fix is dropped even when it could be reached in time", () => {
    const stale = { ...displace(LISBON, -2000, 0), timeMs: MAY_MORNING_MS - 600_000 };
    const { workout } = settledAlong([stale, ...leg()]);
    expect(workout.startMs).toBe(MAY_MORNING_MS);
    expect(workout.distanceM).toBeCloseTo(1000, 0);
  });

  test("a point every five minutes is still a whole run", () => {
    expect(figuresOf(settledAlong(leg({ metres: 6000, everySeconds: 300 })))).toEqual([
      6000, 1500, 1,
    ]);
  });

  test("crossing the date line is an ordinary step", () => {
    const run = settledAlong(leg({ from: { lat: -16.8, lon: 179.995 } }));
    expect(figuresOf(run)).toEqual([1000, 250, 1]);
    expect(run.route.outline.bounds.maxX - run.route.outline.bounds.minX).toBeLessThan(30_000);
  });
});

describe("splits", () => {
  test("what the source states wins, and the splits are scaled to it", () => {
    const { workout, route } = settledAlong(leg({ metres: 2400 }), {
      distanceM: 2500,
      activeSeconds: 750,
    });
    expect(workout).toMatchObject({ distanceM: 2500, activeSeconds: 750, distanceStated: true });
    expect(route.splits.km).toEqual([
      { distanceM: 1000, seconds: 300, partial: false },
      { distanceM: 1000, seconds: 300, partial: false },
      { distanceM: 500, seconds: 150, partial: true },
    ]);
  });

  test("a rest under 10 m is folded into the split before it", () => {
    const lengths = (distanceM) =>
      settledAlong(leg({ metres: 2000 }), { distanceM }).route.splits.km.map(
        (split) => split.distanceM,
      );
    expect(lengths(2009)).toEqual([1000, 1009]);
    expect(lengths(2010)).toEqual([1000, 1000, 10]);
  });

  test("a pause adds no time to its split", () => {
    expect(settledAlong(withGap(300, 0)).route.splits.km.map(({ seconds }) => seconds)).toEqual([
      250, 250,
    ]);
  });

  test("a scrap of GPS makes up no splits for a long workout", () => {
    expect(settledAlong(leg(), { distanceM: 21_000 }).route.splits.km).toEqual([]);
  });

  test("they add up to the printed distance and time", () => {
    const stated = fc.record({
      scale: fc.double({ min: 0.8, max: 1.2, noNaN: true }),
      activeSeconds: fc.integer({ min: 1, max: 9000 }),
    });
    fc.assert(
      fc.property(
        fc.integer({ min: 20, max: 9000 }),
        stated,
        fc.constantFrom("km", "mi"),
        (metres, { scale, activeSeconds }, units) => {
          const { workout, route } = settledAlong(leg({ metres, everySeconds: 5 }), {
            distanceM: metres * scale,
            activeSeconds,
          });
          expect(sum(route.splits[units].map(({ distanceM }) => distanceM))).toBeCloseTo(
            workout.distanceM,
            6,
          );
          expect(sum(route.splits[units].map(({ seconds }) => seconds))).toBe(activeSeconds);
        },
      ),
    );
  });
});

test.each([
  [1.3, "walk"],
  [3.2, "run"],
  [7, "ride"],
])("with no type named, %d m/s is a %s", (speed, type) => {
  expect(settledAlong(leg({ speed }), { type: undefined }).workout.type).toBe(type);
});

test("a treadmill run keeps its distance and has no route", () => {
  const { workout, route } = settledAlong(leg({ metres: 40 }), { indoor: true, distanceM: 5000 });
  expect(workout).toMatchObject({ distanceM: 5000, hasRoute: false });
  expect(route).toBeNull();
});

test("climb comes from heights that vary, and is unknown otherwise", () => {
  const climbOver = (heightAt) =>
    settledAlong(leg().map((point, i) => ({ ...point, altM: heightAt(i) }))).workout.climbM;
  expect(climbOver((i) => i / 5)).toBeCloseTo(50, -1);
  expect(climbOver(() => 0)).toBeNull();
  expect(climbOver(() => null)).toBeNull();
});

test.each([NaN, MAY_MORNING_MS, Date.UTC(1901, 11, 13)])(
  "a track whose every time is %d is a planned route",
  (timeMs) => {
    const track = trackFromSegments([leg().map((point) => ({ ...point, timeMs }))]);
    expect(settleWorkout(draftOf({ track }))).toEqual({ refused: "plannedRoute" });
  },
);

test("a track past the limit is refused", () => {
  expect(settleWorkout(draftOf({ track: allocateTrack(LIMITS.pointsPerWorkout + 1) }))).toEqual({
    refused: "tooManyPoints",
  });
});
