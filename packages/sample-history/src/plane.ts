import { eastAndNorthM, type Position, RADIANS_PER_DEGREE } from "@route-receipt/workout";

import type { City, Plot } from "./cities/city";

/** Metres east and north of a city's first doorstep. */
export type Point = { x: number; y: number };

const PLOT_UNITS_PER_DEGREE = 10_000;

function positionsIn({ degrees }: City, plot: Plot): Position[] {
  return plot.split(" ").map((pair) => {
    const [lat, lon] = pair.split(",").map((units) => Number(units) / PLOT_UNITS_PER_DEGREE);
    return {
      lat: degrees.lat + Math.sign(degrees.lat) * lat,
      lon: degrees.lon + Math.sign(degrees.lon) * lon,
    };
  });
}

export function originOf(city: City): Position {
  return positionsIn(city, city.doorsteps)[0];
}

export function readPlot(city: City, plot: Plot): Point[] {
  const origin = originOf(city);
  return positionsIn(city, plot).map((position) => {
    const [x, y] = eastAndNorthM(origin, position);
    return { x, y };
  });
}

export function gapM(a: Point, b: Point): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  return Math.sqrt(x * x + y * y);
}

export function between(a: Point, b: Point, share: number): Point {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

/** Goes `aheadM` along a compass bearing, then `rightM` to the right of it. */
export function stepFrom({ x, y }: Point, bearing: number, aheadM: number, rightM = 0): Point {
  const sin = Math.sin(bearing * RADIANS_PER_DEGREE);
  const cos = Math.cos(bearing * RADIANS_PER_DEGREE);
  return { x: x + aheadM * sin + rightM * cos, y: y + aheadM * cos - rightM * sin };
}

/** How far along a–b and along c–d the two cross, as shares of each. */
export function crossing(a: Point, b: Point, c: Point, d: Point): [number, number] | null {
  const determinant = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  const first = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / determinant;
  if (!(first >= 0 && first <= 1)) return null;
  const second = ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / determinant;
  return second >= 0 && second <= 1 ? [first, second] : null;
}

/** The share of the way from a to b that is closest to a point. */
export function closestShare(a: Point, b: Point, { x, y }: Point): number {
  const share = ((x - a.x) * (b.x - a.x) + (y - a.y) * (b.y - a.y)) / gapM(a, b) ** 2;
  return Math.max(0, Math.min(1, share));
}
