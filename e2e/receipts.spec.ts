import { printReceipt } from "@route-receipt/receipt";
import { leg, MAY_MORNING_MS, settled } from "@route-receipt/workout/testing";

import { alphaAt, exportedBy, shareUnlike } from "./support/exports";
import { healthWorkout, seedHealthStore, waitForImport } from "./support/health";
import { button } from "./support/locators";
import { PRO_STORAGE } from "./support/pro";
import { expect, openApp, test } from "./support/test";

const STRENGTH = healthWorkout({
  sourceId: "strength",
  type: "strength",
  startMs: MAY_MORNING_MS + 36e6,
  endMs: MAY_MORNING_MS + 36e6 + 2_700_000,
});
const RUN = healthWorkout({ sourceId: "run" }, leg({ metres: 2500 }));

const paper = (page) => page.getByRole("img", { name: /ROUTE RECEIPT|LEGS/i });

async function openDay(page, launch = {}) {
  await seedHealthStore(page, { workouts: [RUN, STRENGTH] });
  await openApp(page, { path: "/day/2026-05-03", ...launch });
  await waitForImport(page);
}

async function openReceipt(page, type, launch = {}) {
  await openDay(page, launch);
  await page.getByRole("button", { name: new RegExp(`^${type}`) }).click();
  await expect(paper(page)).toBeVisible();
}

/** How far an export is from the strength receipt. */
function differenceFrom(png, freeMark) {
  const subject = {
    kind: "workout",
    workout: settled(STRENGTH.summary).workout,
    outline: null,
    splits: [],
    feats: { streakDays: 1, isLongest: false },
  };
  const drawing = printReceipt(subject, {
    templateId: "standard",
    materialId: "plain",
    units: "km",
    weekStart: 1,
    showSplits: true,
    freeMark,
  });
  return shareUnlike(png, drawing);
}

test("Acceptance check 6: Free export", async ({ page }) => {
  await openReceipt(page, "Strength");
  const { name, png } = await exportedBy(button(page, "Share"));

  expect(name).toBe("receipt-strength-2026-05-03.png");
  expect(differenceFrom(png, true)).toBeLessThan(differenceFrom(png, false) / 5);
  expect([
    alphaAt(png, 0, 0),
    alphaAt(png, png.width - 1, png.height - 1),
    alphaAt(png, png.width >> 1, png.height >> 1),
  ]).toEqual([0, 0, 255]);

  await button(page, "More").click();
  await button(page, "See it as it will be shared").click();
  await expect(paper(page)).toHaveAccessibleName(/free version/i);
});

test("a Pro user's export has no mark", async ({ page }) => {
  await openReceipt(page, "Strength", { storage: PRO_STORAGE });
  const { png } = await exportedBy(button(page, "Share"));
  expect(differenceFrom(png, false)).toBeLessThan(differenceFrom(png, true) / 5);
});

test("Acceptance check 8: Route-less workout", async ({ page }) => {
  await openReceipt(page, "Run");
  await expect(paper(page)).toHaveAccessibleName(/drawing of the route.*pace/i);
  await button(page, "Back").click();

  await page.getByRole("button", { name: /^Strength/ }).click();
  await expect(paper(page)).toHaveAccessibleName(/STRENGTH[\s\S]*45:00/i);
  await expect(paper(page)).not.toHaveAccessibleName(/pace|\/km|drawing of the route/i);
});

test("a pocket printer gets 384 dots of pure black and white", async ({ page }) => {
  await openReceipt(page, "Run");
  await button(page, "More").click();
  const { png } = await exportedBy(page.getByRole("button", { name: /384 dots/ }));
  expect(png.width).toBe(384);
  expect(new Set(png.data)).toEqual(new Set([0, 255]));
});

test("a Pro template previews freely, is remembered, and asks for Pro at Share", async ({
  page,
}) => {
  await openReceipt(page, "Run");
  await button(page, "Template").click();
  await page.getByRole("radio", { name: "Grocery bill, Pro" }).click();
  await expect(paper(page)).toHaveAccessibleName(/Legs & Co/);

  await page.reload();
  await expect(paper(page)).toHaveAccessibleName(/Legs & Co/);
  await button(page, "Share").click();
  await expect(button(page, "Purchase")).toBeVisible();
});

test("a swipe from the left edge closes a receipt", async ({ page }) => {
  await openReceipt(page, "Run");
  await page.mouse.move(8, 400);
  await page.mouse.down();
  await page.mouse.move(220, 404, { steps: 8 });
  await page.mouse.up();
  await expect(paper(page)).toBeHidden();
  await expect(page.getByRole("button", { name: /Day summary/ })).toBeVisible();
});

test("the printer runs to its end by itself, and not at all with Reduce Motion", async ({
  page,
}) => {
  await openReceipt(page, "Run");
  const printing = `${page.url()}?print=true`;
  await page.goto(printing);
  await expect(button(page, "Printing")).toBeVisible();
  await expect(button(page, "Share")).toBeVisible();
  expect(page.url()).not.toContain("print=");

  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.goto(printing);
  await expect(button(page, "Share")).toBeVisible();
  expect(page.url()).toContain("print=");
});

test("a workout can change type, and be hidden and shown again", async ({ page }) => {
  await openReceipt(page, "Run");
  await button(page, "Edit workout").click();
  await page.getByRole("checkbox", { name: "Ride" }).click();
  await expect(paper(page)).toHaveAccessibleName(/14\.4 KM\/H/i);
  await page.getByRole("switch", { name: "Hide this workout" }).click();
  await button(page, "Close").click();
  await button(page, "Back").click();
  await expect(page.getByRole("button", { name: /Day summary/ })).toContainText("1 workout");

  await page.getByRole("button", { name: /Hidden: Ride/ }).click();
  await button(page, "Show it again").click();
  await button(page, "Back").click();
  await page.getByRole("button", { name: /Day summary.*2 workouts/ }).click();
  await expect(paper(page)).toHaveAccessibleName(/2\.50/);
});

test("a style sheet opens on the chosen style", async ({ page }) => {
  await openReceipt(page, "Run");
  const poster = page.getByRole("radio", { name: /^Poster/ });
  await button(page, "Template").click();
  await poster.click();
  await expect(poster).toBeChecked();
  await button(page, "Close").click();
  await expect(poster).toBeHidden();

  await button(page, "Template").click();
  await expect(poster).toBeInViewport({ ratio: 1 });
});

test("an empty week leads to the last one with a workout", async ({ page }) => {
  await openDay(page, { path: "/summary/week/2026-09-01" });
  await expect(paper(page)).toHaveAccessibleName(/no sale/i);
  await button(page, "Last workout: 3 May 2026").click();
  await expect(paper(page)).toHaveAccessibleName(/2\.50/);
});
