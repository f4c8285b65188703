import { useEffect } from "react";
import { View } from "react-native";

import { navigator } from "@/src/lib/routes";
import { useOnForeground } from "@/src/lib/use-on-foreground";
import { useSignal } from "@/src/lib/use-signal";

import { mayRead } from "../domain/health-store";
import { useHealthAccess } from "../hooks/use-health-access";
import { healthStore } from "../stores/health-store";
import { isAtWork, syncHealth, syncState } from "../sync";

/** Health Connect counts its short quota over a quarter of an hour. */
const RETRY_MS = 5 * 60_000;

function syncUnlessOnboarding(): void {
  if (navigator.getCurrentRoute()?.name !== "Onboarding") void syncHealth("app");
}

/** Imports at launch, on each return to the app, when the store reports a change, and after a wait. */
export function HealthService() {
  const state = useSignal(syncState);
  const access = useHealthAccess();
  const isReadable = access !== undefined && mayRead(access);
  useOnForeground(syncUnlessOnboarding);
  useEffect(
    () => (isReadable ? healthStore.watch?.(syncUnlessOnboarding) : undefined),
    [isReadable],
  );
  useEffect(() => {
    if (state.step !== "waiting") return;
    const timer = setTimeout(syncUnlessOnboarding, RETRY_MS);
    return () => clearTimeout(timer);
  }, [state]);

  // It draws nothing. Browser tests read it to learn that an import has ended, on whatever screen.
  return <View testID={isAtWork(state) ? "import-running" : "import-ended"} />;
}
