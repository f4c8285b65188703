import { NO_VEIL, veilOver } from "@route-receipt/workout";
import {
  DAY_MS,
  leg,
  LISBON,
  MAY_MORNING_MS,
  settled,
  settledAlong,
} from "@route-receipt/workout/testing";
import { describe, expect, it } from "vitest";

import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";
import { openTestStore } from "@/test/test-store";

import { readWall } from "./read-wall";

async function storeWithHistory() {
  const store = openTestStore();
  await saveWorkouts(store, [
    settledAlong(leg({ metres: 3000 }), { sourceId: "watch" }),
    settledAlong(leg({ metres: 2900 }), { sourceId: "phone" }),
    settledAlong(leg({ metres: 100, startMs: MAY_MORNING_MS + DAY_MS }), { sourceId: "garden" }),
    settled({
      sourceId: "gym",
      type: "strength",
      startMs: MAY_MORNING_MS + 2 * DAY_MS,
      activeSeconds: 900,
    }),
  ]);
  return store;
}

describe("reading the wall", () => {
  it("gives each route once, without the full tracks", async () => {
    const store = await storeWithHistory();
    store.database.exec("DROP TABLE tracks");

    const routes = await readWall(store, NO_VEIL);
    expect(routes.map(({ workout }) => workout.sourceId)).toEqual(["watch", "garden"]);
  });

  it("cuts routes at a zone, and drops one that lies wholly inside it", async () => {
    const store = await storeWithHistory();
    const [whole] = await readWall(store, NO_VEIL);
    const routes = await readWall(store, veilOver([{ ...LISBON, radiusM: 200 }], "secret"));

    expect(routes).toMatchObject([{ workout: { sourceId: "watch" }, outline: { masked: true } }]);
    expect(routes[0].outline.bounds.minX).toBeGreaterThan(whole.outline.bounds.minX);
  });
});
