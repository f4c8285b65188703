import { NO_VEIL, periodAround, veilOver } from "@route-receipt/workout";
import { leg, LISBON, settledAlong, workoutAt } from "@route-receipt/workout/testing";
import { expect, test } from "vitest";

import { createCityNamer } from "@/src/features/cities/city-namer";
import { listGeocoder } from "@/src/features/cities/geocoder/list-geocoder";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";
import { openTestStore } from "@/test/test-store";

import { readSubject } from "./read-subject";

const run = settledAlong(leg({ metres: 150 }));
const week = { kind: "week", period: periodAround("week", "2026-05-03", 1), typeFilter: [] };

test("a wholly hidden route takes its city with it, on its own receipt and in summaries", async () => {
  const store = openTestStore();
  await saveWorkouts(store, [run]);
  await createCityNamer(store, listGeocoder).run();
  const order = { kind: "workout", workoutId: run.workout.id };
  const veil = veilOver([{ ...LISBON, radiusM: 200 }], "secret");

  expect(await readSubject(store, order, NO_VEIL, "km")).toMatchObject({
    workout: { cityName: "Lisbon" },
  });
  expect(await readSubject(store, order, veil, "km")).toMatchObject({
    workout: { cityName: null },
    outline: null,
  });
  expect(await readSubject(store, week, veil, "km")).toMatchObject({
    workouts: [{ cityName: null }],
    outlines: new Map(),
  });
});

test("a summary holds only the types asked for", async () => {
  const store = openTestStore();
  await saveWorkouts(store, [
    run,
    { workout: workoutAt("2026-05-02", { type: "ride" }), route: null },
  ]);
  expect(await readSubject(store, { ...week, typeFilter: ["ride"] }, NO_VEIL, "km")).toMatchObject({
    workouts: [{ type: "ride" }],
  });
});
