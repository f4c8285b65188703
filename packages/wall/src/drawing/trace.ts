import type { Bounds, Outline } from "@route-receipt/workout";

import { type Viewport, visibleBounds, wrapShift } from "../camera";

/** Path data is rounded to this fraction of a point, which is under a pixel at print size. */
export const TICKS_PER_POINT = 20;

/** Strokes that end this far outside the picture do not reach into it. */
const BLEED = 8;

// Printing a fraction is the dearest step without a JIT, so short steps are printed once.
const SHORT_STEP = 2048;
const printedSteps = new Array<string | undefined>(2 * SHORT_STEP).fill(undefined);

/** A number of ticks as path data, with its separator in front. */
export function printTicks(ticks: number): string {
  return ticks < -SHORT_STEP || ticks >= SHORT_STEP
    ? ` ${ticks / TICKS_PER_POINT}`
    : (printedSteps[ticks + SHORT_STEP] ??= ` ${ticks / TICKS_PER_POINT}`);
}

/** The shift that brings these bounds round the world into sight, or null if they are out of it. */
export function shiftIntoSight(bounds: Bounds, sight: Bounds): number | null {
  if (bounds.maxY < sight.minY || bounds.minY > sight.maxY) return null;
  const shift = wrapShift((bounds.minX + bounds.maxX) / 2, (sight.minX + sight.maxX) / 2);
  return bounds.maxX + shift < sight.minX || bounds.minX + shift > sight.maxX ? null : shift;
}

/**
 * Path data for the part of a route that is in sight; empty if none is.
 * Vertices within `grain` points of the last one drawn are left out.
 */
export function traceOutline(outline: Outline, viewport: Viewport, grain = 0.5): string {
  const sight = visibleBounds(viewport, BLEED);
  const shift = shiftIntoSight(outline.bounds, sight);
  if (shift === null) return "";

  const { xy, segmentStarts } = outline;
  const ticksPerUnit = viewport.scale * TICKS_PER_POINT;
  const originX = viewport.x - shift - viewport.width / 2 / viewport.scale;
  const originY = viewport.y - viewport.height / 2 / viewport.scale;
  const west = sight.minX - shift,
    east = sight.maxX - shift,
    north = sight.minY,
    south = sight.maxY;
  const reach = Math.floor(grain / viewport.scale);
  let data = "";

  for (let segment = 0; segment < segmentStarts.length; segment++) {
    const first = 2 * segmentStarts[segment];
    const last =
      (segment + 1 < segmentStarts.length ? 2 * segmentStarts[segment + 1] : xy.length) - 2;
    let fromX = xy[first],
      fromY = xy[first + 1];
    let isPenDown = false,
      penX = 0,
      penY = 0;
    for (let i = first + 2; i <= last; i += 2) {
      const x = xy[i],
        y = xy[i + 1];
      const dx = x - fromX,
        dy = y - fromY;
      if (dx < reach && -dx < reach && dy < reach && -dy < reach && i < last) continue;

      if (
        (x < west && fromX < west) ||
        (x > east && fromX > east) ||
        (y < north && fromY < north) ||
        (y > south && fromY > south)
      ) {
        isPenDown = false;
      } else {
        if (!isPenDown) {
          penX = ((fromX - originX) * ticksPerUnit) | 0;
          penY = ((fromY - originY) * ticksPerUnit) | 0;
          data += `M${printTicks(penX)}${printTicks(penY)}l`;
          isPenDown = true;
        }
        const tickX = ((x - originX) * ticksPerUnit) | 0,
          tickY = ((y - originY) * ticksPerUnit) | 0;
        data += printTicks(tickX - penX) + printTicks(tickY - penY);
        penX = tickX;
        penY = tickY;
      }
      fromX = x;
      fromY = y;
    }
  }
  return data;
}
