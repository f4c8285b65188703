/** Layers of filled path data. A material may give `heavy` and `type` inks of their own. */
export type FillLayer = "heavy" | "type" | "cleared" | "overprint" | "barcode";

export type Trace = { d: string; weight: number; isCleared: boolean };

/**
 * Everything that the head printed, merged into a few paths. From the bottom up: dither, traces,
 * heavy, type, whatever is cleared back to paper, overprint, and the barcode, which materials spare.
 */
export class Impression {
  dither = "";
  readonly fills: Record<FillLayer, string> = {
    heavy: "",
    type: "",
    cleared: "",
    overprint: "",
    barcode: "",
  };
  readonly traces: Trace[] = [];

  /** `weight` is even, which keeps a stroke on whole dots. */
  trace(d: string, weight: number, isCleared: boolean): void {
    const same = this.traces.find((it) => it.weight === weight && it.isCleared === isCleared);
    if (same) same.d += d;
    else this.traces.push({ d, weight, isCleared });
  }
}
