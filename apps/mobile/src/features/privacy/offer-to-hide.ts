import { store } from "@/db";
import { i18n } from "@/src/i18n";
import { ask } from "@/src/lib/ask";

import { leaveShown, readUndecidedPlaces } from "./data/places";
import { hidePlace } from "./data/zones";

/** Asks once for each frequent place, before it is first shared. False if the user backs out. */
export async function offerToHide(workoutIds: readonly string[]): Promise<boolean> {
  const places = await readUndecidedPlaces(store, workoutIds);
  if (places.length === 0) return true;

  const count = places.length;
  const answer = await ask({
    title: i18n.t("privacy:offer.title", { count }),
    message: i18n.t("privacy:offer.message", { count, workouts: places[0].workoutIds.size }),
    answers: [
      { id: "hide", label: i18n.t("privacy:offer.hide") },
      { id: "show", label: i18n.t("privacy:offer.show") },
      { id: "cancel", label: i18n.t("cancel") },
    ],
  });

  if (answer === "show") await leaveShown(store, places);
  if (answer === "hide") for (const place of places) await hidePlace(store, place);
  return answer === "hide" || answer === "show";
}
