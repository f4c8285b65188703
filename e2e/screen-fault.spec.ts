import { waitForImport } from "./support/health";
import { expect, openApp, test } from "./support/test";

test("a screen that throws says why, spares the others, and can be tried again", async ({
  page,
}) => {
  await openApp(page);
  await waitForImport(page);
  await expect(page.getByText("Record or import your first workout")).toBeVisible();
  // The browser's database runs in a worker.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    globalThis.mendDatabase = () => (Worker.prototype.postMessage = postMessage);
    Worker.prototype.postMessage = () => {
      throw new Error("disk I/O error");
    };
  });

  await page.getByRole("tab", { name: "Summaries" }).click();
  await expect(page.getByText("This can't be shown")).toBeVisible();
  await expect(page.getByText("Something went wrong: disk I/O error")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();

  await page.getByRole("tab", { name: "Summaries" }).click();
  await page.evaluate("mendDatabase()");
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByRole("img", { name: /week/i })).toBeVisible();
});
