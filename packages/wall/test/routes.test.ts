import type { Workout } from "@route-receipt/workout";
import { describe, expect, it } from "vitest";

import {
  cellSpanM,
  DEFAULT_GRID,
  foldName,
  type GridOptions,
  gridSections,
  pairRoutes,
  selectRoutes,
  tallyCities,
  traceCell,
  type WallRoute,
  yearsOf,
} from "../src";
import { at, box, paint, routeOf, through } from "./wall-routes";

const route = (overrides: Partial<Workout>) => routeOf([through(box(200))], overrides);
const idsOf = (routes: WallRoute[]) => routes.map(({ workout }) => workout.id).join("");

const ROUTES = [
  route({ id: "a", localDate: "2025-12-31", distanceM: 9000, cityId: null, cityName: null }),
  route({ id: "b", localDate: "2026-01-01", distanceM: 3000, cityId: null, cityName: null }),
  route({ id: "c", localDate: "2026-01-20", distanceM: 30_000, type: "ride" }),
  route({ id: "d", localDate: "2026-02-02", distanceM: 4000, cityId: "porto", cityName: "Porto" }),
];

describe("the wall's routes", () => {
  it("leave out duplicates, hidden workouts, virtual rides and wholly masked routes", () => {
    const all = [{ id: "kept" }, { duplicateOf: "kept" }, { hidden: true }, { virtual: true }].map(
      route,
    );
    const outlines = new Map(all.map(({ workout, outline }) => [workout.id, outline]));
    const workouts = [...all, route({ id: "masked" })].map(({ workout }) => workout);
    expect(idsOf(pairRoutes(workouts, outlines))).toBe("kept");
  });

  it("are filtered by city, type and local year", () => {
    expect(idsOf(selectRoutes(ROUTES, {}))).toBe("abcd");
    expect(idsOf(selectRoutes(ROUTES, { cityId: null }))).toBe("ab");
    expect(idsOf(selectRoutes(ROUTES, { types: ["run"], year: 2026 }))).toBe("bd");
    expect(yearsOf(ROUTES)).toEqual([2026, 2025]);
  });

  it("are tallied by city, with the unknown one last", () => {
    expect(tallyCities(ROUTES)).toMatchObject([
      { cityName: "Lisbon", count: 1, distanceM: 30_000 },
      { cityName: "Porto", count: 1, distanceM: 4000 },
      { cityName: null, count: 2, distanceM: 12_000 },
    ]);
  });

  it.each([
    ["São Paulo", "sao paulo"],
    ["Tromsø", " TROMSØ"],
    ["Tromsø", "tromso"],
    ["Łódź", "lodz"],
  ])("can be found in %s by typing %s", (name, typed) => {
    expect(foldName(name)).toBe(foldName(typed));
  });
});

describe("the grid", () => {
  const sections = (options: Partial<GridOptions>) =>
    gridSections(ROUTES, { ...DEFAULT_GRID, ...options }).map(({ title, routes }) => [
      title,
      idsOf(routes),
    ]);

  it("groups by date and sorts inside each group", () => {
    expect(sections({})).toEqual([
      ["February 2026", "d"],
      ["January 2026", "cb"],
      ["December 2025", "a"],
    ]);
    expect(sections({ grouping: "year", order: "oldest" })).toEqual([
      ["2025", "a"],
      ["2026", "bcd"],
    ]);
    expect(sections({ grouping: "year", order: "shortest" })).toEqual([
      ["2026", "bdc"],
      ["2025", "a"],
    ]);
    expect(sections({ grouping: "none", order: "longest" })).toEqual([[null, "cadb"]]);
  });

  it.each([
    ["fitted", 50],
    ["common", 25],
  ] as const)(
    "at the %s scale draws half a kilometre beside one, at any latitude",
    (scale, half) => {
      const routes = [
        routeOf([through(box(1000), at([0, 0]))]),
        routeOf([through(box(500), { lat: 69.65, lon: 18.96 })]),
      ];
      const cell = { x: 20, y: 40, width: 100, height: 100 };
      const d = traceCell(routes[1].outline, cell, cellSpanM(routes, { ...DEFAULT_GRID, scale }));
      const { inkNear } = paint([{ d, stroke: "#000000" }], { width: 160, height: 160 });

      expect(inkNear({ x: 70 - half, y: 90 })).toBeGreaterThan(100);
      expect(inkNear({ x: 70, y: 90 + half })).toBeGreaterThan(100);
      expect(inkNear({ x: 70, y: 90 }, half - 3)).toBe(0);
    },
  );
});
