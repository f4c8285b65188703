import {
  distanceFigure,
  type Figure,
  isRouteType,
  printClock,
  tempoOf,
} from "@route-receipt/workout";
import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useSettings } from "@/src/features/settings/hooks/use-settings";

import type { Live } from "../create-recorder";
import { activeMsAt, sessionTime } from "../domain/session";
import { clock, recorder } from "../recorder";

/** Several times a second, so that no second is skipped or shown for two. */
const TICK_MS = 250;
const NO_TEMPO = { pace: "–:––", speed: "–.–" } as const;

const isInPocket = (): boolean => AppState.currentState === "background";

/** GPS keeps the app running with the screen off, where drawing would only drain the battery. */
function subscribeWhileShowing(listener: () => void): () => void {
  const onChange = (): void => {
    if (!isInPocket()) listener();
  };
  const unsubscribe = recorder.live.subscribe(onChange);
  const appState = AppState.addEventListener("change", onChange);
  return () => {
    unsubscribe();
    appState.remove();
  };
}

export function useLive(): Live | null {
  return useSyncExternalStore(subscribeWhileShowing, recorder.live.get);
}

export function useIsRecording(): boolean {
  return useSyncExternalStore(recorder.live.subscribe, () => recorder.live.get() !== null);
}

type Figures = {
  nowMs: number;
  time: string;
  /** Null for a route-less workout. */
  route: { distance: Figure; tempo: Figure & { kind: "pace" | "speed" } } | null;
};

/** Renders again as the timer runs. */
export function useFigures({ session, distanceM, recentEffort }: Live): Figures {
  const { units } = useSettings();
  const [uptimeMs, setUptimeMs] = useState(() => clock().uptimeMs);
  useEffect(() => {
    const timer = setInterval(() => isInPocket() || setUptimeMs(clock().uptimeMs), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const { type, state } = session;
  const nowMs = sessionTime(session, uptimeMs);
  const time = printClock(Math.floor(activeMsAt(session, nowMs) / 1000));
  const effort = state === "recording" ? recentEffort(nowMs) : null;
  // Any effort at all gives the kind and the unit, which show even at a standstill.
  const blank = tempoOf({ type, distanceM: 1000, activeSeconds: 1 }, units);
  if (!isRouteType(type) || !blank) return { nowMs, time, route: null };
  const tempo = (effort && tempoOf(effort, units)) ?? { ...blank, value: NO_TEMPO[blank.kind] };
  return { nowMs, time, route: { distance: distanceFigure(distanceM, units), tempo } };
}
