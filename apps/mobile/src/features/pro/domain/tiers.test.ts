import { MATERIAL_IDS, TEMPLATE_IDS } from "@route-receipt/receipt";
import { WALL_VIEWS } from "@route-receipt/wall";
import { PERIOD_KINDS } from "@route-receipt/workout";
import { expect, test } from "vitest";

import { ICON_IDS, THEME_COLOURS } from "@/src/features/settings/domain/settings";

import { isFree } from "./tiers";

test("the free tier is the standard receipt, days and weeks, line art and the grid", () => {
  expect(TEMPLATE_IDS.filter((id) => isFree(`template:${id}`))).toEqual(["standard"]);
  expect(MATERIAL_IDS.filter((id) => isFree(`material:${id}`))).toEqual(["plain"]);
  expect(PERIOD_KINDS.filter((id) => isFree(`period:${id}`))).toEqual(["day", "week"]);
  expect(WALL_VIEWS.filter((id) => isFree(`wall:${id}`))).toEqual(["line", "grid"]);
  expect(THEME_COLOURS.filter((id) => isFree(`colour:${id}`))).toEqual(["classic"]);
  expect(ICON_IDS.filter((id) => isFree(`icon:${id}`))).toEqual(["paper"]);
});
