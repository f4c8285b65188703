import type { Viewport } from "../camera";
import type { Drawing } from "../drawing/marks";
import { traceOutline } from "../drawing/trace";
import { panesOf, type Sheet } from "../layout/sheet";
import { WALL_PALETTES, type WallTheme } from "../look";
import type { WallRoute } from "../routes";
import { inPane } from "./panels";

/** Picks one route out of any view of a sheet. */
export function* drawHighlight(
  sheet: Sheet,
  over: Viewport,
  route: WallRoute,
  theme: WallTheme,
): Drawing {
  const pane = panesOf(sheet, over).find(({ panel }) => panel.cluster.routes.includes(route));
  if (!pane) return;
  const { paper, highlight } = WALL_PALETTES[theme];
  const d = traceOutline(route.outline, pane.viewport);
  yield inPane(pane, [
    { d, stroke: paper, strokeWidth: 6 },
    { d, stroke: highlight, strokeWidth: 3 },
  ]);
}
