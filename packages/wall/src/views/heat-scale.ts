import type { Sheet } from "../layout/sheet";
import { WALL_PALETTES, type WallTheme } from "../look";
import type { WallRoute } from "../routes";

export const HEAT_LEVELS = 21;

const LOWEST_CEILING = 5;
const SAMPLE_ROUTES = 120;
/** Squares of 2¹² world units: about a city block. */
const BLOCK_BITS = 12;

/**
 * The count at the hot end of the ramp: a round number near that of the busiest spot.
 * It belongs to the sheet, so a colour means the same in every panel and at every zoom.
 */
export function heatCeiling({ panels }: Sheet): number {
  let busiest = LOWEST_CEILING;
  for (const { cluster } of panels)
    if (cluster.routes.length > busiest) busiest = Math.max(busiest, busiestBlock(cluster.routes));
  const decade = 10 ** Math.floor(Math.log10(busiest));
  return decade * (busiest >= 5 * decade ? 5 : busiest >= 2 * decade ? 2 : 1);
}

/** Where a count lies on the ramp, from 0 to 1. Each doubling is an equal step. */
export function heatShare(count: number, ceiling: number): number {
  return count <= 1 ? 0 : count >= ceiling ? 1 : Math.log(count) / Math.log(ceiling);
}

export function heatColour(share: number, theme: WallTheme): string {
  const stops = WALL_PALETTES[theme].heat;
  const along = share * (stops.length - 1);
  const below = Math.min(stops.length - 2, Math.floor(along));
  const channels = [1, 3, 5].map((at) => {
    const [from, to] = [below, below + 1].map((i) => parseInt(stops[i].slice(at, at + 2), 16));
    const mixed = Math.round(from + (to - from) * (along - below));
    return mixed.toString(16).padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

/** The counts to print under the ramp: both ends, and the round numbers that have room between. */
export function heatTicks(ceiling: number): number[] {
  const between = ceiling <= 20 ? [2, 5] : [10, 100, 1000];
  const room = ceiling < 100 ? 0.71 : 0.62;
  return [1, ...between.filter((count) => heatShare(count, ceiling) < room), ceiling];
}

/** An estimate from an even sample, so that ten years cost no more than one. */
function busiestBlock(routes: readonly WallRoute[]): number {
  const stride = Math.max(1, routes.length / SAMPLE_ROUTES);
  const visits = new Map<number, { count: number; visitor: number }>();
  let most = 1;
  for (let visitor = 0; visitor < routes.length; visitor += stride) {
    const { xy } = routes[Math.floor(visitor)].outline;
    for (let i = 0, lastBlock = -1; i < xy.length; i += 2) {
      const block = (((xy[i] >> BLOCK_BITS) & 0x7fff) << 15) | ((xy[i + 1] >> BLOCK_BITS) & 0x7fff);
      if (block === lastBlock) continue;
      lastBlock = block;
      const visit = visits.get(block);
      if (!visit) visits.set(block, { count: 1, visitor });
      else if (visit.visitor !== visitor) {
        visit.visitor = visitor;
        if (++visit.count > most) most = visit.count;
      }
    }
  }
  return most * stride;
}
