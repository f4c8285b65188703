import { expect, test } from "vitest";

import { recordings } from "@/db/tables/recorder";
import { openTestStore } from "@/test/test-store";

import { isRecording } from "./is-recording";

test.each([
  ["recording", true],
  ["paused", true],
  ["failed", false],
  ["done", false],
])("a session that is %s holds up an erase: %s", async (state, expected) => {
  const store = openTestStore();
  const times = { startMs: 0, lastSeenMs: 0, utcOffsetMinutes: 0, clockOffsetMs: 0 };
  await store.write([], async (db) => {
    await db
      .insert(recordings)
      .values({ id: "a", type: "run", state, pausesJson: "[]", interrupted: false, ...times });
  });
  expect(await isRecording(store)).toBe(expected);
});
