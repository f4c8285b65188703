// Stands in for react-native-android-widget's Java side, so that its real JavaScript runs in Node.
// Import it before anything that imports the library.
import { createRequire } from "node:module";

import type { Size } from "@route-receipt/wall";

type AndroidNode = { type: string; props: Record<string, unknown>; children: AndroidNode[] };
type Drawn = Record<"light" | "dark", AndroidNode>;
type Task = (event: object) => Promise<void>;

const DENSITY = 3;

export const launcher = {
  placed: [] as (Size & { widgetName: string })[],
  /** Every drawing that the launcher was sent, in order. */
  drawn: [] as (Drawn & { widgetName: string })[],
  pinned: [] as string[],
  /** Wakes the app as the system does, with an action such as WIDGET_UPDATE. */
  wake: (widgetAction: string, widgetName: string, size: Size): Promise<void> =>
    task({ widgetAction, ...infoOf({ widgetName, ...size }, 0) }),
};

let task: Task = () => Promise.reject(new Error("No task is registered."));

const infoOf = (widget: (typeof launcher.placed)[number], widgetId: number) => ({
  ...widget,
  widgetId,
  screenInfo: { density: DENSITY },
});

const reactNative = {
  Platform: { OS: "android" },
  StyleSheet: { create: (styles: object) => styles },
  AppRegistry: { registerHeadlessTask: (_key: string, provide: () => Task) => (task = provide()) },
  NativeModules: {
    AndroidWidget: {
      getWidgetInfo: async (name: string) =>
        launcher.placed.map(infoOf).filter(({ widgetName }) => widgetName === name),
      drawWidgetById: (drawn: Drawn, widgetName: string) =>
        launcher.drawn.push({ ...drawn, widgetName }),
      requestPinWidget: async (name: string) => launcher.pinned.push(name) > 0,
    },
  },
};

const require = createRequire(import.meta.url);
require.cache[require.resolve("react-native")] = {
  exports: reactNative,
  loaded: true,
} as NodeJS.Module;
