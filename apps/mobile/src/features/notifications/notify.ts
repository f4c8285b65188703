import type { Workout } from "@route-receipt/workout";

export async function notifyOfWorkout(_workout: Workout): Promise<void> {}
