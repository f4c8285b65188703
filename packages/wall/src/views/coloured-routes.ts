import type { Outline, WorkoutType } from "@route-receipt/workout";

import type { Viewport } from "../camera";
import { BREATHER, type Drawing, type PathMark } from "../drawing/marks";
import { traceOutline } from "../drawing/trace";
import { WALL_PALETTES, type WallTheme } from "../look";
import type { Pen } from "./pen";

export type TypedOutline = { outline: Outline; type: WorkoutType };

const BOLD_PEN: Pen = { strokeWidth: 3, opacity: 1 };
/** A casing lifts a few routes off the streets under them. A crowd would only be fogged by it. */
const MOST_CASED = 60;

/** Routes in the colours of their types, the last on top. */
export function* drawColouredRoutes(
  routes: readonly TypedOutline[],
  viewport: Viewport,
  theme: WallTheme,
  { strokeWidth, opacity }: Pen = BOLD_PEN,
): Drawing {
  const { paper, types } = WALL_PALETTES[theme];
  const heldBack: PathMark[] = [];
  for (const { outline, type } of routes) {
    const d = traceOutline(outline, viewport, Math.min(1, strokeWidth));
    const mark = { d, stroke: types[type], strokeWidth, opacity };
    if (!d) yield BREATHER;
    else if (routes.length > MOST_CASED) yield mark;
    else {
      yield { d, stroke: paper, strokeWidth: strokeWidth * 1.9 };
      heldBack.push(mark);
    }
  }
  yield* heldBack;
}
