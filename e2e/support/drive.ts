import { type BrowserContextOptions, chromium, type Page } from "@playwright/test";

import { launchOptions, PHONE } from "../../scripts/browser";
import { serveWebBuild } from "../../scripts/web-server";

/** A phone-sized page on the browser build, for the gallery and the benchmarks. */
export async function withPhone<Result>(
  options: BrowserContextOptions,
  drive: (page: Page) => Promise<Result>,
): Promise<Result> {
  const server = process.env.APP_URL ? null : await serveWebBuild();
  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage({
      ...PHONE,
      baseURL: server?.url ?? process.env.APP_URL,
      ...options,
    });
    page.setDefaultTimeout(120_000);
    page.on("pageerror", (error) => console.error(error));
    return await drive(page);
  } finally {
    await browser.close();
    server?.close();
  }
}
