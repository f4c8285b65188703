import {
  pausedMsIn,
  type Track,
  trackFromSegments,
  type WorkoutType,
} from "@route-receipt/workout";
import { ExerciseSegmentType, ExerciseType, type RecordResult } from "react-native-health-connect";

import type { HealthWorkout, RouteAnswer } from "../../domain/health-store";
import { sourceIdInMark } from "../../domain/recordings";

export type Session = RecordResult<"ExerciseSession">;
export type Totals = { distanceM?: number; energyKcal?: number };

// The library types a route as it is written. What it reads has these shapes.
type ReadLength = { inMeters: number };
export type ReadLocation = {
  time: string;
  latitude: number;
  longitude: number;
  altitude: ReadLength;
  horizontalAccuracy: ReadLength;
};
type ReadRoute = { type: "DATA" | "NO_DATA" | "CONSENT_REQUIRED"; route: ReadLocation[] };

export const EXERCISE_OF: Record<WorkoutType, number> = {
  run: ExerciseType.RUNNING,
  walk: ExerciseType.WALKING,
  hike: ExerciseType.HIKING,
  ride: ExerciseType.BIKING,
  elliptical: ExerciseType.ELLIPTICAL,
  strength: ExerciseType.STRENGTH_TRAINING,
  other: ExerciseType.OTHER_WORKOUT,
};

const INDOOR_TYPE_OF = new Map<number, WorkoutType>([
  [ExerciseType.RUNNING_TREADMILL, "run"],
  [ExerciseType.BIKING_STATIONARY, "ride"],
  [ExerciseType.WEIGHTLIFTING, "strength"],
]);

const TYPE_OF = new Map<number, WorkoutType>([
  ...Object.entries(EXERCISE_OF).map(
    ([type, exercise]) => [exercise, type as WorkoutType] as const,
  ),
  ...INDOOR_TYPE_OF,
]);

const routeIn = (session: Session): ReadRoute => session.exerciseRoute as unknown as ReadRoute;

export function describeSession(session: Session, totals: Totals): HealthWorkout {
  const {
    id = "",
    dataOrigin = "",
    lastModifiedTime = "",
    clientRecordId,
  } = session.metadata ?? {};
  const ownSourceId = sourceIdInMark(clientRecordId);
  const startMs = Date.parse(session.startTime);
  const endMs = Date.parse(session.endTime);
  const pauses = (session.segments ?? [])
    .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
    .map(({ startTime, endTime }) => ({
      startMs: Date.parse(startTime),
      endMs: Date.parse(endTime),
    }));
  const offsetSeconds = session.startZoneOffset?.totalSeconds;

  return {
    recordId: id,
    version: lastModifiedTime,
    summary: {
      sourceId: ownSourceId ?? `health-connect:${id}`,
      sourceApp: dataOrigin,
      origin: "health",
      type: TYPE_OF.get(session.exerciseType) ?? "other",
      startMs,
      endMs,
      utcOffsetMinutes: offsetSeconds === undefined ? undefined : offsetSeconds / 60,
      // Many apps write no pauses at all. A session of theirs states no active time, and its track does.
      activeSeconds:
        pauses.length > 0 || ownSourceId
          ? (endMs - startMs - pausedMsIn(pauses)) / 1000
          : undefined,
      ...totals,
      indoor: INDOOR_TYPE_OF.has(session.exerciseType),
    },
    savedByThisApp: ownSourceId !== null,
    pauses,
    route: routeIn(session).type === "NO_DATA" ? "none" : "present",
  };
}

/** The library turns a missing altitude or accuracy into 0. */
export function trackOf(locations: readonly ReadLocation[]): Track | null {
  if (locations.length === 0) return null;
  const points = locations.map(({ time, latitude, longitude, altitude, horizontalAccuracy }) => ({
    timeMs: Date.parse(time),
    lat: latitude,
    lon: longitude,
    altM: altitude.inMeters || null,
    accuracyM: horizontalAccuracy.inMeters || null,
  }));
  return trackFromSegments([points.sort((a, b) => a.timeMs - b.timeMs)]);
}

export function routeOf(session: Session): RouteAnswer {
  const { type, route } = routeIn(session);
  return type === "CONSENT_REQUIRED" ? "withheld" : trackOf(route);
}
