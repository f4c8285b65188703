import { real, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const cities = sqliteTable("cities", {
  id: text("id").primaryKey(),
  /** The user may change it. */
  name: text("name").notNull(),
  region: text("region"),
});

/** Every answer that the geocoder has given, kept as given so that it outlives a rename or a merge. */
export const cityAreas = sqliteTable("city_areas", {
  lat: real("lat").notNull(),
  lon: real("lon").notNull(),
  /** Null, like the city, where there is none to be had. */
  name: text("name"),
  region: text("region"),
  cityId: text("city_id").references(() => cities.id),
});
