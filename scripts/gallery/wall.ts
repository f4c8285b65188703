import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { sampleHistory } from "@route-receipt/sample-history";
import {
  drawPoster,
  POSTER_SIZE,
  type PosterOptions,
  WALL_VIEWS,
  type WallRoute,
  writeSvg,
} from "@route-receipt/wall";
import { openAtlas } from "@route-receipt/wall/basemap";
import {
  metresPerDegreeLon,
  type Position,
  positionOf,
  type WorkoutDraft,
} from "@route-receipt/workout";

import { rangesOfFile, WORLD_MAP_FILE } from "../maps/read-file-range";
import { pngOf } from "../png";
import { draftsOf, inHomeCity, wallOf } from "../wall-routes";

const NOW_MS = Date.parse("2026-12-31T20:00:00Z");
const COUNTS = [1, 30, 3000];
const PIXELS_PER_POINT = 2;
const PARIS = { lat: 48.8566, lon: 2.3522 };

const history = (count: number) =>
  draftsOf(sampleHistory({ nowMs: NOW_MS, utcOffsetMinutes: -480, count, everySeconds: 4 }));

export async function draw(folder: string): Promise<void> {
  const atlas = openAtlas({ world: rangesOfFile(WORLD_MAP_FILE) });
  async function write(
    name: string,
    routes: WallRoute[],
    { view, theme }: Pick<PosterOptions, "view" | "theme">,
  ) {
    const poster = await drawPoster(routes, { view, theme, units: "km", freeMark: false, atlas });
    const png = pngOf(writeSvg(poster, POSTER_SIZE), PIXELS_PER_POINT);
    await writeFile(join(folder, `${view}-${name}-${theme}.png`), png);
  }

  const all = wallOf(history(4600));
  const home = inHomeCity(all);
  const inland = wallOf(movedTo(PARIS, history(60)));
  for (const theme of ["light", "dark"] as const) {
    for (const view of WALL_VIEWS) {
      for (const count of COUNTS) await write(`${count}`, home.slice(0, count), { view, theme });
      await write("all-cities", all.slice(0, 1000), { view, theme });
    }
    await write("inland", inHomeCity(inland), { view: "map", theme });
  }
}

/** The sample's cities are all by the sea, so its routes are carried inland, keeping their shapes. */
function* movedTo(centre: Position, drafts: Iterable<WorkoutDraft>): Iterable<WorkoutDraft> {
  let home: Position | undefined;
  for (const draft of drafts) {
    const { track } = draft;
    if (!track) continue;
    const from = (home ??= positionOf(track, 0));
    const stretch = metresPerDegreeLon(from.lat) / metresPerDegreeLon(centre.lat);
    const lat = track.lat.map((value) => centre.lat + value - from.lat);
    const lon = track.lon.map((value) => centre.lon + (value - from.lon) * stretch);
    yield { ...draft, track: { ...track, lat, lon } };
  }
}
