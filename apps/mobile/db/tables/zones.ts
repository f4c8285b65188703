import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const zones = sqliteTable("zones", {
  id: text("id").primaryKey(),
  label: text("label").notNull(),
  lat: real("lat").notNull(),
  lon: real("lon").notNull(),
  radiusM: integer("radius_m").notNull(),
});

/** One row, written with the first zone and never changed. */
export const veilSecret = sqliteTable("veil_secret", {
  secret: text("secret").primaryKey(),
});

/** Frequent places that the user chose to leave visible, and is not asked about again. */
export const shownPlaces = sqliteTable("shown_places", {
  lat: real("lat").notNull(),
  lon: real("lon").notNull(),
});
