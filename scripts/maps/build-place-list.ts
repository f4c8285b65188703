// Usage: npx tsx scripts/maps/build-place-list.ts DATA_FOLDER (see docs/maps.md)
import { writeFileSync } from "node:fs";

import { geoBounds } from "d3-geo";

import type { Position } from "@route-receipt/workout";

import { type Place, readPlaces } from "./places";
import { readNaturalEarth } from "./sources";
import {
  cellCorner,
  cellKey,
  type ListedCity,
  packCell,
  type PlaceList,
} from "../../packages/wall/src/places/place-list";

const OUTPUT = "packages/wall/src/places/places.json";

/** Natural Earth's copy of the GeoNames region codes has errors, so a region must also hold the place. */
async function readRegionNames(dataFolder: string): Promise<(place: Place) => string> {
  const unpadded = (field: string | null): string => (field ?? "").replaceAll("\0", "").trim();
  const regions = (await readNaturalEarth(dataFolder, "admin_1_states_provinces_lakes")).map(
    (feature) => ({
      code: unpadded(feature.properties?.gn_a1_code),
      name: unpadded(feature.properties?.name),
      bounds: geoBounds(feature),
    }),
  );

  return ({ country, adminCode, lat, lon }) => {
    const placeCode = `${country}.${adminCode}`;
    const region = regions.find(({ code, bounds: [[west, south], [east, north]] }) => {
      if (code !== placeCode || lat < south || lat > north) return false;
      return west < east ? lon >= west && lon <= east : lon >= west || lon <= east;
    });
    return region?.name ?? "";
  };
}

async function buildPlaceList(dataFolder: string): Promise<PlaceList> {
  const regionNameOf = await readRegionNames(dataFolder);
  const regionIndexes = new Map<string, number>();
  const cells = new Map<string, { corner: Position; cities: Map<Place, ListedCity> }>();

  function regionOf(place: Place): number {
    const key = `${place.country}|${regionNameOf(place)}`;
    const index = regionIndexes.get(key) ?? regionIndexes.size;
    regionIndexes.set(key, index);
    return index;
  }

  for (const place of readPlaces(dataFolder)) {
    const corner = cellCorner(place);
    const cell = cells.get(cellKey(corner)) ?? { corner, cities: new Map<Place, ListedCity>() };
    cells.set(cellKey(corner), cell);

    const city = place.partOf ?? place;
    const listed = cell.cities.get(city) ?? {
      name: city.name,
      region: regionOf(city),
      spots: [city],
    };
    cell.cities.set(city, listed);
    if (place.partOf) listed.spots.push(place);
  }

  return {
    regions: [...regionIndexes.keys()].map((key) => key.split("|")),
    cells: Object.fromEntries(
      [...cells].map(([key, { corner, cities }]) => [key, packCell(corner, [...cities.values()])]),
    ),
  };
}

void buildPlaceList(process.argv[2]).then((list) => writeFileSync(OUTPUT, JSON.stringify(list)));
