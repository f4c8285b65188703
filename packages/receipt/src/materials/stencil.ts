import { CLEARED, coat, restruckBarcode } from "./ink";
import { between, type Material, once, PAPER_WIDTH, tenths } from "./material";
import { grain, stock, tornSheet } from "./stock";
import { flecks, lighting, TILES, wanderingStops, wash } from "./textures";
import { node } from "../drawing";

const PAPER = "#FBF1E2";
const BLUE = "#1743B3";
const PINK = "#FF4F9A";
const SCREEN = { pitch: 12, rows: 20 };

/** A halftone that thins out from the edge of the sheet. A dot is a round-capped dash of no length. */
const halftone = once(() =>
  Array.from({ length: SCREEN.rows }, (_, row) =>
    node("path", {
      d: `M${((row % 2) * SCREEN.pitch) / 2} ${(row * SCREEN.pitch) / 2}h${PAPER_WIDTH + 1}`,
      strokeWidth: tenths(10.5 * (1 - row / SCREEN.rows) ** 1.4 + 0.8),
      strokeDasharray: `0.1 ${SCREEN.pitch - 0.1}`,
    }),
  ),
);

/** Two passes through a stencil duplicator: pink first, then blue, never quite in register. */
export const stencil: Material = {
  draw(sheet) {
    const { impression, random, height } = sheet;
    const x = tenths(between(random, 2.4, 3.6)) * (random() < 0.5 ? -1 : 1);
    const y = tenths(between(random, 1.8, 3));
    const screen = {
      fill: "none",
      stroke: PINK,
      strokeOpacity: 0.85,
      strokeLinecap: "round",
    } as const;
    return stock(sheet, tornSheet(sheet), PAPER, [
      node("g", screen, halftone()),
      node("g", { ...screen, transform: `matrix(1 0 0 -1 0 ${height + 36})` }, halftone()),
      ...coat(impression, ["dither"], { colour: PINK, x: x / 2, y: y / 2 }),
      ...coat(impression, ["dither"], {
        colour: PINK,
        x: x / 2 + 0.8,
        y: y / 2 + 0.6,
        opacity: 0.8,
      }),
      ...coat(impression, ["traces"], { colour: PINK, x, y, spread: 1 }),
      ...coat(impression, ["heavy"], { colour: PINK, x, y }),
      ...coat(impression, ["type"], { colour: PINK, x: x / 4, y: y / 4, opacity: 0.4 }),
      ...coat(impression, ["traces", "heavy", "type"], { colour: BLUE, opacity: 0.92 }),
      ...coat(impression, CLEARED, { colour: PINK, x: x / 3, y: y / 3, opacity: 0.9 }),
      ...coat(impression, CLEARED, { colour: PAPER }),
      ...coat(impression, ["overprint", "barcode"], { colour: BLUE }),
      wash(sheet, "roller", "across", PAPER, wanderingStops(random, 9, 0.2)),
      flecks(sheet, "pores", TILES.pores, PAPER, 0.45),
      flecks(sheet, "pits", TILES.pits, PAPER, 0.7),
      ...restruckBarcode(impression, BLUE),
      grain(sheet, "#8A4A5A", 0.08),
      ...lighting(sheet, "#5A2E3C", 0.7),
    ]);
  },
};
