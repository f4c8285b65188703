import {
  LIMITS,
  type RoutePoint,
  trackFromSegments,
  withoutPauses,
  type WorkoutDraft,
} from "@route-receipt/workout";

import { type Chunks, limited } from "../containers/chunks";
import { type Entry, wholeText } from "../containers/entry";
import type { Shelf } from "../containers/shelf";
import type { Reading } from "../reading";
import { skipFor, Unreadable } from "../skips";
import { readGpxSegments } from "./gpx";
import { workoutElements } from "./health-elements";
import { type HealthWorkout, readHealthWorkout } from "./health-workout";

type Surroundings = { shelf: Shelf; hasRouteAlready: (sourceId: string) => boolean };
type Waiting = { workout: HealthWorkout; routeFiles: Entry[] };

/** Splicing or trimming can leave a workout pointing at the route of another day. */
const ROUTE_SLACK_MS = 3_600_000;

function withRoute({ summary, pauses }: HealthWorkout, segments: RoutePoint[][]): WorkoutDraft {
  const { startMs = NaN, endMs = NaN } = summary;
  const own = segments.filter((points) =>
    points.some(
      ({ timeMs }) => timeMs >= startMs - ROUTE_SLACK_MS && timeMs <= endMs + ROUTE_SLACK_MS,
    ),
  );
  own.sort(([a], [b]) => a.timeMs - b.timeMs);
  return { ...summary, track: withoutPauses(trackFromSegments(own), pauses) };
}

async function* readRouteFiles(
  file: string,
  { workout, routeFiles }: Waiting,
): AsyncIterable<Reading> {
  let segments: RoutePoint[][] = [];
  for (const routeFile of routeFiles) {
    try {
      segments = segments.concat(readGpxSegments(await wholeText(routeFile)));
    } catch (error) {
      yield skipFor(routeFile.name, error);
    }
  }
  yield { file, draft: withRoute(workout, segments) };
}

/** Streams the export, then reads its route files. A bad workout or route costs no other. */
export async function* readHealthExport(
  entry: Entry,
  chunks: Chunks,
  { shelf, hasRouteAlready }: Surroundings,
): AsyncIterable<Reading> {
  if ((entry.size ?? 0) > LIMITS.healthExportBytes) throw new Unreadable("exportTooLarge");
  const file = entry.name;
  const waiting: Waiting[] = [];
  let areRoutesMissing = false;

  function* take(workout: HealthWorkout): Iterable<Reading> {
    const routeFiles = workout.routePaths.flatMap((path) => shelf.find(path, entry) ?? []);
    routeFiles.forEach((routeFile) => shelf.claim(routeFile));
    if (hasRouteAlready(workout.summary.sourceId)) return yield { file, draft: workout.summary };

    areRoutesMissing ||= routeFiles.length < workout.routePaths.length;
    if (routeFiles.length === 0) yield { file, draft: withRoute(workout, workout.inlineSegments) };
    else if (waiting.push({ workout, routeFiles }) > LIMITS.workouts)
      throw new Unreadable("tooManyWorkouts");
  }

  try {
    for await (const xml of workoutElements(
      limited(chunks, LIMITS.healthExportBytes, "exportTooLarge"),
    )) {
      let workout: HealthWorkout;
      try {
        workout = readHealthWorkout(xml);
      } catch (error) {
        yield skipFor(file, error);
        continue;
      }
      yield* take(workout);
    }
  } catch (error) {
    yield skipFor(file, error);
  }
  for (const one of waiting) yield* readRouteFiles(file, one);
  if (areRoutesMissing) yield { file, reason: "routesMissing" };
}
