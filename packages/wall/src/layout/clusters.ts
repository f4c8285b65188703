import { groupBy, metresBetween, type Position, positionAt } from "@route-receipt/workout";

import type { WallRoute } from "../routes";

/** Routes that share a picture: those of a city, and of the smaller towns at its edge. */
export type Cluster = {
  cityId: string | null;
  cityName: string | null;
  /** How many other towns it takes in. */
  neighbours: number;
  routes: WallRoute[];
};

const SAME_PLACE_M = 18_000;
const CENTRE_SAMPLES = 15;

/** The busiest first. Routes of no known city go by where they start. */
export function clusterRoutes(routes: readonly WallRoute[]): Cluster[] {
  const byCity = groupBy(routes, ({ workout }) => workout.cityId);
  const unknown = byCity.get(null) ?? [];
  byCity.delete(null);
  const groups = [
    ...[...byCity.values()].sort((a, b) => b.length - a.length),
    ...unknown.map((route) => [route]),
  ];

  const clusters: (Cluster & { centre: Position })[] = [];
  for (const group of groups) {
    const { cityId, cityName } = group[0].workout;
    const centre = centreOf(group);
    const near = clusters.find((cluster) => metresBetween(cluster.centre, centre) < SAME_PLACE_M);
    if (!near) clusters.push({ cityId, cityName, neighbours: 0, routes: group, centre });
    else {
      for (const route of group) near.routes.push(route);
      if (cityId !== null) near.neighbours++;
    }
  }
  return clusters.sort((a, b) => b.routes.length - a.routes.length);
}

/** The middle one of a few starts, from north to south. An average could lie where nobody ever ran. */
function centreOf(routes: readonly WallRoute[]): Position {
  const starts = routes
    .slice(-CENTRE_SAMPLES)
    .map(({ outline }) => outline.xy)
    .sort((a, b) => a[1] - b[1]);
  const [x, y] = starts[starts.length >> 1];
  return positionAt(x, y);
}
