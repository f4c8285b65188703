import { ORIGINS, WORKOUT_TYPES } from "@route-receipt/workout";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { bytes } from "../columns";

export const workouts = sqliteTable(
  "workouts",
  {
    id: text("id").primaryKey(),
    sourceId: text("source_id").notNull(),
    sourceApp: text("source_app").notNull(),
    origin: text("origin", { enum: ORIGINS }).notNull(),
    type: text("type", { enum: WORKOUT_TYPES }).notNull(),
    /** The user set the type, so a later import leaves it alone. */
    typeChosen: integer("type_chosen", { mode: "boolean" }).notNull().default(false),
    startMs: integer("start_ms").notNull(),
    endMs: integer("end_ms").notNull(),
    utcOffsetMinutes: integer("utc_offset_minutes").notNull(),
    localDate: text("local_date").notNull(),
    activeSeconds: integer("active_seconds").notNull(),
    distanceM: real("distance_m"),
    distanceStated: integer("distance_stated", { mode: "boolean" }).notNull(),
    energyKcal: real("energy_kcal"),
    climbM: real("climb_m"),
    hasRoute: integer("has_route", { mode: "boolean" }).notNull(),
    virtual: integer("is_virtual", { mode: "boolean" }).notNull(),
    hidden: integer("hidden", { mode: "boolean" }).notNull(),
    cityId: text("city_id"),
    duplicateOf: text("duplicate_of"),
  },
  (table) => [
    index("workouts_by_date").on(table.localDate),
    index("workouts_by_start").on(table.startMs),
    index("workouts_by_distance").on(table.type, table.distanceM),
    index("workouts_by_origin").on(table.origin),
  ],
);

const ownedByWorkout = () =>
  text("workout_id")
    .primaryKey()
    .references(() => workouts.id, { onDelete: "cascade" });

/** What is needed to draw a route, apart from its points so that the wall never reads those. */
export const routes = sqliteTable("routes", {
  workoutId: ownedByWorkout(),
  startLat: real("start_lat").notNull(),
  startLon: real("start_lon").notNull(),
  endLat: real("end_lat").notNull(),
  endLon: real("end_lon").notNull(),
  outline: bytes("outline").notNull(),
  splitsJson: text("splits_json").notNull(),
});

export const tracks = sqliteTable("tracks", {
  workoutId: ownedByWorkout(),
  points: bytes("points").notNull(),
});

/** A cache of masked outlines, good only for the veil that `veilKey` names. Null is wholly hidden. */
export const veiledOutlines = sqliteTable("veiled_outlines", {
  workoutId: ownedByWorkout(),
  veilKey: text("veil_key").notNull(),
  outline: bytes("outline"),
});
