import { expect, test } from "vitest";

import {
  barcodeValueOf,
  distanceFigure,
  heightFigure,
  printClock,
  stableId,
  tempoOf,
  totalsByType,
  totalsOf,
} from "../src";
import { workoutAt } from "./builders";

test("seconds are rounded before they are split, so nothing prints as 4:60", () => {
  expect([299.6, 59.5, 3599.7, 108_000].map(printClock)).toEqual([
    "5:00",
    "1:00",
    "1:00:00",
    "30:00:00",
  ]);
});

test("runs have a pace, rides a speed, and nothing under 10 m has either", () => {
  const effort = { distanceM: 5000, activeSeconds: 1500 };
  expect(tempoOf({ ...effort, type: "run" }, "km")).toEqual({
    kind: "pace",
    value: "5:00",
    unit: "/km",
  });
  expect(tempoOf({ ...effort, type: "run" }, "mi")).toEqual({
    kind: "pace",
    value: "8:03",
    unit: "/mi",
  });
  expect(tempoOf({ ...effort, type: "ride" }, "km")).toEqual({
    kind: "speed",
    value: "12.0",
    unit: "km/h",
  });
  expect(tempoOf({ ...effort, type: "run", distanceM: 9.9 }, "km")).toBeNull();
  expect(tempoOf({ ...effort, type: "strength", distanceM: null }, "km")).toBeNull();
});

test("distances and heights follow the units", () => {
  expect(distanceFigure(42_195, "mi")).toEqual({ value: "26.22", unit: "mi" });
  expect(distanceFigure(999_999, "km").value).toBe("1,000.00");
  expect(heightFigure(1000, "mi")).toEqual({ value: "3,281", unit: "ft" });
});

test("totals add unrounded metres, and leave out duplicates and hidden workouts", () => {
  const short = ["01", "02", "03"].map((day) => workoutAt(`2026-05-${day}`, { distanceM: 1004 }));
  const left = [
    workoutAt("2026-05-04", { duplicateOf: "other" }),
    workoutAt("2026-05-05", { hidden: true }),
  ];
  const totals = totalsOf([...short, ...left]);
  expect(totals).toMatchObject({ count: 3, energyKcal: null });
  expect(distanceFigure(totals.distanceM, "km").value).toBe("3.01");
});

test("a summary's pace is total time over total distance, without workouts that have none", () => {
  const [runs] = totalsByType([
    workoutAt("2026-05-01", { distanceM: 1000, activeSeconds: 240 }),
    workoutAt("2026-05-02", { distanceM: 9000, activeSeconds: 3360 }),
    workoutAt("2026-05-03", { distanceM: null, activeSeconds: 5000 }),
  ]);
  expect(runs.count).toBe(3);
  expect(tempoOf(runs.effort, "km")?.value).toBe("6:00");
});

test("a barcode is 12 characters of an id that never changes", () => {
  expect(barcodeValueOf("1b671a64-40d5-491e-99b0-da01ff1f3341")).toBe("1B671A6440D5");
  expect(stableId("a source id")).toMatchInlineSnapshot(`"c8f3dbd0-c589-5371-a8d1-8251a7cc1e9a"`);
});
