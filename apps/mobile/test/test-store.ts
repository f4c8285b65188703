import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import Database from "better-sqlite3";

import { createStore, type Sqlite, type Store } from "../db/store";

const MIGRATIONS_FOLDER = join(import.meta.dirname, "../drizzle");

export const MIGRATIONS = readdirSync(MIGRATIONS_FOLDER)
  .filter((name) => name.endsWith(".sql"))
  .sort()
  .map((name) => readFileSync(join(MIGRATIONS_FOLDER, name), "utf8"));

/** The part of expo-sqlite that the store uses, on a real SQLite. */
export function fakeExpoSqlite(database: Database.Database): Sqlite {
  const prepareAsync = async (sql: string) => {
    const statement = database.prepare(sql);
    const execute = (params: unknown[]) =>
      statement.reader ? statement.raw().all(params) : (statement.run(params), []);
    return {
      executeForRawResultAsync: async (params: unknown[]) => {
        const rows = execute(params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    };
  };
  return {
    execAsync: async (sql: string) => void database.exec(sql),
    getFirstAsync: async (sql: string) => database.prepare(sql).get(),
    prepareAsync,
  } as unknown as Sqlite;
}

export function openTestStore(
  database = new Database(":memory:"),
): Store & { database: Database.Database } {
  return { ...createStore(Promise.resolve(fakeExpoSqlite(database)), MIGRATIONS), database };
}
