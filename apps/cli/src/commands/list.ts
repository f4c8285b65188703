import {
  printClock,
  printDistance,
  printFigure,
  tempoOf,
  totalsOf,
  type Units,
  wallClock,
  type Workout,
} from "@route-receipt/workout";
import { explainSkip } from "@route-receipt/workout-files";
import type { Command } from "commander";

import { type History, readHistory, requireWorkouts } from "../history";
import { pathsArgument, unitsOption } from "../options";

type Options = { json?: boolean; units: Units };

const toDecimetre = (metres: number): number => Math.round(metres * 10) / 10;

function jsonOf({ workouts, splits, skipped }: History, units: Units): object {
  const { count, distanceM } = totalsOf(workouts);
  return {
    workouts: workouts.map((workout) => ({
      type: workout.type,
      startUtc: new Date(workout.startMs).toISOString().replace(/\.\d+/, ""),
      localDate: workout.localDate,
      activeSeconds: workout.activeSeconds,
      distanceM: workout.distanceM && toDecimetre(workout.distanceM),
      hasRoute: workout.hasRoute,
      city: workout.cityName,
      splits: (splits.get(workout.id)?.[units] ?? []).map((split) => ({
        distanceM: toDecimetre(split.distanceM),
        seconds: split.seconds,
      })),
      duplicate: workout.duplicateOf !== null,
    })),
    totals: { count, distanceM: toDecimetre(distanceM) },
    skipped: skipped.map((skip) => ({ file: skip.file, reason: explainSkip(skip) })),
  };
}

function lineOf(workout: Workout, units: Units): string {
  const { type, distanceM, activeSeconds, cityName, duplicateOf } = workout;
  const tempo = tempoOf(workout, units);
  return [
    wallClock(workout.startMs, workout.utcOffsetMinutes).format("YYYY-MM-DD HH:mm"),
    type.padEnd(10),
    (distanceM === null ? "" : printDistance(distanceM, units)).padStart(9),
    printClock(activeSeconds).padStart(8),
    (tempo ? printFigure(tempo) : "").padStart(10),
    [cityName, duplicateOf && "(duplicate, not counted)"].filter(Boolean).join(" "),
  ]
    .join("  ")
    .trimEnd();
}

function tableOf({ workouts }: History, units: Units): string {
  const { count, distanceM, activeSeconds } = totalsOf(workouts);
  const total = [
    `${count} ${count === 1 ? "workout" : "workouts"}`,
    printDistance(distanceM, units),
    printClock(activeSeconds),
  ];
  return [...workouts.map((workout) => lineOf(workout, units)), "", total.join(", ")].join("\n");
}

export function addListCommand(program: Command): void {
  program
    .command("list")
    .description("list the workouts, oldest first, with their total")
    .addArgument(pathsArgument())
    .option("--json", "print JSON, with splits and skipped files")
    .addOption(unitsOption())
    .action(async (paths: string[], { json, units }: Options) => {
      const history = await readHistory(paths);
      if (json) console.log(JSON.stringify(jsonOf(history, units), null, 2));
      requireWorkouts(history);
      if (!json) console.log(tableOf(history, units));
    });
}
