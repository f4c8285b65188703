import {
  findDuplicates,
  localDateAt,
  metresBetween,
  positionOf,
  settleWorkout,
  streakOn,
  WORKOUT_TYPES,
} from "@route-receipt/workout";
import { describe, expect, it } from "vitest";

import { draftOf, type PlannedWorkout, sampleHistory, standardHistory } from "../src";

const NOW = { nowMs: Date.UTC(2026, 8, 17, 19), utcOffsetMinutes: -420 };
const HOUR_MS = 3_600_000;

function settle(planned: PlannedWorkout) {
  const settled = settleWorkout(draftOf(planned));
  if ("refused" in settled) throw new Error(settled.refused);
  return settled;
}

describe("the sample history", () => {
  const history = sampleHistory(NOW);
  const settled = history.map(settle);
  const workouts = settled.map(({ workout }) => workout);

  it("is the same for one seed and different for another", () => {
    const drafts = (seed?: string) => sampleHistory({ ...NOW, count: 3, seed }).map(draftOf);
    expect(drafts()).toEqual(history.slice(0, 3).map(draftOf));
    expect(drafts("another")[0].track).not.toEqual(drafts()[0].track);
  });

  it("covers about two years, every type and three cities", () => {
    expect(new Set(workouts.map(({ id }) => id)).size).toBe(400);
    expect((NOW.nowMs - workouts[399].startMs) / (365 * 24 * HOUR_MS)).toBeCloseTo(2, 0);
    expect(new Set(workouts.map(({ type }) => type))).toEqual(new Set(WORKOUT_TYPES));
    const regions = settled.flatMap(({ route }) =>
      route ? Math.floor(route.track.lon[0] / 10) : [],
    );
    expect(new Set(regions)).toEqual(new Set([-13, -8, 0]));
  });

  it("has a marathon, a treadmill run, a hike that climbs and a ride recorded twice", () => {
    const runs = workouts.filter(({ type }) => type === "run");
    expect(runs.some(({ distanceM }) => distanceM! >= 42_195)).toBe(true);
    expect(runs.some(({ hasRoute, distanceM }) => !hasRoute && distanceM! > 0)).toBe(true);
    expect(workouts.some(({ type, climbM }) => type === "hike" && climbM! > 300)).toBe(true);
    const duplicates = findDuplicates(workouts);
    const copies = workouts.filter(({ id }) => duplicates.has(id));
    expect(new Set(copies.map(({ sourceApp }) => sourceApp))).toEqual(
      new Set(["Sample bike computer"]),
    );
  });

  it("keeps every point and pause through the import rules", () => {
    history.forEach(({ drawTrack }, index) => {
      const drawn = drawTrack?.();
      const kept = settled[index].route?.track;
      expect(kept?.lat.length).toBe(drawn?.lat.length);
      expect(kept?.segmentStarts).toEqual(drawn?.segmentStarts);
    });
  });

  it("states the distance and times that its tracks show", () => {
    for (const { workout, route } of settled) {
      if (!route) continue;
      const { track } = route;
      let lengthM = 0;
      for (let i = 1; i < track.lat.length; i++)
        lengthM += metresBetween(positionOf(track, i - 1), positionOf(track, i));
      expect(Math.abs(lengthM / workout.distanceM! - 1)).toBeLessThan(0.03);
      expect(track.timeMs[0]).toBe(workout.startMs);
      expect(track.timeMs.at(-1)).toBeLessThanOrEqual(workout.endMs);
    }
  });

  it.each([-660, -480, 0, 330, 840])(
    "ends today on a streak at %i minutes from UTC",
    (utcOffsetMinutes) => {
      for (const hour of [0.1, 1.5, 7, 23.9]) {
        const nowMs = Date.UTC(2027, 0, 1) + hour * HOUR_MS - utcOffsetMinutes * 60_000;
        const latest = sampleHistory({ nowMs, utcOffsetMinutes, count: 12, everySeconds: 30 }).map(
          (planned) => settle(planned).workout,
        );
        const today = localDateAt(nowMs, utcOffsetMinutes);
        expect(latest[0]).toMatchObject({ type: "run", hasRoute: true, localDate: today });
        expect(hour < 1 ? latest[0].startMs : latest[0].endMs).toBeLessThanOrEqual(nowMs);
        expect(streakOn(today, new Set(latest.map(({ localDate }) => localDate)))).toBe(6);
      }
    },
  );

  it("refuses sizes that it cannot make", () => {
    expect(() => sampleHistory({ ...NOW, count: 1e6 })).toThrow("at most 20000");
    expect(() => sampleHistory({ ...NOW, everySeconds: 0 })).toThrow("seconds apart");
  });
});

describe("the standard history", () => {
  it("holds about 2.8 million points", () => {
    const routed = standardHistory().filter(({ drawTrack }) => drawTrack);
    expect(routed[0].drawTrack!().lat).toHaveLength(routed[0].summary.activeSeconds! + 1);
    const points = routed.reduce((sum, { summary }) => sum + summary.activeSeconds! + 1, 0);
    expect(Math.abs(points - 2.8e6)).toBeLessThan(0.1e6);
  });

  it("has no accidental overlap among 10,000 workouts, newest first", () => {
    const history = standardHistory(10_000).map(({ summary }) => summary);
    expect(history).toHaveLength(10_000);
    const watched = history.filter(({ sourceApp }) => sourceApp === "Sample watch");
    expect(watched.filter(({ endMs }, index) => endMs > watched[index - 1]?.startMs)).toEqual([]);
  });
});
