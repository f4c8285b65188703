import { displace, metresBetween, NO_VEIL, type Position } from "@route-receipt/workout";
import { DAY_MS, leg, LISBON, MAY_MORNING_MS, settledAlong } from "@route-receipt/workout/testing";
import { beforeEach, describe, expect, test, vi } from "vitest";

import { writeSettings } from "@/src/features/settings/data/settings";
import { readOutlines } from "@/src/features/workouts/data/read-routes";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";
import { ask } from "@/src/lib/ask";
import { openTestStore } from "@/test/test-store";

import { readSurroundings } from "./data/surroundings";
import { readScreenVeil, readSharingVeil } from "./data/veil";
import { deleteZone, hidePlace, readZones, saveZone } from "./data/zones";
import { offerToHide } from "./offer-to-hide";

let store: ReturnType<typeof openTestStore>;
vi.mock("@/db", () => ({
  get store() {
    return store;
  },
}));
vi.mock("@/src/lib/ask");
vi.mock("expo-crypto", () => import("node:crypto"));

const HOME = { id: "home", label: "Home", ...LISBON, radiusM: 200 };
const PARK = displace(LISBON, 0, 9000);
let day = 0;

/** Runs that leave in different directions, so that only their start is shared. */
async function runFrom(from: Position, count: number) {
  const runs = Array.from({ length: count }, (_, order) =>
    settledAlong(leg({ from, bearing: order * 70, startMs: MAY_MORNING_MS + ++day * DAY_MS }), {
      sourceId: String(day),
    }),
  );
  await saveWorkouts(store, runs);
  return runs.map(({ workout }) => workout.id);
}

beforeEach(() => {
  store = openTestStore();
  vi.resetAllMocks();
});

describe("zones", () => {
  test("the secret is drawn once, and outlives the last zone", async () => {
    await saveZone(store, HOME);
    const veil = await readSharingVeil(store);
    await deleteZone(store, HOME.id);
    expect(await readSharingVeil(store)).toBe(NO_VEIL);
    await saveZone(store, HOME);
    expect(await readSharingVeil(store)).toEqual(veil);
  });

  test("two phones hide different circles around the same zone", async () => {
    const other = openTestStore();
    await Promise.all([saveZone(store, HOME), saveZone(other, HOME)]);
    expect(await readSharingVeil(store)).not.toEqual(await readSharingVeil(other));
  });

  test("a changed zone applies at once to routes that were masked before", async () => {
    const [id] = await runFrom(LISBON, 1);
    const isVisible = async () =>
      (await readOutlines(store, [id], await readSharingVeil(store))).has(id);
    await saveZone(store, HOME);
    expect(await isVisible()).toBe(true);
    await saveZone(store, { ...HOME, radiusM: 1000 });
    expect(await isVisible()).toBe(false);
  });

  test("screens stay whole until the user hides zones there too", async () => {
    await saveZone(store, HOME);
    expect(await readScreenVeil(store)).toBe(NO_VEIL);
    await writeSettings(store, { hideZonesOnPhone: true });
    expect(await readScreenVeil(store)).toEqual(await readSharingVeil(store));
  });

  test.each([{ radiusM: 99 }, { radiusM: 1001 }, { label: "  " }, { lat: NaN }])(
    "a zone with %o is refused",
    async (flaw) => {
      await expect(saveZone(store, { ...HOME, ...flaw })).rejects.toThrow();
      expect(await readZones(store)).toEqual([]);
    },
  );

  test("a label is kept as typed, and unnamed zones are numbered", async () => {
    await saveZone(store, { ...HOME, label: "Ana's <flat>'); --" });
    await hidePlace(store, PARK);
    await hidePlace(store, LISBON);
    const labels = (await readZones(store)).map(({ label }) => label);
    expect(labels).toEqual(["Ana's <flat>'); --", "Zone 1", "Zone 2"]);
  });

  test("the map gets every route, one dot for a frequent place and one for a lone start", async () => {
    await runFrom(LISBON, 4);
    await runFrom(PARK, 1);
    const { routes, starts, places } = await readSurroundings(store, NO_VEIL);
    expect([routes.length, starts.length]).toEqual([5, 2]);
    expect(places).toMatchObject([{ workoutCount: 4 }]);
  });
});

describe("the offer at the first share", () => {
  test("Hide is the default, and puts a zone on the place", async () => {
    const [id] = await runFrom(LISBON, 3);
    vi.mocked(ask).mockImplementation(async ({ answers }) => answers[0].id);
    expect(await offerToHide([id])).toBe(true);
    const [zone] = await readZones(store);
    expect(metresBetween(zone, LISBON)).toBeLessThan(5);
    await offerToHide([id]);
    expect(ask).toHaveBeenCalledOnce();
  });

  test("a place left visible is not asked about again, but another place is", async () => {
    const [first, second] = await runFrom(LISBON, 3);
    const [elsewhere] = await runFrom(PARK, 3);
    vi.mocked(ask).mockResolvedValue("show");
    expect([await offerToHide([first]), await offerToHide([second])]).toEqual([true, true]);
    expect(ask).toHaveBeenCalledOnce();
    await offerToHide([elsewhere]);
    expect(ask).toHaveBeenCalledTimes(2);
    expect(await readZones(store)).toEqual([]);
  });

  test.each(["cancel", null])(
    "an answer of %s stops the share and decides nothing",
    async (answer) => {
      const ids = await runFrom(LISBON, 3);
      vi.mocked(ask).mockResolvedValue(answer);
      expect([await offerToHide(ids), await offerToHide(ids)]).toEqual([false, false]);
    },
  );

  test("one question covers every place on a wall", async () => {
    const ids = [...(await runFrom(LISBON, 3)), ...(await runFrom(PARK, 3))];
    vi.mocked(ask).mockResolvedValue("hide");
    await offerToHide(ids);
    expect(ask).toHaveBeenCalledOnce();
    expect(await readZones(store)).toHaveLength(2);
  });

  test("nothing is asked for a route that touches no frequent place", async () => {
    await runFrom(LISBON, 3);
    expect(await offerToHide(await runFrom(PARK, 2))).toBe(true);
    expect(ask).not.toHaveBeenCalled();
  });
});
