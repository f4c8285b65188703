import {
  type Effort,
  judgeStep,
  metresBetween,
  type Outline,
  type Step,
  type Track,
  type WorkoutType,
} from "@route-receipt/workout";

import type { Fix } from "./fix";
import { includesRest, marksOfRest, wayOutOf } from "./rest";
import { createSteadier, type Sighting } from "./steadier";
import { createTrail } from "./trail";

/** Fixes are held back until their mean has gone this far, in multiples of their error. */
const REACH = { moving: 1, standing: 4 } as const;
/** Slower than this may be standing, whatever the type. What follows decides. */
const DOUBTFUL_SPEED = 0.6;
/** Whoever stays within reach for longer than this was resting. */
const LONGEST_HELD_MS = 180_000;
/** This many fixes that agree with each other outvote the route so far. */
const TRUSTED_STRAYS = 4;
/** Any later, and the runner has had time for a real turn. */
const PROMPT_FIX_MS = 1500;
const PACE_MEMORY_MS = 20_000;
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
  latest: Sighting;
  /** The trail's last point. */
  tip: Fix;
  /** The last sighting that was known to be travel. */
  anchor: Sighting;
  /** Everything since, which may yet be travel or a standstill's wandering. */
  held: Sighting[];
  /** Sums in which older steps count for less and less. Null while the runner may be standing. */
  recent: { metres: number; ms: number } | null;
};

/** Turns fixes into a route and its length. The same fixes always give the same result. */
export function createOdometer(type: WorkoutType): Odometer {
  const trail = createTrail();
  const steadier = createSteadier();
  let steppedM = 0;
  let distanceM = 0;
  let open: Segment | null = null;
  let strays: Fix[] = [];

  const judge = (from: Fix, to: Fix): Step =>
    judgeStep(type, metresBetween(from, to), to.timeMs - from.timeMs);

  /** How the route would end if it ended now. */
  function endingOf({ tip, latest, recent }: Segment): Fix[] {
    if (!recent) return marksOfRest(tip, latest.fix.timeMs);
    return [steadier.best(latest)].filter(({ timeMs }) => timeMs > tip.timeMs);
  }

  function stepTo(segment: Segment, point: Fix): void {
    steppedM += metresBetween(segment.tip, point);
    segment.tip = point;
    trail.add(point, false);
  }

  function openSegment(fix: Fix, lap: number): void {
    if (open) for (const point of endingOf(open)) stepTo(open, point);
    const latest = steadier.see(fix);
    open = { lap, latest, tip: fix, anchor: latest, held: [], recent: null };
    trail.add(fix, true);
  }

  /** Strays are dropped if the route comes back to its course. Enough of them are the new course. */
  function holdStray(segment: Segment, fix: Fix): void {
    const agreeing = strays.length > 0 && judge(strays[strays.length - 1], fix) === "move";
    strays = agreeing ? [...strays, fix] : [fix];
    if (strays.length < TRUSTED_STRAYS) return;
    const [first, ...rest] = strays;
    strays = [];
    if (judge(segment.latest.fix, first) === "jump") openSegment(first, segment.lap);
    else follow(segment, first);
    for (const stray of rest) follow(open ?? segment, stray);
  }

  /** After a rest only the way out is travel. Without one it was slow going, and all of it counts. */
  function leaveRest(segment: Segment): void {
    const { held, anchor, latest, tip } = segment;
    const wasLong = latest.fix.timeMs - anchor.fix.timeMs > LONGEST_HELD_MS;
    if (!wasLong && !includesRest(held, steadier.errorM(latest.fix))) return;
    segment.held = wayOutOf(held);
    for (const mark of marksOfRest(tip, segment.held[0].mean.timeMs)) stepTo(segment, mark);
  }

  function countHeld(segment: Segment): void {
    const { recent, tip: from } = segment;
    const fromM = steppedM;
    if (!recent) leaveRest(segment);
    for (const sighting of segment.held) {
      const point = steadier.best(sighting);
      const isStep = metresBetween(segment.tip, point) >= steadier.shortestStepM(sighting);
      if (isStep && point.timeMs > segment.tip.timeMs) stepTo(segment, point);
    }
    segment.held = [];
    segment.anchor = segment.latest;

    const ms = segment.tip.timeMs - from.timeMs;
    const fade = Math.exp(-ms / PACE_MEMORY_MS);
    // The first steps after a stop include the stop, which is no part of the pace.
    segment.recent = recent
      ? { metres: recent.metres * fade + steppedM - fromM, ms: recent.ms * fade + ms }
      : { metres: 0, ms: 0 };
  }

  function follow(segment: Segment, fix: Fix): void {
    const { anchor, latest: previous } = segment;
    segment.latest = steadier.see(fix, previous);
    segment.held.push(segment.latest);
    while (fix.timeMs - segment.held[0].fix.timeMs > LONGEST_HELD_MS) segment.held.shift();

    const errorM = Math.max(steadier.errorM(fix), steadier.errorM(anchor.fix));
    const waitedSeconds = (previous.fix.timeMs - anchor.fix.timeMs) / 1000;
    if (waitedSeconds * DOUBTFUL_SPEED > REACH.moving * errorM) segment.recent = null;
    const reachM = (segment.recent ? REACH.moving : REACH.standing) * errorM;
    if (metresBetween(anchor.mean, segment.latest.mean) >= reachM) countHeld(segment);
  }

  function add(fix: Fix, lap: number): void {
    if (open?.lap !== lap) {
      strays = [];
      return openSegment(fix, lap);
    }
    const verdict = judge(open.latest.fix, fix);
    const isPrompt = fix.timeMs - (strays.at(-1) ?? open.latest.fix).timeMs <= PROMPT_FIX_MS;
    if (verdict === "jump" || (isPrompt && steadier.isOffCourse(fix, open.latest)))
      return holdStray(open, fix);
    strays = [];
    if (verdict === "pause") openSegment(fix, lap);
    else follow(open, fix);
  }

  return {
    add(fix, lap) {
      add(fix, lap);
      const endingM = open?.recent ? metresBetween(open.tip, endingOf(open)[0] ?? open.tip) : 0;
      distanceM = Math.max(distanceM, steppedM + endingM);
    },
    track: () => trail.track(open ? endingOf(open) : []),
    outlines: trail.outlines,
    distanceM: () => distanceM,
    recentEffort: (nowMs) =>
      open?.recent && nowMs - open.latest.fix.timeMs < PACE_LOST_MS
        ? { type, distanceM: open.recent.metres, activeSeconds: open.recent.ms / 1000 }
        : null,
  };
}
