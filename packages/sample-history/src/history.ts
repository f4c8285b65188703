import {
  addDays,
  deviceOffsetMinutes,
  localDateAt,
  offsetInZone,
  seededRandom,
  type Track,
  type WorkoutDraft,
  type WorkoutType,
} from "@route-receipt/workout";

import { type Atlas, openAtlas } from "./atlas";
import type { City } from "./cities/city";
import { LATEST_DAY_COUNT, planDay } from "./diary";
import { recordTrack } from "./recording";
import { planSession, type Session } from "./session";

export type PlannedWorkout = {
  summary: Omit<WorkoutDraft, "track"> & { type: WorkoutType; startMs: number; endMs: number };
  /** Gives the same track each time. Null indoors. */
  drawTrack: (() => Track) | null;
};

type SampleOptions = {
  nowMs: number;
  count?: number;
  /** The time between two route points. */
  everySeconds?: number;
  seed?: string;
  /** Decides which date is today. The device's by default. */
  utcOffsetMinutes?: number;
};

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const MAX_COUNT = 20_000;
const MAX_EVERY_SECONDS = 60;
const USUAL_PER_DAY = 0.45;
/** A larger history grows denser instead of longer. */
const LONGEST_DAYS = 18 * 365;
/** The earliest start of a day's first workout and of its second. Each may be up to two hours later. */
const START_HOURS = [6.3, 17.2];

const atlases = new Map<City, Atlas>();

function atlasOf(city: City): Atlas {
  const atlas = atlases.get(city) ?? openAtlas(city);
  atlases.set(city, atlas);
  return atlas;
}

function elapsedMsOf({ stated, outdoors }: Session): number {
  return (
    (outdoors?.waitsSeconds ?? []).reduce((sum, wait) => sum + wait, stated.activeSeconds) * 1000
  );
}

/** The same ride as its bike computer tells it: started later, and with no route. */
function secondCopyOf({ summary }: PlannedWorkout): PlannedWorkout {
  return {
    summary: {
      ...summary,
      sourceId: `${summary.sourceId}:copy`,
      sourceApp: "Sample bike computer",
      startMs: summary.startMs + 40_000,
      energyKcal: undefined,
    },
    drawTrack: null,
  };
}

/** A made-up runner's workouts, newest first and ending today. The same options give the same history. */
export function sampleHistory({
  nowMs,
  count = 400,
  everySeconds = 3.5,
  seed = "sample",
  utcOffsetMinutes = deviceOffsetMinutes(nowMs),
}: SampleOptions): PlannedWorkout[] {
  if (!(count >= 0 && count <= MAX_COUNT))
    throw new RangeError(`A sample history holds at most ${MAX_COUNT} workouts.`);
  if (!(everySeconds >= 1 && everySeconds <= MAX_EVERY_SECONDS))
    throw new RangeError(`Route points are from 1 to ${MAX_EVERY_SECONDS} seconds apart.`);
  const today = localDateAt(nowMs, utcOffsetMinutes);
  const perDay = Math.max(USUAL_PER_DAY, count / LONGEST_DAYS);
  const history: PlannedWorkout[] = [];

  for (let daysAgo = 0; history.length < count; daysAgo++) {
    const date = addDays(today, -daysAgo);
    const random = seededRandom(`${seed} ${daysAgo}`);
    const { city, entries } = planDay(date, daysAgo, perDay, random);
    // The latest days keep the device's clock: the city's own may not have reached today yet.
    const zone = daysAgo < LATEST_DAY_COUNT ? { utcOffsetMinutes } : { timeZone: city.timeZone };

    const workouts = entries.flatMap((entry, slot) => {
      const offsetMinutes =
        zone.utcOffsetMinutes ?? offsetInZone(city.timeZone, Date.parse(date) + 12 * HOUR_MS) ?? 0;
      const midnightMs = Date.parse(date) - offsetMinutes * MINUTE_MS;
      const session = planSession(entry, daysAgo, atlasOf(city), random);
      const elapsedMs = elapsedMsOf(session);
      const usualMs = midnightMs + (START_HOURS[slot] + 2 * random()) * HOUR_MS;
      const startMs =
        1000 * Math.floor(Math.max(midnightMs, Math.min(usualMs, nowMs - elapsedMs)) / 1000);
      const sourceId = `sample:${seed}:${date}:${slot}`;
      const { stated, outdoors } = session;
      const workout: PlannedWorkout = {
        summary: {
          ...stated,
          ...zone,
          sourceId,
          sourceApp: "Sample watch",
          origin: "sample",
          startMs,
          endMs: startMs + elapsedMs,
        },
        drawTrack:
          outdoors &&
          (() =>
            recordTrack({
              ...outdoors,
              startMs,
              activeSeconds: stated.activeSeconds,
              everySeconds,
              seed: `${seed} ${daysAgo} ${slot}`,
            })),
      };
      return entry.isRecordedTwice ? [workout, secondCopyOf(workout)] : [workout];
    });
    history.push(...workouts.reverse());
  }
  return history.slice(0, count);
}

/** What the benchmarks run on: the same on every machine and day, with a point each second. */
export function standardHistory(count = 1000): PlannedWorkout[] {
  return sampleHistory({
    nowMs: Date.UTC(2026, 5, 14, 20),
    utcOffsetMinutes: -420,
    count,
    everySeconds: 1,
  });
}

export function draftOf({ summary, drawTrack }: PlannedWorkout): WorkoutDraft {
  return drawTrack ? { ...summary, track: drawTrack() } : summary;
}
