import { Resvg } from "@resvg/resvg-js";

/** Drawings carry their letters as paths, so the slow search of the system's fonts is skipped. */
export function pngOf(svg: string, scale: number): Buffer {
  return new Resvg(svg, { font: { loadSystemFonts: false }, fitTo: { mode: "zoom", value: scale } })
    .render()
    .asPng();
}
