import { DAY_MS, leg, MAY_MORNING_MS } from "@route-receipt/workout/testing";
import { gzipSync, zipSync } from "fflate";
import { describe, expect, it } from "vitest";

import { fileFromBytes, readWorkoutFiles } from "../src";
import { bytesOf, FIT_FILE_TYPES, fitOf, gpxOf, readAll, tcxOf } from "./builders";
import { entryOf } from "../src/containers/entry";
import { seekable } from "../src/containers/seekable";

const onDay = (day: number) => leg({ startMs: MAY_MORNING_MS + day * DAY_MS, everySeconds: 5 });
const gpx = bytesOf(gpxOf(onDay(0)));
const fitOn = (day: number, fileType?: number) =>
  fitOf([{ segments: [onDay(day)], distanceM: 1000 }], { fileType });

/** Rewrites a zip of one file as an archiver does past 4 GB. */
function asZip64(zip: Uint8Array): Uint8Array {
  const end = Buffer.from(zip.slice(-22));
  const offset = end.readUInt32LE(16);
  const listing = Buffer.from(zip.slice(offset, -22));
  const extra = Buffer.alloc(28);
  extra.writeUInt32LE(0x0018_0001);
  [24, 20, 42].forEach((at, order) => {
    extra.writeUInt32LE(listing.readUInt32LE(at), 4 + 8 * order);
    listing.writeUInt32LE(0xffffffff, at);
  });
  listing.writeUInt16LE(extra.length, 30);

  const records = Buffer.alloc(56 + 20);
  records.writeUInt32LE(0x06064b50);
  records.writeUInt32LE(listing.length + extra.length, 40);
  records.writeUInt32LE(offset, 48);
  records.writeUInt32LE(0x07064b50, 56);
  records.writeUInt32LE(offset + listing.length + extra.length, 64);
  return Buffer.concat([zip.slice(0, offset), listing, extra, records, end.fill(0xff, 8, 20)]);
}

