import { useEffect, useSyncExternalStore } from "react";

import { navigator } from "@/src/lib/routes";

import { recorder } from "../recorder";

/** Opens the Recorder on a workout that a crash or a flat battery cut off, to resume or finish it. */
export function useRecoveryOffer(): void {
  const isInterrupted = useSyncExternalStore(
    recorder.live.subscribe,
    () => recorder.live.get()?.session.interrupted,
  );
  useEffect(() => {
    if (isInterrupted) navigator.navigate("Recorder");
  }, [isInterrupted]);
}
