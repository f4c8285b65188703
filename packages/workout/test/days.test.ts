import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";

import {
  addDays,
  datesIn,
  deviceDateAt,
  deviceMidnightMs,
  isWithin,
  offsetInZone,
  periodAround,
  shiftPeriod,
  streakOn,
  totalsOf,
} from "../src";
import { leg, settled, settledAlong, workoutAt } from "./builders";

const NEW_YORK = { lat: 40.78, lon: -73.97 };
const NEW_YEAR_UTC = Date.parse("2026-01-01T04:30:00Z");

afterEach(() => vi.unstubAllEnvs());

test("a 23:30 run on 31 December in New York is in the old year", () => {
  const { workout } = settledAlong(leg({ from: NEW_YORK, startMs: NEW_YEAR_UTC }));
  expect(workout).toMatchObject({ localDate: "2025-12-31", utcOffsetMinutes: -300 });
});

test.each([
  ["its named zone", { timeZone: "Asia/Kathmandu", utcOffsetMinutes: 60 }, 345],
  ["its offset", { utcOffsetMinutes: 60 }, 60],
  ["its route, when the offset is impossible", { utcOffsetMinutes: 841 }, -300],
  ["its route, when the zone is unknown", { timeZone: "Mars/Olympus" }, -300],
])("a workout's offset comes from %s", (_, hints, expected) => {
  const { workout } = settledAlong(leg({ from: NEW_YORK, startMs: NEW_YEAR_UTC }), hints);
  expect(workout.utcOffsetMinutes).toBe(expected);
});

test("with no zone and no route, the device's zone decides", () => {
  vi.stubEnv("TZ", "Pacific/Honolulu");
  expect(settled({ startMs: NEW_YEAR_UTC, activeSeconds: 60 }).workout.localDate).toBe(
    "2025-12-31",
  );
});

test.each([
  ["Pacific/Kiritimati", "2026-06-30T12:00:00Z", 840],
  ["Pacific/Pago_Pago", "2026-07-01T00:00:00Z", -660],
  ["Europe/London", "2026-06-30T23:00:00Z", 60],
  ["Europe/London", "2026-01-01T00:00:00Z", 0],
  ["America/St_Johns", "2026-01-01T03:29:00Z", -210],
])("%s at %s is %i minutes from UTC", (zone, instant, minutes) => {
  expect(offsetInZone(zone, Date.parse(instant))).toBe(minutes);
});

test("a week that spans New Year stays whole, and starts on the chosen day", () => {
  expect(periodAround("week", "2026-01-01", 1)).toMatchObject({
    first: "2025-12-29",
    last: "2026-01-04",
  });
  expect(periodAround("week", "2026-01-01", 0)).toMatchObject({
    first: "2025-12-28",
    last: "2026-01-03",
  });
  expect(shiftPeriod(periodAround("week", "2026-01-01", 6), 1).first).toBe("2026-01-03");
  expect(shiftPeriod(periodAround("month", "2028-01-31", 1), 1).last).toBe("2028-02-29");
});

test("a 23-hour day is one date", () => {
  vi.stubEnv("TZ", "America/New_York");
  expect(deviceMidnightMs("2026-03-09") - deviceMidnightMs("2026-03-08")).toBe(23 * 3_600_000);
  expect(deviceDateAt(deviceMidnightMs("2026-03-09") - 1)).toBe("2026-03-08");
});

test("a streak ends today or yesterday, and a missed day breaks it", () => {
  const active = new Set(["2026-03-05", "2026-03-07", "2026-03-08", "2026-03-09"]);
  expect(
    ["2026-03-09", "2026-03-10", "2026-03-11"].map((today) => streakOn(today, active)),
  ).toEqual([3, 3, 0]);
});

test("days add up to weeks, months and years", () => {
  const history = fc.array(fc.tuple(fc.nat(800), fc.double({ min: 0, max: 50_000, noNaN: true })), {
    maxLength: 60,
  });
  const weekStarts = fc.constantFrom(0, 1, 6);
  fc.assert(
    fc.property(
      history,
      weekStarts,
      fc.constantFrom("week", "month", "year"),
      (entries, weekStart, kind) => {
        const workouts = entries.map(([day, distanceM]) =>
          workoutAt(addDays("2025-06-01", day), { distanceM }),
        );
        const period = periodAround(kind, workouts[0]?.localDate ?? "2026-01-01", weekStart);
        const whole = totalsOf(workouts.filter(({ localDate }) => isWithin(period, localDate)));
        const days = datesIn(period).map((date) =>
          totalsOf(workouts.filter(({ localDate }) => localDate === date)),
        );
        expect(days.reduce((sum, { count }) => sum + count, 0)).toBe(whole.count);
        expect(days.reduce((sum, { distanceM }) => sum + distanceM, 0)).toBeCloseTo(
          whole.distanceM,
          6,
        );
      },
    ),
  );
});
