import { VectorTile, type VectorTileFeature, type VectorTileLayer } from "@mapbox/vector-tile";
import { type Bounds, WORLD_UNITS } from "@route-receipt/workout";
import { PbfReader } from "pbf";

import type { Point } from "../camera";
import {
  AREA_LAYERS,
  type Layer,
  LINE_LAYERS,
  type PlaceKind,
  type Schema,
  sorterFor,
} from "./schemas";

export type TileAddress = { z: number; x: number; y: number };

/** A line, or one ring of an area, in world units. An area's holes follow its outer ring. */
export type Shape = Bounds & { xy: Int32Array; isHole: boolean };

export type MapPlace = Point & { name: string; kind: PlaceKind; population: number };

export type MapTile = {
  bounds: Bounds;
  /** The step of the tile's own grid, in world units. */
  grain: number;
  shapes: Partial<Record<Layer, Shape[]>>;
  /** The outlines of areas, without the edges that cutting them into tiles has added. */
  shores: Partial<Record<Layer, Shape[]>>;
  places: MapPlace[];
};

const [POINT, LINE, AREA] = [1, 2, 3];
const SHORED_LAYERS: readonly Layer[] = ["land", "water", "island"];

function tileBounds({ z, x, y }: TileAddress): Bounds {
  const side = WORLD_UNITS / 2 ** z;
  return { minX: x * side, minY: y * side, maxX: (x + 1) * side, maxY: (y + 1) * side };
}

export function decodeTile(bytes: ArrayBuffer, address: TileAddress, schema: Schema): MapTile {
  const bounds = tileBounds(address);
  const tile: MapTile = { bounds, grain: 0, shapes: {}, shores: {}, places: [] };

  for (const [name, source] of Object.entries(new VectorTile(new PbfReader(bytes)).layers)) {
    tile.grain = (bounds.maxX - bounds.minX) / source.extent;
    if (name === schema.places.layer) addPlaces(tile, source, schema);

    const sorting = schema.layers[name];
    if (!sorting) continue;
    const areaLayerOf = sorterFor(sorting, AREA_LAYERS);
    const lineLayerOf = sorterFor(sorting, LINE_LAYERS);
    for (let i = 0; i < source.length; i++) {
      const feature = source.feature(i);
      if (feature.type !== AREA && feature.type !== LINE) continue;
      const layer = (feature.type === AREA ? areaLayerOf : lineLayerOf)(kindOf(feature));
      if (!layer || feature.properties.tunnel || feature.properties.is_tunnel) continue;
      const shapes = (tile.shapes[layer] ??= []);
      for (const points of feature.loadGeometry()) {
        const shape = shapeOf(points, tile, feature.type === AREA);
        shapes.push(shape);
        if (!SHORED_LAYERS.includes(layer)) continue;
        const shores = (tile.shores[layer] ??= []);
        for (const run of uncutRuns(points, source.extent))
          shores.push(run === points ? shape : shapeOf(run, tile, false));
      }
    }
  }
  return tile;
}

function kindOf({ properties }: VectorTileFeature): string {
  return String(properties.kind ?? "");
}

/** A cut is an edge that runs straight along the tile's side, on or beyond it. */
function uncutRuns(ring: Point[], extent: number): Point[][] {
  const runs: Point[][] = [];
  let first = 0;
  for (let i = 1; i < ring.length; i++) {
    const { x, y } = ring[i];
    const isCut =
      (x === ring[i - 1].x && (x <= 0 || x >= extent)) ||
      (y === ring[i - 1].y && (y <= 0 || y >= extent));
    if (!isCut) continue;
    runs.push(ring.slice(first, i));
    first = i;
  }
  return first === 0 ? [ring] : [...runs, ring.slice(first)].filter((run) => run.length > 1);
}

function shapeOf(points: readonly Point[], { bounds, grain }: MapTile, isRing: boolean): Shape {
  const xy = new Int32Array(2 * points.length);
  let minX = Infinity,
    minY = Infinity,
    maxX = -Infinity,
    maxY = -Infinity,
    area = 0;
  for (let i = 0, last = points[0]; i < points.length; last = points[i++]) {
    const point = points[i];
    const x = (xy[2 * i] = bounds.minX + point.x * grain);
    const y = (xy[2 * i + 1] = bounds.minY + point.y * grain);
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
    area += last.x * point.y - point.x * last.y;
  }
  return { xy, minX, minY, maxX, maxY, isHole: isRing && area < 0 };
}

function addPlaces(
  { places, bounds, grain }: MapTile,
  source: VectorTileLayer,
  schema: Schema,
): void {
  for (let i = 0; i < source.length; i++) {
    const feature = source.feature(i);
    const { properties } = feature;
    const kind = schema.places.kinds[kindOf(feature)];
    const name = properties["name:en"] || properties.name_en || properties.name;
    if (feature.type !== POINT || !kind || !name) continue;

    const [[{ x, y }]] = feature.loadGeometry();
    places.push({
      name: String(name),
      kind,
      population: Number(properties.population) || 0,
      x: bounds.minX + x * grain,
      y: bounds.minY + y * grain,
    });
  }
}
