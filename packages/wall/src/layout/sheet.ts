import { type Bounds, WORLD_UNITS } from "@route-receipt/workout";

import { type Camera, type Rect, type Size, toScreen, toWorld, type Viewport } from "../camera";
import type { WallRoute } from "../routes";
import { type Cluster, clusterRoutes } from "./clusters";
import { frameRoutes } from "./framing";
import { shelve } from "./shelves";

export type Panel = {
  cluster: Cluster;
  picture: Rect;
  /** Null for a lone panel, which has no frame either: its picture runs on past the sheet. */
  caption: Rect | null;
  /** What the picture shows of the world. */
  camera: Camera;
};

/**
 * The composition that Line, Heat and Map share. A camera over a sheet counts in the sheet's own
 * points, so the three views pan and zoom alike whether they show one place or fifty.
 */
export type Sheet = Size & { panels: Panel[] };

/** The part of a panel that is on screen. */
export type Pane = {
  panel: Panel;
  rect: Rect;
  /** Over the world, for `rect`. */
  viewport: Viewport;
  /** How far the sheet is magnified. */
  zoom: number;
};

/** A home town gets the most room, and a holiday's one run still gets enough. */
const ROOM_EXPONENT = 0.65;
const EVEN_SHARE = 0.3;
const GUTTER = 10;
const CAPTION_HEIGHT = 32;
/** About 0.3 m to a point. */
export const CLOSEST_SCALE = 1 / 8;

/** `margin` is kept clear round a composition of several panels. */
export function composeSheet(routes: readonly WallRoute[], size: Size, margin = 0): Sheet {
  const clusters = clusterRoutes(routes);
  const { width, height } = size;
  if (clusters.length === 1) {
    const picture = { x: 0, y: 0, width, height };
    const camera = frameRoutes(routes, size);
    return { width, height, panels: [{ cluster: clusters[0], picture, caption: null, camera }] };
  }

  const gutter = GUTTER * Math.min(1, 4 / Math.sqrt(clusters.length));
  const claims = clusters.map((cluster) => cluster.routes.length ** ROOM_EXPONENT);
  const allowance = (EVEN_SHARE * claims.reduce((sum, claim) => sum + claim, 0)) / claims.length;
  const boxes = shelve(
    claims.map((claim) => claim + allowance),
    { width: width - 2 * margin + gutter, height: height - 2 * margin + gutter },
  );
  const panels = clusters.map((cluster, index): Panel => {
    const box = boxes[index];
    const captionHeight = Math.min(CAPTION_HEIGHT, 0.3 * box.height, 0.3 * box.width);
    const picture = {
      x: margin + box.x,
      y: margin + box.y,
      width: Math.max(1, box.width - gutter),
      height: Math.max(1, box.height - gutter - captionHeight),
    };
    const caption = { ...picture, y: picture.y + picture.height, height: captionHeight };
    return { cluster, picture, caption, camera: frameRoutes(cluster.routes, picture) };
  });
  return { width, height, panels };
}

/** Shows the whole sheet at its own size. */
export function wholeSheet({ width, height }: Size): Viewport {
  return { x: width / 2, y: height / 2, scale: 1, width, height };
}

/** How far a camera over the sheet may go. One place can be left to see the world round it. */
export function roamOf(sheet: Sheet): { minScale: number; maxScale: number; bounds: Bounds } {
  const scales = sheet.panels.map(({ camera }) => camera.scale);
  const maxScale = Math.max(2, CLOSEST_SCALE / Math.min(...scales));
  if (sheet.panels.length !== 1)
    return {
      minScale: 1,
      maxScale,
      bounds: { minX: 0, minY: 0, maxX: sheet.width, maxY: sheet.height },
    };

  const [{ camera }] = sheet.panels;
  const northEdge = toScreen({ ...sheet, ...camera }, { x: 0, y: 0 }).y;
  const worldSide = WORLD_UNITS * camera.scale;
  return {
    minScale: Math.min(1, Math.max(sheet.width, sheet.height) / worldSide),
    maxScale,
    bounds: { minX: -Infinity, minY: northEdge, maxX: Infinity, maxY: northEdge + worldSide },
  };
}

export function rectOnScreen(rect: Rect, over: Viewport): Rect {
  return {
    ...toScreen(over, rect),
    width: rect.width * over.scale,
    height: rect.height * over.scale,
  };
}

export function panesOf({ panels }: Sheet, over: Viewport): Pane[] {
  const screen = { x: 0, y: 0, width: over.width, height: over.height };
  return panels.flatMap((panel) => {
    const { picture, camera, caption } = panel;
    const rect = caption ? overlap(rectOnScreen(picture, over), screen) : screen;
    if (!rect) return [];
    const onSheet = toWorld(over, { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 });
    const middle = toWorld(
      { ...picture, ...camera },
      { x: onSheet.x - picture.x, y: onSheet.y - picture.y },
    );
    const viewport = { ...rect, ...middle, scale: camera.scale * over.scale };
    return [{ panel, rect, viewport, zoom: over.scale }];
  });
}

export function overlap(a: Rect, b: Rect): Rect | null {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}
