import {
  printClock,
  printDistance,
  printFigure,
  tempoOf,
  totalsByType,
  type Workout,
} from "@route-receipt/workout";

import { headedRule } from "./rules";
import type { Facts, PeriodFacts } from "../facts/facts";
import { recordsOf } from "../facts/records";
import type { Roll } from "../printer/roll";
import type { Font } from "../type/font";
import { FONTS } from "../type/fonts";
import { filledIn } from "../wording";

function typeBlock(
  roll: Roll,
  heading: string,
  workouts: Workout[],
  facts: PeriodFacts,
  font: Font,
): void {
  const { words, units } = facts;
  headedRule(roll, heading);
  if (workouts.length === 0) roll.centred(words.period.none, font);
  for (const { type, count, distanceM, activeSeconds, effort } of totalsByType(workouts)) {
    const name = `${words.types[type]} ${filledIn(words.entries.times, { number: count })}`;
    const time = printClock(activeSeconds);
    const tempo = tempoOf(effort, units);
    roll.pair(name, distanceM > 0 ? printDistance(distanceM, units) : time, { font });
    if (distanceM > 0)
      roll.inset(24, 0, () =>
        roll.line(tempo ? `${time} @ ${printFigure(tempo)}` : time, FONTS.note),
      );
  }
}

/** A period by type. A year keeps workouts with a route apart from the rest, and adds its records. */
export function ledger(roll: Roll, facts: Facts, font: Font = FONTS.body): void {
  if (facts.kind === "workout" || facts.workouts.length === 0) return;
  const { period, workouts, words } = facts;
  if (period.kind === "year") {
    typeBlock(
      roll,
      words.period.withRoute,
      workouts.filter((it) => it.hasRoute),
      facts,
      font,
    );
    typeBlock(
      roll,
      words.period.withoutRoute,
      workouts.filter((it) => !it.hasRoute),
      facts,
      font,
    );
    headedRule(roll, words.period.records);
    for (const { label, value, date } of recordsOf(facts))
      roll.pair(`${label}, ${date}`, value, { font: FONTS.label, valueFont: font, leader: true });
  } else if (period.kind !== "day" && workouts.some(({ type }) => type !== workouts[0].type))
    typeBlock(roll, words.period.byType, workouts, facts, font);
}
