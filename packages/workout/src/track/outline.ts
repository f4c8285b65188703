import {
  METRES_PER_DEGREE,
  metresPerDegreeLon,
  metresPerWorldUnit,
  worldX,
  worldY,
  wrapLon,
} from "../geo";
import { segmentsOf, type Span, spansFrom, type Track } from "./track";

export type Bounds = { minX: number; minY: number; maxX: number; maxY: number };

/** A route ready to draw: simplified, and projected once to Web Mercator world units. */
export type Outline = {
  /** x0, y0, x1, y1… A route that crosses the date line runs on past the world's edge. */
  xy: Int32Array;
  /** One for each vertex; NaN where unknown. */
  altM: Float32Array;
  /** The index of each segment's first vertex. */
  segmentStarts: Int32Array;
  bounds: Bounds;
  /** A privacy zone cut something away, so the ends must not be marked as start and finish. */
  masked: boolean;
};

const TOLERANCE_M = 2;
const MIN_SPACING_M = 12;
/** Straight roads keep a vertex this often, for the elevation profile. */
const MAX_EDGE_M = 200;

/** The track must have a point. Each segment's vertices depend on that segment alone. */
export function outlineOf(track: Track, masked = false): Outline {
  const xy: number[] = [];
  const altM: number[] = [];
  const segmentStarts: number[] = [];
  const bounds: Bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  let lon = track.lon[0];

  for (const segment of segmentsOf(track)) {
    const indexes = spacedIndexes(track, segment);
    const xs = new Int32Array(indexes.length);
    const ys = new Int32Array(indexes.length);
    for (let i = 0; i < indexes.length; i++) {
      const next = track.lon[indexes[i]];
      lon = next - lon > 180 || lon - next > 180 ? lon + wrapLon(next - lon) : next;
      xs[i] = worldX(lon);
      ys[i] = worldY(track.lat[indexes[i]]);
    }

    segmentStarts.push(altM.length);
    for (const i of tellingVertices(xs, ys, 1 / metresPerWorldUnit(track.lat[segment.from]))) {
      const x = xs[i],
        y = ys[i];
      xy.push(x, y);
      altM.push(track.altM[indexes[i]]);
      if (x < bounds.minX) bounds.minX = x;
      if (x > bounds.maxX) bounds.maxX = x;
      if (y < bounds.minY) bounds.minY = y;
      if (y > bounds.maxY) bounds.maxY = y;
    }
  }
  return {
    xy: new Int32Array(xy),
    altM: new Float32Array(altM),
    segmentStarts: new Int32Array(segmentStarts),
    bounds,
    masked,
  };
}

export function outlineSegments(outline: Outline): Span[] {
  return spansFrom(outline.segmentStarts, outline.altM.length);
}

/** A cheap first thinning, so that only a fraction of the points is projected. */
function spacedIndexes({ lat: lats, lon: lons }: Track, { from, to }: Span): number[] {
  const latGap = MIN_SPACING_M / METRES_PER_DEGREE;
  const lonGap = MIN_SPACING_M / metresPerDegreeLon(lats[from]);
  const indexes: number[] = [];
  let south = Infinity,
    north = 0,
    west = 0,
    east = 0;
  for (let i = from; i < to - 1; i++) {
    const lat = lats[i],
      lon = lons[i];
    if (lat > south && lat < north && lon > west && lon < east) continue;
    indexes.push(i);
    south = lat - latGap;
    north = lat + latGap;
    west = lon - lonGap;
    east = lon + lonGap;
  }
  indexes.push(to - 1);
  return indexes;
}

/** Douglas–Peucker, on windows of at most MAX_EDGE_M, which also keeps it linear. */
function tellingVertices(xs: Int32Array, ys: Int32Array, unitsPerMetre: number): number[] {
  const toleranceSquared = (TOLERANCE_M * unitsPerMetre) ** 2;
  const kept = [0];

  function keepBetween(first: number, last: number): void {
    const x = xs[first],
      y = ys[first],
      edgeX = xs[last] - x,
      edgeY = ys[last] - y;
    const edgeSquared = edgeX * edgeX + edgeY * edgeY;
    let farthest = -1;
    let farthestSquared = toleranceSquared;
    for (let i = first + 1; i < last; i++) {
      const dx = xs[i] - x,
        dy = ys[i] - y;
      const along = dx * edgeX + dy * edgeY;
      const share = along <= 0 ? 0 : along >= edgeSquared ? 1 : along / edgeSquared;
      const offX = dx - share * edgeX,
        offY = dy - share * edgeY;
      const offSquared = offX * offX + offY * offY;
      if (offSquared > farthestSquared) {
        farthest = i;
        farthestSquared = offSquared;
      }
    }
    if (farthest < 0) kept.push(last);
    else {
      keepBetween(first, farthest);
      keepBetween(farthest, last);
    }
  }

  const windowSize = Math.floor(MAX_EDGE_M / MIN_SPACING_M);
  for (let first = 0; first < xs.length - 1; first += windowSize)
    keepBetween(first, Math.min(first + windowSize, xs.length - 1));
  return kept;
}
