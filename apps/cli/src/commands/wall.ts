import type { WallRoute, WallTheme } from "@route-receipt/wall";
import type { Circle, Units } from "@route-receipt/workout";
import { type Command, Option } from "commander";

import { readHistory, requireWorkouts } from "../history";
import { outOption, pathsArgument, unitsOption, zoneOption } from "../options";
import { Failure } from "../terminal";
import { veilFor } from "../veil";
import { writeImage } from "../write-image";

const FREE_VIEWS = ["line", "grid"] as const;
const THEMES = ["light", "dark"] as const satisfies WallTheme[];

type Options = {
  view: (typeof FREE_VIEWS)[number];
  theme: WallTheme;
  city?: string;
  out?: string;
  units: Units;
  zone?: Circle[];
};

/** Two cities of one name are both kept, each as a panel. */
async function routesIn(city: string, routes: WallRoute[]): Promise<WallRoute[]> {
  const { foldName, tallyCities } = await import("@route-receipt/wall");
  const nameOf = ({ cityName }: { cityName: string | null }): string => cityName ?? "Unknown";
  const inCity = routes.filter(({ workout }) => foldName(nameOf(workout)) === foldName(city));
  if (inCity.length > 0) return inCity;
  const names = new Set(tallyCities(routes).map(nameOf));
  throw new Failure(`no route is in "${city}". There are routes in: ${[...names].join(", ")}`);
}

async function wall(paths: string[], { city, out, zone, ...look }: Options): Promise<void> {
  const history = await readHistory(paths, veilFor(zone));
  requireWorkouts(history);
  const { drawPoster, pairRoutes, POSTER_SCALES, POSTER_SIZE, writeSvg } =
    await import("@route-receipt/wall");
  const visible = pairRoutes(history.workouts, history.outlines);
  if (visible.length === 0)
    throw new Failure(`none of these workouts has a route${zone ? " outside the zones" : ""}`);

  const routes = city === undefined ? visible : await routesIn(city, visible);
  const svg = writeSvg(await drawPoster(routes, { ...look, freeMark: true }), POSTER_SIZE);
  await writeImage(out ?? `wall-${look.view}.png`, svg, POSTER_SIZE.width * POSTER_SCALES.screen);
}

export function addWallCommand(program: Command): void {
  program
    .command("wall")
    .description("draw every route on one poster")
    .addArgument(pathsArgument())
    .addOption(
      new Option("--view <view>", "how to lay the routes out").choices(FREE_VIEWS).default("line"),
    )
    .option("--city <name>", "draw only this city's routes")
    .addOption(new Option("--theme <theme>", "the paper").choices(THEMES).default("light"))
    .addOption(outOption("wall-VIEW.png"))
    .addOption(unitsOption())
    .addOption(zoneOption())
    .action(wall);
}
