import {
  displace,
  METRES_PER_DEGREE,
  metresPerDegreeLon,
  metresPerWorldUnit,
  type Position,
  WORLD_UNITS,
  worldX,
  worldY,
  wrapLon,
} from "./geo";
import { seededRandom } from "./random";
import { type Bounds, type Outline, outlineOf } from "./track/outline";
import { type Piece, segmentsOf, spliceTrack, type Track } from "./track/track";

export const ZONE_RADIUS_M = { min: 100, max: 1000 } as const;

export type Circle = Position & { radiusM: number };
export type PrivacyZone = Circle & { id: string; label: string };

/** The circles that are really hidden. Only `veilOver` makes one, so a bare zone cannot be used by mistake. */
export type Veil = { readonly circles: readonly Circle[] };

export const NO_VEIL: Veil = { circles: [] };

const VEIL_SCALE = 1.5;
/** A share of the radius. The top stays under VEIL_SCALE - 1, so the whole zone is always covered. */
const VEIL_SHIFT = { min: 0.2, max: 0.45 } as const;

/** Cut ends trace the hidden circle, so that circle is larger than the zone and off its centre. */
export function veilOver(zones: readonly Circle[], secret: string): Veil {
  return {
    circles: zones.map((zone) => {
      // The shift holds still while a zone is nudged or resized. One drawn anew could be averaged
      // away, and one that grew with the radius could be followed back to the centre.
      const sizeClassM =
        ZONE_RADIUS_M.min * 2 ** Math.floor(Math.log2(zone.radiusM / ZONE_RADIUS_M.min));
      const random = seededRandom(
        `${secret} ${zone.lat.toFixed(2)} ${zone.lon.toFixed(2)} ${sizeClassM}`,
      );
      const bearing = random() * 2 * Math.PI;
      const shiftM = sizeClassM * (VEIL_SHIFT.min + random() * (VEIL_SHIFT.max - VEIL_SHIFT.min));
      return {
        ...displace(zone, Math.sin(bearing) * shiftM, Math.cos(bearing) * shiftM),
        radiusM: zone.radiusM * VEIL_SCALE,
      };
    }),
  };
}

/** False means that nothing within these bounds is hidden, and the track need not be read. */
export function mayHide({ circles }: Veil, bounds: Bounds): boolean {
  return circles.some(({ lat, lon, radiusM }) => {
    // An outline's bounds can miss its track's by the simplifier's spacing.
    const reach = (radiusM + 50) / metresPerWorldUnit(lat);
    const middleX = (bounds.minX + bounds.maxX) / 2;
    const x = worldX(lon) + WORLD_UNITS * Math.round((middleX - worldX(lon)) / WORLD_UNITS);
    const y = worldY(lat);
    return (
      x + reach >= bounds.minX &&
      x - reach <= bounds.maxX &&
      y + reach >= bounds.minY &&
      y - reach <= bounds.maxY
    );
  });
}

/** Flags each point whose step from the point before touches the circle. */
function flagStepsInto({ lat, lon, radiusM }: Circle, track: Track, cuts: Uint8Array): void {
  const { lat: lats, lon: lons } = track;
  const lonScale = metresPerDegreeLon(lat);
  let lastX = 0,
    lastY = 0;
  for (let i = 0; i < lats.length; i++) {
    const lonGap = lons[i] - lon;
    const x = (lonGap > 180 || lonGap < -180 ? wrapLon(lonGap) : lonGap) * lonScale;
    const y = (lats[i] - lat) * METRES_PER_DEGREE;
    const isToOneSide =
      (x > radiusM && lastX > radiusM) ||
      (x < -radiusM && lastX < -radiusM) ||
      (y > radiusM && lastY > radiusM) ||
      (y < -radiusM && lastY < -radiusM);
    if (!isToOneSide) {
      const dx = x - lastX,
        dy = y - lastY;
      const share = Math.max(0, Math.min(1, -(lastX * dx + lastY * dy) / (dx * dx + dy * dy || 1)));
      if (Math.hypot(lastX + share * dx, lastY + share * dy) <= radiusM) cuts[i] = 1;
    }
    lastX = x;
    lastY = y;
  }
}

/**
 * The one mask for everything shared. It drops every step that touches the veil, whole, so nothing
 * left depends on a hidden point. Returns the same track if it is untouched, and null if none is left.
 */
export function maskTrack(track: Track, { circles }: Veil): Track | null {
  const cuts = new Uint8Array(track.lat.length);
  for (const circle of circles) flagStepsInto(circle, track, cuts);
  for (const start of track.segmentStarts) cuts[start] = 0;
  if (!cuts.includes(1)) return track;

  const pieces: Piece[] = [];
  for (const segment of segmentsOf(track)) {
    for (let from = segment.from, to; from < segment.to; from = to) {
      const cut = cuts.indexOf(1, from + 1);
      to = cut < 0 ? segment.to : Math.min(cut, segment.to);
      if (to - from > 1) pieces.push({ from, to, opensSegment: true });
    }
  }
  return pieces.length > 0 ? spliceTrack(track, pieces) : null;
}

/** Masks first and simplifies after, so that the drawing is the same whatever was hidden. */
export function visibleOutline(track: Track, veil: Veil): Outline | null {
  const visible = maskTrack(track, veil);
  return visible && outlineOf(visible, visible !== track);
}
