import { requireNativeModule } from "expo";

import { daysIn, planOf, productIdOf } from "./products";
import {
  type Billing,
  type Entitlement,
  LIFETIME,
  longestLasting,
  PLAN_IDS,
  type PurchaseEnd,
} from "../domain/billing";

type Product = {
  productId: string;
  displayPrice: string;
  introductoryOffer?: { isFree: boolean; isEligible: boolean; period: string };
};
type Transaction = {
  productId: string;
  isIntroductory: boolean;
  expiresMs?: number;
  graceEndsMs?: number;
};

/** modules/store-billing/ios. It passes on verified transactions only, and no refunded ones. */
type StoreKit = {
  products(productIds: string[]): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseEnd | "unavailable" | "unverified" | "unknown">;
  currentEntitlements(): Promise<Transaction[]>;
  finishTransactions(): Promise<void>;
  sync(): Promise<void>;
  addListener(event: "onChange", listener: () => void): { remove(): void };
};

const storeKit = requireNativeModule<StoreKit>("StoreBilling");

function grantedBy(transaction: Transaction): Entitlement[] {
  const { productId, isIntroductory, expiresMs = 0, graceEndsMs = 0 } = transaction;
  const plan = planOf(productId);
  if (!plan) return [];
  if (plan === "lifetime") return [LIFETIME];
  // While Apple retries a failed payment, the transaction has expired and the grace period counts.
  const expiresAt = Math.max(expiresMs, graceEndsMs);
  return [{ isPro: true, plan, expiresAt, inTrial: isIntroductory && Date.now() < expiresMs }];
}

export const billing: Billing = {
  seller: "apple",
  async getPlans() {
    const products = await storeKit.products(PLAN_IDS.map(productIdOf));
    return PLAN_IDS.flatMap((id) => {
      const product = products.find(({ productId }) => planOf(productId) === id);
      if (!product) return [];
      const offer = product.introductoryOffer;
      const trialDays = offer?.isFree && offer.isEligible ? daysIn(offer.period) : 0;
      return [{ id, price: product.displayPrice, trialDays }];
    });
  },
  async purchase(planId) {
    const end = await storeKit.purchase(productIdOf(planId));
    if (end === "purchased" || end === "pending" || end === "cancelled") return end;
    throw new Error(`The App Store's answer was: ${end}`);
  },
  // It asks the user to sign in, so nothing else calls it.
  restore: () => storeKit.sync(),
  async getEntitlement() {
    const transactions = await storeKit.currentEntitlements();
    // What stays unfinished comes back at the next check.
    storeKit.finishTransactions().catch(console.warn);
    return longestLasting(transactions.flatMap(grantedBy));
  },
  onChange(listener) {
    const subscription = storeKit.addListener("onChange", listener);
    return () => subscription.remove();
  },
};
