import { impressionDefs } from "./ink";
import { PAPER_WIDTH, type Sheet } from "./material";
import { TOOTH_WIDTH, tornOutline } from "./tear";
import { flecks, headWear, type Layer, TILES, wanderingStops, wash } from "./textures";
import { type DrawingNode, node } from "../drawing";

type Finish = Layer | DrawingNode;

export function tornSheet({ height, random }: Sheet): string {
  return tornOutline(PAPER_WIDTH, height, TOOTH_WIDTH, random);
}

/** The paper, and everything on it from the bottom up, clipped to its outline. */
export function stock(
  sheet: Sheet,
  outline: string,
  paper: string,
  finishes: readonly Finish[],
): DrawingNode[] {
  const defs = [
    ...impressionDefs(sheet.impression),
    node("clipPath", { id: "edge" }, [node("path", { d: outline })]),
  ];
  const paints = finishes.map((finish) => {
    if ("tag" in finish) return finish;
    defs.push(finish.def);
    return finish.paint;
  });
  // The faint rim keeps white paper apart from a white page.
  const rim = node("path", {
    d: outline,
    fill: "none",
    stroke: "#000000",
    strokeOpacity: 0.13,
    strokeWidth: 1.6,
    strokeLinejoin: "round",
  });
  return [
    node("defs", {}, defs),
    node("path", { d: outline, fill: paper }),
    node("g", { clipPath: "url(#edge)" }, [...paints, rim]),
  ];
}

/** Paper colour laid thinly over the ink: this is what makes its density uneven, with no mask. */
export function unevenHeat(sheet: Sheet, paper: string): Finish[] {
  const { random } = sheet;
  return [
    wash(sheet, "pressure", "across", paper, wanderingStops(random, 7, 0.14)),
    wash(sheet, "warmth", "down", paper, wanderingStops(random, 14, 0.1)),
    flecks(sheet, "pores", TILES.pores, paper, 0.15),
    flecks(sheet, "pits", TILES.pits, paper, 0.17),
    ...headWear(sheet, paper),
  ];
}

export function grain(sheet: Sheet, colour: string, opacity = 0.035): Layer {
  return flecks(sheet, "grain", TILES.fibres, colour, opacity);
}
