export { type Pictogram, PICTOGRAMS } from "./blocks/pictograms";
export {
  type Drawing,
  type DrawingNode,
  type DrawingTag,
  exportScale,
  scopedNodes,
  toSvg,
} from "./drawing";
export { MATERIAL_IDS, type MaterialId } from "./materials";
export { INK_COLOUR, PAPER_COLOUR } from "./materials/material";
export { tornPaperPath } from "./materials/tear";
export {
  PRINTER_WIDTHS,
  type PrinterWidth,
  printForPrinter,
  type PrintOptions,
  printReceipt,
} from "./print";
export { routePath } from "./printer/route";
export type { PeriodSubject, ReceiptSubject, WorkoutSubject } from "./subject";
export { TEMPLATE_IDS, type TemplateId } from "./templates";
export { letteringPath } from "./type/lettering";
export { type ReceiptWording, receiptWording } from "./wording";
