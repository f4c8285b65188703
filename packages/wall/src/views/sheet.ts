import type { Atlas } from "../basemap";
import type { Viewport } from "../camera";
import type { Drawing } from "../drawing/marks";
import type { Sheet } from "../layout/sheet";
import type { Look, WallView } from "../look";
import { drawHeat } from "./heat";
import { drawLine } from "./line";
import { drawMap } from "./map";

export type SheetView = Exclude<WallView, "grid">;

type SheetLook = Look & { view: SheetView; atlas?: Atlas | null };

/** Also says which view it drew: where no tiles can be read, line art stands in for the map. */
export async function drawSheet(
  sheet: Sheet,
  over: Viewport,
  look: SheetLook,
): Promise<{ view: SheetView; drawing: Drawing }> {
  const { view, atlas } = look;
  if (view === "heat") return { view, drawing: drawHeat(sheet, over, look) };
  const map = view === "map" && atlas && (await drawMap(sheet, over, look, atlas));
  return map ? { view, drawing: map } : { view: "line", drawing: drawLine(sheet, over, look) };
}
