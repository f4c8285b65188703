import { displace, type Position, type WorkoutDraft } from "@route-receipt/workout";
import { DAY_MS, leg, LISBON, MAY_MORNING_MS, settledAlong } from "@route-receipt/workout/testing";
import { afterEach, describe, expect, it, vi } from "vitest";

import { selectWorkouts } from "@/src/features/workouts/data/rows";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";
import { openTestStore } from "@/test/test-store";

import { createCityNamer } from "./city-namer";
import { mergeCities, readCities, renameCity } from "./data/cities";
import type { Geocoder } from "./geocoder/geocoder";
import { listGeocoder } from "./geocoder/list-geocoder";

const PORTO = { lat: 41.1496, lon: -8.611 };
const OAKLAND = { lat: 37.8044, lon: -122.2712 };
const SAN_FRANCISCO = { lat: 37.7749, lon: -122.4194 };

/** Stands in for the platform's geocoder: it answers from the bundled list, and can lose its network. */
function standInGeocoder() {
  const network = { isOnline: true, requests: [] as Position[], open: 0, mostOpen: 0 };
  const geocoder: Geocoder = async (position) => {
    network.requests.push(position);
    network.mostOpen = Math.max(network.mostOpen, ++network.open);
    const answer = await listGeocoder(position);
    network.open--;
    if (!network.isOnline) throw new Error("Network error");
    return answer;
  };
  return { network, geocoder };
}

function setUp(replacement?: Geocoder) {
  const store = openTestStore();
  const { network, geocoder } = standInGeocoder();
  let day = 0;
  return {
    store,
    network,
    namer: createCityNamer(store, replacement ?? geocoder),
    add: (starts: Position[], overrides: Partial<WorkoutDraft> = {}) =>
      saveWorkouts(
        store,
        starts.map((from) => {
          const points = leg({ from, startMs: MAY_MORNING_MS + day++ * DAY_MS, metres: 200 });
          return settledAlong(points, { sourceId: `day ${day}`, ...overrides });
        }),
      ),
    names: async () => (await selectWorkouts(store.db, {})).map(({ cityName }) => cityName),
  };
}

afterEach(() => vi.useRealTimers());

it("says that it is waiting while offline, and names the city afterwards", async () => {
  const { add, names, namer, network } = setUp();
  network.isOnline = false;
  await add([LISBON], { origin: "recorder" });
  expect(await namer.run()).toEqual({ isWaiting: true });
  expect(await names()).toEqual([null]);

  network.isOnline = true;
  expect(await namer.run()).toEqual({ isWaiting: false });
  expect(await names()).toEqual(["Lisbon"]);
});

describe("asking the geocoder", () => {
  it("tells it only a rounded start", async () => {
    const { add, namer, network } = setUp();
    await add([LISBON]);
    await namer.run();
    expect(network.requests).toEqual([{ lat: 38.72, lon: -9.14 }]);
  });

  it("asks once for an area, one request at a time, however often it is run", async () => {
    const { add, names, namer, network } = setUp();
    await add([PORTO, ...Array.from({ length: 30 }, (_, i) => displace(LISBON, i * 30, 0))]);
    await Promise.all([namer.run(), namer.run(), namer.run()]);
    expect(network).toMatchObject({ requests: { length: 2 }, mostOpen: 1 });
    expect(await names()).toEqual(["Porto", ...Array(30).fill("Lisbon")]);
  });

  it("names a known area while offline, and stops asking at the first failure", async () => {
    const { add, names, namer, network } = setUp();
    await add([LISBON]);
    await namer.run();
    network.isOnline = false;
    await add([LISBON, PORTO, OAKLAND]);
    await namer.run();
    expect(await names()).toEqual(["Lisbon", "Lisbon", null, null]);
    expect(network.requests).toHaveLength(2);
  });

  it("gives up on a request that never ends, and does not let it hold up the rest", async () => {
    vi.useFakeTimers();
    const { add, names, namer } = setUp(async ({ lat }) =>
      lat > 40 ? new Promise(() => {}) : { name: "Lisbon", region: null },
    );
    await add([LISBON, PORTO]);
    for (let attempt = 0; attempt < 2; attempt++) {
      const running = namer.run();
      await vi.runAllTimersAsync();
      expect(await running).toEqual({ isWaiting: true });
    }
    expect(await names()).toEqual(["Lisbon", null]);
  });

  it("asks about the open sea once, and then changes nothing", async () => {
    const { add, names, namer, network, store } = setUp();
    await add([{ lat: 30, lon: -40 }]);
    const onChange = vi.fn();
    store.onChange(onChange);
    await namer.run();
    await namer.run();
    expect(await names()).toEqual([null]);
    expect(network.requests).toHaveLength(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  it("does not ask about a virtual ride", async () => {
    const { add, namer, network } = setUp();
    await add([LISBON], { type: "ride", virtual: true });
    await namer.run();
    expect(network.requests).toEqual([]);
  });
});

describe("cities", () => {
  it("are one across their districts, and two where they only share a name", async () => {
    const { add, namer, store } = setUp();
    await add([
      { lat: 45.52, lon: -122.68 },
      { lat: 45.52, lon: -122.6 },
      { lat: 43.66, lon: -70.26 },
    ]);
    await namer.run();
    const cities = (await readCities(store)).map(({ name, region }) => `${name}, ${region}`);
    expect(cities.sort()).toEqual(["Portland, Maine", "Portland, Oregon"]);
  });

  it("keep a new name, also for later workouts in another district", async () => {
    const { add, names, namer, store } = setUp();
    await add([LISBON]);
    await namer.run();
    const [{ id }] = await readCities(store);
    await renameCity(store, { id, name: "  Lisboa'; -- " });
    await expect(renameCity(store, { id, name: " " })).rejects.toThrow();
    await add([displace(LISBON, 0, 3500)]);
    await namer.run();
    expect(await names()).toEqual(["Lisboa'; --", "Lisboa'; --"]);
  });

  it("stay merged for later workouts", async () => {
    const { add, names, namer, store } = setUp();
    await add([OAKLAND, SAN_FRANCISCO]);
    await namer.run();
    const [oakland, sanFrancisco] = await readCities(store);
    await mergeCities(store, { fromId: oakland.id, intoId: sanFrancisco.id });
    await add([displace(OAKLAND, 3000, 0)]);
    await namer.run();
    expect(await names()).toEqual(Array(3).fill("San Francisco"));
    expect(await readCities(store)).toEqual([sanFrancisco]);
  });
});
