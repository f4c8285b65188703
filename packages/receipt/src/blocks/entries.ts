import type { Entry, Facts, Itemisation } from "../facts/facts";
import type { Roll } from "../printer/roll";
import { type Box, rectPath } from "../printer/shapes";
import type { Font } from "../type/font";
import { FONTS } from "../type/fonts";

const GUTTER = 12;
const SHORTEST_BAR = 74;

export function widestOf(
  entries: readonly Entry[],
  key: "label" | "amount" | "running" | "note",
  font: Font,
): number {
  return Math.max(...entries.map((entry) => font.widthOf(entry[key])));
}

export function markWordOf({ mark }: Entry, items: Itemisation, { words }: Facts): string {
  return mark === "best" ? items.bestWord : mark === "partial" ? words.entries.partial : "";
}

/** "km 3" for a split, but "0.42 km" for the partial one. */
export function nameOf({ label, mark }: Entry, { labelHead }: Itemisation): string {
  return (mark === "partial" ? `${label} ${labelHead}` : `${labelHead} ${label}`).trim();
}

/** The amount with its unit. Where there is none, as on a rest day, the note takes its place. */
export function amountOf({ share, amount, note }: Entry, { amountUnit }: Itemisation): string {
  return share > 0 ? `${amount} ${amountUnit}`.trim() : note;
}

export function sayEntry(roll: Roll, entry: Entry, items: Itemisation, facts: Facts): void {
  const note = entry.share > 0 ? entry.note : "";
  roll.say(nameOf(entry, items), amountOf(entry, items), note, markWordOf(entry, items, facts));
}

/**
 * Bar lengths from 0 to 1. Splits differ by a few per cent, so theirs run from the slowest to the
 * fastest. Quantities start at zero.
 */
function barLengths({ entries }: Itemisation, { kind }: Facts): number[] {
  const shares = entries.map(({ share }) => share);
  if (kind === "period") return shares;
  const spread = Math.max(0.08, 1 - Math.min(...shares));
  return shares.map((share) => 1 - (0.6 * (1 - share)) / spread);
}

/** Solid for the best, a light dither for the partial one, and a darker one for the rest. */
function bar(roll: Roll, box: Box, { mark }: Entry): void {
  if (mark === "best") roll.fill(rectPath(box.x, box.y, box.width, box.height), "heavy");
  else roll.shade(box, mark === "partial" ? "light" : "mid");
}

export function roundingLine(
  roll: Roll,
  { rounding }: Itemisation,
  { words }: Facts,
  font?: Font,
): void {
  if (rounding) roll.pair(words.entries.rounding, rounding, { font });
}

/** A line for each entry: label, bar, note and amount. */
export function entryBars(roll: Roll, items: Itemisation, facts: Facts): void {
  const { entries } = items;
  const barX = roll.left + widestOf(entries, "label", FONTS.body) + GUTTER;
  const amountX = roll.right - widestOf(entries, "amount", FONTS.body) - GUTTER;
  const noteWidth = widestOf(entries, "note", FONTS.label);
  // Where both cannot fit, a split keeps its bar and a period's line keeps its note.
  const spare = amountX - noteWidth - barX - (facts.kind === "workout" ? SHORTEST_BAR + GUTTER : 0);
  const showsNotes = noteWidth > 0 && spare >= 0;
  const room = amountX - barX - (showsNotes ? noteWidth + GUTTER : 0);
  const lengths = barLengths(items, facts);

  entries.forEach((entry, index) => {
    const font = entry.mark === "best" ? FONTS.strong : FONTS.body;
    const y = roll.nextLine();
    roll.write(entry.label, roll.left, y, font);
    roll.write(entry.amount, roll.right, y, font, "right");
    if (showsNotes) roll.write(entry.note, amountX, y + 6, FONTS.label, "right");
    sayEntry(roll, entry, items, facts);
    if (room < SHORTEST_BAR || entry.share === 0) return;

    const word = markWordOf(entry, items, facts);
    const wordWidth = FONTS.label.widthOf(word) + 6;
    const isPartial = entry.mark === "partial";
    const length = isPartial
      ? Math.min(room * lengths[index], room - wordWidth)
      : room * lengths[index];
    const width = 2 * Math.max(1, Math.floor(length / 2));
    bar(roll, { x: barX, y, width, height: 20 }, entry);
    if (isPartial) roll.write(word, barX + width + 6, y + 4, FONTS.label);
    else if (wordWidth < width)
      roll.reversed(() => roll.write(word, barX + width - 4, y + 4, FONTS.label, "right"));
  });
  roundingLine(roll, items, facts);
}

/** The entries as a small column chart, with the marked ones named below it. */
export function entryColumns(roll: Roll, items: Itemisation, facts: Facts, height: number): void {
  const { entries } = items;
  const { x, y, width } = roll.take(height + 6);
  const pitch = 2 * Math.floor(Math.min(72, (width + 4) / entries.length) / 2);
  const barWidth = pitch - (pitch > 16 ? 6 : 2);
  const left = x + ((width - pitch * (entries.length - 1) - barWidth) >> 1);
  const labels = columnLabels(entries, pitch);
  const labelY = roll.nextLine(FONTS.label);
  roll.fill(rectPath(x, y + height + 2, width, 2));

  barLengths(items, facts).forEach((length, index) => {
    const barHeight = 2 * Math.ceil((height * length) / 2);
    const barX = left + index * pitch;
    bar(
      roll,
      { x: barX, y: y + height - barHeight, width: barWidth, height: barHeight },
      entries[index],
    );
    const reach = FONTS.label.widthOf(labels[index]) >> 1;
    const middle = Math.max(x + reach, Math.min(barX + barWidth / 2, x + width - reach - 1));
    roll.write(labels[index], middle, labelY, FONTS.label, "centre");
  });
  for (const entry of entries) {
    if (!entry.mark) continue;
    const name = `${markWordOf(entry, items, facts)}: ${nameOf(entry, items)}`;
    roll.pair(name, amountOf(entry, items), {
      font: FONTS.label,
      leader: true,
    });
  }
}

/** The first word of as many labels as have room, evenly spaced. */
function columnLabels(entries: readonly Entry[], pitch: number): string[] {
  const labels = entries.map(({ label, mark }) => (mark === "partial" ? "" : label.split(" ")[0]));
  const widest = Math.max(...labels.map((label) => FONTS.label.widthOf(label)));
  const every = Math.ceil((widest + 3) / pitch);
  const step = every > 2 ? 5 * Math.ceil(every / 5) : every;
  return labels.map((label, index) => ((index + 1) % step === 0 ? label : ""));
}
