import { requireNativeModule } from "expo";

import { daysIn, planOf, productIdOf } from "./products";
import {
  type Billing,
  type Entitlement,
  LIFETIME,
  longestLasting,
  type Plan,
  PLAN_IDS,
  type PlanId,
} from "../domain/billing";

type ProductType = "subs" | "inapp";
type Offer = { token: string; phases: { price: string; isFree: boolean; period: string }[] };
type Product = { productId: string; oneTimePrice: string | null; offers: Offer[] };
type Purchase = { productIds: string[]; token: string; isPaid: boolean; isAcknowledged: boolean };

/** modules/store-billing/android. Play lists what is active or in its grace period, and nothing refunded. */
type Play = {
  products(type: ProductType, productIds: string[]): Promise<Product[]>;
  launchPurchase(type: ProductType, productId: string, offerToken: string | null): Promise<number>;
  purchases(type: ProductType): Promise<Purchase[]>;
  acknowledge(token: string): Promise<void>;
  addListener(
    event: "onChange",
    listener: (change: { responseCode: number }) => void,
  ): { remove(): void };
};

const play = requireNativeModule<Play>("StoreBilling");

const PRODUCT_TYPES = ["subs", "inapp"] as const;
const RESPONSE = { ok: 0, cancelled: 1, alreadyOwned: 7 } as const;
/** Play tells no end date, so each answer that it gives is good for this long. */
const ALLOWANCE_MS = 7 * 86_400_000;

const typeOf = (plan: PlanId): ProductType => (plan === "lifetime" ? "inapp" : "subs");

/** Play sends only the offers that this user may take: a trial if there is one, else the base plan. */
function bestOffer({ offers }: Product): Offer | undefined {
  return (
    offers.find(({ phases }) => phases.length === 2 && phases[0].isFree) ??
    offers.find(({ phases }) => phases.length === 1)
  );
}

function planFrom(id: PlanId, product: Product): Plan[] {
  const phases = bestOffer(product)?.phases ?? [];
  const price = product.oneTimePrice ?? phases.at(-1)?.price;
  return price ? [{ id, price, trialDays: phases[0]?.isFree ? daysIn(phases[0].period) : 0 }] : [];
}

async function readPaidPurchases(): Promise<Purchase[]> {
  const lists = await Promise.all(PRODUCT_TYPES.map((type) => play.purchases(type)));
  return lists.flat().filter(({ isPaid }) => isPaid);
}

function grantedBy(productId: string): Entitlement[] {
  const plan = planOf(productId);
  if (!plan) return [];
  if (plan === "lifetime") return [LIFETIME];
  return [{ isPro: true, plan, expiresAt: Date.now() + ALLOWANCE_MS, inTrial: false }];
}

/** Settles when Play's sheet closes, or at once if it never opens. */
async function showPurchaseSheet(plan: PlanId, offerToken: string | null): Promise<number> {
  let subscription: { remove(): void } | undefined;
  const closed = new Promise<number>((resolve) => {
    subscription = play.addListener("onChange", ({ responseCode }) => resolve(responseCode));
  });
  try {
    const opened = await play.launchPurchase(typeOf(plan), productIdOf(plan), offerToken);
    return opened === RESPONSE.ok ? await closed : opened;
  } finally {
    subscription?.remove();
  }
}

export const billing: Billing = {
  seller: "google",
  async getPlans() {
    const lists = await Promise.all(
      PRODUCT_TYPES.map((type) =>
        play.products(type, PLAN_IDS.filter((id) => typeOf(id) === type).map(productIdOf)),
      ),
    );
    return PLAN_IDS.flatMap((id) => {
      const product = lists.flat().find(({ productId }) => planOf(productId) === id);
      return product ? planFrom(id, product) : [];
    });
  },
  async purchase(planId) {
    const [product] = await play.products(typeOf(planId), [productIdOf(planId)]);
    if (!product) throw new Error(`Google Play does not sell the ${planId} plan`);
    const response = await showPurchaseSheet(planId, bestOffer(product)?.token ?? null);
    if (response === RESPONSE.cancelled) return "cancelled";
    if (response !== RESPONSE.ok && response !== RESPONSE.alreadyOwned)
      throw new Error(`Google Play's answer was: ${response}`);
    return (await readPaidPurchases()).length > 0 ? "purchased" : "pending";
  },
  // Play has nothing to sync: the check that follows a restore finds the account's purchases.
  restore: async () => {},
  async getEntitlement() {
    const purchases = await readPaidPurchases();
    // Play refunds what is not acknowledged in three days. A failure is retried at the next check.
    for (const { token, isAcknowledged } of purchases)
      if (!isAcknowledged) play.acknowledge(token).catch(console.warn);
    return longestLasting(purchases.flatMap(({ productIds }) => productIds.flatMap(grantedBy)));
  },
  onChange(listener) {
    const subscription = play.addListener("onChange", listener);
    return () => subscription.remove();
  },
};
