import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Only what the user changed: the rest follows the defaults and the locale. */
export const settings = sqliteTable("settings", {
  name: text("name").primaryKey(),
  valueJson: text("value_json").notNull(),
});
