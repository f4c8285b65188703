import type { Page } from "@playwright/test";

import { displace } from "@route-receipt/workout";
import { LISBON } from "@route-receipt/workout/testing";

export type Move = (metres: number, seconds: number) => Promise<void>;

const STEP_M = 25;

// The recorder's uptime is timeOrigin + now(). It moves only with the script, while timers run as usual.
const RECEIVER = `{
  const watchers = new Map();
  const skippedMs = () => Number(sessionStorage.getItem("skipped-ms"));
  const wallMs = Date.now;
  let lastId = 0;
  Date.now = () => wallMs() + skippedMs();
  Object.defineProperty(performance, "timeOrigin", { get: () => skippedMs() - performance.now() });
  navigator.geolocation.watchPosition = (watcher) => (watchers.set(++lastId, watcher), lastId);
  navigator.geolocation.clearWatch = (id) => watchers.delete(id);
  globalThis.playFixes = (fixes, gapMs) => {
    for (const coords of fixes) {
      sessionStorage.setItem("skipped-ms", skippedMs() + gapMs);
      watchers.forEach((watcher) => watcher({ coords, timestamp: Date.now() }));
    }
  };
}`;

/** Gives the page a scripted GPS and clock. Call it before `openApp`. Each move heads north, in no real time. */
export async function scriptGps(page: Page): Promise<Move> {
  await page.context().grantPermissions(["geolocation"]);
  await page.addInitScript(RECEIVER);
  let northM = 0;
  return async (metres, seconds) => {
    const steps = Math.max(1, Math.ceil(metres / STEP_M));
    const fixes = Array.from({ length: steps }, () => {
      const { lat, lon } = displace(LISBON, 0, (northM += metres / steps));
      return { latitude: lat, longitude: lon, altitude: null, accuracy: 5 };
    });
    await page.evaluate(
      `playFixes(${JSON.stringify(fixes)}, ${Math.round((seconds * 1000) / steps)})`,
    );
  };
}
