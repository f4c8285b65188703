import { getForegroundPermissionsAsync } from "expo-location";
import { expect, it, vi } from "vitest";

import { locationStanding } from "./domain/gaps";
import { readLocationAccess } from "./location";

vi.mock("expo-location", () => ({ getForegroundPermissionsAsync: vi.fn() }));
vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));

it.each([
  [{ ios: { scope: "always", accuracy: "reduced" } }, "locationApproximate"],
  [{ android: { accuracy: "coarse" } }, "locationApproximate"],
  [{ ios: { scope: "always", accuracy: "full" } }, "allowed"],
  [{ android: { accuracy: "fine" } }, "allowed"],
])("reads %j as %s", async (details, standing) => {
  vi.mocked(getForegroundPermissionsAsync).mockResolvedValue({ granted: true, ...details });
  expect(locationStanding(await readLocationAccess())).toBe(standing);
});
