import type { RoutePoint } from "@route-receipt/workout";
import {
  DeviceType,
  ExerciseSegmentType,
  insertRecords,
  type Metadata,
  RecordingMethod,
} from "react-native-health-connect";

import { readAccess } from "./access";
import { EXERCISE_OF } from "./describe";
import { type FinishedRecording, WriteRefusedError } from "../../domain/health-store";
import { markOf, pointsToSave, timelineOf } from "../../domain/recordings";

/** Health Connect refuses a record of over a megabyte. */
const MAX_ROUTE_POINTS = 10_000;

const metres = (value: number | null | undefined) => ({
  value: value ?? 0,
  unit: "meters" as const,
});
const timesOf = (startMs: number, endMs: number) => ({
  startTime: new Date(startMs).toISOString(),
  endTime: new Date(endMs).toISOString(),
});

function routeOf(points: readonly RoutePoint[]) {
  const stride = Math.ceil(points.length / MAX_ROUTE_POINTS);
  return points
    .filter((_, index) => index % stride === 0)
    .map(({ timeMs, lat, lon, altM, accuracyM }) => ({
      time: new Date(timeMs).toISOString(),
      latitude: lat,
      longitude: lon,
      altitude: metres(altM),
      horizontalAccuracy: metres(accuracyM),
      verticalAccuracy: metres(accuracyM),
    }));
}

/** A record that has been saved under this id is replaced, never doubled. */
function metadataFor(clientRecordId: string): Metadata {
  return {
    clientRecordId,
    clientRecordVersion: 1,
    recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    device: { type: DeviceType.TYPE_PHONE },
  };
}

export async function saveWorkout(recording: FinishedRecording): Promise<void> {
  if ((await readAccess()).write !== "granted") throw new WriteRefusedError();
  const { sourceId, type, startMs, distanceM } = recording.workout;
  const timeline = timelineOf(recording);
  // Health Connect refuses a record that takes no time.
  const times = timesOf(startMs, Math.max(timeline.endMs, startMs + 1));
  const metadata = metadataFor(markOf(sourceId));

  // The library ignores `segments`. It reads both segments and laps from `samples`, so each pause is
  // also a lap of no length.
  const samples = timeline.pauses.map((pause) => ({
    ...timesOf(pause.startMs, pause.endMs),
    segmentType: ExerciseSegmentType.PAUSE,
    length: metres(0),
  }));
  const session = {
    recordType: "ExerciseSession" as const,
    exerciseType: EXERCISE_OF[type],
    exerciseRoute: { route: routeOf(pointsToSave(recording, timeline.endMs)) },
    samples,
    metadata,
    ...times,
  };

  // The distance goes first, so that an app which sees the session finds it there.
  if (distanceM)
    await insertRecords([
      { recordType: "Distance", distance: metres(distanceM), metadata, ...times },
    ]);
  await insertRecords([session]);
}
