import { type Bounds, WORLD_UNITS } from "@route-receipt/workout";

import { type Viewport, visibleBounds, wrapShift } from "../camera";
import { type Archive, openArchive, type ReadRange } from "./archive";
import type { Schema } from "./schemas";
import type { MapTile, TileAddress } from "./tile";

/** `shift` carries a tile round the world to where the viewport looks. */
export type PlacedTile = { tile: MapTile; shift: number };

/** What one archive has to show in a viewport. */
export type Spread = { schema: Schema; bounds: Bounds; tiles: PlacedTile[] };

export type Atlas = {
  /** Bottom first. An archive that cannot be read is left out, and is tried again next time. */
  spreadsIn: (viewport: Viewport) => Promise<Spread[]>;
};

type Volume = (viewport: Viewport) => Promise<Spread | null>;

/** A tile is drawn from this many points wide up to twice that, and larger past the last zoom. */
const MIN_TILE_POINTS = 300;
const CACHED_TILES = 40;

export function openAtlas(files: { world: ReadRange; packs?: readonly ReadRange[] }): Atlas {
  const volumes = [files.world, ...(files.packs ?? [])].map(volumeOf);
  return {
    async spreadsIn(viewport) {
      const spreads = await Promise.all(volumes.map((read) => read(viewport).catch(() => null)));
      return spreads.filter((spread) => spread !== null);
    },
  };
}

function volumeOf(read: ReadRange): Volume {
  let archive: Archive | undefined;
  const tiles = new Map<string, Promise<MapTile | null>>();

  /** The least recently used goes first. */
  function cachedTile({ readTile }: Archive, address: TileAddress): Promise<MapTile | null> {
    const key = `${address.z}/${address.x}/${address.y}`;
    const tile = tiles.get(key) ?? readTile(address);
    tiles.delete(key);
    tiles.set(key, tile);
    tile.catch(() => tiles.delete(key));
    if (tiles.size > CACHED_TILES) tiles.delete([...tiles.keys()][0]);
    return tile;
  }

  return async (viewport) => {
    archive ??= await openArchive(read);
    const { schema, minZoom, maxZoom } = archive;
    const zoom = Math.max(
      0,
      Math.floor(Math.log2((viewport.scale * WORLD_UNITS) / MIN_TILE_POINTS)),
    );
    if (zoom < Math.max(minZoom, schema.fromZoom)) return null;

    const bounds = boundsNear(archive.bounds, viewport.x);
    const z = Math.min(zoom, maxZoom);
    const placed: PlacedTile[] = [];
    // One at a time, so that decoding never holds the thread for more than a tile.
    for (const { x: column, y } of addressesIn(overlap(visibleBounds(viewport), bounds), z)) {
      const turns = Math.floor(column / 2 ** z);
      const tile = await cachedTile(archive, { z, x: column - turns * 2 ** z, y });
      if (tile) placed.push({ tile, shift: turns * WORLD_UNITS });
    }
    return placed.length > 0 || schema.id === "world" ? { schema, bounds, tiles: placed } : null;
  };
}

function boundsNear(bounds: Bounds, x: number): Bounds {
  if (bounds.maxX - bounds.minX >= WORLD_UNITS)
    return { ...bounds, minX: -Infinity, maxX: Infinity };
  const shift = wrapShift((bounds.minX + bounds.maxX) / 2, x);
  return { ...bounds, minX: bounds.minX + shift, maxX: bounds.maxX + shift };
}

export function overlap(a: Bounds, b: Bounds): Bounds {
  return {
    minX: Math.max(a.minX, b.minX),
    minY: Math.max(a.minY, b.minY),
    maxX: Math.min(a.maxX, b.maxX),
    maxY: Math.min(a.maxY, b.maxY),
  };
}

/** Columns run on past the world's edges. */
function* addressesIn({ minX, minY, maxX, maxY }: Bounds, z: number): Generator<TileAddress> {
  if (minX >= maxX || minY >= maxY) return;
  const side = WORLD_UNITS / 2 ** z;
  for (let y = Math.max(0, Math.floor(minY / side)); y < Math.min(2 ** z, maxY / side); y++)
    for (let x = Math.floor(minX / side); x < maxX / side; x++) yield { z, x, y };
}
