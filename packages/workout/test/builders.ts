import { displace, settleWorkout, trackFromSegments } from "../src";
import type { Position, RoutePoint, SettledWorkout, Workout, WorkoutDraft } from "../src";

export const LISBON = { lat: 38.7223, lon: -9.1393 };
export const MAY_MORNING_MS = Date.parse("2026-05-03T06:30:00Z");
export const DAY_MS = 86_400_000;

type Leg = {
  from?: Position;
  startMs?: number;
  metres?: number;
  speed?: number;
  bearing?: number;
  everySeconds?: number;
};

/** A straight leg at a steady speed, due east unless told otherwise. */
export function leg({
  from = LISBON,
  startMs = MAY_MORNING_MS,
  metres = 1000,
  speed = 4,
  bearing = 90,
  everySeconds = 1,
}: Leg = {}): RoutePoint[] {
  const steps = Math.ceil(metres / speed / everySeconds);
  const radians = (bearing * Math.PI) / 180;
  return Array.from({ length: steps + 1 }, (_, step) => {
    const coveredM = Math.min(metres, step * speed * everySeconds);
    const position = displace(from, coveredM * Math.sin(radians), coveredM * Math.cos(radians));
    return { ...position, timeMs: startMs + (coveredM / speed) * 1000 };
  });
}

export function draftOf(overrides: Partial<WorkoutDraft> = {}): WorkoutDraft {
  return { sourceId: "test", sourceApp: "Test", origin: "file", type: "run", ...overrides };
}

export function settled(overrides: Partial<WorkoutDraft>): SettledWorkout {
  const settlement = settleWorkout(draftOf(overrides));
  if ("refused" in settlement) throw new Error(`Refused: ${settlement.refused}`);
  return settlement;
}

export function settledAlong(
  points: RoutePoint[],
  overrides: Partial<WorkoutDraft> = {},
): SettledWorkout {
  return settled({ track: trackFromSegments([points]), ...overrides });
}

/** A route-less 5 km run in UTC, with an id of its own for each start and type. */
export function workoutAt(start: string, overrides: Partial<Workout> = {}): Workout {
  const startMs = Date.parse(start);
  const sourceId = `${start} ${overrides.type ?? "run"}`;
  const { workout } = settled({
    sourceId,
    startMs,
    activeSeconds: 1500,
    distanceM: 5000,
    utcOffsetMinutes: 0,
  });
  return { ...workout, ...overrides };
}
