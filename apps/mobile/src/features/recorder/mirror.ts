import type { Store } from "@/db/store";
import { readSettings } from "@/src/features/settings/data/settings";

import type { Recorder } from "./create-recorder";
import { type Instant, sessionTime } from "./domain/session";
import { readoutOf } from "./lock-screen/readout";
import type { LockScreen } from "./lock-screen/types";

type Parts = { store: Store; clock(): Instant; lockScreen: LockScreen };

/** Keeps the lock screen in step with the recorder, and passes its presses back. */
export function mirrorOnLockScreen(recorder: Recorder, { store, clock, lockScreen }: Parts): void {
  async function show(): Promise<void> {
    const { units } = await readSettings(store);
    const live = recorder.live.get();
    if (!live) return lockScreen.show(null);
    const { session, distanceM } = live;
    const { wallMs, uptimeMs } = clock();
    const nowMs = sessionTime(session, uptimeMs);
    return lockScreen.show(
      readoutOf(session, {
        distanceM,
        recentEffort: live.recentEffort(nowMs),
        nowMs,
        wallMs,
        units,
      }),
    );
  }

  const refresh = (): void => void show().catch(console.warn);
  lockScreen.onPress(() => void recorder.take([]));
  recorder.live.subscribe(refresh);
  // Waits its turn behind the launch, then clears what an earlier run left showing if that is over.
  void recorder.take([]).then(refresh);
}
