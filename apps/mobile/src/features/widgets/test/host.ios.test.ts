import { PNG } from "pngjs";
import { beforeEach, expect, test, vi } from "vitest";

import { disk, File } from "@/test/fake-file-system";
import { SCENES } from "@/test/widgets/scenes";

import { host } from "../host.ios";

const widgets = vi.hoisted(() => ({}));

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
vi.mock("expo-file-system", () => import("@/test/fake-file-system"));

const writtenFiles = () => new Set(disk.files.keys());
const namedFiles = async () =>
  new Set(JSON.stringify(await widgets.ThisWeek.getTimeline()).match(/file:[\w/-]+\.png/g));

beforeEach(() => void vi.clearAllMocks());

// The extension may read a picture at any moment, so only drafts are written in place.
const write = File.prototype.write;
vi.spyOn(File.prototype, "write").mockImplementation(function (bytes) {
  if (!this.name.endsWith(".draft")) throw new Error("Written in place");
  write.call(this, bytes);
});

test("the folder holds exactly the pictures that the timeline names, as ink on transparency", async () => {
  await host.publish(SCENES["7 workouts"]);
  await host.publish(SCENES["1 workout"]);
  expect(writtenFiles()).toEqual(await namedFiles());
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
  disk.refuses = (uri) => uri.endsWith(".draft");
  await host.publish(SCENES["3 workouts, streak 3, miles"]);
  expect(widgets.ThisWeek.updateTimeline).toHaveBeenCalledOnce();

  disk.refuses = () => false;
  await host.publish(SCENES["3 workouts, streak 3, miles"]);
  expect(widgets.ThisWeek.reload).toHaveBeenCalledOnce();
  expect(writtenFiles()).toEqual(await namedFiles());
});
