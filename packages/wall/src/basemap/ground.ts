import type { Bounds } from "@route-receipt/workout";

import { type Rect, toScreen, type Viewport, visibleBounds } from "../camera";
import { type Drawing, rectPath } from "../drawing/marks";
import type { WallTheme } from "../look";
import { overlap, type Spread } from "./atlas";
import { MAP_PALETTES, metresPerPoint, passesFor, ROUGH_METRES_PER_POINT } from "./style";
import { traceShapes } from "./trace-shapes";

/** In steps of a tile's grid. It stays under the tiles' overlap, so their cut corners do not show. */
const WORLD_ROUNDING = 24;
const CROSS_ARM = 3;
const MIN_CROSS_SPACING = 56;

export function* drawGround(
  spreads: readonly Spread[],
  viewport: Viewport,
  theme: WallTheme,
): Drawing {
  const colours = MAP_PALETTES[theme];
  const whole = rectPath({ x: 0, y: 0, width: viewport.width, height: viewport.height });
  // The bundled map has no tiles for the sea. Without that map, nothing is known to be sea.
  yield { d: whole, fill: spreads[0].schema.id === "world" ? colours.water : colours.land };

  for (const spread of spreads) {
    yield {
      // The world needs no clip, and resvg drops large shapes from a clip inside another.
      clip: spread.schema.id === "world" ? undefined : rectInSight(spread.bounds, viewport),
      marks: drawSpread(spread, viewport, theme),
    };
  }
}

function* drawSpread({ schema, tiles }: Spread, viewport: Viewport, theme: WallTheme): Drawing {
  const colours = MAP_PALETTES[theme];
  const isWorld = schema.id === "world";
  const placed = tiles.map(({ tile, shift }) => ({
    tile,
    viewport: { ...viewport, x: viewport.x - shift },
  }));
  const backdrop = placed.map(({ tile, viewport }) => rectPath(rectInSight(tile.bounds, viewport)));
  yield { d: backdrop.join(""), fill: colours[schema.backdrop] };

  for (const { layer, shore = [], coat } of passesFor(viewport, theme, isWorld)) {
    function* trace(part: "shapes" | "shores", isArea: boolean): Generator<string> {
      for (const { tile, viewport } of placed) {
        const rounding = isWorld ? WORLD_ROUNDING * tile.grain * viewport.scale : 0;
        yield* traceShapes(tile[part][layer] ?? [], { viewport, isArea, rounding });
      }
    }
    const outlines = [...trace("shores", false)];
    for (const stroke of shore) for (const d of outlines) yield { d, ...stroke };
    for (const d of trace("shapes", "fill" in coat)) yield { d, ...coat };
  }

  if (isWorld && metresPerPoint(viewport) < ROUGH_METRES_PER_POINT)
    yield { d: crossesPath(viewport), stroke: colours.grid, strokeWidth: 0.6 };
}

function rectInSight(bounds: Bounds, viewport: Viewport): Rect {
  const { minX, minY, maxX, maxY } = overlap(bounds, visibleBounds(viewport));
  const size = (units: number): number => Math.max(0, units * viewport.scale);
  return {
    ...toScreen(viewport, { x: minX, y: minY }),
    width: size(maxX - minX),
    height: size(maxY - minY),
  };
}

/** Survey crosses, fixed to the ground, so that a map with no streets still shows that it moves. */
function crossesPath(viewport: Viewport): string {
  const step = 2 ** Math.ceil(Math.log2(MIN_CROSS_SPACING / viewport.scale));
  const { minX, minY, maxX, maxY } = visibleBounds(viewport);
  let data = "";
  for (let y = Math.ceil(minY / step) * step; y < maxY; y += step) {
    for (let x = Math.ceil(minX / step) * step; x < maxX; x += step) {
      const at = toScreen(viewport, { x, y });
      data += `M${(at.x - CROSS_ARM).toFixed(1)} ${at.y.toFixed(1)}h${2 * CROSS_ARM}`;
      data += `m${-CROSS_ARM} ${-CROSS_ARM}v${2 * CROSS_ARM}`;
    }
  }
  return data;
}
