import fc from "fast-check";
import { expect, test } from "vitest";

import { displace, frequentPlaces, isInsideAny, metresBetween, type Position } from "../src";
import { LISBON } from "./builders";

const OFFICE = displace(LISBON, 3000, 500);

const routesBetween = (ends: [Position, Position][]) =>
  ends.map(([start, end], order) => ({ workoutId: String(order), start, end }));

test("a place is frequent from its third workout, and a loop counts once", () => {
  const loops = (count: number) => routesBetween(Array(count).fill([LISBON, LISBON]));
  expect(frequentPlaces(loops(2))).toEqual([]);
  expect(frequentPlaces(loops(3))).toEqual([{ ...LISBON, workoutIds: new Set(["0", "1", "2"]) }]);
});

test("ends count like starts, and the busiest place comes first", () => {
  const places = frequentPlaces(
    routesBetween([
      [OFFICE, LISBON],
      [LISBON, OFFICE],
      [OFFICE, LISBON],
      [displace(LISBON, -900, 0), LISBON],
    ]),
  );
  expect(places).toMatchObject([LISBON, { lat: OFFICE.lat }]);
  expect(places.map(({ workoutIds }) => workoutIds.size)).toEqual([4, 3]);
});

test("starts that scatter around one door are one place, anywhere on Earth", () => {
  const door = fc.record({
    lat: fc.double({ min: -75, max: 75, noNaN: true }),
    lon: fc.constantFrom(-180, -9, 0, 179.9999),
  });
  const metres = fc.integer({ min: -50, max: 50 });
  fc.assert(
    fc.property(door, fc.array(fc.tuple(metres, metres), { minLength: 3 }), (at, offsets) => {
      const starts = offsets.map(([east, north]) => displace(at, east, north));
      const places = frequentPlaces(routesBetween(starts.map((start) => [start, start])));
      expect(places.map(({ workoutIds }) => workoutIds.size)).toEqual([starts.length]);
      expect(metresBetween(places[0], at)).toBeLessThan(72);
    }),
  );
});

test("a position is inside a circle up to its radius", () => {
  const circles = [{ ...LISBON, radiusM: 200 }];
  expect(isInsideAny(displace(LISBON, 0, 199), circles)).toBe(true);
  expect(isInsideAny(displace(LISBON, 0, 201), circles)).toBe(false);
});
