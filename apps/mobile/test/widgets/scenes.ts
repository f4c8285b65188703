// The states that widgets are tested and drawn in.
import { draftOf, sampleHistory } from "@route-receipt/sample-history";
import {
  addDays,
  deviceMidnightMs,
  type LocalDate,
  type SettledWorkout,
  settleWorkout,
  type Units,
} from "@route-receipt/workout";

import type { ThemeColour } from "@/src/features/settings/domain/settings";
import type { WidgetFeed } from "@/src/features/widgets/data/read-feed";
import { timelineOf } from "@/src/features/widgets/domain/timeline";

const MONDAY = "2026-05-04";

const samples = sampleHistory({
  nowMs: Date.parse("2026-05-10T22:00:00Z"),
  count: 48,
  utcOffsetMinutes: -480,
})
  .map((planned) => settleWorkout(draftOf(planned)))
  .filter((settlement): settlement is SettledWorkout => "workout" in settlement);
const outdoors = samples.filter(({ route }) => route);
const indoors = samples.filter(({ workout }) => workout.distanceM === null);

type Plan = {
  /** Days are counted from Monday, so last week's are negative. */
  today: number;
  routesOn?: number[];
  gymOn?: number[];
  /** Days of streak before last week. */
  earlierDays?: number;
  distanceTimes?: number;
  units?: Units;
  themeColour?: ThemeColour;
};

function feedOf(plan: Plan): WidgetFeed {
  const { today, routesOn = [], gymOn = [], distanceTimes = 1, units = "km" } = plan;
  const dateOf = (day: number): LocalDate => addDays(MONDAY, day);
  const placed = [
    ...routesOn.map((day, index) => ({ day, ...outdoors[index % outdoors.length] })),
    ...gymOn.map((day, index) => ({ day, ...indoors[index % indoors.length] })),
  ];
  const workouts = placed.map(({ day, workout }) => ({
    ...workout,
    localDate: dateOf(day),
    distanceM: workout.distanceM && workout.distanceM * distanceTimes,
    activeSeconds: workout.activeSeconds * distanceTimes,
  }));
  const history = {
    since: dateOf(-7),
    workouts,
    earlierStreakDays: plan.earlierDays ?? 0,
    routeKeys: new Map(outdoors.map(({ workout }) => [workout.id, workout.id])),
    isFirstRun: workouts.length === 0,
  };
  return {
    timeline: timelineOf(history, { units, weekStart: 1 }, deviceMidnightMs(dateOf(today))),
    outlines: new Map(outdoors.map(({ workout, route }) => [workout.id, route!.outline])),
    themeColour: plan.themeColour ?? "classic",
  };
}

const LAST_WEEK = [-7, -6, -5, -4, -3, -2, -1];
const busy = Array.from({ length: 22 }, (_, index) => index % 7);
const one = feedOf({ today: 2, routesOn: [1, -3, -5] });

export const SCENES = {
  "first run": feedOf({ today: 0 }),
  "no workouts, streak 0": feedOf({ today: 0, routesOn: [-2, -4, -6] }),
  "1 workout": one,
  "3 workouts, streak 3, miles": feedOf({
    today: 4,
    routesOn: [2, 3, 4, -2, -5],
    units: "mi",
    themeColour: "ember",
  }),
  "7 workouts": feedOf({ today: 6, routesOn: [0, 1, 3, 4, 5, 6, -1, -3, -6], gymOn: [3] }),
  "25 workouts, streak 1,234": feedOf({
    today: 6,
    routesOn: [...busy, ...LAST_WEEK],
    gymOn: [0, 2, 4],
    earlierDays: 1220,
    themeColour: "ocean",
  }),
  "no routes": feedOf({ today: 4, gymOn: [0, 2, 3, -3], themeColour: "forest" }),
  "very long, streak not yet": feedOf({
    today: 5,
    routesOn: [0, 1, 2, 3, 4, 4, ...LAST_WEEK],
    earlierDays: 1222,
    distanceTimes: 20,
    themeColour: "berry",
  }),
  "app unopened for weeks": { ...one, timeline: one.timeline.slice(-1) },
} satisfies Record<string, WidgetFeed>;
