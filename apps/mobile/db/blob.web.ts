import { type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

function fromHex(hex: string): Uint8Array | null {
  if (hex === "") return null;
  const digitAt = (index: number): number => {
    const code = hex.charCodeAt(index);
    return code < 65 ? code - 48 : code - 55;
  };
  const blob = new Uint8Array(hex.length / 2);
  for (let i = 0; i < blob.length; i++) blob[i] = (digitAt(2 * i) << 4) | digitAt(2 * i + 1);
  return blob;
}

/** expo-sqlite's worker returns a blob as a view of memory that the next row overwrites. Text is copied. */
export function blobIn(column: SQLiteColumn): SQL<Uint8Array | null> {
  return sql`hex(${column})`.mapWith(fromHex);
}
