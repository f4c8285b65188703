import { onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { store } from "@/db";
import { useOnForeground } from "@/src/lib/use-on-foreground";

import { createCityNamer } from "../city-namer";
import { deviceGeocoder } from "../geocoder/device-geocoder";

/** Apple's geocoder refuses after some fifty requests, for about this long. */
const RETRY_MS = 60_000;

const namer = createCityNamer(store, deviceGeocoder);
let retry: ReturnType<typeof setTimeout> | undefined;

async function nameCities(): Promise<void> {
  // A failed write leaves the city unknown, like a failed request, and is tried again like one.
  const { isWaiting } = await namer.run().catch(() => ({ isWaiting: true }));
  clearTimeout(retry);
  if (isWaiting) retry = setTimeout(nameCities, RETRY_MS);
}

/** Keeps workouts named for as long as the app runs, wherever they come from. */
export function useCityNaming(): void {
  useOnForeground(nameCities);
  useEffect(() => store.onChange((topic) => topic === "workouts" && nameCities()), []);
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && nameCities()), []);
}
