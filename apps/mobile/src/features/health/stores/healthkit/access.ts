import {
  authorizationStatusFor,
  getEarliestAuthorizedSampleDates,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  requestAuthorization,
} from "@kingstinct/react-native-healthkit";
import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
} from "@kingstinct/react-native-healthkit/types";

import type { HealthAccess } from "../../domain/health-store";

export const WORKOUTS = "HKWorkoutTypeIdentifier";

const toShare = [
  WORKOUTS,
  "HKWorkoutRouteTypeIdentifier",
  "HKQuantityTypeIdentifierDistanceWalkingRunning",
  "HKQuantityTypeIdentifierDistanceCycling",
] as const;
const WANTED = {
  toShare,
  toRead: [...toShare, "HKQuantityTypeIdentifierActiveEnergyBurned"],
} as const;

/** From iOS 27 the user may share only what came after a date. 0 where they share everything. */
export async function readEarliestSharedMs(): Promise<number> {
  const dates: Partial<Record<string, Date>> = await getEarliestAuthorizedSampleDates([WORKOUTS]);
  return dates[WORKOUTS]?.getTime() ?? 0;
}

export async function readAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return { read: "unavailable", write: "unavailable" };
  if ((await getRequestStatusForAuthorization(WANTED)) === AuthorizationRequestStatus.shouldRequest)
    return { read: "unasked", write: "unasked" };

  const mayWrite = toShare.every(
    (type) => authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized,
  );
  return {
    read: (await readEarliestSharedMs()) > 0 ? "recentOnly" : "undisclosed",
    write: mayWrite ? "granted" : "denied",
  };
}

export async function requestAccess(): Promise<void> {
  if (isHealthDataAvailable()) await requestAuthorization(WANTED);
}
