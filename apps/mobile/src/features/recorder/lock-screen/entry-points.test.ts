import { beforeEach, expect, test, vi } from "vitest";

import { useEntryPoints } from "./use-entry-points.native";

const phone = vi.hoisted(() => ({
  platform: { OS: "ios" },
  opened: [],
  items: [],
  listeners: {},
  launchAction: undefined,
  isOpenRequested: false,
}));
const listen = vi.hoisted(() => (event: string, listener: unknown) => {
  phone.listeners[event] = listener;
  return { remove: () => delete phone.listeners[event] };
});

vi.mock("react", async (original) => ({ ...(await original()), useEffect: (effect) => effect() }));
vi.mock("react-native", () => ({
  Platform: phone.platform,
  Linking: { openURL: async (url) => phone.opened.push(url) },
}));
vi.mock("expo-quick-actions", () => ({
  get initial() {
    return phone.launchAction;
  },
  setItems: async (items) => (phone.items = items),
  addListener: (listener) => listen("action", listener),
}));
vi.mock("expo", () => ({
  requireNativeModule: () => ({
    addListener: listen,
    takeOpenRequest() {
      const wasRequested = phone.isOpenRequested;
      phone.isOpenRequested = false;
      return wasRequested;
    },
  }),
}));

const RECORDER = "routereceipt://record";

beforeEach(() => {
  Object.assign(phone, {
    opened: [],
    listeners: {},
    launchAction: undefined,
    isOpenRequested: false,
  });
  phone.platform.OS = "ios";
});

test.each(["ios", "android"])(
  "on %s the quick action opens the Recorder, from a cold start too",
  (OS) => {
    phone.platform.OS = OS;
    useEntryPoints();
    expect(phone.opened).toEqual([]);
    expect(phone.items.map(({ title }) => title)).toEqual(["Record a workout"]);

    phone.listeners.action(phone.items[0]);
    expect(phone.opened).toEqual([RECORDER]);

    phone.launchAction = phone.items[0];
    useEntryPoints();
    expect(phone.opened).toEqual([RECORDER, RECORDER]);
  },
);

test("Siri and Control Center open the Recorder, from a cold start too", () => {
  phone.isOpenRequested = true;
  useEntryPoints();
  expect(phone.opened).toEqual([RECORDER]);

  phone.isOpenRequested = true;
  phone.listeners.onOpenRequest();
  expect(phone.opened).toEqual([RECORDER, RECORDER]);
});
