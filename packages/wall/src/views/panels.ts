import type { Rect, Viewport } from "../camera";
import { lettering, letteringWidth } from "../drawing/lettering";
import { type Drawing, type Mark, rectPath } from "../drawing/marks";
import type { Cluster } from "../layout/clusters";
import { overlap, type Pane, rectOnScreen, type Sheet } from "../layout/sheet";
import { type Look, WALL_PALETTES, type WallTheme } from "../look";
import { totalsOfRoutes } from "../routes";
import { printRouteCount, printTotals, wallWording } from "../wording";

/** Zooming in makes a caption readable, and then leaves it at that. */
const TALLEST_CAPTION = 36;

export function inPane({ rect }: Pane, marks: Drawing): Mark {
  return { clip: rect, x: rect.x, y: rect.y, marks };
}

export function frameRound(rect: Rect, theme: WallTheme): Mark {
  return { d: rectPath(rect), stroke: WALL_PALETTES[theme].rule, strokeWidth: 0.6 };
}

/** The frame and caption of each panel in sight. A lone panel has neither. */
export function* drawFrames({ panels }: Sheet, over: Viewport, look: Look): Drawing {
  const screen = { x: -1, y: -1, width: over.width + 2, height: over.height + 2 };
  for (const { cluster, picture, caption } of panels) {
    if (!caption) continue;
    const frame = overlap(rectOnScreen(picture, over), screen);
    if (frame) yield frameRound(frame, look.theme);
    const strip = rectOnScreen(caption, over);
    if (overlap(strip, screen)) yield* drawCaption(cluster, strip, look);
  }
}

function* drawCaption(
  { cityName, neighbours, routes }: Cluster,
  strip: Rect,
  { theme, units, wording = wallWording }: Look,
): Drawing {
  const { ink, faint } = WALL_PALETTES[theme];
  const { x, y, width: maxWidth } = strip;
  const room = Math.min(TALLEST_CAPTION, strip.height);

  const city = (cityName ?? wording.unknownCity).toUpperCase();
  const name = neighbours > 0 ? `${city} +${neighbours}` : city;
  const nameHeight = room * Math.max(0.34, Math.min(0.5, maxWidth / letteringWidth(name, room)));
  yield lettering(name, ink, { x, y: y + room * 0.62 - nameHeight, height: nameHeight, maxWidth });

  const setting = { x, y: y + room * 0.62, height: room * 0.375, maxWidth };
  const totals = printTotals(totalsOfRoutes(routes), units, wording);
  const isRoomy = letteringWidth(totals, setting.height) <= maxWidth;
  yield lettering(isRoomy ? totals : printRouteCount(routes.length, wording), faint, setting);
}
