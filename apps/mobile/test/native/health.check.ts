import { expect, it } from "vitest";

import { listGenerated, readGenerated } from "./generated";

const inAppTarget = (ending: string) =>
  readGenerated(listGenerated("ios/RouteReceipt").find((path) => path.endsWith(ending))!);

it("claims HealthKit and its background delivery, and no push notifications", () => {
  const entitlements = inAppTarget(".entitlements");
  expect(entitlements).toContain("<key>com.apple.developer.healthkit</key>");
  expect(entitlements).toContain("com.apple.developer.healthkit.background-delivery");
  expect(entitlements).not.toContain("aps-environment");
});

it("tells iOS users why it reads and writes workouts", () => {
  const info = inAppTarget("/Info.plist");
  expect(info).toMatch(/NSHealthShareUsageDescription<\/key>\s*<string>Route Receipt reads/);
  expect(info).toMatch(/NSHealthUpdateUsageDescription<\/key>\s*<string>Route Receipt saves/);
});

it("declares the Health Connect permissions that it uses, and no others", () => {
  const manifest = readGenerated("android/app/src/main/AndroidManifest.xml");
  expect(manifest.match(/(?<=android\.permission\.health\.)\w+/g)?.sort()).toEqual([
    "READ_ACTIVE_CALORIES_BURNED",
    "READ_DISTANCE",
    "READ_EXERCISE",
    "READ_EXERCISE_ROUTES",
    "READ_HEALTH_DATA_HISTORY",
    "WRITE_DISTANCE",
    "WRITE_EXERCISE",
    "WRITE_EXERCISE_ROUTE",
  ]);
  expect(manifest).toContain("ACTION_SHOW_PERMISSIONS_RATIONALE");
});
