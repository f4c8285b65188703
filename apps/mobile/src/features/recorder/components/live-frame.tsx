import { View } from "react-native";

import { useIsRecording } from "../hooks/use-live";

/** Surrounds the whole app while a workout is under way. */
export function LiveFrame() {
  if (!useIsRecording()) return null;
  return (
    <View
      testID="live-frame"
      aria-hidden
      className="pointer-events-none absolute inset-0 border-[3px] border-live"
    />
  );
}
