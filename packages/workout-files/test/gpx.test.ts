import {
  displace,
  metresBetween,
  NO_VEIL,
  pointsIn,
  trackFromSegments,
  veilOver,
} from "@route-receipt/workout";
import { leg, LISBON, MAY_MORNING_MS } from "@route-receipt/workout/testing";
import { gzipSync } from "fflate";
import { describe, expect, it } from "vitest";

import { bytesOf, gpxAround, gpxOf, readAll, trkOf } from "./builders";
import { writeGpx } from "../src/write-gpx";

const HOUR_MS = 3_600_000;
const points = leg({ metres: 2000, everySeconds: 5 });
const plain = gpxOf(points, { type: "running" });
const readOne = async (content: string | Uint8Array, name = "run.gpx") => {
  const { workouts, skipped } = await readAll({ [name]: content });
  expect(skipped).toEqual([]);
  expect(workouts).toHaveLength(1);
  return workouts[0];
};

describe("GPX", () => {
  it("gives the distance, time, type and place of the track", async () => {
    expect(await readOne(plain)).toMatchObject({
      type: "run",
      origin: "file",
      sourceApp: "Test Watch",
      startMs: MAY_MORNING_MS,
      activeSeconds: 500,
      distanceM: expect.closeTo(2000, 0),
      utcOffsetMinutes: 60,
      hasRoute: true,
    });
  });

  const retimed = (write: (timeMs: number) => string) =>
    plain.replace(/<time>(.*?)</g, (_, time) => `<time>${write(Date.parse(time))}<`);
  const clock = (timeMs: number) => new Date(timeMs).toISOString().slice(0, 19);

  it.each<[string, string | Uint8Array, string?]>([
    ["a byte-order mark", `\ufeff${plain}`],
    ["CRLF", plain.replaceAll("\n", "\r\n")],
    ["no line breaks", plain.replace(/\n\s*/g, "")],
    ["space before the declaration", `  \n ${plain}`],
    ["a namespace prefix", plain.replace(/<(\/?)(?=\w)/g, "<$1g:").replace("xmlns=", "xmlns:g=")],
    ["single quotes", plain.replaceAll('"', "'")],
    ["lon before lat", plain.replace(/(lat="\S+") (lon="\S+")/g, "$2 $1")],
    ["padded values", plain.replace(/<(time|type)>(.*?)</g, "<$1>\n $2 <")],
    ["CDATA", plain.replace(/<(time|type)>(.*?)</g, "<$1><![CDATA[$2]]><")],
    ["a point in a comment", plain.replace("<trkseg>", '<trkseg><!-- <trkpt lat="1" lon="1"> -->')],
    ["a comment after the end", `${plain}<!-- made by gpx tools -->`],
    ["HTML in a description", plain.replace("<name>", "<desc><style>p{}</style></desc><name>")],
    ["times with an offset", retimed((timeMs) => `${clock(timeMs - 9.5 * HOUR_MS)}-09:30`)],
    ["times with no zone", retimed(clock)],
    ["gzip", gzipSync(bytesOf(plain)), "run.gpx.gz"],
    ["an upper-case extension", plain, "RUN.GPX"],
    ["the wrong extension", plain, "run.fit"],
  ])("is the same workout with %s", async (_, content, name) => {
    expect(await readOne(content, name)).toEqual(await readOne(plain));
  });

  it("has an id that tells devices apart and holds no position", async () => {
    const workout = await readOne(plain);
    const elsewhere = leg({ from: displace(LISBON, 0, 9000), metres: 2000, everySeconds: 5 });
    expect((await readOne(gpxOf(elsewhere, { type: "running" }))).sourceId).toBe(workout.sourceId);
    expect((await readOne(gpxOf(points, { type: "running", creator: "Phone" }))).id).not.toBe(
      workout.id,
    );
  });

  it.each([
    ["trail_running", "Garmin Connect", "run"],
    ["Hiking", "OpenTracks", "hike"],
    ["EBikeRide", "StravaGPX", "ride"],
    ["mountain_biking", "Garmin Connect", "ride"],
    ["motorcycling", "Garmin Connect", "other"],
    ["kayaking", "Garmin Connect", "other"],
    ["10", "StravaGPX", "walk"],
    ["10", "Something else", "run"],
  ])("reads the type %s from %s as %s", async (type, creator, expected) => {
    expect((await readOne(gpxOf(points, { type, creator }))).type).toBe(expected);
  });

  it("knows a virtual ride by its type or its app", async () => {
    expect(await readOne(gpxOf(points, { type: "VirtualRide" }))).toMatchObject({
      type: "ride",
      virtual: true,
    });
    expect((await readOne(gpxOf(points, { creator: "Zwift" }))).virtual).toBe(true);
  });

  it("prefers the totals that the file states", async () => {
    const stats = "<s:Distance>2050</s:Distance><s:TimerTime>480</s:TimerTime>";
    const stated = plain.replace(
      "<trkseg>",
      `<extensions><s:TrackStatsExtension>${stats}</s:TrackStatsExtension></extensions><trkseg>`,
    );
    expect(await readOne(stated)).toMatchObject({ distanceM: 2050, activeSeconds: 480 });
  });

  it("joins the tracks of one outing and parts those of different days", async () => {
    const tracks = [0, 1, 24].map((hours) =>
      trkOf([leg({ startMs: MAY_MORNING_MS + hours * HOUR_MS })]),
    );
    const { workouts } = await readAll({ "all.gpx": gpxAround(tracks.join("\n")) });
    expect(workouts.map(({ activeSeconds }) => activeSeconds)).toEqual([500, 250]);
  });

  it("leaves out the plan that a recording followed", async () => {
    const plan = trkOf([leg({ metres: 9000 }).map((point) => ({ ...point, timeMs: NaN }))]);
    expect(await readOne(plain.replace("<trk>", `${plan}<trk>`))).toEqual(await readOne(plain));
  });

  it("reads an indoor session whose points have no position", async () => {
    const indoor = plain.replace(/ lat="\S+" lon="\S+"/g, "");
    expect(await readOne(indoor)).toMatchObject({
      activeSeconds: 500,
      distanceM: null,
      hasRoute: false,
    });
  });

  it("expands no entity", async () => {
    const doctype =
      '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "notes.txt">]>';
    const content = gpxOf(points, { creator: "&b;&c; &amp; &#233;" }).replace(
      "<gpx",
      `${doctype}<gpx`,
    );
    expect((await readOne(content)).sourceApp).toBe("&b;&c; & é");
  });
});

