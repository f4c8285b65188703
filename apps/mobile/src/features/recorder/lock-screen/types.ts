import type { Readout } from "./readout";
import type { Press } from "../domain/recovery";

/** The Live Activity on iOS, and the ongoing notification on Android. */
export type LockScreen = {
  /** The clock that presses are stamped with. It counts through sleep, and nobody can set it. */
  uptimeMs(): number;
  /** Takes over whatever an earlier run of the app left showing. Null removes it. Never rejects. */
  show(readout: Readout | null): Promise<void>;
  /** Presses wait in native storage, so one made while the app is unloaded is not lost. */
  takePresses(): Press[];
  onPress(listener: () => void): () => void;
};
