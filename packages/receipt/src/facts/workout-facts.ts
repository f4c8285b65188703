import {
  barcodeValueOf,
  daysBetween,
  localDateAt,
  printDate,
  wallClock,
  type Workout,
} from "@route-receipt/workout";

import type { Locale, WorkoutFacts } from "./facts";
import { isNegativeSplit, splitItems } from "./split-items";
import { cityOf, statsOf } from "./stats";
import type { WorkoutSubject } from "../subject";
import { filledIn, type ReceiptWording } from "../wording";

export function serialOf(id: string, words: ReceiptWording): string {
  return filledIn(words.number, { serial: barcodeValueOf(id).slice(0, 4) });
}

export function clockAt(instantMs: number, workout: Workout, words: ReceiptWording): string {
  return wallClock(instantMs, workout.utcOffsetMinutes).format(words.dates.clock);
}

function occasionOf({
  virtual,
  startMs,
  utcOffsetMinutes,
}: Workout): keyof ReceiptWording["titles"] {
  if (virtual) return "virtual";
  const hour = wallClock(startMs, utcOffsetMinutes).hour();
  if (hour < 4 || hour >= 22) return "night";
  return hour < 12 ? "morning" : hour < 17 ? "afternoon" : "evening";
}

export function workoutFacts(
  { workout, outline, splits, feats }: WorkoutSubject,
  locale: Locale,
  showSplits: boolean,
): WorkoutFacts {
  const { words } = locale;
  const type = words.types[workout.type];
  const from = clockAt(workout.startMs, workout, words);
  const nights = daysBetween(
    workout.localDate,
    localDateAt(workout.endMs, workout.utcOffsetMinutes),
  );
  const until = clockAt(workout.endMs, workout, words) + (nights > 0 ? `+${nights}` : "");
  const figures = statsOf({ ...workout, distanceM: workout.distanceM ?? 0 }, workout, locale);
  // With no distance there is little to list, so the receipt doubles as a time card.
  if (figures.distanceM === null)
    figures.stats.unshift(
      { label: words.figures.clockedIn, value: from, unit: "" },
      { label: words.figures.clockedOut, value: until, unit: "" },
    );
  const isOnEarth = outline !== null && !workout.virtual;
  return {
    ...locale,
    ...figures,
    kind: "workout",
    id: workout.id,
    serial: serialOf(workout.id, words),
    title: filledIn(words.titles[occasionOf(workout)], { type }),
    category: type,
    emblem: workout.type,
    date: printDate(workout.localDate, words.dates.full),
    detail: `${from}-${until}`,
    from,
    until,
    place: cityOf(workout) ?? (isOnEarth ? words.unknownPlace : null),
    outline,
    items: showSplits && splits.length > 0 ? splitItems(splits, workout.type, locale) : null,
    feats: [
      feats.isLongest && filledIn(words.feats.longest, { type }),
      feats.streakDays > 1 && filledIn(words.feats.streak, { days: feats.streakDays }),
      showSplits && workout.type === "run" && isNegativeSplit(splits) && words.feats.negativeSplit,
    ].filter((feat) => feat !== false),
  };
}
