import { type Bounds, WORLD_UNITS } from "@route-receipt/workout";

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rect = Point & Size;

/** `x` and `y` are the world point in the middle of the picture; `scale` is screen points per world unit. */
export type Camera = Point & { scale: number };

/** A camera and the picture that it fills. */
export type Viewport = Camera &
  Size & {
    /** How much of each edge lies off the screen, in points. Labels keep out of it. */
    overscan?: number;
  };

export function toScreen({ x, y, scale, width, height }: Viewport, world: Point): Point {
  return { x: (world.x - x) * scale + width / 2, y: (world.y - y) * scale + height / 2 };
}

export function toWorld({ x, y, scale, width, height }: Viewport, screen: Point): Point {
  return { x: x + (screen.x - width / 2) / scale, y: y + (screen.y - height / 2) / scale };
}

/** `margin` is in screen points. */
export function visibleBounds({ x, y, scale, width, height }: Viewport, margin = 0): Bounds {
  const reachX = (width / 2 + margin) / scale;
  const reachY = (height / 2 + margin) / scale;
  return { minX: x - reachX, minY: y - reachY, maxX: x + reachX, maxY: y + reachY };
}

export function middleOf({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** `padding` is in screen points. */
export function fitCamera(bounds: Bounds, { width, height }: Size, padding = 0): Camera {
  const scale = Math.min(
    Math.max(1, width - 2 * padding) / Math.max(1, bounds.maxX - bounds.minX),
    Math.max(1, height - 2 * padding) / Math.max(1, bounds.maxY - bounds.minY),
  );
  return { ...middleOf(bounds), scale };
}

/** What to add to `x` to reach its copy nearest to `nearX`, the world being a cylinder. */
export function wrapShift(x: number, nearX: number): number {
  return WORLD_UNITS * Math.round((nearX - x) / WORLD_UNITS);
}
