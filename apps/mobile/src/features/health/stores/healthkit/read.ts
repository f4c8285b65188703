import {
  isProtectedDataAvailableAsync,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
} from "@kingstinct/react-native-healthkit";
import type {
  FilterForWorkouts,
  WorkoutProxyTyped,
} from "@kingstinct/react-native-healthkit/types";
import { z } from "zod";

import { parseJson } from "@/src/lib/parse-json";

import { readEarliestSharedMs } from "./access";
import { describeWorkout, trackOf } from "./describe";
import { HealthBusyError, type RouteAnswer, type WorkoutPage } from "../../domain/health-store";

const PAGE_SIZE = 200;

const cursorShape = z.object({ anchor: z.string().optional(), earliestSharedMs: z.number() });

/** The store is encrypted from about ten minutes after the phone locks. */
async function rethrowLocked(error: unknown): Promise<never> {
  throw (await isProtectedDataAvailableAsync()) ? error : new HealthBusyError("locked");
}

/** Lends `work` the one workout that the filter finds. Proxies hold native memory until disposed of. */
export async function withWorkout<Result>(
  filter: FilterForWorkouts,
  work: (workout: WorkoutProxyTyped) => Promise<Result>,
): Promise<Result | null> {
  const [workout] = await queryWorkoutSamples({ filter, limit: 1 }).catch(rethrowLocked);
  if (!workout) return null;
  try {
    return await work(workout).catch(rethrowLocked);
  } finally {
    workout.dispose();
  }
}

export async function readWorkouts(cursor: string | null): Promise<WorkoutPage> {
  const earliestSharedMs = await readEarliestSharedMs();
  const last = parseJson(cursorShape, cursor);
  // An anchor has passed over whatever was not shared at the time.
  const anchor = last && last.earliestSharedMs <= earliestSharedMs ? last.anchor : undefined;

  const answer = await queryWorkoutSamplesWithAnchor({ anchor, limit: PAGE_SIZE }).catch(
    rethrowLocked,
  );
  const workouts = answer.workouts.map((proxy) => describeWorkout(proxy.toJSON()));
  for (const proxy of answer.workouts) proxy.dispose();
  const deletedRecordIds = answer.deletedSamples.map(({ uuid }) => uuid);

  // With reading refused an app sees only its own workouts, so those alone must not move the anchor.
  const movesOn =
    workouts.length === PAGE_SIZE ||
    deletedRecordIds.length > 0 ||
    workouts.some(({ savedByThisApp }) => !savedByThisApp);
  return {
    workouts,
    deletedRecordIds,
    cursor: JSON.stringify({ anchor: movesOn ? answer.newAnchor : anchor, earliestSharedMs }),
    hasMore: movesOn,
  };
}

export function readRoute(uuid: string): Promise<RouteAnswer> {
  return withWorkout({ uuid }, async (workout) => trackOf(await workout.getWorkoutRoutes()));
}
