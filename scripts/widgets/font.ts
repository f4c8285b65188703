import { Buffer } from "node:buffer";
import { join } from "node:path";

import svg2ttf from "svg2ttf";
import svgpath from "svgpath";

import { typePath } from "@/src/features/widgets/drawing/type";
import { FONT_NAMES, MEASURES } from "@/src/features/widgets/slips/stationery";

export const WIDGET_ASSETS = join(import.meta.dirname, "../../apps/mobile/assets/widgets");

type Weight = keyof typeof FONT_NAMES;

export const WEIGHTS = Object.keys(FONT_NAMES) as Weight[];
export const fontFileOf = (weight: Weight): string =>
  join(WIDGET_ASSETS, `${FONT_NAMES[weight]}.ttf`);

/** In font units, fifty to a printer's dot. */
const SIZE = 1200;
const CAP_HEIGHT = SIZE * MEASURES.capShare;
/** The same room above the capitals as below, so that centring a line centres them. */
const DESCENT = 275;

const PRINTABLE_ASCII = Array.from({ length: 95 }, (_, index) => 0x20 + index);

/** The receipts' typeface as a TrueType file, for SwiftUI's own text. */
export function cutFont(weight: Weight): Buffer {
  const name = FONT_NAMES[weight];
  const glyphs = PRINTABLE_ASCII.map((code) => {
    const setting = { x: 0, middleY: -CAP_HEIGHT / 2, size: SIZE, bold: weight === "bold" };
    const d = svgpath(typePath(String.fromCharCode(code), setting))
      .scale(1, -1)
      .abs()
      .round(0);
    return `<glyph glyph-name="uni${code.toString(16).padStart(4, "0").toUpperCase()}" unicode="&#${code};" d="${code === 0x20 ? "" : d}"/>`;
  });
  const face = `<font-face font-family="${name}" units-per-em="${SIZE * MEASURES.emShare}" ascent="${CAP_HEIGHT + DESCENT}" descent="${-DESCENT}"/>`;
  const font = `<svg><font id="${name}" horiz-adv-x="${SIZE / 2}">${face}<missing-glyph/>${glyphs.join("")}</font></svg>`;
  return Buffer.from(
    svg2ttf(font, {
      ts: 0,
      copyright:
        "Derived from a font by Dimitar Toshkov Zhekov, Copyright (C) 2019. SIL Open Font License 1.1.",
      description: "The typeface of Route Receipt's receipts.",
      url: "https://openfontlicense.org",
    }).buffer,
  );
}
