import { describe, expect, it } from "vitest";

import {
  composeSheet,
  drawSheet,
  heatCeiling,
  WALL_PALETTES,
  type WallRoute,
  wholeSheet,
} from "../src";
import {
  at,
  type Corner,
  LOOK,
  onSheet,
  paint,
  PHONE,
  repeated,
  routeOf,
  through,
} from "./wall-routes";
import { HeatField } from "../src/views/heat-field";
import { heatColour, heatShare, heatTicks } from "../src/views/heat-scale";

const STREET: Corner[] = [
  [0, 0],
  [1000, 0],
];

function countAt(routes: WallRoute[], corner: Corner): number {
  const sheet = composeSheet(routes, PHONE);
  const field = new HeatField({ ...PHONE, ...sheet.panels[0].camera });
  for (const { outline } of routes) field.add(outline);
  const { x, y } = onSheet(sheet, at(corner));
  return field.countAt(x, y);
}

describe("heat", () => {
  it("counts the workouts that passed a spot", () => {
    const routes = [
      ...repeated(7, through(STREET)),
      ...repeated(
        2,
        through([
          [300, -200],
          [300, 200],
        ]),
      ),
    ];
    expect(countAt(routes, [700, 0])).toBe(7);
    expect(countAt(routes, [300, 0])).toBe(9);
    expect(countAt(routes, [700, 150])).toBe(0);
  });

  it("counts a workout once, however long it waits or often it returns", () => {
    const shuffling = Array.from({ length: 60 }, (_, step): Corner => [500 + (step % 2) * 15, 0]);
    const route = routeOf([through([[0, 0], ...shuffling, [1000, 0], [0, 0], [1000, 0]])]);
    expect(countAt([route], [505, 0])).toBe(1);
    expect(countAt([route], [800, 0])).toBe(1);
  });

  it("shows a street run once beside one run 500 times, at the two ends of the ramp", async () => {
    const routes = [
      ...repeated(500, through(STREET)),
      routeOf([
        through([
          [0, 300],
          [1000, 300],
        ]),
      ]),
    ];
    const sheet = composeSheet(routes, PHONE);
    const { drawing } = await drawSheet(sheet, wholeSheet(sheet), { ...LOOK, view: "heat" });
    const { inkNear, hasColourNear } = paint(drawing, sheet);

    expect(heatCeiling(sheet)).toBe(500);
    expect(hasColourNear(onSheet(sheet, at([500, 0])), WALL_PALETTES.light.heat.at(-1)!)).toBe(
      true,
    );
    expect(inkNear(onSheet(sheet, at([500, 300])))).toBeGreaterThan(100);
  });

  it("gives each doubling an equal step", () => {
    const shares = [1, 2, 4, 8, 16, 99].map((count) => heatShare(count, 16));
    shares.forEach((share, step) => expect(share).toBeCloseTo(Math.min(1, step / 4)));
  });

  it.each(["light", "dark"] as const)("moves steadily away from %s paper", (theme) => {
    const lightness = (colour: string): number =>
      [0.2126, 0.7152, 0.0722].reduce(
        (sum, weight, channel) =>
          sum +
          weight * (parseInt(colour.slice(1 + 2 * channel, 3 + 2 * channel), 16) / 255) ** 2.2,
        0,
      );
    const distances = Array.from({ length: 21 }, (_, step) =>
      Math.abs(lightness(heatColour(step / 20, theme)) - lightness(WALL_PALETTES[theme].paper)),
    );
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
  });

  it("labels its key with both ends and round numbers between", () => {
    expect(heatTicks(5)).toEqual([1, 2, 5]);
    expect(heatTicks(2000)).toEqual([1, 10, 100, 2000]);
  });
});
