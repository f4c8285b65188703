import { eastAndNorthM, metresBetween, wrapLon } from "@route-receipt/workout";

import type { Fix } from "./fix";

/** No fix is trusted further than this, whatever it claims. */
const BEST_ERROR_M = 5;

const MEAN_OVER_MS = 3000;
/** Keeps the mean a mean when fixes are a few seconds apart, but not across lost signal. */
const LARGEST_SHARE = { share: 0.35, withinMs: 10_000 };
/** The mean trails by no more than this many errors, or it would cut a cyclist's corners. */
const LEASH = 2.5;

const JITTER_MEMORY_MS = 60_000;
/** Real receivers stay well under this average wiggle, even on a mountain path. */
const JITTERY_WIGGLE = 0.053;
/** So that one wild fix, or the first few, do not decide. */
const LARGEST_WIGGLE = 0.21;
const PRESUMED_SMOOTH_FIXES = 5;

/** The room around the expected spot: so many errors, and more for each square second since. */
const COURSE = { errors: 2.5, metresPerSquareSecond: 1 };

/** Jitter that sets in suddenly shows as a swerve, well before it shifts the average. */
const SWERVE = { acceleration: 4, doubtMs: 3000 };

export type Sighting = {
  fix: Fix;
  /** Of the fixes so far. It trails in time as it does in place. */
  mean: Fix;
  swervedAtMs: number;
};

/**
 * Most receivers give a smooth line, which any more smoothing would only shorten. Some jitter, and
 * summing their fixes would add a half or more. This tells them apart as the fixes come.
 */
export type Steadier = {
  /** Without an earlier sighting, the mean starts afresh. */
  see(fix: Fix, earlier?: Sighting): Sighting;
  /** Whether a fix lies too far off the runner's course to be believed by itself. */
  isOffCourse(fix: Fix, earlier: Sighting): boolean;
  /** Where the runner most likely was. */
  best(sighting: Sighting): Fix;
  /** How far a fix may be from the truth. */
  errorM(fix: Fix): number;
  /** Any shorter, and a step to here is more error than travel. */
  shortestStepM(sighting: Sighting): number;
};

function towards(from: Fix, to: Fix, share: number): Fix {
  return {
    ...to,
    lat: from.lat + (to.lat - from.lat) * share,
    lon: wrapLon(from.lon + wrapLon(to.lon - from.lon) * share),
    timeMs: Math.round(from.timeMs + (to.timeMs - from.timeMs) * share),
  };
}

/** How far four fixes are from a line or an even curve: the square of their sidestep, in steps. */
function wiggleOf([a, b, c, d]: Fix[]): number {
  const [headingEast, headingNorth] = eastAndNorthM(a, d);
  const [east, north] = eastAndNorthM(b, c);
  const sidestepM = (east * headingNorth - north * headingEast) / (metresBetween(a, d) || 1);
  const stepM = (metresBetween(a, b) + metresBetween(b, c) + metresBetween(c, d)) / 3;
  // The added square metre forgives rounded coordinates at a slow walk.
  const wiggle = Math.min(LARGEST_WIGGLE, sidestepM ** 2 / (stepM ** 2 + 1));
  // Fixes that are seconds apart may be following real bends.
  return wiggle / Math.max(1, (d.timeMs - a.timeMs) / 3000);
}

/** Doubling back harder than a runner can. */
function isSwerve([a, b, c]: Fix[]): boolean {
  const [before, after] = [eastAndNorthM(a, b), eastAndNorthM(b, c)];
  const changeM = Math.hypot(after[0] - before[0], after[1] - before[1]);
  const doublesBack = before[0] * after[0] + before[1] * after[1] < 0;
  return doublesBack && changeM > SWERVE.acceleration * ((c.timeMs - a.timeMs) / 2000) ** 2;
}

export function createSteadier(): Steadier {
  let lastFixes: Fix[] = [];
  // Sums in which older fixes count for less and less.
  let wiggle = 0;
  let count = PRESUMED_SMOOTH_FIXES;

  const isJittery = (): boolean => wiggle > JITTERY_WIGGLE * count;
  const isDoubted = ({ fix, swervedAtMs }: Sighting): boolean =>
    isJittery() || fix.timeMs - swervedAtMs <= SWERVE.doubtMs;

  // A smooth line is far better from one fix to the next than its accuracy says.
  const errorM = ({ accuracyM }: Fix): number =>
    Math.max(BEST_ERROR_M, isJittery() ? accuracyM : (accuracyM + BEST_ERROR_M) / 2);

  function meanAfter(fix: Fix, { mean }: Sighting, elapsedMs: number): Fix {
    const byTime = 1 - Math.exp(-elapsedMs / MEAN_OVER_MS);
    const largest = elapsedMs <= LARGEST_SHARE.withinMs ? LARGEST_SHARE.share : 1;
    const byLeash = 1 - (LEASH * errorM(fix)) / metresBetween(mean, fix);
    return towards(mean, fix, Math.max(Math.min(byTime, largest), byLeash));
  }

  return {
    errorM,
    see(fix, earlier) {
      lastFixes = earlier ? [...lastFixes.slice(-3), fix] : [fix];
      if (!earlier) return { fix, mean: fix, swervedAtMs: -Infinity };
      const elapsedMs = fix.timeMs - earlier.fix.timeMs;
      if (lastFixes.length === 4) {
        const fade = Math.exp(-elapsedMs / JITTER_MEMORY_MS);
        wiggle = wiggle * fade + wiggleOf(lastFixes);
        count = count * fade + 1;
      }
      const swerves = lastFixes.length > 2 && isSwerve(lastFixes.slice(-3));
      return {
        fix,
        mean: meanAfter(fix, earlier, elapsedMs),
        swervedAtMs: swerves ? fix.timeMs : earlier.swervedAtMs,
      };
    },
    isOffCourse(fix, { fix: last, mean }) {
      const lagMs = last.timeMs - mean.timeMs;
      if (lagMs === 0) return false;
      const expected = towards(mean, last, (fix.timeMs - mean.timeMs) / lagMs);
      const seconds = (fix.timeMs - last.timeMs) / 1000;
      const roomM = COURSE.errors * errorM(last) + COURSE.metresPerSquareSecond * seconds ** 2;
      return metresBetween(expected, fix) > roomM;
    },
    best: (sighting) => (isDoubted(sighting) ? sighting.mean : sighting.fix),
    shortestStepM: (sighting) =>
      isDoubted(sighting) ? 1.2 * errorM(sighting.fix) : errorM(sighting.fix) - BEST_ERROR_M,
  };
}
