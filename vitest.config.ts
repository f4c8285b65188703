import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

export default defineConfig(({ mode }) => ({
  resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile", import.meta.url)) } },
  define: { __DEV__: false },
  test: {
    // The native checks read what prebuild and the phone bundles wrote, so they run after those.
    include: [
      mode === "native"
        ? "apps/mobile/test/native/*.check.ts"
        : "{apps,packages,scripts}/**/*.test.{ts,tsx}",
    ],
    setupFiles: ["scripts/seed-property-tests.ts", "apps/mobile/test/setup.ts"],
    // Generous, because a time-out here should mean a hang and never a slow machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
}));
