import type { City, District } from "./cities/city";
import { between, crossing, type Point, readPlot, stepFrom } from "./plane";

export type Way = {
  kind: "path" | "street" | "sideStreet" | "bridge";
  points: Point[];
  /** The height of a bridge between its two ends. */
  deckM?: number;
};

/** No district is wider than this. */
const DISTRICT_REACH_M = 6000;

/** Parallel streets, cut to an outline. */
function streetsAcross(outline: Point[], bearing: number, gapM: number): Way[] {
  const streets: Way[] = [];
  for (
    let rightM = gapM / 4 - gapM * Math.ceil(DISTRICT_REACH_M / gapM);
    rightM < DISTRICT_REACH_M;
    rightM += gapM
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
  return blockM.flatMap((gapM, turns) => streetsAcross(corners, bearing + 90 * turns, gapM));
}

export function waysOf(city: City): Way[] {
  return [
    ...Object.values(city.paths).map((plot): Way => ({
      kind: "path",
      points: readPlot(city, plot),
    })),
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
