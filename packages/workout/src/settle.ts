import { localDateAt } from "./calendar";
import type { Units } from "./figures";
import { stableId } from "./identity";
import { LIMITS } from "./limits";
import { resolveUtcOffset, type ZoneHints } from "./time-zone";
import { type CleanTrack, cleanTrack } from "./track/clean";
import { withCountedTimesSpread } from "./track/counted-times";
import { activeMsOf, climbOf, lengthM, type Split, splitsOf } from "./track/measure";
import { type Outline, outlineOf } from "./track/outline";
import { inferType } from "./track/steps";
import { EARLIEST_TIME_MS, LATEST_TIME_MS } from "./track/stretches";
import { positionOf, type Track } from "./track/track";
import type { Origin, Workout, WorkoutType } from "./workout";

/** A workout as its source tells it. Whatever the source does not state is left out. */
export type WorkoutDraft = ZoneHints & {
  /** The same on every import. The id is made from it, so it must hold no position. */
  sourceId: string;
  sourceApp: string;
  origin: Origin;
  type?: WorkoutType;
  startMs?: number;
  endMs?: number;
  activeSeconds?: number;
  distanceM?: number;
  energyKcal?: number;
  climbM?: number;
  virtual?: boolean;
  /** On a treadmill or trainer: any GPS points are noise. */
  indoor?: boolean;
  track?: Track;
};

export type Route = { track: Track; outline: Outline; splits: Record<Units, Split[]> };
export type SettledWorkout = { workout: Workout; route: Route | null };

type Refusal = "plannedRoute" | "noTimes" | "tooManyPoints";
type Settlement = SettledWorkout | { refused: Refusal };

/** A shorter track is a phone lying on a table. */
const MIN_ROUTE_M = 5;
/** A stated figure beyond these is a damaged field, such as all bits set. */
const MAX_STATED = {
  seconds: 365 * 86_400,
  distanceM: 20e6,
  energyKcal: 1e6,
  climbM: 1e6,
} as const;

const stated = (value: number | undefined, max: number): number | undefined =>
  value && value > 0 && value <= max ? value : undefined;
const usableTime = (timeMs: number | undefined): number | undefined =>
  timeMs !== undefined && timeMs >= EARLIEST_TIME_MS && timeMs < LATEST_TIME_MS
    ? timeMs
    : undefined;

/** The one way from any source to a workout. What the source states wins, and the track supplies the rest. */
export function settleWorkout(draft: WorkoutDraft): Settlement {
  const pointCount = draft.track?.lat.length ?? 0;
  if (pointCount > LIMITS.pointsPerWorkout) return { refused: "tooManyPoints" };

  const timed = draft.track && isMostlyTimed(draft.track) ? draft.track : null;
  const raw = timed && draft.type !== "ride" ? withCountedTimesSpread(timed) : timed;
  const type = draft.type ?? (raw ? inferType(raw) : "other");
  const clean = raw && cleanTrack(raw, type);
  const firstMs = usableTime(draft.startMs) ?? clean?.track.timeMs[0];
  if (firstMs === undefined)
    return { refused: pointCount > 1 && !raw ? "plannedRoute" : "noTimes" };

  const statedSeconds = stated(draft.activeSeconds, MAX_STATED.seconds);
  const startMs = Math.round(firstMs);
  const lastMs =
    usableTime(draft.endMs) ?? clean?.track.timeMs.at(-1) ?? startMs + (statedSeconds ?? 0) * 1000;
  const endMs = Math.max(startMs, Math.round(lastMs));

  const travelled =
    clean && lengthM(clean) >= MIN_ROUTE_M && (draft.virtual || !draft.indoor) ? clean : null;
  const activeSeconds = Math.round(
    statedSeconds ?? (travelled ? activeMsOf(travelled.track) : endMs - startMs) / 1000,
  );
  const statedDistanceM = stated(draft.distanceM, MAX_STATED.distanceM);
  const distanceM = statedDistanceM ?? (travelled && lengthM(travelled));
  const route = travelled && routeOf(travelled, { distanceM: distanceM ?? 0, activeSeconds });
  // A game world's coordinates say nothing of where the rider sat.
  const start = clean?.track.lat.length && !draft.virtual ? positionOf(clean.track, 0) : null;
  const utcOffsetMinutes = resolveUtcOffset(startMs, draft, start);

  const workout: Workout = {
    id: stableId(draft.sourceId),
    sourceId: draft.sourceId,
    sourceApp: draft.sourceApp,
    origin: draft.origin,
    type,
    startMs,
    endMs,
    utcOffsetMinutes,
    localDate: localDateAt(startMs, utcOffsetMinutes),
    activeSeconds,
    distanceM,
    distanceStated: statedDistanceM !== undefined,
    energyKcal: stated(draft.energyKcal, MAX_STATED.energyKcal) ?? null,
    climbM: stated(draft.climbM, MAX_STATED.climbM) ?? (route && climbOf(route.outline.altM)),
    hasRoute: route !== null,
    virtual: draft.virtual ?? false,
    hidden: false,
    cityId: null,
    cityName: null,
    duplicateOf: null,
  };
  return { workout, route };
}

function routeOf(clean: CleanTrack, printed: { distanceM: number; activeSeconds: number }): Route {
  return {
    track: clean.track,
    outline: outlineOf(clean.track),
    splits: { km: splitsOf(clean, printed, "km"), mi: splitsOf(clean, printed, "mi") },
  };
}

/** Judged on a sample. A plan has no times, or the moment of saving on every point. */
function isMostlyTimed({ timeMs }: Track): boolean {
  const stride = Math.ceil(timeMs.length / 64);
  const sample: (number | undefined)[] = [];
  for (let i = 0; i < timeMs.length; i += stride) sample.push(usableTime(timeMs[i]));
  const timed = sample.filter((time) => time !== undefined);
  return timed.length > sample.length / 2 && timed.some((time) => time !== timed[0]);
}
