import {
  metresBetween,
  type RoutePoint,
  type SettledWorkout,
  settleWorkout,
  trackFromSegments,
} from "@route-receipt/workout";

import routes from "./routes.json";

const START_MS = Date.parse("2026-05-03T14:30:00Z");
const METRES_PER_SECOND = 3.3;

/** A made-up run, for a picture. It is never stored. */
export function illustrationRun(index: number): SettledWorkout {
  const positions = routes[index].map(([lat, lon]) => ({ lat, lon }));
  let timeMs = START_MS;
  const points = positions.map((position, step): RoutePoint => {
    const speed = METRES_PER_SECOND * (1 + 0.08 * Math.sin(step / 7));
    timeMs += (1000 * metresBetween(positions[step - 1] ?? position, position)) / speed;
    return { ...position, timeMs };
  });
  return settleWorkout({
    sourceId: `illustration ${index}`,
    sourceApp: "",
    origin: "sample",
    type: "run",
    utcOffsetMinutes: -420,
    track: trackFromSegments([points]),
  }) as SettledWorkout;
}
