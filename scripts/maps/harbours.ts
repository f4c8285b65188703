import ClipperLib, { type ClipType, type Paths } from "clipper-lib";

/** Rings in a tile's own units. */
export type Rings = [number, number][][];

const { Clipper, ClipperOffset, EndType, JoinType, JS, PolyFillType, PolyTree, PolyType } =
  ClipperLib;
const { ctDifference, ctIntersection, ctUnion } = ClipperLib.ClipType;

/** The two coastlines disagree by about this much everywhere, in tile units of some 8 m. */
const SLIVER = 10;
const MIN_AREA = 10_000;
const MIN_WET_SHARE = 0.4;

const toPaths = (rings: Rings): Paths => rings.map((ring) => ring.map(([X, Y]) => ({ X, Y })));

function grow(paths: Paths, by: number): Paths {
  const offset = new ClipperOffset();
  const grown: Paths = [];
  offset.AddPaths(paths, JoinType.jtMiter, EndType.etClosedPolygon);
  offset.Execute(grown, by);
  return grown;
}

/** Gives polygons, each an outer ring and then its holes. */
function combine(operation: ClipType, subject: Paths, clip: Paths): Paths[] {
  const clipper = new Clipper();
  const tree = new PolyTree();
  clipper.AddPaths(subject, PolyType.ptSubject, true);
  clipper.AddPaths(clip, PolyType.ptClip, true);
  clipper.Execute(operation, tree, PolyFillType.pftNonZero, PolyFillType.pftNonZero);
  return JS.PolyTreeToExPolygons(tree).map(({ outer, holes }) => [outer, ...holes]);
}

/**
 * OpenStreetMap's coastline runs across the mouths of some harbours, Sydney's among them. This cuts
 * out what GSHHG calls sea, wherever OpenStreetMap's own lakes and rivers agree that it is wet.
 */
export function openHarbours(land: Rings, gshhgLand: Rings, inlandWater: Rings): Rings {
  if (inlandWater.length === 0) return land;
  const landPaths = toPaths(land);
  const waterPaths = toPaths(inlandWater);
  const disputed = combine(ctDifference, landPaths, toPaths(gshhgLand)).flat();

  const harbours = combine(ctUnion, grow(grow(disputed, -SLIVER), SLIVER), []).filter((polygon) => {
    const area = JS.AreaOfPolygons(polygon);
    if (area < MIN_AREA) return false;
    const wetPart = combine(ctIntersection, polygon, waterPaths).flat();
    return JS.AreaOfPolygons(wetPart) > MIN_WET_SHARE * area;
  });
  if (harbours.length === 0) return land;

  // Grown a little, so that no thread of land is left across the mouth.
  return combine(ctDifference, landPaths, grow(harbours.flat(), 2))
    .flat()
    .map((ring) => [...ring, ring[0]].map(({ X, Y }) => [X, Y]));
}
