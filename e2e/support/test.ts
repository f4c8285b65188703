import { test as base, expect } from "@playwright/test";

/** Every browser test also holds that nothing throws and that no request leaves the app's origin. */
export const test = base.extend<{ watchdog: void }>({
  watchdog: [
    async ({ context, baseURL }, run) => {
      const problems: string[] = [];
      context.on("weberror", (error) =>
        problems.push(`Thrown: ${error.error().stack || error.error().message}`),
      );
      context.on("request", (request) => {
        const url = request.url();
        if (/^https?:/.test(url) && !url.startsWith(`${baseURL}/`))
          problems.push(`Requested: ${url}`);
      });
      await run();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
export { openApp } from "./open-app";
