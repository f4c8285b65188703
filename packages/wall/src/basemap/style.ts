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
    river: "#C0D4DD",
    street: "#DEDACF",
    avenue: "#D3CEC1",
    highway: "#C6C0B1",
    path: "#C9C4B5",
    grid: "#CFCABC",
    town: "#3C3A36",
    district: "#66625B",
  },
  dark: {
    land: "#252733",
    urban: "#2C2E3C",
    wood: "#242E33",
    park: "#263336",
    sand: "#2E2E33",
    building: "#2D303D",
    water: "#131927",
    shallows: "#171E30",
    shore: "#3B4866",
    river: "#2F3D5C",
    street: "#373A4A",
    avenue: "#43475A",
    highway: "#505469",
    path: "#44485A",
    grid: "#44475A",
    town: "#DADAE2",
    district: "#A4A5B3",
  },
} as const satisfies Record<WallTheme, Record<string, string>>;

type Coat = Omit<PathMark, "d">;

/** A shore goes under its area's fill, which hides the joins between neighbouring areas. */
type Pass = { layer: Layer; coat: Coat; shore?: Coat[]; isHidden?: boolean };

/** Natural Earth's roads and urban areas can be a kilometre out, which misleads closer in than this. */
export const ROUGH_METRES_PER_POINT = 100;
/** Further out than this, towns are dots. */
export const REGIONAL_METRES_PER_POINT = 250;
/** The strip along the bottom that the scale bar and the credits take, in points. */
export const FURNITURE_HEIGHT = 34;
const BUILDING_METRES_PER_POINT = 4;
const PATH_METRES_PER_POINT = 9;

export function metresPerPoint({ x, y, scale }: Camera): number {
  return metresPerWorldUnit(positionAt(x, y).lat) / scale;
}

/** Back to front. Every coat is opaque, so tiles can overlap at their edges with no seam or clip. */
export function passesFor(camera: Camera, theme: WallTheme, isWorld: boolean): Pass[] {
  const colours = MAP_PALETTES[theme];
  const metres = metresPerPoint(camera);
  const growth = Math.max(0.5, Math.min(4, (8 / metres) ** 0.55));
  const line = (stroke: string, width: number): Coat => ({ stroke, strokeWidth: width * growth });
  const isRegional = metres > REGIONAL_METRES_PER_POINT;
  const isRough = metres >= ROUGH_METRES_PER_POINT;
  const shore: Coat = { stroke: colours.shore, strokeWidth: isRegional ? 0.8 : 1.4 };
  const shallows: Coat = { stroke: colours.shallows, strokeWidth: isRegional ? 4 : 10 };
  // The bundled map has only large rivers, and only as lines, so they are given a river's width.
  const river: Coat = isWorld
    ? { stroke: colours.river, strokeWidth: Math.max(0.5, Math.min(7, 22 / Math.sqrt(metres))) }
    : line(colours.river, 2);

  const passes: Pass[] = [
    { layer: "land", coat: { fill: colours.land }, shore: [shallows, shore] },
    { layer: "urban", coat: { fill: colours.urban }, isHidden: !isRough },
    { layer: "wood", coat: { fill: colours.wood } },
    { layer: "park", coat: { fill: colours.park } },
    { layer: "sand", coat: { fill: colours.sand } },
    { layer: "stream", coat: line(colours.river, 0.6) },
    { layer: "river", coat: river },
    { layer: "water", coat: { fill: colours.water }, shore: [shore] },
    { layer: "island", coat: { fill: colours.land }, shore: [shore] },
    {
      layer: "building",
      coat: { fill: colours.building },
      isHidden: metres > BUILDING_METRES_PER_POINT,
    },
    {
      layer: "path",
      coat: { ...line(colours.path, 0.4), dash: [1.5, 2.5] },
      isHidden: metres > PATH_METRES_PER_POINT,
    },
    { layer: "rail", coat: { ...line(colours.avenue, 0.6), dash: [5, 3] } },
    { layer: "street", coat: line(colours.street, 0.8) },
    { layer: "avenue", coat: line(colours.avenue, 1.4) },
    { layer: "highway", coat: line(colours.highway, 2) },
    { layer: "roughRoad", coat: line(colours.street, 1.6), isHidden: !isRough },
  ];
  return passes.filter(({ isHidden }) => !isHidden);
}
