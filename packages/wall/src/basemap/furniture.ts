import { METRES_PER_FOOT, METRES_PER_UNIT, printNumber, type Units } from "@route-receipt/workout";

import type { Camera, Size, Viewport } from "../camera";
import { lettering } from "../drawing/lettering";
import type { Mark } from "../drawing/marks";
import type { Look, WallTheme } from "../look";
import { haloed } from "./labels";
import { MAP_PALETTES, metresPerPoint } from "./style";

export const MAP_CREDITS = "© OpenStreetMap contributors, GeoNames, GSHHG, Natural Earth";

const INSET = 8;
const CREDITS_HEIGHT = 9;
const MAX_BAR_POINTS = 96;
const TICK = 4;
const CAPTION_HEIGHT = 11;

const SMALL_UNITS: Record<Units, { name: string; metres: number }> = {
  km: { name: "m", metres: 1 },
  mi: { name: "ft", metres: METRES_PER_FOOT },
};

/** The longest round distance that fits the bar, true at the middle of the picture. */
export function measureScaleBar(camera: Camera, units: Units): { width: number; caption: string } {
  const metres = metresPerPoint(camera);
  const roomM = MAX_BAR_POINTS * metres;
  const unit =
    roomM >= METRES_PER_UNIT[units]
      ? { name: units, metres: METRES_PER_UNIT[units] }
      : SMALL_UNITS[units];
  const room = roomM / unit.metres;
  const decade = 10 ** Math.floor(Math.log10(room));
  const count = decade * (room >= 5 * decade ? 5 : room >= 2 * decade ? 2 : 1);
  return { width: (count * unit.metres) / metres, caption: `${printNumber(count)} ${unit.name}` };
}

/** At the bottom left, above the line of the credits. */
export function drawScaleBar(viewport: Viewport, { theme, units }: Look): Mark[] {
  const { width, caption } = measureScaleBar(viewport, units);
  const colour = MAP_PALETTES[theme].town;
  const y = viewport.height - INSET - CREDITS_HEIGHT - TICK;
  const bar = `M${INSET} ${y - TICK}v${TICK}h${width.toFixed(2)}v${-TICK}`;
  const setting = { x: INSET + width + 5, y: y - CAPTION_HEIGHT + 2, height: CAPTION_HEIGHT };
  return [
    ...haloed({ d: bar, stroke: colour, strokeWidth: 1 }, theme),
    ...haloed(lettering(caption, colour, setting), theme),
  ];
}

/** Along the bottom, smaller where the picture is too narrow for it. */
export function drawCredits({ width, height }: Size, theme: WallTheme): Mark[] {
  const size = Math.min(CREDITS_HEIGHT, (2 * (width - 2 * INSET)) / MAP_CREDITS.length);
  const setting = { x: INSET, y: height - INSET / 2 - size, height: size };
  return haloed(lettering(MAP_CREDITS, MAP_PALETTES[theme].district, setting), theme);
}
