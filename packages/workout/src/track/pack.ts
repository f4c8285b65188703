import type { Outline } from "./outline";
import { allocateTrack, type Track } from "./track";

// Both formats are little-endian, as every supported device is. docs/storage.md describes them.

const FORMAT = 1;

/** Each column is stored in whole steps, as 16-bit differences from the point before. */
const STEPS_PER_UNIT = { timeMs: 0.1, lat: 1e6, lon: 1e6, altM: 10 } as const;
const COLUMNS = Object.keys(STEPS_PER_UNIT) as (keyof typeof STEPS_PER_UNIT)[];
/** In place of a difference: the value is the next one in the list of leaps. */
const LEAP = -32768;
const UNKNOWN = -32767;

type Section = Float64Array | Float32Array | Int32Array | Int16Array | Uint8ClampedArray;
type SectionType<Kind extends Section> = {
  new (buffer: ArrayBufferLike, offset: number, length: number): Kind;
  BYTES_PER_ELEMENT: number;
};

/** Sections must come widest first, so that each is aligned. */
function joinSections(sections: Section[]): Uint8Array {
  const bytes = new Uint8Array(sections.reduce((size, { byteLength }) => size + byteLength, 0));
  let offset = 0;
  for (const { buffer, byteOffset, byteLength } of sections) {
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += byteLength;
  }
  return bytes;
}

/** Hands out views, not copies. A blob that is cut short throws a RangeError. */
function sectionReader(
  blob: Uint8Array,
): <Kind extends Section>(type: SectionType<Kind>, length: number) => Kind {
  const { buffer } = blob.byteLength === blob.buffer.byteLength ? blob : new Uint8Array(blob);
  let offset = 0;
  return (type, length) => {
    const section = new type(buffer, offset, length);
    offset += section.byteLength;
    return section;
  };
}

function expectFormat(format: number): void {
  if (format !== FORMAT) throw new RangeError(`Unknown route format ${format}`);
}

function toDifferences(
  values: Float64Array | Float32Array,
  stepsPerUnit: number,
  leaps: number[],
): Int16Array {
  const count = values.length;
  const differences = new Int16Array(count);
  let previous = 0;
  for (let i = 0; i < count; i++) {
    const difference = values[i] * stepsPerUnit - previous;
    if (difference > -32766 && difference < 32766) {
      // Rounds without a call: adding the offset makes truncation a floor.
      previous += differences[i] = ((difference + 32768.5) | 0) - 32768;
    } else if (Number.isNaN(difference)) differences[i] = UNKNOWN;
    else {
      differences[i] = LEAP;
      leaps.push((previous = Math.round(values[i] * stepsPerUnit)));
    }
  }
  return differences;
}

export function packTrack(track: Track): Uint8Array {
  const leaps: number[] = [];
  const columns = COLUMNS.map((column) =>
    toDifferences(track[column], STEPS_PER_UNIT[column], leaps),
  );
  return joinSections([
    Int32Array.of(FORMAT, track.lat.length, track.segmentStarts.length, leaps.length),
    new Float64Array(leaps),
    new Int32Array(track.segmentStarts),
    ...columns,
    new Uint8ClampedArray(track.accuracyM),
  ]);
}

export function unpackTrack(blob: Uint8Array): Track {
  const read = sectionReader(blob);
  const [format, pointCount, segmentCount, leapCount] = read(Int32Array, 4);
  expectFormat(format);
  const leaps = read(Float64Array, leapCount);
  const segmentStarts = Array.from(read(Int32Array, segmentCount));
  const columns = COLUMNS.map(() => read(Int16Array, pointCount));
  const accuraciesM = read(Uint8ClampedArray, pointCount);

  const track = { ...allocateTrack(pointCount), segmentStarts };
  let nextLeap = 0;
  COLUMNS.forEach((column, order) => {
    const differences = columns[order],
      values = track[column],
      stepsPerUnit = STEPS_PER_UNIT[column];
    let steps = 0;
    for (let i = 0; i < pointCount; i++) {
      const difference = differences[i];
      if (difference === UNKNOWN) continue;
      steps = difference === LEAP ? leaps[nextLeap++] : steps + difference;
      values[i] = steps / stepsPerUnit;
    }
  });
  for (let i = 0; i < pointCount; i++) if (accuraciesM[i] > 0) track.accuracyM[i] = accuraciesM[i];
  return track;
}

export function packOutline({ xy, altM, segmentStarts, bounds, masked }: Outline): Uint8Array {
  const { minX, minY, maxX, maxY } = bounds;
  const header = Int32Array.of(
    FORMAT,
    altM.length,
    segmentStarts.length,
    Number(masked),
    minX,
    minY,
    maxX,
    maxY,
  );
  return joinSections([header, segmentStarts, xy, altM]);
}

export function unpackOutline(blob: Uint8Array): Outline {
  const read = sectionReader(blob);
  const header = read(Int32Array, 8);
  expectFormat(header[0]);
  return {
    masked: header[3] === 1,
    bounds: { minX: header[4], minY: header[5], maxX: header[6], maxY: header[7] },
    segmentStarts: read(Int32Array, header[2]),
    xy: read(Int32Array, header[1] * 2),
    altM: read(Float32Array, header[1]),
  };
}
