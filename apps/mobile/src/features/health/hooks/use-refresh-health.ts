import { useState } from "react";

import { useSignal } from "@/src/lib/use-signal";

import { syncHealth, syncState } from "../sync";

/** The props of a `RefreshControl`. Its spinner gives way to the progress count. */
export function useRefreshHealth(): { refreshing: boolean; onRefresh: () => void } {
  const [isPulled, setPulled] = useState(false);
  const { step } = useSignal(syncState);
  return {
    refreshing: isPulled && step !== "workouts" && step !== "routes",
    onRefresh() {
      setPulled(true);
      void syncHealth("user").then(() => setPulled(false));
    },
  };
}
