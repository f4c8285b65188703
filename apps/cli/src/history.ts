import {
  maskTrack,
  NO_VEIL,
  type Outline,
  outlineOf,
  positionOf,
  type Route,
  type SettledWorkout,
  type Veil,
  withDuplicatesMarked,
  type Workout,
} from "@route-receipt/workout";
import { explainSkip, readWorkoutFiles, type Skip } from "@route-receipt/workout-files";

import { findFiles } from "./disk-files";
import { complain, Failure } from "./terminal";

export type History = {
  /** Oldest first, with duplicates marked and cities named. */
  workouts: Workout[];
  /** What the veil leaves of each route, by workout id. A wholly hidden route has no entry. */
  outlines: Map<string, Outline>;
  splits: Map<string, Route["splits"]>;
  skipped: Skip[];
};

type Kept = { workout: Workout; outline?: Outline; splits?: Route["splits"] };

/** Lets go of the track, which is a hundred times the size of its outline. */
async function keep({ workout, route }: SettledWorkout, veil: Veil): Promise<Kept> {
  const visible = route && maskTrack(route.track, veil);
  const city =
    visible && !workout.virtual
      ? (await import("@route-receipt/wall/places")).cityAt(positionOf(visible, 0))
      : null;
  return {
    workout: { ...workout, cityId: city?.id ?? null, cityName: city?.name ?? null },
    outline:
      visible === route?.track ? route.outline : visible ? outlineOf(visible, true) : undefined,
    splits: route?.splits,
  };
}

/** Reads every workout at the paths, and names each skipped file on standard error. */
export async function readHistory(paths: readonly string[], veil = NO_VEIL): Promise<History> {
  const { files, skipped } = findFiles(paths);
  const report = (skip: Skip): void => complain(`skipped ${skip.file}: ${explainSkip(skip)}`);
  skipped.forEach(report);

  const keptById = new Map<string, Kept>();
  for await (const finding of readWorkoutFiles(files)) {
    if ("reason" in finding) {
      skipped.push(finding);
      report(finding);
    } else if (!keptById.get(finding.workout.id)?.workout.hasRoute)
      keptById.set(finding.workout.id, await keep(finding, veil));
  }

  const kept = [...keptById.values()];
  return {
    workouts: withDuplicatesMarked(kept.map(({ workout }) => workout))
      .filter(({ hidden }) => !hidden)
      .sort((a, b) => a.startMs - b.startMs || (a.id < b.id ? -1 : 1)),
    outlines: new Map(
      kept.flatMap(({ workout, outline }) => (outline ? [[workout.id, outline]] : [])),
    ),
    splits: new Map(kept.flatMap(({ workout, splits }) => (splits ? [[workout.id, splits]] : []))),
    skipped,
  };
}

export function requireWorkouts({ workouts }: History): void {
  if (workouts.length === 0) throw new Failure("no workouts were found");
}
