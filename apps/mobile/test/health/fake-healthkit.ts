import type {
  LocationForSaving,
  WorkoutQueryOptions,
  WorkoutQueryOptionsWithAnchor,
} from "@kingstinct/react-native-healthkit/types";

import { activeSecondsOf, changesFrom, type Entry, phone, putEntry } from "./phone";
import type { WorkoutToWrite } from "../../modules/workout-writer";

const ACTIVITIES = {
  run: 37,
  walk: 52,
  hike: 24,
  ride: 13,
  elliptical: 16,
  strength: 50,
  other: 3000,
  yoga: 57,
};

// A refusal to read looks like a store that holds only this app's own workouts.
const isVisible = (entry: Entry) =>
  entry.mark !== undefined || (phone.access === "granted" && entry.startMs >= phone.sharesFromMs);

function unlock() {
  if (phone.isLocked) throw new Error("Protected health data is inaccessible");
}

function proxyOf(entry: Entry) {
  phone.liveProxies++;
  const eventAt = (type: number, timeMs: number) => ({
    type,
    startDate: new Date(timeMs),
    endDate: new Date(timeMs),
  });
  return {
    dispose: () => void phone.liveProxies--,
    toJSON: () => ({
      uuid: entry.id,
      workoutActivityType: ACTIVITIES[entry.type],
      startDate: new Date(entry.startMs),
      endDate: new Date(entry.endMs),
      duration: { unit: "s", quantity: activeSecondsOf(entry) },
      totalDistance: entry.distanceM ? { unit: "meters", quantity: entry.distanceM } : undefined,
      events: entry.pauses.flatMap((pause) => [eventAt(1, pause.startMs), eventAt(2, pause.endMs)]),
      metadata: { HKExternalUUID: entry.mark, HKTimeZone: "Asia/Tokyo" },
      sourceRevision: { source: { name: "watch.app" } },
    }),
    async getWorkoutRoutes() {
      phone.routeReads++;
      if (!entry.points || !(phone.sharesRoutes || entry.mark)) return [];
      const locations = entry.points.map(({ timeMs, lat, lon }) => ({
        date: new Date(timeMs),
        latitude: lat,
        longitude: lon,
        altitude: 0,
        horizontalAccuracy: 5,
        verticalAccuracy: -1,
      }));
      // Several routes, the later one first.
      return [{ locations: locations.slice(-2) }, { locations: locations.slice(0, -2) }];
    },
    async saveWorkoutRoute(locations: LocationForSaving[]) {
      if (phone.failsNextRouteWrite) {
        phone.failsNextRouteWrite = false;
        throw new Error("The route was not saved");
      }
      const points = locations.map((at) => ({
        timeMs: at.date.getTime(),
        lat: at.latitude,
        lon: at.longitude,
      }));
      entry.points = [...(entry.points ?? []), ...points];
      return true;
    },
  };
}

export const isHealthDataAvailable = () => true;
export const isProtectedDataAvailableAsync = async () => !phone.isLocked;
export const getRequestStatusForAuthorization = async () => (phone.access === "unasked" ? 1 : 2);
export const authorizationStatusFor = () => ({ unasked: 0, denied: 1, granted: 2 })[phone.access];
export const getEarliestAuthorizedSampleDates = async () =>
  phone.sharesFromMs ? { HKWorkoutTypeIdentifier: new Date(phone.sharesFromMs) } : {};

export async function requestAuthorization() {
  phone.access = "granted";
}

export async function queryWorkoutSamplesWithAnchor({
  anchor,
  limit,
}: WorkoutQueryOptionsWithAnchor) {
  unlock();
  const { present, deletedIds, next } = changesFrom(Number(anchor ?? 0), limit);
  return {
    workouts: present.filter(isVisible).map(proxyOf),
    deletedSamples: deletedIds.map((uuid) => ({ uuid })),
    newAnchor: String(next),
  };
}

export async function queryWorkoutSamples({ filter, limit }: WorkoutQueryOptions) {
  unlock();
  return [...phone.entries.values()]
    .filter(isVisible)
    .filter(({ id, mark }) =>
      filter?.uuid ? id === filter.uuid : mark === filter?.metadata?.value,
    )
    .slice(0, limit)
    .map(proxyOf);
}

/** Our own module. It makes a new workout each time, so that only the adapter can prevent a copy. */
export const workoutWriter = {
  async write({ activityType, ...workout }: WorkoutToWrite) {
    const [type] = Object.entries(ACTIVITIES).find(([, activity]) => activity === activityType)!;
    putEntry({ ...workout, id: `own-${phone.log.length}`, type: type as Entry["type"] });
  },
};
