import { toScreen, toWorld } from "@route-receipt/wall";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { cameraOf, dragged, placeUnder, type Pose, zoomed } from "./pose";

const SIZE = { width: 400, height: 600 };
const ROAM = { minScale: 1, maxScale: 64, bounds: { minX: 0, minY: 0, maxX: 400, maxY: 600 } };
const HOME = { x: 200, y: 300, span: 1 };

const viewportOf = (pose: Pose) => ({ ...SIZE, ...cameraOf(pose) });
const finger = fc.record({
  x: fc.integer({ min: 0, max: 400 }),
  y: fc.integer({ min: 0, max: 600 }),
});
const factor = fc.integer({ min: 1, max: 200 });

describe("the camera", () => {
  it("keeps the point under the fingers still while zooming in, up to its limit", () => {
    fc.assert(
      fc.property(finger, factor, (about, by) => {
        const pose = zoomed(HOME, by, about, SIZE, ROAM);
        const after = toScreen(viewportOf(pose), toWorld(viewportOf(HOME), about));
        expect(after).toEqual({ x: expect.closeTo(about.x), y: expect.closeTo(about.y) });
        expect(1 / pose.span).toBeCloseTo(Math.min(by, ROAM.maxScale));
      }),
    );
  });

  it("follows a drag as far as the sheet's edge", () => {
    const close = { ...HOME, span: 0.25 };
    expect(dragged(close, { x: 40, y: -80 }, SIZE, ROAM)).toEqual({ x: 190, y: 320, span: 0.25 });
    expect(dragged(close, { x: 9000, y: -9000 }, SIZE, ROAM)).toEqual({
      x: 50,
      y: 525,
      span: 0.25,
    });
  });

  it("comes home when zoomed right out", () => {
    expect(zoomed({ x: 50, y: 525, span: 0.25 }, 0.01, { x: 10, y: 10 }, SIZE, ROAM)).toEqual(HOME);
  });

  it("moves an earlier picture to where a fresh one would be", () => {
    fc.assert(
      fc.property(finger, factor, finger, (about, by, spot) => {
        const pose = zoomed(HOME, by, about, SIZE, ROAM);
        const { x, y, scale } = placeUnder(viewportOf(HOME), pose, SIZE);
        expect(toScreen(viewportOf(pose), toWorld(viewportOf(HOME), spot))).toEqual({
          x: expect.closeTo(x + spot.x * scale),
          y: expect.closeTo(y + spot.y * scale),
        });
      }),
    );
  });
});
