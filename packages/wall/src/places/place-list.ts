import type { Position } from "@route-receipt/workout";

/** A town's middle or one of its districts, and how far its streets are likely to run. */
export type Spot = Position & { radiusKm: number };

/** The first spot is the city's own middle. `region` indexes the list's regions. */
export type ListedCity = { name: string; region: number; spots: Spot[] };

/** One string for each cell of a grid, so that a lookup parses only the cells around it. */
export type PlaceList = { regions: string[][]; cells: Record<string, string | undefined> };

export const CELL_DEGREES = 2;

const RADIX = 36;
const STEPS_PER_DEGREE = 500;
const STEPS_PER_KM = 2;

/** The corner that a cell's positions are counted from. */
export function cellCorner({ lat, lon }: Position): Position {
  return {
    lat: Math.floor(lat / CELL_DEGREES) * CELL_DEGREES,
    lon: Math.floor((lon === 180 ? -180 : lon) / CELL_DEGREES) * CELL_DEGREES,
  };
}

export function cellKey(corner: Position): string {
  return `${corner.lat},${corner.lon}`;
}

export function packCell(corner: Position, cities: readonly ListedCity[]): string {
  return cities
    .map(({ name, region, spots }) => {
      const numbers = spots.flatMap(({ lat, lon, radiusKm }) => [
        Math.round(lat * STEPS_PER_DEGREE) - corner.lat * STEPS_PER_DEGREE,
        Math.round(lon * STEPS_PER_DEGREE) - corner.lon * STEPS_PER_DEGREE,
        Math.round(radiusKm * STEPS_PER_KM),
      ]);
      return [name, ...[region, ...numbers].map((number) => number.toString(RADIX))].join("|");
    })
    .join(";");
}

export function unpackCell(corner: Position, packed: string): ListedCity[] {
  return packed.split(";").map((entry) => {
    const [name, ...fields] = entry.split("|");
    const numbers = fields.map((field) => parseInt(field, RADIX));
    const spots: Spot[] = [];
    for (let i = 1; i < numbers.length; i += 3) {
      spots.push({
        lat: (numbers[i] + corner.lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
        lon: (numbers[i + 1] + corner.lon * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
        radiusKm: numbers[i + 2] / STEPS_PER_KM,
      });
    }
    return { name, region: numbers[0], spots };
  });
}

/**
 * Lower is likelier. Distance inside a place's own streets is discounted, the more so the larger
 * it is, so a city keeps its outskirts from a village next door and leaves a far town its hills.
 */
export function remoteness({ radiusKm }: Spot, distanceKm: number): number {
  return Math.min(distanceKm, radiusKm) / Math.sqrt(radiusKm) + Math.max(0, distanceKm - radiusKm);
}
