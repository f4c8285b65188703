import type { Position, Random } from "@route-receipt/workout";

import type { Itinerary } from "./cities/city";
import { type Link, nearestNode, type Network } from "./network";
import { between, gapM, originOf, type Point, readPlot, stepFrom } from "./plane";
import { routeThrough } from "./router";

export type Mark = Point & {
  altM: number;
  /** Time taken on the way here, against the workout's usual pace. */
  slowness: number;
  hasLights: boolean;
};

/** The true line of a workout, before time and GPS are added. */
export type Course = { origin: Position; marks: Mark[]; lengthM: number };

const CORNER_M = 14;
const CURVE_M = 220;
const CURVE_STEP_M = 18;
const OVAL = {
  straightM: 84.39,
  radiusM: 36.8,
  bendSteps: 10,
  hardLap: 0.74,
  easyLap: 1.15,
} as const;

/** Cuts each corner with a parabola: tightly at a turning, and broadly along a path. */
function marksAlong(route: Link[]): Mark[] {
  const links = route.filter(({ lengthM }, index) => lengthM > 2 || index === 0);
  return links.flatMap(({ to: corner, way }, index): Mark[] => {
    const before = links[index - 1]?.to;
    const next = links[index + 1];
    const mark = ({ x, y }: Point, altM: number): Mark => ({
      x,
      y,
      altM,
      slowness: 1,
      hasLights: way.kind === "street" || way.kind === "sideStreet",
    });
    if (!before || !next) return [mark(corner, corner.altM)];

    const reachM = way.kind === "path" && next.way.kind === "path" ? CURVE_M : CORNER_M;
    const [entry, exit] = [before, next.to].map((side) => {
      const share = Math.min(0.5, reachM / gapM(corner, side));
      return {
        ...between(corner, side, share),
        altM: corner.altM + (side.altM - corner.altM) * share,
      };
    });
    const steps = 2 + Math.floor(gapM(entry, exit) / CURVE_STEP_M);
    return Array.from({ length: steps + 1 }, (_, step) => {
      const share = step / steps;
      return mark(
        between(between(entry, corner, share), between(corner, exit, share), share),
        entry.altM + (exit.altM - entry.altM) * share,
      );
    });
  });
}

/** Anticlockwise, with hard and easy laps in turn. */
function lapsAround(
  centre: Point,
  altM: number,
  { bearing, laps }: NonNullable<Itinerary["oval"]>,
): Mark[] {
  const { straightM, radiusM, bendSteps, hardLap, easyLap } = OVAL;
  const lap = [bearing, bearing + 180].flatMap((heading) =>
    Array.from({ length: bendSteps + 1 }, (_, step) =>
      stepFrom(
        stepFrom(centre, heading, straightM / 2),
        heading + 90 - (180 * step) / bendSteps,
        radiusM,
      ),
    ),
  );
  return Array.from({ length: laps }, (_, count) =>
    lap.map((point) => ({
      ...point,
      altM,
      slowness: count % 3 === 2 ? easyLap : hardLap,
      hasLights: false,
    })),
  ).flat();
}

function courseOf({ city }: Network, marks: Mark[]): Course {
  const lengthM = marks.reduce((sum, mark, index) => sum + gapM(marks[index - 1] ?? mark, mark), 0);
  return { origin: originOf(city), marks, lengthM };
}

export function plannedCourse(network: Network, { via, finish, oval }: Itinerary): Course {
  const places = readPlot(network.city, via);
  const waypoints = places.map((place) => nearestNode(network, place));
  const isLoop = !finish && !oval;
  const out = marksAlong(routeThrough(isLoop ? [...waypoints, waypoints[0]] : waypoints));
  if (isLoop || finish === "there") return courseOf(network, out);

  const laps = oval ? lapsAround(places[places.length - 1], out[out.length - 1].altM, oval) : [];
  return courseOf(network, [...out, ...laps, ...[...out].reverse()]);
}

/** A loop of roughly the given length, made up on the day. */
export function wanderedCourse(network: Network, lengthM: number, random: Random): Course {
  const { city, nodes } = network;
  const doorsteps = readPlot(city, city.doorsteps);
  const start = nearestNode(network, doorsteps[Math.floor(random() ** 2 * doorsteps.length)]);
  const reachM = lengthM / 3.6;

  // Aiming at a real junction keeps the loop from heading out to sea.
  const inReach = nodes.filter((node) => Math.abs(gapM(start, node) / reachM - 1) < 0.2);
  const farthest = inReach[Math.floor(random() * inReach.length)];
  const side = random() < 0.5 ? 1 : -1;
  const [outward, homeward] = [side, -side].map((hand) => {
    const { x, y } = between(start, farthest, 0.35 + 0.4 * random());
    const bulge = hand * (0.2 + 0.25 * random());
    return nearestNode(network, {
      x: x + bulge * (farthest.y - start.y),
      y: y - bulge * (farthest.x - start.x),
    });
  });
  return courseOf(
    network,
    marksAlong(routeThrough([start, outward, farthest, homeward, start], () => random() * 0.4)),
  );
}
