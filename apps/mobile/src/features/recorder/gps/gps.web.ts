import { fixOf, type Gps } from "./gps-type";
import type { Fix } from "../domain/fix";

let deliver: (batch: Fix[]) => Promise<void>;
let stopWatching: (() => void) | null = null;

function watch(onFix: (fix: Fix) => void): () => void {
  const id = navigator.geolocation.watchPosition((position) => onFix(fixOf(position)), null, {
    enableHighAccuracy: true,
  });
  return () => navigator.geolocation.clearWatch(id);
}

/** A browser gives fixes only while the page is showing. */
export const gps: Gps = {
  listen(onFixes) {
    deliver = onFixes;
  },
  async start() {
    stopWatching ??= watch((fix) => void deliver([fix]));
  },
  async stop() {
    stopWatching?.();
    stopWatching = null;
  },
  preview: watch,
};
