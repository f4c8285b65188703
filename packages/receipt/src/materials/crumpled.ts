import { crumple, CRUMPLE_HEIGHT } from "./crumple-shading";
import { restruckBarcode, thermalInk } from "./ink";
import {
  between,
  INK_COLOUR,
  type Material,
  once,
  PAPER_WIDTH,
  type Sheet,
  tenths,
} from "./material";
import { grain, stock, unevenHeat } from "./stock";
import { TOOTH_WIDTH, tornEdge } from "./tear";
import { randomWarp, warpedImpression } from "./warp";
import { type DrawingNode, node } from "../drawing";

const PAPER = "#FCFBF7";
const SHADOW = "#34333F";
const INK_SHIFT = 3;
const EDGE_SHIFT = 9;

const sharedCrumple = once(() => crumple("crumpled"));

/** All four sides pull in where the paper is ridged. */
function unevenOutline({ height, random }: Sheet): string {
  const pull = (): number => random() ** 1.5 * EDGE_SHIFT * 1.4;
  const side = (): number[][] => {
    const points = [];
    for (let y = 50; y < height - 50; y += between(random, 25, 120)) points.push([pull(), y]);
    return points;
  };
  const end = (): number[][] => {
    const edge = tornEdge(PAPER_WIDTH - 2 * EDGE_SHIFT, TOOTH_WIDTH, random);
    const phase = random() * 7;
    const sag = (x: number): number =>
      (EDGE_SHIFT / 2) * (2 + Math.sin(x / 83 + phase) + Math.sin(x / 37 - phase));
    return Array.from({ length: edge.length / 2 }, (_, i) => [
      edge[2 * i] + EDGE_SHIFT,
      edge[2 * i + 1] + sag(edge[2 * i]),
    ]);
  };
  const turned = ([x, y]: number[]): number[] => [PAPER_WIDTH - x, height - y];
  const half = (): number[][] => [...side().reverse(), ...end()];
  return `M${[...half(), ...half().map(turned)].flat().map(tenths).join(" ")}z`;
}

/** Copies of one crumpled length, mirrored and slid by chance. Where two meet, there is a fold. */
function lengthsOf({ height, random }: Sheet): DrawingNode[] {
  const transforms: string[] = [];
  let isMirrored = random() < 0.5;
  for (let y = -Math.round(random() * CRUMPLE_HEIGHT); y < height; y += CRUMPLE_HEIGHT) {
    transforms.push(isMirrored ? `matrix(-1 0 0 1 ${PAPER_WIDTH} ${y})` : `matrix(1 0 0 1 0 ${y})`);
    isMirrored = !isMirrored;
  }
  return transforms.map((transform) =>
    node("g", { transform }, [node("use", { href: "#crumple" })]),
  );
}

/** Balled up in a pocket, and smoothed out again. */
export const crumpled: Material = {
  draw(flat) {
    const { height, random } = flat;
    const sheet = {
      ...flat,
      impression: warpedImpression(flat.impression, randomWarp(height, INK_SHIFT, random)),
    };
    const { shadows, sheens, cracks } = sharedCrumple();
    const def = node("g", { id: "crumple" }, [
      node("path", { d: cracks, fill: PAPER, fillOpacity: 0.5 }),
      ...sheens.map((d) => node("path", { d, fill: PAPER, fillOpacity: 0.04 })),
      ...shadows.map((d) => node("path", { d, fill: SHADOW, fillOpacity: 0.024 })),
    ]);
    return stock(sheet, unevenOutline(sheet), PAPER, [
      ...thermalInk(sheet.impression, INK_COLOUR, PAPER),
      ...unevenHeat(sheet, PAPER),
      { def, paint: node("g", {}, lengthsOf(sheet)) },
      ...restruckBarcode(sheet.impression, INK_COLOUR),
      grain(sheet, "#4A4436", 0.05),
    ]);
  },
};
