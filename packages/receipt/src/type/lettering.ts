import { Font } from "./font";
import { FONTS } from "./fonts";
import { shortened } from "./wrap";

export type Align = "left" | "centre" | "right";

/** The share of a line's width that lies to the left of its anchor. */
export const ALIGN_SHARE: Record<Align, number> = { left: 0, centre: 0.5, right: 1 };

type Placement = { x: number; y: number; height: number; align?: Align; maxWidth?: number };

const MIXED_CASE = new Font({ keepsCase: true });

/**
 * A line in the printer's typeface at any size, as path data to fill. A Latin character is half as
 * wide as `height`, and capitals are centred between `y` and `y + height`.
 */
export function letteringPath(
  text: string,
  { x, y, height, align = "left", maxWidth = Infinity }: Placement,
): { d: string; width: number } {
  const { cell, capTop, capHeight } = FONTS.body;
  const scale = height / 2 / cell;
  const line = shortened(text, MIXED_CASE, maxWidth / scale);
  const width = MIXED_CASE.widthOf(line) * scale;
  const top = y + height / 2 - (capTop + capHeight / 2) * scale;
  const scaled = (dots: string): string => `${Math.round(Number(dots) * scale * 1000) / 1000}`;
  const path = MIXED_CASE.pathOf(line).replace(/\d+/g, scaled);
  return { d: `M${(x - width * ALIGN_SHARE[align]).toFixed(2)} ${top.toFixed(2)}${path}`, width };
}
