import { readFile } from "node:fs/promises";

import type { Locator } from "@playwright/test";
import { PNG } from "pngjs";

/** Presses a control that shares a picture, and gives the file that the browser saves. */
export async function exportedBy(control: Locator): Promise<{ name: string; png: PNG }> {
  const [download] = await Promise.all([control.page().waitForEvent("download"), control.click()]);
  return {
    name: download.suggestedFilename(),
    png: PNG.sync.read(await readFile(await download.path())),
  };
}

export function alphaAt({ data, width }: PNG, x: number, y: number): number {
  return data[(y * width + x) * 4 + 3];
}
