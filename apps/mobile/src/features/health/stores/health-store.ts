import { type RoutePoint, trackFromSegments } from "@route-receipt/workout";

import { createStandIn, type StandInOptions, type StandInWorkout } from "./stand-in";
import type { HealthStore } from "../domain/health-store";

/** What a browser test puts in the page before the app starts. */
export type StandInSeed = Omit<StandInOptions, "workouts"> & {
  workouts?: (Omit<StandInWorkout, "drawTrack"> & { segments?: RoutePoint[][] })[];
};

const page = globalThis as { healthSeed?: StandInSeed; healthStore?: HealthStore };

function openStandIn(seed: StandInSeed): HealthStore {
  const workouts = seed.workouts?.map(({ segments, ...workout }) => ({
    ...workout,
    drawTrack: segments && (() => trackFromSegments(segments)),
  }));
  page.healthStore = createStandIn({ ...seed, workouts });
  return page.healthStore;
}

/** A browser has no health store, unless a test has given it one. Phones have their own twins of this file. */
export const healthStore: HealthStore = page.healthSeed
  ? openStandIn(page.healthSeed)
  : createStandIn({ access: { read: "unavailable", write: "unavailable" } });
