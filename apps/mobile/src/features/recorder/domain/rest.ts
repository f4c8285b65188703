import { metresBetween } from "@route-receipt/workout";

import type { Fix } from "./fix";
import type { Sighting } from "./steadier";

/** Any shorter is a breather, which cannot be told from slow going. */
const SHORTEST_REST_MS = 30_000;
/** A standing receiver's fixes do not keep up this speed in one direction. */
const WANDER_SPEED = 0.25;
/** A rest is marked this often, so that its time falls in the right split. */
const MARK_EVERY_MS = 30_000;

/** Whether the mean ever stayed near one spot for as long as a rest takes. */
export function includesRest(sightings: Sighting[], radiusM: number): boolean {
  return sightings.some(({ mean: spot }, index) => {
    const away = sightings.slice(index).find(({ mean }) => metresBetween(spot, mean) > radiusM);
    return away !== undefined && away.mean.timeMs - spot.timeMs > SHORTEST_REST_MS;
  });
}

/** The sightings since the runner set off again: from there, they make the most headway to the last. */
export function wayOutOf(sightings: Sighting[]): Sighting[] {
  const end = sightings[sightings.length - 1].mean;
  const headwaysM = sightings.map(
    ({ mean }) => metresBetween(mean, end) - (WANDER_SPEED * (end.timeMs - mean.timeMs)) / 1000,
  );
  return sightings.slice(headwaysM.indexOf(Math.max(...headwaysM)));
}

/** Points on one spot, up to but not at `untilMs`. */
export function marksOfRest(spot: Fix, untilMs: number): Fix[] {
  const length = Math.ceil((untilMs - spot.timeMs) / MARK_EVERY_MS) - 1;
  return Array.from({ length }, (_, index) => ({
    ...spot,
    timeMs: spot.timeMs + (index + 1) * MARK_EVERY_MS,
  }));
}
