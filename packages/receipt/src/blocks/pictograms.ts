import type { Roll } from "../printer/roll";
import { circlePolyline as ring, discPath, type Polyline, polylinePath } from "../printer/shapes";

/** Drawn on a grid of 24 by 24. A head is x, y and radius. */
export type Pictogram = { lines: Polyline[]; head?: [number, number, number] };

// prettier-ignore
export const PICTOGRAMS = {
  run: {
    head: [16, 3.5, 2.4],
    lines: [[5.5, 10.5, 8.5, 7.5, 14, 8, 17, 12, 21, 11], [14, 8, 10.5, 14, 15.5, 17, 13.5, 22.5], [10.5, 14, 8, 18.5, 2.5, 18]],
  },
  walk: {
    head: [13, 3, 2.4],
    lines: [[7, 13.5, 8, 9.5, 12.5, 7.5, 14.5, 11.5, 18, 13], [12.5, 7.5, 11.3, 14, 14.5, 17.5, 15.5, 22.5], [11.3, 14, 10.3, 18.5, 7.5, 22.5]],
  },
  hike: {
    head: [12.5, 3, 2.4],
    lines: [[11.5, 7.5, 14.5, 11.5, 19.5, 11.5], [20, 8, 19, 22.5], [11.5, 7.5, 9.8, 14, 13.5, 17, 14, 22.5], [9.8, 14, 8.5, 18.5, 5.5, 22.5], [7.8, 7, 6.4, 12.3, 5, 12, 6, 7.5, 7.8, 7]],
  },
  ride: {
    head: [16.3, 4, 2.2],
    lines: [ring(5, 17, 4.2), ring(19, 17, 4.2), [18.5, 10.5, 15.5, 10, 13, 6.8, 8.3, 10.8, 12.2, 13.5, 12, 18.5]],
  },
  elliptical: {
    head: [11.5, 2.8, 2.3],
    lines: [[11, 7, 14, 10, 19, 8.5], [19.3, 4.5, 18, 22.5], [11, 7, 10, 13, 13.5, 15, 13, 19], [10, 13, 8.5, 16, 5.5, 18], [3, 22.5, 21, 22.5]],
  },
  strength: {
    lines: [[0, 12, 24, 12], [6.5, 6.5, 6.5, 17.5, 5.3, 17.5, 5.3, 6.5, 6.5, 6.5], [17.5, 6.5, 17.5, 17.5, 18.7, 17.5, 18.7, 6.5, 17.5, 6.5], [2.2, 8.7, 2.2, 15.3], [21.8, 8.7, 21.8, 15.3]],
  },
  other: { lines: [[1.5, 13, 6.5, 13, 9.5, 4.5, 14, 20, 17, 11, 18.5, 13, 22.5, 13]] },
  basket: {
    lines: [[1, 9.5, 23, 9.5], [3, 9.5, 5, 21, 19, 21, 21, 9.5], [6.5, 9.5, 10, 2.5], [17.5, 9.5, 14, 2.5], [9.5, 13.5, 9.5, 17], [14.5, 13.5, 14.5, 17]],
  },
  cup: {
    lines: [[3, 10, 18, 10, 17.7, 14, 16.3, 17, 14, 19, 7, 19, 4.7, 17, 3.3, 14, 3, 10], [18, 11.5, 21, 11.5, 22.3, 13, 21.5, 15.3, 17, 16], [1.5, 22, 20, 22], [8, 7, 9, 5.3, 7.6, 3.4, 8.6, 1.5], [12.5, 7, 13.5, 5.3, 12.1, 3.4, 13.1, 1.5]],
  },
  peaks: {
    head: [19.5, 6, 2.2],
    lines: [[0, 21, 9, 5, 18, 21, 0, 21], [14.5, 14.5, 17.5, 11, 24, 21, 18, 21], [5.3, 11.7, 7.5, 13.5, 9.3, 11.3, 11, 13.3, 12.7, 11.7]],
  },
  scissors: { lines: [ring(4.5, 6.5, 3.3), ring(4.5, 17.5, 3.3), [7.5, 8.5, 23, 17.5], [7.5, 15.5, 23, 6.5]] },
  arrow: { lines: [[1, 12, 22, 12], [14, 4, 22, 12, 14, 20]] },
  north: { lines: [[12, 1, 19, 23, 12, 17, 5, 23, 12, 1, 12, 17]] },
  tick: { lines: [[3, 13, 9, 20, 23, 1]] },
} satisfies Record<string, Pictogram>;

type PictogramName = keyof typeof PICTOGRAMS;

/** Centred on x and y. */
export function pictogram(
  roll: Roll,
  name: PictogramName,
  x: number,
  y: number,
  size: number,
  weight = 2 * Math.max(1, Math.round(size / 22)),
): void {
  const { lines, head }: Pictogram = PICTOGRAMS[name];
  const place = (value: number, index: number): number =>
    Math.round((index % 2 ? y : x) + ((value - 12) * size) / 24);
  for (const line of lines) roll.trace(polylinePath(line.map(place)), weight);
  if (head)
    roll.fill(
      discPath(place(head[0], 0), place(head[1], 1), Math.round((head[2] * size) / 24)),
      "heavy",
    );
}

/** A pictogram left white in a black disc. */
export function roundel(
  roll: Roll,
  name: PictogramName,
  x: number,
  y: number,
  radius: number,
): void {
  roll.fill(discPath(x, y, radius), "heavy");
  roll.reversed(() => pictogram(roll, name, x, y, radius * 1.3));
}
