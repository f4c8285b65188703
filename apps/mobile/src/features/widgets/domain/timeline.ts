import {
  addDays,
  datesIn,
  deviceDateAt,
  deviceMidnightMs,
  type LocalDate,
  type Period,
  periodAround,
  shiftPeriod,
  type Weekday,
} from "@route-receipt/workout";

import { modelOn, type RecentHistory, type WidgetModel, type WidgetSettings } from "./model";

/** Fourteen days from any moment can end on the fifteenth date, if the clocks go forward. */
const DAYS_AHEAD = 15;

/** In force from `fromMs` until the next entry. */
export type TimelineEntry = { fromMs: number; model: WidgetModel };

/** The dates whose workouts a timeline made today can show. */
export function reachOf(today: LocalDate, weekStart: Weekday): Pick<Period, "first" | "last"> {
  return {
    first: shiftPeriod(periodAround("week", today, weekStart), -1).first,
    last: periodAround("week", addDays(today, DAYS_AHEAD), weekStart).last,
  };
}

/**
 * An entry for each midnight, so that widgets stay right while the app is closed. The first is for
 * the midnight just past, which keeps the timeline the same all day. The last names no date, since
 * it stays up for as long as the app is not opened.
 */
export function timelineOf(
  history: RecentHistory,
  settings: WidgetSettings,
  nowMs: number,
): TimelineEntry[] {
  const today = deviceDateAt(nowMs);
  const entryFor = (date: LocalDate): TimelineEntry => ({
    fromMs: deviceMidnightMs(date),
    model: modelOn(date, history, settings),
  });
  if (history.isFirstRun) return [entryFor(today)];

  const last = addDays(today, DAYS_AHEAD);
  return [
    ...datesIn({ first: today, last }).map(entryFor),
    { fromMs: deviceMidnightMs(addDays(last, 1)), model: { state: "lapsed" } },
  ];
}
