import {
  distanceFigure,
  type Effort,
  heightFigure,
  printClock,
  printNumber,
  tempoOf,
  type Totals,
  type Workout,
} from "@route-receipt/workout";

import type { Facts, Locale, Stat } from "./facts";

const LONGEST_PLACE = 64;

export function timeStat(seconds: number, { words }: Locale): Stat {
  return { label: words.figures.time, value: printClock(seconds), unit: "" };
}

/** The headline, and after it every figure that the data holds. */
export function statsOf(
  { distanceM, activeSeconds, energyKcal, climbM }: Omit<Totals, "count">,
  effort: Effort | null,
  locale: Locale,
): Pick<Facts, "headline" | "stats" | "distanceM" | "activeSeconds"> {
  const { words, units } = locale;
  const { figures } = words;
  const tempo = effort && tempoOf(effort, units);
  const [headline, ...stats] = [
    distanceM > 0 && { label: figures.distance, ...distanceFigure(distanceM, units) },
    timeStat(activeSeconds, locale),
    tempo && { label: figures[tempo.kind], value: tempo.value, unit: tempo.unit },
    energyKcal && {
      label: figures.energy,
      value: printNumber(energyKcal),
      unit: figures.kilocalories,
    },
    climbM !== null && { label: figures.climb, ...heightFigure(climbM, units) },
  ].filter((stat) => !!stat);
  return { headline, stats, distanceM: distanceM || null, activeSeconds };
}

/** The city's name, cut short if it would fill the receipt. */
export function cityOf({ cityName }: Workout): string | null {
  const characters = Array.from(cityName?.replace(/\s+/g, " ").trim() ?? "");
  if (characters.length > LONGEST_PLACE) characters.splice(LONGEST_PLACE - 1, Infinity, "…");
  return characters.join("") || null;
}
