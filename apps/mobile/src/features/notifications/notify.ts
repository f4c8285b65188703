import { printClock, printDistance, type Workout } from "@route-receipt/workout";

import { store } from "@/db";
import { readSettings } from "@/src/features/settings/data/settings";
import { i18n } from "@/src/i18n";

import { notifier } from "./notifier";

/** Never rejects: the workout is saved and on Home whether or not this reaches the user. */
export async function notifyOfWorkout({
  id,
  type,
  distanceM,
  activeSeconds,
}: Workout): Promise<void> {
  try {
    if ((await notifier.readAccess()) !== "granted") return;
    const { units } = await readSettings(store);
    const distance = distanceM ? [printDistance(distanceM, units)] : [];
    await notifier.post({
      workoutId: id,
      title: i18n.t("notifications:title", { type: i18n.t(`types.${type}`) }),
      body: [...distance, printClock(activeSeconds)].join(" · "),
    });
  } catch (error) {
    console.warn("The notification was not posted", error);
  }
}
