import {
  daysBetween,
  groupBy,
  isCounted,
  isWithin,
  type Period,
  printDate,
  printNumber,
  stableId,
  totalsByType,
  totalsOf,
  type Workout,
  WORKOUT_TYPES,
} from "@route-receipt/workout";

import type { Locale, PeriodFacts } from "./facts";
import { periodItems } from "./period-items";
import { cityOf, statsOf } from "./stats";
import { serialOf } from "./workout-facts";
import type { PeriodSubject } from "../subject";
import { filledIn, type ReceiptWording } from "../wording";

const MOST_PLACES = 2;

function dateLineOf({ kind, first, last }: Period, { dates }: ReceiptWording): string {
  if (kind === "week")
    return `${printDate(first, dates.dayAndMonth)} - ${printDate(last, dates.dayMonthYear)}`;
  return printDate(first, { day: dates.full, month: dates.monthAndYear, year: dates.year }[kind]);
}

/** The most visited cities first. */
function placesOf(workouts: readonly Workout[], words: ReceiptWording): string | null {
  const cities = [...groupBy(workouts, ({ cityName }) => cityName).values()]
    .sort((a, b) => b.length - a.length)
    .flatMap(([workout]) => cityOf(workout) ?? []);
  const places = cities.slice(0, MOST_PLACES).join(", ");
  const number = cities.length - MOST_PLACES;
  return number > 0 ? filledIn(words.period.morePlaces, { places, number }) : places || null;
}

export function periodFacts(subject: PeriodSubject, locale: Locale): PeriodFacts {
  const { period, typeFilter, outlines } = subject;
  const { words } = locale;
  const types = WORKOUT_TYPES.filter((type) => !typeFilter.length || typeFilter.includes(type));
  const workouts = subject.workouts
    .filter((it) => isCounted(it) && types.includes(it.type) && isWithin(period, it.localDate))
    .sort((a, b) => a.startMs - b.startMs);
  const byDate = groupBy(workouts, ({ localDate }) => localDate);
  const byType = totalsByType(workouts).sort((a, b) => b.count - a.count);
  // A pace over several types would mean nothing.
  const figures = statsOf(
    totalsOf(workouts),
    byType.length === 1 ? byType[0].effort : null,
    locale,
  );
  const counts = [{ label: words.figures.workouts, value: printNumber(workouts.length), unit: "" }];
  const days = daysBetween(period.first, period.last) + 1;
  if (days > 1)
    counts.push({ label: words.figures.activeDays, value: `${byDate.size}/${days}`, unit: "" });

  const source = { ...locale, period, workouts, byDate };
  // The first workout makes the id this person's own, and holds still while the period fills up.
  const id = stableId(`${period.kind} ${period.first} ${types} ${workouts[0]?.id}`);
  const typeNames = types.map((type) => words.types[type]).join(" + ");
  return {
    ...source,
    ...figures,
    kind: "period",
    id,
    serial: serialOf(id, words),
    title: words.titles[period.kind],
    category: words.kinds[period.kind],
    detail:
      types.length === WORKOUT_TYPES.length
        ? words.period.allTypes
        : filledIn(words.period.only, { types: typeNames }),
    emblem: byType[0]?.type ?? types[0],
    date: dateLineOf(period, words),
    from: printDate(period.first, words.dates.dayAndMonth),
    until: printDate(period.last, words.dates.dayAndMonth),
    place: placesOf(workouts, words),
    stats: [...counts, ...figures.stats],
    outlines,
    items: workouts.length > 0 ? periodItems(source) : null,
    feats: days > 1 && byDate.size === days ? [words.feats.everyDay] : [],
  };
}
