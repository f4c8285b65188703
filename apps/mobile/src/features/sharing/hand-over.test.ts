import { beforeEach, expect, test, vi } from "vitest";

import { handOver } from "./hand-over";

const { files, platform, shared } = vi.hoisted(() => ({
  files: new Map(),
  platform: { OS: "ios" },
  shared: [],
}));

vi.mock("react-native", () => ({ Platform: platform }));
vi.mock("expo-sharing", () => ({
  shareAsync: async (uri, kind) => void shared.push({ uri, bytes: files.get(uri), ...kind }),
}));
vi.mock("expo-file-system", () => {
  class Entry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    get exists() {
      return files.size > 0;
    }
    delete = () => files.clear();
    create = () => files.set(this.uri, []);
    open = () => ({ writeBytes: (bytes) => files.get(this.uri).push(...bytes), close() {} });
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: "file:///cache" } } };
});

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
  expect(files.size).toBe(0);
});

test("Android keeps the file for the receiving app, until the next share", async () => {
  platform.OS = "android";
  await handOver("first.gpx", [Uint8Array.of(1)]);
  await handOver("second.gpx", [Uint8Array.of(2)]);
  expect([...files.keys()]).toEqual(["file:///cache/outbox/second.gpx"]);
});
