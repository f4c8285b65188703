import { circlePath, type Mark, type Rect, rectPath, type Size } from "@route-receipt/wall";

import { arrange, type Placed } from "./arrange";
import { drawSketches, drawTornSheet } from "./pictures";
import { typePath } from "./type";
import type { Outlines } from "../domain/model";
import type { Link, Slip, StampState } from "../slips/piece";
import { MEASURES, type Palette } from "../slips/stationery";

type DrawnSlip = { marks: Mark[]; taps: (Link & { box: Rect })[] };

const { margin, foot, tearHeight, tearWidth, groundHeight, dash } = MEASURES;

function drawRing(box: Rect, weight: number, isDashed: boolean, ink: string): Mark {
  const radius = (box.width - weight) / 2;
  const d = circlePath(box.x + box.width / 2, box.y + box.height / 2, radius);
  const dotCount = Math.round((Math.PI * radius) / weight);
  const dots = [0.01, (2 * Math.PI * radius) / dotCount - 0.01];
  return { d, stroke: ink, strokeWidth: weight, dash: isDashed ? dots : undefined };
}

function drawStamp(state: StampState, box: Rect, { ink, faint }: Palette): Mark {
  if (state === "due") return drawRing(box, MEASURES.stampWeight, true, ink);
  const radius = (box.width / 2) * (state === "done" ? 1 : MEASURES.missedShare);
  const d = circlePath(box.x + box.width / 2, box.y + box.height / 2, radius);
  return { d, fill: state === "done" ? ink : faint };
}

function drawPiece({ piece, box }: Placed, palette: Palette, outlines: Outlines): Mark[] {
  switch (piece.kind) {
    case "text": {
      const d = typePath(piece.text, { ...piece, x: box.x, middleY: box.y + box.height / 2 });
      return [{ d, fill: palette[piece.tone] }];
    }
    case "picture":
      return [
        { x: box.x, y: box.y, marks: drawSketches(piece.sketches, box, outlines, palette.ink) },
      ];
    case "stamp":
      return [drawStamp(piece.state, box, palette)];
    case "rule": {
      const dashes = Array.from({ length: Math.round(box.width / (2 * dash)) }, (_, index) =>
        rectPath({ ...box, x: box.x + 2 * dash * index, width: dash }),
      );
      return [{ d: dashes.join(""), fill: palette.faint }];
    }
    case "space":
      return [];
    default:
      return piece.banded ? [{ d: rectPath(box), fill: palette.band }] : [];
  }
}

function drawSurface({ surface, ring }: Slip, whole: Rect, palette: Palette): Mark[] {
  if (surface === "paper") {
    const sheet = drawTornSheet(
      whole.height - groundHeight,
      palette.paper,
      Math.max(tearWidth, whole.width),
    );
    return [{ d: rectPath(whole), fill: palette.ground }, sheet];
  }
  if (!ring) return [];
  return [
    { d: circlePath(whole.width / 2, whole.height / 2, whole.width / 2), fill: palette.band },
    drawRing(whole, MEASURES.ringWeight, ring === "due", palette.ink),
  ];
}

export function contentBox({ surface }: Slip, { width, height }: Size): Rect {
  if (surface !== "paper") return { x: 0, y: 0, width, height };
  const below = foot + tearHeight + groundHeight;
  return { x: margin, y: margin, width: width - 2 * margin, height: height - margin - below };
}

/** A slip at a known size, as marks and the areas in it that have links of their own. */
export function drawSlip(slip: Slip, size: Size, palette: Palette, outlines: Outlines): DrawnSlip {
  const placed = arrange(slip.content, contentBox(slip, size));
  return {
    marks: [
      ...drawSurface(slip, { x: 0, y: 0, ...size }, palette),
      ...placed.flatMap((each) => drawPiece(each, palette, outlines)),
    ],
    taps: placed.flatMap(({ piece, box }) =>
      "link" in piece && piece.link ? [{ ...piece.link, box }] : [],
    ),
  };
}
