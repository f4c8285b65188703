import { createSignal, type Signal } from "@/src/lib/signal";
import { within } from "@/src/lib/within";

import { cacheEntitlement, readCachedEntitlement } from "./data/entitlement-cache";
import {
  type Billing,
  type Entitlement,
  entitlementAt,
  FREE_TIER,
  type PlanId,
  type PurchaseEnd,
} from "./domain/billing";

/** An export waits no longer than this for the store before the cache decides. */
const CHECK_LIMIT_MS = 3000;

type Membership = {
  /** Settles once `entitlement` holds what was cached. */
  ready: Promise<void>;
  entitlement: Signal<Entitlement>;
  /** Asks the store, and trusts the cache until it expires if the store does not answer. */
  check(): Promise<Entitlement>;
  purchase(planId: PlanId): Promise<PurchaseEnd>;
  restore(): Promise<Entitlement>;
};

export function createMembership(billing: Billing): Membership {
  const entitlement = createSignal(FREE_TIER);
  const adopt = (next: Entitlement): void => entitlement.set(entitlementAt(next, Date.now()));
  const ready = readCachedEntitlement().then(adopt);
  let lastAsked = 0;
  let lastAdopted = 0;

  async function askStore(): Promise<Entitlement> {
    const turn = ++lastAsked;
    await ready;
    const answer = await billing.getEntitlement();
    // A slow answer from before a purchase or a refund must not undo it.
    if (turn > lastAdopted) {
      lastAdopted = turn;
      adopt(answer);
      await cacheEntitlement(answer);
    }
    return entitlement.get();
  }

  return {
    ready,
    entitlement,
    async check() {
      await within(CHECK_LIMIT_MS, askStore()).catch(() => adopt(entitlement.get()));
      return entitlement.get();
    },
    async purchase(planId) {
      const end = await billing.purchase(planId);
      if (end !== "purchased") return end;
      // The store's own list can lag behind its sheet. Until it catches up, the purchase is pending.
      const { isPro } = await askStore().catch(() => FREE_TIER);
      return isPro ? "purchased" : "pending";
    },
    async restore() {
      await billing.restore();
      return askStore();
    },
  };
}
