import { type Outline, printClock, printDistance, printFigure } from "@route-receipt/workout";

import { dial } from "../blocks/dial";
import { amountOf, markWordOf, nameOf, roundingLine, sayEntry } from "../blocks/entries";
import { featLines, statList } from "../blocks/figures";
import { ledger } from "../blocks/ledger";
import { pictogram } from "../blocks/pictograms";
import { picture } from "../blocks/picture";
import { insetBox, ROUTE_MARGIN, routeIn, routeKey } from "../blocks/route";
import { headedRule, rule } from "../blocks/rules";
import type { Facts, WorkoutFacts } from "../facts/facts";
import type { Roll } from "../printer/roll";
import { type Box, circlePolyline, framePath, polylinePath, rectPath } from "../printer/shapes";
import { FONTS } from "../type/fonts";

const TIP_PERCENTS = [10, 15, 20];
const CUTLERY_WIDTH = 44;
const RIM = 24;

/** The largest box for the route that keeps all of it inside a circle. */
function boxInCircle({ xy, bounds }: Outline, x: number, y: number, radius: number): Box {
  const [reachX, reachY] = [(bounds.maxX - bounds.minX) / 2, (bounds.maxY - bounds.minY) / 2];
  let farthest = 1;
  for (let i = 0; i < xy.length; i += 2)
    farthest = Math.max(
      farthest,
      Math.hypot(xy[i] - bounds.minX - reachX, xy[i + 1] - bounds.minY - reachY),
    );
  const [across, down] = [reachX, reachY].map(
    (reach) => Math.ceil((radius * reach) / farthest) + 1,
  );
  return { x: x - across, y: y - down, width: 2 * across, height: 2 * down };
}

/** The route, served on a plate between a fork and a knife. */
function placeSetting(roll: Roll, facts: WorkoutFacts): void {
  const radius = Math.min(186, (roll.width >> 1) - CUTLERY_WIDTH);
  const x = roll.middle;
  const y = roll.take(2 * radius + 24).y + radius + 12;
  roll.trace(polylinePath(circlePolyline(x, y, radius)), 4);
  roll.trace(polylinePath(circlePolyline(x, y, radius - RIM)), 2);

  const [fork, knife, top, foot] = [x - radius - 30, x + radius + 32, y - 110, y + 120];
  const tines = [
    fork - 10,
    top,
    fork - 10,
    top + 52,
    fork,
    top + 68,
    fork + 10,
    top + 52,
    fork + 10,
    top,
  ];
  const blade = [
    knife + 4,
    top + 120,
    knife + 4,
    top,
    knife - 4,
    top + 14,
    knife - 10,
    top + 48,
    knife - 10,
    top + 104,
    knife + 2,
    top + 120,
  ];
  roll.trace(polylinePath(tines) + polylinePath([fork, top, fork, foot]) + polylinePath(blade), 4);
  roll.trace(
    polylinePath([fork, top + 120, fork, foot]) +
      polylinePath([knife + 2, top + 120, knife + 2, foot]),
    8,
  );

  const well = radius - RIM - ROUTE_MARGIN;
  const { outline, words } = facts;
  if (!outline) {
    const reach = Math.round(well * 0.86);
    return dial(roll, facts, {
      x: x - reach,
      y: y - reach + 2,
      width: 2 * reach,
      height: 2 * reach - 4,
    });
  }
  const dish = boxInCircle(outline, x, y, well);
  routeKey(roll, routeIn(roll, outline, insetBox(dish, -ROUTE_MARGIN), 4, words).ends, words);
}

function tips(roll: Roll, { distanceM, activeSeconds, units, words }: Facts): void {
  roll.feed(14);
  roll.centred(words.cafe.tip, FONTS.note);
  roll.feed(4);
  for (const percent of TIP_PERCENTS) {
    const share = percent / 100;
    const tip = distanceM
      ? printDistance(distanceM * share, units)
      : printClock(activeSeconds * share);
    const margin = (roll.width - 280) >> 1;
    roll.fill(framePath({ x: roll.left + margin, y: roll.y + 6, width: 19, height: 19 }, 2));
    roll.inset(margin + 32, margin, () =>
      roll.pair(`${percent}%`, tip, { font: FONTS.serif, leader: true }),
    );
  }
}

/** A guest check from a till with a serif face. */
export function cafe(roll: Roll, facts: Facts): void {
  const { words, items } = facts;
  const own = words.cafe;
  const font = FONTS.serif;

  pictogram(roll, "cup", roll.middle + 4, roll.take(84).y + 38, 76, 4);
  roll.centred(own.shop, FONTS.serifLarge);
  if (facts.place) roll.centred(facts.place, font);
  roll.centred(own.motto, FONTS.note);
  rule(roll, "dotted");
  roll.pair(facts.date, facts.detail, { font });
  headedRule(roll, own.special);
  roll.centred(facts.title, FONTS.serifTall);
  if (facts.kind === "workout") placeSetting(roll, facts);
  else picture(roll, facts);

  if (items) {
    headedRule(roll, own.order);
    for (const entry of items.entries) {
      const word = markWordOf(entry, items, facts).toLowerCase();
      const amount = amountOf(entry, items);
      roll.setPair(nameOf(entry, items) + (word && ` (${word})`), amount, { font, leader: true });
      sayEntry(roll, entry, items, facts);
    }
    roundingLine(roll, items, facts, font);
  }
  ledger(roll, facts, font);
  rule(roll, "dotted");
  statList(roll, facts.stats, font);
  rule(roll, "solid");
  roll.pair(words.total, printFigure(facts.headline), { font: FONTS.serifLarge });
  featLines(roll, facts, font);
  if (facts.activeSeconds > 0) tips(roll, facts);

  const { x, y, width } = roll.take(84);
  const scrawl = [
    0, 0, 14, -34, 22, -38, 20, -8, 12, 6, 30, -18, 38, -4, 48, -16, 56, -2, 68, -12, 78, -3, 100,
    -6, 150, -2, 190, 2, 204, 12,
  ];
  roll.write("X", x, y + 50, font);
  roll.trace(polylinePath(scrawl.map((value, index) => value + (index % 2 ? y + 66 : x + 40))), 2);
  roll.fill(rectPath(x, y + 76, width, 2));
  roll.pair(own.signature, own.signed, { font: FONTS.note });
  roll.feed(14);
  roll.centred(own.thanks, font);
}
