import { restruckBarcode, thermalInk } from "./ink";
import { type Material, PAPER_WIDTH, type Sheet } from "./material";
import { grain, stock, unevenHeat } from "./stock";
import { tornOutline } from "./tear";
import { lighting } from "./textures";
import { upwardDashesPath } from "../blocks/rules";
import { type DrawingNode, node } from "../drawing";
import { rectPath } from "../printer/shapes";

const PAPER = "#F8F9F2";
const RIBBON = "#1F2140";
const GREEN = "#3FAE6A";
const BAR_HEIGHT = 60;
const TRACTOR_STRIP = 35;
const HOLE = { radius: 8, pitch: 45, inset: 18 };
const PERFORATION_TOOTH = 9;

/** Drawn against the outline's direction, so that they are holes under either fill rule. */
function sprocketHoles(height: number): string {
  const { radius, pitch, inset } = HOLE;
  const count = Math.floor((height - 60) / pitch) + 1;
  const top = (height - (count - 1) * pitch) >> 1;
  const halfTurn = `a${radius} ${radius} 0 0 0`;
  const hole = `${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0z`;
  const column = Array.from({ length: count }, () => hole).join(`m0 ${pitch}`);
  return [inset, PAPER_WIDTH - inset].map((x) => `M${x - radius} ${top}${column}`).join("");
}

function ruling({ height, random }: Sheet): DrawingNode[] {
  const [left, right] = [TRACTOR_STRIP + 4, PAPER_WIDTH - TRACTOR_STRIP - 4];
  let bars = "";
  let lines = rectPath(left, 0, 1, height) + rectPath(right - 1, 0, 1, height);
  for (let y = -Math.round(random() * BAR_HEIGHT); y < height; y += 2 * BAR_HEIGHT) {
    bars += rectPath(left, y, right - left, BAR_HEIGHT);
    lines +=
      rectPath(left, y, right - left, 1) + rectPath(left, y + BAR_HEIGHT - 1, right - left, 1);
  }
  const perforations = [TRACTOR_STRIP - 2, PAPER_WIDTH - TRACTOR_STRIP].map((x) =>
    upwardDashesPath(x, 0, height, 4, 8),
  );
  return [
    node("path", { d: bars, fill: GREEN, fillOpacity: 0.24 }),
    node("path", { d: lines, fill: GREEN, fillOpacity: 0.45 }),
    node("path", { d: perforations.join(""), fill: RIBBON, fillOpacity: 0.15 }),
  ];
}

/** Continuous stationery from a line printer. */
export const greenbar: Material = {
  draw(sheet) {
    const { height, random, impression } = sheet;
    const outline =
      tornOutline(PAPER_WIDTH, height, PERFORATION_TOOTH, random) + sprocketHoles(height);
    return stock(sheet, outline, PAPER, [
      ...thermalInk(impression, RIBBON, PAPER),
      ...unevenHeat(sheet, PAPER),

      ...ruling(sheet),
      ...restruckBarcode(sheet.impression, RIBBON),
      grain(sheet, "#33502F", 0.05),
      ...lighting(sheet, "#22382C"),
    ]);
  },
};
