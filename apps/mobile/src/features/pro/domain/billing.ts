import { z } from "zod";

export const PLAN_IDS = ["weekly", "monthly", "yearly", "lifetime"] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export type Plan = {
  id: PlanId;
  /** As the store writes it, in the user's currency. */
  price: string;
  /** Zero unless this user would get a trial. */
  trialDays: number;
};

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: z.enum([...PLAN_IDS, "none"]),
  /** Epoch milliseconds. Null for the free tier and for lifetime. */
  expiresAt: z.number().nullable(),
  inTrial: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_TIER: Entitlement = {
  isPro: false,
  plan: "none",
  expiresAt: null,
  inTrial: false,
};
export const LIFETIME: Entitlement = { ...FREE_TIER, isPro: true, plan: "lifetime" };

/** A pending purchase waits for a parent or a payment, and grants nothing until then. */
export type PurchaseEnd = "purchased" | "pending" | "cancelled";

/** Each call rejects when the store cannot be reached or refuses. */
export type Billing = {
  seller: "apple" | "google" | "standIn";
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseEnd>;
  restore(): Promise<void>;
  getEntitlement(): Promise<Entitlement>;
  /** A renewal, a refund or an approval, while the app is open. */
  onChange(listener: () => void): () => void;
};

/** What an entitlement is still worth at that moment. Only lifetime lasts without an end date. */
export function entitlementAt(entitlement: Entitlement, nowMs: number): Entitlement {
  const { isPro, plan, expiresAt } = entitlement;
  const lasts = plan === "lifetime" || (expiresAt !== null && nowMs < expiresAt);
  return isPro && lasts ? entitlement : FREE_TIER;
}

/** Buying lifetime cancels no subscription, so a user can hold several plans at once. */
export function longestLasting(held: readonly Entitlement[]): Entitlement {
  const endOf = ({ expiresAt }: Entitlement): number => expiresAt ?? Number.MAX_SAFE_INTEGER;
  return [...held].sort((a, b) => endOf(b) - endOf(a))[0] ?? FREE_TIER;
}
