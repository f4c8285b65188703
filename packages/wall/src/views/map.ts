import { groupBy } from "@route-receipt/workout";

import { type Atlas, type BaseMap, loadBaseMap } from "../basemap";
import type { Viewport } from "../camera";
import type { Drawing } from "../drawing/marks";
import { type Pane, panesOf, type Sheet } from "../layout/sheet";
import type { Look } from "../look";
import { drawColouredRoutes } from "./coloured-routes";
import { inkRoutes } from "./line";
import { drawFrames, inPane } from "./panels";
import { penFor } from "./pen";

/** In a smaller pane, place names would cover the routes. */
const LABELLED_SIDE = 150;

/** Line art stands in for a panel whose tiles cannot be read. Null if that is so of them all. */
export async function drawMap(
  sheet: Sheet,
  over: Viewport,
  look: Look,
  atlas: Atlas,
): Promise<Drawing | null> {
  const panes = panesOf(sheet, over);
  const overscan = panes.length === 1 ? over.overscan : 0;
  const maps = await Promise.all(
    panes.map(({ viewport }) => loadBaseMap(atlas, { ...viewport, overscan }, look.theme)),
  );
  if (!maps.some(Boolean)) return null;
  return [
    ...panes.map((pane, index) => {
      const map = maps[index];
      return inPane(pane, map ? mapRoutes(pane, map, look) : inkRoutes(pane, look));
    }),
    { marks: drawFrames(sheet, over, look) },
  ];
}

function* mapRoutes(pane: Pane, { ground, labels }: BaseMap, { theme }: Look): Drawing {
  const { panel, rect, viewport } = pane;
  const { strokeWidth, opacity } = penFor(pane);
  // The rarer types go on top, or the commonest would bury them.
  const routes = Array.from(groupBy(panel.cluster.routes, ({ workout }) => workout.type).values())
    .sort((a, b) => b.length - a.length)
    .flat()
    .map(({ outline, workout }) => ({ outline, type: workout.type }));

  yield* ground;
  yield* drawColouredRoutes(routes, viewport, theme, {
    strokeWidth: strokeWidth * 1.25,
    opacity: Math.min(1, opacity * 1.7),
  });
  if (Math.min(rect.width, rect.height) >= LABELLED_SIDE) yield* labels;
}
