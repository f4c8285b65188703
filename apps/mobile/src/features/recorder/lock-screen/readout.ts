import {
  type Effort,
  isRouteType,
  printClock,
  printDistance,
  printFigure,
  tempoOf,
  type Units,
  type WorkoutType,
} from "@route-receipt/workout";

import { i18n } from "@/src/i18n";

import { activeMsAt, type Session } from "../domain/session";

/** What the lock screen shows, in finished strings. */
export type Readout = {
  type: WorkoutType;
  title: string;
  isPaused: boolean;
  /** The wall-clock time from which a timer must count up to show the active time. */
  timerFromMs: number;
  /** The active time, for while the timer is stopped. */
  clock: string;
  /** Distance, then pace or speed. None for a route-less workout. */
  figures: { label: string; text: string }[];
  words: Record<"time" | "paused" | "pause" | "resume" | "recording", string>;
};

type Progress = {
  distanceM: number;
  recentEffort: Effort | null;
  /** On the session's clock. */
  nowMs: number;
  wallMs: number;
  units: Units;
};

const NO_FIGURE = "–";

export function readoutOf(session: Session, progress: Progress): Readout {
  const { distanceM, recentEffort, nowMs, wallMs, units } = progress;
  const { type } = session;
  const t = i18n.getFixedT(null, "recorder");
  const isPaused = session.state !== "recording";
  const activeMs = activeMsAt(session, nowMs);
  const tempo = recentEffort && !isPaused ? tempoOf(recentEffort, units) : null;
  const figures = [
    { label: t("distance"), text: printDistance(distanceM, units) },
    { label: t(type === "ride" ? "speed" : "pace"), text: tempo ? printFigure(tempo) : NO_FIGURE },
  ];
  return {
    type,
    title: i18n.t(`types.${type}`),
    isPaused,
    timerFromMs: wallMs - activeMs,
    clock: printClock(Math.floor(activeMs / 1000)),
    figures: isRouteType(type) ? figures : [],
    words: {
      time: t("time"),
      paused: t("paused"),
      pause: t("pause"),
      resume: t("resume"),
      recording: t("recording"),
    },
  };
}
