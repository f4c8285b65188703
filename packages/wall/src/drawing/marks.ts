import type { Rect } from "../camera";

/** Filled first, then stroked with round caps and joins. Colours are #RRGGBB. */
export type PathMark = {
  /** SVG path data, in points. */
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dash?: readonly number[];
  opacity?: number;
};

/** Clipped in its parent's space; then moved to `x`, `y`, turned clockwise and scaled. */
export type GroupMark = {
  marks: Drawing;
  clip?: Rect;
  x?: number;
  y?: number;
  degrees?: number;
  scale?: number;
};

export type Mark = PathMark | GroupMark;

/**
 * A picture, back to front, that Skia paints in the app and `writeSvg` writes anywhere else.
 * The app may stop for a frame between any two marks, so a generator spreads its own work as well.
 */
export type Drawing = Iterable<Mark>;

/** Draws nothing. A generator yields it in the middle of a long sum, to let the painter stop. */
export const BREATHER: Mark = { marks: [] };

export function rectPath({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function circlePath(x: number, y: number, radius: number): string {
  const halfTurn = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0z`;
}
