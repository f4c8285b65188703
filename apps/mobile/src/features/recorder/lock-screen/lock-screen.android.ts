import { recorderControls } from "@/modules/recorder-controls";
import { links } from "@/src/lib/links";

import { phoneLockScreen } from "./phone-lock-screen";

export const lockScreen = phoneLockScreen(async (readout) => {
  if (!readout) return recorderControls.hideNotification();
  const { title, figures, words, isPaused, timerFromMs } = readout;
  recorderControls.showNotification({
    title,
    text: figures.map(({ text }) => text).join(" · "),
    link: links.recorder,
    channelName: words.recording,
    pausedWord: words.paused,
    pauseWord: words.pause,
    resumeWord: words.resume,
    isPaused,
    activeMs: Date.now() - timerFromMs,
  });
});
