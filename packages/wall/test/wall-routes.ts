import { Resvg } from "@resvg/resvg-js";
import {
  displace,
  NO_VEIL,
  type Position,
  type RoutePoint,
  trackFromSegments,
  type Veil,
  visibleOutline,
  type Workout,
  worldX,
  worldY,
} from "@route-receipt/workout";
import { leg, LISBON, MAY_MORNING_MS, workoutAt } from "@route-receipt/workout/testing";

import {
  type Drawing,
  type Point,
  rectPath,
  type Sheet,
  type Size,
  toScreen,
  WALL_PALETTES,
  type WallRoute,
  writeSvg,
} from "../src";

export const PHONE = { width: 390, height: 600 };
export const LOOK = { theme: "light", units: "km" } as const;
export const { paper: PAPER } = WALL_PALETTES.light;

/** Metres east and north of an origin. */
export type Corner = [number, number];

export const at = ([east, north]: Corner, origin = LISBON): Position =>
  displace(origin, east, north);

export const box = (width: number, height = width): Corner[] => [
  [0, 0],
  [width, 0],
  [width, height],
  [0, height],
  [0, 0],
];

export function through(corners: Corner[], origin = LISBON): RoutePoint[] {
  const points = corners.slice(1).flatMap(([east, north], index) => {
    const [fromEast, fromNorth] = corners[index];
    const [dx, dy] = [east - fromEast, north - fromNorth];
    const bearing = (Math.atan2(dx, dy) * 180) / Math.PI;
    return leg({
      from: at(corners[index], origin),
      metres: Math.hypot(dx, dy),
      bearing,
      everySeconds: 5,
    });
  });
  return points.map((point, index) => ({ ...point, timeMs: MAY_MORNING_MS + index * 5000 }));
}

let made = 0;

/** Each is an hour newer than the one before. */
export function routeOf(
  segments: RoutePoint[][],
  overrides: Partial<Workout> = {},
  veil: Veil = NO_VEIL,
): WallRoute {
  const start = new Date(MAY_MORNING_MS + made++ * 3_600_000).toISOString();
  return {
    workout: workoutAt(start, {
      hasRoute: true,
      cityId: "lisbon",
      cityName: "Lisbon",
      ...overrides,
    }),
    outline: visibleOutline(trackFromSegments(segments), veil)!,
  };
}

export const repeated = (
  count: number,
  points: RoutePoint[],
  overrides: Partial<Workout> = {},
): WallRoute[] => Array.from({ length: count }, () => routeOf([points], overrides));

/** Where a position lies on the sheet, in one of its panels. */
export function onSheet({ panels }: Sheet, { lat, lon }: Position, panel = 0): Point {
  const { picture, camera } = panels[panel];
  const { x, y } = toScreen({ ...picture, ...camera }, { x: worldX(lon), y: worldY(lat) });
  return { x: picture.x + x, y: picture.y + y };
}

const PIXEL_RATIO = 3;
const channelsOf = (colour: string): number[] =>
  [1, 3, 5].map((i) => parseInt(colour.slice(i, i + 2), 16));

/** Really paints a drawing on paper, so that tests look at what a person would see. */
export function paint(drawing: Drawing, size: Size) {
  const paper = { d: rectPath({ x: 0, y: 0, ...size }), fill: PAPER };
  const { pixels, width } = new Resvg(writeSvg([paper, ...drawing], size), {
    fitTo: { mode: "zoom", value: PIXEL_RATIO },
    font: { loadSystemFonts: false },
  }).render();

  /** How far from `colour` each pixel within `radius` of a point is, from 0 to 255. */
  function differences({ x, y }: Point, radius: number, colour: string): number[] {
    const wanted = channelsOf(colour);
    const reach = Math.floor(radius * PIXEL_RATIO);
    const found: number[] = [];
    for (let dy = -reach; dy <= reach; dy++)
      for (let dx = -reach; dx <= reach; dx++) {
        if (Math.hypot(dx, dy) > reach) continue;
        const index =
          4 * ((Math.round(y * PIXEL_RATIO) + dy) * width + Math.round(x * PIXEL_RATIO) + dx);
        found.push(
          Math.max(...wanted.map((value, channel) => Math.abs(pixels[index + channel] - value))),
        );
      }
    return found;
  }

  return {
    /** The strongest ink near a point. Bare paper is 0. */
    inkNear: (point: Point, radius = 2): number =>
      differences(point, radius, PAPER).reduce((most, each) => Math.max(most, each)),
    hasColourNear: (point: Point, colour: string, radius = 2): boolean =>
      differences(point, radius, colour).some((difference) => difference < 12),
  };
}
