import type { Page } from "@playwright/test";

import type { RoutePoint } from "@route-receipt/workout";

import type {
  HealthStore,
  HealthWorkout,
} from "../../apps/mobile/src/features/health/domain/health-store";
import type { StandInSeed } from "../../apps/mobile/src/features/health/stores/health-store";

type Seeded = NonNullable<StandInSeed["workouts"]>[number];
type Summary = Seeded["summary"];

/** A run on a watch in Lisbon's summer time, unless told otherwise. Its points give its times. */
export function healthWorkout(
  stated: Pick<Summary, "sourceId"> & Partial<Summary>,
  points?: RoutePoint[],
): Seeded {
  const summary = {
    sourceApp: "Watch",
    origin: "health",
    type: "run",
    startMs: points?.[0].timeMs,
    endMs: points?.at(-1)?.timeMs,
    utcOffsetMinutes: 60,
    ...stated,
  } as Summary;
  return { summary, segments: points && [points] };
}

/** Gives the browser a health store, with full access unless told otherwise. Call it before `openApp`. */
export async function seedHealthStore(page: Page, seed: StandInSeed = {}): Promise<void> {
  await page.addInitScript(`globalThis.healthSeed = ${JSON.stringify(seed)}`);
}

/** What a seeded store holds now. */
export function readHealthStore(page: Page): Promise<HealthWorkout[]> {
  return page.evaluate(async () => {
    const { healthStore } = globalThis as unknown as { healthStore: HealthStore };
    return (await healthStore.readWorkouts(null)).workouts;
  });
}

/** Waits, on any screen, until the import has ended. The sample history is one such import. */
export async function waitForImport(page: Page, timeout = 180_000): Promise<void> {
  await page.getByTestId("import-ended").waitFor({ state: "attached", timeout });
}
