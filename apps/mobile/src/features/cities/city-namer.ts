import type { Store } from "@/db/store";
import { within } from "@/src/lib/within";

import {
  giveCities,
  keyOf,
  readAreas,
  readUnnamedStarts,
  rememberArea,
  type Start,
} from "./data/areas";
import { areaAround } from "./domain/areas";
import type { Geocoder } from "./geocoder/geocoder";

type CityNamer = {
  /** Names every workout that it can, and says whether some must wait for the geocoder. */
  run: () => Promise<{ isWaiting: boolean }>;
};

/** Newer Android geocoders never report a failure. */
const TIME_OUT_MS = 15_000;
/** How long answers may pile up before the screens are given them. */
const SHOW_EVERY_MS = 500;

export function createCityNamer(store: Store, geocoder: Geocoder): CityNamer {
  /** A start that keeps failing goes to the back, so that it holds up no other. */
  const failureCounts = new Map<string, number>();
  const failuresAt = (start: Start): number => failureCounts.get(keyOf(start)) ?? 0;
  let latest: Promise<unknown> = Promise.resolve();
  let queued: ReturnType<CityNamer["run"]> | null = null;

  async function nameStarts(): ReturnType<CityNamer["run"]> {
    const starts = (await readUnnamedStarts(store)).sort((a, b) => failuresAt(a) - failuresAt(b));
    const areas = starts.length > 0 ? await readAreas(store.db) : [];
    const answered: Start[] = [];
    let shownMs = Date.now();
    let isWaiting = false;

    async function show(): Promise<void> {
      if (answered.length > 0) await giveCities(store, answered.splice(0));
      shownMs = Date.now();
    }

    for (const start of starts) {
      let area = areaAround(areas, start);
      if (!area && !isWaiting) {
        if (Date.now() - shownMs > SHOW_EVERY_MS) await show();
        const asking = geocoder({ lat: start.lat, lon: start.lon });
        const answer = await within(TIME_OUT_MS, asking).catch(() => undefined);
        if (answer === undefined) {
          failureCounts.set(keyOf(start), failuresAt(start) + 1);
          isWaiting = true;
        } else {
          areas.push((area = await rememberArea(store, start, answer)));
        }
      }
      if (area?.cityId) answered.push(start);
    }
    await show();
    return { isWaiting };
  }

  return {
    // Runs never overlap, and all calls made during one share the next.
    run() {
      queued ??= latest.then(() => {
        queued = null;
        return nameStarts();
      });
      latest = queued.catch(() => undefined);
      return queued;
    },
  };
}
