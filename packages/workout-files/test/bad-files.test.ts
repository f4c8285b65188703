import { gzipSync as nativeGzip } from "node:zlib";

import { LIMITS } from "@route-receipt/workout";
import { splitsSchema, workoutSchema } from "@route-receipt/workout/schemas";
import { DAY_MS, leg, MAY_MORNING_MS, settledAlong } from "@route-receipt/workout/testing";
import fc from "fast-check";
import { gzipSync, zipSync } from "fflate";
import { FitEncoder } from "fit-file-parser/encoder";
import { describe, expect, it } from "vitest";

import { readWorkoutFiles, type SkipReason } from "../src";
import {
  bytesOf,
  type Content,
  FIT_FILE_TYPES,
  fitOf,
  gpxAround,
  gpxOf,
  HEALTH_HEAD,
  healthExportOf,
  healthWorkoutOf,
  readAll,
  routeReference,
  tcxOf,
} from "./builders";
import { writeBackup } from "../src/backup";

const points = leg({ everySeconds: 10 });
const gpx = gpxOf(points);
const tcx = tcxOf([{ tracks: [points], distanceM: 1000 }]);
const fitLegs = [{ segments: [points], distanceM: 1000 }];
const fit = fitOf(fitLegs);
const zip = zipSync({ "a.gpx": bytesOf(gpx) });
const gzip = gzipSync(bytesOf(gpx));
const good = gpxOf(leg({ startMs: MAY_MORNING_MS - DAY_MS, everySeconds: 10 }));

const half = (content: Content) => content.slice(0, content.length >> 1);
const withByte = (bytes: Uint8Array, at: number, value: number) =>
  bytes.map((old, i) => (i === at ? value : old));
const listingAt = Buffer.from(zip).indexOf("PK\x01\x02");
const nest = (inner: Uint8Array, depth: number): Uint8Array =>
  depth ? nest(zipSync({ "in.zip": inner }), depth - 1) : inner;

