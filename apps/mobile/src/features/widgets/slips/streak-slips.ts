import { printDate, printNumber } from "@route-receipt/workout";

import { i18n } from "@/src/i18n";
import { links } from "@/src/lib/links";

import type { FamilyOf } from "./families";
import { centred, column, headline, type Piece, row, RULE, type Slip, SPACE, text } from "./piece";
import { t } from "./wording";
import type { Tally } from "../domain/model";

/** Without `recent`, it names no date. */
export type Streak = Pick<Tally, "streakDays" | "isTodayDone" | "recent">;

type Face = Pick<Slip, "content" | "surface" | "ring">;

const todayOf = ({ isTodayDone }: Streak): string => t(isTodayDone ? "slip.done" : "slip.notYet");
const daysOf = ({ streakDays }: Streak): string => t("slip.days", { count: streakDays });

/** A loyalty card's row of stamps, ending with today's. */
function stamps({ recent }: Streak, size: number): Piece {
  const days = recent.map(({ date, isActive }, index) => {
    const isToday = index === recent.length - 1;
    const state = isActive ? "done" : isToday ? "due" : "missed";
    const initial = printDate(date, i18n.t("dates.weekdayInitials")).slice(0, 1);
    return column(
      [
        { kind: "stamp", state, size },
        text(initial, 12, isToday ? { bold: true } : { tone: "faint" }),
      ],
      { gap: 4 },
    );
  });
  return row(days.flatMap((day, index) => (index > 0 ? [SPACE, day] : [day])));
}

function small(streak: Streak): Face {
  const words = t("slip.dayStreak")
    .split(" ")
    .map((word) => text(word, 14, { bold: true }));
  const count = row(
    [headline(printNumber(streak.streakDays), 50, 66), column(words, { gap: 4, align: "start" })],
    { gap: 5 },
  );
  const today = row(
    [
      SPACE,
      text(todayOf(streak), 13, { tone: streak.isTodayDone ? "onBand" : "ink", bold: true }),
      SPACE,
    ],
    { inset: 3, banded: streak.isTodayDone },
  );
  return {
    surface: "paper",
    content: column([today, centred([count]), RULE, stamps(streak, 13)], { gap: 5 }),
  };
}

function circular(streak: Streak): Face {
  return {
    surface: "disc",
    ring: streak.isTodayDone ? "done" : "due",
    content: centred(
      [headline(printNumber(streak.streakDays), 34, 44), text(daysOf(streak), 12, { bold: true })],
      4,
    ),
  };
}

function rectangular(streak: Streak): Face {
  const words = column([text(t("slip.dayStreak"), 14, { bold: true }), text(todayOf(streak), 12)], {
    gap: 4.5,
    align: "start",
  });
  const count = row([headline(printNumber(streak.streakDays), 32, 62), words, SPACE], { gap: 5 });
  return {
    surface: "clear",
    content: column([count, streak.recent.length > 0 && stamps(streak, 13)], { gap: 7, inset: 1 }),
  };
}

function inline({ streakDays, isTodayDone }: Streak): Face {
  const words =
    streakDays === 0
      ? t("line.none")
      : t(isTodayDone ? "line.done" : "line.notYet", { days: printNumber(streakDays) });
  return { surface: "line", content: { kind: "text", text: words, size: 17, tone: "ink" } };
}

const FACES = {
  systemSmall: small,
  accessoryCircular: circular,
  accessoryRectangular: rectangular,
  accessoryInline: inline,
};

export function streakSlip(streak: Streak, family: FamilyOf<"Streak">): Slip {
  const { streakDays: count } = streak;
  return {
    ...FACES[family](streak),
    url: links.today,
    label: t("spoken.streak", { count, days: printNumber(count), today: todayOf(streak) }),
  };
}
