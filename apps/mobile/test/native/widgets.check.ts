import { expect, test } from "vitest";

import { WIDGETS } from "@/src/features/widgets/slips/families";
import { FONT_NAMES } from "@/src/features/widgets/slips/stationery";

import { listGenerated, readGenerated } from "./generated";

const EXTENSION = "ios/ExpoWidgetsTarget";

test.each(Object.entries(WIDGETS))("the extension has %s, in every family", (name, families) => {
  expect(readGenerated(`${EXTENSION}/index.swift`)).toContain(`${name}()`);
  expect(readGenerated(`${EXTENSION}/${name}.swift`)).toContain(
    `.supportedFamilies([${families.map((family) => `.${family}`).join(", ")}])`,
  );
});

test("the app and the extension are in one app group", () => {
  const entitlements = listGenerated("ios").filter((path) => path.endsWith(".entitlements"));
  expect(
    entitlements.map((path) =>
      readGenerated(path).includes("<string>group.app.routereceipt</string>"),
    ),
  ).toEqual([true, true]);
});

test.each(Object.values(FONT_NAMES))("the extension carries %s", (font) => {
  expect(listGenerated(EXTENSION)).toContain(`${EXTENSION}/${font}.ttf`);
  expect(readGenerated(`${EXTENSION}/Info.plist`)).toContain(`<string>${font}.ttf</string>`);

  const project = readGenerated("ios/RouteReceipt.xcodeproj/project.pbxproj");
  const [, phaseId] = project.match(
    /\/\* ExpoWidgetsTarget \*\/ = {\s*isa = PBXNativeTarget;[^}]*?(\w+) \/\* Resources \*\//,
  );
  expect(project.match(new RegExp(`${phaseId} /\\* Resources \\*/ = {[^}]*`))[0]).toContain(
    `${font}.ttf`,
  );
});

test.each(Object.keys(WIDGETS))("Android has a resizable receiver for %s", (name) => {
  expect(readGenerated("android/app/src/main/AndroidManifest.xml")).toContain(
    `<receiver android:name=".widget.${name}"`,
  );
  const provider = readGenerated(
    `android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`,
  );
  expect(provider).toContain('android:resizeMode="horizontal|vertical"');
  expect(provider).toContain('android:updatePeriodMillis="1800000"');
});
