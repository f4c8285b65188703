import { setAlternateAppIcon } from "expo-alternate-app-icons";
import { expect, test, vi } from "vitest";

import config from "@/app.json";
import { ICON_IDS } from "@/src/features/settings/domain/settings";

import { wearIcon } from "./wear-icon";

vi.mock("expo-alternate-app-icons", () => ({
  getAppIconName: () => null,
  setAlternateAppIcon: vi.fn(),
}));

test("each icon is one that the build declares, and the one already worn is not set again", async () => {
  for (const id of ICON_IDS) await wearIcon(id);
  const asked = vi.mocked(setAlternateAppIcon).mock.calls.map(([name]) => ({ name }));
  const declared = config.expo.plugins.find(([name]) => name === "expo-alternate-app-icons");
  expect(declared?.[1]).toMatchObject(asked);
});
