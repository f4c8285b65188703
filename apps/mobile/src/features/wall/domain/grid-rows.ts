import {
  DEFAULT_GRID,
  type GridOptions,
  type GridSection,
  type WallRoute,
} from "@route-receipt/wall";

import { inBatches } from "@/src/lib/batches";

export const DENSITIES = ["large", "medium", "small"] as const;
export type Arrangement = GridOptions & { density: (typeof DENSITIES)[number] };

export const DEFAULT_ARRANGEMENT: Arrangement = { ...DEFAULT_GRID, density: "medium" };

/** The least room, in points, that a cell gets at the ordinary text size. */
const CELL_SIDES: Record<Arrangement["density"], number> = { large: 150, medium: 86, small: 58 };
const HEADING_HEIGHT = 44;
const CAPTION_HEIGHT = 38;

export type GridRow = { key: string; offset: number; length: number; routes: WallRoute[] } & (
  { kind: "heading"; title: string } | { kind: "cells" }
);

/** Every row's place is known beforehand, so the list can jump anywhere in ten years. */
export function layOutGrid(
  sections: readonly GridSection[],
  density: Arrangement["density"],
  width: number,
  fontScale: number,
): { rows: GridRow[]; side: number } {
  const columns = Math.max(
    1,
    Math.floor(width / Math.max(CELL_SIDES[density], CELL_SIDES.small * fontScale)),
  );
  const side = Math.floor(width / columns);
  const rows: GridRow[] = [];
  let offset = 0;
  const place = (height: number): { offset: number; length: number } => {
    const length = Math.ceil(height);
    offset += length;
    return { offset: offset - length, length };
  };

  for (const { title, routes } of sections) {
    if (title !== null)
      rows.push({
        kind: "heading",
        key: title,
        title,
        routes,
        ...place(HEADING_HEIGHT * fontScale),
      });
    for (const cells of inBatches(routes, columns))
      rows.push({
        kind: "cells",
        key: cells[0].workout.id,
        routes: cells,
        ...place(side + CAPTION_HEIGHT * fontScale),
      });
  }
  return { rows, side };
}
