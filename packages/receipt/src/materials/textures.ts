import { type Random, seededRandom } from "@route-receipt/workout";

import { between, once, PAPER_WIDTH, type Sheet, tenths } from "./material";
import { type DrawingNode, node } from "../drawing";
import { rectPath } from "../printer/shapes";

/** A pattern, and the whole sheet filled with it. */
export type Layer = { def: DrawingNode; paint: DrawingNode };

function layer(def: DrawingNode, id: string, { height }: Sheet): Layer {
  return {
    def,
    paint: node("path", { d: rectPath(0, 0, PAPER_WIDTH, height), fill: `url(#${id})` }),
  };
}

type Tile = { size: number; paths: () => string[] };

/** Flecks scattered over a square, in two strengths. */
function fleckTile(size: number, count: number, fleck: (random: Random) => string): Tile {
  const paths = once(() => {
    const random = seededRandom(`flecks ${size}`);
    // One fleck to a cell, because a clump would show where the tile repeats.
    const scatter = (flecks: number): string => {
      const across = Math.round(Math.sqrt(flecks));
      const place = (cell: number): number => tenths(((cell + random()) * size) / across - 1);
      const fleckIn = (cell: number): string =>
        `M${place(cell % across)} ${place(Math.floor(cell / across))}${fleck(random)}`;
      return Array.from({ length: across ** 2 }, (_, cell) => fleckIn(cell)).join("");
    };
    return [scatter(count / 4), scatter(count)];
  });
  return { size, paths };
}

const speck = (smallest: number, largest: number) => (random: Random) => {
  const [across, down] = [0, 0].map(() => tenths(between(random, smallest, largest) / 2));
  return `l${across} ${down} ${-across} ${down} ${-across} ${-down}z`;
};

// The sides share no factor, so that tiles laid over one another never repeat together.
export const TILES = {
  pores: fleckTile(53, 640, speck(0.7, 1.7)),
  pits: fleckTile(127, 560, speck(1, 2.8)),
  fibres: fleckTile(71, 560, (random) => {
    const [dx, dy] = [between(random, -1.6, 1.6), between(random, 0.8, 2.4)].map(tenths);
    return `l${dx} ${dy}h1.2l${-dx} ${-dy}z`;
  }),
};

export function flecks(
  sheet: Sheet,
  id: string,
  tile: Tile,
  colour: string,
  opacity: number,
): Layer {
  const [strong, faint] = tile.paths();
  const size = { width: tile.size, height: tile.size };
  const def = node("pattern", { id, ...size, patternUnits: "userSpaceOnUse" }, [
    node("path", { d: strong, fill: colour, fillOpacity: opacity }),
    node("path", { d: faint, fill: colour, fillOpacity: opacity / 2 }),
  ]);
  return layer(def, id, sheet);
}

/** Where along a gradient, from 0 to 1, and how opaque. */
type Stop = [offset: number, opacity: number, colour?: string];

function stopNodes(stops: readonly Stop[], colour: string): DrawingNode[] {
  return stops.map(([offset, opacity, stopColor = colour]) =>
    node("stop", {
      offset: Math.round(offset * 1e4) / 1e4,
      stopColor,
      stopOpacity: Math.round(opacity * 1e3) / 1e3,
    }),
  );
}

/** A gradient over the whole sheet. `slant` tilts one that runs down it. */
export function wash(
  sheet: Sheet,
  id: string,
  direction: "across" | "down",
  colour: string,
  stops: readonly Stop[],
  slant = 0,
): Layer {
  const [x2, y2] =
    direction === "across" ? [PAPER_WIDTH, 0] : [Math.round(slant * sheet.height), sheet.height];
  const line = { x1: 0, y1: 0, x2, y2 };
  return layer(
    node(
      "linearGradient",
      { id, gradientUnits: "userSpaceOnUse", ...line },
      stopNodes(stops, colour),
    ),
    id,
    sheet,
  );
}

/** A round gradient, painted only as far as it reaches. */
export function spot(
  id: string,
  at: { x: number; y: number; radius: number },
  colour: string,
  stops: readonly Stop[],
): Layer {
  const [cx, cy, r] = [at.x, at.y, at.radius].map(Math.round);
  return {
    def: node(
      "radialGradient",
      { id, gradientUnits: "userSpaceOnUse", cx, cy, r },
      stopNodes(stops, colour),
    ),
    paint: node("path", { d: rectPath(cx - r, cy - r, 2 * r, 2 * r), fill: `url(#${id})` }),
  };
}

/** Stops that wander between clear and `strongest`, mostly near clear. */
export function wanderingStops(random: Random, count: number, strongest: number): Stop[] {
  return Array.from({ length: count }, (_, i) => [
    (i + random() * 0.8) / count,
    random() ** 2 * strongest,
  ]);
}

/** Streaks of paper colour: weak heating elements down the sheet, and slips of the feed across it. */
export function headWear({ height, random }: Sheet, paper: string, strength = 1): DrawingNode[] {
  const column = (): string =>
    rectPath(Math.round(between(random, 48, PAPER_WIDTH - 48)), 0, 1, height);
  const row = (): string => rectPath(0, Math.round(random() * height), PAPER_WIDTH, 1);
  const streaks = (streak: () => string, count: number, opacity: number): DrawingNode =>
    node("path", {
      d: Array.from({ length: Math.ceil(count) }, streak).join(""),
      fill: paper,
      fillOpacity: opacity * strength,
    });
  return [
    streaks(column, between(random, 0.5, 2), 0.45),
    streaks(column, 30, 0.07),
    streaks(row, height / 14, 0.04),
  ];
}

/** The roll's curl, and the faint dents left by handling. */
export function lighting(sheet: Sheet, shadow: string, strength = 1): Layer[] {
  const { random, height } = sheet;
  const shade = (stops: Stop[]): Stop[] => stops.map(([at, opacity]) => [at, opacity * strength]);
  const dents = [between(random, 0.2, 0.42), between(random, 0.58, 0.82)].flatMap((at): Stop[] => {
    const reach = Math.min(0.07, between(random, 50, 130) / height);
    return [
      [at - reach, 0.006],
      [at, between(random, 0.03, 0.06)],
      [at + 2.5 / height, 0],
      [at + reach, 0.018],
    ];
  });
  const curl = Math.min(0.12, 110 / height);
  return [
    wash(
      sheet,
      "bow",
      "across",
      shadow,
      shade([
        [0, 0.06],
        [0.05, 0.022],
        [between(random, 0.3, 0.6), 0],
        [0.93, 0.03],
        [1, 0.085],
      ]),
    ),
    wash(
      sheet,
      "curl",
      "down",
      shadow,
      shade([[0, 0.09], [curl / 3, 0.03], [curl, 0], ...dents, [1 - curl, 0.01], [1, 0.1]]),
      between(random, -0.05, 0.05),
    ),
  ];
}
