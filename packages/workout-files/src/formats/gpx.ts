import { type RoutePoint, trackFromSegments, type WorkoutDraft } from "@route-receipt/workout";

import { Unreadable } from "../skips";
import { draftFrom, type Facts } from "./draft";
import { type Sport, sportNamed } from "./sport";
import { figureIn, notANumber, offsetMinutesIn, sumOf, timeIn } from "./values";
import {
  attributeOf,
  childOf,
  childrenOf,
  type Element,
  nameOf,
  parseTrackFile,
  textOf,
} from "./xml";

/** Tracks closer in time than this are parts of one outing. */
const SAME_OUTING_MS = 3 * 3_600_000;

const OLD_STRAVA_CODES = new Map([
  ["1", "ride"],
  ["4", "hike"],
  ["9", "run"],
  ["10", "walk"],
]);

/** One `trk`. Its times are NaN if it has none. */
type Part = {
  trk: Element;
  sport: Sport;
  segments: RoutePoint[][];
  firstMs: number;
  lastMs: number;
};

const parseGpx = (text: string): Element => parseTrackFile(text, { root: "gpx", point: "trkpt" });
const pointsOf = (trk: Element): Element[] =>
  childrenOf(trk, "trkseg").flatMap((trkseg) => childrenOf(trkseg, "trkpt"));
const isTimed = ({ timeMs }: RoutePoint): boolean => !Number.isNaN(timeMs);
const isPlaced = ({ lat, lon }: RoutePoint): boolean =>
  Boolean(lat || lon) && !Number.isNaN(lat + lon);

function pointOf({ attributes, children }: Element): RoutePoint {
  const point = {
    lat: Number(attributes.lat || NaN),
    lon: Number(attributes.lon || NaN),
    timeMs: NaN,
    altM: NaN,
  };
  for (const child of children) {
    if (typeof child === "string") continue;
    const name = nameOf(child);
    if (name === "time") point.timeMs = timeIn(textOf(child));
    else if (name === "ele") point.altM = Number(textOf(child));
  }
  return point;
}

function segmentsOf(trk: Element): RoutePoint[][] {
  return childrenOf(trk, "trkseg").map((trkseg) => childrenOf(trkseg, "trkpt").map(pointOf));
}

function partOf(trk: Element, creator: string): Part {
  const segments = segmentsOf(trk);
  const points = segments.flat();
  const type = textOf(childOf(trk, "type"))?.trim() ?? "";
  return {
    trk,
    segments,
    sport: sportNamed((/strava/i.test(creator) && OLD_STRAVA_CODES.get(type)) || type),
    firstMs: points.find(isTimed)?.timeMs ?? NaN,
    lastMs: points.findLast(isTimed)?.timeMs ?? NaN,
  };
}

/** A file may hold one hike in several tracks, or a year of runs. */
function outingsOf(parts: Part[]): Part[][] {
  const timed = parts.filter(({ firstMs }) => !Number.isNaN(firstMs));
  // Beside a recording, an untimed track is the plan that it followed.
  if (timed.length === 0) return parts.length > 0 ? [parts] : [];

  const outings: Part[][] = [];
  timed
    .sort((a, b) => a.firstMs - b.firstMs)
    .forEach((part, order) => {
      const last = timed[order - 1];
      const gapMs = part.firstMs - last?.lastMs;
      if (gapMs >= 0 && gapMs < SAME_OUTING_MS && part.sport.type === last.sport.type)
        outings[outings.length - 1].push(part);
      else outings.push([part]);
    });
  return outings;
}

/** Totals in Garmin's TrackStatsExtension count only if every track has them. */
function statedTotal(parts: Part[], name: string): number | undefined {
  const figures = parts.map(({ trk }) =>
    figureIn(textOf(childOf(childOf(childOf(trk, "extensions"), "TrackStatsExtension"), name))),
  );
  return figures.includes(undefined) ? undefined : sumOf(figures);
}

/** Indoor sessions come as points with a time and a pulse but no position. */
function factsWithoutRoute(parts: Part[]): Facts {
  const points = parts.flatMap(({ trk }) => pointsOf(trk));
  const garbled = points
    .flatMap((point) => [attributeOf(point, "lat"), attributeOf(point, "lon")])
    .find(
      (text) => text !== undefined && !/^(nan|null)$/i.test(text) && Number.isNaN(Number(text)),
    );
  if (garbled) throw notANumber(garbled);
  return {
    startMs: parts[0].firstMs,
    endMs: parts[parts.length - 1].lastMs,
    utcOffsetMinutes: offsetMinutesIn(textOf(childOf(points[0], "time"))),
  };
}

function factsOf(parts: Part[]): Facts {
  const segments = parts.flatMap((part) => part.segments);
  return {
    ...parts[0].sport,
    distanceM: statedTotal(parts, "Distance"),
    activeSeconds: statedTotal(parts, "TimerTime"),
    ...(segments.some((points) => points.some(isPlaced))
      ? { track: trackFromSegments(segments) }
      : factsWithoutRoute(parts)),
  };
}

export function readGpx(text: string): WorkoutDraft[] {
  const gpx = parseGpx(text);
  const app = attributeOf(gpx, "creator") ?? "GPX";
  const parts = childrenOf(gpx, "trk")
    .map((trk) => partOf(trk, app))
    .filter(({ segments }) => segments.some(({ length }) => length > 0));
  if (parts.length === 0 && childOf(gpx, "rte")) throw new Unreadable("plannedRoute");
  return outingsOf(parts).map((outing) => draftFrom({ format: "gpx", app }, factsOf(outing)));
}

/** The bare points, for a route whose workout is described elsewhere. */
export function readGpxSegments(text: string): RoutePoint[][] {
  return childrenOf(parseGpx(text), "trk").flatMap(segmentsOf);
}
