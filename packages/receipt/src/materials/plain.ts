import { restruckBarcode, thermalInk } from "./ink";
import { INK_COLOUR, type Material, PAPER_COLOUR } from "./material";
import { grain, stock, tornSheet, unevenHeat } from "./stock";
import { lighting } from "./textures";

export const plain: Material = {
  draw: (sheet) =>
    stock(sheet, tornSheet(sheet), PAPER_COLOUR, [
      ...thermalInk(sheet.impression, INK_COLOUR, PAPER_COLOUR),
      ...unevenHeat(sheet, PAPER_COLOUR),
      ...restruckBarcode(sheet.impression, INK_COLOUR),
      grain(sheet, "#4A4436"),
      ...lighting(sheet, "#2E2C38"),
    ]),
};
