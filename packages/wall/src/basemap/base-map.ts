import type { Viewport } from "../camera";
import type { Drawing } from "../drawing/marks";
import type { WallTheme } from "../look";
import type { Atlas } from "./atlas";
import { drawGround } from "./ground";
import { drawLabels, placeLabels } from "./labels";

/** Routes go between the two. Each can be drawn more than once. */
export type BaseMap = { ground: Drawing; labels: Drawing };

/** Null where no tiles can be read, and line art stands in. */
export async function loadBaseMap(
  atlas: Atlas,
  viewport: Viewport,
  theme: WallTheme,
): Promise<BaseMap | null> {
  const spreads = await atlas.spreadsIn(viewport);
  if (spreads.length === 0) return null;
  const lazily = (draw: () => Drawing): Drawing => ({
    [Symbol.iterator]: () => draw()[Symbol.iterator](),
  });
  return {
    ground: lazily(() => drawGround(spreads, viewport, theme)),
    labels: lazily(() => drawLabels(placeLabels(spreads, viewport), theme)),
  };
}
