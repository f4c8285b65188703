import { expect, openApp, test } from "./support/test";

const selectedDate = (page) => page.getByRole("radio", { checked: true });

test("an empty Home says what to do, and moves to the new Today at midnight", async ({ page }) => {
  await page.clock.install({ time: new Date("2026-12-31T23:50:00-08:00") });
  await openApp(page);
  await expect(page.getByText("Record or import your first workout")).toBeVisible();
  await expect(selectedDate(page)).toHaveAccessibleName(/31 December 2026/);

  await page.clock.fastForward("11:00");
  await expect(selectedDate(page)).toHaveAccessibleName(/1 January 2027/);
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
});

test("any date is a few taps away, and Today one", async ({ page }) => {
  await openApp(page, { path: "/day/2020-06-18" });
  await page.getByRole("button", { name: "Go to a date" }).click();
  await page.getByRole("button", { name: "Previous year" }).click();
  await page.getByRole("button", { name: "Next month" }).click();
  await page.getByRole("radio", { name: /\b4 July 2019/ }).click();
  await expect(page.getByRole("heading", { name: "Thursday" })).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.getByRole("button", { name: "Today" }).click();
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
});

test("a link that makes no sense leads somewhere safe", async ({ page }) => {
  await openApp(page, { path: "/day/2026-13-45" });
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  await page.goto("/receipt/nothing");
  await expect(page.getByText("This workout isn't here")).toBeVisible();
});

test("a second tab says why it cannot open, and the first goes on working", async ({
  page,
  context,
}) => {
  await openApp(page);
  await expect(page.getByText("Record or import your first workout")).toBeVisible();

  const second = await context.newPage();
  await openApp(second);
  await expect(second.getByText(/already open in another tab/)).toBeVisible();
  await second.close();

  await page.reload();
  await expect(page.getByText("Record or import your first workout")).toBeVisible();
});
