import { type Bounds, WORLD_UNITS, worldX, worldY } from "@route-receipt/workout";
import { gunzipSync } from "fflate";
import {
  Compression,
  type Header,
  PMTiles,
  readVarint,
  ResolvedValueCache,
  TileType,
} from "pmtiles";

import { type Schema, schemaWith } from "./schemas";
import { decodeTile, type MapTile, type TileAddress } from "./tile";

/** Reads part of a file, and gives fewer bytes than asked at its end. A file is never read whole. */
export type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

export type Archive = {
  schema: Schema;
  /** One that crosses the date line runs on past the world's edge. */
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  /** Null where the archive has no tile. Rejects if the tile is damaged. */
  readTile: (address: TileAddress) => Promise<MapTile | null>;
};

type PackFault =
  "notPmtiles" | "version" | "raster" | "encoding" | "schema" | "noStreets" | "damaged";

export class PackError extends Error {
  constructor(
    readonly fault: PackFault,
    options?: ErrorOptions,
  ) {
    super(`The map file cannot be used: ${fault}`, options);
  }
}

const MAGIC = "PMTiles";
const VERSION = 3;
const RASTERS = [TileType.Png, TileType.Jpeg, TileType.Webp, TileType.Avif];
const CACHED_DIRECTORIES = 32;
/** No real tile or directory comes near this. A damaged length could ask for gigabytes. */
const MAX_BLOCK_BYTES = 16 * 2 ** 20;

function bufferOf({ buffer, byteOffset, byteLength }: Uint8Array): ArrayBuffer {
  return buffer.slice(byteOffset, byteOffset + byteLength) as ArrayBuffer;
}

/** A phone has no DecompressionStream, which is what the reader would use. */
async function unpack(block: ArrayBuffer, compression: Compression): Promise<ArrayBuffer> {
  if (compression === Compression.None) return block;
  if (compression !== Compression.Gzip) throw new PackError("encoding");
  const statedBytes = new DataView(block).getUint32(block.byteLength - 4, true);
  if (statedBytes > MAX_BLOCK_BYTES) throw new PackError("damaged");
  return bufferOf(gunzipSync(new Uint8Array(block), { out: new Uint8Array(statedBytes) }));
}

/** The reader makes as many entries as a directory claims to hold, so the claim is checked first. */
async function unpackDirectory(block: ArrayBuffer, compression: Compression): Promise<ArrayBuffer> {
  const directory = await unpack(block, compression);
  const entryCount = readVarint({ buf: new Uint8Array(directory), pos: 0 });
  if (entryCount > directory.byteLength) throw new PackError("damaged");
  return directory;
}

function readerOver(read: ReadRange): PMTiles {
  async function getBytes(offset: number, length: number): Promise<{ data: ArrayBuffer }> {
    if (length > MAX_BLOCK_BYTES) throw new PackError("damaged");
    return { data: bufferOf(await read(offset, length)) };
  }
  // Unlike the default cache, this one does not remember a failed read.
  const cache = new ResolvedValueCache(CACHED_DIRECTORIES, true, unpackDirectory);
  return new PMTiles({ getBytes, getKey: () => "archive" }, cache, unpack);
}

function boundsOf({ minLon, minLat, maxLon, maxLat }: Header): Bounds {
  return {
    minX: worldX(minLon),
    maxX: worldX(maxLon) + (maxLon < minLon ? WORLD_UNITS : 0),
    minY: worldY(maxLat),
    maxY: worldY(minLat),
  };
}

export async function openArchive(read: ReadRange): Promise<Archive> {
  const opening = await read(0, MAGIC.length + 1);
  if (String.fromCharCode(...opening.subarray(0, MAGIC.length)) !== MAGIC)
    throw new PackError("notPmtiles");
  if (opening[MAGIC.length] !== VERSION) throw new PackError("version");

  const reader = readerOver(read);
  const header = await reader.getHeader();
  if (RASTERS.includes(header.tileType)) throw new PackError("raster");
  if (header.tileType !== TileType.Mvt) throw new PackError("encoding");
  // Tiles are the bulk of a file, so a download that broke off lacks the last of them.
  const lastByte = await read(header.tileDataOffset + (header.tileDataLength ?? 0) - 1, 1);
  if (lastByte.length === 0) throw new PackError("damaged");

  const metadata = (await reader.getMetadata()) as { vector_layers?: { id: string }[] };
  const schema = schemaWith(metadata.vector_layers?.map(({ id }) => id) ?? []);
  if (!schema) throw new PackError("schema");

  return {
    schema,
    bounds: boundsOf(header),
    minZoom: header.minZoom,
    maxZoom: header.maxZoom,
    async readTile(address) {
      const response = await reader.getZxy(address.z, address.x, address.y);
      return response ? decodeTile(response.data, address, schema) : null;
    },
  };
}
