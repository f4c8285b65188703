import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

import cutSound from "@/assets/sounds/cut.wav";
import feedSound from "@/assets/sounds/feed.wav";

export type PrinterEffects = { tick(): void; cut(): void; stop(): void };

const CUT_SOUND_MS = 600;

// A browser refuses sound and vibration until the page has been touched.
const mayMakeNoise = (): boolean =>
  Platform.OS !== "web" || navigator.userActivation?.hasBeenActive;

// A phone with no haptic engine or no free audio session still prints.
const ignore = (): void => {};

/** Starts the motor. The sound obeys the silent switch and plays over the user's music. */
export function startPrinterEffects(soundOn: boolean): PrinterEffects {
  if (!mayMakeNoise()) return { tick: ignore, cut: ignore, stop: ignore };

  let players: { feed: AudioPlayer; cut: AudioPlayer } | null = null;
  let isFeeding = true;
  if (soundOn) {
    setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" })
      .then(() => {
        if (!isFeeding) return;
        players = { feed: createAudioPlayer(feedSound), cut: createAudioPlayer(cutSound) };
        players.feed.play();
      })
      .catch(ignore);
  }

  function stopFeed(): void {
    isFeeding = false;
    // Pausing a sound that is still loading is an error in a browser.
    if (players) players.feed.muted = true;
  }

  return {
    tick: () => void selectionAsync().catch(ignore),
    cut() {
      stopFeed();
      players?.cut.play();
      impactAsync(ImpactFeedbackStyle.Rigid).catch(ignore);
    },
    stop() {
      stopFeed();
      setTimeout(
        () => Object.values(players ?? {}).forEach((player) => player.release()),
        CUT_SOUND_MS,
      );
    },
  };
}
