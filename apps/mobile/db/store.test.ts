import Database from "better-sqlite3";
import { expect, test, vi } from "vitest";

import { readSettings, writeSettings } from "@/src/features/settings/data/settings";
import { explainFault } from "@/src/lib/faults";
import { fakeExpoSqlite } from "@/test/fake-sqlite";
import { MIGRATIONS, openTestStore } from "@/test/test-store";

import { createStore } from "./store";
import { settings } from "./tables/settings";

const row = (name, valueJson = "1") => ({ name, valueJson });

test("a write that fails leaves nothing, tells nobody, and does not take a later write with it", async () => {
  const store = openTestStore();
  const listener = vi.fn();
  store.onChange(listener);
  const failing = store.write(["workouts"], async (db) => {
    await db.insert(settings).values(row("lost"));
    throw new Error("interrupted");
  });
  const later = store.write(
    ["settings"],
    async (db) => void (await db.insert(settings).values(row("kept"))),
  );

  await expect(failing).rejects.toThrow("interrupted");
  await later;
  expect(await store.db.select().from(settings)).toEqual([row("kept")]);
  expect(listener.mock.calls).toEqual([["settings"]]);
});

test("full storage is named as the cause, and costs nothing saved before", async () => {
  const store = openTestStore();
  await writeSettings(store, { units: "mi" });
  store.database.pragma(
    `max_page_count = ${store.database.pragma("page_count", { simple: true })}`,
  );

  const error = await writeSettings(store, { iconId: "x".repeat(100_000) }).catch(
    (thrown) => thrown,
  );
  expect(explainFault(error)).toMatch(/out of storage/);
  expect(await readSettings(store)).toMatchObject({ units: "mi", iconId: "paper" });
});

test("a database from a newer version is refused and left as it was", async () => {
  const database = new Database(":memory:");
  database.pragma(`user_version = ${MIGRATIONS.length + 1}`);
  const before = database.serialize();

  const error = await openTestStore(database).ready.catch((thrown) => thrown);
  expect(explainFault(error)).toMatch(/newer version/);
  expect(database.serialize()).toEqual(before);
});

test("only the migrations that a database lacks are run", async () => {
  const { database, ready } = openTestStore();
  await ready;
  await createStore(Promise.resolve(fakeExpoSqlite(database)), [
    ...MIGRATIONS,
    "CREATE TABLE later (id)",
  ]).ready;
  expect(database.pragma("user_version", { simple: true })).toBe(MIGRATIONS.length + 1);
  expect(database.prepare("SELECT * FROM later").all()).toEqual([]);
});

test("a damaged setting falls back to its default and costs no other", async () => {
  const store = openTestStore();
  await store.write(
    [],
    async (db) =>
      void (await db
        .insert(settings)
        .values([row("units", '"leagues"'), row("weekStart", "{"), row("soundOn", "false")])),
  );
  expect(await readSettings(store)).toMatchObject({ units: "km", weekStart: 1, soundOn: false });
});
