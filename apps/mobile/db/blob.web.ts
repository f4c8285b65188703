import { type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/** expo-sqlite's worker returns a blob as a view of memory that the next row overwrites. Text is copied. */
export function blobIn(column: SQLiteColumn): SQL<Uint8Array | null> {
  return sql`hex(${column})`.mapWith((hex: string) => (hex ? Uint8Array.fromHex(hex) : null));
}
