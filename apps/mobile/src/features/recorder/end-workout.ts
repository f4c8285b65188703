import { StackActions } from "@react-navigation/native";
import { isRouteType } from "@route-receipt/workout";

import { notifyOfWorkout } from "@/src/features/notifications/notify";
import { i18n } from "@/src/i18n";
import { ask } from "@/src/lib/ask";
import { navigator } from "@/src/lib/routes";
import { showToast } from "@/src/lib/toast";
import { within } from "@/src/lib/within";

import type { Live } from "./create-recorder";
import { activeMsAt, isShort } from "./domain/session";
import { recorder } from "./recorder";

/** The receipt waits this long for the health store, and then prints anyway. */
const HEALTH_PATIENCE_MS = 4000;

async function askIfShort({
  session,
  distanceM,
}: Live): Promise<"save" | "discard" | "carryOn" | null> {
  if (!isShort(session.type, activeMsAt(session, session.lastSeenMs) / 1000, distanceM))
    return "save";
  return ask({
    title: i18n.t("recorder:short.title"),
    message: i18n.t(
      isRouteType(session.type) ? "recorder:short.underDistance" : "recorder:short.underTime",
    ),
    answers: [
      { id: "save", label: i18n.t("recorder:short.save") },
      { id: "carryOn", label: i18n.t("recorder:end.carryOn") },
      { id: "discard", label: i18n.t("recorder:short.discard"), destructive: true },
    ],
  });
}

/** Saves the workout under way and prints its receipt, unless it is short and the user decides otherwise. */
export async function endWorkout(): Promise<void> {
  // Time spent over a question is no part of the workout.
  await recorder.press("pause");
  const live = recorder.live.get();
  const choice = live && (await askIfShort(live));
  if (choice === "discard") return recorder.discard();
  if (choice === "carryOn") return recorder.press("resume");
  const ending = choice && (await recorder.end());
  if (!ending) return;

  const { workout, sending } = ending;
  void sending.then(
    (outcome) => outcome === "failed" && showToast(i18n.t("recorder:healthFailed")),
  );
  await within(HEALTH_PATIENCE_MS, sending).catch(console.warn);
  void notifyOfWorkout(workout);
  const go =
    navigator.getCurrentRoute()?.name === "Recorder" ? StackActions.replace : StackActions.push;
  navigator.dispatch(go("Receipt", { workoutId: workout.id, print: true }));
}

/** For those who cannot hold a button down, a question guards against a slip instead. */
export async function confirmEnd(): Promise<boolean> {
  const answer = await ask({
    title: i18n.t("recorder:end.title"),
    answers: [
      { id: "end", label: i18n.t("recorder:end.confirm") },
      { id: "carryOn", label: i18n.t("recorder:end.carryOn") },
    ],
  });
  return answer === "end";
}
