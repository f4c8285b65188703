import { beforeEach, expect, test, vi } from "vitest";

import { disk } from "@/test/fake-file-system";

import { handOver } from "./hand-over";

const { platform, shared } = vi.hoisted(() => ({ platform: { OS: "ios" }, shared: [] }));

vi.mock("react-native", () => ({ Platform: platform }));
vi.mock("expo-sharing", () => ({
  shareAsync: async (uri, kind) =>
    void shared.push({ uri, bytes: [...disk.files.get(uri)], ...kind }),
}));
vi.mock("expo-file-system", () => import("@/test/fake-file-system"));

beforeEach(() => void (shared.length = 0));

test("iOS shares the whole file with its type, and removes it afterwards", async () => {
  platform.OS = "ios";
  await handOver("receipt.png", [Uint8Array.of(1, 2), Uint8Array.of(3)]);
  expect(shared).toEqual([
    {
      uri: "file:///cache/outbox/receipt.png",
      bytes: [1, 2, 3],
      mimeType: "image/png",
      UTI: "public.png",
    },
  ]);
  expect(disk.files.size).toBe(0);
});

test("Android keeps the file for the receiving app, until the next share", async () => {
  platform.OS = "android";
  await handOver("first.gpx", [Uint8Array.of(1)]);
  await handOver("second.gpx", [Uint8Array.of(2)]);
  expect([...disk.files.keys()]).toEqual(["file:///cache/outbox/second.gpx"]);
});
