import type { Rect, Size } from "../camera";

/** Width over height. A little under square leaves a square picture above its caption. */
const IDEAL_ASPECT = 0.95;
/** The price of hanging unequal things at equal widths, beside that of a bad shape. */
const UNEVENNESS_COST = 0.5;
const MAX_PER_SHELF = 40;

/**
 * Fills a sheet with one box for each weight, in order, on shelves of equal boxes. A shelf's height
 * is its share of the weight. Breaks are chosen as a paragraph's are: for the least badness overall.
 */
export function shelve(weights: readonly number[], { width, height }: Size): Rect[] {
  const before = [0];
  for (const weight of weights) before.push(before[before.length - 1] + weight);
  const shelfHeight = (from: number, to: number): number =>
    (height * (before[to] - before[from])) / before[weights.length];

  const best = [{ badness: 0, from: 0 }];
  for (let to = 1; to <= weights.length; to++) {
    best[to] = { badness: Infinity, from: 0 };
    for (let from = Math.max(0, to - MAX_PER_SHELF); from < to; from++) {
      const aspect = width / (to - from) / shelfHeight(from, to);
      const each =
        Math.log(aspect / IDEAL_ASPECT) ** 2 +
        UNEVENNESS_COST * Math.log(weights[from] / weights[to - 1]) ** 2;
      const badness = best[from].badness + each * (to - from) * Math.sqrt(weights[from]);
      if (badness < best[to].badness) best[to] = { badness, from };
    }
  }

  const boxes = new Array<Rect>(weights.length);
  for (let to = weights.length; to > 0; to = best[to].from) {
    const { from } = best[to];
    const boxWidth = width / (to - from);
    const shelf = { y: shelfHeight(0, from), width: boxWidth, height: shelfHeight(from, to) };
    for (let i = from; i < to; i++) boxes[i] = { ...shelf, x: (i - from) * boxWidth };
  }
  return boxes;
}
