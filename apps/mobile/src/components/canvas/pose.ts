import {
  type Camera,
  CLOSEST_SCALE,
  type Point,
  type Size,
  type Viewport,
} from "@route-receipt/wall";
import { type Bounds, WORLD_UNITS } from "@route-receipt/workout";

/**
 * A camera as the UI thread holds it. `span` is world units per point, the inverse of scale:
 * animated in a straight line along with the middle, it keeps the point being zoomed on still.
 */
export type Pose = Point & { span: number };

/** The scales that a camera may take, and where its middle may go. */
export type Roam = { minScale: number; maxScale: number; bounds: Bounds };

export const WORLD_ROAM: Roam = {
  minScale: 512 / WORLD_UNITS,
  maxScale: CLOSEST_SCALE,
  bounds: { minX: -Infinity, minY: 0, maxX: Infinity, maxY: WORLD_UNITS },
};

export function poseOf({ x, y, scale }: Camera): Pose {
  return { x, y, span: 1 / scale };
}

export function cameraOf({ x, y, span }: Pose): Camera {
  return { x, y, scale: 1 / span };
}

/** Keeps the picture inside the bounds, or centred on them where it is the larger. */
function confine({ x, y, span }: Pose, size: Size, { bounds }: Roam): Pose {
  "worklet";
  const within = (middle: number, min: number, max: number, reach: number): number =>
    max - min < 2 * reach ? (min + max) / 2 : Math.max(min + reach, Math.min(max - reach, middle));
  return {
    x: within(x, bounds.minX, bounds.maxX, (span * size.width) / 2),
    y: within(y, bounds.minY, bounds.maxY, (span * size.height) / 2),
    span,
  };
}

export function dragged({ x, y, span }: Pose, by: Point, size: Size, roam: Roam): Pose {
  "worklet";
  return confine({ x: x - by.x * span, y: y - by.y * span, span }, size, roam);
}

export function zoomed(pose: Pose, factor: number, about: Point, size: Size, roam: Roam): Pose {
  "worklet";
  const span = Math.max(1 / roam.maxScale, Math.min(1 / roam.minScale, pose.span / factor));
  const x = pose.x + (about.x - size.width / 2) * (pose.span - span);
  const y = pose.y + (about.y - size.height / 2) * (pose.span - span);
  return confine({ x, y, span }, size, roam);
}

/** Where a picture that was painted for one viewport belongs under another pose. */
export function placeUnder(painted: Viewport, pose: Pose, size: Size): Point & { scale: number } {
  "worklet";
  const scale = 1 / (pose.span * painted.scale);
  return {
    x: (painted.x - pose.x) / pose.span + (size.width - painted.width * scale) / 2,
    y: (painted.y - pose.y) / pose.span + (size.height - painted.height * scale) / 2,
    scale,
  };
}
