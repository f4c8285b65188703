import fc from "fast-check";
import { expect, test } from "vitest";

import { findDuplicates } from "../src";

const ride = (id, fromMinute, toMinute, rest = {}) => ({
  id,
  type: "ride",
  startMs: fromMinute * 60_000,
  endMs: toMinute * 60_000,
  hasRoute: false,
  distanceStated: true,
  ...rest,
});
const duplicatesAmong = (...workouts) => Object.fromEntries(findDuplicates(workouts));

test("more than half of the shorter one must overlap, and the type must match", () => {
  expect(duplicatesAmong(ride("a", 0, 100), ride("b", 69, 129))).toEqual({ b: "a" });
  expect(duplicatesAmong(ride("a", 0, 100), ride("b", 70, 130))).toEqual({});
  expect(duplicatesAmong(ride("a", 0, 100), ride("b", 0, 100, { type: "run" }))).toEqual({});
});

test("the copy with a route is kept, otherwise the longer", () => {
  expect(duplicatesAmong(ride("long", 0, 60), ride("mapped", 5, 55, { hasRoute: true }))).toEqual({
    long: "mapped",
  });
  expect(duplicatesAmong(ride("long", 0, 60), ride("short", 5, 55))).toEqual({ short: "long" });
});

test("ten minutes of GPS cannot replace a three-hour ride", () => {
  expect(duplicatesAmong(ride("whole", 0, 180), ride("scrap", 20, 30, { hasRoute: true }))).toEqual(
    { scrap: "whole" },
  );
});

test("between equal copies, the device's own distance wins over a measured one", () => {
  expect(
    duplicatesAmong(ride("gpx", 0, 60, { distanceStated: false }), ride("tcx", 0, 60)),
  ).toEqual({ gpx: "tcx" });
});

test("a chain of overlaps does not swallow a workout that overlaps no kept one", () => {
  expect(duplicatesAmong(ride("a", 0, 62), ride("b", 25, 85), ride("c", 50, 109))).toEqual({
    b: "a",
  });
});

test("the order of import changes nothing, and a duplicate always names a kept workout", () => {
  const rides = fc
    .array(fc.tuple(fc.nat(120), fc.nat(90), fc.boolean()), { maxLength: 9 })
    .map((all) =>
      all.map(([start, minutes, hasRoute], index) =>
        ride(`w${index}`, start, start + minutes, { hasRoute }),
      ),
    );
  const withShuffle = rides.chain((all) =>
    fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
  );
  fc.assert(
    fc.property(withShuffle, ([all, shuffled]) => {
      const found = duplicatesAmong(...all);
      expect(duplicatesAmong(...shuffled)).toEqual(found);
      expect(Object.values(found).filter((keptId) => keptId in found)).toEqual([]);
    }),
  );
});
