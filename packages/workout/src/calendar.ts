import moment from "moment";

/** A calendar date with no time zone, as YYYY-MM-DD. Sorts as text. */
export type LocalDate = string;

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const PERIOD_KINDS = ["day", "week", "month", "year"] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** Both ends are inside the period. */
export type Period = { kind: PeriodKind; first: LocalDate; last: LocalDate };

// Dates are reckoned in UTC, where every day has 24 hours.
const momentOf = (date: LocalDate): moment.Moment => moment.utc(Date.parse(date));
const dateOf = (instant: moment.Moment): LocalDate => instant.toISOString().slice(0, 10);

/** The wall clock at an instant, for an offset from UTC. */
export function wallClock(instantMs: number, utcOffsetMinutes: number): moment.Moment {
  return moment.utc(instantMs + utcOffsetMinutes * 60_000);
}

export function localDateAt(instantMs: number, utcOffsetMinutes: number): LocalDate {
  return dateOf(wallClock(instantMs, utcOffsetMinutes));
}

export function deviceOffsetMinutes(instantMs: number): number {
  return moment(instantMs).utcOffset();
}

export function deviceDateAt(instantMs: number): LocalDate {
  return localDateAt(instantMs, deviceOffsetMinutes(instantMs));
}

/** The instant at which a date begins on this device. */
export function deviceMidnightMs(date: LocalDate): number {
  return moment(date).valueOf();
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOf(momentOf(date).add(days, "day"));
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return momentOf(to).diff(momentOf(from), "days");
}

export function weekdayOf(date: LocalDate): Weekday {
  return momentOf(date).day() as Weekday;
}

export function periodAround(kind: PeriodKind, date: LocalDate, weekStart: Weekday): Period {
  if (kind === "week") {
    const first = addDays(date, -((weekdayOf(date) - weekStart + 7) % 7));
    return { kind, first, last: addDays(first, 6) };
  }
  return {
    kind,
    first: dateOf(momentOf(date).startOf(kind)),
    last: dateOf(momentOf(date).endOf(kind)),
  };
}

export function shiftPeriod({ kind, first }: Period, steps: number): Period {
  return periodAround(kind, dateOf(momentOf(first).add(steps, kind)), weekdayOf(first));
}

export function datesIn({ first, last }: Pick<Period, "first" | "last">): LocalDate[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, day) => addDays(first, day));
}

export function isWithin(
  { first, last }: Pick<Period, "first" | "last">,
  date: LocalDate,
): boolean {
  return first <= date && date <= last;
}

/** `pattern` takes moment's tokens. */
export function printDate(date: LocalDate, pattern: string): string {
  return momentOf(date).format(pattern);
}
