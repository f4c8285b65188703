import { stableId } from "@route-receipt/workout";
import { describe, expect, test } from "vitest";

import { HARD_CASES, OPTIONS, parkRun, subjectOf } from "./hard-cases";
import { barcodesIn, rasterised } from "./pixels";
import {
  type DrawingNode,
  exportScale,
  MATERIAL_IDS,
  PRINTER_WIDTHS,
  printForPrinter,
  printReceipt,
  scopedNodes,
  TEMPLATE_IDS,
  toSvg,
} from "../src";

const runCalled = (name: string) => subjectOf(parkRun, { workout: { id: stableId(name) } });
const flattened = (nodes: DrawingNode[]): DrawingNode[] =>
  nodes.flatMap((it) => [it, ...flattened(it.children ?? [])]);

/** What react-native-svg draws on iOS and Android without an offscreen bitmap. */
const PHONE_TAGS = [
  "defs",
  "g",
  "path",
  "use",
  "clipPath",
  "pattern",
  "linearGradient",
  "radialGradient",
  "stop",
];
/** Android's parser throws on a path that does not open with a move, or on a number after a close. */
const PHONE_PATH = /^M-?\d(?!.*z[-\d ])[MmLlhvaz\d .-]*$/;

describe.each(MATERIAL_IDS)("%s", (materialId) => {
  test.each(TEMPLATE_IDS)(
    "an independent decoder reads the barcode of an exported %s",
    async (templateId) => {
      const options = { ...OPTIONS, templateId, materialId, showSplits: false, freeMark: true };
      const drawing = printReceipt(runCalled(templateId + materialId), options);
      expect(drawing.barcodeValue).toMatch(/^[0-9A-F]{12}$/);
      expect(await barcodesIn(rasterised(drawing, exportScale(drawing)))).toEqual([
        drawing.barcodeValue,
      ]);
    },
  );

  test.each(TEMPLATE_IDS)(
    "a marathon as %s is at most 300 elements, all of which phones draw",
    (templateId) => {
      const drawing = printReceipt(HARD_CASES.marathon, { ...OPTIONS, templateId, materialId });
      const nodes = flattened(drawing.nodes);
      expect(nodes.length).toBeLessThanOrEqual(300);
      expect(nodes.filter(({ tag }) => !PHONE_TAGS.includes(tag))).toEqual([]);
      expect(nodes.filter((it) => it.tag === "path" && !PHONE_PATH.test(it.props.d))).toHaveLength(
        0,
      );
      expect(toSvg(drawing)).not.toMatch(/ (mask|filter|opacity|style)=/);
    },
  );

  test("is clear outside its torn edge and opaque inside", () => {
    const { pixels, width, height } = rasterised(
      printReceipt(HARD_CASES["no-distance"], { ...OPTIONS, templateId: "stub", materialId }),
    );
    const alphasIn = (y: number) =>
      Array.from({ length: width }, (_, x) => pixels[4 * (y * width + x) + 3]);
    for (const y of [0, height - 1])
      expect(alphasIn(y).filter((alpha) => alpha === 0).length).toBeGreaterThan(width / 2);
    expect(new Set(alphasIn(height >> 1).slice(40, -40))).toEqual(new Set([255]));
  });

  test("always looks the same for one id, and different for another", () => {
    const paperOf = (name: string) =>
      printReceipt(runCalled(name), { ...OPTIONS, materialId }).nodes;
    expect(paperOf("one")).toEqual(paperOf("one"));
    expect(paperOf("one")[1]).not.toEqual(paperOf("another")[1]);
  });

  test("refers only to its own ids, which no drawing in another scope shares", () => {
    const drawing = printReceipt(runCalled("scoped"), { ...OPTIONS, materialId });
    const [svg, other] = [":r1:", ":r2:"].map((scope) =>
      toSvg({ ...drawing, nodes: scopedNodes(drawing.nodes, scope) }),
    );
    const ids = Array.from(svg.matchAll(/ id="(.+?)"/g), ([, id]) => id);
    const references = Array.from(svg.matchAll(/(?:href="|url\()#([\w-]+)/g), ([, id]) => id);
    expect(new Set(ids).size).toBe(ids.length);
    expect(new Set(references)).toEqual(new Set(ids));
    expect(ids.filter((id) => other.includes(id))).toEqual([]);
  });
});

test("green-bar's sprocket holes are really transparent", () => {
  const { pixels, width, height } = rasterised(
    printReceipt(runCalled("holes"), { ...OPTIONS, materialId: "greenbar" }),
  );
  const margin = Array.from({ length: height - 40 }, (_, y) =>
    pixels[4 * ((y + 20) * width + 18) + 3] === 0 ? "o" : "-",
  );
  expect(margin.join("").match(/-o{12,}/g)?.length).toBeGreaterThan(height / 50);
});

describe.each(PRINTER_WIDTHS)("for a printer of %i dots", (width) => {
  test.each(TEMPLATE_IDS)(
    "%s is pure black and white, with a readable barcode",
    async (templateId) => {
      for (const name of ["arabic", "no-distance", "filtered-month"] as const) {
        const drawing = printForPrinter(
          HARD_CASES[name],
          { ...OPTIONS, templateId, freeMark: true },
          width,
        );
        const image = rasterised(drawing);
        const hasGrey = /[^\x00\xff]/.test(image.pixels.toString("latin1"));
        expect({ name, width: image.width, hasGrey }).toEqual({ name, width, hasGrey: false });
        expect(await barcodesIn(image)).toEqual([drawing.barcodeValue]);
      }
    },
  );
});
