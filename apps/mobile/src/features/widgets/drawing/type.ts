import { letteringPath } from "@route-receipt/receipt";

const DOTS_A_LINE = 24;

type Setting = { x: number; middleY: number; size: number; bold?: boolean };

/** The printer's lettering. Bold strikes every dot again, one place to the right. */
export function typePath(words: string, { x, middleY, size, bold }: Setting): string {
  const strike = (left: number): string =>
    letteringPath(words, { x: left, y: middleY - size / 2, height: size }).d;
  return bold ? strike(x) + strike(x + size / DOTS_A_LINE) : strike(x);
}
