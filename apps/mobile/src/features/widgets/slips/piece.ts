// A widget is laid out once, as plain data. SwiftUI stacks draw it on iOS (ios/layout.tsx), and
// drawing/draw-slip.ts draws it on Android and in the app. Lengths are in points.
import type { Size } from "@route-receipt/wall";

import type { Sketch } from "../domain/model";

export type Tone = "ink" | "faint" | "onBand";
export type StampState = "done" | "due" | "missed";
export type Link = { url: string; label: string };

/** One line, `size / 2` wide for each character and only as high as its capitals. */
export type TextPiece = { kind: "text"; text: string; size: number; tone: Tone; bold?: boolean };

/** Takes the room that is left. `size` is the room it can expect, and sets its proportions. */
export type PicturePiece = { kind: "picture"; sketches: Sketch[]; size: Size };

export type StackPiece = {
  kind: "row" | "column";
  pieces: Piece[];
  gap?: number;
  /** Across the stack. The default is the middle. */
  align?: "start" | "end";
  inset?: number;
  /** Printed in reverse, as a bar of ink. */
  banded?: boolean;
  link?: Link;
};

export type Piece =
  | TextPiece
  | PicturePiece
  | StackPiece
  | { kind: "stamp"; state: StampState; size: number }
  | { kind: "rule" }
  | { kind: "space" };

export type Slip = Link & {
  content: Piece;
  /** `disc` and `clear` are for the lock screen. `line` is one line in the system's own type. */
  surface: "paper" | "disc" | "clear" | "line";
  /** Around a disc. */
  ring?: StampState;
};

type TextStyle = Partial<Pick<TextPiece, "tone" | "bold">>;
type StackStyle = Omit<StackPiece, "kind" | "pieces">;

export const SPACE: Piece = { kind: "space" };
export const RULE: Piece = { kind: "rule" };

export function text(words: string, size: number, style: TextStyle = {}): TextPiece {
  return { kind: "text", text: words.toUpperCase(), size, tone: "ink", ...style };
}

/** As large as `size`, or as large as fits `width`. */
export function headline(words: string, size: number, width: number): TextPiece {
  return text(words, Math.min(size, Math.floor((2 * width) / words.length)), { bold: true });
}

export function picture(sketches: Sketch[], size: Size): PicturePiece {
  return { kind: "picture", sketches, size };
}

export function row(pieces: (Piece | false)[], style: StackStyle = {}): StackPiece {
  return { kind: "row", pieces: pieces.filter((piece) => piece !== false), ...style };
}

export function column(pieces: (Piece | false)[], style: StackStyle = {}): StackPiece {
  return { ...row(pieces, style), kind: "column" };
}

/** In the middle of all the room there is. */
export function centred(pieces: (Piece | false)[], gap = 0): StackPiece {
  return column([SPACE, row([SPACE, column(pieces, { gap }), SPACE]), SPACE]);
}
