import { beforeEach, expect, test, vi } from "vitest";

import { billing } from "./billing.ios";
import { productIdOf } from "./products";
import { entitlementAt, FREE_TIER, LIFETIME } from "../domain/billing";

const storeKit = vi.hoisted(() => ({
  products: vi.fn(),
  purchase: vi.fn(),
  currentEntitlements: vi.fn(),
  finishTransactions: vi.fn(async () => {}),
  sync: vi.fn(),
}));
vi.mock("expo", () => ({ requireNativeModule: () => storeKit }));

const HOUR_MS = 3_600_000;
const yearly = { productId: productIdOf("yearly"), isIntroductory: false };

function entitlementFrom(...transactions: object[]) {
  storeKit.currentEntitlements.mockResolvedValue(transactions);
  return billing.getEntitlement();
}

beforeEach(() => void vi.clearAllMocks());

test.each([
  [{ isFree: true, isEligible: true }, 7],
  [{ isFree: true, isEligible: false }, 0],
  [{ isFree: false, isEligible: true }, 0],
])("an introductory offer of %o is a trial of %i days", async (offer, trialDays) => {
  storeKit.products.mockResolvedValue([
    { productId: productIdOf("lifetime"), displayPrice: "59,99 €" },
    { ...yearly, displayPrice: "22,99 €", introductoryOffer: { ...offer, period: "P1W" } },
  ]);
  expect(await billing.getPlans()).toEqual([
    { id: "yearly", price: "22,99 €", trialDays },
    { id: "lifetime", price: "59,99 €", trialDays: 0 },
  ]);
});

test.each(["purchased", "pending", "cancelled"])("a purchase can end as %s", async (end) => {
  storeKit.purchase.mockResolvedValue(end);
  expect(await billing.purchase("monthly")).toBe(end);
  expect(storeKit.purchase).toHaveBeenCalledWith("app.routereceipt.pro.monthly");
});

test("an unverified purchase is a failure", async () => {
  storeKit.purchase.mockResolvedValue("unverified");
  await expect(billing.purchase("monthly")).rejects.toThrow("unverified");
});

test("a trial lasts until its transaction expires, and the transaction is finished", async () => {
  const expiresMs = Date.now() + HOUR_MS;
  expect(await entitlementFrom({ ...yearly, isIntroductory: true, expiresMs })).toEqual({
    isPro: true,
    plan: "yearly",
    expiresAt: expiresMs,
    inTrial: true,
  });
  expect(storeKit.finishTransactions).toHaveBeenCalledOnce();
});

test("an expired transaction counts for as long as its grace period", async () => {
  const nowMs = Date.now();
  const held = await entitlementFrom({
    ...yearly,
    expiresMs: nowMs - HOUR_MS,
    graceEndsMs: nowMs + HOUR_MS,
  });
  expect(entitlementAt(held, nowMs).isPro).toBe(true);
  expect(entitlementAt(held, nowMs + HOUR_MS)).toEqual(FREE_TIER);
});

test("lifetime outranks a subscription, and another product grants nothing", async () => {
  const subscription = { ...yearly, expiresMs: Date.now() + HOUR_MS };
  expect(await entitlementFrom(subscription, { productId: productIdOf("lifetime") })).toEqual(
    LIFETIME,
  );
  expect(await entitlementFrom({ productId: "tip.jar" })).toEqual(FREE_TIER);
});

test("only Restore asks the user to sign in", async () => {
  await entitlementFrom();
  expect(storeKit.sync).not.toHaveBeenCalled();
  await billing.restore();
  expect(storeKit.sync).toHaveBeenCalledOnce();
});
