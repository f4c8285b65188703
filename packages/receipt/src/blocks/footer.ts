import { code128 } from "../printer/code128";
import type { Roll } from "../printer/roll";
import { rectPath } from "../printer/shapes";
import { FONTS } from "../type/fonts";
import { filledIn, type ReceiptWording } from "../wording";

const BAR_HEIGHT = 72;
const QUIET_MODULES = 10;

/** Where the ink is lighter than the paper, the spaces are printed and the bars left bare. */
export function barcode(roll: Roll, value: string, words: ReceiptWording): void {
  const widths = code128(value);
  const modules = widths.reduce((sum, width) => sum + width);
  const module = Math.floor(roll.width / (modules + 2 * QUIET_MODULES));
  const left = roll.middle - ((modules * module) >> 1);
  const y = roll.take(BAR_HEIGHT + 28).y + 20;

  // The bars wind anticlockwise, which makes them holes in a plate.
  const quiet = (QUIET_MODULES + 4) * module;
  let d = roll.isInkLight
    ? rectPath(left - quiet, y - 6, modules * module + 2 * quiet, BAR_HEIGHT + 12)
    : "";
  for (let i = 0, x = left; i < widths.length; x += widths[i++] * module)
    if (i % 2 === 0) d += rectPath(x, y + BAR_HEIGHT, widths[i] * module, -BAR_HEIGHT);
  roll.fill(d, "barcode");
  roll.setWrapped(value.replace(/(.{4})\B/g, "$1 "), FONTS.body, "centre");
  roll.say(filledIn(words.barcode, { value }));
}

export function freeMark(roll: Roll, words: ReceiptWording): void {
  const margin = Math.max(0, (roll.width - FONTS.label.widthOf(words.freeMark) - 26) >> 1);
  roll.feed(12);
  roll.inset(margin, margin, () => roll.band(() => roll.centred(words.freeMark, FONTS.label)));
}
