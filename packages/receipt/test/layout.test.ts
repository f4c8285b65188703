import { afterEach, describe, expect, test, vi } from "vitest";

import { HARD_CASES, optionsFor } from "./hard-cases";
import {
  type Drawing,
  exportScale,
  PRINTER_WIDTHS,
  printForPrinter,
  printReceipt,
  TEMPLATE_IDS,
  toSvg,
} from "../src";
import { Roll } from "../src/printer/roll";
import { ALIGN_SHARE } from "../src/type/lettering";

afterEach(() => void vi.restoreAllMocks());

/** Every piece of text that leaves the margins or touches another. */
function faultsIn(print: () => Drawing, margin: number): string[] {
  const write = vi.spyOn(Roll.prototype, "write");
  write.mockClear();
  const drawing = print();
  const boxes = write.mock.calls
    .filter(([text]) => text !== "")
    .map(([text, x, top, font, align = "left"]) => {
      const left = x - Math.floor(font.widthOf(text) * ALIGN_SHARE[align]);
      return { text, left, right: left + font.widthOf(text), top, bottom: top + font.capHeight };
    });
  const faults = boxes.flatMap((a, index) => [
    ...(a.left < margin || a.right > drawing.width - margin ? [`"${a.text}" is clipped`] : []),
    ...boxes
      .slice(index + 1)
      .filter((b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom)
      .map((b) => `"${a.text}" overlaps "${b.text}"`),
  ]);
  if (/NaN|Infinity|undefined|\{\{/.test(toSvg(drawing) + drawing.text.join()))
    faults.push("a hole in the data");
  return faults.map((fault) => `${drawing.width - 2 * margin} dots: ${fault}`);
}

describe.each(TEMPLATE_IDS)("%s", (templateId) => {
  test.each(Object.entries(HARD_CASES))(
    "%s neither overlaps nor clips at any width",
    (name, subject) => {
      const options = { ...optionsFor(name), templateId };
      expect([
        ...faultsIn(() => printReceipt(subject, options), 48),
        ...PRINTER_WIDTHS.flatMap((width) =>
          faultsIn(() => printForPrinter(subject, options, width), 0),
        ),
      ]).toEqual([]);
    },
  );

  test.each(["marathon", "200-km-ride", "500-workout-year"] as const)(
    "%s exports at full sharpness under 8,000 px",
    (name) => {
      const drawing = printReceipt(HARD_CASES[name], { ...optionsFor(name), templateId });
      expect(exportScale(drawing)).toBe(2);
      expect(drawing.height * 2).toBeLessThan(8000);
    },
  );

  test("feeds in short steps that end at the foot of the paper", () => {
    const { lineStops, height } = printReceipt(HARD_CASES.marathon, {
      ...optionsFor(""),
      templateId,
    });
    const steps = lineStops.map((stop, index) => stop - (lineStops[index - 1] ?? 0));
    expect(Math.min(...steps)).toBeGreaterThan(0);
    expect(Math.max(...steps)).toBeLessThan(130);
    expect(lineStops.at(-1)).toBe(height);
  });
});

test("the export scale keeps any height under the capture limit", () => {
  for (const height of [900, 3999, 4000, 5400, 7999, 8000, 30_000])
    expect(height * exportScale({ height })).toBeLessThan(8000);
});
