import { type Position, RADIANS_PER_DEGREE, type Random } from "@route-receipt/workout";

import type { Itinerary } from "./cities/city";
import { type Link, nearestNode, type Network, type Node } from "./network";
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

const RING_PLACES = 7;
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

    const reachM = way.kind === "path" && next.way === way ? CURVE_M : CORNER_M;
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

function courseOf({ city }: Network, marks: Mark[], stopAtM = Infinity): Course {
  let lengthM = 0;
  let count = 1;
  for (; count < marks.length && lengthM < stopAtM; count++)
    lengthM += gapM(marks[count - 1], marks[count]);
  return { origin: originOf(city), marks: marks.slice(0, count), lengthM };
}

export function plannedCourse(network: Network, { via, finish, oval, stopAtM }: Itinerary): Course {
  const places = readPlot(network.city, via);
  const waypoints = places.map((place) => nearestNode(network.nodes, place));
  const isLoop = !finish && !oval;
  const out = marksAlong(routeThrough(isLoop ? [...waypoints, waypoints[0]] : waypoints));
  if (isLoop || finish === "there") return courseOf(network, out, stopAtM);

  const laps = oval ? lapsAround(places[places.length - 1], out[out.length - 1].altM, oval) : [];
  return courseOf(network, [...out, ...laps, ...[...out].reverse()]);
}

/** Places round an uneven ring that passes through the start. */
function ringFrom(
  { nodes, pathNodes }: Network,
  start: Node,
  acrossM: number,
  random: Random,
): Node[] {
  // Most rings head for a park or the water, and none out to sea.
  const isInReach = (node: Node): boolean => Math.abs(gapM(start, node) / acrossM - 1) < 0.25;
  const scenic = pathNodes.filter(isInReach);
  const inReach = scenic.length > 0 && random() < 0.75 ? scenic : nodes.filter(isInReach);
  const farthest = inReach[Math.floor(random() * inReach.length)];
  const centre = between(start, farthest, 0.5);
  const bearing = Math.atan2(start.x - centre.x, start.y - centre.y) / RADIANS_PER_DEGREE;
  const turn = (random() < 0.5 ? 360 : -360) / RING_PLACES;
  const places = Array.from({ length: RING_PLACES - 1 }, (_, index) =>
    stepFrom(centre, bearing + turn * (index + 1), acrossM * (0.22 + 0.4 * random())),
  );
  const waypoints = places.map((place) => {
    const onPath = nearestNode(pathNodes, place);
    return gapM(onPath, place) < acrossM * 0.22 ? onPath : nearestNode(nodes, place);
  });
  return [start, ...waypoints, start];
}

/** A loop of roughly the given length, made up on the day. */
export function wanderedCourse(network: Network, lengthM: number, random: Random): Course {
  const doorsteps = readPlot(network.city, network.city.doorsteps);
  for (let tries = 1; ; tries++) {
    const start = nearestNode(
      network.nodes,
      doorsteps[Math.floor(random() ** 1.6 * doorsteps.length)],
    );
    const route = routeThrough(
      ringFrom(network, start, lengthM / 3.7, random),
      () => random() * 0.3,
    );
    const course = courseOf(network, marksAlong(route));
    // Water or a park in the way can make a ring far longer or shorter than was meant.
    if (Math.abs(course.lengthM / lengthM - 1) < 0.15 * (tries + 1)) return course;
  }
}
