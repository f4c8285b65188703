// Loaded before anything is drawn, since the system may start the app with no screen at all.
import { randomUUID } from "expo-crypto";
import { AppState } from "react-native";

import { store } from "@/db";
import { healthStore } from "@/src/features/health/stores/health-store";

import { createRecorder } from "./create-recorder";
import type { Instant } from "./domain/session";
import { gps } from "./gps/gps";
import { lockScreen } from "./lock-screen/lock-screen";
import { mirrorOnLockScreen } from "./mirror";

/** With no fixes coming, this is the most time that a crash can cost. */
const HEARTBEAT_MS = 5000;

export const clock = (): Instant => ({ wallMs: Date.now(), uptimeMs: lockScreen.uptimeMs() });

export const recorder = createRecorder({
  store,
  clock,
  gps,
  lockScreen,
  health: healthStore,
  newId: randomUUID,
});

let heartbeat: ReturnType<typeof setTimeout> | undefined;
recorder.live.subscribe(() => {
  clearTimeout(heartbeat);
  if (recorder.live.get()?.session.state === "recording")
    heartbeat = setTimeout(() => void recorder.take([]), HEARTBEAT_MS);
});

recorder.launch(AppState.currentState === "background").catch(console.warn);
gps.listen(recorder.take);
mirrorOnLockScreen(recorder, { store, clock, lockScreen });
AppState.addEventListener("change", (state) => state === "active" && void recorder.matchGps());
