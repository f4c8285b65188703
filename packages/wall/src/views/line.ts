import type { Viewport } from "../camera";
import type { Drawing } from "../drawing/marks";
import { traceOutline } from "../drawing/trace";
import { type Pane, panesOf, type Sheet } from "../layout/sheet";
import { type Look, WALL_PALETTES } from "../look";
import { drawFrames, inPane } from "./panels";
import { penFor } from "./pen";

export function* drawLine(sheet: Sheet, over: Viewport, look: Look): Drawing {
  yield* drawFrames(sheet, over, look);
  for (const pane of panesOf(sheet, over)) yield inPane(pane, inkRoutes(pane, look));
}

/** Each route is a mark of its own, since a path does not darken where it crosses itself. */
export function* inkRoutes(pane: Pane, { theme }: Look): Drawing {
  const stroke = WALL_PALETTES[theme].ink;
  const { strokeWidth, opacity } = penFor(pane);
  for (const { outline } of pane.panel.cluster.routes) {
    const d = traceOutline(outline, pane.viewport, strokeWidth);
    if (d) yield { d, stroke, strokeWidth, opacity };
  }
}
