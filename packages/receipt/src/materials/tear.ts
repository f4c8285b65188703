import { type Random, seededRandom } from "@route-receipt/workout";

import { between, tenths } from "./material";

/** Points as x0, y0, x1, y1… from left to right, with y as the depth into the paper. */
export function tornEdge(width: number, toothWidth: number, random: Random): number[] {
  const depth = toothWidth * 0.52;
  const slant = between(random, -0.35, 0.35) * toothWidth;
  // Where the paper left the blade and tore by itself.
  const ripX = random() * width;
  const ripReach = between(random, 1, 3.5) * toothWidth;

  const points: number[] = [];
  for (
    let x = -random() * toothWidth * 0.5, isTip = random() < 0.5;
    ;
    x += toothWidth / 2, isTip = !isTip
  ) {
    const rip = Math.max(0, 1 - Math.abs(x - ripX) / ripReach);
    const blunting = random() ** 3 * 0.5 + rip * 0.8;
    const tooth = isTip ? Math.min(1, blunting) : 1 + rip * random() * 0.35 - random() * 0.12;
    const lean = slant > 0 ? (slant * x) / width : slant * (x / width - 1);
    const jittered = x + between(random, -0.07, 0.07) * toothWidth;
    const isLast = x >= width - toothWidth / 4;
    points.push(
      isLast ? width : points.length === 0 ? 0 : tenths(jittered),
      tenths(Math.abs(lean) + tooth * depth),
    );
    if (isLast) return points;
  }
}

export const TOOTH_WIDTH = 16;

/** Clockwise from the top left corner. */
export function tornOutline(
  width: number,
  height: number,
  toothWidth: number,
  random: Random,
): string {
  const top = tornEdge(width, toothWidth, random);
  const bottom = tornEdge(width, toothWidth, random).map((value, index) =>
    tenths((index % 2 ? height : width) - value),
  );
  return `M${top.join(" ")} ${bottom.join(" ")}z`;
}

type Paper = { width: number; height: number; seed: string; toothWidth?: number };

/** A piece of the roll, torn off at top and bottom. The teeth reach in by about their own width. */
export function tornPaperPath({ width, height, seed, toothWidth = TOOTH_WIDTH }: Paper): string {
  return tornOutline(width, height, toothWidth, seededRandom(seed));
}
