import { packTrack } from "@route-receipt/workout";
import { DAY_MS, leg, MAY_MORNING_MS, settledAlong } from "@route-receipt/workout/testing";
import { fileFromBytes } from "@route-receipt/workout-files";
import {
  bytesOf,
  type Content,
  gpxOf,
  healthExportOf,
  healthWorkoutOf,
  routeReference,
  tcxOf,
} from "@route-receipt/workout-files/testing";
import { describe, expect, it } from "vitest";

import type { Store } from "@/db/store";
import { changeWorkoutType, setWorkoutHidden } from "@/src/features/workouts/data/edit-workouts";
import { readTracks } from "@/src/features/workouts/data/read-routes";
import { readAllWorkouts, readWorkout } from "@/src/features/workouts/data/read-workouts";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";
import { openTestStore } from "@/test/test-store";

import { backupChunks, hasOwnWorkouts } from "./backup";
import { importFiles } from "./import-files";

const onDay = (day: number) => leg({ startMs: MAY_MORNING_MS + day * DAY_MS, everySeconds: 10 });
const filesOf = (contents: Record<string, Content>) =>
  Object.entries(contents).map(([name, content]) => fileFromBytes(name, bytesOf(content)));
const days = (count: number) =>
  filesOf(
    Object.fromEntries(
      Array.from({ length: count }, (_, day) => [`${day}.gpx`, gpxOf(onDay(day))]),
    ),
  );

describe("importing files", () => {
  it("says what was added, merged and skipped, and adds nothing the second time", async () => {
    const store = openTestStore();
    const files = filesOf({
      "old.gpx": gpxOf(onDay(0)),
      "old copy.gpx": gpxOf(onDay(0)),
      "new.gpx": gpxOf(onDay(1)),
      "new.tcx": tcxOf([{ tracks: [onDay(1)], distanceM: 1005 }]),
      "empty.fit": "",
    });
    const outcome = await importFiles(store, files);
    expect(outcome).toMatchObject({
      ending: "finished",
      addedCount: 2,
      mergedCount: 1,
      knownCount: 0,
      skipped: [{ file: "empty.fit", reason: "empty" }],
    });
    expect(await readWorkout(store, outcome.newestId!)).toMatchObject({
      distanceM: 1005,
      duplicateOf: null,
    });
    expect(await importFiles(store, files)).toMatchObject({
      addedCount: 0,
      mergedCount: 0,
      knownCount: 3,
      newestId: null,
    });
  });

  it("corrects a run with counted times that is stored as a ride", async () => {
    const store = openTestStore();
    const points = leg({ metres: 1200, speed: 12, everySeconds: 1 });
    points[0].timeMs -= 300_000;
    const files = filesOf({ "run.gpx": gpxOf(points) });
    await importFiles(store, files);
    const [run] = await readAllWorkouts(store);
    await saveWorkouts(store, [settledAlong(points, { sourceId: run.sourceId, type: "ride" })]);
    expect(await readAllWorkouts(store)).toMatchObject([{ type: "ride", activeSeconds: 99 }]);

    await importFiles(store, files);
    expect(await readAllWorkouts(store)).toMatchObject([{ type: "run", activeSeconds: 400 }]);
  });

  it("keeps what it read before it was stopped, and a second run adds the rest", async () => {
    const store = openTestStore();
    const controller = new AbortController();
    const stopped = await importFiles(store, days(5), {
      signal: controller.signal,
      onProgress: ({ foundCount }) => void (foundCount === 2 && controller.abort()),
    });
    expect(stopped).toMatchObject({ ending: "stopped", addedCount: 2, skipped: [] });
    expect(await importFiles(store, days(5))).toMatchObject({ addedCount: 3, knownCount: 2 });
  });

  it("reports a full disk, and claims only what was saved", async () => {
    const store = openTestStore();
    await store.ready;
    store.database.pragma(
      `max_page_count = ${Number(store.database.pragma("page_count", { simple: true })) + 4}`,
    );
    expect(await importFiles(store, days(100))).toMatchObject({
      ending: "failed",
      addedCount: 0,
      knownCount: 0,
    });
    expect(await readAllWorkouts(store)).toEqual([]);
  });

  it("adds a Health export's routes when they come later, and then opens them no more", async () => {
    const store = openTestStore();
    const times = { startMs: MAY_MORNING_MS, endMs: MAY_MORNING_MS + 250_000 };
    const xml = healthExportOf(healthWorkoutOf(times, { children: routeReference("route.gpx") }));
    await importFiles(store, filesOf({ "export.xml": xml }));
    await importFiles(store, filesOf({ "export.xml": xml, "route.gpx": gpxOf(onDay(0)) }));
    const again = await importFiles(
      store,
      filesOf({ "export.xml": xml, "route.gpx": "unreadable" }),
    );
    expect(again).toMatchObject({ knownCount: 1, skipped: [] });
    expect(await readAllWorkouts(store)).toMatchObject([{ hasRoute: true }]);
  });
});

describe("a backup", () => {
  async function backupOf(store: Store) {
    const chunks = [];
    for await (const chunk of backupChunks(store)) chunks.push(chunk);
    return filesOf({ "backup.jsonl": Buffer.concat(chunks) });
  }
  async function contentsOf(store: Store) {
    const workouts = await readAllWorkouts(store);
    const tracks = await readTracks(
      store,
      workouts.map(({ id }) => id),
    );
    return workouts.map((workout) => [workout, packTrack(tracks.get(workout.id)!)]);
  }
  async function editedStore() {
    const store = openTestStore();
    await importFiles(store, days(2));
    await saveWorkouts(store, [settledAlong(onDay(3), { origin: "recorder" })]);
    const [first, second] = await readAllWorkouts(store);
    await changeWorkoutType(store, first.id, "hike");
    await setWorkoutHidden(store, second.id, true);
    return store;
  }

  it("restores every workout and edit on a new phone, where later imports leave the edits alone", async () => {
    const [old, fresh] = [await editedStore(), openTestStore()];
    expect(await importFiles(fresh, await backupOf(old))).toMatchObject({
      addedCount: 3,
      skipped: [],
    });
    expect(await contentsOf(fresh)).toEqual(await contentsOf(old));
    await importFiles(fresh, days(2));
    expect(await contentsOf(fresh)).toEqual(await contentsOf(old));
  });

  it("brings its edits to workouts that arrived before it", async () => {
    const [old, fresh] = [await editedStore(), openTestStore()];
    await importFiles(fresh, days(2));
    await importFiles(fresh, await backupOf(old));
    expect(await contentsOf(fresh)).toEqual(await contentsOf(old));
  });

  it("adds nothing when it is read back", async () => {
    const store = await editedStore();
    const before = await contentsOf(store);
    expect(await importFiles(store, await backupOf(store))).toMatchObject({
      addedCount: 0,
      knownCount: 3,
    });
    expect(await contentsOf(store)).toEqual(before);
  });

  it("leaves out the sample history", async () => {
    const store = openTestStore();
    await saveWorkouts(store, [settledAlong(onDay(0), { origin: "sample" })]);
    expect(await hasOwnWorkouts(store)).toBe(false);
    expect((await importFiles(openTestStore(), await backupOf(store))).addedCount).toBe(0);
  });
});
