import { printDate } from "@route-receipt/workout";

import type { Size } from "../camera";
import { lettering } from "../drawing/lettering";
import type { Drawing } from "../drawing/marks";
import { type Look, WALL_PALETTES } from "../look";
import { totalsOfRoutes, type WallRoute } from "../routes";
import { printRoundDistance, printTotals, wallWording } from "../wording";
import { cellSpanM, type GridOptions, type GridSection, gridSections, traceCell } from "./grid";

/** Under this side, in points, a cell's date and distance would be too small even in print. */
const CAPTIONED_SIDE = 26;
const CAPTION_SHARE = 0.28;
const INSET_SHARE = 0.13;
/** Headings are dropped for coarser ones when their part-filled rows would shrink the cells by more. */
const MIN_SIDE_KEPT = 0.82;

type Plan = {
  sections: GridSection[];
  columns: number;
  side: number;
  rowHeight: number;
  headingHeight: number;
  height: number;
};

/** Every route on one page, in the largest cells that fit. */
export function* drawGridSheet(
  routes: readonly WallRoute[],
  size: Size,
  options: GridOptions,
  look: Look,
): Drawing {
  const { sections, columns, side, rowHeight, headingHeight, height } = choosePlan(
    routes,
    size,
    options,
  );
  const spanM = cellSpanM(routes, options);
  const left = (size.width - columns * side) / 2;
  let top = (size.height - height) / 2;

  for (const section of sections) {
    if (section.title !== null) {
      yield* drawHeading(section, { y: top, width: size.width, height: headingHeight }, look);
      top += headingHeight;
    }
    for (const [index, route] of section.routes.entries()) {
      const x = left + (index % columns) * side;
      const y = top + Math.floor(index / columns) * rowHeight;
      const clip = spanM === null ? undefined : { x, y, width: side, height: rowHeight };
      yield { x, y, clip, marks: drawCell(route, side, spanM, look) };
    }
    top += Math.ceil(section.routes.length / columns) * rowHeight;
  }
}

function choosePlan(routes: readonly WallRoute[], size: Size, options: GridOptions): Plan {
  const planBy = (grouping: GridOptions["grouping"]): Plan =>
    fitSections(gridSections(routes, { ...options, grouping }), size);
  const plain = planBy("none");
  const groupings = { month: ["month", "year"], year: ["year"], none: [] } as const;
  return (
    groupings[options.grouping]
      .map(planBy)
      .find(
        (plan) =>
          plan.sections.length > 1 &&
          plan.side >= MIN_SIDE_KEPT * plain.side &&
          plan.height <= size.height,
      ) ?? plain
  );
}

function fitSections(sections: GridSection[], size: Size): Plan {
  const longest = Math.max(...sections.map(({ routes }) => routes.length));
  for (let columns = 1; ; columns++) {
    const side = Math.min(size.width / columns, size.height / (1 + CAPTION_SHARE) - 1);
    const rowHeight = side < CAPTIONED_SIDE ? side : side * (1 + CAPTION_SHARE);
    const headingHeight = Math.max(11, Math.min(26, 0.45 * side));
    let height = 0;
    for (const { title, routes } of sections)
      height +=
        Math.ceil(routes.length / columns) * rowHeight + (title === null ? 0 : headingHeight);
    if (height <= size.height || columns >= longest)
      return { sections, columns, side, rowHeight, headingHeight, height };
  }
}

function* drawHeading(
  { title, routes }: GridSection,
  box: Size & { y: number },
  { theme, units, wording = wallWording }: Look,
): Drawing {
  const { ink, faint, rule } = WALL_PALETTES[theme];
  const setting = { y: box.y + 0.25 * box.height, height: 0.55 * box.height };
  yield lettering((title ?? "").toUpperCase(), ink, { ...setting, x: 0 });
  yield lettering(printTotals(totalsOfRoutes(routes), units, wording), faint, {
    ...setting,
    x: box.width,
    align: "right",
  });
  yield { d: `M0 ${box.y + 0.88 * box.height}h${box.width}`, stroke: rule, strokeWidth: 0.4 };
}

function* drawCell(
  { workout, outline }: WallRoute,
  side: number,
  spanM: number | null,
  { theme, units }: Look,
): Drawing {
  const { ink, faint } = WALL_PALETTES[theme];
  const inset = side * INSET_SHARE;
  const inner = { x: inset, y: inset, width: side - 2 * inset, height: side - 2 * inset };
  yield { d: traceCell(outline, inner, spanM), stroke: ink, strokeWidth: 0.1 * side ** 0.55 };
  if (side < CAPTIONED_SIDE) return;

  const height = Math.min(16, side * 0.125);
  const setting = { x: side / 2, height, align: "centre" } as const;
  yield lettering(printRoundDistance(workout.distanceM ?? 0, units), ink, {
    ...setting,
    y: side * 0.95,
  });
  yield lettering(printDate(workout.localDate, "D MMM YY"), faint, {
    ...setting,
    y: side * 0.95 + height,
  });
}
