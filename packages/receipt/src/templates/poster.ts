import { dial } from "../blocks/dial";
import { entryColumns } from "../blocks/entries";
import { bigFigure, bigLine, featLines, statGrid } from "../blocks/figures";
import { ledger } from "../blocks/ledger";
import { periodPicture } from "../blocks/period-pictures";
import { insetBox, routeHeight, routeIn } from "../blocks/route";
import { framed, rule } from "../blocks/rules";
import type { Facts } from "../facts/facts";
import type { Roll } from "../printer/roll";
import { FONTS } from "../type/fonts";

function artwork(roll: Roll, facts: Facts): void {
  if (facts.kind === "period") return periodPicture(roll, facts);
  const { outline, words } = facts;
  if (!outline) return dial(roll, facts, insetBox(roll.take(roll.width), 20));
  const height = Math.max(roll.width - 40, routeHeight(outline, roll.width, roll.width + 80));
  routeIn(roll, outline, insetBox(roll.take(height), 10), 6, words);
}

/** The route as large as the roll allows, in white on black. */
export function poster(roll: Roll, facts: Facts): void {
  const { words, items } = facts;
  const isWorkout = facts.kind === "workout";

  const panel = (): void => {
    roll.feed(8);
    roll.pair(facts.title, isWorkout ? facts.date : words.poster.edition, { font: FONTS.label });
    roll.feed(12);
    artwork(roll, facts);
    roll.feed(12);
    roll.pair(facts.detail, facts.serial, {
      font: FONTS.label,
    });
    roll.feed(6);
  };
  // Dark paper is its own black.
  if (roll.isInkLight) framed(roll, 4, 10, panel);
  else roll.band(panel);
  roll.feed(10);
  bigLine(roll, isWorkout ? (facts.place ?? facts.category) : facts.date, FONTS.giant);
  if (!isWorkout && facts.place) roll.centred(facts.place);
  rule(roll, "solid");
  bigFigure(roll, facts.headline, FONTS.giant);
  statGrid(roll, facts.stats, "open");
  if (items) {
    roll.feed(20);
    entryColumns(roll, items, facts, 64);
  }
  ledger(roll, facts);
  featLines(roll, facts);
}
