import type { Roll } from "../printer/roll";
import { framePath, rectPath } from "../printer/shapes";
import { FONTS } from "../type/fonts";

/** Marks centred along a line, `pitch` apart. */
export function dashesPath(x: number, y: number, width: number, dash = 8, pitch = 12): string {
  const count = Math.floor((width + pitch - dash) / pitch);
  const left = x + Math.floor((width - count * pitch + pitch - dash) / 2);
  return `M${left} ${y}${`h${dash}v2h${-dash}zm${pitch} 0`.repeat(count)}`;
}

export function upwardDashesPath(
  x: number,
  y: number,
  height: number,
  dash = 8,
  pitch = 12,
): string {
  return `M${x} ${y}${`h2v${dash}h-2zm0 ${pitch}`.repeat(Math.floor((height + pitch - dash) / pitch))}`;
}

export function rule(roll: Roll, style: "dashed" | "dotted" | "double" | "solid" = "dashed"): void {
  const { x, y, width } = roll.take(24);
  roll.fill(
    style === "dashed"
      ? dashesPath(x, y + 12, width)
      : style === "dotted"
        ? dashesPath(x, y + 12, width, 2, 6)
        : style === "double"
          ? dashesPath(x, y + 9, width, 10) + dashesPath(x, y + 15, width, 10)
          : rectPath(x, y + 12, width, 2),
  );
}

/** A small heading let into a rule. */
export function headedRule(roll: Roll, heading: string): void {
  roll.say(heading);
  roll.feed(10);
  const y = roll.nextLine(FONTS.label);
  const reach = Math.floor((roll.width - FONTS.label.widthOf(heading)) / 2) - 10;
  roll.write(heading, roll.middle, y, FONTS.label, "centre");
  if (reach > 0)
    roll.fill(rectPath(roll.left, y + 6, reach, 2) + rectPath(roll.right - reach, y + 6, reach, 2));
  roll.feed(6);
}

/** A border around whatever `print` feeds. */
export function framed(roll: Roll, weight: number, padding: number, print: () => void): void {
  const top = roll.y;
  const margin = weight + padding;
  roll.feed(margin);
  roll.inset(margin, margin, print);
  roll.feed(margin);
  roll.fill(framePath({ x: roll.left, y: top, width: roll.width, height: roll.y - top }, weight));
}

export function chequers(roll: Roll, rows: number): void {
  const side = 12;
  const { x, y, width } = roll.take(rows * side);
  for (let row = 0; row < rows; row++) {
    const squares = `h${side}v${side}h${-side}zm${2 * side} 0`;
    const count = Math.floor((width / side + 1 - (row % 2)) / 2);
    roll.fill(`M${x + (row % 2) * side} ${y + row * side}${squares.repeat(count)}`, "heavy");
  }
}
