import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile", import.meta.url)) } },
  define: { __DEV__: false },
  test: {
    include: ["{apps,packages,scripts}/**/*.test.{ts,tsx}"],
    setupFiles: ["scripts/seed-property-tests.ts"],
    // Generous, because a time-out here should mean a hang and never a slow machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
