import { addDays, findDuplicates, NO_VEIL, veilOver } from "@route-receipt/workout";
import {
  leg,
  LISBON,
  MAY_MORNING_MS,
  settled,
  settledAlong,
  workoutAt,
} from "@route-receipt/workout/testing";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";

import { openTestStore } from "@/test/test-store";

import { damagedWorkoutIds } from "./damage";
import { changeWorkoutType, deleteWorkouts, setWorkoutHidden } from "./edit-workouts";
import { readOutlines, readSplits, readTracks } from "./read-routes";
import {
  isLongestSoFar,
  readAllWorkouts,
  readCopiesOf,
  readStreak,
  readWorkout,
  readWorkoutsIn,
} from "./read-workouts";
import { saveWorkouts } from "./save-workouts";

const MAY = { first: "2026-05-01", last: "2026-05-31" };
const routeless = (workout) => ({ workout, route: null });
const run = settledAlong(leg({ metres: 2500 }), { sourceId: "phone" });
const watchCopy = settled({
  sourceId: "watch",
  startMs: MAY_MORNING_MS,
  activeSeconds: 630,
  distanceM: 2480,
  utcOffsetMinutes: 60,
});
const { id } = run.workout;

let store;
beforeEach(() => {
  store = openTestStore();
  damagedWorkoutIds.set([]);
});

test("a workout comes back as it was saved, and saving it again adds nothing", async () => {
  expect(await saveWorkouts(store, [run, run])).toEqual({ newIds: [id], mergedCount: 0 });
  expect(await saveWorkouts(store, [run])).toEqual({ newIds: [], mergedCount: 0 });
  expect(await readAllWorkouts(store)).toEqual([run.workout]);
  expect(await readSplits(store, id, "mi")).toEqual(run.route.splits.mi);
  expect((await readOutlines(store, [id], NO_VEIL)).get(id)).toEqual(run.route.outline);
  expect((await readTracks(store, [id])).get(id).timeMs).toEqual(run.route.track.timeMs);
});

test("a copy is merged, and counts again once the kept workout is deleted", async () => {
  await saveWorkouts(store, [watchCopy]);
  expect((await saveWorkouts(store, [run])).mergedCount).toBe(1);
  expect(await readWorkoutsIn(store, MAY)).toEqual([run.workout]);
  expect(await readCopiesOf(store, run.workout)).toMatchObject([{ sourceId: "watch" }]);

  await deleteWorkouts(store, [id]);
  expect(await readWorkoutsIn(store, MAY)).toEqual([watchCopy.workout]);
  expect(await readTracks(store, [id])).toEqual(new Map());
});

test("saving one at a time, in any order, finds the same duplicates as all at once", async () => {
  const spans = fc.array(fc.tuple(fc.nat(200), fc.integer({ min: 1, max: 90 })), { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(spans, async (all) => {
      const fresh = openTestStore();
      const entries = all.map(([start, minutes], index) =>
        settled({
          sourceId: `w${index}`,
          startMs: MAY_MORNING_MS + start * 60_000,
          activeSeconds: minutes * 60,
        }),
      );
      for (const entry of entries) await saveWorkouts(fresh, [entry]);
      const stored = (await readAllWorkouts(fresh)).filter(({ duplicateOf }) => duplicateOf);
      expect(new Map(stored.map((workout) => [workout.id, workout.duplicateOf]))).toEqual(
        findDuplicates(entries.map(({ workout }) => workout)),
      );
    }),
    { numRuns: 40 },
  );
});

test("the user's edits survive a new import, and carry the merged copies with them", async () => {
  await saveWorkouts(store, [run, watchCopy]);
  await changeWorkoutType(store, id, "hike");
  await saveWorkouts(store, [run, watchCopy]);
  expect(await readWorkoutsIn(store, MAY)).toMatchObject([{ id, type: "hike" }]);

  await setWorkoutHidden(store, id, true);
  await saveWorkouts(store, [run, watchCopy]);
  expect(await readWorkoutsIn(store, MAY)).toEqual([]);
});

test("a person's own workout replaces the sample history", async () => {
  await saveWorkouts(store, [routeless(workoutAt("2026-05-10", { origin: "sample" }))]);
  await saveWorkouts(store, [run]);
  expect(await readAllWorkouts(store)).toEqual([run.workout]);
});

test("a damaged record or route is reported, hides no other, and is repaired by importing it again", async () => {
  const [second, third] = ["2026-05-10", "2026-05-11"].map((date) => routeless(workoutAt(date)));
  await saveWorkouts(store, [run, second, third]);
  store.database
    .prepare("UPDATE workouts SET type = 'quidditch' WHERE id = ?")
    .run(second.workout.id);
  store.database.exec("UPDATE routes SET outline = x'0100', splits_json = '['");

  expect(await readWorkoutsIn(store, MAY)).toEqual([run.workout, third.workout]);
  expect(await readOutlines(store, [id], NO_VEIL)).toEqual(new Map());
  expect(await readSplits(store, id, "km")).toEqual([]);
  expect(damagedWorkoutIds.get()).toEqual([second.workout.id, id]);

  await saveWorkouts(store, [run, second]);
  expect(await readWorkout(store, second.workout.id)).toEqual(second.workout);
  expect((await readOutlines(store, [id], NO_VEIL)).size).toBe(1);
});

test("a changed zone applies at once, though masked routes are cached", async () => {
  await saveWorkouts(store, [run]);
  const leftEdge = async (radiusM) =>
    (await readOutlines(store, [id], veilOver([{ ...LISBON, radiusM }], "secret"))).get(id).bounds
      .minX;
  const small = await leftEdge(200);
  expect(small).toBeGreaterThan(run.route.outline.bounds.minX);
  expect(await leftEdge(200)).toBe(small);
  expect(await leftEdge(900)).toBeGreaterThan(small);
});

test("a streak is read whole however long it is", async () => {
  await saveWorkouts(
    store,
    Array.from({ length: 1234 }, (_, day) => routeless(workoutAt(addDays("2026-05-03", -day)))),
  );
  expect([
    await readStreak(store, "2026-05-03"),
    await readStreak(store, "2026-05-04"),
    await readStreak(store, "2026-05-05"),
  ]).toEqual([1234, 1234, 0]);
});

test("the longest so far beats every earlier workout of its type, and a first one is no record", async () => {
  const runs = [5000, 9000, 7000, 12_000].map((distanceM, day) =>
    workoutAt(`2026-05-0${day + 1}`, { distanceM }),
  );
  await saveWorkouts(store, runs.map(routeless));
  expect(await Promise.all(runs.map((workout) => isLongestSoFar(store, workout)))).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

test("the 50,001st workout is refused", async () => {
  await saveWorkouts(store, [run]);
  store.database.exec(`
    WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 49999)
    INSERT INTO workouts (id, source_id, source_app, origin, type, start_ms, end_ms, utc_offset_minutes, local_date, active_seconds, distance_stated, has_route, is_virtual, hidden)
    SELECT i, i, '', 'file', 'run', i, i, 0, '1970-01-01', 0, 0, 0, 0, 0 FROM n`);
  await expect(saveWorkouts(store, [watchCopy])).rejects.toThrow("50000");
});
