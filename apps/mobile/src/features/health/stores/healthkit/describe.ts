import {
  WorkoutActivityType,
  WorkoutEventType,
  type WorkoutRoute,
  type WorkoutSampleTyped,
} from "@kingstinct/react-native-healthkit/types";
import {
  isRouteType,
  pausesBetween,
  type Track,
  trackFromSegments,
  type WorkoutType,
} from "@route-receipt/workout";

import type { HealthWorkout } from "../../domain/health-store";
import { sourceIdInMark } from "../../domain/recordings";

export const ACTIVITY_OF: Record<WorkoutType, WorkoutActivityType> = {
  run: WorkoutActivityType.running,
  walk: WorkoutActivityType.walking,
  hike: WorkoutActivityType.hiking,
  ride: WorkoutActivityType.cycling,
  elliptical: WorkoutActivityType.elliptical,
  strength: WorkoutActivityType.traditionalStrengthTraining,
  other: WorkoutActivityType.other,
};

const TYPE_OF = new Map<WorkoutActivityType, WorkoutType>([
  ...Object.entries(ACTIVITY_OF).map(
    ([type, activity]) => [activity, type as WorkoutType] as const,
  ),
  [WorkoutActivityType.functionalStrengthTraining, "strength"],
]);

const STOPS_CLOCK: Partial<Record<WorkoutEventType, boolean>> = {
  [WorkoutEventType.pause]: true,
  [WorkoutEventType.motionPaused]: true,
  [WorkoutEventType.resume]: false,
  [WorkoutEventType.motionResumed]: false,
};

export function describeWorkout(sample: WorkoutSampleTyped): HealthWorkout {
  const { uuid, metadata, events = [] } = sample;
  const ownSourceId = sourceIdInMark(metadata.HKExternalUUID);
  const type = TYPE_OF.get(sample.workoutActivityType) ?? "other";
  // Apps store this flag as a boolean or as a number.
  const indoor = Boolean(metadata.HKIndoorWorkout);
  const clockEvents = events.flatMap((event) => {
    const stops = STOPS_CLOCK[event.type];
    return stops === undefined ? [] : [{ timeMs: event.startDate.getTime(), stops }];
  });

  return {
    recordId: uuid,
    // A sample never changes: an edit is a deletion and a new sample.
    version: uuid,
    summary: {
      sourceId: ownSourceId ?? `healthkit:${uuid}`,
      sourceApp: sample.sourceRevision.source.name,
      origin: "health",
      type,
      startMs: sample.startDate.getTime(),
      endMs: sample.endDate.getTime(),
      timeZone: metadata.HKTimeZone,
      // The library gives these in seconds, metres and kilocalories, whatever the user's own units.
      activeSeconds: sample.duration.quantity,
      distanceM: sample.totalDistance?.quantity,
      energyKcal: sample.totalEnergyBurned?.quantity,
      climbM: metadata.HKElevationAscended?.quantity,
      indoor,
    },
    savedByThisApp: ownSourceId !== null,
    pauses: pausesBetween(clockEvents.sort((a, b) => a.timeMs - b.timeMs)),
    route: !indoor && (isRouteType(type) || type === "other") ? "unknown" : "none",
  };
}

/** A workout may have several routes, in no order. A negative accuracy marks a value as invalid. */
export function trackOf(routes: readonly WorkoutRoute[]): Track | null {
  const segments = routes
    .map(({ locations }) =>
      locations
        .filter(({ horizontalAccuracy }) => horizontalAccuracy >= 0)
        .map((location) => ({
          timeMs: location.date.getTime(),
          lat: location.latitude,
          lon: location.longitude,
          altM: location.verticalAccuracy < 0 ? null : location.altitude,
          accuracyM: location.horizontalAccuracy,
        })),
    )
    .filter((points) => points.length > 0)
    .sort((a, b) => a[0].timeMs - b[0].timeMs);
  return segments.length > 0 ? trackFromSegments(segments) : null;
}
