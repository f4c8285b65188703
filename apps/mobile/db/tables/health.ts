import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { workouts } from "./workouts";

/** The sample history comes through a health store of its own. */
export const FEEDS = ["health", "sample"] as const;
export type Feed = (typeof FEEDS)[number];

export const healthCursors = sqliteTable("health_cursors", {
  feed: text("feed", { enum: FEEDS }).primaryKey(),
  cursor: text("cursor").notNull(),
});

/** Each imported workout as the health store told it, and what is still to do about its route. */
export const healthRecords = sqliteTable(
  "health_records",
  {
    workoutId: text("workout_id")
      .primaryKey()
      .references(() => workouts.id, { onDelete: "cascade" }),
    feed: text("feed", { enum: FEEDS }).notNull(),
    recordId: text("record_id").notNull(),
    recordJson: text("record_json").notNull(),
    savedByThisApp: integer("saved_by_this_app", { mode: "boolean" }).notNull(),
    arrivedMs: integer("arrived_ms").notNull(),
    /** When to read the route next. Null is never. */
    routeDueMs: integer("route_due_ms"),
    routeWithheld: integer("route_withheld", { mode: "boolean" }).notNull(),
  },
  (table) => [index("health_records_by_route_due").on(table.feed, table.routeDueMs)],
);
