import { PNG } from "pngjs";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { expect, test, vi } from "vitest";

import { disk } from "@/test/fake-file-system";

import { photograph } from "./photograph";

const resize = vi.hoisted(() => vi.fn());

vi.mock("react-native-view-shot", () => ({
  captureRef: vi.fn(async () => "/tmp/shot.png"),
  releaseCapture: vi.fn(),
}));
vi.mock("expo-image-manipulator", () => ({
  SaveFormat: { PNG: "png" },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: (size) => (
        resize(uri, size),
        { renderAsync: async () => ({ saveAsync: async () => ({ uri: "scaled" }) }) }
      ),
    }),
  },
}));
vi.mock("expo-file-system", () => import("@/test/fake-file-system"));

test("a captured view is scaled to its exact size, loses its metadata, and leaves no file", async () => {
  const plain = PNG.sync.write(new PNG({ width: 3, height: 2 }));
  const exif = Buffer.from("\0\0\0\x06eXIfiPhone\0\0\0\0", "latin1");
  const afterHeader = 33;
  disk.files.set(
    "scaled",
    new Uint8Array(
      Buffer.concat([plain.subarray(0, afterHeader), exif, plain.subarray(afterHeader)]),
    ),
  );

  expect(await photograph({ current: null }, { width: 384, height: 256 })).toEqual(
    new Uint8Array(plain),
  );
  expect(captureRef).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ format: "png", useRenderInContext: true }),
  );
  expect(resize).toHaveBeenCalledWith("file:///tmp/shot.png", { width: 384, height: 256 });
  expect(releaseCapture).toHaveBeenCalledWith("/tmp/shot.png");
  expect(disk.files.size).toBe(0);
});
