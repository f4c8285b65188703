import { markWordOf, roundingLine, sayEntry, widestOf } from "../blocks/entries";
import { bigFigure, bigLine, featLines, statGrid } from "../blocks/figures";
import { ledger } from "../blocks/ledger";
import { picture } from "../blocks/picture";
import { chequers, framed, headedRule, rule } from "../blocks/rules";
import type { Facts, Itemisation } from "../facts/facts";
import { timeStat } from "../facts/stats";
import type { Roll } from "../printer/roll";
import { discPath, rectPath } from "../printer/shapes";
import { FONTS } from "../type/fonts";

const GUTTER = 16;
const NARROWEST_CHART = 70;

/** A race number, pinned at its four corners. */
function bib(roll: Roll, facts: Facts): void {
  const top = roll.y;
  framed(roll, 4, 10, () => {
    roll.inset(30, 30, () => roll.centred(facts.title, FONTS.strong));
    bigFigure(roll, facts.headline, FONTS.colossal);
    roll.inset(30, 30, () => roll.centred(facts.place ?? facts.category));
  });
  for (const x of [roll.left + 22, roll.right - 22])
    for (const y of [top + 22, roll.y - 22]) roll.fill(discPath(x, y, 8, 5));
}

/** Each entry against the average: ahead to the right, behind to the left. */
function timingTable(roll: Roll, items: Itemisation, facts: Facts): void {
  const { entries } = items;
  const own = facts.words.race;
  const runningHead = facts.kind === "workout" ? own.elapsed : own.running;
  const amountHead = facts.kind === "workout" ? own.split : items.amountUnit;
  const runningWidth = Math.max(
    widestOf(entries, "running", FONTS.body),
    FONTS.label.widthOf(runningHead),
  );
  const amountX =
    roll.left +
    widestOf(entries, "label", FONTS.body) +
    GUTTER +
    Math.max(48, widestOf(entries, "amount", FONTS.body));
  const room = roll.right - runningWidth - amountX - 2 * GUTTER;
  const axis = amountX + GUTTER + (room >> 1);
  const hasChart = room >= NARROWEST_CHART;
  const average = entries.reduce((sum, { share }) => sum + share, 0) / entries.length;
  const widestGap = Math.max(0.02, ...entries.map(({ share }) => Math.abs(share - average)));

  roll.band(() => {
    const y = roll.nextLine(FONTS.label);
    roll.write(items.labelHead, roll.left - 6, y, FONTS.label);
    roll.write(amountHead, amountX, y, FONTS.label, "right");
    if (hasChart) roll.write(own.versusAverage, axis, y, FONTS.label, "centre");
    roll.write(runningHead, roll.right + 6, y, FONTS.label, "right");
  });
  roll.feed(6);
  for (const entry of entries) {
    const y = roll.nextLine();
    const font = entry.mark === "best" ? FONTS.strong : FONTS.body;
    roll.write(entry.label, roll.left, y, font);
    roll.write(entry.amount, amountX, y, font, "right");
    if (room > -GUTTER) roll.write(entry.running, roll.right, y, font, "right");
    sayEntry(roll, entry, items, facts);
    if (!hasChart) continue;

    const reach = 2 * Math.round(((entry.share - average) / widestGap) * (room / 4 - 1));
    roll.fill(rectPath(axis - 1, y - 6, 2, 30));
    if (reach >= 0) roll.fill(rectPath(axis, y + 3, reach, 14), "heavy");
    else roll.shade({ x: axis + reach - 1, y: y + 3, width: -reach, height: 14 });
    const word = markWordOf(entry, items, facts);
    if (FONTS.label.widthOf(word) < room / 2)
      roll.write(
        word,
        axis + (reach < 0 ? 7 : -6),
        y + 4,
        FONTS.label,
        reach < 0 ? "left" : "right",
      );
    else roll.setWrapped(word && `^ ${word}`, FONTS.label, "left");
  }
  roundingLine(roll, items, facts);
}

/** The slip that a timing van hands a finisher. */
export function race(roll: Roll, facts: Facts): void {
  const { words, items } = facts;
  const own = words.race;
  const time = timeStat(facts.activeSeconds, facts);
  const timeLabel = facts.kind === "workout" ? own.finishTime : time.label;

  chequers(roll, 3);
  roll.feed(10);
  bigLine(roll, facts.kind === "workout" ? own.heading : own.standings);
  roll.pair(facts.date, facts.detail);
  roll.feed(12);
  bib(roll, facts);
  if (facts.distanceM !== null) {
    roll.feed(16);
    roll.setWrapped(timeLabel, FONTS.label, "centre");
    bigFigure(roll, { ...time, label: timeLabel }, FONTS.huge);
  }
  roll.feed(6);
  statGrid(
    roll,
    facts.stats.filter(({ label }) => label !== time.label),
    "open",
  );
  roll.feed(14);
  if (items) timingTable(roll, items, facts);
  ledger(roll, facts);
  if (facts.kind === "period" || facts.outline) headedRule(roll, own.course);
  picture(roll, facts);
  rule(roll);
  roll.pair(own.position, facts.activeSeconds > 0 ? own.positionHeld : own.didNotStart, {
    leader: true,
  });
  featLines(roll, facts);
  roll.feed(8);
  roll.centred(own.timing, FONTS.note);
  roll.feed(14);
  chequers(roll, 2);
}
