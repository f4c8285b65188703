export const AREA_LAYERS = [
  "land",
  "urban",
  "wood",
  "park",
  "sand",
  "water",
  "island",
  "building",
] as const;
export const LINE_LAYERS = [
  "stream",
  "river",
  "path",
  "rail",
  "street",
  "avenue",
  "highway",
  "roughRoad",
] as const;

/** What every schema is boiled down to. */
export type Layer = (typeof AREA_LAYERS)[number] | (typeof LINE_LAYERS)[number];
export type PlaceKind = "town" | "district";
export type SchemaId = "world" | "protomaps" | "shortbread";

/** Each layer's `kind` values, separated by spaces. "*" takes whatever the others leave. */
type Sorting = Partial<Record<Layer, string>>;

export type Schema = {
  id: SchemaId;
  /** Layer names that together tell this schema from the others. */
  signature: readonly string[];
  /** What a tile shows where it has no shapes. */
  backdrop: "land" | "water";
  /** Further out than this, the bundled map is the better picture. */
  fromZoom: number;
  layers: Record<string, Sorting | undefined>;
  places: { layer: string; kinds: Record<string, PlaceKind | undefined> };
};

const GREENS: Sorting = {
  wood: "wood forest scrub heath nature_reserve wetland",
  park: "park garden grass grassland meadow pitch playground golf_course cemetery recreation_ground village_green dog_park zoo allotments",
  sand: "beach sand",
};

const SCHEMAS: readonly Schema[] = [
  {
    id: "world",
    signature: ["land", "urban", "river", "place"],
    backdrop: "water",
    fromZoom: 0,
    layers: {
      land: { land: "*" },
      urban: { urban: "*" },
      water: { water: "*" },
      island: { island: "*" },
      river: { river: "*" },
      road: { roughRoad: "*" },
    },
    places: { layer: "place", kinds: { "": "town", district: "district" } },
  },
  {
    id: "protomaps",
    // Older versions have the same layers with other fields, and no landcover.
    signature: ["earth", "landcover", "roads", "places"],
    backdrop: "water",
    fromZoom: 9,
    layers: {
      earth: { land: "*" },
      landuse: GREENS,
      water: { water: "*", river: "river canal", stream: "stream" },
      buildings: { building: "building" },
      roads: {
        highway: "highway",
        avenue: "major_road",
        street: "minor_road",
        path: "path",
        rail: "rail",
      },
    },
    places: {
      layer: "places",
      kinds: { locality: "town", macrohood: "district", neighbourhood: "district" },
    },
  },
  {
    id: "shortbread",
    signature: ["streets", "place_labels"],
    backdrop: "land",
    fromZoom: 9,
    layers: {
      land: GREENS,
      ocean: { water: "*" },
      water_polygons: { water: "water river reservoir basin dock canal" },
      water_lines: { river: "river canal", stream: "stream" },
      buildings: { building: "*" },
      streets: {
        highway: "motorway trunk",
        avenue: "primary secondary tertiary",
        street: "residential unclassified living_street pedestrian service busway",
        path: "footway path cycleway track steps bridleway",
        rail: "rail light_rail narrow_gauge",
      },
    },
    places: {
      layer: "place_labels",
      kinds: {
        capital: "town",
        state_capital: "town",
        city: "town",
        town: "town",
        village: "town",
        hamlet: "district",
        suburb: "district",
        quarter: "district",
        neighbourhood: "district",
      },
    },
  },
];

export function schemaWith(layerNames: readonly string[]): Schema | undefined {
  return SCHEMAS.find(({ signature }) => signature.every((name) => layerNames.includes(name)));
}

/** Gives the layer, among `allowed`, of each kind of feature. */
export function sorterFor(
  sorting: Sorting,
  allowed: readonly Layer[],
): (kind: string) => Layer | undefined {
  const layers = new Map<string, Layer>(
    allowed.flatMap(
      (layer) => sorting[layer]?.split(" ").map((kind) => [kind, layer] as const) ?? [],
    ),
  );
  return (kind) => layers.get(kind) ?? layers.get("*");
}
