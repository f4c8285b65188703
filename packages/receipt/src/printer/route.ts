import { type Outline, outlineSegments } from "@route-receipt/workout";

import { type Box, type Polyline, stairs } from "./shapes";

export type FittedRoute = { segments: Polyline[]; dotsPerWorldUnit: number };

/** Centred and in true proportion, without the vertices that are closer than `spacing`. */
export function fitRoute(outline: Outline, box: Box, spacing: number): FittedRoute {
  const { xy, bounds } = outline;
  const spanX = bounds.maxX - bounds.minX;
  const spanY = bounds.maxY - bounds.minY;
  const scale = Math.min(box.width / (spanX || 1), box.height / (spanY || 1));
  const left = box.x + (box.width - spanX * scale) / 2 - bounds.minX * scale;
  const top = box.y + (box.height - spanY * scale) / 2 - bounds.minY * scale;
  const gap = spacing / scale;

  const segments = outlineSegments(outline).map(({ from, to }) => {
    const points: number[] = [];
    let lastX = Infinity;
    let lastY = Infinity;
    for (let i = 2 * from, last = 2 * to - 2; i <= last; i += 2) {
      const dx = xy[i] - lastX;
      const dy = xy[i + 1] - lastY;
      if (i < last && dx < gap && dx > -gap && dy < gap && dy > -gap) continue;
      lastX = xy[i];
      lastY = xy[i + 1];
      points.push(left + lastX * scale, top + lastY * scale);
    }
    return points;
  });
  return { segments, dotsPerWorldUnit: scale };
}

/** A route fitted to a box at any size, as smooth path data to stroke. */
export function routePath(outline: Outline, box: Box): string {
  const spacing = Math.max(box.width, box.height) / 200;
  return fitRoute(outline, box, spacing)
    .segments.map((points) => `M${points.map((value) => value.toFixed(1)).join(" ")}`)
    .join("");
}

/**
 * A route in steps of one dot. An edge that would add no ink is left out, so that a hundred laps of
 * a track make a path little longer than one.
 */
export function steppedRoutePath({ segments }: FittedRoute, box: Box): string {
  // Each cell is two dots square.
  const stride = (box.width >> 1) + 2;
  const inked = new Uint8Array(stride * ((box.height >> 1) + 2));
  let path = "";
  for (const points of segments) {
    let x = (points[0] + 0.5) | 0;
    let y = (points[1] + 0.5) | 0;
    let isPenDown = false;
    for (let i = 2; i < points.length; i += 2) {
      const dx = ((points[i] + 0.5) | 0) - x;
      const dy = ((points[i + 1] + 0.5) | 0) - y;
      const samples = (((dx < 0 ? -dx : dx) + (dy < 0 ? -dy : dy)) >> 1) + 1;
      let addsInk = false;
      for (let sample = 1; sample <= samples; sample++) {
        const share = sample / samples;
        const cell = ((y - box.y + dy * share) >> 1) * stride + ((x - box.x + dx * share) >> 1);
        if (inked[cell] === 0) addsInk = true;
        inked[cell] = 1;
      }
      if (addsInk) path += isPenDown ? stairs(dx, dy) : `M${x} ${y}${stairs(dx, dy)}`;
      isPenDown = addsInk;
      x += dx;
      y += dy;
    }
  }
  return path;
}
