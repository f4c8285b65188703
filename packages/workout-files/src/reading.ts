import type { SettledWorkout, WorkoutDraft } from "@route-receipt/workout";

import type { Skip } from "./skips";

/** A backup's workouts are settled already, and carry the user's edits. */
export type Reading =
  { file: string; draft: WorkoutDraft } | { file: string; restored: SettledWorkout } | Skip;
