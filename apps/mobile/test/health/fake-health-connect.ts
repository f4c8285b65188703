import type { GetChangesRequest, ReadRecordsOptions } from "react-native-health-connect";

import { changesFrom, type Entry, phone, putEntry } from "./phone";

export * from "react-native-health-connect/src/constants";
export * from "react-native-health-connect/src/types/metadata.types";

const EXERCISES = {
  run: 56,
  walk: 79,
  hike: 37,
  ride: 8,
  elliptical: 25,
  strength: 70,
  other: 0,
  yoga: 83,
};
const CHANGES_AT_ONCE = 100;

type Times = { startTime: string; endTime: string };
type Written = Times & {
  recordType: string;
  metadata: { clientRecordId: string };
  distance: { value: number };
  exerciseType: number;
  samples: (Times & { length: object })[];
  exerciseRoute: {
    route: { time: string; latitude: number; longitude: number; altitude: object }[];
  };
};

const iso = (timeMs: number) => new Date(timeMs).toISOString();
const spanOf = ({ startTime, endTime }: Times) => ({
  startMs: Date.parse(startTime),
  endMs: Date.parse(endTime),
});
const originOf = ({ mark }: Entry) => (mark ? "app.routereceipt" : "watch.app");
const writtenDistancesM = new Map<string, number>();

function spendCall() {
  if (phone.access !== "granted") throw new Error("Caller doesn't have the permission");
  if (phone.callsLeft-- <= 0) throw new Error("API call quota exceeded");
}

/** Lengths are read in another shape than they are written, and a missing one is 0. */
const locationsOf = ({ points = [] }: Entry) =>
  points.map(({ timeMs, lat, lon }) => ({
    time: iso(timeMs),
    latitude: lat,
    longitude: lon,
    altitude: { inMeters: 0 },
    horizontalAccuracy: { inMeters: 0 },
  }));

function routeOf(entry: Entry) {
  if (!entry.points?.length) return { type: "NO_DATA", route: [] };
  if (!phone.sharesRoutes && !entry.mark) return { type: "CONSENT_REQUIRED", route: [] };
  return { type: "DATA", route: locationsOf(entry) };
}

const sessionOf = (entry: Entry) => ({
  startTime: iso(entry.startMs),
  endTime: iso(entry.endMs),
  startZoneOffset: entry.mark ? null : { id: "+09:00", totalSeconds: 32_400 },
  exerciseType: EXERCISES[entry.type],
  segments: entry.pauses.map(({ startMs, endMs }) => ({
    startTime: iso(startMs),
    endTime: iso(endMs),
    segmentType: 39,
  })),
  exerciseRoute: routeOf(entry),
  metadata: {
    id: entry.id,
    dataOrigin: originOf(entry),
    clientRecordId: entry.mark ?? null,
    lastModifiedTime: iso(phone.log.lastIndexOf(entry.id)),
  },
});

export const getSdkStatus = async () => 3;
export const initialize = async () => true;

export async function requestPermission() {
  phone.access = "granted";
}

/** The history permission is never among them. */
export async function getGrantedPermissions() {
  if (phone.access !== "granted") return [];
  return [
    ...["ExerciseSession", "Distance"].map((recordType) => ({ accessType: "read", recordType })),
    ...["ExerciseSession", "Distance", "ExerciseRoute"].map((recordType) => ({
      accessType: "write",
      recordType,
    })),
  ];
}

export async function readRecords(
  _type: string,
  { timeRangeFilter, pageSize = 1000, pageToken }: ReadRecordsOptions,
) {
  spendCall();
  const beforeMs =
    timeRangeFilter.operator === "before" ? Date.parse(timeRangeFilter.endTime) : Infinity;
  const found = [...phone.entries.values()]
    .filter(({ startMs }) => startMs >= phone.sharesFromMs && startMs < beforeMs)
    .sort((a, b) => b.startMs - a.startMs);
  const from = Number(pageToken ?? 0);
  const to = from + pageSize;
  return {
    records: found.slice(from, to).map(sessionOf),
    pageToken: to < found.length ? String(to) : null,
  };
}

export async function readRecord(_type: string, id: string) {
  spendCall();
  phone.routeReads++;
  return sessionOf(phone.entries.get(id)!);
}

export async function requestExerciseRoute(id: string) {
  return locationsOf(phone.entries.get(id)!);
}

export async function getChanges({ changesToken }: GetChangesRequest) {
  spendCall();
  const from = Number(changesToken ?? phone.log.length);
  const changesTokenExpired = from < phone.tokensExpireBelow;
  const { present, deletedIds, next } = changesFrom(
    from,
    changesTokenExpired ? 0 : CHANGES_AT_ONCE,
  );
  return {
    upsertionChanges: present.map((entry) => ({ record: sessionOf(entry) })),
    deletionChanges: deletedIds.map((recordId) => ({ recordId })),
    nextChangesToken: String(next),
    hasMore: next < phone.log.length,
    changesTokenExpired,
  };
}

/** Without a filter, the phone's own step counter adds to every workout. */
export async function aggregateRecord(request: {
  timeRangeFilter: Times;
  dataOriginFilter?: string[];
}) {
  spendCall();
  const { startMs } = spanOf(request.timeRangeFilter);
  const entry = [...phone.entries.values()].find((one) => one.startMs === startMs)!;
  const isFiltered = request.dataOriginFilter?.[0] === originOf(entry);
  return { DISTANCE: { inMeters: (entry.distanceM ?? 0) + (isFiltered ? 0 : 700) } };
}

export async function insertRecords([record]: Written[]) {
  spendCall();
  const mark = record.metadata.clientRecordId;
  if (record.recordType === "Distance")
    return void writtenDistancesM.set(mark, record.distance.value);
  if (phone.failsNextRouteWrite) {
    phone.failsNextRouteWrite = false;
    throw new Error("The session was not saved");
  }

  const { startMs, endMs } = spanOf(record);
  const { route } = record.exerciseRoute;
  const points = route.map((at) => ({
    timeMs: Date.parse(at.time),
    lat: at.latitude,
    lon: at.longitude,
  }));
  if (route.some(({ altitude }) => !altitude) || record.samples.some(({ length }) => !length))
    throw new Error("Length is not valid");
  if (points.some(({ timeMs }) => timeMs < startMs || timeMs >= endMs))
    throw new Error("route can not be out of parent time range.");
  const [type] = Object.entries(EXERCISES).find(
    ([, exercise]) => exercise === record.exerciseType,
  )!;
  putEntry({
    id: `own-${mark}`,
    mark,
    type: type as Entry["type"],
    startMs,
    endMs,
    pauses: record.samples.map(spanOf),
    distanceM: writtenDistancesM.get(mark),
    points,
  });
}
