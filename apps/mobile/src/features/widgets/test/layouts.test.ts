import { readFileSync } from "node:fs";

import { describe, expect, test } from "vitest";

import { rendererFaultsIn } from "@/test/swift-renderer";
import { modifiersIn, nodesIn, textsIn } from "@/test/widget-runtime";
import { IOS_MODES, renderOnIos } from "@/test/widgets/ios-widget";
import { SCENES } from "@/test/widgets/scenes";

import { cutFont, fontFileOf, WEIGHTS } from "../../../../../../scripts/widgets/font";
import { arrange } from "../drawing/arrange";
import { contentBox } from "../drawing/draw-slip";
import { editionOf } from "../ios/entries";
import { composeSlip } from "../slips/compose";
import { FAMILY_SIZES, WIDGETS } from "../slips/families";

const FOLDER = "file:///group/pictures/";
const KINDS = Object.entries(WIDGETS).flatMap(([name, families]) =>
  families.map((family) => [name, family]),
);

const treeOf = (scene, name, family, mode = "light") =>
  renderOnIos(editionOf(SCENES[scene], FOLDER).entries[name][0].props, family, mode);
const linksIn = (tree) => nodesIn(tree).flatMap(({ props }) => props.destination ?? []);

describe.each(Object.keys(SCENES))("%s", (scene) => {
  const { entries, pictures } = editionOf(SCENES[scene], FOLDER);

  test.each(KINDS)(
    "%s, %s: SwiftUI can draw all of it, with a label, a link and real pictures",
    (name, family) => {
      for (const mode of Object.keys(IOS_MODES)) {
        const tree = renderOnIos(entries[name][0].props, family, mode);
        expect(rendererFaultsIn(tree)).toEqual([]);
        expect(textsIn(tree).length).toBeGreaterThan(0);
        expect(modifiersIn(tree, "containerBackground")).toHaveLength(1);
        expect(modifiersIn(tree, "widgetURL")).toMatchObject([
          { url: expect.stringMatching(/^routereceipt:\/\//) },
        ]);
        expect(modifiersIn(tree, "accessibilityLabel")[0].label).toMatch(/This week|Streak/);

        const files = nodesIn(tree).flatMap(
          ({ props }) => props.uiImage?.replace(FOLDER, "") ?? [],
        );
        expect(files.filter((file) => !pictures.has(file))).toEqual([]);
        if (family.startsWith("accessory")) expect(files).toEqual([]);
      }
    },
  );

  test.each(KINDS.filter(([, family]) => family !== "accessoryInline"))(
    "%s, %s: every word fits the smallest phone and is in the font",
    (name, family) => {
      const slip = composeSlip(name, family, SCENES[scene].timeline[0].model);
      const room = contentBox(slip, FAMILY_SIZES[family].least);
      const words = arrange(slip.content, room).filter(({ piece }) => piece.kind === "text");
      const overflows = ({ box }) =>
        box.x < room.x - 0.5 ||
        box.y < room.y - 0.5 ||
        box.x + box.width > room.x + room.width + 0.5 ||
        box.y + box.height > room.y + room.height + 0.5;
      expect(words.filter(overflows).map(({ piece }) => piece.text)).toEqual([]);
      expect(words.map(({ piece }) => piece.text).join("")).toMatch(/^[ -~]+$/);
    },
  );

  test("the decoded pictures of the whole timeline stay under 8 MB", () => {
    const bytes = [...pictures.values()].reduce(
      (sum, { width, height, pixelRatio }) => sum + width * height * pixelRatio ** 2 * 4,
      0,
    );
    expect(bytes).toBeLessThan(8e6);
  });
});

test("a tap opens the week's receipt, a day, or Today", () => {
  const medium = treeOf("1 workout", "ThisWeek", "systemMedium");
  expect(modifiersIn(medium, "widgetURL")[0].url).toMatch(
    /^routereceipt:\/\/summary\/week\/2026-05-0[46]$/,
  );
  expect(linksIn(medium)).toContain("routereceipt://day/2026-05-05");
  expect(modifiersIn(treeOf("1 workout", "Streak", "accessoryCircular"), "widgetURL")[0].url).toBe(
    "routereceipt://day",
  );
});

test("the lock screen says whether today is done", () => {
  expect(textsIn(treeOf("25 workouts, streak 1,234", "Streak", "accessoryInline"))).toEqual([
    "1,234-day streak · done",
  ]);
  expect(textsIn(treeOf("very long, streak not yet", "Streak", "accessoryInline"))).toEqual([
    "1,234-day streak · not yet",
  ]);
});

test("the system's placeholder, which has no props, still draws", () => {
  expect(textsIn(renderOnIos({}, "systemSmall"))).toEqual(["Route Receipt"]);
});

test("the check catches a view or a modifier that the Swift renderer lacks", () => {
  const tree = {
    type: "VStackView",
    props: { modifiers: [{ $type: "sparkle" }], children: [{ type: "Canvas", props: {} }] },
  };
  expect(rendererFaultsIn(tree)).toEqual([
    "Unknown modifier sparkle on VStackView",
    "Unknown view Canvas",
  ]);
});

test.each(WEIGHTS)(
  "the %s font file is today's typeface (else run scripts/make-widget-assets.ts)",
  (weight) => {
    expect(readFileSync(fontFileOf(weight)).equals(cutFont(weight))).toBe(true);
  },
);
