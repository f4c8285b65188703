import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";

import { PbfWriter } from "pbf";
import { Compression, type Entry, TileType, zxyToTileId } from "pmtiles";

export type EncodedTile = { z: number; x: number; y: number; bytes: Uint8Array };

type Contents = {
  tiles: readonly EncodedTile[];
  metadata: object;
  bounds: readonly [west: number, south: number, east: number, north: number];
  tileType?: TileType;
};

const HEADER_BYTES = 127;
/** Small, so that reading one tile never unpacks much of the directory. */
const ENTRIES_PER_LEAF = 1024;

const squeeze = (bytes: Uint8Array | string): Buffer => gzipSync(bytes, { level: 9 });

function writeDirectory(entries: readonly Entry[]): Buffer {
  const pbf = new PbfWriter();
  pbf.writeVarint(entries.length);
  entries.forEach(({ tileId }, i) => pbf.writeVarint(tileId - (entries[i - 1]?.tileId ?? 0)));
  entries.forEach(({ runLength }) => pbf.writeVarint(runLength));
  entries.forEach(({ length }) => pbf.writeVarint(length));
  entries.forEach(({ offset }, i) => {
    const followsOn = i > 0 && offset === entries[i - 1].offset + entries[i - 1].length;
    pbf.writeVarint(followsOn ? 0 : offset + 1);
  });
  return squeeze(pbf.finish());
}

/** Identical tiles are stored once, and a run of them takes one entry. */
function storeTiles(tiles: readonly EncodedTile[]): { entries: Entry[]; blobs: Buffer[] } {
  const inOrder = tiles
    .map(({ z, x, y, bytes }) => ({ tileId: zxyToTileId(z, x, y), bytes }))
    .sort((a, b) => a.tileId - b.tileId);
  const stored = new Map<string, { offset: number; length: number }>();
  const entries: Entry[] = [];
  const blobs: Buffer[] = [];
  let end = 0;

  for (const { tileId, bytes } of inOrder) {
    const digest = createHash("sha1").update(bytes).digest("hex");
    let range = stored.get(digest);
    if (!range) {
      const blob = squeeze(bytes);
      stored.set(digest, (range = { offset: end, length: blob.length }));
      blobs.push(blob);
      end += blob.length;
    }
    const last = entries.at(-1);
    if (last?.offset === range.offset && last.tileId + last.runLength === tileId) last.runLength++;
    else entries.push({ tileId, ...range, runLength: 1 });
  }
  return { entries, blobs };
}

/** Version 3 of the format. The pmtiles package only reads. */
export function writePmtiles({
  tiles,
  metadata,
  bounds,
  tileType = TileType.Mvt,
}: Contents): Uint8Array {
  const { entries, blobs } = storeTiles(tiles);
  const root: Entry[] = [];
  const leaves: Buffer[] = [];
  for (let first = 0, offset = 0; first < entries.length; first += ENTRIES_PER_LEAF) {
    const leaf = writeDirectory(entries.slice(first, first + ENTRIES_PER_LEAF));
    root.push({ tileId: entries[first].tileId, offset, length: leaf.length, runLength: 0 });
    leaves.push(leaf);
    offset += leaf.length;
  }
  const sections = [
    writeDirectory(root),
    squeeze(JSON.stringify(metadata)),
    Buffer.concat(leaves),
    Buffer.concat(blobs),
  ];

  const header = Buffer.alloc(HEADER_BYTES);
  header.write("PMTiles\x03");
  let end = HEADER_BYTES;
  const ranges = sections.flatMap(({ length }) => [(end += length) - length, length]);
  [...ranges, tiles.length, entries.length, blobs.length].forEach((count, i) =>
    header.writeBigUInt64LE(BigInt(count), 8 + 8 * i),
  );
  const zooms = [...new Set(tiles.map(({ z }) => z))];
  const isClustered = 1;
  header.set([isClustered, Compression.Gzip, Compression.Gzip, tileType], 96);
  header.set([Math.min(...zooms), Math.max(...zooms)], 100);
  bounds.forEach((degrees, i) => header.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * i));

  return new Uint8Array(Buffer.concat([header, ...sections]));
}
