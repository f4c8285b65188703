import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import Database from "better-sqlite3";

import { fakeExpoSqlite } from "./fake-sqlite";
import { createStore, type Store } from "../db/store";

const MIGRATIONS_FOLDER = join(import.meta.dirname, "../drizzle");

export const MIGRATIONS = readdirSync(MIGRATIONS_FOLDER)
  .filter((name) => name.endsWith(".sql"))
  .sort()
  .map((name) => readFileSync(join(MIGRATIONS_FOLDER, name), "utf8"));

export function openTestStore(
  database = new Database(":memory:"),
): Store & { database: Database.Database } {
  return { ...createStore(Promise.resolve(fakeExpoSqlite(database)), MIGRATIONS), database };
}
