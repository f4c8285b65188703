import type { Random } from "@route-receipt/workout";

import { between, PAPER_WIDTH, tenths } from "./material";
import { Impression } from "../printer/impression";

/** Where a point of the flat sheet ends up, as the two numbers of a path command. */
type Warp = (x: number, y: number) => string;

const CELL = 96;
const COLUMNS = PAPER_WIDTH / CELL + 2;
/** A line longer than this bends. Anything smaller, such as a letter, moves in one piece. */
const RIGID_REACH = 32;

/** Shifts of up to `reach` dots, drawn on a grid and blended between its points. */
export function randomWarp(height: number, reach: number, random: Random): Warp {
  const length = COLUMNS * (Math.ceil(height / CELL) + 2);
  const [east, south] = [0.7, 1].map((share) =>
    Array.from({ length }, () => between(random, -reach, reach) * share),
  );
  return (x, y) => {
    const [column, row] = [(x / CELL) | 0, (y / CELL) | 0];
    const across = x / CELL - column;
    const down = y / CELL - row;
    const at = row * COLUMNS + column;
    const shift = (grid: number[]): number =>
      (grid[at] * (1 - across) + grid[at + 1] * across) * (1 - down) +
      (grid[at + COLUMNS] * (1 - across) + grid[at + COLUMNS + 1] * across) * down;
    return `${tenths(x + shift(east))} ${tenths(y + shift(south))}`;
  };
}

const COMMAND = /([Mmhvz])(-?[\d.]+)?(?: (-?[\d.]+))?/g;

/** Takes what the head prints: moves, and lines across and down. */
function warpedPath(d: string, warp: Warp): string {
  let [x, y, startX, startY, pinnedX, pinnedY] = [0, 0, 0, 0, 0, 0];
  return d.replace(
    COMMAND,
    (command, letter: string, first: string, second: string, at: number) => {
      if (letter === "z") {
        x = startX;
        y = startY;
        return command;
      }
      if (letter === "M" || letter === "m") {
        pinnedX = startX = x = Number(first) + (letter === "m" ? x : 0);
        pinnedY = startY = y = Number(second) + (letter === "m" ? y : 0);
        const next = d[at + command.length];
        return next === "h" || next === "v" ? `M${warp(x, y)}` : "";
      }
      const dx = letter === "h" ? Number(first) : 0;
      const dy = letter === "v" ? Number(first) : 0;
      x += dx;
      y += dy;
      if (Math.abs(x - pinnedX) + Math.abs(y - pinnedY) <= RIGID_REACH) return command;
      pinnedX = x;
      pinnedY = y;
      let line = "";
      const steps = Math.ceil(Math.abs(dx + dy) / RIGID_REACH) || 1;
      for (let left = steps - 1; left >= 0; left--)
        line += `L${warp(x - (dx * left) / steps, y - (dy * left) / steps)}`;
      return line;
    },
  );
}

export function warpedImpression({ dither, fills, traces }: Impression, warp: Warp): Impression {
  const warped = new Impression();
  warped.dither = warpedPath(dither, warp);
  for (const layer of Object.keys(fills) as (keyof typeof fills)[])
    warped.fills[layer] = warpedPath(fills[layer], warp);
  for (const { d, weight, isCleared } of traces)
    warped.trace(warpedPath(d, warp), weight, isCleared);
  return warped;
}
