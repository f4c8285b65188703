import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import Database from "better-sqlite3";
import { expect, test, vi } from "vitest";

import { damagedWorkoutIds } from "@/src/features/workouts/data/damage";
import { readEverything } from "@/test/read-everything";
import { openTestStore } from "@/test/test-store";

vi.mock("expo-crypto", () => ({}));

// Each database was written by the release in its name, beside what that release read from it. Never edit either.
const FIXTURES = join(import.meta.dirname, "../test/fixtures");
const databases = readdirSync(FIXTURES).filter((name) => name.endsWith(".db"));

test.each(databases)("%s opens whole", async (name) => {
  const store = openTestStore(new Database(readFileSync(join(FIXTURES, name))));
  const asWritten = JSON.parse(readFileSync(join(FIXTURES, name.replace(/db$/, "json")), "utf8"));
  expect(await readEverything(store)).toMatchObject(asWritten);
  expect(damagedWorkoutIds.get()).toEqual([]);
});
