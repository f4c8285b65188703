import { metresPerWorldUnit, positionAt } from "@route-receipt/workout";

import type { Camera } from "../camera";
import type { PathMark } from "../drawing/marks";
import type { WallTheme } from "../look";
import type { Layer } from "./schemas";

/** Low in colour and close in lightness, so that the routes are the only strong thing on the map. */
export const MAP_PALETTES = {
  light: {
    land: "#F5F2EA",
    urban: "#ECE8DE",
    wood: "#E3E8D6",
    park: "#E6EBD8",
    sand: "#F3EBD3",
    building: "#EAE6DC",
    water: "#CBDBE2",
    shallows: "#D5E2E7",
    shore: "#A9BFC9",
    river: "#B9CFD9",
    street: "#DEDACF",
    avenue: "#D3CEC1",
    highway: "#C6C0B1",
    path: "#C9C4B5",
    grid: "#CFCABC",
    town: "#3C3A36",
    district: "#66625B",
  },
  dark: {
    land: "#23252F",
    urban: "#2A2C38",
    wood: "#222C2F",
    park: "#243032",
    sand: "#2E2E33",
    building: "#2B2D39",
    water: "#12141D",
    shallows: "#161A26",
    shore: "#3A4158",
    river: "#2E3C58",
    street: "#343746",
    avenue: "#3E4253",
    highway: "#4B4F63",
    path: "#44485A",
    grid: "#44475A",
    town: "#DADAE2",
    district: "#A4A5B3",
  },
} as const satisfies Record<WallTheme, Record<string, string>>;

export type Coat = Omit<PathMark, "d">;

/** Natural Earth's roads and urban areas can be a kilometre out, which misleads closer in than this. */
export const ROUGH_METRES_PER_POINT = 100;
/** The strip along the bottom that the scale bar and the credits take, in points. */
export const FURNITURE_HEIGHT = 34;
const BUILDING_METRES_PER_POINT = 4;
const PATH_METRES_PER_POINT = 9;

export function metresPerPoint({ x, y, scale }: Camera): number {
  return metresPerWorldUnit(positionAt(x, y).lat) / scale;
}

/**
 * The layers to draw, back to front, each with its coats of paint. All are opaque, and an outline
 * goes under its fill, so tiles can overlap at their edges without a seam or a clip.
 */
export function coatsFor(camera: Camera, theme: WallTheme): [Layer, Coat[]][] {
  const colours = MAP_PALETTES[theme];
  const metres = metresPerPoint(camera);
  const growth = Math.max(0.5, Math.min(4, (8 / metres) ** 0.55));
  const line = (stroke: string, width: number): Coat => ({
    stroke,
    strokeWidth: Math.round(width * growth * 100) / 100,
  });
  const shore: Coat = { stroke: colours.shore, strokeWidth: metres < 400 ? 1.4 : 0.8 };
  const shallows: Coat = { stroke: colours.shallows, strokeWidth: metres < 400 ? 10 : 4 };
  const isRough = metres >= ROUGH_METRES_PER_POINT;

  return [
    ["land", [shallows, shore, { fill: colours.land }]],
    ["urban", isRough ? [{ fill: colours.urban }] : []],
    ["wood", [{ fill: colours.wood }]],
    ["park", [{ fill: colours.park }]],
    ["sand", [{ fill: colours.sand }]],
    ["stream", [line(colours.river, 0.6)]],
    ["river", [line(colours.river, 2)]],
    ["water", [shore, { fill: colours.water }]],
    ["island", [shore, { fill: colours.land }]],
    ["building", metres < BUILDING_METRES_PER_POINT ? [{ fill: colours.building }] : []],
    [
      "path",
      metres < PATH_METRES_PER_POINT ? [{ ...line(colours.path, 0.4), dash: [1.5, 2.5] }] : [],
    ],
    ["rail", [{ ...line(colours.avenue, 0.6), dash: [5, 3] }]],
    ["street", [line(colours.street, 0.8)]],
    ["avenue", [line(colours.avenue, 1.4)]],
    ["highway", [line(colours.highway, 2)]],
    ["roughRoad", isRough ? [line(colours.street, 1.6)] : []],
  ];
}
