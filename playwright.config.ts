import { defineConfig } from "@playwright/test";

import { launchOptions, PHONE } from "./scripts/browser";

const PORT = "8097";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  // Generous, because a time-out here should mean a hang and never a slow machine.
  timeout: 240_000,
  expect: { timeout: 45_000 },
  reporter: "list",
  use: {
    ...PHONE,
    baseURL: process.env.APP_URL ?? `http://127.0.0.1:${PORT}`,
    launchOptions: launchOptions(),
    screenshot: "only-on-failure",
  },
  webServer: process.env.APP_URL
    ? undefined
    : { command: "npx tsx scripts/serve.ts", env: { PORT }, port: Number(PORT) },
});
