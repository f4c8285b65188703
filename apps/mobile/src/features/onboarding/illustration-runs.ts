import {
  displace,
  type RoutePoint,
  seededRandom,
  type SettledWorkout,
  settleWorkout,
  trackFromSegments,
} from "@route-receipt/workout";

const CENTRE = { lat: 38.72, lon: -9.14 };
const START_MS = Date.parse("2026-05-03T06:30:00Z");
const CORNERS = 9;
const STRIDE_M = 25;

/** A made-up loop around city blocks, for a picture. It is never stored. */
export function illustrationRun(seed: string): SettledWorkout {
  const random = seededRandom(seed);
  const tilt = random() * Math.PI;
  const corners = Array.from({ length: CORNERS }, (_, corner) => {
    const [angle, radiusM] = [(2 * Math.PI * corner) / CORNERS, 350 + 600 * random()];
    return [radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
  });
  // Most legs follow the grid, by way of one turn, and a few cut across it.
  const turns = [...corners, corners[0]].flatMap(([x, y], leg) =>
    leg > 0 && random() < 0.6
      ? [
          [x, corners[leg - 1][1]],
          [x, y],
        ]
      : [[x, y]],
  );

  const points: RoutePoint[] = [];
  let timeMs = START_MS;
  turns.slice(1).forEach(([toX, toY], leg) => {
    const [fromX, fromY] = turns[leg];
    const lengthM = Math.hypot(toX - fromX, toY - fromY);
    const strides = Math.ceil(lengthM / STRIDE_M);
    const speed = 2.9 + 0.7 * random();
    for (let stride = 1; stride <= strides; stride++) {
      const [x, y] = [
        fromX + ((toX - fromX) * stride) / strides,
        fromY + ((toY - fromY) * stride) / strides,
      ];
      timeMs += (1000 * lengthM) / strides / speed;
      points.push({
        ...displace(
          CENTRE,
          x * Math.cos(tilt) - y * Math.sin(tilt),
          x * Math.sin(tilt) + y * Math.cos(tilt),
        ),
        timeMs,
      });
    }
  });

  const draft = {
    sourceId: seed,
    sourceApp: "",
    origin: "sample",
    type: "run",
    utcOffsetMinutes: 60,
  } as const;
  return settleWorkout({ ...draft, track: trackFromSegments([points]) }) as SettledWorkout;
}
