import {
  datesIn,
  distanceFigure,
  groupBy,
  type LocalDate,
  periodAround,
  printClock,
  printDate,
  printNumber,
  totalsOf,
  type Workout,
} from "@route-receipt/workout";

import type { Entry, Itemisation, Locale, PeriodFacts } from "./facts";
import { clockAt } from "./workout-facts";
import { filledIn } from "../wording";

type Group = { label: string; workouts: Workout[] };
type Source = Locale & Pick<PeriodFacts, "period" | "workouts" | "byDate">;

const MOST_WORKOUT_LINES = 12;
const TITLES = { day: "workouts", week: "days", month: "weeks", year: "months" } as const;
const NOTHING = "-";

function workoutsOfDay({ workouts, words }: Source): Group[] {
  const groups = workouts.slice(0, MOST_WORKOUT_LINES).map((workout) => ({
    label: `${clockAt(workout.startMs, workout, words)} ${words.types[workout.type]}`,
    workouts: [workout],
  }));
  const rest = workouts.slice(MOST_WORKOUT_LINES);
  const restLabel = filledIn(words.entries.more, { number: rest.length });
  return rest.length > 0 ? [...groups, { label: restLabel, workouts: rest }] : groups;
}

function daySpanOf(dates: LocalDate[]): string {
  const [first, last] = [dates[0], dates[dates.length - 1]].map((date) => date.slice(8));
  return first === last ? first : `${first}-${last}`;
}

function groupsOf(source: Source): Group[] {
  const { period, byDate, weekStart, words } = source;
  const grouped = (keyOf: (date: LocalDate) => string, labelOf: (dates: LocalDate[]) => string) =>
    Array.from(groupBy(datesIn(period), keyOf).values(), (dates) => ({
      label: labelOf(dates),
      workouts: dates.flatMap((date) => byDate.get(date) ?? []),
    }));
  switch (period.kind) {
    case "day":
      return workoutsOfDay(source);
    case "week":
      return grouped(String, ([date]) => printDate(date, words.dates.weekday));
    case "month":
      return grouped(
        (date) => periodAround("week", date, weekStart).first,
        (dates) => `${daySpanOf(dates)} ${printDate(period.first, words.dates.month)}`,
      );
    case "year":
      return grouped(
        (date) => date.slice(0, 7),
        ([date]) => printDate(date, words.dates.month),
      );
  }
}

/** Each distance is rounded by itself, so a till's rounding line makes the column add up. */
function roundingOf(amounts: string[], subtotal: string): string | null {
  const hundredths = (printed: string): number => Number(printed.replace(/\D/g, ""));
  const gap = amounts.reduce((left, amount) => left - hundredths(amount), hundredths(subtotal));
  return gap === 0 ? null : `${gap > 0 ? "+" : "-"}${printNumber(Math.abs(gap) / 100, 2)}`;
}

export function periodItems(source: Source): Itemisation {
  const { period, words, units } = source;
  const groups = groupsOf(source).map((group) => ({ ...group, ...totalsOf(group.workouts) }));
  const total = totalsOf(source.workouts);
  const isByDistance = total.distanceM > 0;
  const measure = isByDistance ? "distanceM" : "activeSeconds";
  const print = isByDistance ? (metres: number) => distanceFigure(metres, units).value : printClock;

  const quantities = groups.map((group) => group[measure]);
  const most = Math.max(...quantities);
  // The line that gathers up the rest of a long day is no match for a single workout.
  const isContest = quantities.filter(Boolean).length > 1 && groups.length <= MOST_WORKOUT_LINES;
  const best = isContest ? quantities.indexOf(most) : -1;
  const noteOn = ({ count, activeSeconds }: (typeof groups)[number]): string => {
    if (count === 0) return words.entries.rest;
    const showsTime = isByDistance && (period.kind === "day" || period.kind === "week");
    return showsTime ? printClock(activeSeconds) : filledIn(words.entries.times, { number: count });
  };

  let soFar = 0;
  const entries = groups.map((group, index): Entry => ({
    label: group.label,
    amount: group[measure] > 0 ? print(group[measure]) : NOTHING,
    running: print((soFar += group[measure])),
    note: noteOn(group),
    share: group[measure] / (most || 1),
    mark: index === best ? "best" : null,
  }));
  const subtotal = print(total[measure]);
  const amounts = entries.map(({ amount }) => amount);
  return {
    title: words.entries[TITLES[period.kind]],
    labelHead: "",
    amountUnit: isByDistance ? units : "",
    bestWord: words.entries.best,
    entries,
    rounding: isByDistance ? roundingOf(amounts, subtotal) : null,
    subtotal,
  };
}
