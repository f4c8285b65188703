import { createLiveActivity } from "expo-widgets";
import { AppState } from "react-native";

import { links } from "@/src/lib/links";

import { ActivityLayout } from "./activity-layout";
import { phoneLockScreen } from "./phone-lock-screen";

const activities = createLiveActivity("Recording", ActivityLayout);

export const lockScreen = phoneLockScreen(async (readout) => {
  const showing = activities.getInstances();
  if (!readout) await Promise.all(showing.map((activity) => activity.end("immediate")));
  else if (showing.length > 0) await showing[0].update(readout);
  // iOS ends an activity after eight hours, and lets only an open app start another.
  else if (AppState.currentState !== "background") activities.start(readout, links.recorder);
});
