import { barcodeValueOf, seededRandom, type Units, type Weekday } from "@route-receipt/workout";

import { barcode, freeMark } from "./blocks/footer";
import type { Drawing } from "./drawing";
import { periodFacts } from "./facts/period-facts";
import { workoutFacts } from "./facts/workout-facts";
import { type MaterialId, MATERIALS } from "./materials";
import { PAPER_WIDTH } from "./materials/material";
import { oneBit } from "./materials/one-bit";
import { Roll } from "./printer/roll";
import type { ReceiptSubject } from "./subject";
import { type TemplateId, TEMPLATES } from "./templates";
import { type ReceiptWording, receiptWording } from "./wording";

export type PrintOptions = {
  templateId: TemplateId;
  materialId: MaterialId;
  units: Units;
  weekStart: Weekday;
  showSplits: boolean;
  freeMark: boolean;
  wording?: ReceiptWording;
};

/** The heads of 58 mm and 80 mm printers, in dots. */
export const PRINTER_WIDTHS = [384, 576] as const;
export type PrinterWidth = (typeof PRINTER_WIDTHS)[number];

/** Forty columns of type, with a margin wide enough for sprocket holes. */
const PAPER_MARGIN = { side: 48, end: 58 };
const PRINTER_END_MARGIN = 16;

function runOff(
  roll: Roll,
  subject: ReceiptSubject,
  options: Omit<PrintOptions, "materialId">,
): Omit<Drawing, "width" | "nodes"> {
  const { templateId, units, weekStart, showSplits, wording: words = receiptWording } = options;
  const locale = { words, units, weekStart };
  const facts =
    subject.kind === "workout"
      ? workoutFacts(subject, locale, showSplits)
      : periodFacts(subject, locale);
  const barcodeValue = barcodeValueOf(facts.id);

  const endMargin = roll.y;
  TEMPLATES[templateId](roll, facts);
  barcode(roll, barcodeValue, words);
  if (options.freeMark) freeMark(roll, words);
  roll.feed(endMargin);
  return { id: facts.id, barcodeValue, height: roll.y, lineStops: roll.lineStops, text: roll.text };
}

/** A receipt on torn paper. The same subject and options always give the same drawing. */
export function printReceipt(subject: ReceiptSubject, options: PrintOptions): Drawing {
  const material = MATERIALS[options.materialId];
  const roll = new Roll(
    PAPER_MARGIN.side,
    PAPER_WIDTH - PAPER_MARGIN.side,
    PAPER_MARGIN.end,
    material.isInkLight,
  );
  const printed = runOff(roll, subject, options);
  const sheet = {
    height: printed.height,
    impression: roll.impression,
    random: seededRandom(printed.id),
  };
  return { ...printed, width: PAPER_WIDTH, nodes: material.draw(sheet) };
}

/** The same receipt laid out for a real printer. At one pixel a dot it is pure black and white. */
export function printForPrinter(
  subject: ReceiptSubject,
  options: Omit<PrintOptions, "materialId">,
  width: PrinterWidth,
): Drawing {
  const roll = new Roll(0, width, PRINTER_END_MARGIN);
  const printed = runOff(roll, subject, options);
  return {
    ...printed,
    width,
    nodes: oneBit(roll.impression, width, printed.height),
    isOneBit: true,
  };
}
