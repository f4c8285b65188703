import type { ReadRange } from "@route-receipt/wall/basemap";
import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";

import worldMap from "@/assets/maps/world.pmtiles";
import { readFileRange } from "@/src/lib/read-file-range";
import { sleep } from "@/src/lib/sleep";

import { type MapFiles, PACK_FOLDER } from "./map-files";

function rangesOf(uri: string): ReadRange {
  return async (offset, length) => {
    // A file handle is synchronous, so without this a view's tiles would all decode in one frame.
    await sleep();
    return readFileRange(new File(uri), offset, length);
  };
}

function packFolder(): Directory {
  const folder = new Directory(Paths.document, PACK_FOLDER);
  folder.create({ idempotent: true });
  return folder;
}

export const deviceMapFiles: MapFiles = {
  async readWorld(offset, length) {
    // Nothing is downloaded: iOS reads the bundle in place, and Android copies it out of the APK once.
    const { localUri, uri } = await Asset.fromModule(worldMap).downloadAsync();
    return rangesOf(localUri ?? uri)(offset, length);
  },

  async listPacks() {
    return packFolder()
      .list()
      .filter((entry) => entry instanceof File)
      .map(({ name, size, uri }) => ({ name, sizeBytes: size, read: rangesOf(uri) }));
  },

  // The picker has made a copy in the cache, which is ours to move or delete.
  openPicked: ({ uri }) => ({
    read: rangesOf(uri),
    keep: (name) => new File(uri).move(new File(packFolder(), name)),
    release() {
      const copy = new File(uri);
      if (copy.exists) copy.delete();
    },
  }),

  async removePack(name) {
    new File(packFolder(), name).delete();
  },
};
