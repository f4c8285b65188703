import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";
import { gzipSync, zipSync } from "fflate";

import { DAY_MS, leg, MAY_MORNING_MS } from "@route-receipt/workout/testing";
import { bytesOf, type Content, fitOf, gpxOf, tcxOf } from "@route-receipt/workout-files/testing";

import { expect, openApp, test } from "./support/test";

const runOn = (day: number, metres: number) =>
  leg({ startMs: MAY_MORNING_MS + day * DAY_MS, metres, everySeconds: 5 });
const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const countOf = (page: Page, title: string) =>
  page.getByRole("listitem").filter({ hasText: title });

async function choose(page: Page, files: Record<string, Content>) {
  const choosing = page.waitForEvent("filechooser");
  await button(page, /^Choose (more )?files$/).click();
  await (
    await choosing
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: "application/octet-stream",
      buffer: Buffer.from(bytesOf(content)),
    })),
  );
}

async function download(page: Page, name: string | RegExp) {
  const downloading = page.waitForEvent("download");
  await button(page, name).click();
  const file = await downloading;
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), "utf8") };
}

test("good and bad files are imported, printed, and still there after a reload", async ({
  page,
}) => {
  await openApp(page);
  await button(page, "Import workout files").click();
  await choose(page, {
    "sunday.gpx.gz": gzipSync(bytesOf(gpxOf(runOn(0, 3000)))),
    "sunday.tcx": tcxOf([{ tracks: [runOn(0, 3000)], distanceM: 3020 }]),
    "watch.zip": zipSync({
      "monday.FIT": fitOf([{ segments: [runOn(1, 5000)], distanceM: 5120 }]),
    }),
    "half.gpx": gpxOf(runOn(2, 1000)).slice(0, 2000),
    "nothing.fit": "",
  });

  await expect(countOf(page, "Added")).toContainText("2");
  await expect(countOf(page, "Merged")).toContainText("1");
  for (const text of ["The file is cut off", "half.gpx", "The file is empty", "nothing.fit"])
    await expect(page.getByText(text)).toBeVisible();

  await button(page, "Print the newest receipt").click();
  await expect(button(page, "Edit workout")).toBeVisible();
  await page.reload();
  await expect(page.getByRole("img", { name: /5\.12/ })).toBeVisible();
  await page.goto("/day/2026-05-03");
  await expect(button(page, /Run · 3\.02 km/)).toHaveCount(1);
});

test("a dropped file prints at once, is shared as GPX, and comes back from a backup", async ({
  page,
  browser,
  baseURL,
}) => {
  await openApp(page);
  await expect(button(page, "Import workout files")).toBeVisible();
  const dataTransfer = await page.evaluateHandle(
    (gpx) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([gpx], "Home to the river.gpx"));
      return transfer;
    },
    gpxOf(runOn(0, 3000)),
  );
  await page.dispatchEvent("body", "dragover", { dataTransfer });
  await expect(page.getByText("Drop to import")).toBeVisible();
  await page.dispatchEvent("body", "drop", { dataTransfer });

  await button(page, "More").click();
  const gpx = await download(page, "Share as GPX");
  expect([gpx.name, gpx.text.match(/<trkpt/g)?.length]).toEqual(["run-2026-05-03.gpx", 151]);

  await page.goto("/profile");
  const backup = await download(page, /Back up all workouts/);
  const newPhone = await browser.newPage({ baseURL });
  await openApp(newPhone, { path: "/import" });
  await choose(newPhone, { [backup.name]: backup.text });
  await expect(newPhone.getByRole("img", { name: /3\.00/ })).toBeVisible();
  await newPhone.close();
});
