import {
  distanceFigure,
  METRES_PER_UNIT,
  printClock,
  printFigure,
  type Split,
  tempoOf,
  type WorkoutType,
} from "@route-receipt/workout";

import type { Entry, Itemisation, Locale } from "./facts";

/** A marathon gets a line for every kilometre. Anything longer is condensed to fewer. */
const MOST_SINGLE_LINES = 43;
const MOST_CONDENSED_LINES = 25;
const ROUND_GROUPS = [2, 5, 10, 20, 50, 100, 200, 500, 1000];

type Stretch = Split & { label: string };

function stretchesOf(splits: readonly Split[], { units }: Locale): Stretch[] {
  const whole = splits.filter(({ partial }) => !partial);
  const size =
    splits.length <= MOST_SINGLE_LINES
      ? 1
      : (ROUND_GROUPS.find((group) => whole.length / group <= MOST_CONDENSED_LINES) ??
        whole.length);

  const stretches: Stretch[] = [];
  for (let first = 0; first < whole.length; first += size) {
    const group = whole.slice(first, first + size);
    stretches.push({
      label: group.length === 1 ? `${first + 1}` : `${first + 1}-${first + group.length}`,
      // The last may be a few metres out, which must not make it beat a quicker printed time.
      distanceM: group.length * METRES_PER_UNIT[units],
      seconds: group.reduce((sum, { seconds }) => sum + seconds, 0),
      partial: false,
    });
  }
  const rest = splits.at(-1);
  if (rest?.partial)
    stretches.push({ ...rest, label: distanceFigure(rest.distanceM, units).value });
  return stretches;
}

export function splitItems(
  splits: readonly Split[],
  type: WorkoutType,
  locale: Locale,
): Itemisation {
  const { words, units } = locale;
  const stretches = stretchesOf(splits, locale);
  const speeds = stretches.map(({ distanceM, seconds }) => distanceM / Math.max(1, seconds));
  // Only lines of full length compete: a dash to the door is not a fastest kilometre.
  const rivals = speeds.filter((_, index) => stretches[index].distanceM === stretches[0].distanceM);
  const topSpeed = Math.max(...rivals);
  const fastest = rivals.some((speed) => speed < topSpeed) ? rivals.indexOf(topSpeed) : -1;
  // Where each line is one kilometre or mile, its time is its pace.
  const showsTempo = type === "ride" || stretches.length < splits.length;

  let secondsSoFar = 0;
  const entries = stretches.map(({ label, distanceM, seconds, partial }, index): Entry => {
    const tempo = showsTempo && tempoOf({ type, distanceM, activeSeconds: seconds }, units);
    return {
      label,
      amount: printClock(seconds),
      running: printClock((secondsSoFar += seconds)),
      note: tempo ? printFigure(tempo) : "",
      share: Math.min(1, speeds[index] / topSpeed),
      mark: partial ? "partial" : index === fastest ? "best" : null,
    };
  });
  return {
    title: words.entries.splits,
    labelHead: units,
    amountUnit: "",
    bestWord: words.entries.fastest,
    entries,
    rounding: null,
    subtotal: printClock(secondsSoFar),
  };
}

/** Whether the second half of the distance took at least a second less, in a run of four whole splits or more. */
export function isNegativeSplit(splits: readonly Split[]): boolean {
  if (splits.filter(({ partial }) => !partial).length < 4) return false;
  let toHalfwayM = splits.reduce((total, { distanceM }) => total + distanceM, 0) / 2;
  let gainedSeconds = 0;
  for (const { distanceM, seconds } of splits) {
    const shareInFirstHalf = Math.min(1, Math.max(0, toHalfwayM / distanceM));
    gainedSeconds += seconds * (2 * shareInFirstHalf - 1);
    toHalfwayM -= distanceM;
  }
  return gainedSeconds >= 1;
}
