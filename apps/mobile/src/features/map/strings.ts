export const mapStrings = {
  title: "Street maps",
  add: "Load a street pack",
  empty: "No street packs",
  about:
    "The built-in map has coasts, water and place names. For streets and parks, load a .pmtiles file of your area in the Protomaps or Shortbread schema. It stays on this device and works offline.",
  preview: "Map of {{name}}",
  details: "{{schema}} · {{width}} × {{height}} · {{megabytes}} MB",
  schemas: { world: "World map", protomaps: "Protomaps", shortbread: "Shortbread" },
  unreadable: "This pack can no longer be read. Remove it and load it again.",
  remove: "Remove",
  removeNamed: "Remove {{name}}",
  confirmRemove: "Remove {{name}}?",
  removeHint: "Your routes stay, and so does the file that you loaded it from.",
  refused: "That file wasn't loaded",
  faults: {
    notPmtiles: "It isn't a PMTiles map. Pick a file that ends in .pmtiles.",
    version: "It uses another version of PMTiles. Convert it to version 3 and try again.",
    raster: "It holds pictures, not vector tiles. Pick a Protomaps or Shortbread vector map.",
    encoding:
      "Its tiles are packed in a way that can't be read here. They must be MVT, gzipped or plain.",
    schema:
      "Its layers aren't those of Protomaps (version 4) or Shortbread, the two schemas that can be drawn.",
    noStreets:
      "It stops before the zoom where streets begin. Pick one that goes to zoom 12 or beyond.",
    damaged: "It is damaged or cut short. Download it again, then load the new copy.",
  },
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  follow: "Follow my position",
  fit: "Show everything",
} as const;
