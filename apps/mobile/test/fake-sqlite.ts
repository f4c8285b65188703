import type Database from "better-sqlite3";

import type { Sqlite } from "../db/store";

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
