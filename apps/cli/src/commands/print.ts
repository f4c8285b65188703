import type { ReceiptSubject } from "@route-receipt/receipt";
import {
  type Circle,
  isCounted,
  isWithin,
  periodAround,
  streakOn,
  type Units,
  type Weekday,
  type Workout,
} from "@route-receipt/workout";
import { type Command, Option } from "commander";

import { type History, readHistory, requireWorkouts } from "../history";
import { outOption, pathsArgument, unitsOption, zoneOption } from "../options";
import { veilFor } from "../veil";
import { writeImage } from "../write-image";

const FREE_PERIODS = ["day", "week"] as const;

type Options = {
  period?: (typeof FREE_PERIODS)[number];
  out?: string;
  units: Units;
  zone?: Circle[];
};
type WeekInfo = { firstDay: number };

function localeWeekStart(): Weekday {
  const locale: Intl.Locale & { getWeekInfo?(): WeekInfo; weekInfo?: WeekInfo } = new Intl.Locale(
    new Intl.DateTimeFormat().resolvedOptions().locale,
  );
  // Node 20 has the property, and later releases the method.
  return (((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) % 7) as Weekday;
}

function workoutSubject(workout: Workout, history: History, units: Units): ReceiptSubject {
  const counted = history.workouts.filter(isCounted);
  const rivalsM = counted.flatMap(({ id, type, distanceM }) =>
    id !== workout.id && type === workout.type && distanceM !== null ? [distanceM] : [],
  );
  return {
    kind: "workout",
    workout,
    outline: history.outlines.get(workout.id) ?? null,
    splits: history.splits.get(workout.id)?.[units] ?? [],
    feats: {
      streakDays: streakOn(workout.localDate, new Set(counted.map(({ localDate }) => localDate))),
      isLongest: rivalsM.length > 0 && rivalsM.every((rivalM) => rivalM < (workout.distanceM ?? 0)),
    },
  };
}

async function print(paths: string[], { period: kind, out, units, zone }: Options): Promise<void> {
  const history = await readHistory(paths, veilFor(zone));
  requireWorkouts(history);
  const { workouts, outlines } = history;
  const newest = workouts.findLast(isCounted) ?? workouts[workouts.length - 1];
  const weekStart = localeWeekStart();
  const period = kind && periodAround(kind, newest.localDate, weekStart);
  const subject: ReceiptSubject = period
    ? {
        kind: period.kind,
        period,
        typeFilter: [],
        workouts: workouts.filter(({ localDate }) => isWithin(period, localDate)),
        outlines,
      }
    : workoutSubject(newest, history, units);

  const { exportScale, printReceipt, toSvg } = await import("@route-receipt/receipt");
  const drawing = printReceipt(subject, {
    templateId: "standard",
    materialId: "plain",
    units,
    weekStart,
    showSplits: true,
    freeMark: true,
  });
  const path = out ?? `receipt-${period ? `${period.kind}-${period.first}` : newest.localDate}.png`;
  await writeImage(path, toSvg(drawing), drawing.width * exportScale(drawing));
}

export function addPrintCommand(program: Command): void {
  program
    .command("print")
    .description("print the newest workout, or its day or week, as a receipt")
    .addArgument(pathsArgument())
    .addOption(new Option("--period <period>", "print a summary instead").choices(FREE_PERIODS))
    .addOption(outOption("receipt-DATE.png"))
    .addOption(unitsOption())
    .addOption(zoneOption())
    .action(print);
}