describe("a zip", () => {
  it("made on a Mac gives the same workouts, and nothing is said of its extras", async () => {
    const zip = zipSync({
      "runs/": new Uint8Array(),
      "runs/.DS_Store": bytesOf("\0\0\0\x01Bud1"),
      "runs/Läufe.GPX": [gpx, { level: 0 }],
      "runs/finish.jpg": bytesOf("JFIF"),
      "__MACOSX/runs/._Läufe.GPX": bytesOf("\0\x05\x16\x07"),
    });
    const { found, workouts, skipped } = await readAll({ "runs.zip": zip });
    expect([workouts, skipped]).toEqual([(await readAll({ "a.gpx": gpx })).workouts, []]);
    expect(found[0].file).toBe("runs.zip/runs/Läufe.GPX");
  });

  it("is read in its Zip64 form", async () => {
    expect(
      (await readAll({ "big.zip": asZip64(zipSync({ "a.gpx": gpx })) })).workouts,
    ).toHaveLength(1);
  });

  it("from Garmin is read through its inner zips, past the files of sleep and settings", async () => {
    const uploads = zipSync({
      "ana_1.fit": fitOn(0),
      "ana_2.fit": fitOn(1, FIT_FILE_TYPES.monitoring),
      "ana_3.fit": fitOf([], { fileType: FIT_FILE_TYPES.settings }),
      "ana_4.fit": fitOn(2),
    });
    const { workouts, skipped } = await readAll({
      "garmin.zip": zipSync({
        "DI_CONNECT/DI-Connect-User/profile.json": bytesOf("{}"),
        "DI_CONNECT/DI-Connect-Uploaded-Files/UploadedFiles_0-_Part1.zip": uploads,
      }),
    });
    expect([workouts.map(({ localDate }) => localDate), skipped]).toEqual([
      ["2026-05-03", "2026-05-05"],
      [],
    ]);
  });

  it("from Strava takes types, and activities that were typed in, from its list", async () => {
    const tcx = `          ${tcxOf([{ tracks: [onDay(1)], distanceM: 1000 }], "Other")}`;
    const list = `Activity ID,Activity Date,Activity Name,Activity Type,Elapsed Time,Distance,Filename,Elapsed Time,Moving Time,Distance
1,"May 3, 2026, 6:30:00 AM","Watopia, again",Virtual Ride,250,1.00,activities/1.gpx,250.0,250.0,1000.0
2,"May 4, 2026, 6:30:00 AM","Up
and down",Hike,250,1.00,activities/2.tcx.gz,250.0,250.0,1000.0
3,"May 5, 2026, 1:00:00\u202fPM",Treadmill,Run,1600,5.00,,1600.0,1500.0,5000.0
4,"May 6, 2026, 1:00:00 PM",Edited in a spreadsheet,Run,1600,5.00,,1600.0,1500.0,"5,000"\r
`;
    const { workouts, skipped } = await readAll({
      "export_1.zip": zipSync({
        "activities/1.gpx": gpx,
        "activities/2.tcx.gz": gzipSync(bytesOf(tcx)),
        "activities.csv": bytesOf(list),
        "bikes.csv": bytesOf("Bike Name\n"),
      }),
    });
    expect(skipped).toMatchObject([{ reason: "damaged", detail: '"5,000" is not a number' }]);
    expect(workouts).toMatchObject([
      {
        type: "run",
        startMs: Date.parse("2026-05-05T13:00Z"),
        distanceM: 5000,
        activeSeconds: 1500,
      },
      { type: "ride", virtual: true },
      { type: "hike", hasRoute: true },
    ]);
  });

  it("from Strava gives the same distances whatever the order of the list's columns", async () => {
    const { workouts, skipped } = await readAll({
      "activities.csv": `Distance,Moving Time,Filename,Activity Type,Elapsed Time,Distance,Activity Date
5000.0,1500.0,,Run,1600,5.00,"May 3, 2026, 6:30:00 AM"
8046.7,2400.0,,Run,2400,5.00,"May 4, 2026, 6:30:00 AM"
"1,640",1800.0,,Swim,1800,1500.0,"May 5, 2026, 6:30:00 AM"
"5,000",1500.0,,Run,1600,5.00,"May 6, 2026, 6:30:00 AM"
5000.0,1500.0,,Run,1600,"5,00","May 7, 2026, 6:30:00 AM"
`,
    });
    expect(workouts.map(({ distanceM }) => distanceM)).toEqual([5000, 8046.7, 1500, 5000]);
    expect(skipped).toMatchObject([{ reason: "damaged", detail: '"5,000" is not a number' }]);
  });

  it("larger than memory allows is read at any offset, backwards too", async () => {
    const bytes = new Uint8Array(40e6);
    bytes.set([1, 2, 3], 131_071);
    bytes.set([7, 8, 9], bytes.length - 3);
    const file = await seekable({
      ...entryOf(fileFromBytes("inner.zip", bytes)),
      plain: undefined,
    });
    expect([...(await file.read(bytes.length - 3, 3))]).toEqual([7, 8, 9]);
    expect([...(await file.read(131_071, 3))]).toEqual([1, 2, 3]);
  });
});

describe("reading", () => {
  const files = Object.fromEntries([0, 1, 2, 3].map((day) => [`${day}.gpx`, gpxOf(onDay(day))]));

  it("reports progress that only grows, up to the whole", async () => {
    const shares: number[] = [];
    await readAll(files, { onProgress: (share) => void shares.push(share) });
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(shares.at(-1)).toBe(1);
  });

  it("stops when cancelled, and blames no file", async () => {
    const controller = new AbortController();
    const { workouts, skipped } = await readAll(files, {
      signal: controller.signal,
      onProgress: (share) => void (share > 0.6 && controller.abort()),
    });
    expect([workouts.length, skipped]).toEqual([2, []]);
  });

  it("passes on what the system says of a file that it cannot open", async () => {
    const locked = {
      name: "a.gpx",
      size: 10,
      read: () => Promise.reject(new Error("permission denied")),
    };
    const findings = [];
    for await (const finding of readWorkoutFiles([locked])) findings.push(finding);
    expect(findings).toEqual([
      { file: "a.gpx", reason: "unreadable", detail: "permission denied" },
    ]);
  });
});
