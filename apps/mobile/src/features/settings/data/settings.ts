import type { Weekday } from "@route-receipt/workout";
import { getCalendars, getLocales } from "expo-localization";

import type { Store } from "@/db/store";
import { settings } from "@/db/tables/settings";
import { parseJson } from "@/src/lib/parse-json";

import { type Settings, settingsSchema } from "../domain/settings";

export function defaultSettings(): Settings {
  const { measurementSystem, regionCode } = getLocales()[0];
  // A browser gives no measurement system, and the locale counts Sunday as 1.
  const usesMiles = measurementSystem ? measurementSystem === "us" : regionCode === "US";
  const weekStart = ((getCalendars()[0].firstWeekday ?? 2) - 1) as Weekday;
  return {
    units: usesMiles ? "mi" : "km",
    weekStart,
    soundOn: true,
    appearance: "system",
    themeColour: "classic",
    iconId: "paper",
    hideZonesOnPhone: false,
    templateId: "standard",
    materialId: "plain",
    showSplits: true,
  };
}

/** A damaged setting falls back to its default, and costs no other. */
function parseSetting(name: string, valueJson: string): Partial<Settings> {
  if (!Object.hasOwn(settingsSchema.shape, name)) return {};
  const value = parseJson<unknown>(settingsSchema.shape[name as keyof Settings], valueJson);
  return value === null ? {} : { [name]: value };
}

export async function readSettings({ db }: Store): Promise<Settings> {
  const rows = await db.select().from(settings);
  return Object.assign(
    defaultSettings(),
    ...rows.map(({ name, valueJson }) => parseSetting(name, valueJson)),
  );
}

export function writeSettings(store: Store, changes: Partial<Settings>): Promise<void> {
  return store.write(["settings"], async (db) => {
    for (const [name, value] of Object.entries(changes)) {
      const valueJson = JSON.stringify(value);
      await db
        .insert(settings)
        .values({ name, valueJson })
        .onConflictDoUpdate({ target: settings.name, set: { valueJson } });
    }
  });
}
