import type { Random } from "@route-receipt/workout";

import { thermalInk } from "./ink";
import { type DrawingNode, node } from "../drawing";
import { between, type Material, PAPER_WIDTH, type Sheet, tenths } from "./material";
import { grain, stock, tornSheet, unevenHeat } from "./stock";
import { flecks, headWear, lighting, spot, type Stop, TILES, wash } from "./textures";

const PAPER = "#F6EDCB";
const INK = "#43323A";
const TAN = "#B9832B";
/** The foot of the sheet keeps its ink, so that the barcode still scans. */
const SPARED_FOOT = 260;
const BAND_PITCH = 250;
const MOST_BANDS = 8;
const CUP_RADIUS = 170;

/** Bands where the print has all but gone, each with one abrupt side and one that trails off. */
function lostBands({ height, random }: Sheet): Stop[] {
  const count = Math.min(MOST_BANDS, Math.ceil((height - SPARED_FOOT) / BAND_PITCH));
  const pitch = (height - SPARED_FOOT) / count / height;
  return Array.from({ length: count }, (_, band): Stop[] => {
    const at = (share: number): number => (band + share) * pitch;
    const peak = between(random, 0.3, 0.7);
    const loss = between(random, 0.45, 0.68);
    const [before, after] = random() < 0.5 ? [0.05, 0.3] : [0.3, 0.05];
    return [
      [at(peak - before), 0.04],
      [at(peak - before / 2), loss * 0.75],
      [at(peak), loss],
      [at(peak + after / 2), loss * 0.75],
      [at(peak + after), 0.04],
    ];
  }).flat();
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
      flecks(sheet, "flaking", TILES.pits, PAPER, 0.4),
      wash(sheet, "lost", "down", PAPER, lostBands(sheet), between(random, -0.1, 0.1)),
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
