import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import generated from "@/drizzle/migrations";

import { createStore, type Sqlite } from "./store";

// A browser pays dearly for each page read or written, so pages are large and stay cached. Its
// write-ahead log needs a lock that is never let go, and a second tab cannot open the file anyway.
const BROWSER_PRAGMAS =
  "PRAGMA locking_mode = EXCLUSIVE; PRAGMA page_size = 32768; PRAGMA cache_size = -64000;";

async function open(): Promise<Sqlite> {
  const sqlite = await openDatabaseAsync("route-receipt.db");
  if (Platform.OS === "web") await sqlite.execAsync(BROWSER_PRAGMAS);
  return sqlite;
}

export const store = createStore(open(), Object.values(generated.migrations));
