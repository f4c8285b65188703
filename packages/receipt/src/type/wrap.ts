import type { Font } from "./font";

const ELLIPSIS = "…";

/** How many UTF-16 units from the start of the text fit the width: one character at least. */
function fittingLength(text: string, font: Font, width: number): number {
  let length = 0;
  for (const character of text) {
    if (length > 0 && font.widthOf(text.slice(0, length + character.length)) > width) break;
    length += character.length;
  }
  return length;
}

export function shortened(text: string, font: Font, width: number): string {
  if (font.widthOf(text) <= width) return text;
  return text.slice(0, fittingLength(text, font, width - font.cell)).trimEnd() + ELLIPSIS;
}

/** Breaks after spaces and hyphens, and inside a word only when it is longer than a line. */
export function wrapped(text: string, font: Font, width: number): string[] {
  const lines: string[] = [];
  let rest = text;
  while (rest !== "" && font.widthOf(rest) > width) {
    const fitting = fittingLength(rest, font, width);
    const seam = Math.max(rest.lastIndexOf(" ", fitting), rest.lastIndexOf("-", fitting - 1) + 1);
    const end = seam > 0 ? seam : fitting;
    lines.push(rest.slice(0, end));
    rest = rest.slice(end).trimStart();
  }
  return rest === "" ? lines : [...lines, rest];
}
