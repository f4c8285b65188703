import { useEffect } from "react";

import { useOnForeground } from "@/src/lib/use-on-foreground";

import { membership } from "../access";
import { useEntitlement } from "./use-entitlement";
import { billing } from "../billing/billing";

const LONGEST_TIMER_MS = 2 ** 31 - 1;

const recheck = () => void membership.check();

/** A refund made while the app was closed is never announced, so each return asks again. */
export function useEntitlementWatch(): void {
  const entitlement = useEntitlement();
  useOnForeground(recheck);
  useEffect(() => billing.onChange(recheck), []);
  useEffect(() => {
    if (entitlement.expiresAt === null) return;
    const timer = setTimeout(
      recheck,
      Math.min(entitlement.expiresAt - Date.now(), LONGEST_TIMER_MS),
    );
    return () => clearTimeout(timer);
  }, [entitlement]);
}
