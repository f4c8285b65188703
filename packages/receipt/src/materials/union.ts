/** Corners on whole dots, each packed into one number. All polygons must wind the same way. */
export type Polygon = number[];

const SPAN = 4096;
const MARGIN = 256;

export const packCorner = (x: number, y: number): number =>
  Math.round(x + MARGIN) * SPAN + Math.round(y + MARGIN);
const xOf = (corner: number): number => Math.floor(corner / SPAN) - MARGIN;
const yOf = (corner: number): number => (corner % SPAN) - MARGIN;

/** Polygons that share edges as one outline, which takes a fraction of their path data. */
export function unionPath(polygons: readonly Polygon[]): string {
  const exits = new Map<number, number[]>();
  for (const polygon of polygons) {
    polygon.forEach((from, index) => {
      const to = polygon[(index + 1) % polygon.length];
      const back = exits.get(to)?.indexOf(from) ?? -1;
      if (back >= 0) exits.get(to)?.splice(back, 1);
      else if (from !== to && !exits.get(from)?.push(to)) exits.set(from, [to]);
    });
  }

  let path = "";
  for (const [start, ways] of exits) {
    if (ways.length === 0) continue;
    const steps: number[] = [];
    for (let from = start, to; (to = exits.get(from)?.pop()) !== undefined; from = to)
      steps.push(xOf(to) - xOf(from), yOf(to) - yOf(from));
    path += `M${xOf(start)} ${yOf(start)}l${steps.slice(0, -2).join(" ").replaceAll(" -", "-")}z`;
  }
  return path;
}
