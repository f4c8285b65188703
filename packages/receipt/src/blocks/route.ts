import type { Outline } from "@route-receipt/workout";

import type { Roll } from "../printer/roll";
import { fitRoute, type FittedRoute, steppedRoutePath } from "../printer/route";
import { type Box, discPath, framePath, rectPath } from "../printer/shapes";
import { FONTS } from "../type/fonts";
import type { ReceiptWording } from "../wording";

/** Room around a route for its stroke and its marks. */
export const ROUTE_MARGIN = 14;
const SHORTEST_ROUTE_BOX = 90;
const MARKS_APART = 22;
const MARK_INTERVALS = [1, 5, 10, 50];
const MOST_MARKS = 22;

export function insetBox({ x, y, width, height }: Box, margin: number): Box {
  return { x: x + margin, y: y + margin, width: width - 2 * margin, height: height - 2 * margin };
}

/** The height that a route needs at this width, so that a wide one leaves no gap. */
export function routeHeight({ bounds }: Outline, width: number, tallest: number): number {
  const proportion = (bounds.maxY - bounds.minY) / (bounds.maxX - bounds.minX || 1);
  const natural = (width - 2 * ROUTE_MARGIN) * proportion + 2 * ROUTE_MARGIN;
  return Math.round(Math.min(tallest, Math.max(SHORTEST_ROUTE_BOX, natural)));
}

export function routeLine(roll: Roll, outline: Outline, box: Box, weight: number): FittedRoute {
  const route = fitRoute(outline, box, weight > 2 ? 4 : 3);
  roll.trace(steppedRoutePath(route, box), weight);
  return route;
}

function startMark(roll: Roll, x: number, y: number): void {
  roll.fill(discPath(x, y, 12), "cleared");
  roll.fill(discPath(x, y, 9, 5), "overprint");
}

function finishMark(roll: Roll, x: number, y: number): void {
  roll.fill(rectPath(x - 11, y - 11, 22, 22), "cleared");
  const frame = framePath({ x: x - 8, y: y - 8, width: 16, height: 16 }, 2);
  roll.fill(frame + rectPath(x - 6, y - 6, 6, 6) + rectPath(x, y, 6, 6), "overprint");
}

type Ends = "hidden" | "together" | "apart";

/** Marks start and finish, unless a privacy zone cut the route. A loop gets one mark for both. */
function endMarks(roll: Roll, outline: Outline, { segments }: FittedRoute): Ends {
  if (outline.masked) return "hidden";
  const [startX, startY] = segments[0].slice(0, 2).map(Math.round);
  const [finishX, finishY] = segments[segments.length - 1].slice(-2).map(Math.round);
  startMark(roll, startX, startY);
  if (Math.max(Math.abs(finishX - startX), Math.abs(finishY - startY)) < MARKS_APART)
    return "together";
  finishMark(roll, finishX, finishY);
  return "apart";
}

/** A stop at every kilometre or mile, or at every fifth or tenth of a long route. */
export function distanceMarks(roll: Roll, { segments }: FittedRoute, distance: number): void {
  const every = MARK_INTERVALS.find((interval) => distance / interval <= MOST_MARKS);
  const edges = segments.flatMap((points) =>
    Array.from({ length: points.length / 2 - 1 }, (_, index) => {
      const [x, y, toX, toY] = points.slice(2 * index, 2 * index + 4);
      return { x, y, dx: toX - x, dy: toY - y, length: Math.hypot(toX - x, toY - y) };
    }),
  );
  const total = edges.reduce((sum, { length }) => sum + length, 0);
  if (!every || total === 0) return;

  const pitch = (total * every) / distance;
  const marked = [segments[0].slice(0, 2), segments[segments.length - 1].slice(-2)];
  let ahead = pitch;
  for (const { x, y, dx, dy, length } of edges) {
    for (; ahead < length; ahead += pitch) {
      const [markX, markY] = [x + (dx * ahead) / length, y + (dy * ahead) / length].map(Math.round);
      if (
        marked.some(([otherX, otherY]) => Math.hypot(otherX - markX, otherY - markY) < MARKS_APART)
      )
        continue;
      marked.push([markX, markY]);
      roll.fill(discPath(markX, markY, 7), "heavy");
      roll.fill(discPath(markX, markY, 3), "cleared");
    }
    ahead -= length;
  }
}

export function routeKey(roll: Roll, ends: Ends, { pictures }: ReceiptWording): void {
  if (ends === "hidden") return;
  const keys =
    ends === "together"
      ? [{ mark: startMark, text: `${pictures.start}/${pictures.finish}` }]
      : [
          { mark: startMark, text: pictures.start },
          { mark: finishMark, text: pictures.finish },
        ];
  const widths = keys.map(({ text }) => FONTS.label.widthOf(text) + 50);
  const y = roll.take(30).y + 16;
  let x = roll.middle - (widths.reduce((sum, width) => sum + width) >> 1) + 22;
  keys.forEach(({ mark, text }, index) => {
    mark(roll, x, y);
    roll.write(text, x + 16, y - 6, FONTS.label);
    x += widths[index];
  });
}

/** The route with its ends marked, inside a box that the caller has taken. */
export function routeIn(
  roll: Roll,
  outline: Outline,
  box: Box,
  weight: number,
  words: ReceiptWording,
): FittedRoute & { ends: Ends } {
  const route = routeLine(roll, outline, insetBox(box, ROUTE_MARGIN), weight);
  roll.say(words.pictures.route);
  return { ...route, ends: endMarks(roll, outline, route) };
}
