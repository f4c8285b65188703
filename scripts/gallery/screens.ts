import { join } from "node:path";

import { withPhone } from "../../e2e/support/drive";
import { TOURS } from "../../e2e/support/tour";

export async function draw(folder: string): Promise<void> {
  for (const colorScheme of ["light", "dark"] as const) {
    for (const tour of Object.values(TOURS)) {
      await withPhone({ colorScheme }, (page) =>
        tour(page, async (stop) => {
          await page.screenshot({ path: join(folder, `${stop}-${colorScheme}.png`) });
        }),
      );
    }
  }
}
