import {
  addDays,
  heightFigure,
  type LocalDate,
  printClock,
  printDate,
  printDistance,
  printFigure,
  streakOn,
  type Workout,
} from "@route-receipt/workout";

import type { PeriodFacts } from "./facts";
import { filledIn } from "../wording";

type PeriodRecord = { label: string; value: string; date: string };

/** The first of those with the highest score, or null if none scores above zero. */
export function topOf<Item>(
  items: readonly Item[],
  scoreOf: (item: Item) => number | null,
): { item: Item; score: number } | null {
  let top = null;
  for (const item of items) {
    const score = scoreOf(item) ?? 0;
    if (score > (top?.score ?? 0)) top = { item, score };
  }
  return top;
}

export function recordsOf({ workouts, byDate, words, units }: PeriodFacts): PeriodRecord[] {
  const dayOf = (date: LocalDate): string => printDate(date, words.dates.dayAndMonth);
  const record = (
    label: string,
    scoreOf: (workout: Workout) => number | null,
    print: (score: number) => string,
  ): PeriodRecord[] => {
    const top = topOf(workouts, scoreOf);
    return top ? [{ label, value: print(top.score), date: dayOf(top.item.localDate) }] : [];
  };

  const { farthest, longest, highest, longestStreak, streakDays, endedOn } = words.period;
  const records = [
    ...record(
      farthest,
      (it) => it.distanceM,
      (m) => printDistance(m, units),
    ),
    ...record(longest, (it) => it.activeSeconds, printClock),
    ...record(
      highest,
      (it) => it.climbM,
      (m) => printFigure(heightFigure(m, units)),
    ),
  ];
  const dates = new Set(byDate.keys());
  const streak = topOf([...dates], (date) =>
    dates.has(addDays(date, 1)) ? 0 : streakOn(date, dates),
  );
  if (streak && streak.score > 1) {
    const value = filledIn(streakDays, { days: streak.score });
    records.push({
      label: longestStreak,
      value,
      date: filledIn(endedOn, { date: dayOf(streak.item) }),
    });
  }
  return records;
}
