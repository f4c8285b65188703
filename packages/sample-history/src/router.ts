import type { Random } from "@route-receipt/workout";
import FlatQueue from "flatqueue";

import type { Link, Node } from "./network";
import { gapM } from "./plane";
import type { Way } from "./ways";

/** What a metre costs. None is under 1, or the straight line would not be a safe estimate. */
const RELUCTANCE: Record<Way["kind"], number> = {
  path: 1,
  bridge: 1,
  street: 1.3,
  sideStreet: 1.5,
};
const TURN_COST_M = 70;
const RETREAD_COST = 2.5;
/** A shorter dead end is only a waypoint that fell beside the route. */
const SHORTEST_SPUR_M = 600;

type Arrival = { from: Node; link: Link; cost: number };
type Cost = (link: Link) => number;

function cheapestLinks(start: Node, goal: Node, costOf: Cost): Link[] {
  const arrivals = new Map<Node, Arrival>();
  const settled = new Set<Node>();
  const queue = new FlatQueue<Node>();
  for (let node: Node | undefined = start; node && node !== goal; node = queue.pop()) {
    if (settled.has(node)) continue;
    settled.add(node);
    const arrival = arrivals.get(node);
    for (const link of node.links) {
      if (settled.has(link.to)) continue;
      const cost =
        (arrival?.cost ?? 0) + costOf(link) + (arrival?.link.way === link.way ? 0 : TURN_COST_M);
      if (cost >= (arrivals.get(link.to)?.cost ?? Infinity)) continue;
      arrivals.set(link.to, { from: node, link, cost });
      queue.push(link.to, cost + gapM(link.to, goal));
    }
  }
  const links: Link[] = [];
  for (let step = arrivals.get(goal); step; step = arrivals.get(step.from)) links.push(step.link);
  return links.reverse();
}

/** Adds a stretch to a route, less any short way that it begins by going back along. */
function extend(route: Link[], stretch: Link[]): void {
  let shared = 0;
  let spurM = 0;
  while (shared < stretch.length && stretch[shared].to === route.at(-2 - shared)?.to)
    spurM += stretch[shared++].lengthM;
  const dropped = spurM < SHORTEST_SPUR_M ? shared : 0;
  route.splice(route.length - dropped, dropped, ...stretch.slice(dropped));
}

/**
 * Goes through the waypoints as a runner would: on paths where there are any, with few turns, and
 * home by another way. `whim` makes some streets less appealing on the day.
 */
export function routeThrough(waypoints: Node[], whim: Random = () => 0): Link[] {
  const reluctances = new Map<Way, number>();
  const trodden = new Set<Node>();
  const costOf: Cost = ({ to, way, lengthM }) => {
    let reluctance = reluctances.get(way);
    if (!reluctance) reluctances.set(way, (reluctance = RELUCTANCE[way.kind] + whim()));
    return lengthM * reluctance * (trodden.has(to) ? RETREAD_COST : 1);
  };

  // A step that goes nowhere puts the start on the route.
  const route: Link[] = [{ to: waypoints[0], way: waypoints[0].links[0].way, lengthM: 0 }];
  for (let i = 1; i < waypoints.length; i++) {
    const stretch = cheapestLinks(waypoints[i - 1], waypoints[i], costOf);
    for (const { to } of stretch) trodden.add(to);
    extend(route, stretch);
  }
  return route;
}
