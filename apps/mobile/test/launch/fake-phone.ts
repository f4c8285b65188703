// What jest-expo does not fake: the app's own modules, and libraries whose answers the test needs.
/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use an import */
import { jest } from "@jest/globals";

jest.mock("expo", () => {
  const expo = jest.requireActual<typeof import("expo")>("expo");
  const addListener = () => ({ remove() {} });
  const modules = {
    RecorderControls: {
      addListener,
      uptimeMs: () => performance.now(),
      takePresses: () => [],
      takeOpenRequest: () => false,
      showNotification: (shown) => (require("./outside").outside.lockScreen = shown),
      hideNotification: () => (require("./outside").outside.lockScreen = null),
    },
    StoreBilling: {
      addListener,
      products: async () => [],
      purchases: async () => [],
      currentEntitlements: async () => [],
      finishTransactions: async () => {},
    },
    ExpoWidgets: require("./outside").expoWidgets,
    WorkoutWriter: require("../health/fake-healthkit").workoutWriter,
  };
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name: string) => modules[name] ?? expo.requireNativeModule(name),
  };
});

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: async () =>
    require("../fake-sqlite").fakeExpoSqlite(new (require("better-sqlite3"))(":memory:")),
}));
jest.mock("expo-localization", () => require("../fake-localization"));
jest.mock("@react-native-async-storage/async-storage", () => require("../fake-async-storage"));
jest.mock("react-native-health-connect", () => require("../health/fake-health-connect"));
jest.mock("@kingstinct/react-native-healthkit", () => ({
  ...require("../health/fake-healthkit"),
  configureBackgroundTypes: async () => true,
  subscribeToChanges: jest.fn(() => ({ remove() {} })),
}));

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-alternate-app-icons", () => ({}));
jest.mock("expo-location", () => ({
  ...jest.requireActual<object>("expo-location"),
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  reverseGeocodeAsync: async () => [{ city: "Lisboa" }],
  watchPositionAsync: async () => ({ remove() {} }),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => false,
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler() {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getPermissionsAsync: async () => ({ granted: true }),
  getLastNotificationResponse: () => null,
  setNotificationChannelAsync: async () => null,
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-audio", () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ play() {}, release() {} }),
}));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture() {} }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: () => ({ renderAsync: async () => ({ saveAsync: async () => ({ uri }) }) }),
    }),
  },
}));

require("react-native").NativeModules.AndroidWidget = require("./outside").androidWidget;
