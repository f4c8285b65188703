import {
  getForegroundPermissionsAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { Platform } from "react-native";

import { grantOf, type LocationAccess } from "./domain/access";

export async function readLocationAccess(): Promise<LocationAccess> {
  const { granted, canAskAgain, status, ios, android } = await getForegroundPermissionsAsync();
  return {
    // A browser claims that it can ask again, and never does.
    grant: grantOf({
      granted,
      canAskAgain: Platform.OS === "web" ? status !== "denied" : canAskAgain,
    }),
    precise: ios?.accuracy !== "reduced" && android?.accuracy !== "coarse",
    always: ios?.scope !== "whenInUse",
  };
}

/** Whether the user allowed it. */
export async function promptForLocation(): Promise<boolean> {
  return (await requestForegroundPermissionsAsync()).granted;
}

/** Only iOS is asked: Android records in a foreground service, which needs no more. */
export async function promptForAlways(): Promise<void> {
  if (Platform.OS === "ios") await requestBackgroundPermissionsAsync();
}
