import { DAY_MS } from "@route-receipt/workout/testing";
import { beforeEach, expect, test, vi } from "vitest";

import { billing } from "./billing.android";
import { productIdOf } from "./products";
import { entitlementAt, FREE_TIER, LIFETIME, type PlanId } from "../domain/billing";

const { play, listeners } = vi.hoisted(() => {
  const listeners = new Set<(change: { responseCode: number }) => void>();
  const play = {
    products: vi.fn(),
    launchPurchase: vi.fn(),
    purchases: vi.fn(),
    acknowledge: vi.fn(),
    addListener: (_: string, listener: () => void) => (
      listeners.add(listener),
      { remove: () => listeners.delete(listener) }
    ),
  };
  return { play, listeners };
});
vi.mock("expo", () => ({ requireNativeModule: () => play }));

const PAID_YEAR = { price: "₹1,499", isFree: false, period: "P1Y" };
const BASE_PLAN = { token: "base", phases: [PAID_YEAR] };
const TRIAL = {
  token: "trial",
  phases: [{ price: "Free", isFree: true, period: "P7D" }, PAID_YEAR],
};

function sell(...offers: object[]) {
  play.products.mockImplementation(async (type) =>
    type === "subs"
      ? [{ productId: productIdOf("yearly"), oneTimePrice: null, offers }]
      : [{ productId: productIdOf("lifetime"), oneTimePrice: "₹3,999", offers: [] }],
  );
}

function own(plan: PlanId | null, state = {}) {
  const purchases = plan
    ? [
        {
          productIds: [productIdOf(plan)],
          token: "t",
          isPaid: true,
          isAcknowledged: true,
          ...state,
        },
      ]
    : [];
  play.purchases.mockImplementation(async (type) =>
    (type === "inapp") === (plan === "lifetime") ? purchases : [],
  );
}

function closeSheetWith(responseCode: number) {
  play.launchPurchase.mockImplementation(async () => {
    setTimeout(() => listeners.forEach((listener) => listener({ responseCode })));
    return 0;
  });
}

beforeEach(() => {
  vi.resetAllMocks();
  play.acknowledge.mockResolvedValue(undefined);
  sell(BASE_PLAN, TRIAL);
  own(null);
});

test("the trial shows only while Play offers it, beside the price that follows it", async () => {
  expect(await billing.getPlans()).toEqual([
    { id: "yearly", price: "₹1,499", trialDays: 7 },
    { id: "lifetime", price: "₹3,999", trialDays: 0 },
  ]);
  sell(BASE_PLAN);
  expect((await billing.getPlans())[0]).toEqual({ id: "yearly", price: "₹1,499", trialDays: 0 });
});

test.each([
  ["yearly", "subs", "trial"],
  ["lifetime", "inapp", null],
] as const)("%s is bought with the offer that was shown", async (plan, type, token) => {
  closeSheetWith(0);
  own(plan);
  expect(await billing.purchase(plan)).toBe("purchased");
  expect(play.launchPurchase).toHaveBeenCalledWith(type, productIdOf(plan), token);
  expect(listeners.size).toBe(0);
});

test("a purchase can be cancelled, refused in the sheet, or refused before it", async () => {
  closeSheetWith(1);
  expect(await billing.purchase("yearly")).toBe("cancelled");
  closeSheetWith(6);
  await expect(billing.purchase("yearly")).rejects.toThrow("6");
  play.launchPurchase.mockResolvedValue(3);
  await expect(billing.purchase("yearly")).rejects.toThrow("3");
  expect(listeners.size).toBe(0);
});

test("an unpaid purchase is pending: it grants nothing and is not acknowledged", async () => {
  closeSheetWith(0);
  own("lifetime", { isPaid: false, isAcknowledged: false });
  expect(await billing.purchase("lifetime")).toBe("pending");
  expect(await billing.getEntitlement()).toEqual(FREE_TIER);
  expect(play.acknowledge).not.toHaveBeenCalled();
});

test("a paid purchase counts even if acknowledging fails, which is tried at each check", async () => {
  vi.spyOn(console, "warn").mockImplementation(() => {});
  play.acknowledge.mockRejectedValueOnce(new Error("offline"));
  own("lifetime", { isAcknowledged: false });
  expect(await billing.getEntitlement()).toEqual(LIFETIME);
  await billing.getEntitlement();
  own("lifetime");
  await billing.getEntitlement();
  expect(play.acknowledge.mock.calls).toEqual([["t"], ["t"]]);
});

test("a subscription is trusted for a week after Play last listed it", async () => {
  own("monthly");
  const held = await billing.getEntitlement();
  expect(entitlementAt(held, Date.now() + 6 * DAY_MS).plan).toBe("monthly");
  expect(entitlementAt(held, Date.now() + 7 * DAY_MS)).toEqual(FREE_TIER);
});

test("half an answer is no answer, so that it cannot end a plan", async () => {
  play.purchases.mockRejectedValueOnce(new Error("disconnected"));
  await expect(billing.getEntitlement()).rejects.toThrow("disconnected");
});
