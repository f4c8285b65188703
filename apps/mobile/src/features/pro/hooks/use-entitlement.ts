import { use, useCallback } from "react";

import { useSignal } from "@/src/lib/use-signal";

import { membership } from "../access";
import type { Entitlement } from "../domain/billing";
import { isFree, type Perk } from "../domain/tiers";

/** Suspends only at launch, so that a Pro user never sees a lock flash by. */
export function useEntitlement(): Entitlement {
  use(membership.ready);
  return useSignal(membership.entitlement);
}

export function useIsPro(): boolean {
  return useEntitlement().isPro;
}

/** For showing locks. An export asks `ensureAccess`, which checks with the store. */
export function useIsLocked(): (perk: Perk) => boolean {
  const isPro = useIsPro();
  return useCallback((perk) => !isPro && !isFree(perk), [isPro]);
}
