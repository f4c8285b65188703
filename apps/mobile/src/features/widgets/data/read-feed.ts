import { deviceDateAt, periodAround, stableId, streakOn } from "@route-receipt/workout";

import type { Store } from "@/db/store";
import { readScreenVeil } from "@/src/features/privacy/data/veil";
import { readSettings } from "@/src/features/settings/data/settings";
import type { ThemeColour } from "@/src/features/settings/domain/settings";
import { readOutlines } from "@/src/features/workouts/data/read-routes";
import {
  readLatestWorkout,
  readStreak,
  readWorkoutsIn,
} from "@/src/features/workouts/data/read-workouts";

import type { Outlines } from "../domain/model";
import { reachOf, type TimelineEntry, timelineOf } from "../domain/timeline";

/** What every platform's widgets are made from. The timeline's first entry is today's. */
export type WidgetFeed = {
  timeline: TimelineEntry[];
  outlines: Outlines;
  themeColour: ThemeColour;
};

export async function readFeed(store: Store, nowMs: number): Promise<WidgetFeed> {
  const settings = await readSettings(store);
  const today = deviceDateAt(nowMs);
  const reach = reachOf(today, settings.weekStart);
  const workouts = await readWorkoutsIn(store, reach);

  const { first } = periodAround("week", today, settings.weekStart);
  const shownIds = workouts.filter(({ localDate }) => localDate >= first).map(({ id }) => id);
  const routes = [...(await readOutlines(store, shownIds, await readScreenVeil(store)))].map(
    ([id, outline]) => ({ id, outline, key: stableId(`${outline.segmentStarts} ${outline.xy}`) }),
  );

  const recentStreakDays = streakOn(today, new Set(workouts.map(({ localDate }) => localDate)));
  const history = {
    since: reach.first,
    workouts,
    earlierStreakDays: (await readStreak(store, today)) - recentStreakDays,
    routeKeys: new Map(routes.map(({ id, key }) => [id, key])),
    isFirstRun: (await readLatestWorkout(store)) === null,
  };
  return {
    timeline: timelineOf(history, settings, nowMs),
    outlines: new Map(routes.map(({ key, outline }) => [key, outline])),
    themeColour: settings.themeColour,
  };
}
