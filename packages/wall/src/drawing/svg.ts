import type { Size } from "../camera";
import { type Drawing, type GroupMark, type PathMark, rectPath } from "./marks";

/** Lettering arrives as path data, so nothing that a user typed is ever written as markup. */
export function writeSvg(drawing: Drawing, { width, height }: Size): string {
  let clipCount = 0;

  function writeGroup({ marks, clip, x = 0, y = 0, degrees = 0, scale = 1 }: GroupMark): string {
    const inner = writeMarks(marks);
    if (!inner) return "";
    const isInPlace = x === 0 && y === 0 && degrees === 0 && scale === 1;
    const placed = isInPlace
      ? inner
      : `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${inner}</g>`;
    if (!clip) return placed;
    const id = `clip${clipCount++}`;
    return `<clipPath id="${id}"><path d="${rectPath(clip)}"/></clipPath><g clip-path="url(#${id})">${placed}</g>`;
  }

  function writeMarks(marks: Drawing): string {
    let text = "";
    for (const mark of marks) text += "marks" in mark ? writeGroup(mark) : writePath(mark);
    return text;
  }

  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"` +
    ` fill="none" stroke-linecap="round" stroke-linejoin="round">${writeMarks(drawing)}</svg>`
  );
}

function writePath({ d, fill, stroke, strokeWidth = 1, dash, opacity }: PathMark): string {
  if (!d) return "";
  let paint = "";
  if (fill) paint += ` fill="${fill}"`;
  if (fill && opacity !== undefined) paint += ` fill-opacity="${opacity}"`;
  if (stroke) paint += ` stroke="${stroke}" stroke-width="${strokeWidth}"`;
  if (stroke && opacity !== undefined) paint += ` stroke-opacity="${opacity}"`;
  if (dash) paint += ` stroke-dasharray="${dash.join(" ")}"`;
  return `<path d="${d}"${paint}/>`;
}
