import AxeBuilder from "@axe-core/playwright";

import { expect, test } from "./support/test";
import { TOURS } from "./support/tour";

for (const colorScheme of ["light", "dark"] as const) {
  for (const [history, tour] of Object.entries(TOURS)) {
    test(`axe finds nothing serious with ${history}, in ${colorScheme} mode`, async ({ page }) => {
      test.slow();
      await page.emulateMedia({ colorScheme });
      const faults: string[] = [];
      await tour(page, async (stop) => {
        // The app has no frames, and the default mode opens a page for each analysis.
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        for (const { id, impact, nodes } of violations)
          if (impact === "serious" || impact === "critical")
            faults.push(...nodes.map(({ html }) => `${stop}, ${id}: ${html}`));
      });
      expect(faults).toEqual([]);
    });
  }
}
