import { type Feature, fromGeojsonVt } from "@maplibre/vt-pbf";
import { positionAt, WORLD_UNITS, worldX, worldY } from "@route-receipt/workout";
import type { Position } from "@route-receipt/workout";

import { writePmtiles } from "../../../scripts/maps/write-pmtiles";
import type { ReadRange } from "../src/basemap";

type Tags = Record<string, string | number>;

export const PACK_ZOOM = 12;

const box = (west: number, east: number, tags: Tags = {}): Feature => ({
  type: 3,
  tags,
  geometry: [
    [
      [west, 0],
      [east, 0],
      [east, 4096],
      [west, 4096],
      [west, 0],
    ],
  ],
});
const road = (kind: string): Feature => ({
  type: 2,
  tags: { kind },
  geometry: [
    [
      [0, 1024],
      [4096, 1024],
    ],
  ],
});
const place = (kind: string): Feature => ({
  type: 1,
  tags: { kind, name: "Tinyton" },
  geometry: [[2048, 2048]],
});

/** The same tile in each schema: sea in the west quarter, a park in the east one, a road and a town. */
const TILES = {
  protomaps: {
    earth: [box(1024, 4096)],
    landcover: [],
    landuse: [box(3072, 4096, { kind: "park" })],
    roads: [road("highway")],
    places: [place("locality")],
  },
  shortbread: {
    ocean: [box(0, 1024)],
    land: [box(3072, 4096, { kind: "park" })],
    streets: [road("motorway")],
    place_labels: [place("town")],
  },
  openMapTiles: { transportation: [road("motorway")], place: [place("town")] },
};

type Options = { schema?: keyof typeof TILES; zoom?: number; tileType?: number };

/** A pack of the one tile that holds `at`. */
export function tinyPack(
  at: Position,
  { schema = "protomaps", zoom = PACK_ZOOM, tileType }: Options = {},
): Uint8Array {
  const side = WORLD_UNITS / 2 ** zoom;
  const [x, y] = [worldX(at.lon), worldY(at.lat)].map((units) => Math.floor(units / side));
  const northWest = positionAt(x * side, y * side);
  const southEast = positionAt((x + 1) * side, (y + 1) * side);
  const layers = Object.entries(TILES[schema]);
  const bytes = fromGeojsonVt(
    Object.fromEntries(layers.map(([id, features]) => [id, { features }])),
  );
  return writePmtiles({
    tiles: [{ z: zoom, x, y, bytes }],
    bounds: [northWest.lon, southEast.lat, southEast.lon, northWest.lat],
    metadata: { vector_layers: layers.map(([id]) => ({ id })) },
    tileType,
  });
}

export function rangesOfBytes(bytes: Uint8Array): ReadRange {
  return async (offset, length) => bytes.subarray(offset, offset + length);
}
