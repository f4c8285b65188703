import { DITHER_STROKE } from "./ink";
import { type DrawingNode, node } from "../drawing";
import type { Impression } from "../printer/impression";
import { rectPath } from "../printer/shapes";

const BLACK = "#000000";
const WHITE = "#FFFFFF";

/** Square caps and mitred joins keep every stroke on whole dots, so no pixel comes out grey. */
export function oneBit(
  { dither, fills, traces }: Impression,
  width: number,
  height: number,
): DrawingNode[] {
  const strokes = (isCleared: boolean) =>
    traces
      .filter((trace) => trace.isCleared === isCleared)
      .map(({ d, weight }) => ({
        d,
        fill: "none",
        stroke: isCleared ? WHITE : BLACK,
        strokeWidth: weight,
        strokeLinecap: "square" as const,
      }));
  return [
    { d: rectPath(0, 0, width, height), fill: WHITE },
    { d: dither, fill: "none", stroke: BLACK, ...DITHER_STROKE },
    ...strokes(false),
    { d: fills.heavy + fills.type, fill: BLACK },
    ...strokes(true),
    { d: fills.cleared, fill: WHITE },
    { d: fills.overprint + fills.barcode, fill: BLACK },
  ]
    .filter(({ d }) => d !== "")
    .map((props) => node("path", props));
}
