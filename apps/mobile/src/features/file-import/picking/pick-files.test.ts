import { leg } from "@route-receipt/workout/testing";
import { readWorkoutFiles } from "@route-receipt/workout-files";
import { bytesOf, gpxOf } from "@route-receipt/workout-files/testing";
import { getDocumentAsync } from "expo-document-picker";
import { zipSync } from "fflate";
import { expect, it, vi } from "vitest";

import { disk } from "@/test/fake-file-system";

import { pickFiles } from "./pick-files";

vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }));
vi.mock("expo-file-system", () => import("@/test/fake-file-system"));

it("reads the picker's copies on a phone, under the names that the user knows, then deletes them", async () => {
  const uri = "file:///cache/DocumentPicker/5f1c.zip";
  disk.files.set(uri, zipSync({ "run.gpx": bytesOf(gpxOf(leg())) }));
  vi.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: "runs.zip", lastModified: 0 }],
  });

  const { files, release } = (await pickFiles())!;
  const findings = [];
  for await (const finding of readWorkoutFiles(files)) findings.push(finding);
  release();

  expect(findings).toMatchObject([{ file: "runs.zip/run.gpx", workout: { type: "run" } }]);
  expect([disk.files.size, disk.openHandles]).toEqual([0, 0]);
});

it("gives nothing when the user backs out", async () => {
  vi.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFiles()).toBeNull();
});
