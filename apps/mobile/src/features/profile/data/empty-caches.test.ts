import { expect, test, vi } from "vitest";

import { emptyCaches } from "./empty-caches";

const names = vi.hoisted(() => new Set(["DocumentPicker", "Snapshots", "outbox"]));
vi.mock("expo-file-system", () => {
  const entryOf = (name: string) => ({
    name,
    delete() {
      if (name === "Snapshots") throw new Error("Operation not permitted");
      names.delete(name);
    },
  });
  return { Paths: { cache: { list: () => [...names].map(entryOf) } } };
});

test("a folder that the system holds on to spares no other", () => {
  vi.spyOn(console, "warn").mockImplementation(() => {});
  emptyCaches();
  expect([...names]).toEqual(["Snapshots"]);
});
