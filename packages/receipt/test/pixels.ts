import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { type RenderedImage, Resvg } from "@resvg/resvg-js";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

import { type Drawing, toSvg } from "../src";

const wasm = readFileSync(
  createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm"),
);
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

export function rasterised(drawing: Drawing, scale = 1): RenderedImage {
  const options = {
    fitTo: { mode: "zoom", value: scale },
    font: { loadSystemFonts: false },
  } as const;
  return new Resvg(toSvg(drawing), options).render();
}

export async function barcodesIn(image: RenderedImage): Promise<string[]> {
  const found = await readBarcodes(new Uint8Array(image.asPng()), { formats: ["Code128"] });
  return [...new Set(found.map(({ text }) => text))];
}
