import { expect as expectSoon, type Locator, type Page } from "@playwright/test";

const LOADING = '[aria-busy="true"], [aria-label="Loading"]';
const PATIENCE_MS = 60_000;

export const expect = expectSoon.configure({ timeout: PATIENCE_MS });

export type Visitor = (stop: string) => Promise<void>;

/** Nothing in front is loading, and no sheet is still sliding. */
async function settle(page: Page): Promise<void> {
  await expect(async () => {
    const [front = page.locator("body")] = await page.getByRole("dialog").all();
    const before = await front.boundingBox();
    await page.waitForTimeout(400);
    expect(await front.boundingBox()).toEqual(before);
    expect(await front.locator(LOADING).filter({ visible: true }).count()).toBe(0);
  }).toPass({ timeout: PATIENCE_MS });
}

/** The moves that a tour is made of. Each stop calls `visit` once the screen is at rest. */
export function guideTo(page: Page, visit: Visitor) {
  const button = (name: string | RegExp) => page.getByRole("button", { name, exact: true });
  const press = (name: string | RegExp) => button(name).last().click();
  const choose = (name: RegExp) => page.getByRole("radio", { name }).click();
  const tab = (name: string) => page.getByRole("tab", { name }).click();
  const heading = (name: string) => page.getByRole("heading", { name, exact: true });
  const picture = (name: RegExp) => page.getByRole("img", { name });

  async function stop(name: string, landmark: Locator) {
    await expect(landmark.first()).toBeVisible();
    await settle(page);
    await visit(name);
  }
  async function closeSheet(closer = "Close") {
    await press(closer);
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
  async function sheet(name: string, opener: string | RegExp, closer?: string) {
    await press(opener);
    await stop(name, page.getByRole("dialog"));
    await closeSheet(closer);
  }
  async function screen(name: string, title: string) {
    await press(new RegExp(`^${title}`));
    await stop(name, heading(title));
  }
  return { page, button, press, choose, tab, heading, picture, stop, sheet, closeSheet, screen };
}

export type Guide = ReturnType<typeof guideTo>;
