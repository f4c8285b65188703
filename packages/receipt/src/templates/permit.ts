import { isRouteType, printFigure, ROUTE_TYPES } from "@route-receipt/workout";

import { entryBars } from "../blocks/entries";
import { bigLine, featLines } from "../blocks/figures";
import { ledger } from "../blocks/ledger";
import { pictogram } from "../blocks/pictograms";
import { picture } from "../blocks/picture";
import { dashesPath, framed, headedRule } from "../blocks/rules";
import { elevationProfile, surveyMap } from "../blocks/survey";
import type { Facts } from "../facts/facts";
import type { Roll } from "../printer/roll";
import { framePath } from "../printer/shapes";
import { FONTS } from "../type/fonts";

const FIELD_LABEL_WIDTH = 112;

/** A form's field: a printed label, and the answer typed on a dotted line. */
function field(roll: Roll, label: string, answer: string): void {
  roll.write(label, roll.left, roll.y + 11, FONTS.label);
  roll.inset(Math.max(FIELD_LABEL_WIDTH, FONTS.label.widthOf(label) + 12), 0, () => {
    roll.setWrapped(answer, FONTS.serif, "left");
    roll.fill(dashesPath(roll.left, roll.take(6).y, roll.width, 2, 4));
  });
  roll.say(label, answer);
}

function tickBoxes(roll: Roll, facts: Facts): void {
  const ticked = facts.kind === "workout" ? [facts.emblem] : facts.workouts.map(({ type }) => type);
  if (!ticked.some(isRouteType)) return;
  const { x, y, width } = roll.take(40);
  ROUTE_TYPES.forEach((type, index) => {
    const left = x + Math.round((index * (width + 12)) / ROUTE_TYPES.length);
    roll.fill(framePath({ x: left, y: y + 10, width: 20, height: 20 }, 2));
    roll.write(facts.words.types[type], left + 29, y + 14, FONTS.label);
    if (ticked.includes(type)) pictogram(roll, "tick", left + 13, y + 15, 24, 4);
  });
}

/** A ranger's form, with a surveyed map and the elevation profile. */
export function permit(roll: Roll, facts: Facts): void {
  const { words, items } = facts;
  const own = words.permit;

  framed(roll, 4, 4, () =>
    framed(roll, 2, 12, () => {
      pictogram(roll, "peaks", roll.middle, roll.take(96).y + 42, 112, 4);
      roll.centred(own.office, FONTS.label);
      bigLine(roll, own.heading, FONTS.huge);
      roll.band(() => roll.pair(facts.title, facts.serial, { font: FONTS.strong }));
      roll.feed(6);
      tickBoxes(roll, facts);
      if (facts.place) field(roll, own.district, facts.place);
      field(roll, own.date, facts.date);
      field(roll, facts.kind === "workout" ? own.hours : own.covers, facts.detail);
      for (const stat of [facts.headline, ...facts.stats])
        field(roll, stat.label, printFigure(stat));

      if (facts.kind === "workout" && facts.outline) {
        roll.feed(16);
        surveyMap(roll, facts.outline, facts);
        elevationProfile(roll, facts.outline, facts);
      } else picture(roll, facts);
      if (items) {
        headedRule(roll, own.log);
        entryBars(roll, items, facts);
      }
      ledger(roll, facts);
      featLines(roll, facts);
      roll.feed(18);
      const margin = Math.max(0, (roll.width - FONTS.large.widthOf(own.approved) - 48) >> 1);
      roll.inset(margin, margin, () =>
        framed(roll, 4, 4, () => {
          roll.centred(own.approved, FONTS.large);
          roll.centred(own.afterTheFact, FONTS.label);
        }),
      );
      roll.feed(10);
      roll.centred(own.notice, FONTS.note);
    }),
  );
}
