import { metresPerWorldUnit, veilOver } from "@route-receipt/workout";
import { LISBON } from "@route-receipt/workout/testing";
import { describe, expect, it } from "vitest";

import {
  composeSheet,
  type Drawing,
  drawPoster,
  type Mark,
  POSTER_SIZE,
  type PosterOptions,
  posterTitle,
  traceCell,
  WALL_PALETTES,
  WALL_VIEWS,
  type WallRoute,
  writeSvg,
} from "../src";
import { at, box, type Corner, LOOK, onSheet, paint, routeOf, through } from "./wall-routes";
import { rangesOfFile, WORLD_MAP_FILE } from "../../../scripts/maps/read-file-range";
import { openAtlas } from "../src/basemap";

const atlas = openAtlas({ world: rangesOfFile(WORLD_MAP_FILE) });
const PICTURE = { x: 36, y: 36, width: 528, height: 594 };
const ZONE = { ...at([1500, 0]), radiusM: 200 };
const veil = veilOver([ZONE], "secret");

const draw = (routes: WallRoute[], options: Partial<PosterOptions> = {}) =>
  drawPoster(routes, { ...LOOK, view: "line", freeMark: false, atlas, ...options });
const svgOf = async (routes: WallRoute[], options: Partial<PosterOptions> = {}) =>
  writeSvg(await draw(routes, options), POSTER_SIZE);

/** A map without its ground, which rightly covers the zone. */
function runsIn(drawing: Drawing): Mark[] {
  return [...drawing].flatMap((mark): Mark[] => {
    if ("marks" in mark) return [{ ...mark, marks: runsIn(mark.marks) }];
    return mark.stroke === WALL_PALETTES.light.types.run ? [mark] : [];
  });
}

/** A street through the zone, with whatever happens inside it. */
const street = (inside: Corner[]) => [
  through([[0, 0], [1400, 0], ...inside, [1600, 0], [3000, 0], [3000, 900]]),
];

describe("a poster with a privacy zone", () => {
  it.each(["line", "heat", "map"] as const)(
    "has no route inside it in the %s view",
    async (view) => {
      async function isInked(
        routes: WallRoute[],
        corner: Corner,
        radiusM: number,
      ): Promise<boolean> {
        const sheet = composeSheet(routes, PICTURE);
        const { x, y } = onSheet(sheet, at(corner));
        const point = { x: x + PICTURE.x, y: y + PICTURE.y };
        const radius = (radiusM / metresPerWorldUnit(LISBON.lat)) * sheet.panels[0].camera.scale;
        const poster = await draw(routes, { view });
        const { inkNear } = paint(view === "map" ? runsIn(poster) : poster, POSTER_SIZE);
        return inkNear(point, radius) > 0;
      }
      const masked = [routeOf(street([]), {}, veil)];

      expect(await isInked(masked, [1500, 0], ZONE.radiusM)).toBe(false);
      expect(await isInked(masked, [500, 0], 20)).toBe(true);
      expect(await isInked([routeOf(street([]))], [1500, 0], ZONE.radiusM)).toBe(true);
    },
  );

  it("has no route inside it in a grid cell", () => {
    // A metre to a point, so the zone lies from 1300 to 1700 across the cell and 1950 down it.
    const size = { width: 3000, height: 3000 };
    const { outline } = routeOf(street([]), {}, veil);
    const d = traceCell(outline, { x: 0, y: 0, ...size }, null);
    const { inkNear } = paint(
      [{ scale: 0.1, marks: [{ d, stroke: "#000000", strokeWidth: 10 }] }],
      { width: 300, height: 300 },
    );

    expect(inkNear({ x: 50, y: 195 })).toBeGreaterThan(100);
    expect(inkNear({ x: 150, y: 195 }, 20)).toBe(0);
  });

  it.each(WALL_VIEWS)(
    "stays the same in the %s view when only the hidden part changes",
    async (view) => {
      const detour: Corner[] = [
        [1450, 150],
        [1550, -150],
      ];
      const { workout } = routeOf(street([]));
      const poster = (inside: Corner[], over?: typeof veil) =>
        svgOf([{ ...routeOf(street(inside), {}, over), workout }], { view });

      expect(await poster(detour, veil)).toBe(await poster([], veil));
      expect(await poster(detour)).not.toBe(await poster([]));
    },
  );
});

describe("a poster", () => {
  const routes = [routeOf([through(box(1000))])];

  it("carries the free mark only when asked", async () => {
    const inkAtMark = async (freeMark: boolean) =>
      paint(await draw(routes, { freeMark }), POSTER_SIZE).inkNear({ x: 145, y: 769 }, 10);
    expect(await inkAtMark(true)).toBeGreaterThan(60);
    expect(await inkAtMark(false)).toBe(0);
  });

  it("is titled after its city, or its number of places", () => {
    const porto = routeOf([through(box(500), { lat: 41.15, lon: -8.61 })], { cityId: "porto" });
    expect(posterTitle(routes)).toBe("Lisbon");
    expect(posterTitle([...routes, porto])).toMatch(/^2 /);
  });

  it("never writes a title as markup, and keeps a long one on the page", async () => {
    const title = `"/><script>&${"long ".repeat(60)}`;
    expect(await svgOf(routes, { title })).not.toMatch(/script|&/i);
    const { inkNear } = paint(await draw(routes, { title }), POSTER_SIZE);
    expect(inkNear({ x: 584, y: 680 }, 14)).toBe(0);
  });
});
