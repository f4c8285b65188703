import { useMutation, useSuspenseQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Platform } from "react-native";

import { syncHealth } from "@/src/features/health/sync";
import { useAccess } from "@/src/features/permissions/hooks/use-access";
import {
  requestHealth,
  requestLocationAlways,
  requestNotifications,
} from "@/src/features/permissions/requests";
import { isFlagSet, setFlag } from "@/src/lib/flags";
import { navigator } from "@/src/lib/routes";

import { PANELS, promptsDue, type Step } from "./steps";

const REQUESTS: Partial<Record<Step, () => Promise<void>>> = {
  health: requestHealth,
  location: requestLocationAlways,
  notifications: requestNotifications,
};

/** As it was at launch. */
export function useWasOnboarded(): boolean {
  return useSuspenseQuery({ queryKey: ["onboarded"], queryFn: () => isFlagSet("onboarded") }).data;
}

type Onboarding = {
  steps: Step[];
  index: number;
  isBusy: boolean;
  next: () => void;
  skipPanels: () => void;
};

export function useOnboarding(): Onboarding {
  const access = useAccess();
  const [index, setIndex] = useState(0);
  // Fixed once known, since answering a prompt takes it off the list.
  const [knownSteps, setSteps] = useState<Step[]>();
  if (access && !knownSteps) setSteps([...PANELS, ...promptsDue(access, Platform.OS === "web")]);
  const steps = knownSteps ?? [...PANELS];

  const { mutate: goTo, isPending } = useMutation({
    async mutationFn(nextIndex: number) {
      // Refused or failed, a request never blocks the way to Home, whose banner says what is missing.
      await REQUESTS[steps[index]]?.().catch(() => undefined);
      if (nextIndex < steps.length) return setIndex(nextIndex);
      navigator.reset({ routes: [{ name: "Tabs" }] });
      void syncHealth("user");
      await setFlag("onboarded");
    },
  });
  return {
    steps,
    index,
    isBusy: isPending && index >= PANELS.length,
    next: () => goTo(index + 1),
    skipPanels: () => goTo(PANELS.length),
  };
}
