import { openDatabaseAsync } from "expo-sqlite";

import generated from "@/drizzle/migrations";

import { createStore } from "./store";

export const store = createStore(
  openDatabaseAsync("route-receipt.db"),
  Object.values(generated.migrations),
);
