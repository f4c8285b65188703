import { MAY_MORNING_MS, workoutAt } from "@route-receipt/workout/testing";
import fc from "fast-check";
import { expect, it } from "vitest";

import { timelineOf } from "./recordings";

const instant = fc.integer({ min: MAY_MORNING_MS - 5000, max: MAY_MORNING_MS + 600_000 });

it("gives pauses, in order and inside the workout, that leave exactly the receipt's active time", () => {
  const anyPauses = fc.array(fc.record({ startMs: instant, endMs: instant }));
  fc.assert(
    fc.property(anyPauses, instant, fc.nat(600), (given, givenEndMs, activeSeconds) => {
      const workout = workoutAt("2026-05-03T06:30:00Z", { endMs: givenEndMs, activeSeconds });
      const { endMs, pauses } = timelineOf({ workout, pauses: given, track: null });
      const edges = [
        workout.startMs,
        ...pauses.flatMap((pause) => [pause.startMs, pause.endMs]),
        endMs,
      ];
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
      const pausedMs = pauses.reduce((sum, pause) => sum + pause.endMs - pause.startMs, 0);
      expect(endMs - workout.startMs - pausedMs).toBe(activeSeconds * 1000);
    }),
  );
});
