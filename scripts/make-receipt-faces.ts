// Packs the receipt's typefaces. Their sources and licences are in faces/LICENSE.md.
// Usage: tsx scripts/make-receipt-faces.ts FOLDER_OF_SOURCES
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { deflateRawSync } from "node:zlib";

import { type DotGlyph, GLYPHS_PER_PAGE, type PackedFace } from "../packages/receipt/src/type/face";

type Glyphs = Map<number, DotGlyph>;

const OUTPUT = new URL("../packages/receipt/src/type/faces/", import.meta.url);
const source = (name: string): string => readFileSync(join(process.argv[2], name), "latin1");
const toRow = (hex: string): number => parseInt(hex.padEnd(4, "0"), 16);

function readBdf(name: string): Glyphs {
  const entries = source(name).matchAll(/ENCODING (\d+)\n.*?BBX (\d+).*?BITMAP\n(.*?)\nENDCHAR/gs);
  return new Map(
    Array.from(entries, ([, code, width, rows]) => [
      Number(code),
      { width: Number(width), rows: rows.split("\n").map(toRow) },
    ]),
  );
}

function readHex(name: string): Glyphs {
  return new Map(
    Array.from(source(name).matchAll(/^(\w{4}):(\w+)$/gm), ([, code, dots]) => {
      const digits = dots.length / 16;
      const rows = Array.from({ length: 16 }, (_, y) => dots.slice(y * digits, (y + 1) * digits));
      return [parseInt(code, 16), { width: digits * 4, rows: rows.map(toRow) }];
    }),
  );
}

function within(glyphs: Glyphs, ...ranges: [first: number, last: number][]): Glyphs {
  return new Map(
    [...glyphs].filter(([code]) => ranges.some(([first, last]) => code >= first && code <= last)),
  );
}

function reshaped(glyphs: Glyphs, reshape: (glyph: DotGlyph) => DotGlyph): Glyphs {
  return new Map([...glyphs].map(([code, glyph]) => [code, reshape(glyph)]));
}

const withRowsDoubled = (rows: number[], doubled: number[]): number[] =>
  rows.flatMap((row, y) => (doubled.includes(y) ? [row, row] : [row]));

const withCrossbarsThickened = (rows: number[]): number[] =>
  [...rows, 0].map((row, y) => row | (rows[y - 1] ?? 0));

/** M, W and their like fill the cell and would touch a neighbour, so they lose their middle column. */
const narrowed = (rows: number[]): number[] =>
  rows.some((row) => row & 0x8000)
    ? rows.map((row) => ((row & 0xf800) >> 1) | (row & 0x03ff))
    : rows;

// prettier-ignore
const STAR = [0, 0, 0, 0, 0, 0, 0, 0, 0x0600, 0x0600, 0x6660, 0x1f80, 0x0600, 0x1f80, 0x6660, 0x0600, 0x0600, 0, 0, 0, 0, 0, 0, 0];

/** Latin, Greek, Cyrillic and punctuation, with a till's open zero in place of the slashed one. */
function readEuropean(name: string): Glyphs {
  const glyphs = within(readBdf(name), [0x20, 0x4ff], [0x2010, 0x2026]);
  return glyphs.set("0".charCodeAt(0), glyphs.get("O".charCodeAt(0))!);
}

function writeFace(name: string, glyphs: Glyphs): void {
  const height = [...glyphs.values()][0].rows.length;
  const recordBytes = 1 + 2 * height;
  const pages = new Map<number, Buffer>();
  for (const [code, { width, rows }] of glyphs) {
    const number = Math.floor(code / GLYPHS_PER_PAGE);
    const page = pages.get(number) ?? Buffer.alloc(GLYPHS_PER_PAGE * recordBytes);
    const start = (code % GLYPHS_PER_PAGE) * recordBytes;
    page[start] = width;
    rows.forEach((row, y) => {
      page[start + 1 + y] = row >> 8;
      page[start + 1 + height + y] = row;
    });
    pages.set(number, page);
  }
  const face: PackedFace = { height, pages: {} };
  for (const [number, page] of pages)
    face.pages[number] = deflateRawSync(page, { level: 9 }).toString("base64");
  writeFileSync(new URL(`${name}.json`, OUTPUT), `${JSON.stringify(face, null, 2)}\n`);
}

// A till's letters are taller than a terminal's, and as thick across as they are down.
writeFace(
  "till",
  reshaped(
    readEuropean("ter-u24b.bdf").set("*".charCodeAt(0), { width: 12, rows: STAR }),
    ({ width, rows }) => ({
      width,
      rows: withCrossbarsThickened(withRowsDoubled(narrowed(rows), [7, 9, 15])),
    }),
  ),
);
writeFace(
  "small",
  reshaped(readEuropean("ter-u16b.bdf"), ({ width, rows }) => ({
    width: width + 1,
    rows: withRowsDoubled(rows, [4, 7, 9]),
  })),
);
writeFace(
  "serif",
  reshaped(within(readBdf("12x24.bdf"), [0x20, 0x7e], [0xa1, 0xff]), ({ width, rows }) => ({
    width,
    rows: [0, 0, ...rows, 0, 0],
  })),
);
writeFace(
  "world",
  within(
    readHex("unifont.hex"),
    [0x20, 0x19ff], // The alphabets of Europe, Asia and Africa
    [0x1c90, 0x1cbf], // Georgian capitals
    [0x1e00, 0x2027], // Vietnamese, polytonic Greek, punctuation
    [0x2d30, 0x2d7f], // Tifinagh
    [0x3000, 0x30ff], // Kana
    [0x4e00, 0x9fff], // Han
    [0xac00, 0xd7a3], // Hangul
    [0xfb50, 0xfbff], // Persian and Urdu joining forms
    [0xfe70, 0xff9f], // Arabic joining forms, full-width forms
  ),
);
