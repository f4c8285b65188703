import { metresBetween, type Position } from "@route-receipt/workout";

/** A city as a geocoder gives it. */
export type CityName = { name: string; region: string | null };

export type KnownArea = Position & {
  name: string | null;
  region: string | null;
  cityId: string | null;
};

/** An answer stands for every start this near to where it was asked. */
const AREA_RADIUS_M = 2000;
/** One name this close is one city, however two geocoders spell its region. */
const NEIGHBOURING_M = 30_000;
/** The largest municipalities are about this wide. */
const SAME_REGION_M = 120_000;

/** About a kilometre, which is all that a geocoder is told of a start. */
export function roughly({ lat, lon }: Position): Position {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}

function nearestOf(
  areas: readonly KnownArea[],
  position: Position,
  reachOf: (area: KnownArea) => number,
): KnownArea | undefined {
  let nearest: KnownArea | undefined;
  let leastM = Infinity;
  for (const area of areas) {
    const distanceM = metresBetween(area, position);
    if (distanceM <= reachOf(area) && distanceM < leastM) [nearest, leastM] = [area, distanceM];
  }
  return nearest;
}

export function areaAround(areas: readonly KnownArea[], position: Position): KnownArea | undefined {
  return nearestOf(areas, position, () => AREA_RADIUS_M);
}

/** The city that has had this answer before. A namesake elsewhere is another city. */
export function cityIdFor(
  areas: readonly KnownArea[],
  position: Position,
  { name, region }: CityName,
): string | null {
  const namesakes = areas.filter((area) => area.name === name);
  const reachOf = (area: KnownArea): number =>
    area.region === region ? SAME_REGION_M : NEIGHBOURING_M;
  return nearestOf(namesakes, position, reachOf)?.cityId ?? null;
}
