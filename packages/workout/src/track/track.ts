import type { Position } from "../geo";

/** Route points as columns of equal length. No line joins one segment to the next. */
export type Track = {
  /** NaN where the source gave no time. */
  timeMs: Float64Array;
  lat: Float64Array;
  lon: Float64Array;
  /** NaN where unknown. */
  altM: Float32Array;
  /** NaN where unknown. */
  accuracyM: Float32Array;
  /** The index of each segment's first point, ascending from 0. */
  segmentStarts: number[];
};

export type RoutePoint = Position & {
  timeMs: number;
  altM?: number | null;
  accuracyM?: number | null;
};

/** Points `from` up to, but not including, `to`. */
export type Span = { from: number; to: number };

/** A span that either opens a segment or carries on the one before it. */
export type Piece = Span & { opensSegment: boolean };

const COLUMNS = ["timeMs", "lat", "lon", "altM", "accuracyM"] as const;

export function allocateTrack(pointCount: number): Track {
  return {
    timeMs: new Float64Array(pointCount),
    lat: new Float64Array(pointCount),
    lon: new Float64Array(pointCount),
    altM: new Float32Array(pointCount).fill(NaN),
    accuracyM: new Float32Array(pointCount).fill(NaN),
    segmentStarts: [],
  };
}

export function trackFromSegments(segments: readonly (readonly RoutePoint[])[]): Track {
  const track = allocateTrack(segments.reduce((count, segment) => count + segment.length, 0));
  let index = 0;
  for (const segment of segments) {
    if (segment.length > 0) track.segmentStarts.push(index);
    for (const point of segment) {
      track.timeMs[index] = point.timeMs;
      track.lat[index] = point.lat;
      track.lon[index] = point.lon;
      track.altM[index] = point.altM ?? NaN;
      track.accuracyM[index++] = point.accuracyM ?? NaN;
    }
  }
  return track;
}

export function positionOf(track: Track, index: number): Position {
  return { lat: track.lat[index], lon: track.lon[index] };
}

export function spansFrom(starts: ArrayLike<number>, pointCount: number): Span[] {
  return Array.from(starts, (from, index) => ({ from, to: starts[index + 1] ?? pointCount }));
}

export function segmentsOf(track: Track): Span[] {
  return spansFrom(track.segmentStarts, track.lat.length);
}

export function pointsIn(track: Track, { from, to }: Span): RoutePoint[] {
  const known = (value: number): number | null => (Number.isNaN(value) ? null : value);
  return Array.from({ length: to - from }, (_, offset) => ({
    ...positionOf(track, from + offset),
    timeMs: track.timeMs[from + offset],
    altM: known(track.altM[from + offset]),
    accuracyM: known(track.accuracyM[from + offset]),
  }));
}

export function spliceTrack(track: Track, pieces: readonly Piece[]): Track {
  const spliced = allocateTrack(pieces.reduce((count, { from, to }) => count + to - from, 0));
  let index = 0;
  for (const { from, to, opensSegment } of pieces) {
    if (opensSegment) spliced.segmentStarts.push(index);
    for (const column of COLUMNS) spliced[column].set(track[column].subarray(from, to), index);
    index += to - from;
  }
  return spliced;
}

/** Cuts a track at the times when its workout was paused, and leaves out the points taken meanwhile. */
export function withoutPauses(
  track: Track,
  pauses: readonly { startMs: number; endMs: number }[],
): Track {
  const { timeMs } = track;
  const ordered = [...pauses].sort((a, b) => a.startMs - b.startMs);
  const pieces: Piece[] = [];
  let next = 0;
  for (const segment of segmentsOf(track)) {
    let from = segment.from;
    for (let i = from; i < segment.to; i++) {
      for (; next < ordered.length && timeMs[i] > ordered[next].startMs; next++) {
        if (i > from) pieces.push({ from, to: i, opensSegment: true });
        while (i < segment.to && timeMs[i] < ordered[next].endMs) i++;
        from = i;
      }
    }
    if (segment.to > from) pieces.push({ from, to: segment.to, opensSegment: true });
  }
  return spliceTrack(track, pieces);
}
