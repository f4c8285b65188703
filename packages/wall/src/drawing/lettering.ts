import { letteringPath } from "@route-receipt/receipt";

import type { PathMark } from "./marks";

type Setting = Parameters<typeof letteringPath>[1];

/** Text in the receipt printer's typeface. `y` is its top. */
export function lettering(text: string, fill: string, setting: Setting): PathMark {
  return { d: letteringPath(text, setting).d, fill };
}

export function letteringWidth(text: string, height: number): number {
  return letteringPath(text, { x: 0, y: 0, height }).width;
}
