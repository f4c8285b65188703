import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { readGenerated } from "./generated";
import { folderOfPackage } from "../widget-runtime";

const readModule = (path: string) =>
  readFileSync(join(import.meta.dirname, "../../modules/recorder-controls", path), "utf8");

test("iOS may show a Live Activity", () => {
  const info = readGenerated("ios/RouteReceipt/Info.plist");
  expect(info).toMatch(/NSSupportsLiveActivities<\/key>\s*<true\/>/);
});

test.each(["OpenRecorderIntent", "RecorderShortcuts"])("the app compiles %s", (name) => {
  expect(readGenerated(`ios/RouteReceipt/${name}.swift`)).toContain(`struct ${name}:`);
  const project = readGenerated("ios/RouteReceipt.xcodeproj/project.pbxproj");
  const [appSources] = project.match(/isa = PBXSourcesBuildPhase;[^}]*AppDelegate\.swift[^}]*/);
  expect(appSources).toContain(`${name}.swift in Sources`);
});

test("the extension has the Live Activity, the control and its intent", () => {
  const bundle = readGenerated("ios/ExpoWidgetsTarget/index.swift");
  expect(bundle).toMatch(
    /WidgetLiveActivity\(\)\s*if #available\(iOS 18\.0, \*\) {\s*RecorderControl\(\)/,
  );
  expect(bundle).toContain("struct RecorderControl: ControlWidget");
  expect(bundle).toContain("struct OpenRecorderIntent: AppIntent");
});

test("the module listens for the names that expo-widgets and our intent post", () => {
  const readWidgets = (path: string) =>
    readFileSync(join(folderOfPackage("expo-widgets"), "ios", path), "utf8");
  const [, pressName] = readWidgets("WidgetsModule.swift").match(/let onUserInteraction = (".+")/);
  const [, openName] = readGenerated("ios/RouteReceipt/OpenRecorderIntent.swift").match(
    /Notification\.Name\((".+?")\)/,
  );
  const subscriber = readModule("ios/RecorderControlsSubscriber.swift");
  expect(subscriber).toContain(`Notification.Name(${pressName})`);
  expect(subscriber).toContain(`Notification.Name(${openName})`);
  expect(readWidgets("WidgetsEvents.swift")).toContain('["eventData": eventData]');
});

test("Kotlin reads exactly the fields that the app gives its notification", () => {
  const namesIn = (text: string, pattern: RegExp) =>
    new Set([...text.matchAll(pattern)].map(([, name]) => name));
  const [fields] = readModule("index.ts").match(/type OngoingNotification = {[^}]*/);
  const kotlin = readModule("android/src/main/java/app/routereceipt/recorder/Ongoing.kt");
  expect(
    namesIn(
      kotlin,
      /(?:shown\.get\w+\(|\) |else )"(\w+(?:Word|Name|Ms)|title|text|link|isPaused)"/g,
    ),
  ).toEqual(namesIn(`${fields} shownAtMs:`, /(\w+):/g));
});
