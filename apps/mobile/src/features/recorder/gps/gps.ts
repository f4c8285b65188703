import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

import { i18n } from "@/src/i18n";

import { fixOf, type Gps } from "./gps-type";

const TASK = "record-route";
const EVERY_FIX = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

export const gps: Gps = {
  listen(onFixes) {
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
      // An error here is the signal dropping out, which shows by itself as no fixes.
      onFixes(data?.locations?.map(fixOf) ?? []),
    );
  },

  start: () =>
    Location.startLocationUpdatesAsync(TASK, {
      ...EVERY_FIX,
      activityType: Location.ActivityType.Fitness,
      // Once iOS has paused updates, it does not start them again until the app is opened.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t("recorder:gpsNotice.title"),
        notificationBody: i18n.t("recorder:gpsNotice.body"),
        killServiceOnDestroy: false,
      },
    }),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
  },

  preview(onFix) {
    const watching = Location.watchPositionAsync(EVERY_FIX, (location) =>
      onFix(fixOf(location)),
    ).catch(console.warn);
    return () => void watching.then((subscription) => subscription?.remove());
  },
};
