import type { Random } from "@route-receipt/workout";

import { between } from "./material";

export type Vertex = { x: number; y: number; z: number; id: number };
export type Facet = [Vertex, Vertex, Vertex];

const CELL = 200;
const COARSE_RELIEF = 24;
/** How far a new vertex leaves its edge, as a share of the edge's length: upwards, and sideways. */
const BUCKLE = 0.062;
const WANDER = 0.075;
const FINEST_EDGE = { min: 30, max: 120 };

const lengthOf = (a: Vertex, b: Vertex): number => Math.hypot(a.x - b.x, a.y - b.y);
export const edgeKey = (a: Vertex, b: Vertex): number =>
  Math.min(a.id, b.id) * 1e5 + Math.max(a.id, b.id);

/**
 * A crushed sheet as triangles. A few large ones are split again and again, each time a little out
 * of their plane, so the first edges survive as long, wavering creases among the small ones.
 */
export function crumpleMesh(width: number, height: number, random: Random): Facet[] {
  let vertexCount = 0;
  const vertex = (x: number, y: number, z: number): Vertex => ({ x, y, z, id: vertexCount++ });

  // Both facets of an edge must agree on whether it is split, and where.
  const kinks = new Map<number, Vertex | null>();
  function kinkIn(a: Vertex, b: Vertex): Vertex | null {
    const key = edgeKey(a, b);
    if (!kinks.has(key)) {
      const length = lengthOf(a, b);
      const finest = FINEST_EDGE.min + (FINEST_EDGE.max - FINEST_EDGE.min) * random() ** 2;
      const isOnRim = a.y === b.y;
      const along = between(random, 0.3, 0.7);
      const aside = isOnRim ? 0 : between(random, -WANDER, WANDER);
      const [dx, dy] = [b.x - a.x, b.y - a.y];
      const z = a.z + (b.z - a.z) * along + between(random, -BUCKLE, BUCKLE) * length;
      kinks.set(
        key,
        length > finest
          ? vertex(a.x + dx * along - dy * aside, a.y + dy * along + dx * aside, z)
          : null,
      );
    }
    return kinks.get(key) ?? null;
  }

  function split([a, b, c]: Facet, depth: number): Facet[] {
    const turns: Facet[] = [
      [a, b, c],
      [b, c, a],
      [c, a, b],
    ];
    turns.sort((one, other) => lengthOf(other[0], other[1]) - lengthOf(one[0], one[1]));
    for (const [from, to, opposite] of turns) {
      const kink = depth < 12 && kinkIn(from, to);
      if (kink)
        return [
          ...split([from, kink, opposite], depth + 1),
          ...split([kink, to, opposite], depth + 1),
        ];
    }
    return [[a, b, c]];
  }

  const [columns, rows] = [Math.ceil(width / CELL), Math.round(height / CELL)];
  const grid = Array.from({ length: rows + 1 }, (_, row) =>
    Array.from({ length: columns + 1 }, (_, column) => {
      const jitter = (): number => between(random, -0.36, 0.36) * CELL;
      const x =
        column === 0
          ? -20
          : column === columns
            ? width + 20
            : (column * width) / columns + jitter();
      const y = (row * height) / rows + (row % rows === 0 ? 0 : jitter());
      return vertex(x, y, between(random, -COARSE_RELIEF, COARSE_RELIEF));
    }),
  );
  return grid.slice(1).flatMap((below, row) =>
    below.slice(1).flatMap((d, column) => {
      const [a, b, c] = [grid[row][column], grid[row][column + 1], below[column]];
      const halves: Facet[] =
        random() < 0.5
          ? [
              [a, b, d],
              [a, d, c],
            ]
          : [
              [a, b, c],
              [b, d, c],
            ];
      return halves.flatMap((half) => split(half, 0));
    }),
  );
}
