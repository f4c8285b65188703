import { PNG } from "pngjs";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { expect, test, vi } from "vitest";

import { photograph } from "./photograph";

const { disk, resize } = vi.hoisted(() => ({ disk: new Map(), resize: vi.fn() }));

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
vi.mock("expo-file-system", () => ({
  File: class {
    bytes = async () => disk.get("scaled");
    delete = () => disk.delete("scaled");
  },
}));

test("a captured view is scaled to its exact width, loses its metadata, and leaves no file", async () => {
  const plain = PNG.sync.write(new PNG({ width: 3, height: 2 }));
  const exif = Buffer.from("\0\0\0\x06eXIfiPhone\0\0\0\0", "latin1");
  const afterHeader = 33;
  disk.set(
    "scaled",
    new Uint8Array(
      Buffer.concat([plain.subarray(0, afterHeader), exif, plain.subarray(afterHeader)]),
    ),
  );

  expect(await photograph({ current: null }, 384)).toEqual(new Uint8Array(plain));
  expect(captureRef).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ format: "png", useRenderInContext: true }),
  );
  expect(resize).toHaveBeenCalledWith("file:///tmp/shot.png", { width: 384 });
  expect(releaseCapture).toHaveBeenCalledWith("/tmp/shot.png");
  expect(disk.size).toBe(0);
});
