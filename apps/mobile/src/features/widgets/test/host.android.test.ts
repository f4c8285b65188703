import { beforeEach, expect, test } from "vitest";

import { launcher } from "@/test/widgets/android-launcher";
import { SCENES } from "@/test/widgets/scenes";

import { host } from "../host.android";

const flatten = (node) => [node, ...node.children.flatMap(flatten)];
const linksIn = (node) => flatten(node).flatMap(({ props }) => props.clickActionData?.uri ?? []);

beforeEach(() => void (launcher.drawn.length = 0));

test("each placed widget is drawn in light and dark with its links, and only when it changes", async () => {
  launcher.placed = [
    { widgetName: "ThisWeek", width: 360, height: 180 },
    { widgetName: "Streak", width: 120, height: 120 },
  ];
  await host.publish(SCENES["1 workout"]);
  await host.publish(SCENES["1 workout"]);

  const [week, streak, ...others] = launcher.drawn;
  expect(others).toEqual([]);
  expect(linksIn(week.light)).toContain("routereceipt://day/2026-05-05");
  expect(linksIn(streak.dark)).toEqual(["routereceipt://day"]);
  expect(streak.dark).not.toEqual(streak.light);
});

test("woken by the system with no screen, it draws from a fresh feed, even before it has a size", async () => {
  host.answerWith(async () => SCENES["3 workouts, streak 3, miles"]);
  await launcher.wake("WIDGET_ADDED", "Streak", { width: 0, height: 0 });
  await launcher.wake("WIDGET_DELETED", "Streak", { width: 120, height: 120 });
  expect(launcher.drawn).toHaveLength(1);
  expect(JSON.stringify(launcher.drawn[0].light)).toContain("Streak: 3 days. Today is done.");
});

test("the app can offer to place a widget", async () => {
  expect(await host.offerToPin("ThisWeek")).toBe(true);
  expect(launcher.pinned).toEqual(["ThisWeek"]);
});
