import type { WallRoute } from "@route-receipt/wall";
import fc from "fast-check";
import { expect, it } from "vitest";

import { DENSITIES, layOutGrid } from "./grid-rows";

it("lays every route out once, in rows that fit the width and meet end to end", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 30 }), { maxLength: 6 }),
      fc.constantFrom(...DENSITIES),
      fc.integer({ min: 280, max: 1200 }),
      fc.constantFrom(1, 1.35, 2),
      (counts, density, width, fontScale) => {
        const sections = counts.map((length, section) => ({
          title: `${section}`,
          routes: Array.from(
            { length },
            (_, id) => ({ workout: { id: `${section} ${id}` } }) as WallRoute,
          ),
        }));
        const { rows, side } = layOutGrid(sections, density, width, fontScale);
        const cellRows = rows.filter(({ kind }) => kind === "cells");

        expect(cellRows.flatMap(({ routes }) => routes)).toEqual(
          sections.flatMap(({ routes }) => routes),
        );
        expect(side).toBeGreaterThanOrEqual(44);
        for (const { routes } of cellRows) expect(routes.length * side).toBeLessThanOrEqual(width);
        rows.forEach(({ offset }, index) =>
          expect(offset).toBe(index && rows[index - 1].offset + rows[index - 1].length),
        );
      },
    ),
  );
});
