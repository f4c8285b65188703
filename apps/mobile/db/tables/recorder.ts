import { WORKOUT_TYPES } from "@route-receipt/workout";
import { integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const recordings = sqliteTable("recordings", {
  id: text("id").primaryKey(),
  type: text("type", { enum: WORKOUT_TYPES }).notNull(),
  state: text("state").notNull(),
  startMs: integer("start_ms").notNull(),
  utcOffsetMinutes: integer("utc_offset_minutes").notNull(),
  clockOffsetMs: integer("clock_offset_ms").notNull(),
  pausesJson: text("pauses_json").notNull(),
  stoppedMs: integer("stopped_ms"),
  lastSeenMs: integer("last_seen_ms").notNull(),
  interrupted: integer("interrupted", { mode: "boolean" }).notNull(),
});

/** Kept from the moment each arrives until the workout made from them is saved. */
export const fixes = sqliteTable(
  "fixes",
  {
    recordingId: text("recording_id")
      .notNull()
      .references(() => recordings.id, { onDelete: "cascade" }),
    timeMs: integer("time_ms").notNull(),
    lap: integer("lap").notNull(),
    lat: real("lat").notNull(),
    lon: real("lon").notNull(),
    altM: real("alt_m"),
    accuracyM: real("accuracy_m").notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordingId, table.timeMs] })],
);
