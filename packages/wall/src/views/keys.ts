import { printNumber, type WorkoutType } from "@route-receipt/workout";

import type { Size } from "../camera";
import { lettering, letteringWidth } from "../drawing/lettering";
import { type Drawing, rectPath } from "../drawing/marks";
import { WALL_PALETTES, type Look } from "../look";
import { wallWording } from "../wording";
import { HEAT_LEVELS, heatColour, heatShare, heatTicks } from "./heat-scale";

export const HEAT_KEY_SIZE: Size = { width: 147, height: 32 };

const TEXT_HEIGHT = 12;
const RAMP = { y: 14, height: 5 } as const;

export function* drawHeatKey(ceiling: number, { theme, wording = wallWording }: Look): Drawing {
  const { ink, faint } = WALL_PALETTES[theme];
  const { width, height } = HEAT_KEY_SIZE;
  yield lettering(wording.heatKey.toUpperCase(), faint, { x: 0, y: 0, height: TEXT_HEIGHT });
  for (let level = 0; level < HEAT_LEVELS; level++) {
    const x = (width * level) / HEAT_LEVELS;
    const fill = heatColour(level / (HEAT_LEVELS - 1), theme);
    yield { d: rectPath({ ...RAMP, x, width: width - x }), fill };
  }
  for (const count of heatTicks(ceiling))
    yield lettering(`${printNumber(count)}${count === ceiling ? "+" : ""}`, ink, {
      x: width * heatShare(count, ceiling),
      y: height - TEXT_HEIGHT,
      height: TEXT_HEIGHT,
      align: count === 1 ? "left" : count === ceiling ? "right" : "centre",
    });
}

/** Two lines of names with their colours, ending at x = 0. */
export function* drawTypeKey(
  types: readonly WorkoutType[],
  { theme, wording = wallWording }: Look,
): Drawing {
  const palette = WALL_PALETTES[theme];
  const names = types.map((type) => wording.types[type].toUpperCase());
  const columnWidth = 24 + Math.max(...names.map((name) => letteringWidth(name, TEXT_HEIGHT)));
  const columns = Math.ceil(types.length / 2);
  for (const [index, type] of types.entries()) {
    const x = (Math.floor(index / 2) - columns) * columnWidth + 10;
    const y = (index % 2) * 17;
    yield { d: `M${x} ${y + TEXT_HEIGHT / 2}h8`, stroke: palette.types[type], strokeWidth: 3 };
    yield lettering(names[index], palette.ink, { x: x + 14, y, height: TEXT_HEIGHT });
  }
}
