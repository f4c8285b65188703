import type { Atlas } from "../basemap";
import type { Viewport } from "../camera";
import type { Drawing } from "../drawing/marks";
import type { Sheet } from "../layout/sheet";
import type { Look, WallView } from "../look";
import { drawHeat } from "./heat";
import { drawLine } from "./line";
import { drawMap } from "./map";

export type SheetView = Exclude<WallView, "grid">;

/** Without an atlas, line art stands in for the Map view. */
export type SheetLook = Look & { view: SheetView; atlas?: Atlas | null };

export async function drawSheet(sheet: Sheet, over: Viewport, look: SheetLook): Promise<Drawing> {
  if (look.view === "heat") return drawHeat(sheet, over, look);
  if (look.view === "map" && look.atlas) return drawMap(sheet, over, look, look.atlas);
  return drawLine(sheet, over, look);
}
