import {
  areaPaths,
  booleanOpWithPolyTree,
  ClipType,
  difference,
  EndType,
  FillRule,
  inflatePaths,
  intersect,
  JoinType,
  type Paths64,
  type PolyPath64,
  PolyTree64,
} from "clipper2-ts";

/** Rings in a tile's own units. */
export type Rings = [number, number][][];

/** The two coastlines disagree by about this much everywhere, in tile units of some 8 m. */
const SLIVER = 10;
const MIN_AREA = 10_000;
const MIN_WET_SHARE = 0.4;

const toPaths = (rings: Rings): Paths64 => rings.map((ring) => ring.map(([x, y]) => ({ x, y })));

const grow = (paths: Paths64, by: number): Paths64 =>
  inflatePaths(paths, by, JoinType.Miter, EndType.Polygon);

/** What is left of `subject` without `clip`, as polygons: an outer ring and then its holes. */
function polygonsLeft(subject: Paths64, clip: Paths64): Paths64[] {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Difference, subject, clip, tree, FillRule.NonZero);
  const childrenOf = (node: PolyPath64): PolyPath64[] =>
    Array.from({ length: node.count }, (_, i) => node.child(i));
  const polygonsIn = (node: PolyPath64): Paths64[] =>
    childrenOf(node).flatMap((outer) => {
      const holes = childrenOf(outer);
      return [[outer, ...holes].map((ring) => ring.polygon ?? []), ...holes.flatMap(polygonsIn)];
    });
  return polygonsIn(tree);
}

/**
 * OpenStreetMap's coastline runs across the mouths of some harbours, Sydney's among them. This cuts
 * out what GSHHG calls sea, wherever OpenStreetMap's own lakes and rivers agree that it is wet.
 */
export function openHarbours(land: Rings, gshhgLand: Rings, inlandWater: Rings): Rings {
  if (inlandWater.length === 0) return land;
  const landPaths = toPaths(land);
  const waterPaths = toPaths(inlandWater);
  const disputed = difference(landPaths, toPaths(gshhgLand), FillRule.NonZero);

  const harbours = polygonsLeft(grow(grow(disputed, -SLIVER), SLIVER), []).filter((polygon) => {
    const area = areaPaths(polygon);
    if (area < MIN_AREA) return false;
    return areaPaths(intersect(polygon, waterPaths, FillRule.NonZero)) > MIN_WET_SHARE * area;
  });
  if (harbours.length === 0) return land;

  // Grown a little, so that no thread of land is left across the mouth.
  return polygonsLeft(landPaths, grow(harbours.flat(), 2))
    .flat()
    .map((ring) => [...ring, ring[0]].map(({ x, y }) => [x, y]));
}
