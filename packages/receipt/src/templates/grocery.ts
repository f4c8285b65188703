import { printFigure, seededRandom } from "@route-receipt/workout";

import { markWordOf, nameOf, roundingLine, sayEntry, widestOf } from "../blocks/entries";
import { bigLine, featLines, totalLine } from "../blocks/figures";
import { ledger } from "../blocks/ledger";
import { pictogram } from "../blocks/pictograms";
import { picture } from "../blocks/picture";
import { dashesPath, rule } from "../blocks/rules";
import type { Entry, Facts, Itemisation } from "../facts/facts";
import type { Roll } from "../printer/roll";
import { FONTS } from "../type/fonts";
import { shortened } from "../type/wrap";

function goods(roll: Roll, items: Itemisation, facts: Facts): void {
  const own = facts.words.grocery;
  const shelf = Math.floor(seededRandom(facts.id)() * own.goods.length);
  const productOf = ({ mark, share, note }: Entry, index: number): string => {
    if (mark) return own[mark];
    if (share === 0) return note === facts.words.entries.rest ? own.soldOut : "";
    return index === 0 ? own.first : own.goods[(shelf + index * 3) % own.goods.length];
  };
  const names = items.entries.map((entry) => nameOf(entry, items));
  const productX = roll.left + Math.max(...names.map((name) => FONTS.body.widthOf(name))) + 12;
  const room = roll.right - widestOf(items.entries, "amount", FONTS.body) - 12 - productX;

  items.entries.forEach((entry, index) => {
    const y = roll.nextLine();
    const font = entry.mark === "best" ? FONTS.strong : FONTS.body;
    roll.write(names[index], roll.left, y, font);
    roll.write(shortened(productOf(entry, index), font, room), productX, y, font);
    roll.write(entry.amount, roll.right, y, font, "right");
    sayEntry(roll, entry, items, facts);
    const word = markWordOf(entry, items, facts);
    const note = entry.note === facts.words.entries.rest ? "" : entry.note;
    const detail = [note, word && `** ${word} **`].filter(Boolean).join("  ");
    roll.inset(24, 0, () => roll.setWrapped(detail, FONTS.note, "left"));
  });
  roundingLine(roll, items, facts);
}

function coupon(roll: Roll, facts: Facts): void {
  const own = facts.words.grocery;
  const { x, y, width } = roll.take(64);
  pictogram(roll, "scissors", x + 18, y + 34, 34, 2);
  roll.fill(dashesPath(x + 44, y + 33, width - 44));
  roll.band(() => bigLine(roll, own.coupon, FONTS.tall));
  picture(roll, facts);
  roll.centred(own.couponTerms, FONTS.note);
}

/** A supermarket bill: every split is a product, and the route is the coupon. */
export function grocery(roll: Roll, facts: Facts): void {
  const { words, items } = facts;
  const own = words.grocery;

  pictogram(roll, "basket", roll.left + 38, roll.y + 42, 72);
  roll.inset(96, 0, () => {
    bigLine(roll, own.shop, FONTS.huge, "left");
    roll.line(own.motto, FONTS.label);
  });
  roll.feed(14);
  if (facts.place) roll.line(facts.place);
  roll.pair(facts.date, facts.detail);
  roll.pair(own.till, facts.serial);
  rule(roll, "double");

  roll.pair(facts.title, items?.amountUnit ?? "", { font: FONTS.tall, valueFont: FONTS.tall });

  if (items) {
    goods(roll, items, facts);
    roll.inset(roll.width >> 2, 0, () => {
      rule(roll);
      roll.pair(words.entries.subtotal, items.subtotal);
    });
  } else roll.pair(facts.headline.label, printFigure(facts.headline));
  roll.inset(items ? roll.width >> 2 : 0, 0, () => {
    for (const stat of facts.stats) roll.pair(stat.label, printFigure(stat));
    roll.pair(own.bag, own.bagsUsed);
  });
  roll.feed(10);
  totalLine(roll, own.due, facts);
  roll.pair(own.tender, printFigure(facts.headline), { leader: true });
  ledger(roll, facts);

  if (facts.feats.length > 0) {
    rule(roll, "double");
    roll.centred(own.loyalty, FONTS.wide);
    featLines(roll, facts, FONTS.body);
  }
  coupon(roll, facts);
}
