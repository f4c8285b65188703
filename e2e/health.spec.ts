import { DAY_MS, leg, MAY_MORNING_MS } from "@route-receipt/workout/testing";

import { healthWorkout, seedHealthStore, waitForImport } from "./support/health";
import { button } from "./support/locators";
import { expect, openApp, test } from "./support/test";

const UNASKED = { read: "unasked", write: "unasked" };

function workoutOf(sourceId, type, daysBefore, metres, { lateMs = 0, hasRoute = true } = {}) {
  const points = leg({
    startMs: MAY_MORNING_MS - daysBefore * DAY_MS + lateMs,
    metres,
    speed: type === "ride" ? 8 : 4,
    everySeconds: 5,
  });
  const withRoute = healthWorkout(
    { sourceId, sourceApp: sourceId, type, distanceM: metres },
    points,
  );
  return hasRoute ? withRoute : { summary: withRoute.summary };
}

async function passOnboarding(page) {
  for (const title of [
    "Every workout, itemised",
    "Every route on one wall",
    "It all stays with you",
    "Bring in your workouts",
  ]) {
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await button(page, "Continue").click();
  }
}

test("Acceptance check 1: Import with duplicate removal", async ({ page }) => {
  const runs = [0, 1, 2].map((daysBefore) =>
    workoutOf(`run ${daysBefore}`, "run", daysBefore, 5000),
  );
  const rides = [
    workoutOf("Bike computer", "ride", 3, 20_000),
    workoutOf("Watch", "ride", 3, 20_400, { lateMs: 60_000, hasRoute: false }),
  ];
  await seedHealthStore(page, { workouts: [...runs, ...rides], access: UNASKED });
  await openApp(page, { onboarded: false });
  await passOnboarding(page);

  await expect(button(page, "Printing")).toBeVisible();
  await expect(page.getByRole("img", { name: /Sun 03 May 2026.*5\.00 km/ })).toBeVisible();
  await waitForImport(page);

  await page.goto("/day/2026-04-30");
  await expect(page.getByRole("radio", { name: /1 workout$/ })).toHaveCount(4);
  await page.getByRole("button", { name: /^Ride · 20\.00 km/ }).click();
  await expect(page.getByText(/second recording of this workout, from Watch/)).toBeVisible();

  await page.goto("/summary/week/2026-05-03");
  await expect(page.getByRole("img", { name: /35\.00 km/ })).toBeVisible();
});

test("Acceptance check 2: Missing health permission", async ({ page }) => {
  await seedHealthStore(page, {
    workouts: [workoutOf("run", "run", 0, 5000)],
    access: UNASKED,
    answer: { read: "denied", write: "denied" },
  });
  await openApp(page, { onboarded: false });
  await passOnboarding(page);
  // A tab that has been left stays in the page, hidden only from assistive technology.
  const shown = (text) => page.getByText(text).and(page.locator(":not([aria-hidden=true] *)"));

  await expect(shown("Record or import your first workout")).toBeVisible();
  for (const tab of ["Profile", "Home"]) {
    await page.getByRole("tab", { name: tab }).click();
    await expect(page.getByRole("tab", { name: tab })).toHaveAttribute("aria-selected", "true");
    await expect(shown("Health access is off")).toBeVisible();
    await expect(shown(/Tap Apps, then Route Receipt/).first()).toBeVisible();
  }
});

test("a first visit in a browser ends on the sample, which is labelled and goes in one tap", async ({
  page,
}) => {
  await openApp(page, { onboarded: false, history: "sample" });
  await button(page, "Skip").click();
  await button(page, "Back").click();
  await expect(page.getByText("Sample history")).toBeVisible();

  await page.getByRole("button", { name: /^Remove/ }).click();
  await expect(page.getByText("Record or import your first workout")).toBeVisible();
  await page.reload();
  await waitForImport(page);
  await expect(page.getByText("Record or import your first workout")).toBeVisible();
});
