import { groupBy, type Random, seededRandom } from "@route-receipt/workout";

import { crumpleMesh, edgeKey, type Facet, type Vertex } from "./crumple-mesh";
import { between, PAPER_WIDTH, tenths } from "./material";
import { packCorner, type Polygon, unionPath } from "./union";

export const CRUMPLE_HEIGHT = 1200;
const SHADE_LEVELS = 12;
const SHEEN_LEVELS = [0.45, 0.3, 0.15];

type Crumple = {
  /** Where the paper is darker than each level. Laid over one another they make gradients. */
  shadows: string[];
  /** Where it faces the light, which shows on the ink. */
  sheens: string[];
  /** Where the sharpest creases broke the ink. */
  cracks: string;
};

type Shaded = { facet: Facet; shades: number[] };

const LIGHT = { x: 0.55, y: 0.83 };
/** The slope away from the light at which the shade is deepest. */
const DARKEST_SLOPE = 0.42;
const CRACK_CONTRAST = 0.36;

/** From 0, facing the light, to 1, facing away. */
function shadeOf([a, b, c]: Facet): number {
  const [ux, uy, uz, vx, vy, vz] = [
    b.x - a.x,
    b.y - a.y,
    b.z - a.z,
    c.x - a.x,
    c.y - a.y,
    c.z - a.z,
  ];
  const slope =
    (LIGHT.x * (uy * vz - uz * vy) + LIGHT.y * (uz * vx - ux * vz)) / (ux * vy - uy * vx || 1);
  return 0.42 + 0.58 * Math.tanh(slope / DARKEST_SLOPE);
}

/** The part of a facet that is darker than `level`, or with a negative sign, lighter. */
function partPast({ facet, shades }: Shaded, level: number, sign: 1 | -1): Polygon {
  const polygon: Polygon = [];
  for (let corner = 0; corner < 3; corner++) {
    const next = (corner + 1) % 3;
    const here = sign * (shades[corner] - level);
    const there = sign * (shades[next] - level);
    if (here <= 0 && there <= 0) continue;
    const from = facet[corner];
    if (here > 0) polygon.push(packCorner(from.x, from.y));
    if (here <= 0 || there <= 0) {
      const to = facet[next];
      const share = here / (here - there);
      polygon.push(packCorner(from.x + (to.x - from.x) * share, from.y + (to.y - from.y) * share));
    }
  }
  return polygon;
}

/** A crack along an edge: a thin splinter that comes to a point at both ends. */
function crack({ x, y }: Vertex, to: Vertex, random: Random): string {
  const [dx, dy] = [to.x - x, to.y - y];
  const length = Math.hypot(dx, dy);
  const at = (along: number, aside: number): string =>
    `${tenths(x + dx * along - (dy / length) * aside)} ${tenths(y + dy * along + (dx / length) * aside)}`;
  const bends = [0.2, 0.4, 0.6, 0.8].map((along) => ({
    along,
    aside: between(random, -1, 1),
    width: random() ** 2 * 1.5,
  }));
  const bank = (side: number): string[] =>
    bends.map(({ along, aside, width }) => at(along, aside + (side * width) / 2));
  return `M${[at(0, 0), ...bank(1), at(1, 0), ...bank(-1).reverse()].join(" ")}z`;
}

export function crumple(seed: string): Crumple {
  const random = seededRandom(seed);
  const facets = crumpleMesh(PAPER_WIDTH, CRUMPLE_HEIGHT, random).map((facet) => ({
    facet,
    shade: shadeOf(facet),
  }));
  const corners = facets.flatMap(({ facet, shade }) =>
    facet.map((at, i) => ({ at, to: facet[(i + 1) % 3], shade })),
  );

  // Facets that meet at a similar tilt melt into one curve, and the others keep a crease between them.
  const around = groupBy(corners, ({ at }) => at);
  const softened = (at: Vertex, shade: number): number => {
    let sum = 0;
    let weights = 0;
    for (const other of around.get(at) ?? []) {
      const weight = Math.exp(-(((other.shade - shade) / 0.22) ** 2));
      sum += other.shade * weight;
      weights += weight;
    }
    return sum / weights;
  };

  const shaded = facets.map(({ facet, shade }) => ({
    facet,
    shades: facet.map((at) => softened(at, shade)),
  }));
  const regionPast = (level: number, sign: 1 | -1): string =>
    unionPath(shaded.map((it) => partPast(it, level, sign)));
  const cracks = [...groupBy(corners, ({ at, to }) => edgeKey(at, to)).values()]
    .filter(([one, other]) => other && Math.abs(one.shade - other.shade) > CRACK_CONTRAST)
    .map(([{ at, to }]) => crack(at, to, random));
  return {
    shadows: Array.from({ length: SHADE_LEVELS }, (_, level) =>
      regionPast((level + 1.5) / (SHADE_LEVELS + 2), 1),
    ),
    sheens: SHEEN_LEVELS.map((level) => regionPast(level, -1)),
    cracks: cracks.join(""),
  };
}
