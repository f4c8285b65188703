import { customType } from "drizzle-orm/sqlite-core";

/** Drizzle's own blob column needs Buffer, which a phone lacks. */
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => "blob" });
