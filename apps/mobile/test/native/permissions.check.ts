import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { readGenerated } from "./generated";

const require = createRequire(import.meta.url);
const APP_FOLDER = join(import.meta.dirname, "../..");

/** Each with what needs it. */
const ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: "Android grants precise location only together with it",
  ACCESS_FINE_LOCATION: "the recorder, the zone map and the geocoder",
  ACCESS_NETWORK_STATE: "WorkManager, which runs the widgets' task, and Play Billing",
  FOREGROUND_SERVICE: "recording with the screen off",
  FOREGROUND_SERVICE_LOCATION: "recording with the screen off",
  INTERNET: "Play Billing, and Metro in a development build",
  MODIFY_AUDIO_SETTINGS: "the audio mode that lets the printer's sound obey silent mode",
  POST_NOTIFICATIONS: "new receipts, and the recorder's ongoing notification",
  RECEIVE_BOOT_COMPLETED: "the persisted job in which expo-task-manager delivers fixes",
  VIBRATE: "the printer's haptics",
  "health.READ_ACTIVE_CALORIES_BURNED": "a receipt's energy",
  "health.READ_DISTANCE": "a receipt's distance",
  "health.READ_EXERCISE": "importing workouts",
  "health.READ_EXERCISE_ROUTES": "importing their routes",
  "health.READ_HEALTH_DATA_HISTORY": "workouts older than 30 days",
  "health.WRITE_DISTANCE": "saving a recording",
  "health.WRITE_EXERCISE": "saving a recording",
  "health.WRITE_EXERCISE_ROUTE": "saving a recording",
};

const readPlist = (path: string) => require("@expo/plist").default.parse(readGenerated(path));

function autolinking(command: string) {
  const program = require.resolve("expo/bin/autolinking");
  const options = { cwd: APP_FOLDER, encoding: "utf8" } as const;
  return JSON.parse(execFileSync("node", [program, command, "-p", "android", "--json"], options));
}

/** Gradle merges these into the app's. Those of Maven libraries cannot be read without it. */
function linkedManifests(): string[] {
  const folders: string[] = [
    ...autolinking("resolve").modules.flatMap(({ projects }) => projects),
    ...Object.values(autolinking("react-native-config").dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ].map(({ sourceDir }) => sourceDir);
  return folders
    .map((folder) => join(folder, "src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .map((path) => readFileSync(path, "utf8"));
}

describe("Android", () => {
  const manifest = [readGenerated("android/app/src/main/AndroidManifest.xml"), ...linkedManifests()]
    .join("\n")
    .replace(/<!--.*?-->/gs, "");

  test("asks for these permissions and no others", () => {
    const entries = [...manifest.matchAll(/<uses-permission[^>]*?android:name="(.+?)"[^>]*>/g)];
    const blocked = entries.filter(([tag]) => tag.includes('"remove"')).map(([, name]) => name);
    const asked = entries.map(([, name]) => name).filter((name) => !blocked.includes(name));
    expect([...new Set(asked)].sort()).toEqual(
      Object.keys(ANDROID_PERMISSIONS).map((name) => `android.permission.${name}`),
    );
  });

  test.each(["ACTION_SHOW_PERMISSIONS_RATIONALE", "action.VIEW_PERMISSION_USAGE"])(
    "answers Health Connect's %s with the privacy policy alone",
    (action) => {
      const answering = manifest.split("<activity").filter((entry) => entry.includes(action));
      expect(answering).toEqual([expect.stringContaining("rationale.PolicyActivity")]);
    },
  );
});

describe("iOS", () => {
  const info = readPlist("ios/RouteReceipt/Info.plist");
  const appGroup = { "com.apple.security.application-groups": ["group.app.routereceipt"] };

  test("claims these entitlements and background modes, and no others", () => {
    expect(readPlist("ios/RouteReceipt/RouteReceipt.entitlements")).toEqual({
      ...appGroup,
      "com.apple.developer.healthkit": true,
      "com.apple.developer.healthkit.background-delivery": true,
    });
    expect(readPlist("ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements")).toEqual(appGroup);
    expect(info.UIBackgroundModes).toEqual(["location"]);
  });

  test("gives a purpose for each thing that it asks for, and for nothing else", () => {
    const purposes = Object.entries(info).filter(([key]) => key.endsWith("UsageDescription"));
    expect(Object.fromEntries(purposes)).toEqual({
      NSHealthShareUsageDescription: expect.stringContaining("reads your workouts"),
      NSHealthUpdateUsageDescription: expect.stringContaining("saves the workouts"),
      NSLocationWhenInUseUsageDescription: expect.stringContaining("to record the route"),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining("keeps recording"),
      // Without it the share sheet cannot save a picture.
      NSPhotoLibraryAddUsageDescription: expect.stringContaining("Save Image"),
      // A build phase of expo-dev-client takes it out of release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
    });
    expect(readGenerated("ios/RouteReceipt.xcodeproj/project.pbxproj")).toContain(
      "Delete :NSLocalNetworkUsageDescription",
    );
  });

  test("declares no tracking, no collected data, and a reason for each guarded API", () => {
    const privacy = readPlist("ios/RouteReceipt/PrivacyInfo.xcprivacy");
    expect(privacy).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
    expect(privacy.NSPrivacyAccessedAPITypes.map(Object.values)).toEqual([
      ["NSPrivacyAccessedAPICategoryUserDefaults", ["CA92.1", "1C8F.1"]],
      ["NSPrivacyAccessedAPICategorySystemBootTime", ["35F9.1"]],
      ["NSPrivacyAccessedAPICategoryFileTimestamp", ["C617.1"]],
      ["NSPrivacyAccessedAPICategoryDiskSpace", ["E174.1"]],
    ]);
  });
});
