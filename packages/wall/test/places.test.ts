import { displace, metresBetween } from "@route-receipt/workout";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { cityAt } from "../src/places";

describe("the bundled place list", () => {
  it.each([
    ["Mitte", 52.52, 13.4, "Berlin"],
    ["Wannsee", 52.42, 13.17, "Berlin"],
    ["Prospect Park, Brooklyn", 40.66, -73.97, "New York"],
    ["the Hudson piers", 40.747, -74.008, "New York"],
    ["Ocean Beach", 37.76, -122.51, "San Francisco"],
    ["Belém", 38.695, -9.21, "Lisbon"],
    ["Richmond Park", 51.44, -0.27, "London"],
    ["Haidian", 39.99, 116.3, "Beijing"],
    ["Pudong", 31.22, 121.6, "Shanghai"],
    ["Woodlands", 1.44, 103.79, "Singapore"],
    ["Kowloon", 22.32, 114.18, "Hong Kong"],
  ])("gives the city and not the district: %s", (_, lat, lon, city) => {
    expect(cityAt({ lat, lon })?.name).toBe(city);
  });

  it.each([
    ["Potsdam", 52.4, 13.06],
    ["Oakland", 37.8, -122.26],
    ["Hoboken", 40.744, -74.03],
  ])("leaves a neighbour its own name: %s", (name, lat, lon) => {
    expect(cityAt({ lat, lon })?.name).toBe(name);
  });

  it("keeps two cities of one name apart", () => {
    const west = cityAt({ lat: 45.52, lon: -122.68 });
    const east = cityAt({ lat: 43.66, lon: -70.26 });
    expect(west).toMatchObject({ name: "Portland", region: "Oregon", country: "US" });
    expect(east).toMatchObject({ name: "Portland", region: "Maine", country: "US" });
    expect(west?.id).not.toBe(east?.id);
  });

  it("gives a city one id on both sides of a cell's edge", () => {
    expect(cityAt({ lat: 51.5, lon: 0.08 })).toEqual(cityAt({ lat: 51.5, lon: -0.2 }));
  });

  it("gives a trailhead 15 km out its town", () => {
    const aliceSprings = { lat: -23.7, lon: 133.88 };
    expect(cityAt(displace(aliceSprings, -15_000, 0))?.name).toBe("Alice Springs");
  });

  it("looks across the date line", () => {
    expect(cityAt({ lat: -16.8, lon: -179.99 })?.country).toBe("FJ");
  });

  it.each([
    [30, -40],
    [90, 0],
    [-60, 180],
  ])("has nothing at %d, %d", (lat, lon) => {
    expect(cityAt({ lat, lon })).toBeNull();
  });

  it("never answers with a distant city", () => {
    const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lon) => {
        const city = cityAt({ lat, lon });
        expect(city ? metresBetween(city, { lat, lon }) : 0).toBeLessThan(200_000);
      }),
    );
  });
});
