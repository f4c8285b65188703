import { addDays, type LocalDate } from "./calendar";

/** Consecutive active dates that end on `today` or the day before. */
export function streakOn(today: LocalDate, activeDates: ReadonlySet<LocalDate>): number {
  let date = activeDates.has(today) ? today : addDays(today, -1);
  let days = 0;
  for (; activeDates.has(date); date = addDays(date, -1)) days++;
  return days;
}
