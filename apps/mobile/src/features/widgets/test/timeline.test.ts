import { printReceipt } from "@route-receipt/receipt";
import {
  addDays,
  deviceDateAt,
  deviceMidnightMs,
  NO_VEIL,
  periodAround,
  streakOn,
} from "@route-receipt/workout";
import { workoutAt } from "@route-receipt/workout/testing";
import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";

import { readSubject } from "@/src/features/receipts/data/read-subject";
import { writeSettings } from "@/src/features/settings/data/settings";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";
import { openTestStore } from "@/test/test-store";
import { textsIn } from "@/test/widget-runtime";
import { entryInForce, renderOnIos } from "@/test/widgets/ios-widget";

import { readFeed } from "../data/read-feed";
import { editionOf } from "../ios/entries";

const HOUR_MS = 3_600_000;

afterEach(() => vi.unstubAllEnvs());

async function storeWith(dates, overrides = {}) {
  const store = openTestStore();
  await saveWorkouts(
    store,
    dates.map((date) => ({ workout: workoutAt(`${date}T12:00:00Z`, overrides), route: null })),
  );
  return store;
}

/** What a widget reads at a moment, from a timeline that the app published at another. */
async function widgetWords(store, publishedMs, name, family, atMs = publishedMs) {
  const { entries } = editionOf(await readFeed(store, publishedMs), "file:///pictures/");
  return textsIn(renderOnIos(entryInForce(entries[name], atMs).props, family, "locked"));
}

test("Acceptance check 10: Streak widget", async () => {
  const store = await storeWith(["2026-05-01", "2026-05-02", "2026-05-03"]);
  const eveningMs = deviceMidnightMs("2026-05-03") + 20 * HOUR_MS;
  expect(await widgetWords(store, eveningMs, "Streak", "accessoryCircular")).toEqual(["3", "DAYS"]);
});

test("with the app closed over a clock change, today lapses, the week empties and the streak breaks on time", async () => {
  vi.stubEnv("TZ", "America/New_York");
  const store = await storeWith(["2026-03-07", "2026-03-08"]);
  const at = (instant, name, family) =>
    widgetWords(store, Date.parse("2026-03-08T01:00:00-05:00"), name, family, Date.parse(instant));

  expect(await at("2026-03-08T23:59:59-04:00", "Streak", "accessoryInline")).toEqual([
    "2-day streak · done",
  ]);
  expect(await at("2026-03-09T00:00:00-04:00", "Streak", "accessoryInline")).toEqual([
    "2-day streak · not yet",
  ]);
  expect(await at("2026-03-10T00:00:00-04:00", "Streak", "accessoryInline")).toEqual([
    "Start a streak today",
  ]);
  expect(await at("2026-03-08T23:59:59-04:00", "ThisWeek", "systemSmall")).toContain("10.00");
  expect(await at("2026-03-09T00:00:00-04:00", "ThisWeek", "systemSmall")).toContain("0.00");
});

test.each(["km", "mi"])("the week's total in %s is the week receipt's", async (units) => {
  const store = await storeWith(["2026-05-03", "2026-05-04", "2026-05-06", "2026-05-07"], {
    distanceM: 1004.4,
  });
  await writeSettings(store, { units });
  const total = { km: "3.01", mi: "1.87" }[units];

  const subject = await readSubject(
    store,
    { kind: "week", period: periodAround("week", "2026-05-07", 1), typeFilter: [] },
    NO_VEIL,
    units,
  );
  const { text } = printReceipt(subject, {
    templateId: "standard",
    materialId: "plain",
    units,
    weekStart: 1,
    showSplits: true,
    freeMark: false,
  });
  expect(text.join("\n")).toContain(`${total} ${units}`);
  expect(
    await widgetWords(store, deviceMidnightMs("2026-05-07"), "ThisWeek", "systemLarge"),
  ).toContain(total);
});

test("for any history and any moment in the next 14 days, the entry in force is what the app would compute", async () => {
  const situation = fc.record({
    zone: fc.constantFrom(
      "America/New_York",
      "Europe/Lisbon",
      "America/Santiago",
      "Australia/Lord_Howe",
      "Asia/Kathmandu",
    ),
    nowMs: fc
      .integer({ min: 0, max: 60 * 24 })
      .map((hours) => Date.parse("2026-02-20T00:30:00Z") + hours * HOUR_MS),
    laterMs: fc.integer({ min: 0, max: 14 * 24 }).map((hours) => hours * HOUR_MS),
    scattered: fc.uniqueArray(fc.integer({ min: -30, max: 1 }), { minLength: 1, maxLength: 12 }),
    runLength: fc.nat(40),
    runEnd: fc.integer({ min: -2, max: 0 }),
    weekStart: fc.constantFrom(0, 1, 6),
  });
  await fc.assert(
    fc.asyncProperty(
      situation,
      async ({ zone, nowMs, laterMs, scattered, runLength, runEnd, weekStart }) => {
        vi.stubEnv("TZ", zone);
        const days = [
          ...scattered,
          ...Array.from({ length: runLength }, (_, back) => runEnd - back),
        ];
        const dates = new Set(days.map((day) => addDays(deviceDateAt(nowMs), day)));
        const store = await storeWith([...dates]);
        await writeSettings(store, { weekStart });

        const inForce = (await readFeed(store, nowMs)).timeline.findLast(
          ({ fromMs }) => fromMs <= nowMs + laterMs,
        );
        expect(inForce.model).toEqual((await readFeed(store, nowMs + laterMs)).timeline[0].model);
        expect(inForce.model.streakDays).toBe(streakOn(deviceDateAt(nowMs + laterMs), dates));
      },
    ),
    { numRuns: 60 },
  );
});
