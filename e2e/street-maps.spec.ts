import type { Page } from "@playwright/test";
import { PNG } from "pngjs";

import { tinyPack } from "@route-receipt/wall/tiny-pack";

import { expect, openApp, test } from "./support/test";
import { MAP_PALETTES } from "../packages/wall/src/basemap/style";

const PACK = tinyPack({ lat: 39.74, lon: -104.99 });

async function load(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  const choosing = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Load a street pack" }).click();
  await (
    await choosing
  ).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(bytes) });
}

async function showsPark(page: Page): Promise<boolean> {
  const { data } = PNG.sync.read(
    await page.getByRole("img", { name: "Map of Denver" }).screenshot(),
  );
  return data.includes(
    Buffer.from(MAP_PALETTES.light.park.slice(1).concat("ff").repeat(20), "hex"),
  );
}

test("a street pack is refused or loaded, drawn, kept across a reload, and removed", async ({
  page,
}) => {
  await openApp(page, { path: "/street-maps" });
  await expect(page.getByText("No street packs")).toBeVisible();

  await load(page, "Denver.pmtiles", PACK.subarray(0, -10));
  await expect(page.getByRole("alert")).toContainText("damaged or cut short");

  await load(page, "Denver.pmtiles", PACK);
  await expect(page.getByText(/^Protomaps · /)).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();

  await page.reload();
  await expect.poll(() => showsPark(page)).toBe(true);

  await page.getByRole("button", { name: "Remove Denver" }).click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();
  await expect(page.getByText("No street packs")).toBeVisible();
});
