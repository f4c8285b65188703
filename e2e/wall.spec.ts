import { displace } from "@route-receipt/workout";
import { DAY_MS, leg, LISBON, MAY_MORNING_MS } from "@route-receipt/workout/testing";

import { exportedBy } from "./support/exports";
import { healthWorkout, seedHealthStore, waitForImport } from "./support/health";
import { button, radio } from "./support/locators";
import { PRO_STORAGE } from "./support/pro";
import { expect, openApp, test } from "./support/test";

const canvas = (page) => page.getByRole("img", { name: / view of / });

function runOn(day, from, metres) {
  const startMs = MAY_MORNING_MS + day * DAY_MS;
  const points = leg({ startMs, from, metres, everySeconds: 5 });
  return healthWorkout({ sourceId: `run ${day}` }, points);
}

/** Lisbon has a street run twice, and another 400 m north of it. */
const RUNS = [
  runOn(0, LISBON, 2000),
  runOn(1, LISBON, 2000),
  runOn(2, displace(LISBON, 0, 400), 1500),
  runOn(3, { lat: 69.65, lon: 18.95 }, 1000),
];

async function openWall(page, launch = {}) {
  await seedHealthStore(page, { workouts: RUNS });
  await openApp(page, { path: "/wall", ...launch });
  await waitForImport(page);
  await expect(canvas(page)).toHaveAccessibleName(/^Line view of 4 routes/);
}

async function chooseLisbon(page) {
  await button(page, "All cities").click();
  await radio(page, /^Lisbon, 3 routes/).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

/** The sharp picture, once it has stopped changing. */
async function settledPicture(page) {
  let before;
  await expect(async () => {
    await expect(canvas(page)).toHaveAttribute("aria-busy", "false");
    const last = before;
    before = (await canvas(page).screenshot()).toString("base64");
    expect(before === last).toBe(true);
  }).toPass({ intervals: [400] });
  return before;
}

/** In Lisbon's picture, 2 km take up 86% of the width and the middle lies between the streets. */
async function tapStreet(page, northM) {
  const { x, y, width, height } = await canvas(page).boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2 - ((northM - 200) / 2000) * 0.86 * width);
}

test("an empty wall says what will hang there", async ({ page }) => {
  await openApp(page, { path: "/wall" });
  await expect(page.getByText("Your routes will hang here")).toBeVisible();
});

test("a tapped route opens its receipt, and overlapping ones offer a choice", async ({ page }) => {
  await openWall(page);
  await chooseLisbon(page);
  await settledPicture(page);

  await tapStreet(page, 400);
  await expect(page.getByRole("img", { name: /ROUTE RECEIPT[\s\S]*1\.50 km/i })).toBeVisible();
  await button(page, "Back").click();

  await settledPicture(page);
  await tapStreet(page, 0);
  const choice = page.getByRole("dialog", { name: "2 routes pass here" });
  await choice.getByRole("button", { name: /Run/ }).first().click();
  await expect(page.getByRole("img", { name: /ROUTE RECEIPT[\s\S]*04 May/i })).toBeVisible();
});

test("the camera is kept across views, and Fit brings it home", async ({ page }) => {
  await openWall(page, { storage: PRO_STORAGE });
  await chooseLisbon(page);
  const home = await settledPicture(page);
  await canvas(page).hover({ position: { x: 60, y: 200 } });
  await page.mouse.wheel(0, -200);
  await expect.poll(async () => (await settledPicture(page)) === home).toBe(false);
  const zoomed = await settledPicture(page);

  const pictures = new Set([zoomed]);
  for (const view of ["Heat", "Map"]) {
    await radio(page, view).click();
    await expect(canvas(page)).toHaveAccessibleName(new RegExp(`^${view} view`));
    pictures.add(await settledPicture(page));
  }
  expect(pictures.size).toBe(3);
  await radio(page, "Grid").click();
  await expect(page.getByRole("heading", { name: "May 2026" })).toBeVisible();
  await radio(page, "Line").click();
  await expect.poll(async () => (await settledPicture(page)) === zoomed).toBe(true);

  await button(page, "Fit routes").click();
  await expect.poll(async () => (await settledPicture(page)) === home).toBe(true);
});

test("a city is found, renamed, listed and shared as a poster", async ({ page }) => {
  await openWall(page);
  await button(page, "All cities").click();
  await button(page, "Close").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await button(page, "All cities").click();
  await page.getByLabel("Search cities").fill("tromso");
  await expect(page.getByRole("dialog").getByRole("radio")).toHaveCount(1);
  await button(page, "Edit Tromsø").click();
  // The editor must outlast the picker that it replaces.
  await expect(page.getByRole("dialog", { name: "City", exact: true })).toHaveCount(0);
  await page.getByLabel("Name", { exact: true }).fill("Tromsø <north>");
  await button(page, "Save").click();
  await radio(page, /^Tromsø <north>, 1 route/).click();

  await button(page, "Show as list").click();
  await expect(page.getByRole("button", { name: /^Run/ })).toHaveCount(1);

  await button(page, "Share as poster").click();
  const { name, png } = await exportedBy(button(page, "Share"));
  expect([png.width, png.height]).toEqual([1800, 2400]);
  expect(name).not.toMatch(/troms/i);
});

test("Heat and Map ask a free user for Pro", async ({ page }) => {
  await openWall(page);
  for (const view of ["Heat", "Map"]) {
    await radio(page, view).click();
    await expect(page.getByRole("heading", { name: "Route Receipt Pro" })).toBeVisible();
    await button(page, "Close").click();
    await expect(radio(page, "Line")).toBeChecked();
  }
});
