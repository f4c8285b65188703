import type { Random } from "@route-receipt/workout";

import type { DrawingNode } from "../drawing";
import type { Impression } from "../printer/impression";

export const PAPER_WIDTH = 576;
export const PAPER_COLOUR = "#F7F6F1";
export const INK_COLOUR = "#1D1C22";

/** A printed length of roll, and the chance that makes it unlike any other. */
export type Sheet = { height: number; impression: Impression; random: Random };

export type Material = {
  /** Ink lighter than its paper needs the barcode printed in negative. */
  isInkLight?: boolean;
  draw: (sheet: Sheet) => DrawingNode[];
};

export const between = (random: Random, low: number, high: number): number =>
  low + (high - low) * random();

/** One decimal is a third of a pixel at most, and keeps path data short. */
export const tenths = (value: number): number => Math.round(value * 10) / 10;

/** For textures that every receipt shares, and that no app should make before it needs them. */
export function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}
