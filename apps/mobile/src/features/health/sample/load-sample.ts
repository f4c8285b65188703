import AsyncStorage from "@react-native-async-storage/async-storage";
import { sampleHistory } from "@route-receipt/sample-history";
import { deviceDateAt } from "@route-receipt/workout";

import type { Store } from "@/db/store";
import { deleteWorkoutsFrom } from "@/src/features/workouts/data/edit-workouts";
import { readHoldings } from "@/src/features/workouts/data/holdings";

import { importHealth, type ImportOptions } from "../data/import-health";
import { createStandIn } from "../stores/stand-in";

/** The same moment gives the same history, which is what lets a half-loaded sample carry on. */
const MADE_AT_KEY = "sample-made-at-ms";
const LOADED_KEY = "sample-loaded";

/** Loads the sample history, or replaces it if it ends on an earlier day. */
export async function loadSample(store: Store, options: ImportOptions): Promise<void> {
  const { nowMs = Date.now(), signal } = options;
  let madeAtMs = Number(await AsyncStorage.getItem(MADE_AT_KEY));
  const isCurrent =
    deviceDateAt(madeAtMs) === deviceDateAt(nowMs) && (await readHoldings(store)) === "sample";
  if (isCurrent && (await AsyncStorage.getItem(LOADED_KEY))) return;

  if (!isCurrent) {
    madeAtMs = nowMs;
    await AsyncStorage.removeItem(LOADED_KEY);
    await deleteWorkoutsFrom(store, "sample");
    await AsyncStorage.setItem(MADE_AT_KEY, String(madeAtMs));
  }
  const standIn = createStandIn({ workouts: sampleHistory({ nowMs: madeAtMs }) });
  await importHealth(store, standIn, { ...options, feed: "sample" });
  if (!signal?.aborted) await AsyncStorage.setItem(LOADED_KEY, "1");
}
