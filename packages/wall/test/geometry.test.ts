import { type Position, wrapLon } from "@route-receipt/workout";
import { LISBON } from "@route-receipt/workout/testing";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  captionAt,
  composeSheet,
  drawSheet,
  routesAt,
  type Sheet,
  type SheetView,
  toScreen,
  toWorld,
  wholeSheet,
} from "../src";
import { at, box, LOOK, onSheet, paint, PHONE, repeated, routeOf, through } from "./wall-routes";
import { overlap } from "../src/layout/sheet";

const PLACES: Record<string, Position> = {
  Tromsø: { lat: 69.65, lon: 18.96 },
  Singapore: { lat: -0.004, lon: 103.82 },
  "the date line": { lat: -16.8, lon: 179.995 },
};
const PORTO = { lat: 41.15, lon: -8.61 };

async function painted(sheet: Sheet, view: SheetView) {
  return paint((await drawSheet(sheet, wholeSheet(sheet), { ...LOOK, view })).drawing, sheet);
}

describe.each(["line", "heat"] as const)("the %s view", (view) => {
  it.each(Object.keys(PLACES))("draws a square kilometre as a square at %s", async (place) => {
    const sheet = composeSheet([routeOf([through(box(1000), PLACES[place])])], PHONE);
    const { inkNear } = await painted(sheet, view);

    // It fills the width but for 7% at each side, and is as high as it is wide.
    const half = 0.43 * PHONE.width;
    const [x, y] = [PHONE.width / 2, PHONE.height / 2];
    for (const [dx, dy] of [
      [-1, 0],
      [1, 0],
      [0, -1],
      [0, 1],
      [1, 1],
      [-1, -1],
    ])
      expect(inkNear({ x: x + dx * half, y: y + dy * half })).toBeGreaterThan(100);
    expect(inkNear({ x, y }, half - 4)).toBe(0);
  });

  it("draws no line across a pause", async () => {
    const sheet = composeSheet(
      [
        routeOf([
          through([
            [0, 0],
            [400, 0],
          ]),
          through([
            [800, 0],
            [1200, 0],
          ]),
        ]),
      ],
      PHONE,
    );
    const { inkNear } = await painted(sheet, view);

    expect(inkNear(onSheet(sheet, at([200, 0])))).toBeGreaterThan(100);
    expect(inkNear(onSheet(sheet, at([1000, 0])))).toBeGreaterThan(100);
    expect(inkNear(onSheet(sheet, at([600, 0])), 40)).toBe(0);
  });
});

describe("line art", () => {
  it("grows darker where a street is repeated, and still shows one run once", async () => {
    const routes = [
      ...repeated(
        40,
        through([
          [0, 0],
          [1000, 0],
        ]),
      ),
      routeOf([
        through([
          [0, 300],
          [1000, 300],
        ]),
      ]),
    ];
    const sheet = composeSheet(routes, PHONE);
    const { inkNear } = await painted(sheet, "line");

    const once = inkNear(onSheet(sheet, at([500, 300])));
    expect(once).toBeGreaterThan(60);
    expect(inkNear(onSheet(sheet, at([500, 0])))).toBeGreaterThan(1.5 * once);
  });

  it("stands in for the map when there are no tiles", async () => {
    const sheet = composeSheet([routeOf([through(box(1000))])], PHONE);
    const { view } = await drawSheet(sheet, wholeSheet(sheet), {
      ...LOOK,
      view: "map",
      atlas: null,
    });
    expect(view).toBe("line");
  });
});

