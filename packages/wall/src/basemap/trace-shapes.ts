import { type Viewport, visibleBounds } from "../camera";
import type { Shape } from "./tile";
import { printTicks, TICKS_PER_POINT } from "../drawing/trace";

type Tracing = {
  viewport: Viewport;
  isArea: boolean;
  /** How far to either side of a corner it is rounded off, in points. */
  rounding: number;
};

/** The widest stroke reaches less far than this, in points. */
const BLEED = 16;
/** Vertices nearer than this to the last one drawn are left out, in points. */
const GRAIN = 0.6;
const CHUNK_CHARACTERS = 16_000;

/** Path data for the shapes in sight, in pieces that are each quick to paint. */
export function* traceShapes(shapes: readonly Shape[], tracing: Tracing): Generator<string> {
  const { viewport, isArea, rounding } = tracing;
  const {
    minX: west,
    maxX: east,
    minY: north,
    maxY: south,
  } = visibleBounds(viewport, BLEED + rounding);
  const ticksPerUnit = viewport.scale * TICKS_PER_POINT;
  const originX = viewport.x - viewport.width / 2 / viewport.scale;
  const originY = viewport.y - viewport.height / 2 / viewport.scale;
  const reach = GRAIN / viewport.scale;
  let data = "";

  for (const { xy, minX, minY, maxX, maxY, isHole } of shapes) {
    if (maxX < west || minX > east || maxY < north || minY > south) continue;
    if (isArea && maxX - minX < 2 * reach && maxY - minY < 2 * reach) continue;
    if (data.length > CHUNK_CHARACTERS && !isHole) {
      yield data;
      data = "";
    }

    const ticks: number[] = [];
    let lastX = Infinity,
      lastY = Infinity;
    for (let i = 0, end = xy.length - 2; i <= end; i += 2) {
      const x = xy[i],
        y = xy[i + 1];
      if (i > 0 && i < end) {
        const isNear =
          x - lastX < reach && lastX - x < reach && y - lastY < reach && lastY - y < reach;
        // Where a tile was cut, two edges can lie on one straight line. Tilting one would open a sliver.
        if (isNear && xy[i + 2] !== x && xy[i + 3] !== y) continue;
        // A short cut that stays beyond one edge changes nothing in sight, and keeps an area closed.
        if (
          (x < west && lastX < west && xy[i + 2] < west) ||
          (x > east && lastX > east && xy[i + 2] > east) ||
          (y < north && lastY < north && xy[i + 3] < north) ||
          (y > south && lastY > south && xy[i + 3] > south)
        )
          continue;
      }
      ticks.push(((x - originX) * ticksPerUnit) | 0, ((y - originY) * ticksPerUnit) | 0);
      lastX = x;
      lastY = y;
    }
    if (ticks.length < 4) continue;
    data += rounding > 1 ? printRounded(ticks, rounding * TICKS_PER_POINT) : printSharp(ticks);
    if (isArea) data += "z";
  }
  if (data) yield data;
}

function printSharp(ticks: readonly number[]): string {
  let data = `M${printTicks(ticks[0])}${printTicks(ticks[1])}l`;
  for (let i = 2; i < ticks.length; i++) data += printTicks(ticks[i] - ticks[i - 2]);
  return data;
}

/** A simplified shore, much enlarged, reads as a shore again once its corners are curves. */
function printRounded(ticks: readonly number[], radius: number): string {
  let penX = ticks[0],
    penY = ticks[1];
  let data = `M${printTicks(penX)}${printTicks(penY)}`;

  for (let i = 2; i < ticks.length; i += 2) {
    const cornerX = ticks[i - 2],
      cornerY = ticks[i - 1];
    const dx = ticks[i] - cornerX,
      dy = ticks[i + 1] - cornerY;
    const share = Math.min(0.5, radius / Math.sqrt(dx * dx + dy * dy));
    const curveEndX = (cornerX + dx * share) | 0,
      curveEndY = (cornerY + dy * share) | 0;
    data += `q${printTicks(cornerX - penX)}${printTicks(cornerY - penY)}`;
    data += printTicks(curveEndX - penX) + printTicks(curveEndY - penY);

    const straight = i + 2 < ticks.length ? 1 - share : 1;
    penX = (cornerX + dx * straight) | 0;
    penY = (cornerY + dy * straight) | 0;
    if (straight > share) data += `l${printTicks(penX - curveEndX)}${printTicks(penY - curveEndY)}`;
  }
  return data;
}
