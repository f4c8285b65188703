import fc from "fast-check";
import { expect, test } from "vitest";

import { packOutline, packTrack, trackFromSegments, unpackOutline, unpackTrack } from "../src";
import { leg, settledAlong } from "./builders";

const between = (min, max) => fc.double({ min, max, noNaN: true });

test("any track comes back to within half a stored step", () => {
  const point = fc.record({
    timeMs: between(1e12, 2e12),
    lat: between(-90, 90),
    lon: between(-180, 180),
    altM: fc.option(between(-400, 9000)),
    accuracyM: fc.option(between(1, 255)),
  });
  const halfSteps = { timeMs: 5.01, lat: 5.1e-7, lon: 5.1e-7, altM: 0.051, accuracyM: 0.51 };
  fc.assert(
    fc.property(fc.array(fc.array(point, { minLength: 1 })), (segments) => {
      const track = trackFromSegments([leg({ metres: 60, speed: 2.71 }), ...segments]);
      const unpacked = unpackTrack(packTrack(track));
      expect(unpacked.segmentStarts).toEqual(track.segmentStarts);
      for (const [column, tolerance] of Object.entries(halfSteps)) {
        const agrees = (value, i) =>
          Object.is(value, unpacked[column][i]) ||
          Math.abs(value - unpacked[column][i]) <= tolerance;
        expect(track[column].every(agrees), column).toBe(true);
      }
    }),
  );
});

test("a point and its share of the outline take under 12 bytes", () => {
  const { track, outline } = settledAlong(leg({ metres: 10_000 })).route;
  expect((packTrack(track).length + packOutline(outline).length) / track.lat.length).toBeLessThan(
    12,
  );
});

test("a blob is read wherever it lies in its buffer, and refused when cut short", () => {
  const { track, outline } = settledAlong(leg()).route;
  expect(unpackOutline(Uint8Array.of(0, ...packOutline(outline)).subarray(1))).toEqual(outline);
  expect(() => unpackOutline(packOutline(outline).slice(0, -1))).toThrow(RangeError);
  expect(() => unpackTrack(packTrack(track).slice(0, -1))).toThrow(RangeError);
});
