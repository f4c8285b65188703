import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Runs `task` at launch and on each return to the app. */
export function useOnForeground(task: () => void): void {
  const run = useEffectEvent(task);
  useEffect(() => {
    run();
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && run(),
    );
    return () => subscription.remove();
  }, []);
}
