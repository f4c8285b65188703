import { type RoutePoint, trackFromSegments, type WorkoutDraft } from "@route-receipt/workout";

import { Unreadable } from "../skips";
import { draftFrom, type Facts } from "./draft";
import { sportNamed } from "./sport";
import { figureIn, offsetMinutesIn, sumOf, timeIn } from "./values";
import {
  attributeOf,
  childOf,
  childrenOf,
  type Element,
  nameOf,
  parseTrackFile,
  textOf,
} from "./xml";

function pointOf({ children }: Element): RoutePoint {
  const point = { lat: NaN, lon: NaN, timeMs: NaN, altM: NaN };
  for (const child of children) {
    if (typeof child === "string") continue;
    const name = nameOf(child);
    if (name === "Time") point.timeMs = timeIn(textOf(child));
    else if (name === "AltitudeMeters") point.altM = Number(textOf(child));
    else if (name === "Position") {
      point.lat = Number(textOf(childOf(child, "LatitudeDegrees")));
      point.lon = Number(textOf(childOf(child, "LongitudeDegrees")));
    }
  }
  return point;
}

/** A new lap carries the line on. A second track within a lap follows a pause. */
function segmentsOf(laps: Element[]): RoutePoint[][] {
  const segments: RoutePoint[][] = [[]];
  for (const lap of laps) {
    childrenOf(lap, "Track").forEach((track, order) => {
      if (order > 0) segments.push([]);
      const segment = segments[segments.length - 1];
      for (const trackpoint of childrenOf(track, "Trackpoint")) segment.push(pointOf(trackpoint));
    });
  }
  return segments;
}

function factsOf(laps: Element[], id: string | undefined): Facts {
  const total = (name: string): number | undefined =>
    sumOf(laps.map((lap) => figureIn(textOf(childOf(lap, name)))));
  const segments = segmentsOf(laps);
  const timesMs = segments.flat().map(({ timeMs }) => timeMs);
  const placed = segments.map((points) => points.filter(({ lat }) => !Number.isNaN(lat)));
  const hasRoute = placed.some(({ length }) => length > 0);

  const start = attributeOf(laps[0], "StartTime") ?? id;
  const startMs = timeIn(start) || timesMs.find(Number.isFinite);
  const activeSeconds = total("TotalTimeSeconds");
  const earliestEndMs = (startMs ?? 0) + (activeSeconds ?? 0) * 1000;
  return {
    startMs,
    endMs: Math.max(earliestEndMs, timesMs.findLast(Number.isFinite) ?? 0),
    activeSeconds,
    distanceM: total("DistanceMeters"),
    energyKcal: total("Calories"),
    ...(hasRoute
      ? { track: trackFromSegments(placed) }
      : { utcOffsetMinutes: offsetMinutesIn(start) }),
  };
}

/** A triathlon wraps its activities, and the transitions between them, two levels deeper. */
function activitiesIn(parent: Element | undefined): Element[] {
  return childrenOf(parent).flatMap((child) => {
    const name = nameOf(child);
    if (name === "Activity" || name === "Transition") return [child];
    return /^(Activities|MultiSportSession|FirstSport|NextSport)$/.test(name)
      ? activitiesIn(child)
      : [];
  });
}

export function readTcx(text: string): WorkoutDraft[] {
  const database = parseTrackFile(text, { root: "TrainingCenterDatabase", point: "Trackpoint" });
  const activities = activitiesIn(database);
  if (activities.length === 0 && childOf(childOf(database, "Courses"), "Course"))
    throw new Unreadable("plannedRoute");

  return activities.map((activity) => {
    const isTransition = nameOf(activity) === "Transition";
    const creator = childOf(activity, "Creator") ?? childOf(database, "Author");
    return draftFrom(
      {
        format: "tcx",
        app: textOf(childOf(creator, "Name")) ?? "TCX",
        serial: textOf(childOf(creator, "UnitId")),
      },
      {
        ...sportNamed(isTransition ? "transition" : attributeOf(activity, "Sport")),
        ...factsOf(
          isTransition ? [activity] : childrenOf(activity, "Lap"),
          textOf(childOf(activity, "Id")),
        ),
      },
    );
  });
}
