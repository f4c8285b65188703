import type { SQLiteDatabase } from "expo-sqlite";

export class NewerDatabaseError extends Error {
  constructor() {
    super("The database was written by a newer version of the app");
  }
}

/** Runs each script that this database has not had, whole or not at all. */
export async function migrate(
  sqlite: Pick<SQLiteDatabase, "execAsync" | "getFirstAsync">,
  scripts: readonly string[],
): Promise<void> {
  const applied =
    (await sqlite.getFirstAsync<{ user_version: number }>("PRAGMA user_version"))?.user_version ??
    0;
  if (applied > scripts.length) throw new NewerDatabaseError();

  for (let version = applied; version < scripts.length; version++) {
    await sqlite.execAsync(
      `BEGIN; ${scripts[version]}; PRAGMA user_version = ${version + 1}; COMMIT;`,
    );
  }
}
