import { recorderControls } from "@/modules/recorder-controls";

import type { Readout } from "./readout";
import type { LockScreen } from "./types";

/** Fixes come every second. Redrawing that often costs battery, and both systems ration it. */
const REDRAW_GAP_MS = 5000;

/** Counts down no timer, since on Android none fires in the background: the next fix redraws. */
export function phoneLockScreen(draw: (readout: Readout | null) => Promise<void>): LockScreen {
  const uptimeMs = (): number => Math.round(recorderControls.uptimeMs());
  let drawn: { isPaused: boolean | undefined; atMs: number } | null = null;
  let lastDrawing: Promise<void> = Promise.resolve();

  return {
    uptimeMs,
    show(readout) {
      const isPaused = readout?.isPaused;
      if (!drawn || drawn.isPaused !== isPaused || uptimeMs() - drawn.atMs >= REDRAW_GAP_MS) {
        drawn = { isPaused, atMs: uptimeMs() };
        // The user may have turned these off, and the recording goes on regardless.
        lastDrawing = lastDrawing.then(() => draw(readout)).catch(console.warn);
      }
      return lastDrawing;
    },
    takePresses: () =>
      recorderControls.takePresses().map((press) => {
        // Android has redrawn its notification by itself, so what was last drawn is not showing.
        drawn = null;
        return { ...press, uptimeMs: Math.round(press.uptimeMs) };
      }),
    onPress(listener) {
      const subscription = recorderControls.addListener("onPress", listener);
      return () => subscription.remove();
    },
  };
}
