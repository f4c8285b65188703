import {
  type Camera,
  circlePath,
  type Drawing,
  fitCamera,
  type Point,
  type Size,
  toScreen,
  type TypedOutline,
  type Viewport,
  wrapShift,
} from "@route-receipt/wall";
import {
  type Bounds,
  type Circle,
  metresPerWorldUnit,
  type Position,
  WORLD_UNITS,
  worldX,
  worldY,
} from "@route-receipt/workout";

/** What a map shows over its tiles. */
export type Scene = {
  routes?: readonly TypedOutline[];
  circles?: readonly (Circle & { selected?: boolean })[];
  markers?: readonly Position[];
  /** A live dot, which the map follows until the user moves it. */
  position?: Position | null;
  /** The same dot, which the map does not follow. */
  stillPosition?: Position | null;
};

type SceneColours = { accent: string; live: string; casing: string };

/** A bare point is shown with this much ground around it. */
const SURROUNDINGS_M = 400;
const PADDING = 40;
const PEOPLED_WORLD: Camera = { x: worldX(10), y: worldY(25), scale: 512 / WORLD_UNITS };
/** The live dot roams this share of the picture from its middle before the map catches up. */
const FOLLOW_SLACK = 0.2;

export function pointOf({ lat, lon }: Position, nearX: number): Point {
  return { x: worldX(lon) + wrapShift(worldX(lon), nearX), y: worldY(lat) };
}

export function boundsAround(place: Position & { radiusM?: number }): Bounds {
  const reach = Math.max(SURROUNDINGS_M, place.radiusM ?? 0) / metresPerWorldUnit(place.lat);
  const [x, y] = [worldX(place.lon), worldY(place.lat)];
  return { minX: x - reach, minY: y - reach, maxX: x + reach, maxY: y + reach };
}

/** Null for an empty scene. One that spans the date line runs on past the world's edge. */
export function boundsOfScene({
  routes = [],
  circles = [],
  markers = [],
  position,
}: Scene): Bounds | null {
  const boxes = [
    ...routes.map(({ outline }) => outline.bounds),
    ...[...circles, ...markers, ...(position ? [position] : [])].map(boundsAround),
  ];
  if (boxes.length === 0) return null;
  return boxes.reduce((all, box) => {
    const shift = wrapShift(box.minX, all.minX);
    return {
      minX: Math.min(all.minX, box.minX + shift),
      minY: Math.min(all.minY, box.minY),
      maxX: Math.max(all.maxX, box.maxX + shift),
      maxY: Math.max(all.maxY, box.maxY),
    };
  });
}

/** Takes the short way round the world from `nearX`. */
export function cameraOn(bounds: Bounds | null, size: Size, nearX?: number): Camera {
  if (!bounds) return PEOPLED_WORLD;
  const camera = fitCamera(bounds, size, PADDING);
  return { ...camera, x: camera.x + wrapShift(camera.x, nearX ?? camera.x) };
}

/** Moving the camera repaints the tiles, which is too dear to do for every fix. */
export function hasStrayed(position: Position, viewport: Viewport): boolean {
  const { x, y } = toScreen(viewport, pointOf(position, viewport.x));
  return (
    Math.max(Math.abs(x / viewport.width - 0.5), Math.abs(y / viewport.height - 0.5)) > FOLLOW_SLACK
  );
}

/** Everything but the routes. */
export function* drawPins(
  { circles = [], markers = [], position }: Scene,
  viewport: Viewport,
  colours: SceneColours,
): Drawing {
  const { accent, live, casing } = colours;
  const disc = (place: Position, radius: number): string => {
    const { x, y } = toScreen(viewport, pointOf(place, viewport.x));
    return circlePath(x, y, radius);
  };

  for (const circle of circles) {
    const d = disc(circle, (circle.radiusM / metresPerWorldUnit(circle.lat)) * viewport.scale);
    yield { d, fill: accent, opacity: circle.selected ? 0.22 : 0.12 };
    yield { d, stroke: accent, strokeWidth: circle.selected ? 2.5 : 1.25 };
    yield { d: disc(circle, 2.5), fill: accent };
  }
  for (const marker of markers)
    yield { d: disc(marker, 5.5), fill: accent, stroke: casing, strokeWidth: 2 };
  if (position) {
    yield { d: disc(position, 16), fill: live, opacity: 0.2 };
    yield { d: disc(position, 7), fill: live, stroke: casing, strokeWidth: 2.5 };
  }
}
