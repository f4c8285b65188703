import { METRES_PER_DEGREE, metresBetween, type Position, wrapLon } from "./geo";
import type { Circle } from "./privacy";

export type RouteEnds = { workoutId: string; start: Position; end: Position };
/** Where the routes of these workouts start or end. */
export type FrequentPlace = Position & { workoutIds: Set<string> };

/** A receiver takes a moment to find itself, so starts from one door scatter about this far. */
const PLACE_REACH_M = 150;
const FEWEST_WORKOUTS = 3;

export function isInsideAny(position: Position, circles: readonly Circle[]): boolean {
  return circles.some((circle) => metresBetween(position, circle) <= circle.radiusM);
}

/** Places where several workouts start or end, the busiest first. A loop counts once. */
export function frequentPlaces(routes: readonly RouteEnds[]): FrequentPlace[] {
  const placesByBand = new Map<number, FrequentPlace[]>();

  function placeAt(position: Position): FrequentPlace {
    const band = Math.floor((position.lat * METRES_PER_DEGREE) / PLACE_REACH_M);
    for (const nearBand of [band, band - 1, band + 1]) {
      const known = placesByBand
        .get(nearBand)
        ?.find((place) => metresBetween(place, position) <= PLACE_REACH_M);
      if (known) return known;
    }
    const place = { lat: position.lat, lon: position.lon, workoutIds: new Set<string>() };
    placesByBand.set(band, [...(placesByBand.get(band) ?? []), place]);
    return place;
  }

  for (const { workoutId, start, end } of routes) {
    for (const position of [start, end]) {
      const place = placeAt(position);
      if (place.workoutIds.has(workoutId)) continue;
      const { size } = place.workoutIds.add(workoutId);
      place.lat += (position.lat - place.lat) / size;
      place.lon = wrapLon(place.lon + wrapLon(position.lon - place.lon) / size);
    }
  }

  return [...placesByBand.values()]
    .flat()
    .filter(({ workoutIds }) => workoutIds.size >= FEWEST_WORKOUTS)
    .sort((a, b) => b.workoutIds.size - a.workoutIds.size);
}
