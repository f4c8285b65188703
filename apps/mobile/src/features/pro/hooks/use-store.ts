import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { within } from "@/src/lib/within";

import { membership } from "../access";
import { billing } from "../billing/billing";
import type { PlanId } from "../domain/billing";

const PATIENCE_MS = 10_000;

export function usePlans() {
  return useQuery({
    queryKey: ["plans"],
    queryFn: () => within(PATIENCE_MS, billing.getPlans()),
    // Prices and the right to a trial can change between two visits.
    gcTime: 0,
  });
}

/**
 * The store's own sheet may stay open for minutes, so a slow request is never abandoned: the spinner
 * gives way to the retry message, and a late answer still counts.
 */
function useStoreRequest<Input, End extends string>(request: (input: Input) => Promise<End>) {
  const [slowTurn, setSlowTurn] = useState<object>();
  const { mutate, data, isPending, variables } = useMutation({
    mutationFn: (turn: { input: Input }) => {
      const timer = setTimeout(() => setSlowTurn(turn), PATIENCE_MS);
      return request(turn.input)
        .catch(() => "failed" as const)
        .finally(() => clearTimeout(timer));
    },
  });
  const isSlow = isPending && slowTurn === variables;
  return {
    send: (input: Input) => mutate({ input }),
    isBusy: isPending && !isSlow,
    end: isSlow ? ("slow" as const) : data,
  };
}

export function usePurchase() {
  return useStoreRequest((planId: PlanId) => membership.purchase(planId));
}

export function useRestore() {
  return useStoreRequest<void, "restored" | "nothingToRestore">(async () =>
    (await membership.restore()).isPro ? "restored" : "nothingToRestore",
  );
}
