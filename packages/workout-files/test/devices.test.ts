import { displace, totalsOf, withDuplicatesMarked } from "@route-receipt/workout";
import { leg, LISBON, MAY_MORNING_MS } from "@route-receipt/workout/testing";
import { describe, expect, it } from "vitest";

import { FIT_SPORTS, FIT_SUB_SPORTS, fitOf, gpxOf, readAll, tcxOf } from "./builders";

const after = (seconds: number, eastM: number) =>
  leg({ startMs: MAY_MORNING_MS + seconds * 1000, from: displace(LISBON, eastM, 0) });
const first = leg();
const straightOn = after(251, 1004);
const afterPause = after(280, 1100);
const indoors = first.map((point) => ({ ...point, lat: NaN, lon: NaN }));

describe("TCX", () => {
  it("adds up its laps, and carries the line from one to the next", async () => {
    const laps = [first, straightOn].map((points) => ({ tracks: [points], distanceM: 1010 }));
    const { found } = await readAll({ "run.tcx": tcxOf(laps) });
    expect(found[0].workout).toMatchObject({
      type: "run",
      distanceM: 2020,
      activeSeconds: 500,
      energyKcal: 100,
    });
    expect(found[0].route?.track.segmentStarts).toEqual([0]);
  });

  it("takes a second track in a lap for a pause", async () => {
    const { found } = await readAll({
      "ride.tcx": tcxOf([{ tracks: [first, afterPause], distanceM: 2000 }], "Biking"),
    });
    expect(found[0].workout.type).toBe("ride");
    expect(found[0].route?.track.segmentStarts).toEqual([0, first.length]);
  });

  it("reads a workout with no positions, in the zone of its times", async () => {
    const tcx = tcxOf([{ tracks: [indoors], distanceM: 1500 }], "Other").replace(
      /StartTime="\S+"/,
      'StartTime="2026-05-02T23:30:00-07:00"',
    );
    const { workouts } = await readAll({ "swim.tcx": tcx });
    expect(workouts).toMatchObject([
      { type: "other", distanceM: 1500, hasRoute: false, localDate: "2026-05-02" },
    ]);
  });

  it("gives a workout for each sport of a multisport session", async () => {
    const activity = (tcx: string) => /<Activity .*<\/Activity>/s.exec(tcx)![0];
    const ride = tcxOf([{ tracks: [first], distanceM: 1000 }], "Biking");
    const run = tcxOf([{ tracks: [afterPause], distanceM: 1000 }]);
    const session = `<MultiSportSession><FirstSport>${activity(ride)}</FirstSport><NextSport>${activity(run)}</NextSport></MultiSportSession>`;
    const { workouts } = await readAll({ "race.tcx": ride.replace(activity(ride), session) });
    expect(workouts.map(({ type }) => type)).toEqual(["ride", "run"]);
  });
});

describe("FIT", () => {
  it("gives the session's totals and the device's zone, and breaks the line at a pause", async () => {
    const { found } = await readAll({
      "run.fit": fitOf([{ segments: [first, afterPause], distanceM: 2012.5 }], {
        utcOffsetMinutes: -420,
      }),
    });
    expect(found[0].workout).toMatchObject({
      type: "run",
      sourceApp: "Garmin Fenix 5",
      distanceM: 2012.5,
      activeSeconds: 500,
      endMs: MAY_MORNING_MS + 530_000,
      localDate: "2026-05-02",
    });
    expect(found[0].route?.track.segmentStarts).toEqual([0, first.length]);
  });

  it("gives each leg of a race its own type and its own points", async () => {
    const { found } = await readAll({
      "race.fit": fitOf([
        { sport: FIT_SPORTS.swim, segments: [indoors], distanceM: 400 },
        { sport: FIT_SPORTS.ride, segments: [straightOn], distanceM: 1000 },
        { sport: FIT_SPORTS.run, segments: [after(502, 2008)], distanceM: 990 },
      ]),
    });
    expect(
      found.map(({ workout, route }) => [workout.type, workout.distanceM, route?.track.lat.length]),
    ).toEqual([
      ["other", 400, undefined],
      ["ride", 1000, 251],
      ["run", 990, 251],
    ]);
  });

  it.each([
    [FIT_SPORTS.run, FIT_SUB_SPORTS.treadmill, { type: "run", hasRoute: false }],
    [FIT_SPORTS.ride, FIT_SUB_SPORTS.virtual, { type: "ride", virtual: true }],
    [FIT_SPORTS.training, FIT_SUB_SPORTS.strength, { type: "strength" }],
    [FIT_SPORTS.hike, 0, { type: "hike", hasRoute: true }],
  ])("reads sport %i, kind %i as %o", async (sport, subSport, expected) => {
    const { workouts } = await readAll({
      "a.fit": fitOf([{ sport, subSport, segments: [first], distanceM: 1000 }]),
    });
    expect(workouts).toMatchObject([expected]);
  });

  it("measures the records of a file that has no session", async () => {
    const { workouts } = await readAll({
      "a.fit": fitOf([{ segments: [first], distanceM: 0 }], { sessions: false }),
    });
    expect(workouts).toMatchObject([
      { type: "run", activeSeconds: 250, distanceM: expect.closeTo(1000, 0) },
    ]);
  });
});

it("counts one run once, whatever formats and devices recorded it", async () => {
  const fitLegs = [{ segments: [first], distanceM: 1000 }];
  const { workouts } = await readAll({
    "a.gpx": gpxOf(first),
    "a.tcx": tcxOf([{ tracks: [first], distanceM: 1000 }]),
    "a.fit": fitOf(fitLegs),
    "b.fit": fitOf(fitLegs, { serial: 8 }),
  });
  expect(new Set(workouts.map(({ id }) => id)).size).toBe(4);
  expect(totalsOf(withDuplicatesMarked(workouts))).toMatchObject({ count: 1, distanceM: 1000 });
});
