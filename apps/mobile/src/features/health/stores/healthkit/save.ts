import type { LocationForSaving } from "@kingstinct/react-native-healthkit/types";
import { isRouteType, type RoutePoint } from "@route-receipt/workout";

import { workoutWriter } from "@/modules/workout-writer";

import { readAccess } from "./access";
import { ACTIVITY_OF } from "./describe";
import { withWorkout } from "./read";
import { type FinishedRecording, WriteRefusedError } from "../../domain/health-store";
import { markOf, pointsToSave, timelineOf } from "../../domain/recordings";

/** Core Location's mark for a value that is not known. */
const UNKNOWN = -1;
/** A location is valid only with an accuracy, and the recorder keeps none worse than this. */
const ASSUMED_ACCURACY_M = 50;

function locationOf({ timeMs, lat, lon, altM, accuracyM }: RoutePoint): LocationForSaving {
  const horizontalAccuracy = accuracyM ?? ASSUMED_ACCURACY_M;
  return {
    date: new Date(timeMs),
    latitude: lat,
    longitude: lon,
    altitude: altM ?? 0,
    horizontalAccuracy,
    verticalAccuracy: typeof altM === "number" ? horizontalAccuracy : UNKNOWN,
    course: UNKNOWN,
    speed: UNKNOWN,
  };
}

/** The workout and its route are two writes. Each is looked for first, so a retry adds only what is missing. */
export async function saveWorkout(recording: FinishedRecording): Promise<void> {
  if ((await readAccess()).write !== "granted") throw new WriteRefusedError();
  const { sourceId, type, startMs, distanceM } = recording.workout;
  const { endMs, pauses } = timelineOf(recording);
  const mark = markOf(sourceId);
  const marked = { metadata: { withMetadataKey: "HKExternalUUID", value: mark } };

  if (!(await withWorkout(marked, async () => true))) {
    await workoutWriter.write({
      mark,
      activityType: ACTIVITY_OF[type],
      startMs,
      endMs,
      pauses,
      distanceM: isRouteType(type) ? (distanceM ?? 0) : 0,
    });
  }

  const locations = pointsToSave(recording, endMs).map(locationOf);
  if (locations.length === 0) return;
  const hasRoute = await withWorkout(
    marked,
    async (workout) =>
      (await workout.getWorkoutRoutes()).length > 0 || workout.saveWorkoutRoute(locations),
  );
  if (!hasRoute) throw new Error("The workout is in Health, and its route is not");
}
