import { printFigure } from "@route-receipt/workout";

import { entryColumns } from "../blocks/entries";
import { bigFigure, featLines } from "../blocks/figures";
import { ledger } from "../blocks/ledger";
import { pictogram } from "../blocks/pictograms";
import { picture } from "../blocks/picture";
import { routeIn } from "../blocks/route";
import { rule } from "../blocks/rules";
import type { Facts } from "../facts/facts";
import type { Roll } from "../printer/roll";
import { rectPath } from "../printer/shapes";
import { FONTS } from "../type/fonts";

const SPINE = 66;
const GAP = 16;
const MOST_STATS = 4;

function figuresBesideRoute(roll: Roll, facts: Facts): void {
  const top = roll.y;
  const side = Math.floor(roll.width / 2);
  roll.inset(0, side, () => {
    for (const stat of facts.stats.slice(0, MOST_STATS)) {
      roll.setWrapped(stat.label, FONTS.label, "left");
      roll.setWrapped(printFigure(stat), FONTS.strong, "left");
      roll.say(stat.label, printFigure(stat));
      roll.feed(4);
    }
  });
  roll.feed(Math.max(0, top + 150 - roll.y));
  const box = { x: roll.right - side, y: top, width: side, height: roll.y - top };
  if (facts.kind === "workout" && facts.outline) routeIn(roll, facts.outline, box, 4, facts.words);
  else pictogram(roll, facts.emblem, box.x + side / 2, top + box.height / 2, 110);
}

/** A short cinema stub with a black spine. */
export function stub(roll: Roll, facts: Facts): void {
  const { words, items } = facts;

  const top = roll.y;
  roll.inset(SPINE + GAP, 0, () => {
    roll.pair(words.stub.admit, facts.serial, { font: FONTS.label });
    bigFigure(roll, facts.headline, FONTS.giant, "left");
    roll.pair(facts.date, facts.detail);
    if (facts.place) roll.line(facts.place);

    rule(roll, "dotted");
    figuresBesideRoute(roll, facts);
  });
  const { sideways } = FONTS;
  const textFoot = (top + roll.y + sideways.widthOf(facts.category)) >> 1;
  const textLeft = roll.left + ((SPINE - sideways.capHeight) >> 1) - sideways.capTop;
  roll.fill(rectPath(roll.left, top, SPINE, roll.y - top), "heavy");
  roll.fill(`M${textLeft} ${textFoot}${sideways.pathOf(facts.category)}`, "cleared");
  roll.say(facts.title);

  if (facts.kind === "period") picture(roll, facts);
  if (items) {
    roll.feed(16);
    entryColumns(roll, items, facts, 44);
  }
  if (facts.kind === "period" && facts.period.kind === "year") ledger(roll, facts);
  featLines(roll, facts, FONTS.label);
  rule(roll);
  roll.centred(words.stub.keep, FONTS.label);
}
