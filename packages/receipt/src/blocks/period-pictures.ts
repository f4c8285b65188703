import {
  datesIn,
  groupBy,
  type LocalDate,
  periodAround,
  printClock,
  printDate,
  printDistance,
  weekdayOf,
  type Workout,
} from "@route-receipt/workout";

import { pictogram } from "./pictograms";
import { insetBox, routeLine } from "./route";
import { dashesPath } from "./rules";
import type { PeriodFacts } from "../facts/facts";
import { topOf } from "../facts/records";
import { clockAt } from "../facts/workout-facts";
import type { Roll } from "../printer/roll";
import { type Box, discPath, rectPath } from "../printer/shapes";
import { FONTS } from "../type/fonts";
import { filledIn } from "../wording";

const MOST_THUMBNAILS = 12;
const MOST_PIPS = 3;

/** A workout's route, or its type's sign where it has none to show. */
function thumbnail(roll: Roll, workout: Workout, { outlines }: PeriodFacts, box: Box): void {
  const outline = outlines.get(workout.id);
  const side = Math.min(box.width, box.height);
  if (outline) routeLine(roll, outline, box, side > 110 ? 4 : 2);
  else {
    const size = Math.min(88, Math.max(30, side * 0.7));
    pictogram(roll, workout.type, box.x + box.width / 2, box.y + box.height / 2, size);
  }
}

/** The longest with a route to show, or else the longest. */
function standoutOf(workouts: readonly Workout[], { outlines }: PeriodFacts): Workout {
  const farthest = topOf(workouts, ({ id, distanceM }) => (outlines.has(id) ? distanceM : 0));
  return (farthest ?? topOf(workouts, ({ activeSeconds }) => activeSeconds))?.item ?? workouts[0];
}

function contactSheet(
  roll: Roll,
  workouts: readonly Workout[],
  facts: PeriodFacts,
  captionOf: (workout: Workout) => string,
): void {
  const shown = workouts.slice(0, MOST_THUMBNAILS);
  const fitsFour = roll.width >= 420 && shown.length > 6 && shown.length !== 9;
  const across = shown.length === 4 ? 2 : Math.min(shown.length, fitsFour ? 4 : 3);
  const width = Math.floor(roll.width / across);
  const hasRoutes = shown.some(({ id }) => facts.outlines.has(id));
  const height = Math.min(width, !hasRoutes ? 130 : across === 1 ? 280 : 190);
  for (let first = 0; first < shown.length; first += across) {
    const row = shown.slice(first, first + across);
    const { y } = roll.take(height + 42);
    row.forEach((workout, index) => {
      const x = roll.middle - ((row.length * width) >> 1) + index * width;
      const { distanceM, activeSeconds } = workout;
      const figure = distanceM ? printDistance(distanceM, facts.units) : printClock(activeSeconds);
      thumbnail(roll, workout, facts, insetBox({ x, y, width, height }, 12));
      roll.write(captionOf(workout), x + (width >> 1), y + height, FONTS.label, "centre");
      roll.write(figure, x + (width >> 1), y + height + 20, FONTS.label, "centre");
    });
  }
  roll.say(facts.words.pictures.routes);
  const number = workouts.length - shown.length;
  if (number > 0) roll.centred(filledIn(facts.words.period.moreRoutes, { number }), FONTS.note);
}

const dayOfMonth = (date: LocalDate): number => Number(date.slice(8));

function calendar(roll: Roll, facts: PeriodFacts): void {
  const { period, weekStart, byDate, words } = facts;
  const width = Math.floor(roll.width / 7);
  const left = roll.middle - ((7 * width) >> 1);
  const xOf = (date: LocalDate): number => left + ((weekdayOf(date) - weekStart + 7) % 7) * width;

  const headY = roll.nextLine(FONTS.label);
  for (const date of datesIn(periodAround("week", period.first, weekStart)))
    roll.write(printDate(date, words.dates.weekdayInitials), xOf(date) + 2, headY, FONTS.label);
  for (const week of groupBy(
    datesIn(period),
    (it) => periodAround("week", it, weekStart).first,
  ).values()) {
    const { y } = roll.take(width + 20);
    roll.fill(dashesPath(left, y + 2, 7 * width, 2, 6));
    for (const date of week) {
      const workouts = byDate.get(date);
      const x = xOf(date);
      roll.write(`${dayOfMonth(date)}`, x + 2, y + 9, FONTS.label);
      if (!workouts) continue;
      thumbnail(
        roll,
        standoutOf(workouts, facts),
        facts,
        insetBox({ x, y: y + 20, width, height: width }, 6),
      );
      for (let pip = 0; pip < Math.min(workouts.length, MOST_PIPS); pip++)
        roll.fill(discPath(x + 27 + 8 * pip, y + 16, 3));
    }
  }
  roll.say(words.pictures.calendar);
}

/** A row for each month and a hole for each active day. */
function punchCard(roll: Roll, { period, byDate, words }: PeriodFacts): void {
  const pitch = Math.floor((roll.width - 36) / 31);
  const radius = Math.floor(pitch / 2) - 1;
  const left = roll.middle - ((31 * pitch + 36) >> 1);
  for (const dates of groupBy(datesIn(period), (date) => date.slice(0, 7)).values()) {
    const y = roll.take(19).y + 9;
    roll.write(printDate(dates[0], words.dates.month), left, y - 6, FONTS.label);
    dates.forEach((date, day) => {
      const x = left + 36 + day * pitch + (pitch >> 1);
      roll.fill(byDate.has(date) ? discPath(x, y, radius) : rectPath(x - 1, y - 1, 2, 2), "heavy");
    });
  }
  roll.say(words.pictures.calendar);
}

function routesOfTheMonths(roll: Roll, facts: PeriodFacts): void {
  const { workouts, outlines, words } = facts;
  const drawable = workouts.filter(({ id }) => outlines.has(id));
  const months = [...groupBy(drawable, ({ localDate }) => localDate.slice(0, 7)).values()];
  if (months.length === 0) return;
  roll.feed(16);
  roll.centred(words.period.monthlyRoutes, FONTS.label);
  const standouts = months.map((month) => standoutOf(month, facts));
  contactSheet(roll, standouts, facts, (it) => printDate(it.localDate, words.dates.dayAndMonth));
}

function noSale(roll: Roll, { words }: PeriodFacts): void {
  roll.feed(20);
  roll.centred(words.period.noSale, FONTS.large);
  roll.centred(words.period.noSaleNote, FONTS.note);
  roll.feed(20);
}

/** Small routes for a day or a week, a calendar for a month, and a punch card for a year. */
export function periodPicture(roll: Roll, facts: PeriodFacts): void {
  const { period, workouts, words } = facts;
  if (workouts.length === 0) return noSale(roll, facts);
  switch (period.kind) {
    case "day":
      return contactSheet(roll, workouts, facts, (it) => clockAt(it.startMs, it, words));
    case "week":
      return contactSheet(roll, workouts, facts, (it) =>
        printDate(it.localDate, words.dates.weekday),
      );
    case "month":
      return calendar(roll, facts);
    case "year":
      punchCard(roll, facts);
      return routesOfTheMonths(roll, facts);
  }
}
