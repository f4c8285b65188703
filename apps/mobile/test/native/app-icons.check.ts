import { expect, test } from "vitest";

import { listGenerated, readGenerated } from "./generated";

const ALTERNATES = ["Night", "Greenbar", "Glow", "Stencil"];

test.each(ALTERNATES)("the iOS project has the %s icon", (name) => {
  const files = listGenerated("ios");
  const project = readGenerated(files.find((path) => path.endsWith("project.pbxproj")));
  expect(project).toMatch(new RegExp(`ALTERNATE_APPICON_NAMES = [^;]*${name}`));
  expect(files.some((path) => path.includes(`${name}.appiconset/`) && path.endsWith(".png"))).toBe(
    true,
  );
});

test.each(ALTERNATES)(
  "with the %s icon, Android still launches the app and opens its links",
  (name) => {
    const [alias] = readGenerated("android/app/src/main/AndroidManifest.xml").match(
      new RegExp(`<activity-alias android:name=".MainActivity${name}"[^]*?</activity-alias>`),
    );
    expect(alias).toContain("android.intent.category.LAUNCHER");
    expect(alias).toContain('android:scheme="routereceipt"');
  },
);
