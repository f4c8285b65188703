import type { SettledWorkout, WorkoutDraft } from "@route-receipt/workout";

import type { Skip } from "./skips";

/** `typeChosen`: the user set the type, so no later import may change it. */
export type BackedUp = SettledWorkout & { typeChosen: boolean };

/** A backup's workouts are settled already, and carry the user's edits. */
export type Reading =
  { file: string; draft: WorkoutDraft } | { file: string; restored: BackedUp } | Skip;
