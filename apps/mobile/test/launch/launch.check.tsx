// One life of the app on a phone: the tests run in order, each from where the last one left off.
import "@/index";

import { afterAll, afterEach, expect, jest, test } from "@jest/globals";
import { subscribeToChanges } from "@kingstinct/react-native-healthkit";
import { leg } from "@route-receipt/workout/testing";
import { configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native/pure";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { startLocationUpdatesAsync } from "expo-location";
import { scheduleNotificationAsync } from "expo-notifications";
import { shareAsync } from "expo-sharing";
import { PNG } from "pngjs";
import { AppState, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import { App } from "@/app/app";

import { outside } from "./outside";
import { putEntry } from "../health/phone";

configure({ asyncUtilTimeout: 60_000 });
// The app changes by itself between the test's steps, as it does on a phone.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const complaints = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
afterEach(() => {
  expect(complaints.flatMap((spy) => spy.mock.calls.splice(0)).map(String)).toEqual([]);
});

afterAll(() => screen.unmount());

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
const openTab = (name: string) => fireEvent.press(screen.getByText(name));
const layOut = (view) =>
  fireEvent(view, "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } } });

function putRun(id: string, startMs: number) {
  const points = leg({ startMs, metres: 2000 });
  const endMs = points.at(-1).timeMs;
  putEntry({ id, type: "run", startMs, endMs, pauses: [], distanceM: 2000, points });
}

/** Resolves to what the share sheet is given next. */
const nextShared = () =>
  new Promise<Uint8Array>((resolve) =>
    jest
      .mocked(shareAsync)
      .mockImplementationOnce(async (uri) => resolve(new File(uri).bytesSync())),
  );

test("with no screen, it draws the widgets", async () => {
  await waitFor(() => expect([...outside.widgets.keys()]).toEqual(["ThisWeek", "Streak"]));
});

test("after onboarding, it prints the newest workout in the health store", async () => {
  putRun("first", Date.now() - 3_600_000);
  await render(<App />);
  await press("Skip");
  await fireEvent.press(await screen.findByText("Tap to skip"));
  expect(await screen.findByRole("img", { name: /ROUTE RECEIPT[^]*2\.00/i })).toBeTruthy();
});

test("Share captures the receipt and hands its file to the share sheet", async () => {
  const shot = new File(Paths.cache, "shot.png");
  shot.write(new Uint8Array(PNG.sync.write(new PNG({ width: 3, height: 2 }))));
  const png = shot.bytesSync();
  jest.mocked(captureRef).mockResolvedValueOnce(shot.uri);
  const shared = nextShared();

  await press("Share");
  await layOut(await screen.findByTestId("capture-stage", { includeHiddenElements: true }));
  expect([...(await shared)]).toEqual([...png]);
  expect(shot.exists).toBe(false);
  await press("Back");
});

test("Summaries prints the week", async () => {
  await openTab("Summaries");
  expect(await screen.findByRole("img", { name: /week/i })).toBeTruthy();
});

test("the wall paints its route", async () => {
  await openTab("Wall");
  await screen.findByText("1 route · 2.0 km");
  await waitFor(async () => {
    for (const view of screen.container.queryAll(({ props }) => props.onLayout)) await layOut(view);
    expect(screen.getByRole("img", { name: /^Line view/, busy: false })).toBeTruthy();
  });
});

test("a backup made in Profile is read back by the import", async () => {
  await openTab("Profile");
  const shared = nextShared();
  await press(/Back up/);
  const backup = new File(Paths.cache, "picked");
  backup.write(await shared);
  const assets = [{ uri: backup.uri, name: "backup" }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ assets });

  await press(/Import files/);
  await press("Choose files");
  expect(await screen.findByText("Already here")).toBeTruthy();
  await press("Back");
});

if (Platform.OS === "ios")
  test("a workout delivered in the background is announced", async () => {
    AppState.currentState = "background";
    putRun("second", Date.now() - 1_800_000);
    jest.mocked(subscribeToChanges).mock.lastCall[1]();
    await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1));
    AppState.currentState = "active";
  });

test("a recording starts the GPS and shows on the lock screen", async () => {
  await openTab("Home");
  await press("Record");
  await press("Start");
  await press("Pause");
  await waitFor(() => expect(outside.lockScreen).toMatchObject({ isPaused: true }));
  expect(startLocationUpdatesAsync).toHaveBeenCalled();
});
