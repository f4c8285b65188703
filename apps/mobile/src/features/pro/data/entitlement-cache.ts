import AsyncStorage from "@react-native-async-storage/async-storage";

import { parseJson } from "@/src/lib/parse-json";

import { type Entitlement, entitlementSchema, FREE_TIER } from "../domain/billing";

export const ENTITLEMENT_KEY = "entitlement";

// The store holds the truth and is asked at every launch, so a fault here costs only offline use.

export async function readCachedEntitlement(): Promise<Entitlement> {
  const json = await AsyncStorage.getItem(ENTITLEMENT_KEY).catch(() => null);
  return parseJson(entitlementSchema, json) ?? FREE_TIER;
}

export function cacheEntitlement(entitlement: Entitlement): Promise<void> {
  return AsyncStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement)).catch(console.warn);
}
