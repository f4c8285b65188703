import { existsSync } from "node:fs";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { type Viewport, type WallTheme, writeSvg } from "@route-receipt/wall";
import {
  drawCredits,
  drawScaleBar,
  inspectPack,
  loadBaseMap,
  MAP_PALETTES,
  openAtlas,
} from "@route-receipt/wall/basemap";
import { metresPerWorldUnit, worldX, worldY } from "@route-receipt/workout";

import type { Step, Verdict } from "./step";
import { rangesOfFile, WORLD_MAP_FILE } from "../maps/read-file-range";
import { pngOf } from "../png";

const OUTPUT = join(import.meta.dirname, "../../gallery/street-packs");
const SIZE = { width: 600, height: 800 };
const METRES_PER_POINT = 8;

async function drawPack(file: string, name: string, theme: WallTheme): Promise<Verdict> {
  const pack = rangesOfFile(file);
  const { schema, middle } = await inspectPack(pack);
  const scale = metresPerWorldUnit(middle.lat) / METRES_PER_POINT;
  const viewport: Viewport = { x: worldX(middle.lon), y: worldY(middle.lat), scale, ...SIZE };
  const atlas = openAtlas({ world: rangesOfFile(WORLD_MAP_FILE), packs: [pack] });
  const { ground = [], labels = [] } = (await loadBaseMap(atlas, viewport, theme)) ?? {};
  const furniture = [
    ...drawScaleBar(viewport, { theme, units: "km" }),
    ...drawCredits(SIZE, theme),
  ];

  const svg = writeSvg([...ground, ...labels, ...furniture], SIZE);
  await writeFile(join(OUTPUT, `${name}-${theme}.png`), pngOf(svg, 2));

  const { avenue, street, wood } = MAP_PALETTES[theme];
  const expected = {
    "main roads": svg.includes(`stroke="${avenue}"`),
    streets: svg.includes(`stroke="${street}"`),
    woods: svg.includes(`fill="${wood}"`),
    "place names": [...labels].length > 0,
  };
  return {
    name: `street pack ${name}, ${theme}`,
    problems: Object.entries(expected).flatMap(([what, isDrawn]) => (isDrawn ? [] : `no ${what}`)),
    note: `${schema}, drawn to gallery/street-packs`,
  };
}

/** Draws each pack in the maps folder beside the corpus. */
export const checkStreetPacks: Step = async function* (folder) {
  const maps = join(folder, "../maps");
  if (!existsSync(maps)) {
    yield { name: "street packs", problems: [], note: `not checked: there is no ${maps}` };
    return;
  }
  await mkdir(OUTPUT, { recursive: true });
  for (const file of (await readdir(maps)).filter((name) => name.endsWith(".pmtiles")))
    for (const theme of ["light", "dark"] as const)
      yield await drawPack(join(maps, file), file.replace(".pmtiles", ""), theme);
};
