import { type Pictogram, PICTOGRAMS, routePath, tornPaperPath } from "@route-receipt/receipt";
import { circlePath, type Mark, type Rect, type Size } from "@route-receipt/wall";
import type { WorkoutType } from "@route-receipt/workout";

import type { Outlines, Sketch } from "../domain/model";
import { MEASURES } from "../slips/stationery";

const PICTOGRAM_GRID = 24;
const LARGEST_MARK = 44;
/** Keeps one long, thin route from dwarfing its neighbours. */
const MOST_STRETCH = 1.35;

const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** The grid whose cells hold the largest squares, with rows as even as can be and centred. */
function cellsFor(count: number, { width, height }: Size): Rect[] {
  const sideWith = (rows: number): number =>
    Math.min(width / Math.ceil(count / rows), height / rows);
  let rows = 1;
  for (let more = 2; more <= count; more++) if (sideWith(more) > sideWith(rows)) rows = more;

  const cell = { width: width / Math.ceil(count / rows), height: height / rows };
  return Array.from({ length: rows }, (_, row) => {
    const length = Math.ceil((count - row) / rows);
    const left = (width - length * cell.width) / 2;
    return Array.from({ length }, (_, place) => ({
      ...cell,
      x: left + place * cell.width,
      y: row * cell.height,
    }));
  }).flat();
}

function drawMark(type: WorkoutType, cell: Rect, ink: string): Mark {
  const { lines, head }: Pictogram = PICTOGRAMS[type];
  const side = Math.min(LARGEST_MARK, 0.66 * Math.min(cell.width, cell.height));
  return {
    x: cell.x + (cell.width - side) / 2,
    y: cell.y + (cell.height - side) / 2,
    scale: side / PICTOGRAM_GRID,
    marks: [
      { d: lines.map((line) => `M${line.join(" ")}`).join(""), stroke: ink, strokeWidth: 2.1 },
      { d: head ? circlePath(...head) : "", fill: ink },
    ],
  };
}

/** Each route fills a cell of its own, in a line that thins as the cells shrink. */
export function drawSketches(
  sketches: readonly Sketch[],
  size: Size,
  outlines: Outlines,
  ink: string,
): Mark[] {
  return cellsFor(sketches.length, size).map((cell, index) => {
    const { type, routeKey } = sketches[index];
    const outline = routeKey && outlines.get(routeKey);
    if (!outline) return drawMark(type, cell, ink);

    const side = Math.min(cell.width, cell.height);
    const strokeWidth = clamp(0.7 + side / 55, 1, 2.2);
    const inset = sketches.length > 1 ? clamp(side / 10, 2, 5) : 3;
    const [width, height] = [cell.width, cell.height].map(
      (length) => Math.min(length, MOST_STRETCH * side) - 2 * inset,
    );
    const box = {
      x: cell.x + (cell.width - width) / 2,
      y: cell.y + (cell.height - height) / 2,
      width,
      height,
    };
    return { d: routePath(outline, box), stroke: ink, strokeWidth };
  });
}

/** A sheet whose torn lower edge ends at `bottomY`, and whose top is out of sight. */
export function drawTornSheet(
  bottomY: number,
  paper: string,
  width: number = MEASURES.tearWidth,
): Mark {
  const hidden = 2 * MEASURES.tearHeight;
  const d = tornPaperPath({ width, height: bottomY + hidden, seed: "widget", toothWidth: 8.5 });
  return { y: -hidden, marks: [{ d, fill: paper }] };
}
