import type { Bounds, Outline } from "@route-receipt/workout";

import { type Point, type Rect, toWorld, type Viewport } from "./camera";
import { shiftIntoSight } from "./drawing/trace";
import type { Cluster } from "./layout/clusters";
import { panesOf, type Sheet } from "./layout/sheet";
import type { WallRoute } from "./routes";

/** Half of a 44-point touch target. */
const REACH = 22;
/** A route this much farther from the finger than the nearest one was not the one meant. */
const DOUBT = 5;

/** The routes that a tap may have meant, newest first. */
export function routesAt(sheet: Sheet, over: Viewport, tap: Point): WallRoute[] {
  const pane = panesOf(sheet, over).find(({ rect }) => contains(rect, tap));
  if (!pane) return [];
  const { rect, viewport, panel } = pane;
  const finger = toWorld(viewport, { x: tap.x - rect.x, y: tap.y - rect.y });

  let reach = REACH / viewport.scale;
  const near: { route: WallRoute; distance: number }[] = [];
  for (const route of panel.cluster.routes) {
    const distance = distanceWithin(route.outline, finger, reach);
    if (distance > reach) continue;
    near.push({ route, distance });
    reach = Math.min(reach, distance + DOUBT / viewport.scale);
  }
  return near
    .filter(({ distance }) => distance <= reach)
    .map(({ route }) => route)
    .sort((a, b) => b.workout.startMs - a.workout.startMs);
}

export function captionAt({ panels }: Sheet, over: Viewport, tap: Point): Cluster | null {
  const onSheet = toWorld(over, tap);
  return panels.find(({ caption }) => caption && contains(caption, onSheet))?.cluster ?? null;
}

function contains({ x, y, width, height }: Rect, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** The distance from a point to a route, or something over `reach` if it is farther than that. */
function distanceWithin(
  { xy, segmentStarts, bounds }: Outline,
  point: Point,
  reach: number,
): number {
  const around: Bounds = {
    minX: point.x - reach,
    minY: point.y - reach,
    maxX: point.x + reach,
    maxY: point.y + reach,
  };
  const shift = shiftIntoSight(bounds, around);
  if (shift === null) return Infinity;

  const x = Math.round(point.x - shift),
    y = Math.round(point.y);
  const box = Math.ceil(reach);
  let nearestSquared = Infinity;
  for (let i = 2; i < xy.length; i += 2) {
    const fromX = xy[i - 2] - x,
      toX = xy[i] - x;
    if (fromX > box ? toX > box : fromX < -box && toX < -box) continue;
    const fromY = xy[i - 1] - y,
      toY = xy[i + 1] - y;
    if (fromY > box ? toY > box : fromY < -box && toY < -box) continue;
    if (segmentStarts.length > 1 && segmentStarts.includes(i / 2)) continue;

    const edgeX = toX - fromX,
      edgeY = toY - fromY;
    const along = -(fromX * edgeX + fromY * edgeY) / (edgeX * edgeX + edgeY * edgeY || 1);
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const offX = fromX + share * edgeX,
      offY = fromY + share * edgeY;
    if (offX * offX + offY * offY < nearestSquared) nearestSquared = offX * offX + offY * offY;
  }
  return Math.sqrt(nearestSquared);
}
