import { type SettledWorkout, settleWorkout, withoutPauses } from "@route-receipt/workout";

import type { Store } from "@/db/store";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";

import { noteRoutePlans, type RoutePlan, type StoredRecord } from "./records";
import type { RouteAnswer } from "../domain/health-store";
import { nextRouteCheckMs } from "../domain/route-checks";

export type RouteReading = { plan: RoutePlan; settled: SettledWorkout | null };

export function settleRoute(
  { workoutId, arrivedMs, record }: StoredRecord,
  answer: RouteAnswer,
  nowMs: number,
): RouteReading {
  const plan = {
    workoutId,
    routeDueMs: record.route === "unknown" ? nextRouteCheckMs(arrivedMs, nowMs) : null,
    routeWithheld: answer === "withheld",
  };
  if (answer === null || answer === "withheld") return { plan, settled: null };

  const track = record.pauses.length > 0 ? withoutPauses(answer, record.pauses) : answer;
  const settlement = settleWorkout({ ...record.summary, track });
  return { plan, settled: "refused" in settlement ? null : settlement };
}

/** The routes first, so that a stop between the two writes only means reading them again. */
export async function saveRoutes(store: Store, readings: readonly RouteReading[]): Promise<void> {
  if (readings.length === 0) return;
  await saveWorkouts(
    store,
    readings.flatMap(({ settled }) => settled ?? []),
  );
  await noteRoutePlans(
    store,
    readings.map(({ plan }) => plan),
  );
}
