import {
  type Pause,
  pausesBetween,
  type RoutePoint,
  type WorkoutDraft,
} from "@route-receipt/workout";

import { Unreadable } from "../skips";
import { draftFrom } from "./draft";
import { sportNamed } from "./sport";
import { figureIn, sumOf, tidyName, timeIn } from "./values";
import { attributeOf, childrenOf, type Element, parseXml } from "./xml";

export type HealthWorkout = {
  summary: WorkoutDraft;
  pauses: Pause[];
  /** Before iOS 13 the points stood in the export itself. */
  inlineSegments: RoutePoint[][];
  /** Relative to the export's folder. */
  routePaths: string[];
};

type Scale = ReadonlyMap<string, number>;
const scaleOf = (units: Record<string, number>): Scale => new Map(Object.entries(units));

const METRES = scaleOf({ km: 1000, m: 1, cm: 0.01, mi: 1609.344, yd: 0.9144, ft: 0.3048 });
const SECONDS = scaleOf({ s: 1, sec: 1, min: 60, h: 3600, hr: 3600 });
const KILOCALORIES = scaleOf({ kcal: 1, Cal: 1, cal: 0.001, kJ: 1 / 4.184, J: 1 / 4184 });

function quantity(amount: string | undefined, unit = "", scale: Scale): number | undefined {
  const figure = figureIn(amount);
  if (!figure) return undefined;
  const factor = scale.get(unit);
  if (factor === undefined) throw new Unreadable("damaged", `unknown unit "${tidyName(unit)}"`);
  return figure * factor;
}

function stated(workout: Element, name: string, scale: Scale): number | undefined {
  return quantity(attributeOf(workout, name), attributeOf(workout, `${name}Unit`), scale);
}

/** Since iOS 16 totals are children. A triathlon has a distance for each sport. */
function statistic(workout: Element, typePrefix: string, scale: Scale): number | undefined {
  return sumOf(
    childrenOf(workout, "WorkoutStatistics")
      .filter((row) =>
        attributeOf(row, "type")?.startsWith(`HKQuantityTypeIdentifier${typePrefix}`),
      )
      .map((row) => quantity(attributeOf(row, "sum"), attributeOf(row, "unit"), scale)),
  );
}

function pausesOf(workout: Element): Pause[] {
  return pausesBetween(
    childrenOf(workout, "WorkoutEvent").flatMap((event) => {
      const [, verb] =
        /Type(?:Motion)?(Pause|Resume)d?$/.exec(attributeOf(event, "type") ?? "") ?? [];
      return verb ? [{ timeMs: timeIn(attributeOf(event, "date")), stops: verb === "Pause" }] : [];
    }),
  );
}

function pointOf(location: Element): RoutePoint {
  const number = (name: string): number => Number(attributeOf(location, name));
  return {
    timeMs: timeIn(attributeOf(location, "date")),
    lat: number("latitude"),
    lon: number("longitude"),
    altM: number("altitude"),
    accuracyM: number("horizontalAccuracy"),
  };
}

/** The offset on its dates is the exporting phone's, so only HKTimeZone tells the workout's zone. */
export function readHealthWorkout(xml: string): HealthWorkout {
  const workout = parseXml(xml);
  const metadata = new Map(
    childrenOf(workout, "MetadataEntry").map((row) => [
      attributeOf(row, "key"),
      attributeOf(row, "value"),
    ]),
  );
  const [climb, climbUnit] = metadata.get("HKElevationAscended")?.split(" ") ?? [];
  const timeZone = metadata.get("HKTimeZone");
  const routes = childrenOf(workout, "WorkoutRoute");

  const summary = draftFrom(
    { format: "health-export", app: attributeOf(workout, "sourceName") ?? "Apple Health" },
    {
      ...sportNamed(attributeOf(workout, "workoutActivityType")),
      startMs: timeIn(attributeOf(workout, "startDate")),
      endMs: timeIn(attributeOf(workout, "endDate")),
      timeZone: timeZone && tidyName(timeZone),
      indoor: metadata.get("HKIndoorWorkout") === "1",
      activeSeconds: stated(workout, "duration", SECONDS),
      distanceM: stated(workout, "totalDistance", METRES) ?? statistic(workout, "Distance", METRES),
      energyKcal:
        stated(workout, "totalEnergyBurned", KILOCALORIES) ??
        statistic(workout, "ActiveEnergyBurned", KILOCALORIES),
      // Any app may write this key in any form, and a height is not worth a workout.
      climbM: Number(climb) * (METRES.get(climbUnit) ?? NaN) || undefined,
    },
  );
  return {
    summary,
    pauses: pausesOf(workout),
    inlineSegments: routes
      .map((route) => childrenOf(route, "Location").map(pointOf))
      .filter(({ length }) => length > 0),
    routePaths: routes
      .flatMap((route) => childrenOf(route, "FileReference"))
      .flatMap((reference) => attributeOf(reference, "path") ?? [])
      .map((path) => Array.from(path.replace(/^\//, "")).join("")),
  };
}
