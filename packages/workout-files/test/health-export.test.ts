import { DAY_MS, leg, MAY_MORNING_MS } from "@route-receipt/workout/testing";
import fc from "fast-check";
import { zipSync } from "fflate";
import { describe, expect, it } from "vitest";

import {
  bytesOf,
  gpxOf,
  healthDate,
  healthExportOf,
  healthWorkoutOf,
  readAll,
  routeReference,
} from "./builders";
import { workoutElements } from "../src/formats/health-elements";

const points = leg();
const times = { startMs: MAY_MORNING_MS, endMs: MAY_MORNING_MS + 250_000 };
const nextDay = { startMs: times.startMs + DAY_MS, endMs: times.endMs + DAY_MS };
const event = (type: string, seconds: number) =>
  `<WorkoutEvent type="HKWorkoutEventType${type}" date="${healthDate(MAY_MORNING_MS + seconds * 1000)}"/>`;
const statistic = (type: string, sum: number, unit: string) =>
  `<WorkoutStatistics type="HKQuantityTypeIdentifier${type}" sum="${sum}" unit="${unit}"/>`;

const routedRun = healthWorkoutOf(times, {
  attributes: 'duration="3.5" durationUnit="min"',
  children: [
    '<MetadataEntry key="HKTimeZone" value="America/Los_Angeles"/>',
    '<MetadataEntry key="HKElevationAscended" value="1250 cm"/>',
    event("Pause", 100),
    event("Resume", 140),
    `<WorkoutActivity>${statistic("DistanceWalkingRunning", 0.84, "km")}</WorkoutActivity>`,
    statistic("DistanceWalkingRunning", 0.84, "km"),
    statistic("ActiveEnergyBurned", 418.4, "kJ"),
    statistic("BasalEnergyBurned", 20, "kcal"),
    routeReference("route_1.gpx"),
  ].join("\n"),
});
const lifting = healthWorkoutOf(nextDay, { activity: "TraditionalStrengthTraining" });
const xml = healthExportOf(routedRun, lifting);

describe("an Apple Health export", () => {
  it("is read from its zip under any language's names, and its routes are no workouts of their own", async () => {
    const zip = zipSync({
      "apple_health_export/workout-routes/route_1.gpx": bytesOf(gpxOf(points)),
      "apple_health_export/vienti_cda.xml": bytesOf("<ClinicalDocument></ClinicalDocument>"),
      "apple_health_export/vienti.xml": bytesOf(xml),
    });
    const { found, workouts, skipped } = await readAll({ "vienti.zip": zip });
    expect(skipped).toEqual([]);
    expect(workouts).toMatchObject([
      { type: "strength", activeSeconds: 250, hasRoute: false },
      {
        type: "run",
        sourceApp: "Ana’s Watch",
        distanceM: 840,
        activeSeconds: 210,
        energyKcal: expect.closeTo(100),
        climbM: 12.5,
        localDate: "2026-05-02",
      },
    ]);
    expect(found[1].route?.track.segmentStarts).toHaveLength(2);
  });

  it("reads the old layout: totals in miles as attributes, and points inline", async () => {
    const locations = points.map(
      ({ lat, lon, timeMs }) =>
        `<Location date="${healthDate(timeMs)}" latitude="${lat}" longitude="${lon}"/>`,
    );
    const old = healthWorkoutOf(times, {
      activity: "Hiking",
      attributes: 'totalDistance="0.625" totalDistanceUnit="mi"',
      children: `<WorkoutRoute>${locations.join("\n")}</WorkoutRoute>`,
    });
    const { workouts } = await readAll({ "export.xml": healthExportOf(old) });
    expect(workouts).toMatchObject([
      { type: "hike", distanceM: expect.closeTo(1005.84), hasRoute: true },
    ]);
  });

  it("ignores the offset on its dates, which is the exporting phone's", async () => {
    const inTokyo = healthWorkoutOf(times, { children: routeReference("route_1.gpx") }).replace(
      "06:30:00 +0000",
      "15:30:00 +0900",
    );
    const { workouts } = await readAll({
      "export.xml": healthExportOf(inTokyo),
      "route_1.gpx": gpxOf(points),
    });
    expect(workouts).toMatchObject([{ startMs: MAY_MORNING_MS, utcOffsetMinutes: 60 }]);
  });

  it("keeps a workout whose route is missing or cut off, and says so", async () => {
    const alone = await readAll({ "export.xml": xml });
    expect(alone.workouts).toHaveLength(2);
    expect(alone.skipped).toEqual([{ file: "export.xml", reason: "routesMissing" }]);

    const cut = await readAll({ "export.xml": xml, "route_1.gpx": gpxOf(points).slice(0, 900) });
    expect(cut.workouts).toHaveLength(2);
    expect(cut.skipped).toEqual([{ file: "route_1.gpx", reason: "cutOff" }]);
  });

  it("does not open a route that is stored already", async () => {
    const { workouts, skipped } = await readAll(
      { "export.xml": xml, "route_1.gpx": "opening this would skip it" },
      { hasRouteAlready: () => true },
    );
    expect([workouts.length, skipped]).toEqual([2, []]);
  });

  it("keeps what comes before a cut, and what comes after a bad workout", async () => {
    const furlongs = healthWorkoutOf(times, {
      attributes: 'totalDistance="5" totalDistanceUnit="fur"',
    });
    const { workouts, skipped } = await readAll({
      "export.xml": healthExportOf(furlongs, lifting, routedRun).slice(0, -200),
    });
    expect(workouts).toMatchObject([{ type: "strength" }]);
    expect(skipped).toMatchObject([
      { reason: "damaged", detail: 'unknown unit "fur"' },
      { reason: "cutOff" },
    ]);
  });

  it("yields the same elements wherever the stream is divided", async () => {
    const bytes = bytesOf(xml);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 400 }), async (size) => {
        async function* chunks() {
          for (let at = 0; at < bytes.length; at += size) yield bytes.subarray(at, at + size);
        }
        const elements = [];
        for await (const element of workoutElements(chunks())) elements.push(element);
        expect(elements).toEqual([routedRun.trim(), lifting.trim()]);
      }),
      { examples: [[1], [2], [3]] },
    );
  });
});
