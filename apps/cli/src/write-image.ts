import { writeFileSync } from "node:fs";

import { Failure, systemMessage } from "./terminal";

async function pngOf(svg: string, widthPx: number): Promise<Uint8Array> {
  const { Resvg } = await import("@resvg/resvg-js");
  // Drawings carry their letters as paths, and looking through the system's fonts is slow.
  const font = { loadSystemFonts: false };
  return new Resvg(svg, { font, fitTo: { mode: "width", value: Math.round(widthPx) } })
    .render()
    .asPng();
}

/** Writes SVG or PNG, as the name says, and prints the name. */
export async function writeImage(path: string, svg: string, pngWidthPx: number): Promise<void> {
  const content = /\.svg$/i.test(path) ? svg : await pngOf(svg, pngWidthPx);
  try {
    writeFileSync(path, content);
  } catch (error) {
    throw new Failure(`could not write ${path}: ${systemMessage(error)}`);
  }
  console.log(path);
}
