import type { Viewport } from "../camera";
import { BREATHER, type Drawing } from "../drawing/marks";
import { printTicks, TICKS_PER_POINT } from "../drawing/trace";
import { type Pane, panesOf, type Sheet } from "../layout/sheet";
import type { Look } from "../look";
import { HeatField } from "./heat-field";
import { HEAT_LEVELS, heatCeiling, heatColour, heatShare } from "./heat-scale";
import { drawFrames, inPane } from "./panels";
import { penFor } from "./pen";

/** The colour is looked up this often along a street, in points. */
const COLOUR_STEP = 2;
const EDGES_PER_BATCH = 400;
/** Path data longer than this would keep the painter past its turn. */
const LONGEST_PATH = 4000;

/** Heat is drawn as strokes, not as a bitmap, so it is sharp at any zoom and at print size. */
export function* drawHeat(sheet: Sheet, over: Viewport, look: Look): Drawing {
  yield* drawFrames(sheet, over, look);
  const ceiling = heatCeiling(sheet);
  for (const pane of panesOf(sheet, over)) yield inPane(pane, heatRoutes(pane, ceiling, look));
}

function* heatRoutes(pane: Pane, ceiling: number, { theme }: Look): Drawing {
  const field = new HeatField(pane.viewport);
  for (const { outline } of pane.panel.cluster.routes) {
    field.add(outline);
    yield BREATHER;
  }

  const strands = Array.from({ length: HEAT_LEVELS }, () => new Strand());
  for (let from = 0; from < field.edges.length; from += 4 * EDGES_PER_BATCH) {
    sortIntoStrands(field, field.edges.slice(from, from + 4 * EDGES_PER_BATCH), ceiling, strands);
    yield BREATHER;
  }

  const { strokeWidth: finest } = penFor(pane);
  for (const [level, strand] of strands.entries()) {
    const share = level / (HEAT_LEVELS - 1);
    const paint = { stroke: heatColour(share, theme), strokeWidth: finest * (1 + share * share) };
    for (const d of strand.paths()) yield { d, ...paint };
  }
}

/** Cuts each edge where its level changes, and hands each piece to that level's strand. */
function sortIntoStrands(
  field: HeatField,
  edges: number[],
  ceiling: number,
  strands: Strand[],
): void {
  const stepLength = Math.max(COLOUR_STEP, field.cell / 4);
  for (let i = 0; i < edges.length; i += 4) {
    const x = edges[i],
      y = edges[i + 1];
    const spanX = edges[i + 2] - x,
      spanY = edges[i + 3] - y;
    const steps = ((Math.sqrt(spanX * spanX + spanY * spanY) / stepLength) | 0) + 1;
    let pieceStart = 0,
      pieceLevel = -1;
    for (let step = 0; step <= steps; step++) {
      const middle = (step + 0.5) / steps;
      const count = step < steps ? field.countAt(x + spanX * middle, y + spanY * middle) : 0;
      const level = count > 0 ? (heatShare(count, ceiling) * (HEAT_LEVELS - 1) + 0.5) | 0 : -1;
      if (level === pieceLevel) continue;
      const end = step / steps;
      if (pieceLevel >= 0)
        strands[pieceLevel].add(
          x + spanX * pieceStart,
          y + spanY * pieceStart,
          x + spanX * end,
          y + spanY * end,
        );
      pieceStart = end;
      pieceLevel = level;
    }
  }
}

/** The path data of one level. Pieces that meet are joined into one line. */
class Strand {
  private readonly finished: string[] = [];
  private data = "";
  private penX = NaN;
  private penY = NaN;

  add(fromX: number, fromY: number, toX: number, toY: number): void {
    const startX = (fromX * TICKS_PER_POINT) | 0,
      startY = (fromY * TICKS_PER_POINT) | 0;
    if (this.data.length > LONGEST_PATH) {
      this.finished.push(this.data);
      this.data = "";
    }
    if (!this.data) this.data = `M${printTicks(startX)}${printTicks(startY)}l`;
    else if (startX !== this.penX || startY !== this.penY)
      this.data += `m${printTicks(startX - this.penX)}${printTicks(startY - this.penY)}l`;
    this.penX = (toX * TICKS_PER_POINT) | 0;
    this.penY = (toY * TICKS_PER_POINT) | 0;
    this.data += printTicks(this.penX - startX) + printTicks(this.penY - startY);
  }

  paths(): string[] {
    return this.data ? [...this.finished, this.data] : [];
  }
}
