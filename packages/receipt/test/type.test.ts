import { settledAlong } from "@route-receipt/workout/testing";
import fc from "fast-check";
import { expect, test } from "vitest";

import { HARD_CASES, laps, OPTIONS, subjectOf } from "./hard-cases";
import { rasterised } from "./pixels";
import { letteringPath, printReceipt, routePath } from "../src";
import { node } from "../src/drawing";
import { fitRoute, steppedRoutePath } from "../src/printer/route";
import { contourPath, contoursOf } from "../src/type/contours";
import { FONTS } from "../src/type/fonts";
import { inPrintOrder } from "../src/type/shaping";
import { wrapped } from "../src/type/wrap";

test("any grid of dots is outlined exactly", () => {
  const blank = printReceipt(HARD_CASES["empty-week"], OPTIONS);
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 42, maxLength: 42 }), (dots) => {
      const d = `M0 0${contourPath(
        contoursOf(7, 6, (x, y) => dots[y * 7 + x]),
        0,
        { wide: 1, tall: 1 },
      )}`;
      const { pixels } = rasterised({
        ...blank,
        width: 7,
        height: 6,
        nodes: [node("path", { d })],
      });
      expect(dots.map((_, index) => pixels[4 * index + 3] === 255)).toEqual(dots);
    }),
  );
});

const SCRIPTS = [
  "chinese",
  "japanese",
  "korean",
  "cyrillic",
  "greek",
  "vietnamese",
  "arabic",
  "hebrew",
  "thai",
] as const;

test.each(SCRIPTS)("a %s name has a glyph for every character", (script) => {
  const name = HARD_CASES[script].workout.cityName!;
  for (const font of [FONTS.body, FONTS.label, FONTS.serif])
    expect(font.pathOf(name)).not.toContain(font.pathOf("?"));
});

test("a character that no face has prints as a question mark", () => {
  expect(FONTS.body.pathOf("🏃")).toBe(FONTS.body.pathOf("?"));
});

test("Arabic is joined and runs right to left, around its numbers", () => {
  expect(inPrintOrder("دبي")).toBe("\ufef2\ufe91\ufea9");
  expect(inPrintOrder("سلا 12")).toBe("12 \ufefc\ufeb3");
});

test("wrapping loses no character and keeps within the width", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 60, size: "max" }), (text) => {
      const lines = wrapped(text, FONTS.body, 120);
      expect(lines.join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
      for (const line of lines) expect(FONTS.body.widthOf(line)).toBeLessThanOrEqual(120);
    }),
  );
});

test("lettering is half as wide as it is high, and is cut to fit", () => {
  expect(letteringPath("Lisbon", { x: 0, y: 0, height: 20 }).width).toBeCloseTo(60);
  expect(letteringPath("Lisbon", { x: 0, y: 0, height: 20, maxWidth: 45 }).width).toBeCloseTo(40);
});

test("a route keeps its proportions in any box", () => {
  const d = routePath(HARD_CASES.marathon.outline!, { x: 0, y: 0, width: 300, height: 900 });
  const numbers = d.slice(1).split(" ").map(Number);
  const [width, height] = [0, 1]
    .map((axis) => numbers.filter((_, index) => index % 2 === axis))
    .map((it) => Math.max(...it) - Math.min(...it));
  expect(width).toBeCloseTo(300, 0);
  expect(width / height).toBeCloseTo(1.5, 1);
});

test("a hundred laps make far less path data than a hundred times one", () => {
  const box = { x: 0, y: 0, width: 450, height: 310 };
  const [one, hundred] = [1, 100].map((count) => {
    const { outline } = subjectOf(settledAlong(laps(400, count, 4, 1)));
    return steppedRoutePath(fitRoute(outline!, box, 4), box).length;
  });
  expect(hundred).toBeLessThan(15 * one);
});
