import { reloadAppAsync } from "expo";

import { store } from "@/db";
import { removeSample } from "@/src/features/health/sync";
import { deviceMapFiles } from "@/src/features/map/data/device-map-files";
import { notifier } from "@/src/features/notifications/notifier";

import { emptyCaches } from "./data/empty-caches";
import { eraseRecords } from "./data/erase-records";
import { wearIcon } from "./icons/wear-icon";

/** Leaves the app as if newly installed. The health store and the purchase are not touched. */
export async function eraseEverything(): Promise<void> {
  // This also waits for a running import, which would otherwise write into the emptied tables.
  await removeSample();
  for (const { name } of await deviceMapFiles.listPacks()) await deviceMapFiles.removePack(name);
  emptyCaches();
  await notifier.dismissAll();
  await eraseRecords(store);
  await wearIcon("paper").catch(console.warn);
  // A fresh start drops what is held in memory, and redraws the widgets empty.
  await reloadAppAsync();
}
