import { Linking } from "react-native";
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from "react-native-health-connect";

import { isFlagSet, setFlag } from "@/src/lib/flags";

import type { Grant, HealthAccess } from "../../domain/health-store";

type Permission = Parameters<typeof requestPermission>[0][number];

const TO_READ: Permission[] = [
  { accessType: "read", recordType: "ExerciseSession" },
  { accessType: "read", recordType: "Distance" },
];
const TO_WRITE: Permission[] = [
  { accessType: "write", recordType: "ExerciseSession" },
  { accessType: "write", recordType: "ExerciseRoute" },
  { accessType: "write", recordType: "Distance" },
];
const ENERGY: Permission = { accessType: "read", recordType: "ActiveCaloriesBurned" };
const HISTORY: Permission = { accessType: "read", recordType: "ReadHealthDataHistory" };

const STORE_PAGE = "market://details?id=com.google.android.apps.healthdata";

/** Null once Health Connect is there and connected to. */
async function connect(): Promise<"needsInstall" | "unavailable" | null> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return "unavailable";
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return "needsInstall";
  await initialize();
  return null;
}

async function holds(wanted: readonly Permission[]): Promise<boolean> {
  const held = await getGrantedPermissions();
  return wanted.every(({ accessType, recordType }) =>
    held.some((one) => one.accessType === accessType && one.recordType === recordType),
  );
}

export const mayReadEnergy = (): Promise<boolean> => holds([ENERGY]);

export async function readAccess(): Promise<HealthAccess> {
  const obstacle = await connect();
  if (obstacle) return { read: obstacle, write: obstacle };
  // Health Connect does not say whether it has asked.
  const lacking: Grant = (await isFlagSet("health-asked")) ? "denied" : "unasked";
  return {
    read: (await holds(TO_READ)) ? "granted" : lacking,
    write: (await holds(TO_WRITE)) ? "granted" : lacking,
  };
}

export async function requestAccess(): Promise<void> {
  if (await connect()) return;
  await requestPermission([...TO_READ, ENERGY, HISTORY, ...TO_WRITE]);
  await setFlag("health-asked");
}

export async function openSettings(): Promise<void> {
  if (await connect()) await Linking.openURL(STORE_PAGE);
  else openHealthConnectSettings();
}
