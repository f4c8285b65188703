import { createStandInBilling } from "./stand-in";
import { readCachedEntitlement } from "../data/entitlement-cache";
import type { Billing } from "../domain/billing";

// A browser has no store. Its stand-in starts from the cache, so that a plan survives a reload.
const standIn = createStandInBilling(readCachedEntitlement());

// Browser tests steer it from outside the page.
Object.assign(globalThis, { billingStandIn: standIn });

/** Phones load billing.ios.ts or billing.android.ts in place of this file. */
export const billing: Billing = standIn;
