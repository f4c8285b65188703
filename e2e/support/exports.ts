import { readFile } from "node:fs/promises";

import type { Locator } from "@playwright/test";
import { Resvg } from "@resvg/resvg-js";
import { PNG } from "pngjs";

import { type Drawing, toSvg } from "@route-receipt/receipt";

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

/** The share of pixels that clearly differ from an independent rendering of the drawing. */
export function shareUnlike(png: PNG, drawing: Drawing): number {
  const { pixels } = new Resvg(toSvg(drawing), {
    fitTo: { mode: "width", value: png.width },
    font: { loadSystemFonts: false },
  }).render();
  let differing = 0;
  for (let i = 0; i < Math.max(pixels.length, png.data.length); i += 4) {
    const isOpaque = pixels[i + 3] !== 0 && (pixels[i + 3] === 255 || png.data[i + 3] === 255);
    if (isOpaque && !(Math.abs(pixels[i] - png.data[i]) < 110)) differing++;
  }
  return differing / (png.width * png.height);
}
