import type { Locator, Page } from "@playwright/test";

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function radio(page: Page, name: string | RegExp): Locator {
  return page.getByRole("radio", { name });
}
