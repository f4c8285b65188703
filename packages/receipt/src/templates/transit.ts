import { metresBetween, positionAt } from "@route-receipt/workout";

import { amountOf, markWordOf, nameOf, roundingLine, sayEntry } from "../blocks/entries";
import { bigLine, featLines, statGrid } from "../blocks/figures";
import { ledger } from "../blocks/ledger";
import { pictogram } from "../blocks/pictograms";
import { picture } from "../blocks/picture";
import { headedRule } from "../blocks/rules";
import type { Facts, Itemisation } from "../facts/facts";
import type { Roll } from "../printer/roll";
import { discPath, rectPath } from "../printer/shapes";
import { FONTS, fontToFit } from "../type/fonts";
import { filledIn } from "../wording";

const EDGE = 26;
const RETURN_WITHIN_M = 250;

/** A masked route is an open ticket: "return" would say that both ends are in one zone. */
function ticketOf(facts: Facts): string {
  const own = facts.words.transit;
  if (facts.kind === "period") return filledIn(own.pass, { kind: facts.category });
  if (!facts.outline || facts.outline.masked) return own.open;
  const { xy } = facts.outline;
  const apartM = metresBetween(
    positionAt(xy[0], xy[1]),
    positionAt(xy[xy.length - 2], xy[xy.length - 1]),
  );
  return apartM < Math.min(RETURN_WITHIN_M, (facts.distanceM ?? 0) / 4) ? own.return : own.single;
}

function journey(roll: Roll, { kind, from, until, words }: Facts): void {
  const own = words.transit;
  const [leaves, arrives] = kind === "workout" ? [own.depart, own.arrive] : [own.from, own.until];
  const font = fontToFit(`${from}${until}`, roll.width - 56, FONTS.huge);
  const labelY = roll.nextLine(FONTS.label);
  const y = roll.take(font.capHeight + 20).y + 6;
  roll.write(leaves, roll.left, labelY, FONTS.label);
  roll.write(arrives, roll.right, labelY, FONTS.label, "right");
  roll.write(from, roll.left, y, font);
  roll.write(until, roll.right, y, font, "right");
  pictogram(roll, "arrow", roll.middle, y + (font.capHeight >> 1), 34, 4);
  roll.say(leaves, from, arrives, until);
}

/** The entries as stops on a line diagram. The best is an interchange. */
function callingPoints(roll: Roll, items: Itemisation, facts: Facts): void {
  const x = roll.left + 12;
  const top = roll.y + 15;
  let bottom = top;
  for (const entry of items.entries) {
    const y = (bottom = roll.y + 15);
    if (entry.share > 0) {
      roll.fill(discPath(x, y, entry.mark === "best" ? 12 : 9), "heavy");
      if (entry.mark !== "best") roll.fill(discPath(x, y, 5), "cleared");
    }
    const font = entry.mark === "best" ? FONTS.strong : FONTS.body;
    const amount = amountOf(entry, items);
    const name = `${nameOf(entry, items)} ${markWordOf(entry, items, facts)}`.trim();
    roll.inset(36, 0, () => roll.setPair(name, amount, { font, leader: true }));
    sayEntry(roll, entry, items, facts);
  }
  roll.fill(rectPath(x - 3, top, 6, bottom - top), "heavy");
  roll.inset(36, 0, () => roundingLine(roll, items, facts));
}

/** The conditions of carriage, up both edges. */
function edgeText(roll: Roll, text: string, top: number): void {
  const font = FONTS.sidewaysLabel;
  const count = Math.floor((roll.y - top) / font.cell);
  const line = text.repeat(Math.ceil(count / text.length)).slice(0, count);
  for (const x of [roll.left, roll.right - font.capHeight])
    roll.fill(`M${x - font.capTop} ${roll.y}${font.pathOf(line)}`);
}

/** A rail ticket: departure, arrival, and a line of stops. */
export function transit(roll: Roll, facts: Facts): void {
  const { words, items } = facts;
  const own = words.transit;

  roll.band(() => {
    roll.feed(6);
    pictogram(roll, facts.emblem, roll.right - 34, roll.y + 38, 62);
    roll.inset(0, 76, () => {
      roll.line(own.operator, FONTS.label);
      bigLine(roll, ticketOf(facts), FONTS.large, "left");
    });
  });
  roll.feed(12);
  const top = roll.y;
  roll.inset(EDGE, EDGE, () => {
    roll.pair(facts.kind === "workout" ? facts.title : facts.detail, facts.date, {
      font: FONTS.label,
    });
    roll.feed(12);
    journey(roll, facts);
    if (facts.place)
      roll.pair(own.zone, facts.place, { font: FONTS.label, valueFont: FONTS.strong });
    roll.feed(10);
    statGrid(roll, [facts.headline, ...facts.stats], "boxed");
    roll.feed(6);
    picture(roll, facts, { tallest: 320, marksDistance: true });
    if (items) {
      headedRule(roll, own.callingAt);
      callingPoints(roll, items, facts);
    }
    ledger(roll, facts);
    featLines(roll, facts);
  });
  edgeText(roll, own.edge, top);
  roll.feed(14);
  roll.band(() => roll.pair(own.fare, own.farePaid, { font: FONTS.tall }));
  roll.feed(10);
  roll.centred(own.notice, FONTS.note);
}
