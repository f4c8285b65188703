import { segmentsOf, trackFromSegments, type Track, WORKOUT_TYPES } from "@route-receipt/workout";
import { DAY_MS, leg, MAY_MORNING_MS, settled } from "@route-receipt/workout/testing";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { readAllWorkouts } from "@/src/features/workouts/data/read-workouts";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";
import { storedItems } from "@/test/fake-async-storage";
import { activeSecondsOf, type Entry, phone, putEntry, resetPhone } from "@/test/health/phone";
import { adapterRig, type Rig, runOn, standInRig } from "@/test/health/rigs";
import { openTestStore } from "@/test/test-store";

import { healthStore as healthConnect } from "./health-store.android";
import { healthStore as healthKit } from "./health-store.ios";
import { importHealth, type ImportOptions } from "../data/import-health";
import { countWithheldRoutes } from "../data/records";
import { type HealthStore, mayRead, WriteRefusedError } from "../domain/health-store";

vi.mock("react-native", () => ({ Linking: {} }));
vi.mock("@react-native-async-storage/async-storage", () => import("@/test/fake-async-storage"));
vi.mock("@kingstinct/react-native-healthkit", () => import("@/test/health/fake-healthkit"));
// The library's own enums, by a path that does not load React Native.
vi.mock("@kingstinct/react-native-healthkit/types", async () => ({
  ...(await import("../../../../../../node_modules/@kingstinct/react-native-healthkit/src/generated/healthkit.generated")),
  ...(await import("@react-native-healthkit/core/types")),
}));
vi.mock("@/modules/workout-writer", () => import("@/test/health/fake-healthkit"));
vi.mock("react-native-health-connect", () => import("@/test/health/fake-health-connect"));

const HOUR_MS = 3_600_000;
const NOW_MS = MAY_MORNING_MS + 30 * DAY_MS;

const pause = { startMs: MAY_MORNING_MS + 100_000, endMs: MAY_MORNING_MS + 140_000 };
const recorded = settled({
  sourceId: "recording",
  origin: "recorder",
  utcOffsetMinutes: 60,
  type: "hike",
  startMs: MAY_MORNING_MS,
  endMs: MAY_MORNING_MS + 250_400,
  activeSeconds: 210,
  distanceM: 840,
  track: trackFromSegments([leg({ everySeconds: 10 })]),
});
const recording = { workout: recorded.workout, pauses: [pause], track: recorded.route!.track };

let store: ReturnType<typeof openTestStore>;
const run = (health: HealthStore, options?: ImportOptions) =>
  importHealth(store, health, { nowMs: NOW_MS, ...options });
const stored = () => readAllWorkouts(store);
const routesStored = async () => (await stored()).map(({ hasRoute }) => hasRoute);

beforeEach(() => {
  resetPhone();
  storedItems.clear();
  store = openTestStore();
});
afterEach(() => expect(phone.liveProxies).toBe(0));

describe.each([
  ["the stand-in", standInRig],
  ["HealthKit", () => adapterRig(healthKit)],
  ["Health Connect", () => adapterRig(healthConnect)],
])("%s keeps the contract", (_name, openRig) => {
  let rig: Rig;
  beforeEach(() => void (rig = openRig()));

  it("is unasked until the prompt, and readable after it", async () => {
    rig.setAccess("unasked");
    expect(await rig.health.readAccess()).toEqual({ read: "unasked", write: "unasked" });
    await rig.health.requestAccess();
    const access = await rig.health.readAccess();
    expect([mayRead(access), access.write]).toEqual([true, "granted"]);
  });

  it("gives every type, and an unknown one as other", async () => {
    [...WORKOUT_TYPES, "yoga" as const].forEach((type, index) =>
      rig.put(runOn(9 - index, { type })),
    );
    await run(rig.health);
    expect((await stored()).map(({ type }) => type)).toEqual([...WORKOUT_TYPES, "other"]);
  });

  it("gives the stated distance, the active time, the zone and the source, and no line in a pause", async () => {
    rig.put(runOn(0, { pauses: [pause] }));
    await run(rig.health);
    expect(await stored()).toMatchObject([
      {
        distanceM: 1010,
        activeSeconds: 210,
        utcOffsetMinutes: 540,
        sourceApp: "watch.app",
        hasRoute: true,
      },
    ]);
    const [{ pauses }] = (await rig.health.readWorkouts(null)).workouts;
    expect(pauses).toEqual([pause]);
  });

  it("pages through a long history, and a repeat reads no routes", async () => {
    for (let day = 0; day < 430; day++) rig.put(runOn(day));
    expect(await run(rig.health)).toEqual({ addedCount: 430, unreadRouteCount: 0 });
    expect(phone.routeReads).toBe(430);
    expect((await run(rig.health)).addedCount).toBe(0);
    expect(phone.routeReads).toBe(430);
  });

  it("reports back-dated workouts and deletions", async () => {
    [0, 1].forEach((day) => rig.put(runOn(day)));
    await run(rig.health);
    rig.put(runOn(900));
    rig.remove("run-1");
    await run(rig.health);
    expect((await stored()).map(({ startMs }) => startMs)).toEqual([
      runOn(900).startMs,
      MAY_MORNING_MS,
    ]);
  });

  it("delivers a route that comes late, and one that is replaced", async () => {
    const entry = runOn(0, { points: undefined, distanceM: undefined });
    // HealthKit reports no change to the workout when its route changes.
    const change = (points: Entry["points"]) =>
      rig.health === healthKit ? (entry.points = points) : rig.put({ ...entry, points });
    rig.put(entry);
    await run(rig.health, { nowMs: entry.endMs });
    change(leg({ metres: 500, speed: 2 }));
    await run(rig.health, { nowMs: entry.endMs + HOUR_MS });
    expect((await stored())[0].distanceM).toBeCloseTo(500, -1);
    change(leg({ metres: 1000 }));
    await run(rig.health, { nowMs: entry.endMs + 2 * HOUR_MS });
    expect((await stored())[0].distanceM).toBeCloseTo(1000, -1);
  });

  it("loses nothing while reading is refused, and catches up after", async () => {
    rig.put(runOn(1));
    await run(rig.health);
    rig.setAccess("denied");
    rig.put(runOn(0));
    if (mayRead(await rig.health.readAccess())) await run(rig.health);
    expect(await stored()).toHaveLength(1);
    rig.setAccess("granted");
    await run(rig.health);
    expect(await stored()).toHaveLength(2);
  });

  it("holds one copy of a recording saved twice, with the receipt's figures and its route", async () => {
    await rig.health.saveWorkout(recording);
    await rig.health.saveWorkout(recording);
    const { workouts } = await rig.health.readWorkouts(null);
    expect(workouts).toMatchObject([
      {
        savedByThisApp: true,
        pauses: [pause],
        summary: { sourceId: "recording", type: "hike", activeSeconds: 210, distanceM: 840 },
      },
    ]);
    const track = (await rig.health.readRoute(workouts[0].recordId)) as Track;
    expect(new Set(track.timeMs).size).toBe(track.timeMs.length);
    expect(segmentsOf(track).at(-1)!.to).toBeGreaterThanOrEqual(25);
  });

  it("adds nothing by reading a recording back, and restores it under its id to an erased app", async () => {
    await saveWorkouts(store, [recorded]);
    await rig.health.saveWorkout(recording);
    await run(rig.health);
    expect(await stored()).toEqual([recorded.workout]);
    store = openTestStore();
    await run(rig.health);
    expect(await stored()).toMatchObject([
      { id: recorded.workout.id, activeSeconds: 210, hasRoute: true },
    ]);
  });

  it("refuses to save without permission", async () => {
    rig.setAccess("denied");
    await expect(rig.health.saveWorkout(recording)).rejects.toThrow(WriteRefusedError);
  });
});

