import { inflateSync, strToU8 } from "fflate";

/** Each row holds 16 dots, with the leftmost in the top bit. */
export type DotGlyph = { width: number; rows: number[] };

/**
 * Pages of glyphs, each deflated by itself and kept as base64. A glyph is its width (0 if it is
 * missing), the left byte of every row, and then the right byte of every row.
 */
export type PackedFace = { height: number; pages: Record<number, string | undefined> };

export const GLYPHS_PER_PAGE = 256;

export type Face = (codePoint: number) => DotGlyph | null;

/** A page is unpacked when one of its glyphs is first printed, so unused scripts cost nothing. */
export function openFace({ height, pages }: PackedFace): Face {
  const unpacked: Uint8Array[] = [];
  return (codePoint) => {
    const number = Math.floor(codePoint / GLYPHS_PER_PAGE);
    const packed = pages[number];
    if (!packed) return null;
    const page = (unpacked[number] ??= inflateSync(strToU8(atob(packed), true)));
    const start = (codePoint % GLYPHS_PER_PAGE) * (1 + 2 * height);
    if (page[start] === 0) return null;
    const rowAt = (y: number): number => (page[start + 1 + y] << 8) | page[start + 1 + height + y];
    return { width: page[start], rows: Array.from({ length: height }, (_, y) => rowAt(y)) };
  };
}
