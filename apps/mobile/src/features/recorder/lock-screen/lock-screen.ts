import type { LockScreen } from "./types";

/** A browser has no lock screen. */
export const lockScreen: LockScreen = {
  uptimeMs: () => Math.round(performance.timeOrigin + performance.now()),
  show: async () => {},
  takePresses: () => [],
  onPress: () => () => {},
};
