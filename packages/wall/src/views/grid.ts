import {
  groupBy,
  metresPerWorldUnit,
  type Outline,
  positionAt,
  printDate,
} from "@route-receipt/workout";

import { middleOf, type Rect } from "../camera";
import { traceOutline } from "../drawing/trace";
import { quantile } from "../layout/framing";
import type { WallRoute } from "../routes";

export const GRID_GROUPINGS = ["month", "year", "none"] as const;
export const GRID_ORDERS = ["newest", "oldest", "longest", "shortest"] as const;
export const GRID_SCALES = ["fitted", "common"] as const;

export type GridOptions = {
  grouping: (typeof GRID_GROUPINGS)[number];
  order: (typeof GRID_ORDERS)[number];
  scale: (typeof GRID_SCALES)[number];
};

export const DEFAULT_GRID: GridOptions = { grouping: "month", order: "newest", scale: "fitted" };

/** `title` is null when the routes are not grouped. */
export type GridSection = { title: string | null; routes: WallRoute[] };

const GROUPINGS = {
  month: { keyLength: "YYYY-MM".length, pattern: "MMMM YYYY" },
  year: { keyLength: "YYYY".length, pattern: "YYYY" },
} as const;

const ORDERS: Record<GridOptions["order"], (a: WallRoute, b: WallRoute) => number> = {
  newest: (a, b) => b.workout.startMs - a.workout.startMs,
  oldest: (a, b) => a.workout.startMs - b.workout.startMs,
  longest: (a, b) => (b.workout.distanceM ?? 0) - (a.workout.distanceM ?? 0),
  shortest: (a, b) => (a.workout.distanceM ?? 0) - (b.workout.distanceM ?? 0),
};

/** The common scale fits this share of the routes, so one long ride does not turn the rest to dots. */
const COMMON_SCALE_SHARE = 0.95;
const FINEST_GRAIN = 0.3;
const GRAINS_PER_CELL = 60;

/** Sections run by date, and the order applies inside each. */
export function gridSections(
  routes: readonly WallRoute[],
  { grouping, order }: GridOptions,
): GridSection[] {
  const ordered = [...routes].sort(ORDERS[order]);
  if (grouping === "none") return [{ title: null, routes: ordered }];
  const { keyLength, pattern } = GROUPINGS[grouping];
  const direction = order === "oldest" ? 1 : -1;
  return Array.from(groupBy(ordered, ({ workout }) => workout.localDate.slice(0, keyLength)))
    .sort(([a], [b]) => (a < b ? -direction : direction))
    .map(([, inSection]) => ({
      title: printDate(inSection[0].workout.localDate, pattern),
      routes: inSection,
    }));
}

/** The ground that every cell spans, or null where each route fills its own. */
export function cellSpanM(routes: readonly WallRoute[], { scale }: GridOptions): number | null {
  if (scale === "fitted" || routes.length === 0) return null;
  const spans = routes.map(({ outline }) => spanOf(outline) * metresPerUnitAt(outline));
  return quantile(spans, COMMON_SCALE_SHARE);
}

/** Path data for a route centred in a square cell. At a common scale, the largest overflow it. */
export function traceCell(outline: Outline, cell: Rect, spanM: number | null): string {
  const span = spanM === null ? spanOf(outline) : spanM / metresPerUnitAt(outline);
  const scale = cell.width / Math.max(1, span);
  const { x, y } = middleOf(outline.bounds);
  // A viewport that reaches from the origin to the cell's far corner puts the route in the cell.
  const viewport = {
    x: x - cell.x / 2 / scale,
    y: y - cell.y / 2 / scale,
    scale,
    width: cell.x + cell.width,
    height: cell.y + cell.height,
  };
  return traceOutline(outline, viewport, Math.max(FINEST_GRAIN, cell.width / GRAINS_PER_CELL));
}

function spanOf({ bounds }: Outline): number {
  return Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
}

function metresPerUnitAt({ bounds }: Outline): number {
  return metresPerWorldUnit(positionAt(bounds.minX, middleOf(bounds).y).lat);
}
