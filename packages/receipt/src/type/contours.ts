export type DotTest = (x: number, y: number) => boolean;

/** A corner to start from, and then lengths that run across and down by turns. */
type Contour = { x: number; y: number; runs: number[] };

/** Outlines the dots of a grid: clockwise around ink, and anticlockwise around holes. */
export function contoursOf(width: number, height: number, isDot: DotTest): Contour[] {
  const stride = width + 2;
  const cellAt = (x: number, y: number): number => (y + 1) * stride + x + 1;
  const dots = new Uint8Array(stride * (height + 2));
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) if (isDot(x, y)) dots[cellAt(x, y)] = 1;

  // A corner is named after the cell to its south-east. Headings run east, south, west, north.
  const steps = [1, stride, -1, -stride];
  const cellToRight = [0, -1, -1 - stride, -stride];
  const hasEdge = (corner: number, heading: number): boolean =>
    dots[corner + cellToRight[heading]] > dots[corner + cellToRight[(heading + 3) % 4]];

  const contours: Contour[] = [];
  const walked = new Uint8Array(dots.length);
  for (let start = stride; start < dots.length; start++) {
    if (!dots[start] || walked[start] || !hasEdge(start, 0)) continue;
    const runs: number[] = [];
    let corner = start;
    let heading = 0;
    do {
      let length = 0;
      for (; hasEdge(corner, heading); corner += steps[heading], length++)
        if (heading === 0) walked[corner] = 1;
      runs.push(heading < 2 ? length : -length);
      heading = (heading + (hasEdge(corner, (heading + 1) % 4) ? 1 : 3)) % 4;
    } while (corner !== start || heading !== 0);
    contours.push({ x: (start % stride) - 1, y: Math.floor(start / stride) - 1, runs });
  }
  return contours;
}

export type Stretch = { wide: number; tall: number; sideways?: boolean };

/** Relative path data that leaves the pen `advance` dots along from where it found it. */
export function contourPath(
  contours: readonly Contour[],
  advance: number,
  { wide, tall, sideways }: Stretch,
): string {
  const move = (x: number, y: number): string =>
    sideways ? `m${y * tall} ${-x * wide}` : `m${x * wide} ${y * tall}`;
  const across = (dots: number): string => (sideways ? `v${-dots * wide}` : `h${dots * wide}`);
  const down = (dots: number): string => `${sideways ? "h" : "v"}${dots * tall}`;

  const parts: string[] = [];
  let pen = { x: 0, y: 0 };
  for (const contour of contours) {
    const { x, y, runs } = contour;
    parts.push(move(x - pen.x, y - pen.y));
    for (let i = 0; i < runs.length - 1; i++) parts.push(i % 2 ? down(runs[i]) : across(runs[i]));
    parts.push("z");
    pen = contour;
  }
  parts.push(move(advance - pen.x, -pen.y));
  return parts.join("");
}
