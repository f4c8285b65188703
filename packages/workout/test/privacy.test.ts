import fc from "fast-check";
import { expect, test } from "vitest";

import {
  displace,
  maskTrack,
  mayHide,
  metresBetween,
  outlineOf,
  positionOf,
  seededRandom,
  trackFromSegments,
  veilOver,
  visibleOutline,
} from "../src";
import { leg, LISBON } from "./builders";

const HOME = { ...LISBON, radiusM: 200 };
const veil = veilOver([HOME], "secret");
const trackAlong = (options) => trackFromSegments([leg(options)]);

/** The least-squares centre of a circle of known radius through the points, as an onlooker would find it. */
function fitCentre(points, radiusM) {
  let centre = points[0];
  for (let round = 0; round < 500; round++) {
    const pulls = points.map((point) => {
      const share = radiusM / (metresBetween(point, centre) || radiusM);
      return {
        lat: point.lat + (centre.lat - point.lat) * share,
        lon: point.lon + (centre.lon - point.lon) * share,
      };
    });
    centre = {
      lat: pulls.reduce((sum, { lat }) => sum + lat, 0) / points.length,
      lon: pulls.reduce((sum, { lon }) => sum + lon, 0) / points.length,
    };
  }
  return centre;
}

test("the hidden circle always contains the whole zone", () => {
  fc.assert(
    fc.property(
      fc.string(),
      fc.integer({ min: 100, max: 1000 }),
      fc.integer({ min: -75, max: 75 }),
      (secret, radiusM, lat) => {
        const zone = { lat, lon: 179.999, radiusM };
        const [hidden] = veilOver([zone], secret).circles;
        expect(metresBetween(zone, hidden) + radiusM).toBeLessThan(hidden.radiusM);
      },
    ),
  );
});

test("resizing a zone a little does not move the hidden circle", () => {
  const [resized] = veilOver([{ ...HOME, radiusM: 350 }], "secret").circles;
  expect(metresBetween(resized, veil.circles[0])).toBe(0);
});

test("no visible point is inside the zone", () => {
  const visible = maskTrack(trackAlong(), veil);
  expect(visible.lat.length).toBeGreaterThan(100);
  expect(
    Math.min(...Array.from(visible.lat, (_, i) => metresBetween(HOME, positionOf(visible, i)))),
  ).toBeGreaterThan(200);
});

test("a line that crosses the zone is cut though both its ends lie outside", () => {
  const sparse = trackAlong({ from: displace(LISBON, -1500, 0), metres: 3000, everySeconds: 250 });
  expect(maskTrack(sparse, veil).segmentStarts).toEqual([0, 2]);
});

test("a route wholly inside leaves nothing, and one elsewhere is untouched", () => {
  expect(visibleOutline(trackAlong({ metres: 150 }), veil)).toBeNull();
  const elsewhere = trackAlong({ from: displace(LISBON, 0, 2000) });
  expect(visibleOutline(elsewhere, veil)).toEqual(outlineOf(elsewhere));
  expect(mayHide(veil, outlineOf(elsewhere).bounds)).toBe(false);
});

test("two routes that differ only inside the zone draw the same", () => {
  const straight = leg({ from: displace(LISBON, -800, 0), metres: 1600 });
  const detour = straight.flatMap((point) =>
    metresBetween(point, HOME) < 100 ? [point, { ...point, ...displace(point, 0, 90) }] : [point],
  );
  const [first, second] = [straight, detour].map((points) =>
    visibleOutline(trackFromSegments([points]), veil),
  );
  expect(first.masked).toBe(true);
  expect(second).toEqual(first);
});

test("a zone on the date line hides both sides of it", () => {
  const fiji = veilOver([{ lat: -16.8, lon: -179.9999, radiusM: 200 }], "secret");
  const track = trackAlong({ from: { lat: -16.8, lon: 179.9995 }, metres: 120 });
  expect(mayHide(fiji, outlineOf(track).bounds)).toBe(true);
  expect(maskTrack(track, fiji)).toBeNull();
});

test("circle-fitting the cut ends of 20 routes does not give the zone's centre", () => {
  const random = seededRandom("bearings");
  for (let trial = 0; trial < 20; trial++) {
    const trialVeil = veilOver([HOME], `secret ${trial}`);
    const ends = Array.from({ length: 20 }, () =>
      positionOf(maskTrack(trackAlong({ bearing: random() * 360 }), trialVeil), 0),
    );
    const guess = fitCentre(ends, 300);
    expect(metresBetween(guess, trialVeil.circles[0])).toBeLessThan(10);
    expect(metresBetween(guess, HOME)).toBeGreaterThan(30);
  }
});
