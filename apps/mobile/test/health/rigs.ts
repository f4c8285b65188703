import { trackFromSegments } from "@route-receipt/workout";
import { DAY_MS, leg, MAY_MORNING_MS } from "@route-receipt/workout/testing";

import type { HealthStore } from "@/src/features/health/domain/health-store";
import { createStandIn } from "@/src/features/health/stores/stand-in";

import { activeSecondsOf, type Entry, phone, putEntry, removeEntry } from "./phone";

/** A health store, and the means to change what it holds as another app or the user would. */
export type Rig = {
  health: HealthStore;
  put(entry: Entry): void;
  remove(id: string): void;
  setAccess(access: typeof phone.access): void;
};

export function adapterRig(health: HealthStore): Rig {
  return {
    health,
    put: putEntry,
    remove: removeEntry,
    setAccess: (access) => void (phone.access = access),
  };
}

export function standInRig(): Rig {
  const health = createStandIn();
  return {
    health,
    remove: health.remove,
    setAccess: (access) => health.setAccess({ read: access, write: access }),
    put(entry) {
      const { id, type, startMs, endMs, distanceM, pauses, points } = entry;
      health.put({
        summary: {
          sourceId: id,
          sourceApp: "watch.app",
          origin: "health",
          type: type === "yoga" ? "other" : type,
          startMs,
          endMs,
          distanceM,
          activeSeconds: activeSecondsOf(entry),
          timeZone: "Asia/Tokyo",
        },
        pauses,
        drawTrack: points && (() => (phone.routeReads++, trackFromSegments([points]))),
      });
    },
  };
}

/** A kilometre in 250 s, so many days before the May morning. */
export function runOn(daysAgo: number, overrides: Partial<Entry> = {}): Entry {
  const startMs = MAY_MORNING_MS - daysAgo * DAY_MS;
  const points = leg({ startMs, everySeconds: 10 });
  return {
    id: `run-${daysAgo}`,
    type: "run",
    startMs,
    endMs: startMs + 250_000,
    pauses: [],
    distanceM: 1010,
    points,
    ...overrides,
  };
}
