import { printFigure, seededRandom } from "@route-receipt/workout";

import { entryBars } from "../blocks/entries";
import { bigFigure, bigLine, featLines, statList, totalLine } from "../blocks/figures";
import { ledger } from "../blocks/ledger";
import { roundel } from "../blocks/pictograms";
import { picture } from "../blocks/picture";
import { rule } from "../blocks/rules";
import type { Facts } from "../facts/facts";
import type { Roll } from "../printer/roll";
import { FONTS } from "../type/fonts";

/** A shop's till receipt. */
export function standard(roll: Roll, facts: Facts): void {
  const { words, items } = facts;
  const own = words.standard;

  roundel(roll, facts.emblem, roll.middle, roll.take(82).y + 39, 39);
  bigLine(roll, own.shop);
  roll.centred(own.motto, FONTS.note);
  if (facts.place) roll.centred(facts.place);
  rule(roll);
  roll.pair(facts.date, facts.detail);
  roll.feed(8);
  roll.band(() => roll.pair(facts.title, facts.serial, { font: FONTS.strong }));
  roll.feed(6);

  bigFigure(roll, facts.headline, FONTS.giant);
  picture(roll, facts, { tallest: 300 });
  rule(roll);

  if (items) {
    roll.pair(items.labelHead || items.title, items.labelHead ? items.title : items.amountUnit, {
      font: FONTS.label,
    });
    entryBars(roll, items, facts);
    roll.pair(words.entries.subtotal, items.subtotal, { font: FONTS.strong });
    ledger(roll, facts);
    rule(roll);
  }
  statList(roll, facts.stats);
  rule(roll, "double");
  totalLine(roll, words.total, facts);
  roll.pair(own.paid, printFigure(facts.headline));
  roll.pair(own.change, own.changeDue);
  rule(roll, "double");
  featLines(roll, facts);
  roll.feed(12);
  roll.centred(own.thanks);
  roll.centred(
    own.smallPrint[Math.floor(seededRandom(facts.id)() * own.smallPrint.length)],
    FONTS.note,
  );
}
