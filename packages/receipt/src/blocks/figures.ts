import { printFigure } from "@route-receipt/workout";

import type { Facts, Stat } from "../facts/facts";
import type { Roll } from "../printer/roll";
import { framePath, rectPath } from "../printer/shapes";
import type { Font } from "../type/font";
import { FONTS, fontToFit } from "../type/fonts";
import { type Align, ALIGN_SHARE } from "../type/lettering";
import { shortened } from "../type/wrap";

/** A figure as large as the paper allows, with its unit smaller on the same baseline. */
export function bigFigure(roll: Roll, stat: Stat, largest: Font, align: Align = "centre"): void {
  const { label, value, unit } = stat;
  const unitWidth = unit ? FONTS.large.widthOf(unit) + 10 : 0;
  const font = fontToFit(value, roll.width - unitWidth, largest);
  const width = font.widthOf(value) + unitWidth;
  const x = roll.left + Math.floor((roll.width - width) * ALIGN_SHARE[align]);
  const y = roll.take(font.capHeight + 26).y + 12;
  roll.write(value, x, y, font);
  roll.write(unit, x + width, y + font.capHeight - FONTS.large.capHeight, FONTS.large, "right");
  roll.say(label, printFigure(stat));
}

/** A title on one line where some display size allows it, and wrapped otherwise. */
export function bigLine(roll: Roll, text: string, largest?: Font, align: Align = "centre"): void {
  roll.line(text, fontToFit(text, roll.width, largest), align);
}

export function totalLine(roll: Roll, label: string, { headline }: Facts): void {
  const value = printFigure(headline);
  const room = roll.width - FONTS.tall.widthOf(label) - FONTS.tall.cell;
  const fitsLarge = FONTS.large.widthOf(`${label} ${value}`) <= roll.width;
  const font = fitsLarge ? FONTS.large : FONTS.tall;
  roll.pair(label, value, { font, valueFont: fontToFit(value, room) });
}

export function statList(roll: Roll, stats: readonly Stat[], font?: Font): void {
  for (const stat of stats) roll.pair(stat.label, printFigure(stat), { font, leader: true });
}

const CELL_HEIGHT = 80;
const CELL_PADDING = 10;

/** Small labels over tall figures, in rows that are as even as they can be. */
export function statGrid(roll: Roll, stats: readonly Stat[], style: "boxed" | "open"): void {
  const widest = Math.max(
    ...stats.flatMap((it) => [FONTS.tall.widthOf(printFigure(it)), FONTS.label.widthOf(it.label)]),
  );
  const mostAcross = Math.max(1, Math.floor(roll.width / (widest + 2 * CELL_PADDING)));
  let rest = stats;
  for (let rows = Math.ceil(stats.length / mostAcross); rows > 0; rows--) {
    const row = rest.slice(0, Math.floor(rest.length / rows));
    rest = rest.slice(row.length);
    const { x, y, width } = roll.take(CELL_HEIGHT);
    const edgeAt = (index: number): number => x + Math.round((width * index) / row.length);
    row.forEach((stat, index) => {
      const room = edgeAt(index + 1) - edgeAt(index) - CELL_PADDING;
      const align = style === "boxed" ? "left" : "centre";
      const anchor =
        edgeAt(index) + (style === "boxed" ? CELL_PADDING + 2 : (room + CELL_PADDING) >> 1);
      roll.write(shortened(stat.label, FONTS.label, room), anchor, y + 11, FONTS.label, align);
      roll.write(printFigure(stat), anchor, y + 33, FONTS.tall, align);
      roll.say(stat.label, printFigure(stat));
      const trim = style === "boxed" ? 0 : 10;
      if (index > 0) roll.fill(rectPath(edgeAt(index), y + trim, 2, CELL_HEIGHT - 2 * trim));
    });
    if (style === "boxed") roll.fill(framePath({ x, y, width, height: CELL_HEIGHT + 2 }, 2));
  }
}

export function featLines(roll: Roll, { feats }: Facts, font: Font = FONTS.body): void {
  if (feats.length > 0) roll.feed(12);
  for (const feat of feats) {
    const starred = [`*** ${feat} ***`, `* ${feat} *`].find((it) => font.widthOf(it) <= roll.width);
    roll.setWrapped(starred ?? feat, font, "centre");
    roll.say(feat);
  }
}
