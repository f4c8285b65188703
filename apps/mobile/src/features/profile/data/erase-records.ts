import AsyncStorage from "@react-native-async-storage/async-storage";
import { sql } from "drizzle-orm";

import type { Store } from "@/db/store";
import { ENTITLEMENT_KEY } from "@/src/features/pro/data/entitlement-cache";
import type { Flag } from "@/src/lib/flags";

/** The purchase is not the app's to erase, and the sample history must not come back in its place. */
const KEPT_KEYS: string[] = [ENTITLEMENT_KEY, "sample-removed" satisfies Flag];

/** Tables and flags are looked up, not listed, so that a new one cannot be forgotten. */
export async function eraseRecords(store: Store): Promise<void> {
  await store.write([], async (db) => {
    const tables = await db.values<[string]>(
      sql`select name from sqlite_master where type = 'table' and name not glob 'sqlite_*'`,
    );
    await db.run(sql`pragma defer_foreign_keys = on`);
    for (const [table] of tables) await db.run(sql`delete from ${sql.identifier(table)}`);
  });
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !KEPT_KEYS.includes(key)));
  await store.scrub();
}
