import {
  type Outline,
  outlineOf,
  type RoutePoint,
  type Track,
  trackFromSegments,
} from "@route-receipt/workout";

const POINTS_IN_A_PIECE = 300;

/** The route so far. */
type Trail = {
  add(point: RoutePoint, opensSegment: boolean): void;
  /** With one more point at its end, if one is given. */
  track(tail: RoutePoint | null): Track;
  /** The route in pieces. Only the last is worked out again, however long the workout is. */
  outlines(): Outline[];
};

export function createTrail(): Trail {
  const segments: RoutePoint[][] = [];
  const pieces: { points: RoutePoint[]; outline?: Outline }[] = [];

  return {
    add(point, opensSegment) {
      if (opensSegment) segments.push([]);
      const segment = segments[segments.length - 1];
      if (segment.length % POINTS_IN_A_PIECE === 0) pieces.push({ points: segment.slice(-1) });
      const piece = pieces[pieces.length - 1];
      piece.points.push(point);
      piece.outline = undefined;
      segment.push(point);
    },
    track: (tail) =>
      trackFromSegments(
        segments.map((points) => (tail && points === segments.at(-1) ? [...points, tail] : points)),
      ),
    outlines: () =>
      pieces
        .filter(({ points }) => points.length > 1)
        .map((piece) => (piece.outline ??= outlineOf(trackFromSegments([piece.points])))),
  };
}
