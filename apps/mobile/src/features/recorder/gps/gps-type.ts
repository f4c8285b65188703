import type { LocationObjectCoords } from "expo-location";

import type { Fix } from "../domain/fix";

export type Gps = {
  /** Call once, at launch: the system may have started the app only to hand it fixes. */
  listen(onFixes: (batch: Fix[]) => Promise<void>): void;
  /** Carries on with the screen locked. Safe to repeat. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Warms the receiver up while the app is open, until the returned function is called. */
  preview(onFix: (fix: Fix) => void): () => void;
};

export function fixOf({
  coords,
  timestamp,
}: {
  coords: LocationObjectCoords;
  timestamp: number;
}): Fix {
  return {
    timeMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    // iOS marks a height that it does not know with a negative accuracy.
    altM: (coords.altitudeAccuracy ?? 0) < 0 ? null : coords.altitude,
    accuracyM: coords.accuracy ?? Infinity,
  };
}
