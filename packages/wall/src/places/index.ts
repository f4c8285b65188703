import {
  METRES_PER_DEGREE,
  metresPerDegreeLon,
  type Position,
  wrapLon,
} from "@route-receipt/workout";

import {
  CELL_DEGREES,
  cellCorner,
  cellKey,
  type ListedCity,
  type PlaceList,
  remoteness,
  unpackCell,
} from "./place-list";
import places from "./places.json" with { type: "json" };

type City = Position & {
  /** Differs between two cities of one name. */
  id: string;
  name: string;
  /** The state or province, where the list knows it. */
  region: string | null;
  /** ISO 3166 code. */
  country: string;
};

/** Further than this from every town is the open sea or a wilderness. */
const REACH_KM = 100;

const list: PlaceList = places;
const unpackedCells = new Map<string, ListedCity[]>();

function citiesIn(corner: Position): ListedCity[] {
  const key = cellKey(corner);
  let cities = unpackedCells.get(key);
  if (!cities) {
    const packed = list.cells[key];
    unpackedCells.set(key, (cities = packed ? unpackCell(corner, packed) : []));
  }
  return cities;
}

/** The city that a position belongs to, never one of its districts. */
export function cityAt({ lat, lon }: Position): City | null {
  const kmPerLat = METRES_PER_DEGREE / 1000;
  const kmPerLon = metresPerDegreeLon(lat) / 1000;
  const latReach = REACH_KM / kmPerLat;
  const lonReach = Math.min(180, REACH_KM / kmPerLon);
  const first = cellCorner({ lat: lat - latReach, lon: lon - lonReach });
  let nearest: ListedCity | null = null;
  let least = Infinity;

  for (let south = first.lat; south <= lat + latReach; south += CELL_DEGREES) {
    for (let west = first.lon; west <= lon + lonReach; west += CELL_DEGREES) {
      for (const city of citiesIn(cellCorner({ lat: south, lon: wrapLon(west) }))) {
        for (const spot of city.spots) {
          const northKm = (spot.lat - lat) * kmPerLat;
          if (northKm > REACH_KM || northKm < -REACH_KM) continue;
          const distanceKm = Math.hypot(northKm, wrapLon(spot.lon - lon) * kmPerLon);
          const score = distanceKm > REACH_KM ? Infinity : remoteness(spot, distanceKm);
          if (score < least) [nearest, least] = [city, score];
        }
      }
    }
  }
  return nearest && describe(nearest);
}

function describe({ name, region, spots: [{ lat, lon }] }: ListedCity): City {
  const [country, regionName] = list.regions[region];
  return { id: `${name}@${lat},${lon}`, name, region: regionName || null, country, lat, lon };
}
