import { tinyPack } from "@route-receipt/wall/tiny-pack";
import { LISBON } from "@route-receipt/workout/testing";
import { beforeEach, expect, it, vi } from "vitest";

import { disk, Paths } from "@/test/fake-file-system";

import { deviceMapFiles } from "./device-map-files";
import { addStreetPack, readStreetPacks } from "./street-packs";

vi.mock("@/assets/maps/world.pmtiles", () => ({ default: 1 }));
vi.mock("expo-asset", () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///bundle/world" }) }),
  },
}));
vi.mock("expo-file-system", () => import("@/test/fake-file-system"));

function pick(name: string, bytes: Uint8Array) {
  const uri = "file:///cache/picked";
  disk.files.set(uri, bytes);
  return addStreetPack(deviceMapFiles, { name, uri, lastModified: 0 });
}

beforeEach(() => disk.files.clear());

it("reads the bundled map by range", async () => {
  disk.files.set("file:///bundle/world", Uint8Array.of(1, 2, 3, 4));
  expect([...(await deviceMapFiles.readWorld(1, 2))]).toEqual([2, 3]);
});

it("keeps, lists and removes a pack, and leaves no copy in the cache", async () => {
  const name = await pick("Lisboa.pmtiles", tinyPack(LISBON));
  expect(await readStreetPacks(deviceMapFiles)).toMatchObject([
    { name: "Lisboa.pmtiles", facts: { schema: "protomaps" } },
  ]);
  expect(Paths.cache.list()).toEqual([]);

  await deviceMapFiles.removePack(name);
  expect(await readStreetPacks(deviceMapFiles)).toEqual([]);
});

it("keeps nothing of a refused file", async () => {
  await expect(pick("run.gpx", Uint8Array.of(60))).rejects.toMatchObject({ fault: "notPmtiles" });
  expect(await readStreetPacks(deviceMapFiles)).toEqual([]);
  expect(Paths.cache.list()).toEqual([]);
});

it("gives each pack a safe name of its own", async () => {
  const names = [];
  for (const name of ["東京.pmtiles", "東京.PMTILES", "../../a%20#b", "..."])
    names.push(await pick(name, tinyPack(LISBON)));
  expect(names).toEqual(["東京.pmtiles", "東京 2.pmtiles", "a 20 b.pmtiles", "map.pmtiles"]);
});

it("lists a pack that has since been damaged, so that it can be removed", async () => {
  const name = await pick("Lisboa.pmtiles", tinyPack(LISBON));
  disk.files.set(`file:///documents/street-packs/${name}`, new Uint8Array());
  expect(await readStreetPacks(deviceMapFiles)).toMatchObject([{ name, facts: null }]);
});
