import { ROUTE_TYPES } from "@route-receipt/workout";

import { links } from "@/src/lib/links";

import type { Family, FamilyOf, WidgetName } from "./families";
import { column, picture, RULE, type Slip, text } from "./piece";
import { type Streak, streakSlip } from "./streak-slips";
import { weekSlip } from "./week-slips";
import { t } from "./wording";
import type { WidgetModel } from "../domain/model";

const NO_STREAK: Streak = { streakDays: 0, isTodayDone: false, recent: [] };

/** For when there is nothing to total. */
function noticeSlip(name: WidgetName, family: Family, message: string): Slip {
  const isSmall = family === "systemSmall";
  const isLarge = family === "systemLarge";
  const marks = ROUTE_TYPES.slice(0, isSmall ? 1 : undefined).map((type) => ({ type }));
  const size = isLarge ? { width: 200, height: 180 } : { width: isSmall ? 70 : 280, height: 64 };
  const lines = message.split("\n").map((line) => text(line, isSmall ? 12 : isLarge ? 20 : 14));
  return {
    surface: "paper",
    content: column(
      [
        text(t(`names.${name}`), isLarge ? 32 : 14, { bold: true }),
        picture(marks, size),
        RULE,
        column(lines, { gap: 5, inset: isLarge ? 12 : 0 }),
      ],
      { gap: 7 },
    ),
    url: links.today,
    label: `${t(`names.${name}`)}. ${message.replace("\n", " ")}.`,
  };
}

export function composeSlip<Name extends WidgetName>(
  name: Name,
  family: FamilyOf<Name>,
  model: WidgetModel,
): Slip {
  const isCurrent = model.state === "current";
  if (isCurrent && name === "ThisWeek") return weekSlip(model, family as FamilyOf<"ThisWeek">);
  if (isCurrent || family.startsWith("accessory"))
    return streakSlip(isCurrent ? model : NO_STREAK, family as FamilyOf<"Streak">);
  return noticeSlip(name, family, t(`slip.${model.state}`));
}
