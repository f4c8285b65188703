import { tinyPack } from "@route-receipt/wall/tiny-pack";
import { DAY_MS, LISBON, MAY_MORNING_MS } from "@route-receipt/workout/testing";

import { exportedBy } from "./support/exports";
import { healthWorkout, readHealthStore, seedHealthStore, waitForImport } from "./support/health";
import { button, radio } from "./support/locators";
import { PRO_STORAGE, tellStore } from "./support/pro";
import { expect, openApp, test } from "./support/test";

const RUN = healthWorkout({
  sourceId: "run",
  startMs: MAY_MORNING_MS,
  endMs: MAY_MORNING_MS + 1_500_000,
  distanceM: 5000,
});

const paywall = (page) => page.getByRole("heading", { name: "Route Receipt Pro" });
const monthReceipt = (page) => page.getByRole("img", { name: /MONTH[\s\S]*5\.00/i });

async function openSummaries(page, launch = {}) {
  await seedHealthStore(page, { workouts: [RUN] });
  await openApp(page, { path: "/summary/week/2026-05-03", ...launch });
  await waitForImport(page);
}

test("Acceptance check 7: Month receipt gating", async ({ page }) => {
  await openSummaries(page);
  await radio(page, "Month").click();
  await expect(paywall(page)).toBeVisible();
  await expect(page.getByText("Nothing is charged here")).toBeVisible();
  await expect(page.getByRole("radiogroup", { name: "Plan" }).getByRole("radio")).toHaveText([
    /Weekly\$/,
    /Monthly\$/,
    /Yearly7-day free trial\$/,
    /Lifetime\$/,
  ]);
  await button(page, "Close").click();
  await expect(radio(page, /^Week$/)).toBeChecked();
  await expect(monthReceipt(page)).toBeHidden();

  await radio(page, "Month").click();
  await button(page, "Purchase").click();
  await expect(monthReceipt(page)).toBeVisible();
  await page.reload();
  expect((await exportedBy(button(page, "Share"))).name).toMatch(/month/);
});

test("the paywall stays through a failed, cancelled, slow and pending purchase, until it is approved", async ({
  page,
}) => {
  await page.clock.install();
  await openSummaries(page);
  await radio(page, "Month").click();
  async function purchase(next) {
    await tellStore(page, "setNextPurchase", next);
    await button(page, "Purchase").click();
  }

  await purchase({ end: "failed" });
  await expect(page.getByText(/your plan hasn't changed/)).toBeVisible();
  await purchase({ end: "cancelled" });
  await expect(page.getByText(/your plan hasn't changed/)).toBeHidden();

  await purchase({ delayMs: 3_600_000, end: "cancelled" });
  await expect(button(page, "Purchase")).toHaveAttribute("aria-busy", "true");
  await page.clock.fastForward(11_000);
  await expect(page.getByText(/slow to answer/)).toBeVisible();

  await purchase({ end: "pending" });
  await expect(page.getByText(/hasn't confirmed your purchase/)).toBeVisible();
  await tellStore(page, "setPlan", "monthly");
  await expect(monthReceipt(page)).toBeVisible();

  await page.clock.fastForward(24 * DAY_MS);
  await expect(monthReceipt(page)).toBeVisible();
  await page.clock.fastForward(7 * DAY_MS);
  await expect(monthReceipt(page)).toBeHidden();
});

test("with the store offline the paywall offers to try again", async ({ page }) => {
  await openApp(page, { path: "/profile" });
  await tellStore(page, "setConnection", "offline");
  await button(page, "See Pro plans").click();
  await expect(page.getByText("The store didn't answer")).toBeVisible();
  await tellStore(page, "setConnection", "online");
  await button(page, "Try again").click();
  await button(page, "Restore purchases").click();
  await expect(page.getByText(/no Pro plan to restore/)).toBeVisible();
  await radio(page, "Lifetime").click();
  await button(page, "Purchase").click();
  await expect(page.getByText("Pro · Lifetime")).toBeVisible();
});

test("Pro colours and icons preview freely, are kept with Pro, and survive a refund", async ({
  page,
}) => {
  await openApp(page, { path: "/profile" });
  await radio(page, "Ocean, Pro").click();
  await expect(button(page, "See Pro plans")).toHaveCSS("background-color", "rgb(11, 99, 184)");
  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(radio(page, "Classic")).toBeChecked();

  await radio(page, "Ocean, Pro").click();
  await button(page, "Keep it with Pro").click();
  await button(page, "Purchase").click();
  await expect(page.getByText(/Free trial until/)).toBeVisible();
  await radio(page, "Glow").click();
  await button(page, "Use this icon").click();
  await expect(page.locator("link[rel=icon]")).toHaveAttribute("href", /glow/);

  await tellStore(page, "setPlan", "none");
  await expect(radio(page, "Ember, Pro")).toBeVisible();
  await expect(radio(page, /^Ocean$/)).toBeChecked();
  await expect(radio(page, /^Glow$/)).toBeChecked();
});

test("erasing asks first, then removes all but the purchase and the health store", async ({
  page,
}) => {
  await seedHealthStore(page, { workouts: [RUN] });
  await openApp(page, { path: "/zones", storage: PRO_STORAGE });
  await button(page, "Add zone").click();
  await button(page, "Save zone").click();
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Profile" }).click();
  await radio(page, "Miles").click();
  await page.getByRole("button", { name: "Street maps" }).click();
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Load a street pack").click();
  const buffer = Buffer.from(tinyPack(LISBON));
  await (await choosing).setFiles({ name: "Lisbon.pmtiles", mimeType: "", buffer });
  await button(page, "Remove Lisbon").waitFor();
  await button(page, "Back").click();
  await page.getByRole("button", { name: "Erase the app's data" }).click();
  await button(page, "Cancel").click();
  await expect(page.getByRole("button", { name: /Privacy zones.*1 zone/ })).toBeVisible();

  await page.getByRole("button", { name: "Erase the app's data" }).click();
  await Promise.all([page.waitForEvent("load"), button(page, "Erase everything").click()]);
  expect(await page.evaluate(() => localStorage.getItem("onboarded"))).toBeNull();
  await page.evaluate(() => localStorage.setItem("onboarded", "1"));
  await page.goto("/profile");
  await expect(page.getByRole("button", { name: /Privacy zones.*None yet/ })).toBeVisible();
  await expect(radio(page, "Kilometres")).toBeChecked();
  await expect(page.getByText("Pro · Lifetime")).toBeVisible();
  expect(await readHealthStore(page)).toHaveLength(1);
  await page.getByRole("button", { name: "Street maps" }).click();
  await expect(page.getByText("No street packs")).toBeVisible();
});
