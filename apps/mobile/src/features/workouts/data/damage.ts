import { createSignal } from "@/src/lib/signal";

/** The workouts whose record or route could not be read since launch. */
export const damagedWorkoutIds = createSignal<readonly string[]>([]);

export function reportDamage(workoutId: string): void {
  const known = damagedWorkoutIds.get();
  if (!known.includes(workoutId)) damagedWorkoutIds.set([...known, workoutId]);
}

export function unlessDamaged<Value>(workoutId: string, decode: () => Value): Value | null {
  try {
    return decode();
  } catch {
    reportDamage(workoutId);
    return null;
  }
}
