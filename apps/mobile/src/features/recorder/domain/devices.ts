import type { Fix } from "./fix";
import type { Press } from "./recovery";
import type { Instant } from "./session";

export type Clock = () => Instant;

export type Gps = {
  /** Call once, at launch: the system may have started the app only to hand it fixes. */
  listen(onFixes: (batch: Fix[]) => Promise<void>): void;
  /** Carries on with the screen locked. Safe to repeat. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Warms the receiver up while the app is open, until the returned function is called. */
  preview(onFix: (fix: Fix) => void): () => void;
};

/** What the lock screen shows, in finished strings. */
export type Glance = {
  type: string;
  isPaused: boolean;
  activeMs: number;
  /** Null for a route-less workout. */
  figures: { distance: string; tempo: string } | null;
  words: Record<"time" | "distance" | "tempo" | "paused" | "pause" | "resume", string>;
};

/** The Live Activity on iOS, and the ongoing notification on Android. */
export type LockScreen = {
  /** Takes over whatever an earlier run of the app left showing. */
  show(glance: Glance): Promise<void>;
  hide(): Promise<void>;
  /** Presses wait in native storage, so one made while the app is unloaded is not lost. */
  takePresses(): Press[];
  onPress(listener: () => void): void;
};
