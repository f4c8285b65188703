import {
  type Effort,
  judgeStep,
  metresBetween,
  type Position,
  type Outline,
  type Step,
  type Track,
  type WorkoutType,
  wrapLon,
} from "@route-receipt/workout";

import type { Fix } from "./fix";
import { createTrail } from "./trail";

/** How far from the last point a fix must be to count: a floor, and a multiple of its accuracy. */
const REACH = {
  moving: { metres: 5, accuracies: 1 },
  standing: { metres: 20, accuracies: 4 },
} as const;
/** Slower than this over a step is standing, whatever the type. */
const STANDING_SPEED = 0.6;
const SMOOTHING_MS = 3000;
/** Fixes that travel this much further than their mean are zigzagging, and the mean is the truth. */
const ZIGZAG_RATIO = 1.4;
/** A stop is marked this often, so that its time falls in the right split. */
const STANDING_MARK_MS = 30_000;
/** This many fixes that agree with each other outvote the route so far. */
const TRUSTED_STRAYS = 4;
const MEMORY_MS = 20_000;
const PACE_LOST_MS = 15_000;

export type Odometer = {
  /** Fixes come in order of time. No distance is counted from one lap to the next. */
  add(fix: Fix, lap: number): void;
  /** Never goes down. */
  distanceM(): number;
  track(): Track;
  outlines(): Outline[];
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
  /** The last fixes of a standstill. If it turns out to be over, they were the way out of it. */
  departure: Fix[];
  /** Sums in which older steps count for less and less. */
  travel: { fixesM: number; meanM: number };
  recent: { metres: number; ms: number } | null;
};

function towards(from: Position, to: Position, share: number): Position {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: wrapLon(from.lon + wrapLon(to.lon - from.lon) * share),
  };
}

function smooth(segment: Segment, fix: Fix): void {
  const { lastFix, mean, travel } = segment;
  const elapsedMs = fix.timeMs - lastFix.timeMs;
  const fade = Math.exp(-elapsedMs / MEMORY_MS);
  segment.lastFix = fix;
  segment.mean = towards(mean, fix, 1 - Math.exp(-elapsedMs / SMOOTHING_MS));
  travel.fixesM = travel.fixesM * fade + metresBetween(lastFix, fix);
  travel.meanM = travel.meanM * fade + metresBetween(mean, segment.mean);
}

/** Turns fixes into a route and its length. The same fixes always give the same result. */
export function createOdometer(type: WorkoutType): Odometer {
  const trail = createTrail();
  let steppedM = 0;
  let distanceM = 0;
  let open: Segment | null = null;
  let strays: Fix[] = [];

  const judge = (from: Fix, to: Fix): Step =>
    judgeStep(type, metresBetween(from, to), to.timeMs - from.timeMs);

  /** On the move, the last fix is part of the route even if it is too near to make a step yet. */
  const tail = (): Fix | null =>
    open?.recent && open.lastFix.timeMs > open.tip.timeMs ? open.lastFix : null;

  function openSegment(fix: Fix, lap: number): void {
    if (open && tail()) step(open, open.lastFix);
    open = {
      lap,
      lastFix: fix,
      tip: fix,
      movedAtMs: fix.timeMs,
      mean: fix,
      meanAtStep: fix,
      departure: [],
      travel: { fixesM: 0, meanM: 0 },
      recent: null,
    };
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
    const fade = Math.exp(-ms / MEMORY_MS);
    const { recent } = segment;
    steppedM += metres;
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
    const stillSeconds = (segment.lastFix.timeMs - segment.movedAtMs) / 1000;
    smooth(segment, fix);
    if (stillSeconds * STANDING_SPEED > reachM(REACH.moving)) segment.recent = null;

    const reach = segment.recent ? REACH.moving : REACH.standing;
    if (metresBetween(segment.meanAtStep, segment.mean) >= reachM(reach)) {
      const { mean, travel } = segment;
      // At speed the mean falls behind, which is no zigzag.
      const isZigzag =
        travel.fixesM > ZIGZAG_RATIO * travel.meanM && metresBetween(mean, fix) < 4 * fix.accuracyM;
      for (const earlier of isZigzag ? [] : segment.departure) {
        const isStep = metresBetween(segment.tip, earlier) >= reachM(REACH.moving);
        if (isStep && earlier.timeMs > segment.tip.timeMs) step(segment, earlier);
      }
      segment.departure = [];
      step(segment, isZigzag ? { ...fix, lat: mean.lat, lon: mean.lon } : fix);
    } else linger(segment, fix);
  }

  function linger(segment: Segment, fix: Fix): void {
    const isFresh = ({ timeMs }: Fix): boolean => fix.timeMs - timeMs < MEMORY_MS;
    if (!segment.recent) segment.departure = [...segment.departure.filter(isFresh), fix];
    if (fix.timeMs - segment.tip.timeMs >= STANDING_MARK_MS) {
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
    add(fix, lap) {
      add(fix, lap);
      const tailM = open && tail() ? metresBetween(open.tip, open.lastFix) : 0;
      distanceM = Math.max(distanceM, steppedM + tailM);
    },
    track: () => trail.track(tail()),
    outlines: trail.outlines,
    distanceM: () => distanceM,
    recentEffort: (nowMs) =>
      open?.recent && nowMs - open.lastFix.timeMs < PACE_LOST_MS
        ? { type, distanceM: open.recent.metres, activeSeconds: open.recent.ms / 1000 }
        : null,
  };
}
