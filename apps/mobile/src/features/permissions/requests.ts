import { Linking, Platform } from "react-native";

import { healthStore } from "@/src/features/health/stores/health-store";
import { syncHealth } from "@/src/features/health/sync";
import { notifier } from "@/src/features/notifications/notifier";
import { queryClient } from "@/src/lib/query-client";

import type { Remedy } from "./domain/gaps";
import { promptForAlways, promptForLocation } from "./location";

export function refreshAccess(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ["access"] });
}

export async function requestHealth(): Promise<void> {
  await healthStore.requestAccess();
  await refreshAccess();
}

async function requestLocation(): Promise<void> {
  await promptForLocation();
  await refreshAccess();
}

/** While in use first, since iOS offers "always" only after that. */
export async function requestLocationAlways(): Promise<void> {
  if (await promptForLocation()) await promptForAlways();
  await refreshAccess();
}

export async function requestNotifications(): Promise<void> {
  await notifier.requestAccess();
  await refreshAccess();
}

/** Undefined where there is nothing to open, as in a browser. */
export const REMEDIES: Record<Remedy, (() => Promise<unknown>) | undefined> = {
  async askHealth() {
    await requestHealth();
    void syncHealth("user");
  },
  askLocation: requestLocation,
  askNotifications: requestNotifications,
  openHealth: healthStore.openSettings,
  installHealth: healthStore.openSettings,
  openSettings: Platform.OS === "web" ? undefined : () => Linking.openSettings(),
};
