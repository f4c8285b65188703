import { open } from "node:fs/promises";
import { join } from "node:path";

import type { ReadRange } from "@route-receipt/wall/basemap";

export const WORLD_MAP_FILE = join(
  import.meta.dirname,
  "../../apps/mobile/assets/maps/world.pmtiles",
);

export function rangesOfFile(file: string): ReadRange {
  return async (offset, length) => {
    const handle = await open(file);
    try {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    } finally {
      await handle.close();
    }
  };
}
