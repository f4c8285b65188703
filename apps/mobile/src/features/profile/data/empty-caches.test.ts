import { expect, test, vi } from "vitest";

import { disk } from "@/test/fake-file-system";

import { emptyCaches } from "./empty-caches";

vi.mock("expo-file-system", () => import("@/test/fake-file-system"));

test("a folder that the system holds on to spares no other", () => {
  vi.spyOn(console, "warn").mockImplementation(() => {});
  for (const folder of ["DocumentPicker", "Snapshots", "outbox"])
    disk.files.set(`file:///cache/${folder}/file`, new Uint8Array());
  disk.refuses = (uri) => uri.includes("Snapshots");
  emptyCaches();
  expect([...disk.files.keys()]).toEqual(["file:///cache/Snapshots/file"]);
});
