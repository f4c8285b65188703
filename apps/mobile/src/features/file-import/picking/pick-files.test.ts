import { leg } from "@route-receipt/workout/testing";
import { readWorkoutFiles } from "@route-receipt/workout-files";
import { bytesOf, gpxOf } from "@route-receipt/workout-files/testing";
import { getDocumentAsync } from "expo-document-picker";
import { zipSync } from "fflate";
import { expect, it, vi } from "vitest";

import { pickFiles } from "./pick-files";

const phone = vi.hoisted(() => ({ cache: new Map<string, Uint8Array>(), openHandles: 0 }));

vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }));
vi.mock("expo-file-system", () => ({
  FileMode: { ReadOnly: "r" },
  File: class {
    constructor(readonly uri: string) {}
    get exists() {
      return phone.cache.has(this.uri);
    }
    get size() {
      return phone.cache.get(this.uri)?.length ?? 0;
    }
    delete() {
      phone.cache.delete(this.uri);
    }
    open() {
      const bytes = phone.cache.get(this.uri)!;
      phone.openHandles++;
      return {
        offset: 0,
        readBytes(length: number) {
          return bytes.slice(this.offset, (this.offset += length));
        },
        close: () => phone.openHandles--,
      };
    }
  },
}));

it("reads the picker's copies on a phone, under the names that the user knows, then deletes them", async () => {
  const uri = "file:///cache/DocumentPicker/5f1c.zip";
  phone.cache.set(uri, zipSync({ "run.gpx": bytesOf(gpxOf(leg())) }));
  vi.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: "runs.zip", lastModified: 0 }],
  });

  const { files, release } = (await pickFiles())!;
  const findings = [];
  for await (const finding of readWorkoutFiles(files)) findings.push(finding);
  release();

  expect(findings).toMatchObject([{ file: "runs.zip/run.gpx", workout: { type: "run" } }]);
  expect([phone.cache.size, phone.openHandles]).toEqual([0, 0]);
});

it("gives nothing when the user backs out", async () => {
  vi.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFiles()).toBeNull();
});
