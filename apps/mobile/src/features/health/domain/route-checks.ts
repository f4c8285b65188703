const MINUTE_MS = 60_000;
const SETTLED_AFTER_MS = 7 * 24 * 60 * MINUTE_MS;

/**
 * A route can arrive after its workout, or be replaced by a smoothed one, with no word from HealthKit.
 * So a new workout's route is read again at growing intervals, for a week.
 */
export function nextRouteCheckMs(arrivedMs: number, nowMs: number): number | null {
  const ageMs = nowMs - arrivedMs;
  return ageMs > SETTLED_AFTER_MS ? null : nowMs + Math.max(MINUTE_MS, Math.round(ageMs / 2));
}
