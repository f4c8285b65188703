import { scriptGps } from "./support/gps";
import { readHealthStore, seedHealthStore } from "./support/health";
import { button } from "./support/locators";
import { expect, openApp, test } from "./support/test";

const reading = (page, name) => page.getByRole("group", { name });
const paper = (page) => page.getByRole("img", { name: /ROUTE RECEIPT/i });

async function start(page, type) {
  await page.getByRole("radio", { name: type }).click();
  await button(page, "Start").click();
  await expect(button(page, "Pause")).toBeVisible();
}

test("Acceptance check 3: Recording to health store", async ({ page }) => {
  const move = await scriptGps(page);
  await seedHealthStore(page);
  await openApp(page);
  await button(page, "Record").click();
  await start(page, "Walk");
  await expect(page.getByText("Searching for GPS")).toBeVisible();
  await move(0, 1);
  await move(2000, 1400);
  await expect(reading(page, "Distance 2.00 km")).toBeVisible();
  await expect(reading(page, /^Pace 11:\d\d \/km/)).toBeVisible();
  await expect(page.getByTestId("live-frame")).toBeVisible();

  await button(page, "Hold to End").hover();
  await page.mouse.down();
  await expect(button(page, "Printing")).toBeVisible();
  await page.mouse.up();
  await expect(button(page, "Printing")).toBeHidden();

  const text = await paper(page).getAttribute("aria-label");
  expect(text).toContain("2.00");
  expect(text.match(/km \d/g)).toEqual(["km 1", "km 2"]);
  const [saved, ...others] = await readHealthStore(page);
  expect(saved).toMatchObject({
    summary: { type: "walk", distanceM: expect.closeTo(2000, -1) },
    route: "present",
  });
  expect(others).toEqual([]);
  await expect(page.getByTestId("live-frame")).toBeHidden();
});

test("a run that is cut off is offered back, and can be resumed and ended without holding", async ({
  page,
}) => {
  const move = await scriptGps(page);
  await openApp(page, { path: "/record" });
  await start(page, "Run");
  await move(0, 1);
  await move(500, 150);
  await expect(reading(page, "Distance 0.50 km")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("button", { name: /Run · Recording.*0\.50 km/ })).toBeVisible();

  await page.reload();
  await expect(page.getByText("Recording was interrupted")).toBeVisible();
  await expect(reading(page, "Distance 0.50 km")).toBeVisible();
  await move(300, 3600);
  await button(page, "Resume").click();
  await expect(button(page, "Pause")).toBeVisible();
  await move(0, 1);
  await move(500, 150);
  await expect(reading(page, "Distance 1.00 km")).toBeVisible();
  await expect(reading(page, /^Time [56]:\d\d$/)).toBeVisible();

  await button(page, "Hold to End").press("Enter");
  await button(page, "End").click();
  await expect(page.getByRole("img", { name: /ROUTE RECEIPT.*1\.00/is })).toBeVisible();
});

test("without location only route-less types start, and a short workout can be discarded", async ({
  page,
}) => {
  await openApp(page, { path: "/record" });
  await expect(page.getByRole("radio", { name: "Run" })).toBeDisabled();
  await expect(page.getByText(/location/i).first()).toBeVisible();
  await start(page, "Strength");

  await button(page, "Hold to End").click();
  await button(page, "End").click();
  await button(page, "Discard").click();
  await button(page, "Close").click();
  await expect(page.getByText("Record or import your first workout")).toBeVisible();
});

test("a run recorded offline prints Unknown, then its city once back online", async ({ page }) => {
  const move = await scriptGps(page);
  await openApp(page, { path: "/profile" });
  // A browser fetches the sound only when it plays.
  await page.getByRole("switch", { name: "Printer sound" }).click();
  await page.getByRole("tab", { name: "Home" }).click();
  await button(page, "Record").click();
  await start(page, "Run");
  await move(0, 1);
  await move(500, 150);
  await page.context().setOffline(true);
  await button(page, "Hold to End").press("Enter");
  await button(page, "End").click();
  await expect(page.getByRole("img", { name: /ROUTE RECEIPT.*Unknown/is })).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole("img", { name: /ROUTE RECEIPT.*Lisbon/is })).toBeVisible();
});
