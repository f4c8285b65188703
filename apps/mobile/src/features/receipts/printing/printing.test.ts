import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { impactAsync, selectionAsync } from "expo-haptics";
import { beforeEach, expect, test, vi } from "vitest";

import { fedLength, feedStops, MOST_STEPS } from "./feed";
import { startPrinterEffects } from "./printer-effects";

vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));
vi.mock("expo-audio", () => ({
  setAudioModeAsync: vi.fn(async () => {}),
  createAudioPlayer: vi.fn(() => ({ play: vi.fn(), release: vi.fn() })),
}));
vi.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: {},
  selectionAsync: vi.fn(async () => {}),
  impactAsync: vi.fn(async () => {}),
}));

beforeEach(() => {
  vi.clearAllMocks();
  vi.useFakeTimers();
});

test("paper feeds a line at a time, last line first, and rests between lines", () => {
  const stops = feedStops([50, 80, 200]);
  expect(stops).toEqual([0, 120, 150, 200]);
  expect([0, 0.7, 0.99, 3].map((step) => fedLength(stops, step))).toEqual([0, 120, 120, 200]);
});

test("a long receipt takes no more steps, and still comes out whole", () => {
  const stops = feedStops(Array.from({ length: 333 }, (_, line) => (line + 1) * 24));
  expect(stops).toHaveLength(MOST_STEPS + 1);
  expect(stops.at(-1)).toBe(333 * 24);
});

test("the sound obeys the silent switch, mixes with music, and is released", async () => {
  const effects = startPrinterEffects(true);
  await vi.runAllTimersAsync();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: "mixWithOthers",
  });

  effects.cut();
  effects.stop();
  await vi.runAllTimersAsync();
  const players = createAudioPlayer.mock.results.map(({ value }) => value);
  expect(
    players.map(({ play, release }) => [play.mock.calls.length, release.mock.calls.length]),
  ).toEqual([
    [1, 1],
    [1, 1],
  ]);
});

test("with the sound off there are ticks and a cut to feel, and nothing to hear", async () => {
  const effects = startPrinterEffects(false);
  effects.tick();
  effects.cut();
  await vi.runAllTimersAsync();
  expect(
    [selectionAsync, impactAsync, createAudioPlayer].map(({ mock }) => mock.calls.length),
  ).toEqual([1, 1, 0]);
});
