import { type DrawingNode, node } from "../drawing";
import type { FillLayer, Impression, Trace } from "../printer/impression";
import { DITHER_DOTS } from "../printer/shapes";

type Coat = {
  colour: string;
  opacity?: number;
  /** How far the ink spreads past its dots, in dots. */
  spread?: number;
  x?: number;
  y?: number;
};

/** Which parts of the impression a coat covers. */
type Part = FillLayer | "dither" | "traces" | "clearedTraces";

export const INKED: readonly Part[] = ["dither", "traces", "heavy", "type"];
export const CLEARED: readonly Part[] = ["clearedTraces", "cleared"];

export const DITHER_STROKE = {
  strokeWidth: DITHER_DOTS,
  strokeDasharray: `${DITHER_DOTS} ${DITHER_DOTS}`,
};

const traceId = ({ weight, isCleared }: Trace): string => `${isCleared ? "gap" : "line"}${weight}`;

/** The impression's paths without paint, for `coat` to use as often as it likes. */
export function impressionDefs({ dither, fills, traces }: Impression): DrawingNode[] {
  return [["dither", dither], ...Object.entries(fills), ...traces.map((it) => [traceId(it), it.d])]
    .filter(([, d]) => d !== "")
    .map(([id, d]) => node("path", { id, d }));
}

/** Paints parts of the impression. Round joins give the soft corners that heat leaves. */
export function coat(impression: Impression, parts: readonly Part[], paint: Coat): DrawingNode[] {
  const { colour, opacity, spread = 0, x, y } = paint;
  const stroke = {
    x,
    y,
    fill: "none",
    stroke: colour,
    strokeOpacity: opacity,
    strokeLinejoin: "round",
  } as const;
  return parts.flatMap((part) => {
    if (part === "traces" || part === "clearedTraces")
      return impression.traces
        .filter(({ isCleared }) => isCleared === (part === "clearedTraces"))
        .map((trace) =>
          node("use", {
            href: `#${traceId(trace)}`,
            ...stroke,
            strokeWidth: trace.weight + 2 * spread,
            strokeLinecap: "round",
          }),
        );
    const href = `#${part}`;
    if (part === "dither")
      return impression.dither ? [node("use", { href, ...stroke, ...DITHER_STROKE })] : [];
    if (!impression.fills[part]) return [];
    return [
      node(
        "use",
        spread > 0
          ? { href, ...stroke, strokeWidth: 2 * spread }
          : { href, x, y, fill: colour, fillOpacity: opacity },
      ),
    ];
  });
}

/** Ink as a hot head leaves it: dark in the middle of a stroke, and soft towards its edges. */
export function thermalInk(impression: Impression, ink: string, paper: string): DrawingNode[] {
  return [
    ...coat(impression, INKED, { colour: ink, opacity: 0.42, x: 0.36, y: 0.5 }),
    ...coat(impression, INKED, { colour: ink, opacity: 0.3, x: -0.36, y: -0.3 }),
    ...coat(impression, INKED, { colour: ink, opacity: 0.92 }),
    ...coat(impression, CLEARED, { colour: paper, opacity: 0.7, x: 0.3, y: 0.35 }),
    ...coat(impression, CLEARED, { colour: paper, opacity: 0.92 }),
    ...coat(impression, ["overprint", "barcode"], { colour: ink, opacity: 0.95 }),
  ];
}

/** Goes over the wear, which would otherwise split a bar in two for a scanner. */
export function restruckBarcode(impression: Impression, ink: string): DrawingNode[] {
  return coat(impression, ["barcode"], { colour: ink, opacity: 0.72 });
}
