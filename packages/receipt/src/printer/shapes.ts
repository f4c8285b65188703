// Path data that lies on whole dots, so that a 1-bit printer gets exactly the same picture.
import { contourPath, contoursOf } from "../type/contours";

export type Box = { x: number; y: number; width: number; height: number };

/** x0, y0, x1, y1… */
export type Polyline = readonly number[];

export function rectPath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function framePath({ x, y, width, height }: Box, weight: number): string {
  const inside = `v${height - 2 * weight}h${width - 2 * weight}v${2 * weight - height}z`;
  return `${rectPath(x, y, width, height)}m${weight} ${weight}${inside}`;
}

const discs = new Map<string, string>();

/** A ring, if it is given a hole. */
export function discPath(x: number, y: number, radius: number, holeRadius = 0): string {
  const key = `${radius} ${holeRadius}`;
  let path = discs.get(key);
  if (path === undefined) {
    const contours = contoursOf(2 * radius, 2 * radius, (column, row) => {
      const squared = (column + 0.5 - radius) ** 2 + (row + 0.5 - radius) ** 2;
      return squared <= radius ** 2 && squared >= holeRadius ** 2;
    });
    path = contourPath(contours, 0, { wide: 1, tall: 1 });
    discs.set(key, path);
  }
  return `M${x - radius} ${y - radius}${path}`;
}

const REMEMBERED_REACH = 64;
const flights = new Map<number, string>();

function flightOfStairs(dx: number, dy: number): string {
  const isShallow = Math.abs(dx) >= Math.abs(dy);
  const [run, rise] = isShallow ? [dx, dy] : [dy, dx];
  const [tread, riser] = isShallow ? ["h", `v${Math.sign(rise)}`] : ["v", `h${Math.sign(rise)}`];
  const steps = Math.abs(rise);
  let path = "";
  let done = 0;
  for (let step = 0; step < steps; step++) {
    const reached = Math.round((run * (step + 0.5)) / steps);
    path += reached === done ? riser : tread + (reached - done) + riser;
    done = reached;
  }
  return run === done && steps > 0 ? path : path + tread + (run - done);
}

/** A straight line as the head prints it: in steps of one dot. Relative path data, to stroke. */
export function stairs(dx: number, dy: number): string {
  const reach = REMEMBERED_REACH;
  if (dx > reach || dx < -reach || dy > reach || dy < -reach) return flightOfStairs(dx, dy);
  const key = dx * 4 * reach + dy;
  let path = flights.get(key);
  if (path === undefined) flights.set(key, (path = flightOfStairs(dx, dy)));
  return path;
}

export function polylinePath(points: Polyline): string {
  let x = Math.round(points[0]);
  let y = Math.round(points[1]);
  let path = `M${x} ${y}`;
  for (let i = 2; i < points.length; i += 2) {
    const nextX = Math.round(points[i]);
    const nextY = Math.round(points[i + 1]);
    path += stairs(nextX - x, nextY - y);
    x = nextX;
    y = nextY;
  }
  return path;
}

export function circlePolyline(x: number, y: number, radius: number): Polyline {
  const corners = 4 * Math.ceil(3 + radius / 8);
  const points: number[] = [];
  for (let corner = 0; corner <= corners; corner++) {
    const angle = (2 * Math.PI * corner) / corners;
    points.push(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
  }
  return points;
}

/** The side of one square of dither. A dither is strokes this wide, dashed at this length. */
export const DITHER_DOTS = 2;

/** Every other square, or with `light`, half as many again. */
export function ditherPath({ x, y, width, height }: Box, tone: "mid" | "light" = "mid"): string {
  const pitch = tone === "mid" ? DITHER_DOTS : 2 * DITHER_DOTS;
  let path = "";
  for (let row = 0; row * pitch + DITHER_DOTS <= height; row++) {
    const indent = (row % 2) * DITHER_DOTS;
    if (width > indent) path += `M${x + indent} ${y + row * pitch + 1}h${width - indent}`;
  }
  return path;
}
