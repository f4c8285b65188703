import {
  addDays,
  datesIn,
  daysBetween,
  groupBy,
  isCounted,
  type LocalDate,
  type Outline,
  type Period,
  periodAround,
  shiftPeriod,
  streakOn,
  type Totals,
  totalsOf,
  type Units,
  type Weekday,
  type Workout,
  type WorkoutType,
} from "@route-receipt/workout";

const RECENT_DAYS = 7;

/** The last few weeks, which is all that widgets need however long the history is. */
export type RecentHistory = {
  /** The first date that `workouts` covers. */
  since: LocalDate;
  /** Oldest first. */
  workouts: readonly Workout[];
  /** How many days the current streak reaches back beyond `since`. */
  earlierStreakDays: number;
  /** By workout id, for the routes that may be shown. The key changes whenever the line does. */
  routeKeys: ReadonlyMap<string, string>;
  isFirstRun: boolean;
};

/** By route key. */
export type Outlines = ReadonlyMap<string, Outline>;

export type WidgetSettings = { units: Units; weekStart: Weekday };

/** What stands for a workout in a picture: its route, or without one the mark of its type. */
export type Sketch = { type: WorkoutType; routeKey?: string };

export type DayTally = { date: LocalDate; totals: Totals; sketches: Sketch[] };

export type Tally = {
  state: "current";
  today: LocalDate;
  units: Units;
  week: Period;
  days: DayTally[];
  totals: Totals;
  lastWeekTotals: Totals;
  streakDays: number;
  isTodayDone: boolean;
  /** The seven days that end today. */
  recent: { date: LocalDate; isActive: boolean }[];
};

/** All that the widgets show on one date. `lapsed` is for when the timeline has run out. */
export type WidgetModel = Tally | { state: "firstRun" | "lapsed" };

function streakWithin(
  { since, earlierStreakDays }: RecentHistory,
  activeDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): number {
  const days = streakOn(today, activeDates);
  const lastDate = activeDates.has(today) ? today : addDays(today, -1);
  return days > daysBetween(since, lastDate) ? days + earlierStreakDays : days;
}

export function modelOn(
  today: LocalDate,
  history: RecentHistory,
  { units, weekStart }: WidgetSettings,
): WidgetModel {
  if (history.isFirstRun) return { state: "firstRun" };

  const byDate = groupBy(history.workouts.filter(isCounted), ({ localDate }) => localDate);
  const workoutsOn = (date: LocalDate): Workout[] => byDate.get(date) ?? [];
  const week = periodAround("week", today, weekStart);
  const dates = datesIn(week);

  return {
    state: "current",
    today,
    units,
    week,
    days: dates.map((date) => ({
      date,
      totals: totalsOf(workoutsOn(date)),
      sketches: workoutsOn(date).map(({ id, type }) => ({
        type,
        routeKey: history.routeKeys.get(id),
      })),
    })),
    totals: totalsOf(dates.flatMap(workoutsOn)),
    lastWeekTotals: totalsOf(datesIn(shiftPeriod(week, -1)).flatMap(workoutsOn)),
    streakDays: streakWithin(history, new Set(byDate.keys()), today),
    isTodayDone: byDate.has(today),
    recent: datesIn({ first: addDays(today, 1 - RECENT_DAYS), last: today }).map((date) => ({
      date,
      isActive: byDate.has(date),
    })),
  };
}
