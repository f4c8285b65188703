import type { Position } from "@route-receipt/workout";

export type Fix = Position & { timeMs: number; altM: number | null; accuracyM: number };

/** `lap` counts the pauses before it. */
export type KeptFix = Fix & { lap: number };

const WORST_ACCURACY_M = 50;
const FAIR_ACCURACY_M = 20;
export const SIGNAL_LOST_MS = 15_000;
/** A fix is delivered within this time of being taken, unless it is stale or was held back. */
const USUAL_DELAY_MS = 10_000;

/** iOS gives a negative accuracy for a position that it does not know. */
export function isUsable({ lat, lon, accuracyM }: Fix): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return isOnEarth && accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M;
}

export type Reception = "searching" | "weak" | "fair" | "good";

export function receptionOf(latest: Fix | null, nowMs: number): Reception {
  if (!latest || nowMs - latest.timeMs > SIGNAL_LOST_MS) return "searching";
  if (!isUsable(latest)) return "weak";
  return latest.accuracyM > FAIR_ACCURACY_M ? "fair" : "good";
}

type Retime = (batch: readonly Fix[], wallMs: number, sessionMs: number) => Fix[];

/**
 * Sorts each batch and moves it to the session's clock. Some receivers stamp fixes with satellite
 * time, which on a phone that is set five minutes fast would make every one of them look stale.
 */
export function createRetimer(): Retime {
  let skewMs = 0;
  let before = { stampMs: Infinity, lagMs: 0 };

  return (batch, wallMs, sessionMs) => {
    const sorted = batch.filter((fix) => fix.timeMs > 0).sort((a, b) => a.timeMs - b.timeMs);
    if (sorted.length === 0) return [];

    const stampMs = sorted[sorted.length - 1].timeMs;
    const lagMs = wallMs - stampMs;
    // A backlog arrives all at once. Only another clock lags by the same amount each time.
    const lagsSteadily = Math.abs(lagMs - before.lagMs) < (stampMs - before.stampMs) / 2;
    if (Math.abs(lagMs) <= USUAL_DELAY_MS) skewMs = 0;
    else if (lagsSteadily && Math.abs(lagMs - skewMs) > USUAL_DELAY_MS) skewMs = lagMs;
    before = { stampMs, lagMs };

    return sorted
      .map((fix) => ({ ...fix, timeMs: Math.round(fix.timeMs + skewMs + sessionMs - wallMs) }))
      .filter(({ timeMs }) => timeMs <= sessionMs + USUAL_DELAY_MS)
      .map((fix) => (fix.timeMs > sessionMs ? { ...fix, timeMs: sessionMs } : fix));
  };
}
