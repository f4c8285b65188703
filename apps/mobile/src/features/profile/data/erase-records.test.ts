import { leg, LISBON, settledAlong } from "@route-receipt/workout/testing";
import { expect, test, vi } from "vitest";

import { saveZone } from "@/src/features/privacy/data/zones";
import { writeSettings } from "@/src/features/settings/data/settings";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";
import { storedItems } from "@/test/fake-async-storage";
import { openTestStore } from "@/test/test-store";

import { eraseRecords } from "./erase-records";

vi.mock("@react-native-async-storage/async-storage", () => import("@/test/fake-async-storage"));
vi.mock("expo-crypto", () => import("node:crypto"));

test("erasing empties every table and flag, leaves no trace in the file, and keeps the purchase", async () => {
  const store = openTestStore();
  const { database } = store;
  await saveWorkouts(store, [settledAlong(leg())]);
  await saveZone(store, { id: "home", label: "Rua Augusta", ...LISBON, radiusM: 200 });
  await writeSettings(store, { units: "mi" });
  database.exec(`insert into cities (id, name) values ('lisbon', 'Lisbon');
    insert into city_areas (lat, lon, city_id) values (38.72, -9.14, 'lisbon')`);
  storedItems.set("onboarded", "1").set("entitlement", "{}");
  expect(database.serialize().includes("Rua Augusta")).toBe(true);

  await eraseRecords(store);

  const tables = database
    .prepare("select name from sqlite_master where type = 'table'")
    .pluck()
    .all();
  expect(tables).toContain("tracks");
  expect(tables.filter((table) => database.prepare(`select 1 from ${table}`).get())).toEqual([]);
  expect(database.serialize().includes("Rua Augusta")).toBe(false);
  expect([...storedItems.keys()]).toEqual(["entitlement"]);
  expect((await saveWorkouts(store, [settledAlong(leg())])).newIds).toHaveLength(1);
});
