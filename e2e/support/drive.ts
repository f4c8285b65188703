import { execSync } from "node:child_process";

import { type BrowserContextOptions, chromium, type Page } from "@playwright/test";

import { launchOptions, PHONE } from "../../scripts/browser";
import { serveWebBuild } from "../../scripts/web-server";

let isBuilt = false;

/** Built afresh once in each run, so that no picture or figure comes from stale code. */
function serveFreshBuild(): ReturnType<typeof serveWebBuild> {
  if (!isBuilt) execSync("npm run -s build:web", { stdio: ["ignore", "ignore", "inherit"] });
  isBuilt = true;
  return serveWebBuild();
}

/** A phone-sized page on the browser build, for the gallery and the benchmarks. */
export async function withPhone<Result>(
  options: BrowserContextOptions,
  drive: (page: Page) => Promise<Result>,
): Promise<Result> {
  const server = process.env.APP_URL ? null : await serveFreshBuild();
  // A throwaway profile on disk, as a person has. A private window keeps its files far more slowly.
  const context = await chromium.launchPersistentContext("", {
    ...launchOptions(),
    ...PHONE,
    baseURL: server?.url ?? process.env.APP_URL,
    ...options,
  });
  try {
    context.setDefaultTimeout(120_000);
    // tsx wraps named functions in this helper, those that are sent to the page included.
    await context.addInitScript("globalThis.__name = (named) => named");
    const page = await context.newPage();
    page.on("pageerror", (error) => console.error(error));
    return await drive(page);
  } finally {
    await context.close();
    server?.close();
  }
}
