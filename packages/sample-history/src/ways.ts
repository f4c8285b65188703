import { type Random, seededRandom } from "@route-receipt/workout";

import type { City, District } from "./cities/city";
import { between, crossing, gapM, type Point, readPlot, stepFrom } from "./plane";

export type Way = {
  kind: "path" | "street" | "sideStreet" | "bridge";
  points: Point[];
  /** The height of a bridge between its two ends. */
  deckM?: number;
};

/** No district is wider than this. */
const DISTRICT_REACH_M = 6000;
const SHORTEST_BEND_M = 130;
/** One figure for each halving of the plotted steps. */
const SWAYS = { path: [0.06], trail: [0.16, 0.26] };

/** Parallel streets, cut to an outline. */
function streetsAcross(outline: Point[], bearing: number, spacingM: number): Way[] {
  const streets: Way[] = [];
  for (
    let rightM = spacingM / 4 - spacingM * Math.ceil(DISTRICT_REACH_M / spacingM);
    rightM < DISTRICT_REACH_M;
    rightM += spacingM
  ) {
    const from = stepFrom(outline[0], bearing, -DISTRICT_REACH_M, rightM);
    const to = stepFrom(outline[0], bearing, DISTRICT_REACH_M, rightM);
    const ends = outline
      .flatMap(
        (corner, i) => crossing(from, to, corner, outline[(i + 1) % outline.length])?.[0] ?? [],
      )
      .sort((a, b) => a - b)
      .map((share) => between(from, to, share));
    for (let i = 1; i < ends.length; i += 2)
      streets.push({ kind: "sideStreet", points: [ends[i - 1], ends[i]] });
  }
  return streets;
}

function gridOf(city: City, { bearing, blockM, outline }: District): Way[] {
  const corners = readPlot(city, outline);
  return blockM.flatMap((spacingM, turns) =>
    streetsAcross(corners, bearing + 90 * turns, spacingM),
  );
}

/** Puts a point on the curve between each two, pushed to one side by up to a share of their gap. */
function meandered(points: Point[], sway: number, random: Random): Point[] {
  return points.flatMap((from, index) => {
    const to = points[index + 1];
    if (!to || gapM(from, to) < SHORTEST_BEND_M) return [from];
    const outer = between(points[index - 1] ?? from, points[index + 2] ?? to, 0.5);
    const { x, y } = between(between(from, to, 0.5), outer, -1 / 8);
    const push = sway * (2 * random() - 1);
    return [from, { x: x + push * (to.y - from.y), y: y - push * (to.x - from.x) }];
  });
}

function curvesOf(city: City, plots: City["paths"], sways: number[]): Way[] {
  return Object.entries(plots).map(([name, plot]) => {
    const random = seededRandom(name);
    const points = sways.reduce(
      (line, sway) => meandered(line, sway, random),
      readPlot(city, plot),
    );
    return { kind: "path", points };
  });
}

export function waysOf(city: City): Way[] {
  return [
    ...curvesOf(city, city.paths, SWAYS.path),
    ...curvesOf(city, city.trails, SWAYS.trail),
    ...Object.values(city.streets).map((plot): Way => ({
      kind: "street",
      points: readPlot(city, plot),
    })),
    ...Object.values(city.bridges).map(({ deckM, plot }): Way => ({
      kind: "bridge",
      points: readPlot(city, plot),
      deckM,
    })),
    ...Object.values(city.districts).flatMap((district) => gridOf(city, district)),
  ];
}