describe.each([
  ["HealthKit", healthKit],
  ["Health Connect", healthConnect],
])("%s on a phone", (_name, health) => {
  it("finishes a save that failed halfway, with no second copy", async () => {
    phone.failsNextRouteWrite = true;
    await expect(health.saveWorkout(recording)).rejects.toThrow("not saved");
    await health.saveWorkout(recording);
    expect(
      [...phone.entries.values()].map((entry) => [activeSecondsOf(entry), entry.points?.length]),
    ).toEqual([[210, 25]]);
  });

  it("finds the older history once it is shared", async () => {
    [100, 0].forEach((day) => putEntry(runOn(day)));
    phone.sharesFromMs = runOn(30).startMs;
    await run(health);
    expect(await stored()).toHaveLength(1);
    phone.sharesFromMs = 0;
    await run(health);
    expect(await routesStored()).toEqual([true, true]);
  });

  it("finds every route once routes are allowed", async () => {
    [2, 1, 0].forEach((day) => putEntry(runOn(day)));
    phone.sharesRoutes = false;
    await run(health);
    expect(await routesStored()).toEqual([false, false, false]);
    expect(await countWithheldRoutes(store)).toBe(health === healthConnect ? 3 : 0);
    phone.sharesRoutes = true;
    await run(health, { looksForUnseenRoutes: true });
    expect(await routesStored()).toEqual([true, true, true]);
    expect(await countWithheldRoutes(store)).toBe(0);
  });
});

it("HealthKit asks for a later try while the phone is locked", async () => {
  phone.isLocked = true;
  await expect(run(healthKit)).rejects.toMatchObject({ reason: "locked" });
});

describe("Health Connect", () => {
  it("gets through a history, and then a flood of changes, on a quota smaller than either", async () => {
    for (const firstDay of [0, 90]) {
      for (let day = 0; day < 90; day++) putEntry(runOn(firstDay + day));
      const endings: unknown[] = [];
      while (endings.length < 20 && endings.at(-1) !== "done") {
        phone.callsLeft = 30;
        endings.push(
          await run(healthConnect).then(
            () => "done",
            ({ reason }) => reason,
          ),
        );
      }
      expect(new Set(endings)).toEqual(new Set(["quota", "done"]));
    }
    expect(await routesStored()).toEqual(Array(180).fill(true));
  });

  it("lists the history again when its token has expired, and reads only the new route", async () => {
    putEntry(runOn(1));
    await run(healthConnect);
    putEntry(runOn(0));
    phone.tokensExpireBelow = phone.log.length;
    await run(healthConnect);
    expect([await routesStored(), phone.routeReads]).toEqual([[true, true], 2]);
  });

  it("hands over the one route that the user consents to", async () => {
    putEntry(runOn(0));
    phone.sharesRoutes = false;
    expect(await healthConnect.readRoute("run-0")).toBe("withheld");
    expect(((await healthConnect.requestRoute!("run-0")) as Track).lat).toHaveLength(26);
  });
});
