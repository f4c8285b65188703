import { toScreen } from "@route-receipt/wall";
import { displace } from "@route-receipt/workout";
import { LISBON } from "@route-receipt/workout/testing";
import { expect, it } from "vitest";

import { boundsAround, boundsOfScene, cameraOn, hasStrayed, pointOf } from "./scene";

const SIZE = { width: 400, height: 400 };

it("frames two sides of the date line as neighbours", () => {
  const markers = [
    { lat: -16.8, lon: 179.98 },
    { lat: -16.8, lon: -179.98 },
  ];
  const viewport = { ...cameraOn(boundsOfScene({ markers }), SIZE), ...SIZE };
  const [west, east] = markers.map((marker) => toScreen(viewport, pointOf(marker, viewport.x)).x);
  expect(west).toBeCloseTo(65, 0);
  expect(east).toBeCloseTo(335, 0);
});

it("lets the live dot move a little before the map follows", () => {
  const viewport = { ...cameraOn(boundsAround(LISBON), SIZE), ...SIZE };
  expect(hasStrayed(displace(LISBON, 50, 50), viewport)).toBe(false);
  expect(hasStrayed(displace(LISBON, 0, 250), viewport)).toBe(true);
});
