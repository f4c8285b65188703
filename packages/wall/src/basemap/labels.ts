import type { Bounds } from "@route-receipt/workout";

import { type Point, type Rect, toScreen, type Viewport } from "../camera";
import { lettering, letteringWidth } from "../drawing/lettering";
import { circlePath, type Drawing, type PathMark } from "../drawing/marks";
import type { WallTheme } from "../look";
import type { Spread } from "./atlas";
import { FURNITURE_HEIGHT, MAP_PALETTES, metresPerPoint, REGIONAL_METRES_PER_POINT } from "./style";
import type { MapPlace } from "./tile";

/** The rectangle is the text's own, in screen points. */
type Label = Rect & { text: string; place: MapPlace; dot: Point | null };

/** Kept clear around a label. It is generous, since the map is a ground for routes and no gazetteer. */
const CLEARANCE = { x: 20, y: 22 };
const MARGIN = 6;
const MIN_LABELLED_WIDTH = 160;
const POINTS_PER_LABEL = 16_000;
const DISTRICT_METRES_PER_POINT = 70;
const DOT_RADIUS = 1.8;
const HALO_WIDTH = 2.6;

function heightOf({ kind, population }: MapPlace): number {
  if (kind === "district") return 10;
  return population >= 500_000 ? 15 : population >= 50_000 ? 13 : 11;
}

function holds({ minX, minY, maxX, maxY }: Bounds, { x, y }: Point): boolean {
  return x >= minX && x < maxX && y >= minY && y < maxY;
}

function covers({ bounds, tiles }: Spread, point: Point): boolean {
  return (
    holds(bounds, point) &&
    tiles.some(({ tile, shift }) => holds(tile.bounds, { x: point.x - shift, y: point.y }))
  );
}

/** Each place comes from the topmost archive that covers it. */
function placesIn(spreads: readonly Spread[], viewport: Viewport): MapPlace[] {
  const showsDistricts = metresPerPoint(viewport) < DISTRICT_METRES_PER_POINT;
  const places: MapPlace[] = [];
  spreads.forEach(({ bounds, tiles }, depth) => {
    const above = spreads.slice(depth + 1);
    for (const { tile, shift } of tiles) {
      for (const listed of tile.places) {
        if (listed.kind === "district" && !showsDistricts) continue;
        const place = shift === 0 ? listed : { ...listed, x: listed.x + shift };
        if (holds(bounds, place) && !above.some((spread) => covers(spread, place)))
          places.push(place);
      }
    }
  });
  return places;
}

function crowds(a: Rect, b: Rect): boolean {
  return (
    a.x < b.x + b.width + CLEARANCE.x &&
    b.x < a.x + a.width + CLEARANCE.x &&
    a.y < b.y + b.height + CLEARANCE.y &&
    b.y < a.y + a.height + CLEARANCE.y
  );
}

/** The larger place wins a collision, and no label is cut by the picture's edge. */
export function placeLabels(spreads: readonly Spread[], viewport: Viewport): Label[] {
  if (viewport.width < MIN_LABELLED_WIDTH) return [];
  const limit = (viewport.width * viewport.height) / POINTS_PER_LABEL;
  const margin = MARGIN + (viewport.overscan ?? 0);
  const field: Bounds = {
    minX: margin,
    minY: margin,
    maxX: viewport.width - margin,
    maxY: viewport.height - FURNITURE_HEIGHT - margin,
  };
  const candidates = placesIn(spreads, viewport)
    .filter((place) => holds(field, toScreen(viewport, place)))
    .sort((a, b) => b.population - a.population);
  const hasDots = metresPerPoint(viewport) > REGIONAL_METRES_PER_POINT;
  const labels: Label[] = [];

  for (const place of candidates) {
    if (labels.length >= limit) break;
    const middle = toScreen(viewport, place);
    if (labels.some((label) => crowds(label, { ...middle, width: 0, height: 0 }))) continue;

    const text = place.kind === "district" ? place.name.toUpperCase() : place.name;
    const height = heightOf(place) - (hasDots ? 2 : 0);
    const width = letteringWidth(text, height);
    // Near a side a label slides inwards, which still leaves it over its place.
    const x = Math.max(field.minX, Math.min(field.maxX - width, middle.x - width / 2));
    const y = middle.y - (hasDots ? height + 2 * DOT_RADIUS : height / 2);
    const label = { text, place, dot: hasDots ? middle : null, x, y, width, height };
    if (
      y >= field.minY &&
      x + width <= field.maxX &&
      !labels.some((other) => other.text === text || crowds(other, label))
    )
      labels.push(label);
  }
  return labels;
}

/** A halo in the land's colour keeps lettering legible over routes and shores. */
export function haloed(mark: PathMark, theme: WallTheme): PathMark[] {
  const strokeWidth = HALO_WIDTH + (mark.strokeWidth ?? 0);
  return [{ d: mark.d, stroke: MAP_PALETTES[theme].land, strokeWidth, opacity: 0.85 }, mark];
}

export function* drawLabels(labels: readonly Label[], theme: WallTheme): Drawing {
  for (const { text, place, dot, x, y, height } of labels) {
    const colour = MAP_PALETTES[theme][place.kind];
    if (dot) yield* haloed({ d: circlePath(dot.x, dot.y, DOT_RADIUS), fill: colour }, theme);
    yield* haloed(lettering(text, colour, { x, y, height }), theme);
  }
}
