export type Position = { lat: number; lon: number };

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The Web Mercator world is this many units wide: 4 cm each, with room in an Int32 for the date line. */
export const WORLD_UNITS = 2 ** 30;
const MERCATOR_MAX_LAT = 85.051129;

/** Brings a longitude, or a difference of two, into ±180°. */
export function wrapLon(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

export function metresBetween(from: Position, to: Position): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return (
    2 *
    EARTH_RADIUS_M *
    Math.asin(Math.min(1, Math.sqrt(sinHalfLat ** 2 + cosines * sinHalfLon ** 2)))
  );
}

export function metresPerDegreeLon(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** For distances of a few kilometres, where the ground is flat. */
export function displace(from: Position, eastM: number, northM: number): Position {
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lon: wrapLon(from.lon + eastM / metresPerDegreeLon(from.lat)),
  };
}

/** The inverse of `displace`. */
export function eastAndNorthM(from: Position, to: Position): [number, number] {
  return [
    wrapLon(to.lon - from.lon) * metresPerDegreeLon(from.lat),
    (to.lat - from.lat) * METRES_PER_DEGREE,
  ];
}

export function worldX(lon: number): number {
  return (lon / 360 + 0.5) * WORLD_UNITS;
}

/** Grows southwards, like a screen. */
export function worldY(lat: number): number {
  const clamped =
    lat > MERCATOR_MAX_LAT ? MERCATOR_MAX_LAT : lat < -MERCATOR_MAX_LAT ? -MERCATOR_MAX_LAT : lat;
  return (0.5 - Math.atanh(Math.sin(clamped * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * WORLD_UNITS;
}

export function positionAt(x: number, y: number): Position {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / WORLD_UNITS))) / RADIANS_PER_DEGREE,
    lon: wrapLon((x / WORLD_UNITS - 0.5) * 360),
  };
}

export function metresPerWorldUnit(lat: number): number {
  return (360 * metresPerDegreeLon(lat)) / WORLD_UNITS;
}
