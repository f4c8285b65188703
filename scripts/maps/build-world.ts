// Usage: NODE_OPTIONS=--max-old-space-size=10000 npx tsx scripts/maps/build-world.ts DATA_FOLDER OUT
import { writeFileSync } from "node:fs";

import { type Feature as TileFeature, fromGeojsonVt } from "@maplibre/vt-pbf";
import type { Feature } from "geojson";
import GeoJSONVT from "geojson-vt";

import { WORLD_UNITS, worldX, worldY } from "@route-receipt/workout";

import { openHarbours, type Rings } from "./harbours";
import { type Place, readPlaces } from "./places";
import {
  GSHHG_LEVELS,
  readCoastline,
  readInlandWater,
  readNaturalEarth,
  readRivers,
  readShorelines,
} from "./sources";
import { type EncodedTile, writePmtiles } from "./write-pmtiles";

type Address = { z: number; x: number; y: number };
type Detail = { extent: number; buffer: number; tolerance: number };
type Layer = { name: string; isArea: boolean; minZoom: number; features: Feature[] };

const MAX_ZOOM = 8;
const PLAIN: Detail = { extent: 4096, buffer: 32, tolerance: 4 };
/** Tiles of the last zoom are enlarged to street scale, so those with a town keep four times the detail. */
const FINE: Detail = { extent: 16384, buffer: 128, tolerance: 2.5 };
const TOWN_POPULATION = 30_000;
/** Before the last zoom, a tile names the largest city in each square of a grid this many across. */
const LABEL_GRID = 6;

const keyOf = ({ z, x, y }: Address): string => `${z}/${x}/${y}`;

async function readLayers(dataFolder: string): Promise<{ drawn: Layer[]; evidence: Feature[][] }> {
  const shorelines = readShorelines(dataFolder);
  const land = [...readCoastline(dataFolder), ...shorelines(GSHHG_LEVELS.antarctica)];
  const roads = (await readNaturalEarth(dataFolder, "roads")).filter(
    ({ properties }) => !/Ferry|Track/.test(properties?.type),
  );
  const urbanAreas = await readNaturalEarth(dataFolder, "urban_areas");
  return {
    drawn: [
      { name: "land", isArea: true, minZoom: 0, features: land },
      { name: "urban", isArea: true, minZoom: 5, features: urbanAreas },
      { name: "water", isArea: true, minZoom: 0, features: shorelines(GSHHG_LEVELS.lake) },
      { name: "island", isArea: true, minZoom: 4, features: shorelines(GSHHG_LEVELS.islandInLake) },
      { name: "river", isArea: false, minZoom: 5, features: readRivers(dataFolder) },
      { name: "road", isArea: false, minZoom: 6, features: roads },
    ],
    evidence: [shorelines(GSHHG_LEVELS.land), readInlandWater(dataFolder)],
  };
}

function cutterFor(features: Feature[], detail: Detail): (address: Address) => Rings {
  // geojson-vt does not simplify its own last zoom, so it is given one more than is used.
  const index = new GeoJSONVT(
    { type: "FeatureCollection", features },
    { ...detail, maxZoom: MAX_ZOOM + 1 },
  );
  return ({ z, x, y }) =>
    (index.getTile(z, x, y)?.features ?? []).flatMap((feature) =>
      feature.type === 1 ? [] : feature.geometry,
    );
}

function placesByTile(places: readonly Place[]): Map<string, Place[]> {
  const tiles = new Map<string, Place[]>();
  const takenSquares = new Set<string>();
  for (let z = 0; z <= MAX_ZOOM; z++) {
    for (const place of places) {
      const [x, y] = [worldX(place.lon), worldY(place.lat)].map(
        (at) => (at / WORLD_UNITS) * 2 ** z,
      );
      if (z < MAX_ZOOM) {
        const square = keyOf({ z, x: Math.floor(x * LABEL_GRID), y: Math.floor(y * LABEL_GRID) });
        if (place.partOf || takenSquares.has(square)) continue;
        takenSquares.add(square);
      }
      const key = keyOf({ z, x: Math.floor(x), y: Math.floor(y) });
      tiles
        .set(key, tiles.get(key) ?? [])
        .get(key)
        ?.push(place);
    }
  }
  return tiles;
}

function placeFeature(place: Place, { z, x, y }: Address, { extent }: Detail): TileFeature {
  const within = (at: number, tile: number): number =>
    Math.round(((at / WORLD_UNITS) * 2 ** z - tile) * extent);
  return {
    type: 1,
    geometry: [[within(worldX(place.lon), x), within(worldY(place.lat), y)]],
    tags: {
      name: place.name,
      population: Number(place.population.toPrecision(2)),
      ...(place.partOf && { kind: "district" }),
    },
  };
}

function* everyAddress(): Generator<Address> {
  for (let z = 0; z <= MAX_ZOOM; z++)
    for (let x = 0; x < 2 ** z; x++) for (let y = 0; y < 2 ** z; y++) yield { z, x, y };
}

async function buildWorld(dataFolder: string): Promise<Uint8Array> {
  const { drawn, evidence } = await readLayers(dataFolder);
  const places = placesByTile(readPlaces(dataFolder));
  const detailAt = (address: Address): Detail =>
    address.z === MAX_ZOOM && (places.get(keyOf(address))?.[0].population ?? 0) >= TOWN_POPULATION
      ? FINE
      : PLAIN;
  const [cutGshhgLand, cutInlandWater] = evidence.map((features) => cutterFor(features, FINE));
  const tiles: EncodedTile[] = [];

  for (const detail of [PLAIN, FINE]) {
    const cutters = drawn.map(({ features }) => cutterFor(features, detail));
    for (const address of everyAddress()) {
      if (detailAt(address) !== detail) continue;
      const layers: Record<string, { features: TileFeature[] }> = {};
      drawn.forEach(({ name, isArea, minZoom }, i) => {
        let geometry = address.z >= minZoom ? cutters[i](address) : [];
        if (name === "land" && detail === FINE)
          geometry = openHarbours(geometry, cutGshhgLand(address), cutInlandWater(address));
        geometry = geometry.filter((ring) => ring.length > (isArea ? 3 : 1));
        if (geometry.length > 0)
          layers[name] = { features: [{ type: isArea ? 3 : 2, geometry, tags: {} }] };
      });
      const named = places.get(keyOf(address));
      if (named)
        layers.place = { features: named.map((place) => placeFeature(place, address, detail)) };
      if (Object.keys(layers).length > 0)
        tiles.push({ ...address, bytes: fromGeojsonVt(layers, { version: 2, ...detail }) });
    }
  }

  return writePmtiles({
    tiles,
    bounds: [-180, -85.05, 180, 85.05],
    metadata: {
      name: "Running Route Receipt world map",
      attribution: "© OpenStreetMap contributors, GeoNames, GSHHG, Natural Earth",
      vector_layers: [...drawn.map(({ name }) => name), "place"].map((id) => ({ id, fields: {} })),
    },
  });
}

void buildWorld(process.argv[2]).then((bytes) => writeFileSync(process.argv[3], bytes));
