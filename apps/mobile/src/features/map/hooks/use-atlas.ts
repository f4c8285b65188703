import { type Atlas, openAtlas } from "@route-receipt/wall/basemap";
import { queryOptions, useQuery } from "@tanstack/react-query";

import { deviceMapFiles } from "../data/device-map-files";

export const MAP_KEY = "map";

const atlasQuery = queryOptions({
  queryKey: [MAP_KEY, "atlas"],
  async queryFn() {
    // Where packs cannot be stored, as in a private window, there is still the bundled map.
    const packs = await deviceMapFiles.listPacks().catch(() => []);
    // The smaller pack is likely the closer look, so it goes on top.
    packs.sort((a, b) => b.sizeBytes - a.sizeBytes);
    return openAtlas({ world: deviceMapFiles.readWorld, packs: packs.map(({ read }) => read) });
  },
});

/** The bundled map with the user's street packs over it. Null for a moment at first. */
export function useAtlas(): Atlas | null {
  return useQuery(atlasQuery).data ?? null;
}