describe("framing", () => {
  const scaleOf = (sheet: Sheet): number => sheet.panels[0].camera.scale;

  it("does not shrink a city for one far route", () => {
    const town = repeated(30, through(box(4000)));
    const outlier = routeOf([
      through([
        [0, 0],
        [90_000, 0],
      ]),
    ]);
    expect(scaleOf(composeSheet([...town, outlier], PHONE))).toBe(
      scaleOf(composeSheet(town, PHONE)),
    );
  });

  it("keeps routes from both sides of the date line in one picture", () => {
    const routes = [179.98, 180.01].map((lon) =>
      routeOf([through(box(1000), { lat: -16.8, lon: wrapLon(lon) })], {
        cityId: null,
        cityName: null,
      }),
    );
    const sheet = composeSheet(routes, PHONE);
    const alone = composeSheet(routes.slice(0, 1), PHONE);

    expect(sheet.panels).toHaveLength(1);
    expect(scaleOf(sheet)).toBeGreaterThan(scaleOf(alone) / 5);
  });

  it("gives every city a panel inside the sheet, apart from the rest, the busiest first", () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 2, maxLength: 25 }),
        (counts) => {
          const routes = counts.flatMap((count, city) =>
            repeated(count, through(box(200), { lat: 10, lon: city }), { cityId: `${city}` }),
          );
          const { panels } = composeSheet(routes, PHONE);

          expect(panels.map(({ cluster }) => cluster.routes.length)).toEqual(
            [...counts].sort((a, b) => b - a),
          );
          const rects = panels.flatMap(({ picture, caption }) => [
            picture,
            { ...caption!, y: caption!.y + 0.01 },
          ]);
          rects.forEach((rect, index) => {
            expect(Math.min(rect.x, rect.y)).toBeGreaterThanOrEqual(0);
            expect(rect.x + rect.width).toBeLessThan(PHONE.width + 0.1);
            expect(rect.y + rect.height).toBeLessThan(PHONE.height + 0.1);
            expect(rects.slice(index + 1).filter((other) => overlap(rect, other))).toEqual([]);
          });
        },
      ),
      { numRuns: 30 },
    );
  });

  it("draws each city's routes in its own panel", async () => {
    const sheet = composeSheet(
      [
        ...repeated(3, through(box(1000))),
        routeOf([through(box(1000), PORTO)], { cityId: "porto", cityName: "Porto" }),
      ],
      PHONE,
    );
    const { inkNear } = await painted(sheet, "line");
    [LISBON, PORTO].forEach((origin, panel) => {
      expect(inkNear(onSheet(sheet, at([500, 0], origin), panel))).toBeGreaterThan(100);
      expect(inkNear(onSheet(sheet, at([500, 500], origin), panel), 30)).toBe(0);
    });
  });
});

describe("a tap", () => {
  const [older, newer] = repeated(
    2,
    through([
      [0, 0],
      [1000, 0],
    ]),
  );
  const paused = routeOf([
    through([
      [0, 400],
      [300, 400],
    ]),
    through([
      [700, 400],
      [1000, 400],
    ]),
  ]);
  const sheet = composeSheet([older, newer, paused], PHONE);
  const tap = (east: number, north: number, over = wholeSheet(sheet)) =>
    routesAt(sheet, over, toScreen(over, onSheet(sheet, at([east, north]))));

  it("lists overlapping routes, newest first", () => {
    expect(tap(500, 20)).toEqual([newer, older]);
  });

  it("finds nothing on bare paper or in a pause", () => {
    expect(tap(150, 400)).toEqual([paused]);
    expect(tap(500, 400)).toEqual([]);
    expect(tap(500, 200)).toEqual([]);
  });

  it("reaches a finger's width at any zoom", () => {
    const close = { ...wholeSheet(sheet), ...onSheet(sheet, at([500, 0])), scale: 8 };
    expect(tap(500, 40)).toHaveLength(2);
    expect(tap(500, 40, close)).toEqual([]);
    expect(tap(500, 5, close)).toHaveLength(2);
  });

  it("finds a route beyond the date line", () => {
    const route = routeOf([through(box(1000), PLACES["the date line"])]);
    const fiji = composeSheet([route], PHONE);
    const eastSide = { x: 0.93 * PHONE.width, y: PHONE.height / 2 };
    expect(routesAt(fiji, wholeSheet(fiji), eastSide)).toEqual([route]);
  });

  it("on a caption names that city", () => {
    const two = composeSheet(
      [older, newer, routeOf([through(box(500), PORTO)], { cityId: "porto" })],
      PHONE,
    );
    const { x, y } = two.panels[1].caption!;
    const over = wholeSheet(two);
    expect(captionAt(two, over, toWorld(over, { x: x + 5, y: y + 5 }))?.cityId).toBe("porto");
    expect(captionAt(two, over, { x: x + 5, y: y - 5 })).toBeNull();
  });
});
