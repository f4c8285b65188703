import {
  type Outline,
  outlineOf,
  type RoutePoint,
  type Track,
  trackFromSegments,
} from "@route-receipt/workout";

const POINTS_IN_A_PIECE = 64;

/** The route so far. */
type Trail = {
  add(point: RoutePoint, opensSegment: boolean): void;
  /** With these points at its end. */
  track(ending: RoutePoint[]): Track;
  /** The route in pieces. Only the last is worked out again, however long the workout is. */
  outlines(): Outline[];
};

const outlinesOf = (points: RoutePoint[]): Outline[] =>
  points.length > 1 ? [outlineOf(trackFromSegments([points]))] : [];

export function createTrail(): Trail {
  const segments: RoutePoint[][] = [];
  const finished: Outline[] = [];
  let piece: RoutePoint[] = [];

  return {
    add(point, opensSegment) {
      if (opensSegment) segments.push([]);
      const segment = segments[segments.length - 1];
      if (segment.length % POINTS_IN_A_PIECE === 0) {
        finished.push(...outlinesOf(piece));
        piece = segment.slice(-1);
      }
      piece.push(point);
      segment.push(point);
    },
    track: (ending) =>
      trackFromSegments(
        segments.map((points) => (points === segments.at(-1) ? points.concat(ending) : points)),
      ),
    outlines: () => finished.concat(outlinesOf(piece)),
  };
}
