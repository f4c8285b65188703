import { readFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { listGenerated, readGenerated } from "./generated";

/** Text that survives minifying, and the file that it gives away. */
const TELLTALES = [
  ["The stand-in store", "apps/mobile/src/features/pro/billing/stand-in.ts"],
  ["billingStandIn", "apps/mobile/src/features/pro/billing/billing.ts"],
  ["setAccess(", "apps/mobile/src/features/health/stores/stand-in.ts"],
  ["healthSeed", "apps/mobile/src/features/health/stores/health-store.ts"],
  ["Sample watch", "packages/sample-history/src/history.ts"],
  ["doorsteps", "packages/sample-history/src/cities/san-francisco.ts"],
];

test.each(TELLTALES)("%s is still a sign of %s", (telltale, source) => {
  expect(readFileSync(join(import.meta.dirname, "../../../..", source), "utf8")).toContain(
    telltale,
  );
});

describe.each([
  ["ios", "currentEntitlements"],
  ["android", "launchPurchase"],
])("the %s release bundle", (platform, storeCall) => {
  const scripts = listGenerated(`dist/${platform}`).filter((path) => path.endsWith(".js"));
  const code = scripts.map(readGenerated).join("\n");

  test("talks to the real store", () => {
    expect(code.includes(storeCall)).toBe(true);
  });

  test("holds no billing stand-in, no health stand-in and no sample history", () => {
    expect(TELLTALES.filter(([telltale]) => code.includes(telltale))).toEqual([]);
  });
});
