import { beforeEach, describe, expect, test, vi } from "vitest";

import { rendererFaultsIn } from "@/test/swift-renderer";
import { compileLayout, loadLayout, nodesIn, textsIn } from "@/test/widget-runtime";

import { readoutOf } from "./readout";
import { applyPresses } from "../domain/recovery";
import { advance, beginSession } from "../domain/session";

const phone = vi.hoisted(() => ({
  uptimeMs: 0,
  presses: [],
  activities: [],
  allowsActivities: true,
  notification: null,
  appState: { currentState: "active" },
}));

vi.mock("react-native", () => ({ AppState: phone.appState }));
vi.mock("./activity-layout", () => ({ ActivityLayout: "" }));
vi.mock("expo", () => ({
  requireNativeModule: () => ({
    uptimeMs: () => phone.uptimeMs,
    takePresses: () => phone.presses.splice(0),
    showNotification: (notification) => (phone.notification = notification),
    hideNotification: () => (phone.notification = null),
  }),
}));
vi.mock("expo-widgets", () => ({
  createLiveActivity: () => ({
    getInstances: () => [...phone.activities],
    start(props, url) {
      if (!phone.allowsActivities) throw new Error("Live Activities are off");
      const activity = {
        props,
        url,
        update: async (next) => (activity.props = next),
        end: async () => phone.activities.splice(phone.activities.indexOf(activity), 1),
      };
      phone.activities.push(activity);
    },
  }),
}));

const START_MS = Date.UTC(2026, 4, 3, 6, 30);
const render = loadLayout(
  compileLayout("src/features/recorder/lock-screen/activity-layout.tsx", "ActivityLayout"),
);

const begin = (type = "run") =>
  beginSession({ id: "a", type, utcOffsetMinutes: 0 }, { wallMs: START_MS, uptimeMs: 0 });
const readoutNow = (session, distanceM = 1234) =>
  readoutOf(session, {
    distanceM,
    recentEffort: { type: session.type, distanceM: 100, activeSeconds: 30 },
    nowMs: START_MS + phone.uptimeMs,
    wallMs: START_MS + phone.uptimeMs,
    units: "km",
  });
const banner = () => render(phone.activities[0].props, {}).banner;
const timersIn = (node) => nodesIn(node).flatMap(({ props }) => props.timerInterval ?? []);
const buttonIn = (node) => nodesIn(node).find(({ type }) => type === "Button").props;

async function launch(platform: "ios" | "android") {
  vi.resetModules();
  return (
    await (platform === "ios" ? import("./lock-screen.ios") : import("./lock-screen.android"))
  ).lockScreen;
}

beforeEach(() => {
  Object.assign(phone, {
    uptimeMs: 0,
    presses: [],
    activities: [],
    allowsActivities: true,
    notification: null,
  });
  phone.appState.currentState = "active";
});

describe("the Live Activity", () => {
  test.each([
    ["run", "tick"],
    ["run", "pause"],
    ["strength", "tick"],
    ["strength", "pause"],
  ])("draws every section of a %s after a %s", (type, event) => {
    const sections = render(readoutNow(advance(begin(type), event, START_MS)), {});
    expect(Object.keys(sections).sort()).toEqual([
      "banner",
      "bannerSmall",
      "compactLeading",
      "compactTrailing",
      "expandedBottom",
      "expandedLeading",
      "minimal",
    ]);
    expect(Object.values(sections).flatMap(rendererFaultsIn)).toEqual([]);
  });

  test.each([
    ["run", ["Run", "Time", "1.23 km", "Distance", "5:00 /km", "Pace"]],
    ["ride", ["Ride", "Time", "1.23 km", "Distance", "12.0 km/h", "Speed"]],
    ["strength", ["Strength", "Time"]],
  ])("shows the figures of a %s", (type, texts) => {
    expect(textsIn(render(readoutNow(begin(type)), {}).banner).filter(Boolean)).toEqual(texts);
  });

  test.each(["run", "strength"])(
    "Acceptance check 4: Pause from the lock screen, as the widget runtime draws it for a %s",
    async (type) => {
      const lockScreen = await launch("ios");
      let session = begin(type);
      await lockScreen.show(readoutNow(session));
      phone.appState.currentState = "background";
      const tapAt = async (uptimeMs: number) => {
        phone.presses.push({ action: buttonIn(banner()).target, uptimeMs });
        // iOS may have to start the app first.
        phone.uptimeMs = uptimeMs + 3000;
        session = applyPresses(session, lockScreen.takePresses());
        await lockScreen.show(readoutNow(session));
      };

      await tapAt(65_000);
      expect(session.state).toBe("paused");
      expect(timersIn(banner())).toEqual([]);
      expect(textsIn(banner())).toContain("1:05");

      await tapAt(95_000);
      expect(session.state).toBe("recording");
      expect(timersIn(banner()).map(({ lower }) => +new Date(lower))).toEqual([START_MS + 30_000]);
    },
  );

  test("is taken over after a relaunch, and ends with the workout", async () => {
    await (await launch("ios")).show(readoutNow(begin()));
    const relaunched = await launch("ios");
    await relaunched.show(readoutNow(begin(), 2000));
    expect(phone.activities.map(({ url }) => url)).toEqual(["routereceipt://record"]);
    expect(textsIn(banner())).toContain("2.00 km");
    await relaunched.show(null);
    expect(phone.activities).toEqual([]);
  });

  test("is redrawn at most every five seconds while nothing but the figures change", async () => {
    const lockScreen = await launch("ios");
    const shown = new Set();
    for (; phone.uptimeMs <= 10_000; phone.uptimeMs += 1000) {
      await lockScreen.show(readoutNow(begin(), phone.uptimeMs));
      shown.add(phone.activities[0].props.figures[0].text);
    }
    expect([...shown]).toEqual(["0.00 km", "5.00 km", "10.00 km"]);
  });

  test("being turned off fails nothing", async () => {
    phone.allowsActivities = false;
    const warn = vi.spyOn(console, "warn").mockImplementation(() => {});
    await expect((await launch("ios")).show(readoutNow(begin()))).resolves.toBeUndefined();
    expect(warn).toHaveBeenCalledOnce();
    warn.mockRestore();
  });
});

test("Android's notification shows the figures and the active time, and goes with the workout", async () => {
  const lockScreen = await launch("android");
  phone.uptimeMs = 90_000;
  const now = vi.spyOn(Date, "now").mockReturnValue(START_MS + phone.uptimeMs);
  await lockScreen.show(readoutNow(advance(begin(), "pause", START_MS + 65_000)));
  now.mockRestore();
  expect(phone.notification).toMatchObject({
    title: "Run",
    text: "1.23 km · –",
    link: "routereceipt://record",
    isPaused: true,
    activeMs: 65_000,
  });
  await lockScreen.show(null);
  expect(phone.notification).toBeNull();
});