describe("a shared GPX file", () => {
  const run = { type: "run", virtual: false } as const;
  const track = trackFromSegments([points]);

  it("reads back as the same workout, and holds no metadata", async () => {
    const gpx = writeGpx(run, track, NO_VEIL)!;
    expect(await readOne(gpx)).toMatchObject({
      type: "run",
      activeSeconds: 500,
      distanceM: expect.closeTo(2000, 0),
    });
    expect(new Set(gpx.match(/(?<=<)\w+/g))).toEqual(
      new Set(["gpx", "trk", "type", "trkseg", "trkpt", "time"]),
    );
  });

  it("has no point in a zone, and no line across it", async () => {
    const zone = { ...displace(LISBON, 1000, 0), radiusM: 200 };
    const { found } = await readAll({
      "run.gpx": writeGpx(run, track, veilOver([zone], "secret"))!,
    });
    const shared = found[0].route!.track;
    const distancesM = pointsIn(shared, { from: 0, to: shared.lat.length }).map((point) =>
      metresBetween(point, zone),
    );
    expect(Math.min(...distancesM)).toBeGreaterThan(200);
    expect(shared.segmentStarts).toHaveLength(2);
  });

  it("is not written for a wholly hidden route", () => {
    const veil = veilOver([{ ...displace(LISBON, 1000, 0), radiusM: 1000 }], "secret");
    expect(writeGpx(run, track, veil)).toBeNull();
  });
});
