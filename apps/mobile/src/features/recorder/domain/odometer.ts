import {
  type Effort,
  judgeStep,
  metresBetween,
  type Position,
  type Step,
  type WorkoutType,
  wrapLon,
} from "@route-receipt/workout";

import type { Fix } from "./fix";
import { createTrail, type Trail } from "./trail";

/** How far from the last point a fix must be to count: a floor, and a multiple of its accuracy. */
const REACH = {
  moving: { metres: 5, accuracies: 1 },
  standing: { metres: 15, accuracies: 3 },
} as const;
/** Slower than this over a step is standing, whatever the type. */
const STANDING_SPEED = 0.6;
const SMOOTHING_MS = 3000;
/** A stop is marked this often, so that its time falls in the right split. */
const STANDING_MARK_MS = 30_000;
/** This many fixes that agree with each other outvote the route so far. */
const TRUSTED_STRAYS = 4;
const PACE_MEMORY_MS = 20_000;
const PACE_LOST_MS = 15_000;

export type Odometer = {
  trail: Trail;
  /** Fixes come in order of time. No distance is counted from one lap to the next. */
  add(fix: Fix, lap: number): void;
  distanceM(): number;
  /** The last twenty seconds or so, or null at a standstill. */
  recentEffort(nowMs: number): Effort | null;
};

type Segment = {
  lap: number;
  lastFix: Fix;
  /** The trail's last point. */
  tip: Fix;
  movedAtMs: number;
  /** A running mean of the fixes, and where it was at the last step. Jitter barely moves it. */
  mean: Position;
  meanAtStep: Position;
  /** Sums in which older steps count for less and less. */
  recent: { metres: number; ms: number } | null;
};

function towards(from: Position, to: Position, share: number): Position {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: wrapLon(from.lon + wrapLon(to.lon - from.lon) * share),
  };
}

/** Turns fixes into a route and its length. The same fixes always give the same result. */
export function createOdometer(type: WorkoutType): Odometer {
  const trail = createTrail();
  let distanceM = 0;
  let open: Segment | null = null;
  let strays: Fix[] = [];

  const judge = (from: Fix, to: Fix): Step =>
    judgeStep(type, metresBetween(from, to), to.timeMs - from.timeMs);

  function openSegment(fix: Fix, lap: number): void {
    const movedAtMs = fix.timeMs;
    open = { lap, lastFix: fix, tip: fix, movedAtMs, mean: fix, meanAtStep: fix, recent: null };
    trail.add(fix, true);
  }

  function holdStray(fix: Fix, lap: number): void {
    const agreeing = strays.length > 0 && judge(strays[strays.length - 1], fix) === "move";
    strays = agreeing ? [...strays, fix] : [fix];
    if (strays.length < TRUSTED_STRAYS) return;
    const [first, ...rest] = strays;
    openSegment(first, lap);
    for (const stray of rest) add(stray, lap);
  }

  function step(segment: Segment, fix: Fix): void {
    const metres = metresBetween(segment.tip, fix);
    const ms = fix.timeMs - segment.movedAtMs;
    const fade = Math.exp(-ms / PACE_MEMORY_MS);
    const { recent } = segment;
    distanceM += metres;
    // The first step after a stop includes the stop, which is no part of the pace.
    segment.recent = recent
      ? { metres: recent.metres * fade + metres, ms: recent.ms * fade + ms }
      : { metres: 0, ms: 0 };
    segment.tip = fix;
    segment.movedAtMs = fix.timeMs;
    segment.meanAtStep = segment.mean;
    trail.add(fix, false);
  }

  function follow(segment: Segment, fix: Fix): void {
    const reachM = ({ metres, accuracies }: (typeof REACH)[keyof typeof REACH]): number =>
      Math.max(metres, accuracies * Math.max(fix.accuracyM, segment.tip.accuracyM));
    const sinceFixMs = fix.timeMs - segment.lastFix.timeMs;
    const stillSeconds = (segment.lastFix.timeMs - segment.movedAtMs) / 1000;
    segment.mean = towards(segment.mean, fix, 1 - Math.exp(-sinceFixMs / SMOOTHING_MS));
    segment.lastFix = fix;
    if (stillSeconds * STANDING_SPEED > reachM(REACH.moving)) segment.recent = null;

    const reach = segment.recent ? REACH.moving : REACH.standing;
    if (metresBetween(segment.meanAtStep, segment.mean) >= reachM(reach)) step(segment, fix);
    else if (fix.timeMs - segment.tip.timeMs >= STANDING_MARK_MS) {
      segment.tip = { ...segment.tip, timeMs: fix.timeMs };
      trail.add(segment.tip, false);
    }
  }

  function add(fix: Fix, lap: number): void {
    if (open?.lap !== lap) {
      strays = [];
      return openSegment(fix, lap);
    }
    const verdict = judge(open.lastFix, fix);
    if (verdict === "jump") return holdStray(fix, lap);
    strays = [];
    if (verdict === "pause") openSegment(fix, lap);
    else follow(open, fix);
  }

  return {
    trail,
    add,
    distanceM: () => distanceM,
    recentEffort: (nowMs) =>
      open?.recent && nowMs - open.lastFix.timeMs < PACE_LOST_MS
        ? { type, distanceM: open.recent.metres, activeSeconds: open.recent.ms / 1000 }
        : null,
  };
}
