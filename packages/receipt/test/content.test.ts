import { totalsOf } from "@route-receipt/workout";
import { leg, settledAlong, workoutAt } from "@route-receipt/workout/testing";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";

import {
  HARD_CASES,
  OPTIONS,
  optionsFor,
  parkRun,
  periodOf,
  subjectOf,
  workoutsFrom,
} from "./hard-cases";
import {
  type PrintOptions,
  printReceipt,
  type ReceiptSubject,
  receiptWording,
  TEMPLATE_IDS,
  toSvg,
} from "../src";
import { periodFacts } from "../src/facts/period-facts";
import { splitItems } from "../src/facts/split-items";
import { Roll } from "../src/printer/roll";

const LOCALE = { words: receiptWording, units: "km", weekStart: 1 } as const;
const textOf = (subject: ReceiptSubject, options: Partial<PrintOptions> = {}) =>
  printReceipt(subject, { ...OPTIONS, ...options }).text.join("\n");

test("a screen reader hears the receipt as lines", () => {
  const run = settledAlong(leg({ metres: 2500, speed: 4 }), { energyKcal: 180 });
  expect(printReceipt(subjectOf(run), OPTIONS).text).toEqual(
    expect.arrayContaining([
      "Lisbon",
      "Sun 03 May 2026, 07:30-07:40",
      "Distance, 2.50 km",
      "A drawing of the route",
      "km 1, 4:10",
      "0.50 km, 2:05, Partial",
      "Moving time, 10:25",
      "Avg pace, 4:10 /km",
      "Energy, 180 kcal",
    ]),
  );
});

describe.each(TEMPLATE_IDS)("%s", (templateId) => {
  const text = (subject: ReceiptSubject, options = {}) =>
    textOf(subject, { ...options, templateId });
  /** What is inked, as opposed to what is spoken. */
  function printed(subject: ReceiptSubject, options = {}): string {
    const write = vi.spyOn(Roll.prototype, "write");
    text(subject, options);
    const words = write.mock.calls.map(([it]) => it).join("\n");
    write.mockRestore();
    return words;
  }

  test("prints every figure, and marks the fastest and the partial split", () => {
    for (const expected of [
      /5\.2\d/,
      "25:39",
      "4:55 /km",
      "342 kcal",
      /climb/i,
      "03 May 2026",
      "07:30",
      "Lisbon",
      /fastest/i,
      /partial/i,
    ])
      expect(printed(subjectOf(parkRun))).toMatch(expected);
    expect(printed(subjectOf(parkRun), { showSplits: false })).not.toMatch(/fastest|partial/i);
  });

  test("prints no figure that the data does not hold", () => {
    expect(text(HARD_CASES["no-distance"])).not.toMatch(
      / km|pace|kcal|climb|of the route|unknown/i,
    );
    expect(text(HARD_CASES["9-metres"])).not.toMatch(/pace|splits/i);
    expect(text(HARD_CASES["no-route"])).toContain("Avg pace, 5:30 /km");
  });

  test("shows a ride's speed, in the chosen units", () => {
    const ride = text(HARD_CASES.miles, optionsFor("miles"));
    expect(ride).toContain("Avg speed, 17.9 mph");
    expect(ride).not.toMatch(/pace|\bkm\b/i);
  });

  test("names no city for a hidden route, and an unknown one for a visible route", () => {
    const unnamed = subjectOf(parkRun, { workout: { cityName: null } });
    expect(text(unnamed)).toContain("Unknown");
    expect(text({ ...unnamed, outline: null })).not.toMatch(/Unknown|of the route/);
  });

  test("gives a masked route no ends, distance marks or scale", () => {
    const fill = vi.spyOn(Roll.prototype, "fill");
    const marksOn = (subject: ReceiptSubject) => {
      fill.mockClear();
      text(subject, { showSplits: false });
      return fill.mock.calls.filter(
        ([d, layer]) => layer === "overprint" || (layer === "cleared" && d.length < 200),
      );
    };
    expect(marksOn(subjectOf(parkRun))).not.toEqual([]);
    expect(marksOn(HARD_CASES.masked)).toEqual([]);
    fill.mockRestore();
    expect(printed(HARD_CASES.masked, { showSplits: false })).not.toMatch(
      /^(Start|Return|Single|0\.[25] km$)/m,
    );
  });

  test("carries the free mark only when asked", () => {
    expect(printed(subjectOf(parkRun), { freeMark: true })).toContain("free version");
    expect(printed(subjectOf(parkRun))).not.toContain("free version");
  });

  test("keeps a year's route and route-less workouts apart, and lists its records", () => {
    const year = text(HARD_CASES["500-workout-year"]);
    expect(year).toMatch(
      /With a route\nRun ×\d+.*Without a route\n.*Strength ×71.*Records\nFarthest/s,
    );
    expect(year).toContain("Workouts, 500");
  });

  test("prints an empty period", () => {
    expect(text(HARD_CASES["empty-week"])).toContain("No sale");
  });

  test("keeps a name out of the markup", () => {
    expect(
      toSvg(printReceipt(HARD_CASES.markup, { ...OPTIONS, templateId })).match(/<\/svg>|&/g),
    ).toEqual(["</svg>"]);
    expect(text(HARD_CASES.markup)).toContain(`<&"> </svg>`);
  });
});