describe("a bad file is named with its cause and costs no other", () => {
  it.each<[string, SkipReason, () => Content]>([
    ["empty.gpx", "empty", () => ""],
    ["blank.gpx", "empty", () => "\ufeff\r\n"],
    ["cut.gpx", "cutOff", () => half(gpx)],
    ["cut-at-the-last-tag.gpx", "cutOff", () => gpx.slice(0, -3)],
    ["cut.tcx", "cutOff", () => half(tcx)],
    ["cut.fit", "cutOff", () => half(fit)],
    ["cut.gpx.gz", "cutOff", () => half(gzip)],
    ["cut.zip", "cutOff", () => half(zip)],
    ["unclosed.gpx", "damaged", () => gpx.replace("</ele>", "")],
    ["open-comment.gpx", "damaged", () => gpx.replace(/(<\/trkpt>.{900,}?)<trkpt/s, "$1<!--")],
    ["two-in-one.gpx", "damaged", () => gpx + good],
    ["script.gpx", "damaged", () => gpx.replace("<trk>", "<script><trk>")],
    ["commas.gpx", "damaged", () => gpx.replace(/(lat|lon)="(-?\d+)\./g, '$1="$2,')],
    ["commas.tcx", "damaged", () => tcx.replace(">1000<", ">1.000,5<")],
    ["flipped.fit", "damaged", () => withByte(fit, 200, fit[200] ^ 1)],
    ["photo.gpx", "unknownFormat", () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16)],
    ["sign-in-page.gpx", "unknownFormat", () => "<!DOCTYPE html><html><body>gpx</body></html>"],
    ["notepad.gpx", "utf16", () => Buffer.from(`\ufeff${gpx}`, "utf16le")],
    ["password.zip", "locked", () => withByte(zip, listingAt + 8, 1)],
    ["bzip2.zip", "unknownCompression", () => withByte(zip, listingAt + 10, 12)],
    ["dolls.zip", "nestedTooDeep", () => nest(zip, 5)],
    ["photos.zip", "noWorkouts", () => zipSync({ "a.jpg": bytesOf("JFIF") })],
    ["waypoints.gpx", "noWorkouts", () => gpxAround('<wpt lat="1" lon="1"/>')],
    ["sleep.fit", "noWorkouts", () => fitOf([], { fileType: FIT_FILE_TYPES.monitoring })],
    ["export.xml", "noWorkouts", () => healthExportOf()],
    ["drawn.gpx", "plannedRoute", () => gpx.replace(/<time>.*?<\/time>/g, "")],
    ["1901.gpx", "plannedRoute", () => gpx.replaceAll("2026-", "1901-")],
    ["route.gpx", "plannedRoute", () => gpxAround('<rte><rtept lat="1" lon="1"/></rte>')],
    ["course.fit", "plannedRoute", () => fitOf(fitLegs, { fileType: FIT_FILE_TYPES.course })],
    [
      "course.tcx",
      "plannedRoute",
      () => tcx.replaceAll("Activities", "Courses").replaceAll("Activity", "Course"),
    ],
    [
      "bomb.gpx.gz",
      "tooLarge",
      () =>
        nativeGzip(Buffer.alloc(LIMITS.workoutFileBytes + 1, " ").fill("<gpx>", 0, 5), {
          level: 1,
        }),
    ],
    [
      "endless.gpx",
      "tooManyPoints",
      () =>
        gpxAround(
          `<trk><trkseg>${'<trkpt lat="1" lon="1"/>'.repeat(LIMITS.pointsPerWorkout + 1)}</trkseg></trk>`,
        ),
    ],
  ])("%s: %s", async (name, reason, content) => {
    const { workouts, skipped } = await readAll({ [name]: content(), "good.gpx": good });
    expect(skipped).toMatchObject([{ file: expect.stringContaining(name), reason }]);
    expect(workouts).toMatchObject([{ localDate: "2026-05-02" }]);
  });

  it("says on which line the XML goes wrong", async () => {
    const { skipped } = await readAll({ "a.gpx": gpx.replace("</name>", "</nmae>") });
    expect(skipped).toEqual([{ file: "a.gpx", reason: "damaged", detail: "line 4" }]);
  });

  it.each([
    ["tooLarge", gpx, LIMITS.workoutFileBytes],
    ["exportTooLarge", HEALTH_HEAD, LIMITS.healthExportBytes],
  ])("%s is said after one read", async (reason, head, limitBytes) => {
    let readCount = 0;
    const read = async (_: number, length: number) => (readCount++, bytesOf(head.padEnd(length)));
    const findings = [];
    for await (const finding of readWorkoutFiles([{ name: "huge", size: limitBytes + 1, read }]))
      findings.push(finding);
    expect([findings, readCount]).toEqual([[{ file: "huge", reason }], 1]);
  });

  it("stops at the limit of workouts", async () => {
    const many = Array.from({ length: LIMITS.workouts + 5 }, (_, i) =>
      healthWorkoutOf({
        startMs: MAY_MORNING_MS + i * 60_000,
        endMs: MAY_MORNING_MS + i * 60_000 + 1000,
      }),
    );
    const { workouts, skipped } = await readAll({ "export.xml": healthExportOf(many.join("")) });
    expect([workouts.length, skipped]).toEqual([
      LIMITS.workouts,
      [{ file: "export.xml", reason: "tooManyWorkouts" }],
    ]);
  });
});

it("answers for any mutated file, with sound figures or a reason", async () => {
  let backup = "";
  for await (const line of writeBackup([{ ...settledAlong(points), typeChosen: false }]))
    backup += line;
  const health = healthExportOf(
    healthWorkoutOf(
      { startMs: MAY_MORNING_MS, endMs: MAY_MORNING_MS + 250_000 },
      {
        attributes: 'totalDistance="1" totalDistanceUnit="km"',
        children: routeReference("route.gpx"),
      },
    ),
  );
  const stored = zipSync(
    { "export.xml": bytesOf(health), "route.gpx": bytesOf(gpx) },
    { level: 0 },
  );
  const originals = [gpx, tcx, fit, gzip, zip, stored, health, backup].map(bytesOf);
  const splice = fc.record({
    at: fc.nat(),
    removed: fc.oneof(fc.nat(3), fc.nat(300)),
    added: fc.oneof(
      fc.uint8Array({ maxLength: 4 }),
      fc
        .constantFrom("<", '"', "<!--", "<![CDATA[", "<style>", "</", "-", "9e99", "99999999")
        .map(bytesOf),
    ),
    overwrites: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...originals),
      fc.array(splice, { minLength: 1, maxLength: 4 }),
      async (original, splices) => {
        let bytes = Buffer.from(original);
        for (const { at, removed, added, overwrites } of splices) {
          const from = at % (bytes.length + 1);
          bytes = Buffer.concat([
            bytes.subarray(0, from),
            added,
            bytes.subarray(from + (overwrites ? added.length : removed)),
          ]);
        }
        // With its checksum mended, a FIT file's damage reaches the parser.
        if (original === fit && bytes.length === fit.length)
          bytes.writeUInt16LE(FitEncoder.calculateCRC(bytes.subarray(0, -2)), bytes.length - 2);

        const { found, skipped } = await readAll({ mutant: bytes, "good.gpx": good });
        expect(found.at(-1)?.file).toBe("good.gpx");
        expect(found.length + skipped.length).toBeGreaterThan(1);
        for (const { workout, route } of found) {
          workoutSchema.parse(workout);
          if (route) splitsSchema.parse(route.splits);
        }
      },
    ),
    { numRuns: 1500 },
  );
});
