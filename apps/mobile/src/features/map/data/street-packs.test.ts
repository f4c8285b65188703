import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";

import { tinyPack } from "@route-receipt/wall/tiny-pack";
import { LISBON } from "@route-receipt/workout/testing";
import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { deviceMapFiles } from "./device-map-files";
import { addStreetPack, readStreetPacks } from "./street-packs";

const Paths = vi.hoisted(() => ({ document: "", cache: "" }));

vi.mock("@/assets/maps/world.pmtiles", () => ({ default: 1 }));
vi.mock("expo-asset", () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: join(Paths.cache, "world") }) }),
  },
}));
// The part of expo-file-system that a phone uses, on real files.
vi.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = join(...parts.map((part) => (typeof part === "string" ? part : part.uri)));
    }
  }
  class File extends Entry {
    name = basename(this.uri);
    exists = existsSync(this.uri);
    size = this.exists ? statSync(this.uri).size : 0;
    move = async (to: File) => renameSync(this.uri, to.uri);
    delete = () => rmSync(this.uri);
    open() {
      const bytes = readFileSync(this.uri);
      return {
        offset: 0,
        readBytes(length: number) {
          return bytes.subarray(this.offset, this.offset + length);
        },
        close() {},
      };
    }
  }
  class Directory extends Entry {
    create = () => mkdirSync(this.uri, { recursive: true });
    list = () => readdirSync(this.uri).map((name) => new File(this, name));
  }
  return { File, Directory, Paths, FileMode: {} };
});

function pick(name: string, bytes: Uint8Array) {
  const uri = join(Paths.cache, "picked");
  writeFileSync(uri, bytes);
  return addStreetPack(deviceMapFiles, { name, uri, lastModified: 0 });
}

beforeEach(() => {
  Paths.document = mkdtempSync(join(tmpdir(), "documents-"));
  Paths.cache = mkdtempSync(join(tmpdir(), "cache-"));
});
afterEach(() => Object.values(Paths).forEach((folder) => rmSync(folder, { recursive: true })));

it("reads the bundled map by range", async () => {
  writeFileSync(join(Paths.cache, "world"), Uint8Array.of(1, 2, 3, 4));
  expect([...(await deviceMapFiles.readWorld(1, 2))]).toEqual([2, 3]);
});

it("keeps, lists and removes a pack, and leaves no copy in the cache", async () => {
  const name = await pick("Lisboa.pmtiles", tinyPack(LISBON));
  expect(await readStreetPacks(deviceMapFiles)).toMatchObject([
    { name: "Lisboa.pmtiles", facts: { schema: "protomaps" } },
  ]);
  expect(readdirSync(Paths.cache)).toEqual([]);

  await deviceMapFiles.removePack(name);
  expect(await readStreetPacks(deviceMapFiles)).toEqual([]);
});

it("keeps nothing of a refused file", async () => {
  await expect(pick("run.gpx", Uint8Array.of(60))).rejects.toMatchObject({ fault: "notPmtiles" });
  expect(await readStreetPacks(deviceMapFiles)).toEqual([]);
  expect(readdirSync(Paths.cache)).toEqual([]);
});

it("gives each pack a safe name of its own", async () => {
  const names = [];
  for (const name of ["東京.pmtiles", "東京.PMTILES", "../../a%20#b", "..."])
    names.push(await pick(name, tinyPack(LISBON)));
  expect(names).toEqual(["東京.pmtiles", "東京 2.pmtiles", "a 20 b.pmtiles", "map.pmtiles"]);
});

it("lists a pack that has since been damaged, so that it can be removed", async () => {
  const name = await pick("Lisboa.pmtiles", tinyPack(LISBON));
  writeFileSync(join(Paths.document, "street-packs", name), "");
  expect(await readStreetPacks(deviceMapFiles)).toMatchObject([{ name, facts: null }]);
});
