import { metresPerWorldUnit, type Outline, positionAt } from "@route-receipt/workout";

import { type Point, type Viewport, visibleBounds } from "../camera";
import { shiftIntoSight } from "../drawing/trace";

/** A spot is two cells across: never under 3 points, and never narrower than a street's GPS scatter. */
const MIN_CELL_POINTS = 1.5;
const MIN_CELL_M = 10;
/** An edge is kept only if it reaches a speck of this size that no edge has reached before. */
const SPECK_POINTS = 0.5;
const MARGIN_CELLS = 3;

/**
 * Counts the workouts that pass each spot of a viewport, each at most once however long it stayed,
 * and keeps just enough of their edges to draw the streets. So the drawing grows with the picture,
 * not with the history.
 */
export class HeatField {
  /** x0, y0, x1, y1… in screen points. */
  readonly edges: number[] = [];
  /** In screen points. */
  readonly cell: number;

  private readonly viewport: Viewport;
  private readonly columns: number;
  private readonly rows: number;
  /** Where the cells begin on screen. They are fixed to the world, so panning changes no count. */
  private readonly origin: Point;
  /** At each corner of the grid: the workouts that entered any of the four cells round it. */
  private readonly counts: Uint16Array;
  private readonly lastVisitor: Uint16Array;
  private readonly specks: Uint8Array;
  private readonly speckColumns: number;
  private visitor = 0;

  constructor(viewport: Viewport) {
    const { x, y, scale, width, height } = viewport;
    // A whole degree, or the cells would change size with every pan to the north.
    const lat = Math.round(positionAt(x, y).lat);
    const cell = Math.max(MIN_CELL_POINTS, (MIN_CELL_M / metresPerWorldUnit(lat)) * scale);
    const gridStart = (edge: number): number =>
      (Math.floor(edge / cell) - MARGIN_CELLS) * cell - edge;
    this.viewport = viewport;
    this.cell = cell;
    this.origin = { x: gridStart(x * scale - width / 2), y: gridStart(y * scale - height / 2) };
    this.columns = Math.ceil(width / cell) + 2 * MARGIN_CELLS + 2;
    this.rows = Math.ceil(height / cell) + 2 * MARGIN_CELLS + 2;
    this.counts = new Uint16Array(this.columns * this.rows);
    this.lastVisitor = new Uint16Array(this.counts.length);
    this.speckColumns = Math.ceil((this.columns * cell) / SPECK_POINTS);
    this.specks = new Uint8Array(this.speckColumns * Math.ceil((this.rows * cell) / SPECK_POINTS));
  }

  add({ xy, segmentStarts, bounds }: Outline): void {
    const { viewport, cell, origin, columns, counts, lastVisitor, specks, speckColumns } = this;
    const shift = shiftIntoSight(bounds, visibleBounds(viewport, MARGIN_CELLS * cell));
    if (shift === null) return;

    // Everything below counts in cells.
    const visitor = ++this.visitor;
    const perUnit = viewport.scale / cell;
    const west = viewport.x - shift + (origin.x - viewport.width / 2) / viewport.scale;
    const north = viewport.y + (origin.y - viewport.height / 2) / viewport.scale;
    const right = columns - 1,
      bottom = this.rows - 1;
    const specksPerCell = cell / SPECK_POINTS;
    const grain = Math.floor((SPECK_POINTS * 2) / viewport.scale);
    let lastCorner = -1;

    for (let segment = 0; segment < segmentStarts.length; segment++) {
      const first = 2 * segmentStarts[segment];
      const last =
        (segment + 1 < segmentStarts.length ? 2 * segmentStarts[segment + 1] : xy.length) - 2;
      let keptX = xy[first],
        keptY = xy[first + 1];
      let toX = (keptX - west) * perUnit,
        toY = (keptY - north) * perUnit;
      for (let i = first + 2; i <= last; i += 2) {
        const gapX = xy[i] - keptX,
          gapY = xy[i + 1] - keptY;
        if (gapX < grain && -gapX < grain && gapY < grain && -gapY < grain && i < last) continue;
        keptX += gapX;
        keptY += gapY;
        const fromX = toX,
          fromY = toY;
        toX = (keptX - west) * perUnit;
        toY = (keptY - north) * perUnit;
        if (fromX < 0 ? toX < 0 : fromX >= right && toX >= right) continue;
        if (fromY < 0 ? toY < 0 : fromY >= bottom && toY >= bottom) continue;

        const spanX = gapX < 0 ? -gapX : gapX,
          spanY = gapY < 0 ? -gapY : gapY;
        const steps = (((spanX > spanY ? spanX : spanY) * perUnit) | 0) + 1;
        const stepX = (toX - fromX) / steps,
          stepY = (toY - fromY) / steps;
        let isNew = false;
        for (let step = i === first + 2 ? 0 : 1; step <= steps; step++) {
          const x = fromX + step * stepX,
            y = fromY + step * stepY;
          if (x < 0 || y < 0 || x >= right || y >= bottom) continue;

          const speck = ((y * specksPerCell) | 0) * speckColumns + ((x * specksPerCell) | 0);
          if (specks[speck] === 0) {
            specks[speck] = 1;
            isNew = true;
          }

          const corner = (y | 0) * columns + (x | 0);
          if (corner === lastCorner) continue;
          lastCorner = corner;
          for (let at = corner; at <= corner + columns; at += columns) {
            if (lastVisitor[at] !== visitor) counts[at]++;
            if (lastVisitor[at + 1] !== visitor) counts[at + 1]++;
            lastVisitor[at] = lastVisitor[at + 1] = visitor;
          }
        }
        if (isNew)
          this.edges.push(
            origin.x + fromX * cell,
            origin.y + fromY * cell,
            origin.x + toX * cell,
            origin.y + toY * cell,
          );
      }
    }
  }

  /** How many workouts passed a point of the screen, blended between the corners round it. */
  countAt(screenX: number, screenY: number): number {
    const { cell, origin, columns, counts } = this;
    const x = (screenX - origin.x) / cell,
      y = (screenY - origin.y) / cell;
    if (x < 0 || y < 0 || x >= columns - 1 || y >= this.rows - 1) return 0;
    const above = (y | 0) * columns + (x | 0),
      below = above + columns;
    const across = x - (x | 0);
    const top = counts[above] + (counts[above + 1] - counts[above]) * across;
    const bottom = counts[below] + (counts[below + 1] - counts[below]) * across;
    return top + (bottom - top) * (y - (y | 0));
  }
}