test("figures earn their lines", () => {
  expect(textOf(HARD_CASES.marathon)).toMatch(/Longest Run yet\n1234-day streak/);
  expect(textOf(HARD_CASES["due-east"])).not.toMatch(/Longest|streak|Negative|Fastest/);
  expect(textOf(HARD_CASES["30-hours"])).toMatch(/07:30-13:\d\d\+1/);
});

test.each([
  ["speeds up", [310, 305, 300, 295], null, true],
  ["is even", [300, 300, 300, 300], 270, false],
  ["speeds up, then fades in its last part", [310, 305, 300, 295], 480, false],
  ["is even, then sprints its last part", [300, 300, 300, 300], 220, true],
  ["is too short to have halves", [320, 300, 280], 200, false],
])("a negative split, in a run that %s", (_, wholeSeconds, last900Seconds, isNegative) => {
  const splits = wholeSeconds.map((seconds) => ({ distanceM: 1000, seconds, partial: false }));
  if (last900Seconds) splits.push({ distanceM: 900, seconds: last900Seconds, partial: true });
  expect(/Negative split/.test(textOf({ ...HARD_CASES["due-east"], splits }))).toBe(isNegative);
});

test("a line of another length is never called the best", () => {
  expect(textOf(HARD_CASES["30-hours"])).toMatch(/^km \d+1-\d+0, .*Fastest$/m);
  expect(textOf(HARD_CASES["busy-day"])).not.toContain("Best");
});

test("the wording can be replaced", () => {
  expect(textOf(subjectOf(parkRun), { wording: { ...receiptWording, total: "Summe" } })).toContain(
    "Summe, 5.2",
  );
});

test("a summary counts only its own period and types, and no duplicate", () => {
  const workouts = [
    workoutAt("2026-05-02T07:00Z"),
    workoutAt("2026-05-02T07:01Z", { duplicateOf: "kept" }),
    workoutAt("2026-05-03T07:00Z", { type: "ride", distanceM: 20_000 }),
    workoutAt("2026-05-04T07:00Z"),
  ];
  const week = periodOf("week", workouts);
  expect(textOf(week)).toContain("Total, 25.00 km");
  expect(textOf(week)).not.toContain("Avg pace");
  expect(textOf({ ...week, typeFilter: ["run"] })).toMatch(
    /Run only.*Avg pace, 5:00 \/km\nTotal, 5.00 km/s,
  );
});

test("a summary keeps its id as it fills, and shares it with no other", () => {
  const workouts = workoutsFrom("2026-05-01T07:00Z", 3, 24);
  const week = periodOf("week", workouts);
  const others = [periodOf("month", workouts), { ...week, typeFilter: ["run" as const] }];
  const idOf = (subject: ReceiptSubject) => printReceipt(subject, OPTIONS).id;
  expect(idOf(periodOf("week", workouts.slice(0, 1)))).toBe(idOf(week));
  expect(new Set([...[week, ...others].map(idOf), workouts[0].id]).size).toBe(4);
});

describe("whatever is condensed adds up", () => {
  const seconds = (clock: string) =>
    clock.split(":").reduce((sum, part) => sum * 60 + Number(part), 0);
  const hundredths = (figure: string) => Math.round(100 * Number(figure.replaceAll(",", ""))) || 0;

  test("splits", () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 60, max: 2000 }), { minLength: 1, maxLength: 700, size: "max" }),
        fc.boolean(),
        (times, endsShort) => {
          const splits = times.map((time, index) => {
            const partial = endsShort && index === times.length - 1;
            return { distanceM: partial ? 400 : 1000, seconds: time, partial };
          });
          const { entries } = splitItems(splits, "ride", LOCALE);
          expect(entries.length).toBeLessThanOrEqual(43);
          expect(entries.reduce((sum, { amount }) => sum + seconds(amount), 0)).toBe(
            times.reduce((a, b) => a + b),
          );
        },
      ),
    );
  });

  test.each(["busy-day", "filtered-month", "500-workout-year"] as const)("%s", (name) => {
    const { items, workouts } = periodFacts(HARD_CASES[name], LOCALE);
    const lines = [...items!.entries.map(({ amount }) => amount), items!.rounding ?? "0"];
    expect(lines.reduce((sum, line) => sum + hundredths(line), 0)).toBe(
      hundredths(items!.subtotal),
    );
    expect(hundredths(items!.subtotal)).toBe(Math.round(totalsOf(workouts).distanceM / 10));
  });
});
