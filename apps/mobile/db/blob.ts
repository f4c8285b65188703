import { type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/** Every blob is selected through this, because a browser needs it read another way. */
export function blobIn(column: SQLiteColumn): SQL<Uint8Array | null> {
  return sql`${column}`;
}
