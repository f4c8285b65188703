import { Asset } from "expo-asset";

import worldMap from "@/assets/maps/world.pmtiles";
import { blobRanges } from "@/src/lib/blob-ranges";

import { type MapFiles, PACK_FOLDER, type PackFile } from "./map-files";

const PARTIAL_CONTENT = 206;

/** Set if the server ignored a range and sent everything, so that it does so only once. */
let wholeWorld: Promise<Blob> | null = null;

async function packFolder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(PACK_FOLDER, { create: true });
}

export const deviceMapFiles: MapFiles = {
  async readWorld(offset, length) {
    if (!wholeWorld) {
      const range = `bytes=${offset}-${offset + length - 1}`;
      const response = await fetch(Asset.fromModule(worldMap).uri, { headers: { range } });
      if (!response.ok) throw new Error(`The world map gave status ${response.status}`);
      if (response.status === PARTIAL_CONTENT) return new Uint8Array(await response.arrayBuffer());
      wholeWorld = response.blob();
      wholeWorld.catch(() => (wholeWorld = null));
    }
    return blobRanges(await wholeWorld)(offset, length);
  },

  async listPacks() {
    const packs: PackFile[] = [];
    for await (const entry of (await packFolder()).values()) {
      if (!(entry instanceof FileSystemFileHandle)) continue;
      const file = await entry.getFile();
      packs.push({ name: file.name, sizeBytes: file.size, read: blobRanges(file) });
    }
    return packs;
  },

  openPicked({ file, uri }) {
    if (!file) throw new Error("The picker gave no file");
    return {
      read: blobRanges(file),
      async keep(name) {
        const folder = await packFolder();
        const handle = await folder.getFileHandle(name, { create: true });
        try {
          await file.stream().pipeTo(await handle.createWritable());
        } catch (error) {
          await folder.removeEntry(name);
          throw error;
        }
      },
      release: () => URL.revokeObjectURL(uri),
    };
  },

  async removePack(name) {
    await (await packFolder()).removeEntry(name);
  },
};
