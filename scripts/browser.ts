import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { type BrowserContextOptions, chromium, type LaunchOptions } from "@playwright/test";

/** CHROMIUM if it is set, else one on the PATH, else Playwright's own. */
export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const onPath = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  return (
    process.env.CHROMIUM ?? [...onPath, chromium.executablePath()].find((path) => existsSync(path))
  );
}

export function launchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ["--disable-quic", "--enable-unsafe-swiftshader"],
  };
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  locale: "en-GB",
  timezoneId: "America/Los_Angeles",
} satisfies BrowserContextOptions;
