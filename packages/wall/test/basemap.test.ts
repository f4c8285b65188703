import { Resvg } from "@resvg/resvg-js";
import {
  metresPerWorldUnit,
  type Position,
  WORLD_UNITS,
  worldX,
  worldY,
} from "@route-receipt/workout";
import fc from "fast-check";
import { TileType } from "pmtiles";
import { describe, expect, it } from "vitest";

import { PACK_ZOOM, rangesOfBytes, tinyPack } from "./tiny-pack";
import { rangesOfFile, WORLD_MAP_FILE } from "../../../scripts/maps/read-file-range";
import {
  type Atlas,
  inspectPack,
  loadBaseMap,
  MAP_PALETTES,
  openAtlas,
  PackError,
  type ReadRange,
} from "../src/basemap";
import { measureScaleBar } from "../src/basemap/furniture";
import { placeLabels } from "../src/basemap/labels";
import type { Viewport } from "../src/camera";
import { writeSvg } from "../src/drawing/svg";

const DENVER = { lat: 39.74, lon: -104.99 };
const COLOURS = MAP_PALETTES.light;
const world = rangesOfFile(WORLD_MAP_FILE);
const unreadable: ReadRange = () => Promise.reject(new Error("No such file"));

function viewportOn({ lat, lon }: Position, widthKm: number): Viewport {
  const scale = (400 * metresPerWorldUnit(lat)) / (widthKm * 1000);
  return { x: worldX(lon), y: worldY(lat), scale, width: 400, height: 400 };
}

/** Paints the ground, and gives its colour at a point. */
async function paint(atlas: Atlas, viewport: Viewport) {
  const { ground } = (await loadBaseMap(atlas, viewport, "light"))!;
  const { pixels } = new Resvg(writeSvg(ground, viewport), {
    font: { loadSystemFonts: false },
  }).render();
  return (x: number, y: number) => {
    const at = 4 * (y * viewport.width + x);
    return `#${pixels.toString("hex", at, at + 3).toUpperCase()}`;
  };
}

async function labelsIn(atlas: Atlas, viewport: Viewport) {
  return placeLabels(await atlas.spreadsIn(viewport), viewport);
}

describe("the bundled map", () => {
  const atlas = openAtlas({ world });

  it.each([
    ["Tromsøya", 69.665, 18.94, "land"],
    ["the sound at Tromsø", 69.66, 18.87, "water"],
    ["Singapore", 1.36, 103.86, "land"],
    ["the Singapore Strait", 1.24, 103.92, "water"],
    ["Sydney Harbour", -33.856, 151.235, "water"],
    ["Lake Geneva", 46.45, 6.55, "water"],
    ["Taveuni, west of the date line", -16.87, 179.98, "land"],
    ["Taveuni, east of it", -16.8, -179.93, "land"],
    ["the mid-Atlantic", 30, -40, "water"],
  ] as const)("shows %s", async (_, lat, lon, ground) => {
    const colourAt = await paint(atlas, viewportOn({ lat, lon }, 2));
    expect(colourAt(200, 200)).toBe(COLOURS[ground]);
  });

  it("has no seam at the date line, and is the same from either side", async () => {
    const viewport = viewportOn({ lat: -16.85, lon: 180 }, 2);
    for (const x of [0, WORLD_UNITS]) {
      const colourAt = await paint(atlas, { ...viewport, x });
      expect([198, 199, 200, 201].map((column) => colourAt(column, 200))).toEqual(
        Array(4).fill(COLOURS.land),
      );
    }
  });

  it("reads a small part of the file for a city", async () => {
    let bytesRead = 0;
    const counted: ReadRange = (offset, length) => ((bytesRead += length), world(offset, length));
    await loadBaseMap(
      openAtlas({ world: counted }),
      viewportOn({ lat: 40.7, lon: -74 }, 15),
      "dark",
    );
    expect(bytesRead).toBeLessThan(300_000);
  });

  it("names the city from afar, and its districts only close up", async () => {
    const berlin = { lat: 52.52, lon: 13.4 };
    const far = await labelsIn(atlas, viewportOn(berlin, 300));
    const near = await labelsIn(atlas, viewportOn(berlin, 12));
    expect(far[0].text).toBe("Berlin");
    expect(far.map(({ place }) => place.kind)).not.toContain("district");
    expect(near.map(({ text }) => text)).toContain("KREUZBERG");
  });

  it("keeps labels apart and inside the picture", async () => {
    const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    await fc.assert(
      fc.asyncProperty(between(47, 52), between(4, 14), between(5, 11), async (lat, lon, power) => {
        const labels = await labelsIn(atlas, viewportOn({ lat, lon }, 2 ** power));
        expect(labels.length).toBeGreaterThan(0);
        for (const [index, a] of labels.entries()) {
          expect(Math.min(a.x, a.y, 400 - a.x - a.width, 400 - a.y - a.height)).toBeGreaterThan(0);
          for (const b of labels.slice(0, index)) {
            const gapX = Math.max(a.x - b.x - b.width, b.x - a.x - a.width);
            const gapY = Math.max(a.y - b.y - b.height, b.y - a.y - a.height);
            expect(Math.max(gapX, gapY)).toBeGreaterThan(0);
          }
        }
      }),
      { numRuns: 20 },
    );
  });

  it("keeps labels out of what is painted beyond the screen", async () => {
    const viewport = { ...viewportOn({ lat: 52.52, lon: 13.4 }, 12), overscan: 80 };
    const labels = await labelsIn(atlas, viewport);
    const edges = labels.flatMap(({ x, y, width, height }) => [x, y, x + width, y + height]);
    expect(labels.length).toBeGreaterThan(1);
    expect(edges.filter((edge) => edge < 80 || edge > 320)).toEqual([]);
  });

  it("gives nothing while it cannot be read, and recovers", async () => {
    let read = unreadable;
    const flaky = openAtlas({ world: (offset, length) => read(offset, length) });
    expect(await loadBaseMap(flaky, viewportOn(DENVER, 10), "light")).toBeNull();
    read = world;
    expect(await loadBaseMap(flaky, viewportOn(DENVER, 10), "light")).not.toBeNull();
  });
});

