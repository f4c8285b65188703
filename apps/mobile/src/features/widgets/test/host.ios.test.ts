import { PNG } from "pngjs";
import { beforeEach, expect, test, vi } from "vitest";

import { SCENES } from "@/test/widgets/scenes";

import { host } from "../host.ios";

const { disk, widgets } = vi.hoisted(() => ({
  disk: { files: new Map(), isFull: false },
  widgets: {},
}));

vi.mock("@shopify/react-native-skia", () =>
  import("@/test/headless-skia").then(({ loadHeadlessSkia }) => loadHeadlessSkia()),
);
vi.mock("../ios/layout", () => ({ SlipLayout: "compiled by Babel" }));
vi.mock("expo-widgets", () => ({
  widgetsDirectory: "file:///group/",
  createWidget(name) {
    let timeline = [];
    return (widgets[name] = {
      getTimeline: async () => timeline,
      updateTimeline: vi.fn((entries) => (timeline = entries)),
      reload: vi.fn(),
    });
  },
}));
vi.mock("expo-file-system", () => {
  class File {
    constructor(_folder, name) {
      this.name = name;
    }
    write(bytes) {
      if (!this.name.endsWith(".draft") || disk.isFull) throw new Error("Refused");
      disk.files.set(this.name, bytes);
    }
    rename(name) {
      disk.files.set(name, disk.files.get(this.name));
      this.delete();
    }
    delete = () => disk.files.delete(this.name);
  }
  class Directory {
    uri = "file:///group/pictures/";
    create() {}
    list = () => [...disk.files.keys()].map((name) => new File(this, name));
  }
  return { Directory, File };
});

const namedFiles = async () =>
  new Set(JSON.stringify(await widgets.ThisWeek.getTimeline()).match(/[\w-]+\.png/g));

beforeEach(() => void vi.clearAllMocks());

test("the folder holds exactly the pictures that the timeline names, as ink on transparency", async () => {
  await host.publish(SCENES["7 workouts"]);
  await host.publish(SCENES["1 workout"]);
  expect(new Set(disk.files.keys())).toEqual(await namedFiles());
  for (const bytes of disk.files.values()) {
    const alphas = new Set(
      PNG.sync.read(Buffer.from(bytes)).data.filter((_, index) => index % 4 === 3),
    );
    expect([alphas.has(0), alphas.has(255)]).toEqual([true, true]);
  }
});

test("an unchanged model causes no reload", async () => {
  await host.publish(SCENES["no routes"]);
  vi.clearAllMocks();
  await host.publish(SCENES["no routes"]);
  expect(
    Object.values(widgets).flatMap(({ updateTimeline, reload }) => [
      ...updateTimeline.mock.calls,
      ...reload.mock.calls,
    ]),
  ).toEqual([]);
});

test("on a full disk the figures still update, and the pictures follow later", async () => {
  vi.spyOn(console, "warn").mockImplementation(() => {});
  disk.isFull = true;
  await host.publish(SCENES["3 workouts, streak 3, miles"]);
  expect(widgets.ThisWeek.updateTimeline).toHaveBeenCalledOnce();

  disk.isFull = false;
  await host.publish(SCENES["3 workouts, streak 3, miles"]);
  expect(widgets.ThisWeek.reload).toHaveBeenCalledOnce();
  expect(new Set(disk.files.keys())).toEqual(await namedFiles());
});
