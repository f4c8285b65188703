import type { Page } from "@playwright/test";

type Launch = {
  path?: string;
  history?: "sample" | "empty";
  onboarded?: boolean;
  /** Further AsyncStorage entries, which a browser keeps in localStorage. */
  storage?: Record<string, string>;
};

/** Opens the app as it would be after onboarding, unless told otherwise. */
export async function openApp(
  page: Page,
  { path = "/", history = "empty", onboarded = true, storage }: Launch = {},
): Promise<void> {
  const entries = {
    ...(onboarded && { onboarded: "1" }),
    ...(history === "empty" && { "sample-removed": "1" }),
    ...storage,
  };
  await page.addInitScript((initial) => {
    if (localStorage.length === 0)
      for (const [key, value] of Object.entries(initial)) localStorage.setItem(key, value);
  }, entries);
  // Against a development server, a saved file would otherwise reload the page mid-test.
  await page.routeWebSocket(/./, () => {});
  await page.goto(path);
}
