import { store } from "@/db";
import { readWorkout } from "@/src/features/workouts/data/read-workouts";
import { navigator } from "@/src/lib/routes";

import { notifier } from "./notifier";

/** A tap opens its workout's own date, or Today if the workout has since been deleted. */
export function openDayOnTap(): () => void {
  return notifier.watchTaps(async (workoutId) => {
    const date = (await readWorkout(store, workoutId))?.localDate;
    navigator.navigate("Tabs", { screen: "Home", params: { date } }, { pop: true });
  });
}
