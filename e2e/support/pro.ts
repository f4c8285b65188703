import type { Page } from "@playwright/test";

import type { StandInBilling } from "../../apps/mobile/src/features/pro/billing/stand-in";
import type { Entitlement } from "../../apps/mobile/src/features/pro/domain/billing";

const LIFETIME: Entitlement = { isPro: true, plan: "lifetime", expiresAt: null, inTrial: false };

/** For `openApp(page, { storage })`: the user has already bought Pro. */
export const PRO_STORAGE = { entitlement: JSON.stringify(LIFETIME) };

type Control = "setPlan" | "setNextPurchase" | "setConnection";

/** Tells the open app's stand-in store what to do. */
export async function tellStore<Name extends Control>(
  page: Page,
  control: Name,
  value: Parameters<StandInBilling[Name]>[0],
): Promise<void> {
  await page.waitForFunction("globalThis.billingStandIn");
  await page.evaluate(`billingStandIn.${control}(${JSON.stringify(value)})`);
}