describe.each(["protomaps", "shortbread"] as const)("a %s pack", (schema) => {
  const pack = rangesOfBytes(tinyPack(DENVER, { schema }));

  /** The pack's one tile, enlarged past its zoom to fill the picture `times` over. */
  async function viewportOnPack(times: number): Promise<Viewport> {
    const { middle } = await inspectPack(pack);
    return { ...viewportOn(middle, 1), scale: (400 * times * 2 ** PACK_ZOOM) / WORLD_UNITS };
  }

  it("is recognised", async () => {
    const facts = await inspectPack(pack);
    expect(facts.schema).toBe(schema);
    expect(facts.widthM).toBeCloseTo(7500, -2);
  });

  it.each([
    ["over the bundled map", world],
    ["alone, if the bundled map cannot be read", unreadable],
  ])("is drawn %s", async (_, under) => {
    const atlas = openAtlas({ world: under, packs: [pack] });
    const viewport = await viewportOnPack(1.6);
    const colourAt = await paint(atlas, viewport);
    expect([10, 200, 390].map((x) => colourAt(x, 300))).toEqual([
      COLOURS.water,
      COLOURS.land,
      COLOURS.park,
    ]);
    expect(colourAt(200, 40)).not.toBe(COLOURS.land);
    expect((await labelsIn(atlas, viewport)).map(({ text }) => text)).toEqual(["Tinyton"]);
  });

  it("is enlarged past its last zoom", async () => {
    const atlas = openAtlas({ world, packs: [pack] });
    const viewport = await viewportOnPack(64);
    const shoreX = viewport.x - WORLD_UNITS / 2 ** PACK_ZOOM / 4;
    const colourAt = await paint(atlas, { ...viewport, x: shoreX });
    expect([colourAt(150, 200), colourAt(250, 200)]).toEqual([COLOURS.water, COLOURS.land]);
  });

  it("changes nothing elsewhere", async () => {
    const viewport = viewportOn({ lat: 38.7, lon: -9.14 }, 10);
    const svgOf = async (packs: ReadRange[]) =>
      writeSvg(
        (await loadBaseMap(openAtlas({ world, packs }), viewport, "dark"))!.ground,
        viewport,
      );
    expect(await svgOf([pack, unreadable])).toBe(await svgOf([]));
  });
});

describe("a file that is no street pack", () => {
  const good = tinyPack(DENVER);
  const changed = (at: number, value: number) => good.map((byte, i) => (i === at ? value : byte));

  it.each([
    ["notPmtiles", "is empty", new Uint8Array()],
    ["notPmtiles", "is a GPX file", new TextEncoder().encode('<?xml version="1.0"?><gpx/>')],
    ["version", "is of a later version", changed(7, 4)],
    ["raster", "holds pictures", tinyPack(DENVER, { tileType: TileType.Png })],
    ["encoding", "is packed with Brotli", changed(98, 3)],
    ["schema", "has other layers", tinyPack(DENVER, { schema: "openMapTiles" })],
    ["noStreets", "stops at zoom 6", tinyPack(DENVER, { zoom: 6 })],
    ["damaged", "is cut short", good.subarray(0, -1)],
    ["damaged", "is a header alone", good.subarray(0, 60)],
    ["damaged", "states a huge tile", changed(good.length - 1, 0x7f)],
  ])("is refused as %s if it %s", async (fault, _, bytes) => {
    await expect(inspectPack(rangesOfBytes(bytes))).rejects.toMatchObject({ fault });
  });

  it("is refused or drawn, whichever byte is wrong", async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(good.length - 1), fc.nat(255), async (at, value) => {
        const pack = rangesOfBytes(changed(at, value));
        const refusal = await inspectPack(pack).then(
          () => null,
          (error) => error,
        );
        if (refusal) return void expect(refusal).toBeInstanceOf(PackError);
        const map = await loadBaseMap(
          openAtlas({ world, packs: [pack] }),
          viewportOn(DENVER, 5),
          "light",
        );
        expect(writeSvg([...map!.ground, ...map!.labels], viewportOn(DENVER, 5))).not.toContain(
          "NaN",
        );
      }),
      { numRuns: 300 },
    );
  });
});

describe("the scale bar", () => {
  it.each([
    [0, 15, "km", "2 km", 2000],
    [69.65, 15, "km", "2 km", 2000],
    [40, 1, "km", "200 m", 200],
    [40, 15, "mi", "2 mi", 3218.688],
    [40, 1, "mi", "500 ft", 152.4],
  ] as const)(
    "at latitude %d, in a view of %d km, in %s, is %s",
    (lat, widthKm, units, caption, metres) => {
      const bar = measureScaleBar(viewportOn({ lat, lon: 0 }, widthKm), units);
      expect(bar.caption).toBe(caption);
      expect(bar.width).toBeCloseTo((400 * metres) / (widthKm * 1000));
    },
  );
});
