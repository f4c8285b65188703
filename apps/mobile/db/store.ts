import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { SQLiteBindValue, SQLiteDatabase } from "expo-sqlite";

import { migrate } from "./migrate";

/** What a write changes. A query whose key starts with a topic is refreshed when it does. */
export type Topic = "workouts" | "settings" | "zones";

export type Sqlite = Pick<SQLiteDatabase, "execAsync" | "getFirstAsync" | "prepareAsync">;
export type Db = SqliteRemoteDatabase;

export type Store = {
  /** Settles once the database is open and migrated. Queries wait for it by themselves. */
  ready: Promise<unknown>;
  /** For reading only. */
  db: Db;
  /** One transaction, after all earlier ones. Calling it from inside `work` would wait for ever. */
  write<Result>(topics: readonly Topic[], work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Rewrites the file, so that nothing deleted can be read back from it. */
  scrub(): Promise<void>;
  onChange(listener: (topic: Topic) => void): () => void;
};

async function prepare(opening: Promise<Sqlite>, migrations: readonly string[]): Promise<Sqlite> {
  const sqlite = await opening;
  await migrate(sqlite, migrations);
  await sqlite.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;");
  return sqlite;
}

export function createStore(opening: Promise<Sqlite>, migrations: readonly string[]): Store {
  const ready = prepare(opening, migrations);
  const listeners = new Set<(topic: Topic) => void>();
  let lastWrite: Promise<unknown> = ready.catch(() => undefined);

  // Drizzle's own expo-sqlite driver is synchronous, which blocks a phone and fails in a browser.
  const db = drizzle(async (sql, params: SQLiteBindValue[], method) => {
    const statement = await (await ready).prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync(params);
      const rows = method === "run" ? [] : await result.getAllAsync();
      return { rows: method === "get" ? rows[0] : rows };
    } finally {
      // Finalising repeats the statement's own error, which is already on its way.
      await statement.finalizeAsync().catch(() => undefined);
    }
  });

  async function transact<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    const sqlite = await ready;
    await sqlite.execAsync("BEGIN IMMEDIATE");
    try {
      const result = await work(db);
      await sqlite.execAsync("COMMIT");
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and saying so would hide the real cause.
      await sqlite.execAsync("ROLLBACK").catch(() => undefined);
      throw error;
    }
  }

  return {
    ready,
    db,
    async write(topics, work) {
      const writing = lastWrite.then(() => transact(work));
      lastWrite = writing.catch(() => undefined);
      const result = await writing;
      for (const topic of topics) listeners.forEach((listener) => listener(topic));
      return result;
    },
    scrub() {
      const scrubbing = lastWrite.then(async () =>
        (await ready).execAsync("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);"),
      );
      lastWrite = scrubbing.catch(() => undefined);
      return scrubbing;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
