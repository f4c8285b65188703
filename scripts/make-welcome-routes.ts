// Copies a few sample routes for onboarding, since a release build leaves the sample history out.
// Run it with: npx tsx scripts/make-welcome-routes.ts
import { writeFileSync } from "node:fs";

import { draftOf, sampleHistory } from "@route-receipt/sample-history";
import { settleWorkout } from "@route-receipt/workout";

const FILE = new URL("../apps/mobile/src/features/onboarding/routes.json", import.meta.url);
const ROUTES = 12;
const POINTS = 110;
/** Routes closer than this in length are the same course. */
const DISTINCT_M = 250;

const nowMs = Date.parse("2026-10-25T17:30:00Z");
const lengthsM: number[] = [];
const routes: number[][][] = [];
for (const planned of sampleHistory({ nowMs, utcOffsetMinutes: -420 })) {
  const settled = settleWorkout(draftOf(planned));
  if ("refused" in settled) continue;
  const { route } = settled;
  const { distanceM } = settled.workout;
  if (!route || !distanceM || lengthsM.some((m) => Math.abs(m - distanceM) < DISTINCT_M)) continue;
  const { lat, lon } = route.track;
  const indexes = Array.from({ length: POINTS }, (_, point) =>
    Math.round((point * (lat.length - 1)) / (POINTS - 1)),
  );
  routes.push(indexes.map((i) => [lat[i], lon[i]].map((degrees) => Number(degrees.toFixed(4)))));
  if (lengthsM.push(distanceM) === ROUTES) break;
}
writeFileSync(FILE, `[\n${routes.map((route) => JSON.stringify(route)).join(",\n")}\n]\n`);
