import { inspectPack, type PackFacts } from "@route-receipt/wall/basemap";
import type { DocumentPickerAsset } from "expo-document-picker";

import type { MapFiles } from "./map-files";
import { nameForPack } from "../domain/pack-names";

/** A pack without facts can no longer be read, and is listed so that it can be removed. */
export type StreetPack = { name: string; sizeBytes: number; facts: PackFacts | null };

export async function readStreetPacks(files: MapFiles): Promise<StreetPack[]> {
  const packs = await Promise.all(
    (await files.listPacks()).map(async ({ name, sizeBytes, read }) => ({
      name,
      sizeBytes,
      facts: await inspectPack(read).catch(() => null),
    })),
  );
  return packs.sort((a, b) => a.name.localeCompare(b.name));
}

/** Gives the name that it is kept under. A file that is no street pack is refused with a `PackError`. */
export async function addStreetPack(files: MapFiles, asset: DocumentPickerAsset): Promise<string> {
  const picked = files.openPicked(asset);
  try {
    await inspectPack(picked.read);
    const taken = (await files.listPacks()).map(({ name }) => name);
    const name = nameForPack(asset.name, taken);
    await picked.keep(name);
    return name;
  } finally {
    picked.release();
  }
}
