import { groupBy, metresBetween, type Position, positionAt } from "@route-receipt/workout";

import type { WallRoute } from "../routes";

/** Routes that share a picture: a city, or routes of no known city that lie together. */
export type Cluster = { cityId: string | null; cityName: string | null; routes: WallRoute[] };

const SAME_PLACE_M = 40_000;

/** The busiest first. */
export function clusterRoutes(routes: readonly WallRoute[]): Cluster[] {
  return Array.from(groupBy(routes, ({ workout }) => workout.cityId))
    .flatMap(([cityId, inCity]) =>
      (cityId === null ? gatherByStart(inCity) : [inCity]).map((together) => ({
        cityId,
        cityName: together[0].workout.cityName,
        routes: together,
      })),
    )
    .sort((a, b) => b.routes.length - a.routes.length);
}

function gatherByStart(routes: readonly WallRoute[]): WallRoute[][] {
  const gatherings: { centre: Position; routes: WallRoute[] }[] = [];
  for (const route of routes) {
    const start = positionAt(route.outline.xy[0], route.outline.xy[1]);
    const near = gatherings.find(({ centre }) => metresBetween(centre, start) < SAME_PLACE_M);
    if (near) near.routes.push(route);
    else gatherings.push({ centre: start, routes: [route] });
  }
  return gatherings.map((gathering) => gathering.routes);
}
