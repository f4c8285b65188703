import type { HealthStore } from "../domain/health-store";
import { openSettings, readAccess, requestAccess } from "./health-connect/access";
import { readRoute, readWorkouts, requestRoute } from "./health-connect/read";
import { saveWorkout } from "./health-connect/save";

/** Health Connect wakes no app, so there is nothing to watch. `readAccess` connects, and comes first. */
export const healthStore: HealthStore = {
  readAccess,
  requestAccess,
  openSettings,
  readWorkouts,
  readRoute,
  requestRoute,
  saveWorkout,
};
