import { metresBetween, METRES_PER_DEGREE } from "@route-receipt/workout";

import { type GeoName, readGeoNames } from "./sources";
import { remoteness, type Spot } from "../../packages/wall/src/places/place-list";

export type Place = Spot &
  Pick<GeoName, "name" | "country" | "adminCode" | "population"> & {
    /** The city that this is a district of. */
    partOf: Place | null;
  };

const PEOPLE_PER_KM2 = 5000;
const METROPOLIS = 1_000_000;
const CITY_STATES = ["HK", "MO", "SG", "MC"];
/** Historical, abandoned and destroyed places. */
const GONE = ["PPLH", "PPLCH", "PPLQ", "PPLW"];
const EVERYDAY_NAMES: Record<string, string> = { "New York City": "New York" };
/** No city reaches further than this for a district. */
const MAX_REACH_DEGREES = 60_000 / METRES_PER_DEGREE;

/** How far from a city's middle this place can lie and still be a part of it. */
function reachKm(city: Place, row: GeoName): number {
  if (city.country !== row.country) return 0;
  const isCityState = CITY_STATES.includes(row.country);
  if (city.adminCode !== row.adminCode && !isCityState) return 0;

  // Seats of urban districts, in China above all, are listed with no population.
  const isListedAsPart = row.featureCode === "PPLX" || (row.population === 0 && city.radiusKm > 4);
  if (isListedAsPart || isCityState) return 5 + 2 * city.radiusKm;

  // Brooklyn is listed as a city. Only its size and position tell it from Oakland.
  const share = row.population / city.population;
  if (city.population >= METROPOLIS) return share < 0.3 ? city.radiusKm : 0;
  return share < 0.08 ? 1.5 * city.radiusKm : 0;
}

/** Largest first, with each district tied to its city. */
export function readPlaces(dataFolder: string): Place[] {
  const rows = readGeoNames(dataFolder)
    .filter((row) => !GONE.includes(row.featureCode))
    .sort((a, b) => b.population - a.population);
  const citiesByCountry = new Map<string, Place[]>();

  return rows.map((row) => {
    const [lon, lat] = row.loc.coordinates;
    const place: Place = {
      name: EVERYDAY_NAMES[row.name] ?? row.name.replace(/[|;]/g, ","),
      country: row.country,
      adminCode: row.adminCode,
      population: row.population,
      lat,
      lon,
      radiusKm: Math.max(1, Math.sqrt(row.population / (Math.PI * PEOPLE_PER_KM2))),
      partOf: null,
    };

    const cities = citiesByCountry.get(row.country) ?? [];
    let least = Infinity;
    for (const city of cities) {
      if (Math.abs(city.lat - lat) > MAX_REACH_DEGREES) continue;
      const distanceKm = metresBetween(city, place) / 1000;
      const score = distanceKm < reachKm(city, row) ? remoteness(city, distanceKm) : Infinity;
      if (score < least) [place.partOf, least] = [city, score];
    }
    if (!place.partOf) cities.push(place);
    citiesByCountry.set(row.country, cities);
    return place;
  });
}
