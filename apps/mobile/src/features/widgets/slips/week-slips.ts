import { receiptWording } from "@route-receipt/receipt";
import { distanceFigure, printClock, printDate } from "@route-receipt/workout";

import { i18n } from "@/src/i18n";
import { links } from "@/src/lib/links";

import type { FamilyOf } from "./families";
import {
  centred,
  column,
  headline,
  picture,
  type Piece,
  row,
  RULE,
  type Slip,
  SPACE,
  text,
} from "./piece";
import {
  printBriefly,
  printLead,
  printTotal,
  printTypes,
  speakTotals,
  t,
  totalFigure,
} from "./wording";
import type { DayTally, Sketch, Tally } from "../domain/model";

const { dates, entries, period, total } = receiptWording;
const FAINT = { tone: "faint" } as const;
const BOLD = { bold: true } as const;

/** Routes make the better picture, so marks show only where there is no route at all. */
function routesOrMarks(sketches: Sketch[], most: number): Sketch[] {
  const routes = sketches.filter(({ routeKey }) => routeKey);
  return (routes.length > 0 ? routes : sketches).slice(-most);
}

const sketchesOf = ({ days }: Tally): Sketch[] => days.flatMap(({ sketches }) => sketches);

function totalLine({ totals, units }: Tally, size: number, width: number): Piece {
  const { value, unit } = totalFigure(totals, units);
  return row([headline(value, size, width), unit !== "" && text(unit, 14, BOLD)], {
    gap: 4,
    align: "end",
  });
}

function small(tally: Tally): Piece {
  const { totals, lastWeekTotals, units } = tally;
  const { count } = totals;
  const { unit } = totalFigure(lastWeekTotals, units);
  const lastWeek = `${t("slip.lastWeek")} ${printBriefly(lastWeekTotals, units)} ${unit}`;
  const title = row([
    text(t("names.ThisWeek"), 14, BOLD),
    SPACE,
    count > 0 && text(t("slip.times", { count }), 14, FAINT),
  ]);
  const routes =
    count > 0
      ? picture(routesOrMarks(sketchesOf(tally), 15), { width: 136, height: 72 })
      : centred(
          [text(period.noSale, 24), lastWeekTotals.count > 0 && text(lastWeek.trim(), 12, FAINT)],
          6,
        );
  return column([title, routes, totalLine(tally, 32, 94)], { gap: 7, align: "start" });
}

function dayColumn({ date, totals, sketches }: DayTally, { today, units }: Tally): Piece {
  const isToday = date === today;
  const isActive = totals.count > 0;
  const tone = isToday ? "onBand" : isActive ? "ink" : "faint";
  const name = text(printDate(date, i18n.t("dates.shortWeekday")), 12, { tone, bold: isToday });
  const stamp: Piece = {
    kind: "stamp",
    state: isToday ? "due" : "missed",
    size: isToday ? 22 : 10,
  };
  const rest = date < today ? entries.rest : " ";
  const label = t("spoken.day", {
    day: printDate(date, i18n.t("dates.weekday")),
    totals: speakTotals(totals, units),
  });
  return column(
    [
      row([SPACE, name, SPACE], { inset: 2.5, banded: isToday }),
      isActive ? picture(routesOrMarks(sketches, 4), { width: 42, height: 54 }) : centred([stamp]),
      isActive ? text(printBriefly(totals, units), 13) : text(rest, 13, FAINT),
    ],
    { gap: 3, link: { url: links.day(date), label } },
  );
}

function medium(tally: Tally): Piece {
  const { totals, lastWeekTotals, units, days } = tally;
  const note =
    totals.count > 0
      ? `${t("slip.workouts", { count: totals.count })}  ${printClock(totals.activeSeconds)}`
      : lastWeekTotals.count > 0
        ? `${t("slip.lastWeek")} ${printTotal(lastWeekTotals, units)}`
        : period.noSale;
  const title = column([text(t("names.ThisWeek"), 14, BOLD), text(note, 12, FAINT)], {
    gap: 4.5,
    align: "start",
  });
  return column(
    [
      row([title, SPACE, totalLine(tally, 32, 100)]),
      RULE,
      row(
        days.map((day) => dayColumn(day, tally)),
        { gap: 3 },
      ),
    ],
    { gap: 6 },
  );
}

function dayLine(
  { date, totals, sketches }: DayTally,
  { today, units }: Tally,
  width: number,
): Piece {
  const isToday = date === today;
  const isActive = totals.count > 0;
  const tone = isToday ? "onBand" : isActive ? "ink" : "faint";
  const what = isActive
    ? printTypes(sketches)
    : isToday
      ? t("slip.notYet")
      : date < today
        ? entries.rest
        : " ";
  const distance = totals.distanceM > 0 ? distanceFigure(totals.distanceM, units).value : "-";
  return row(
    [
      text(printDate(date, dates.weekday), 14, { tone }),
      text(what, 12, { tone }),
      SPACE,
      isActive && text(printClock(totals.activeSeconds), 12, { tone: isToday ? tone : "faint" }),
      text(distance.padStart(width), 14, { tone }),
    ],
    { gap: 9, inset: 3, align: "end", banded: isToday },
  );
}

function large(tally: Tally): Piece {
  const { week, days, totals, lastWeekTotals, units } = tally;
  const span = [week.first, week.last]
    .map((date) => printDate(date, dates.dayAndMonth))
    .join(" - ");
  const routes =
    totals.count > 0
      ? picture(sketchesOf(tally).slice(-27), { width: 320, height: 104 })
      : centred([text(period.noSale, 32), text(period.noSaleNote, 12, FAINT)], 8);
  const distanceWidth = Math.max(
    ...days.map((day) => distanceFigure(day.totals.distanceM, units).value.length),
  );
  const lastWeek = row([
    text(`${t("slip.lastWeek")} ${printTotal(lastWeekTotals, units)}`, 12, FAINT),
    SPACE,
    lastWeekTotals.count > 0 && text(printLead(tally), 12, BOLD),
  ]);
  return column(
    [
      row([text(t("names.ThisWeek"), 14, BOLD), SPACE, text(span, 14, FAINT)], { inset: 3 }),
      routes,
      RULE,
      column(days.map((day) => dayLine(day, tally, distanceWidth))),
      RULE,
      column([row([text(total, 32), SPACE, totalLine(tally, 32, 150)]), lastWeek], {
        gap: 7,
        inset: 3,
      }),
    ],
    { gap: 5 },
  );
}

const LAYOUTS = { systemSmall: small, systemMedium: medium, systemLarge: large };

export function weekSlip(tally: Tally, family: FamilyOf<"ThisWeek">): Slip {
  const { totals, lastWeekTotals, units, week } = tally;
  return {
    surface: "paper",
    content: LAYOUTS[family](tally),
    url: links.summary("week", week.first),
    label: t("spoken.week", {
      totals: speakTotals(totals, units),
      lastWeek: speakTotals(lastWeekTotals, units),
    }),
  };
}
