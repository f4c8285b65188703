// The part of SwiftUI's stack layout that slips use: pieces keep their own size, and those that
// stretch share what is left equally.
import type { Rect } from "@route-receipt/wall";

import type { Piece, StackPiece } from "../slips/piece";
import { MEASURES } from "../slips/stationery";

type Axis = "width" | "height";

export type Placed = { piece: Piece; box: Rect };

const ALIGN_SHARE = { start: 0, middle: 0.5, end: 1 };

const axisOf = ({ kind }: StackPiece): Axis => (kind === "row" ? "width" : "height");
const isStack = (piece: Piece): piece is StackPiece => "pieces" in piece;

function stretches(piece: Piece, axis: Axis, parent: StackPiece): boolean {
  if (isStack(piece)) return piece.pieces.some((inner) => stretches(inner, axis, piece));
  if (piece.kind === "space") return axis === axisOf(parent);
  return piece.kind === "picture" || (piece.kind === "rule" && axis === "width");
}

function leastLength(piece: Piece, axis: Axis): number {
  if (isStack(piece)) {
    const { pieces, gap = 0, inset = 0 } = piece;
    const lengths = pieces.map((inner) => leastLength(inner, axis));
    const along = lengths.reduce((sum, length) => sum + length, gap * (pieces.length - 1));
    return 2 * inset + (axis === axisOf(piece) ? along : Math.max(0, ...lengths));
  }
  if (piece.kind === "text")
    return piece.size * (axis === "width" ? piece.text.length / 2 : MEASURES.capShare);
  if (piece.kind === "stamp") return piece.size;
  return piece.kind === "rule" && axis === "height" ? MEASURES.ruleHeight : 0;
}

/** Every piece with its box, parents before their children. */
export function arrange(piece: Piece, box: Rect): Placed[] {
  if (!isStack(piece)) return [{ piece, box }];

  const { pieces, gap = 0, inset = 0, align = "middle" } = piece;
  const along = axisOf(piece);
  const across = along === "width" ? "height" : "width";
  const rigid = pieces.filter((inner) => !stretches(inner, along, piece));
  const spare = box[along] - leastLength({ ...piece, pieces: rigid }, along);
  const stretching = pieces.length - rigid.length;
  const room = box[across] - 2 * inset;

  let position = inset + (stretching > 0 ? 0 : spare / 2);
  const placed = pieces.flatMap((inner) => {
    const length = rigid.includes(inner) ? leastLength(inner, along) : spare / stretching - gap;
    const breadth = stretches(inner, across, piece) ? room : leastLength(inner, across);
    const offset = inset + (room - breadth) * ALIGN_SHARE[align];
    const innerBox =
      along === "width"
        ? { x: box.x + position, y: box.y + offset, width: length, height: breadth }
        : { x: box.x + offset, y: box.y + position, width: breadth, height: length };
    position += length + gap;
    return arrange(inner, innerBox);
  });
  return [{ piece, box }, ...placed];
}
