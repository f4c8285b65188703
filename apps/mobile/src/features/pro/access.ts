import { navigator } from "@/src/lib/routes";

import { billing } from "./billing/billing";
import { isFree, type Perk } from "./domain/tiers";
import { createMembership } from "./membership";

export const membership = createMembership(billing);

export async function checkIsPro(): Promise<boolean> {
  return (await membership.check()).isPro;
}

function visitPaywall(): Promise<void> {
  return new Promise((resolve) => {
    const stopListening = navigator.addListener("state", () => {
      if (navigator.getRootState()?.routes.some(({ name }) => name === "Paywall")) return;
      stopListening();
      resolve();
    });
    navigator.navigate("Paywall");
  });
}

/** Whether the user may have all of these. Opens the paywall if need be, and waits until it closes. */
export async function ensureAccess(perks: readonly Perk[]): Promise<boolean> {
  if (perks.every(isFree) || (await checkIsPro())) return true;
  await visitPaywall();
  return membership.entitlement.get().isPro;
}
