import type { City } from "./cities/city";
import { between, closestShare, crossing, gapM, type Point, readPlot } from "./plane";
import { type Way, waysOf } from "./ways";

export type Node = Point & { altM: number; links: Link[] };
export type Link = { to: Node; way: Way; lengthM: number };

/** Every node can be reached from every other. */
export type Network = { city: City; nodes: Node[]; pathNodes: Node[] };

/** A way that ends this close to another joins it. */
const JOIN_M = 45;
const SHORE_HEIGHT_M = 3;

/** A straight piece of a way, with the nodes that lie on it. */
type Leg = {
  way: Way;
  from: Point;
  to: Point;
  /** Those of its own ends that are also ends of the way. */
  tips: Node[];
  stops: { share: number; node: Node }[];
  west: number;
  east: number;
  south: number;
  north: number;
};

type AddNode = (point: Point, deckM?: number) => Node;

function terrainOf(city: City): (point: Point) => number {
  const hills = Object.values(city.hills).map(([top, heightM, radiusM]) => ({
    top: readPlot(city, top)[0],
    heightM,
    radiusM,
  }));
  return (point) =>
    hills.reduce((altM, { top, heightM, radiusM }) => {
      const reach = gapM(point, top) / radiusM;
      return reach < 1 ? altM + heightM * (1 - reach ** 2) ** 2 : altM;
    }, SHORE_HEIGHT_M);
}

function legsOf(way: Way, addNode: AddNode): Leg[] {
  const isTip = (index: number): boolean => index === 0 || index === way.points.length - 1;
  const nodes = way.points.map((point, index) => addNode(point, isTip(index) ? 0 : way.deckM));
  return nodes.slice(1).map((to, index) => {
    const from = nodes[index];
    return {
      way,
      from,
      to,
      tips: [from, to].filter((_, end) => isTip(index + end)),
      stops: [
        { share: 0, node: from },
        { share: 1, node: to },
      ],
      west: Math.min(from.x, to.x),
      east: Math.max(from.x, to.x) + JOIN_M,
      south: Math.min(from.y, to.y),
      north: Math.max(from.y, to.y) + JOIN_M,
    };
  });
}

function link(a: Node, b: Node, way: Way): void {
  const lengthM = gapM(a, b);
  a.links.push({ to: b, way, lengthM });
  b.links.push({ to: a, way, lengthM });
}

function joinTips(leg: Leg, other: Leg, addNode: AddNode): void {
  if (other.way.kind === "bridge") return;
  for (const tip of leg.tips) {
    const share = closestShare(other.from, other.to, tip);
    const closest = between(other.from, other.to, share);
    if (gapM(tip, closest) > JOIN_M) continue;
    const node = addNode(closest);
    other.stops.push({ share, node });
    link(tip, node, leg.way);
  }
}

function join(a: Leg, b: Leg, addNode: AddNode): void {
  const isLevel = a.way.kind !== "bridge" && b.way.kind !== "bridge";
  const shares = isLevel && crossing(a.from, a.to, b.from, b.to);
  if (shares) {
    const node = addNode(between(a.from, a.to, shares[0]));
    a.stops.push({ share: shares[0], node });
    b.stops.push({ share: shares[1], node });
  } else {
    joinTips(a, b, addNode);
    joinTips(b, a, addNode);
  }
}

function reachableFrom(start: Node): Node[] {
  const reached = new Set([start]);
  for (const node of reached) for (const { to } of node.links) reached.add(to);
  return [...reached];
}

export function buildNetwork(city: City): Network {
  const heightAt = terrainOf(city);

  const addNode: AddNode = ({ x, y }, deckM) => ({
    x,
    y,

    altM: deckM || heightAt({ x, y }),
    links: [],
  });

  const legs = waysOf(city).flatMap((way) => legsOf(way, addNode));
  const firstNode = legs[0].stops[0].node;
  legs.sort((a, b) => a.west - b.west);
  legs.forEach((leg, index) => {
    for (let later = index + 1; legs[later]?.west <= leg.east; later++) {
      const other = legs[later];
      if (other.way !== leg.way && other.south <= leg.north && leg.south <= other.north)
        join(leg, other, addNode);
    }
  });
  for (const { stops, way } of legs) {
    stops.sort((a, b) => a.share - b.share);
    for (let i = 1; i < stops.length; i++) link(stops[i - 1].node, stops[i].node, way);
  }
  const nodes = reachableFrom(firstNode).sort((a, b) => a.x - b.x);
  return {
    city,
    nodes,
    pathNodes: nodes.filter(({ links }) => links.some(({ way }) => way.kind === "path")),
  };
}

/** Nodes are ordered from west to east, so the search can start abreast of the point and stop early. */
export function nearestNode(nodes: Node[], point: Point): Node {
  let low = 0;
  for (let high = nodes.length - 1; low < high;) {
    const middle = (low + high) >> 1;
    if (nodes[middle].x < point.x) low = middle + 1;
    else high = middle;
  }
  let nearest = nodes[low];
  let leastM = gapM(nearest, point);
  for (const step of [-1, 1]) {
    for (let i = low + step; nodes[i] && step * (nodes[i].x - point.x) < leastM; i += step) {
      if (Math.abs(nodes[i].y - point.y) >= leastM || gapM(nodes[i], point) >= leastM) continue;
      nearest = nodes[i];
      leastM = gapM(nearest, point);
    }
  }
  return nearest;
}
