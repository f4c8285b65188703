import { printClock, printNumber } from "@route-receipt/workout";

import { type Atlas, MAP_CREDITS } from "./basemap";
import type { Size } from "./camera";
import { lettering, letteringWidth } from "./drawing/lettering";
import { type Drawing, type Mark, rectPath } from "./drawing/marks";
import { clusterRoutes } from "./layout/clusters";
import { composeSheet, wholeSheet } from "./layout/sheet";
import { type Look, WALL_PALETTES, type WallView } from "./look";
import { totalsOfRoutes, typesOf, type WallRoute, yearsOf } from "./routes";
import { DEFAULT_GRID, type GridOptions } from "./views/grid";
import { drawGridSheet } from "./views/grid-sheet";
import { heatCeiling } from "./views/heat-scale";
import { drawHeatKey, drawTypeKey, HEAT_KEY_SIZE } from "./views/keys";
import { frameRound } from "./views/panels";
import { drawSheet } from "./views/sheet";
import { printRoundDistance, wallWording, type WallWording, withCount } from "./wording";

/** In points. */
export const POSTER_SIZE: Size = { width: 600, height: 800 };

/** Pixels to a point. `print` is 12 by 16 inches at 300 dots to the inch. */
export const POSTER_SCALES = { screen: 3, print: 6 } as const;

export type PosterOptions = Look & {
  view: WallView;
  freeMark: boolean;
  /** Left out or blank, it is the city's name. */
  title?: string;
  grid?: GridOptions;
  /** For the Map view; without it, line art stands in. */
  atlas?: Atlas | null;
};

const MARGIN = 36;
const PICTURE = { x: MARGIN, y: MARGIN, width: POSTER_SIZE.width - 2 * MARGIN, height: 594 };
const RIGHT = POSTER_SIZE.width - MARGIN;
const TOPS = { title: 648, rule: 703, figures: 714, colophon: 764 } as const;
const TITLE_HEIGHT = { min: 24, max: 48 } as const;

/**
 * Everything is framed, counted and named from the routes given, so masked routes make a poster
 * that knows nothing of what was hidden. It has no scale bar and marks no start. There must be a route.
 */
export async function drawPoster(
  routes: readonly WallRoute[],
  options: PosterOptions,
): Promise<Drawing> {
  const { view, picture, key } = await drawView(routes, options);
  return [
    { d: rectPath({ x: 0, y: 0, ...POSTER_SIZE }), fill: WALL_PALETTES[options.theme].paper },
    { x: PICTURE.x, y: PICTURE.y, marks: picture },
    { marks: drawTitle(routes, options) },
    { marks: drawFigures(routes, options) },
    { x: RIGHT, y: TOPS.figures, marks: key },
    { marks: drawColophon({ ...options, view }) },
  ];
}

export function posterTitle(
  routes: readonly WallRoute[],
  wording: WallWording = wallWording,
): string {
  const clusters = clusterRoutes(routes);
  return clusters.length > 1
    ? withCount(wording.places, clusters.length)
    : (clusters[0]?.cityName ?? wording.title);
}

async function drawView(
  routes: readonly WallRoute[],
  options: PosterOptions,
): Promise<{ view: WallView; picture: Drawing; key: Mark[] }> {
  const { view: asked, theme, grid = DEFAULT_GRID } = options;
  if (asked === "grid")
    return { view: asked, picture: drawGridSheet(routes, PICTURE, grid, options), key: [] };

  const sheet = composeSheet(routes, PICTURE);
  const { view, drawing } = await drawSheet(sheet, wholeSheet(sheet), { ...options, view: asked });
  const picture: Mark[] = [{ marks: drawing }];
  if (sheet.panels.length === 1) picture.push(frameRound({ ...PICTURE, x: 0, y: 0 }, theme));
  const key: Mark[] = [];
  if (view === "heat")
    key.push({ x: -HEAT_KEY_SIZE.width, marks: drawHeatKey(heatCeiling(sheet), options) });
  if (view === "map") key.push(...drawTypeKey(typesOf(routes), options));
  return { view, picture, key };
}

function* drawTitle(
  routes: readonly WallRoute[],
  { title, theme, wording }: PosterOptions,
): Drawing {
  const { ink, faint } = WALL_PALETTES[theme];
  const years = yearsOf(routes);
  const span = [...new Set([years[years.length - 1], years[0]])].join("–");
  const spanHeight = TITLE_HEIGHT.min;
  // Letters of any height stand on one line when their tops are raised by this share of it.
  const topFor = (height: number): number => TOPS.title + 0.8 * (TITLE_HEIGHT.max - height);
  yield lettering(span, faint, {
    x: RIGHT,
    y: topFor(spanHeight),
    height: spanHeight,
    align: "right",
  });

  const text = (title?.trim() || posterTitle(routes, wording)).toUpperCase();
  const maxWidth = PICTURE.width - letteringWidth(span, spanHeight) - 20;
  const fitting = Math.floor(maxWidth / letteringWidth(text, 1));
  const height = Math.max(TITLE_HEIGHT.min, Math.min(TITLE_HEIGHT.max, fitting));
  yield lettering(text, ink, { x: MARGIN, y: topFor(height), height, maxWidth });
  yield { d: `M${MARGIN} ${TOPS.rule}H${RIGHT}`, stroke: ink, strokeWidth: 0.8, dash: [3, 3.48] };
}

function* drawFigures(
  routes: readonly WallRoute[],
  { theme, units, wording = wallWording }: PosterOptions,
): Drawing {
  const { ink, faint } = WALL_PALETTES[theme];
  const { count, distanceM, activeSeconds } = totalsOfRoutes(routes);
  const longestM = routes.reduce((most, { workout }) => Math.max(most, workout.distanceM ?? 0), 0);
  const hours = activeSeconds / 3600;
  const figures = [
    [wording.labels.routes, printNumber(count)],
    [wording.labels.distance, printRoundDistance(distanceM, units)],
    [wording.labels.time, hours < 10 ? printClock(activeSeconds) : `${printNumber(hours)} h`],
    ...(count > 1 ? [[wording.labels.longest, printRoundDistance(longestM, units)]] : []),
  ];
  let x = MARGIN;
  for (const [label, value] of figures) {
    yield lettering(label.toUpperCase(), faint, { x, y: TOPS.figures, height: 12 });
    yield lettering(value, ink, { x, y: TOPS.figures + 14, height: 18 });
    x += 24 + Math.max(letteringWidth(label, 12), letteringWidth(value, 18));
  }
}

function* drawColophon({ view, theme, freeMark, wording = wallWording }: PosterOptions): Drawing {
  const { faint } = WALL_PALETTES[theme];
  const setting = { y: TOPS.colophon, height: 10 };
  const maker = wording.brand.toUpperCase();
  yield lettering(freeMark ? `${maker} · ${wording.freeMark}` : maker, faint, {
    ...setting,
    x: MARGIN,
  });
  if (view === "map") yield lettering(MAP_CREDITS, faint, { ...setting, x: RIGHT, align: "right" });
}
