import { CLEARED, coat, INKED, restruckBarcode } from "./ink";
import { between, type Material } from "./material";
import { stock, tornSheet } from "./stock";
import { flecks, headWear, TILES, wanderingStops, wash } from "./textures";
import { node } from "../drawing";

const NIGHT = "#05120E";
const CORE = "#C9FFB4";
const HALO = "#2BF58A";

// Strokes stand in for a blur. Small type, which is most of the path data, gets only the narrow ones.
const WIDE_HALOS = [16, 12, 8.5, 5.5];
const NARROW_HALOS = [3.2, 1.3];

/** Phosphor ink on black paper, with the lights off. */
export const glow: Material = {
  isInkLight: true,
  draw(sheet) {
    const { impression, random } = sheet;
    const outline = tornSheet(sheet);
    const rim = (strokeWidth: number, strokeOpacity: number) =>
      node("path", {
        d: outline,
        fill: "none",
        stroke: HALO,
        strokeWidth,
        strokeOpacity,
        strokeLinejoin: "round",
      });
    return stock(sheet, outline, NIGHT, [
      wash(sheet, "afterglow", "across", HALO, [
        [0, 0.015],
        [between(random, 0.35, 0.65), 0.085],
        [1, 0.015],
      ]),
      ...WIDE_HALOS.flatMap((spread) =>
        coat(impression, ["traces", "heavy"], {
          colour: HALO,
          opacity: 0.3 / spread + 0.008,
          spread,
        }),
      ),
      ...NARROW_HALOS.flatMap((spread) =>
        coat(impression, ["traces", "heavy", "type"], {
          colour: HALO,
          opacity: 0.3 / spread,
          spread,
        }),
      ),
      ...coat(impression, ["dither"], { colour: HALO, x: 0.5, y: 0.5 }),
      ...coat(impression, ["barcode"], { colour: HALO, opacity: 0.12, spread: 7 }),
      ...coat(impression, INKED, { colour: CORE, opacity: 0.94 }),
      ...coat(impression, CLEARED, { colour: NIGHT, opacity: 0.95 }),
      ...coat(impression, ["overprint", "barcode"], { colour: CORE }),
      wash(
        sheet,
        "charge",
        "down",
        "#0B6B45",
        wanderingStops(random, 12, 0.2),
        between(random, -0.2, 0.2),
      ),
      flecks(sheet, "crystals", TILES.pores, "#0A5236", 0.3),
      ...headWear(sheet, NIGHT, 0.6),
      ...restruckBarcode(impression, CORE),
      rim(14, 0.05),
      rim(7, 0.1),
      rim(2.6, 0.45),
    ]);
  },
};
