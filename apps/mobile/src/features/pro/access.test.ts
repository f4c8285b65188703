import { DAY_MS } from "@route-receipt/workout/testing";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import fakeStorage, { storedItems } from "@/test/fake-async-storage";

import { createStandInBilling, type StandInBilling } from "./billing/stand-in";
import { FREE_TIER, PLAN_IDS, type PlanId } from "./domain/billing";
import type { Perk } from "./domain/tiers";

const TERM_DAYS = { weekly: 7, monthly: 30, yearly: 7, lifetime: Infinity };
const PRO_PERKS: Perk[] = ["template:stub", "material:glow", "period:month", "wall:heat"];

/** Starts the app anew on what is cached. `atPaywall` is what the user does there before it closes. */
async function launch(billing: StandInBilling) {
  const user = {
    atPaywall: async (): Promise<unknown> => undefined,
    atOffer: () => {},
    paywallVisits: 0,
  };
  let routes: { name: string }[] = [];
  let onState = () => {};
  const navigator = {
    getRootState: () => ({ routes }),
    addListener: (_: string, listener: () => void) => ((onState = listener), () => {}),
    async navigate(name: string) {
      routes = [{ name }];
      user.paywallVisits++;
      onState();
      await user.atPaywall().catch(() => undefined);
      routes = [];
      onState();
    },
  };

  vi.resetModules();
  vi.doMock("@react-native-async-storage/async-storage", () => ({ default: fakeStorage }));
  vi.doMock("./billing/billing", () => ({ billing }));
  vi.doMock("@/src/lib/routes", () => ({ navigator }));
  vi.doMock("@/db", () => ({ store: null }));
  vi.doMock("@/src/features/privacy/data/veil", () => ({ readSharingVeil: () => null }));
  vi.doMock("@/src/features/privacy/offer-to-hide", () => ({
    offerToHide: async () => (user.atOffer(), true),
  }));
  vi.doMock("@/src/features/sharing/hand-over", () => ({ handOver: async () => {} }));
  const { membership } = await import("./access");
  const { share } = await import("@/src/features/sharing/share");

  /** Goes through the app's real export path. */
  async function exportWith(perk: Perk) {
    let result = "refused";
    const sharing = share({
      perks: ["template:standard", perk],
      workoutIds: [],
      fileName: "receipt.png",
      render: async ({ freeMark }) => ((result = freeMark ? "marked" : "clean"), new Uint8Array()),
    });
    await vi.runAllTimersAsync();
    await sharing;
    return result;
  }

  async function expectTier(tier: "free" | "pro") {
    for (const perk of PRO_PERKS)
      expect(await exportWith(perk)).toBe(tier === "pro" ? "clean" : "refused");
    expect(await exportWith("period:week")).toBe(tier === "pro" ? "clean" : "marked");
    expect(membership.entitlement.get().isPro).toBe(tier === "pro");
  }

  return { user, membership, exportWith, expectTier };
}

let billing: StandInBilling;
const passDays = (days: number) => vi.setSystemTime(Date.now() + days * DAY_MS);

async function launchWith(plan: PlanId) {
  const app = await launch(billing);
  await app.membership.purchase(plan);
  return app;
}

beforeEach(() => {
  vi.useFakeTimers();
  storedItems.clear();
  billing = createStandInBilling();
});
afterEach(() => void vi.useRealTimers());

describe.each(PLAN_IDS)("the %s plan", (plan) => {
  test("bought at the paywall, it finishes the export that led there", async () => {
    const { user, membership, exportWith, expectTier } = await launch(billing);
    user.atPaywall = () => membership.purchase(plan);
    expect(await exportWith("material:glow")).toBe("clean");
    await expectTier("pro");
    expect(user.paywallVisits).toBe(1);
    expect(membership.entitlement.get()).toMatchObject({ plan, inTrial: plan === "yearly" });
  });

  test("a delayed purchase grants nothing until it ends", async () => {
    const { membership, expectTier } = await launch(billing);
    billing.setNextPurchase({ delayMs: 60_000 });
    const buying = membership.purchase(plan);
    await vi.advanceTimersByTimeAsync(59_000);
    expect(await membership.check()).toEqual(FREE_TIER);
    await vi.advanceTimersByTimeAsync(1000);
    expect(await buying).toBe("purchased");
    await expectTier("pro");
  });

  test.each(["failed", "cancelled", "pending"] as const)("%s changes nothing", async (end) => {
    const { user, membership, expectTier } = await launch(billing);
    user.atPaywall = () => (billing.setNextPurchase({ end }), membership.purchase(plan));
    await expectTier("free");
  });

  test("a pending purchase counts once it is approved", async () => {
    const { membership, expectTier } = await launch(billing);
    billing.setNextPurchase({ end: "pending" });
    expect(await membership.purchase(plan)).toBe("pending");
    billing.setPlan(plan);
    await expectTier("pro");
  });

  test("it cannot be bought offline", async () => {
    const { membership, expectTier } = await launch(billing);
    billing.setConnection("offline");
    await expect(membership.purchase(plan)).rejects.toThrow();
    await expectTier("free");
  });

  test("a refund stops the very next export, and holds offline", async () => {
    const { expectTier } = await launchWith(plan);
    billing.setPlan("none");
    await expectTier("free");
    billing.setConnection("offline");
    await (await launch(billing)).expectTier("free");
  });

  test.each(["online", "offline", "silent"] as const)(
    "with the store %s, it lasts for its term and no longer",
    async (connection) => {
      await launchWith(plan);
      billing.setConnection(connection);
      const { expectTier } = await launch(billing);
      passDays(Math.min(TERM_DAYS[plan], 36_500) - 0.01);
      await expectTier("pro");
      passDays(0.02);
      await expectTier(plan === "lifetime" ? "pro" : "free");
    },
  );

  test("it is restored on a new phone", async () => {
    billing.setPlan(plan);
    expect(await (await launch(billing)).membership.restore()).toMatchObject({ isPro: true, plan });
  });
});

test("the trial is offered on the yearly plan, to new users only", async () => {
  const trials = async () => (await billing.getPlans()).map(({ trialDays }) => trialDays);
  expect(await trials()).toEqual([0, 0, 7, 0]);
  await launchWith("weekly");
  expect(await trials()).toEqual([0, 0, 0, 0]);
});

test("a plan that ends while the share waits on a question exports no Pro item", async () => {
  const { user, exportWith } = await launchWith("weekly");
  user.atOffer = () => passDays(8);
  expect(await exportWith("material:glow")).toBe("refused");
});

test("a failed restore keeps the current plan", async () => {
  const { membership, expectTier } = await launchWith("monthly");
  billing.setConnection("offline");
  await expect(membership.restore()).rejects.toThrow();
  await expectTier("pro");
});

test("a slow answer from before a purchase does not undo it", async () => {
  const { membership } = await launch(billing);
  vi.spyOn(billing, "getEntitlement").mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 2000, FREE_TIER)),
  );
  const checking = membership.check();
  await membership.purchase("lifetime");
  await vi.runAllTimersAsync();
  expect((await checking).isPro).toBe(true);
});

test.each(["{", "null", '{"isPro":true,"plan":"monthly","expiresAt":null,"inTrial":false}'])(
  "a cache holding %s grants nothing",
  async (cached) => {
    storedItems.set("entitlement", cached);
    billing.setConnection("offline");
    await (await launch(billing)).expectTier("free");
  },
);
