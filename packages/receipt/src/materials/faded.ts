import type { Random } from "@route-receipt/workout";

import { restruckBarcode, thermalInk } from "./ink";
import { type DrawingNode, node } from "../drawing";
import { between, type Material, PAPER_WIDTH, type Sheet, tenths } from "./material";
import { grain, stock, tornSheet, unevenHeat } from "./stock";
import { flecks, headWear, lighting, spot, TILES, wash } from "./textures";

const PAPER = "#F5ECD0";
const INK = "#43323A";
const TAN = "#B9832B";
/** No band crosses the foot of the sheet, where the barcode and the free mark are. */
const SPARED_FOOT = 300;
const BAND_PITCH = 330;
const BAND_DEPTH = 10;
const RAG_PITCH = 18;
const CUP_RADIUS = 170;

/** Bands where the print has all but gone. Each is a stack of ragged strips, thinner as it deepens. */
function lostBands({ height, random }: Sheet): DrawingNode[] {
  const count = Math.ceil((height - SPARED_FOOT) / BAND_PITCH);
  const bands = Array.from({ length: count }, (_, band) => {
    const middle = ((band + between(random, 0.25, 0.75)) * (height - SPARED_FOOT)) / count;
    const [slope, reach, phase] = [
      between(random, -0.07, 0.07),
      between(random, 35, 105),
      random() * 7,
    ];
    const edge = (side: number, depth: number): string[] =>
      Array.from({ length: PAPER_WIDTH / RAG_PITCH + 1 }, (_, step) => {
        const x = step * RAG_PITCH;
        const swell =
          0.8 + 0.4 * Math.sin(x / 150 + phase) + 0.1 * Math.sin(x / 31 + side * phase + depth);
        const thickness = Math.max(
          0,
          reach * (swell - depth / BAND_DEPTH) + between(random, -5, 5),
        );
        return `${x} ${Math.round(middle + slope * (x - PAPER_WIDTH / 2) + side * thickness)}`;
      });
    return (depth: number) => `M${[...edge(-0.6, depth), ...edge(1, depth).reverse()].join(" ")}z`;
  });
  return Array.from({ length: BAND_DEPTH }, (_, depth) =>
    node("path", {
      d: bands.map((strip) => strip(depth)).join(""),
      fill: PAPER,
      fillOpacity: 0.072,
    }),
  );
}

/** Where a cup once stood: wavering circles that pile up into an uneven stain. */
function cupRing({ x, y }: { x: number; y: number }, random: Random): DrawingNode {
  const circle = (): string => {
    const [phase, shiftX, shiftY] = [0, 0, 0].map(() => between(random, -3.5, 3.5));
    const corners = Array.from({ length: 60 }, (_, corner) => {
      const angle = (corner * Math.PI) / 30;
      const radius = CUP_RADIUS + 1.4 * Math.sin(5 * angle + phase) + random();
      return `${tenths(x + shiftX + radius * Math.cos(angle))} ${tenths(y + shiftY + radius * Math.sin(angle))}`;
    });
    return `M${corners.join(" ")}z`;
  };
  const stain = { fill: TAN, fillOpacity: 0.012, stroke: TAN, strokeOpacity: 0.075 };
  return node(
    "g",
    {},
    [14, 8, 3, 1.5].map((strokeWidth) => node("path", { d: circle(), ...stain, strokeWidth })),
  );
}

/** A year in a wallet: yellowed, browned at the edges, and losing its ink. */
export const faded: Material = {
  draw(sheet) {
    const { random, height } = sheet;
    const somewhere = (): { x: number; y: number } => ({
      x: random() * PAPER_WIDTH,
      y: random() * height,
    });
    const ringAt = {
      x: random() < 0.5 ? 20 : PAPER_WIDTH - 20,
      y: between(random, 0.15, 0.55) * height,
    };
    return stock(sheet, tornSheet(sheet), PAPER, [
      ...thermalInk(sheet.impression, INK, PAPER),
      ...unevenHeat(sheet, PAPER),
      ...headWear(sheet, PAPER, 1.2),
      flecks(sheet, "flaking", TILES.fibres, PAPER, 0.2),
      ...lostBands(sheet),
      ...restruckBarcode(sheet.impression, "#64555A"),
      wash(sheet, "tan", "across", TAN, [
        [0, 0.3],
        [0.02, 0.14],
        [0.11, 0.03],
        [0.5, 0],
        [0.88, 0.04],
        [0.98, 0.16],
        [1, 0.34],
      ]),
      spot("blotch", { ...somewhere(), radius: 330 }, TAN, [
        [0, 0.14],
        [0.5, 0.07],
        [1, 0],
      ]),
      spot("bleach", { ...somewhere(), radius: 300 }, "#FFFBEA", [
        [0, 0.2],
        [0.5, 0.11],
        [1, 0],
      ]),
      cupRing(ringAt, random),
      grain(sheet, "#6B4A1C", 0.09),
      ...lighting(sheet, "#7A5210", 1.5),
    ]);
  },
};
