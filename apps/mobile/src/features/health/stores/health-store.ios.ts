import { configureBackgroundTypes, subscribeToChanges } from "@kingstinct/react-native-healthkit";
import { UpdateFrequency } from "@kingstinct/react-native-healthkit/types";
import { Linking } from "react-native";

import type { HealthStore } from "../domain/health-store";
import { readAccess, requestAccess, WORKOUTS } from "./healthkit/access";
import { readRoute, readWorkouts } from "./healthkit/read";
import { saveWorkout } from "./healthkit/save";

export const healthStore: HealthStore = {
  readAccess,
  requestAccess,
  openSettings: () => Linking.openURL("x-apple-health://"),
  readWorkouts,
  readRoute,
  saveWorkout,
  watch(onChange) {
    // A subscription made before this would miss every workout that began earlier, and wake nothing.
    const subscribing = configureBackgroundTypes([WORKOUTS], UpdateFrequency.immediate).then(() =>
      subscribeToChanges(WORKOUTS, () => onChange()),
    );
    return () => void subscribing.then((subscription) => subscription.remove());
  },
};
