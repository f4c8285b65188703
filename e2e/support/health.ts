import type { Page } from "@playwright/test";

import type {
  HealthStore,
  HealthWorkout,
} from "../../apps/mobile/src/features/health/domain/health-store";
import type { StandInSeed } from "../../apps/mobile/src/features/health/stores/health-store";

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
