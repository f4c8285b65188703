import { beforeEach, expect, it, vi } from "vitest";

import { deviceGeocoder } from "./device-geocoder";

const { Platform, location } = vi.hoisted(() => ({
  Platform: { OS: "ios" },
  location: { getForegroundPermissionsAsync: vi.fn(), reverseGeocodeAsync: vi.fn() },
}));
vi.mock("react-native", () => ({ Platform }));
vi.mock("expo-location", () => location);

const MITTE = { lat: 52.52, lon: 13.4 };

beforeEach(() => {
  Platform.OS = "ios";
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  location.reverseGeocodeAsync.mockReset().mockResolvedValue([{ city: "Berlino", region: "BE" }]);
});

it("takes the platform's answer, which on iOS needs no permission", async () => {
  expect(await deviceGeocoder(MITTE)).toEqual({ name: "Berlino", region: "BE" });
  expect(location.reverseGeocodeAsync).toHaveBeenCalledWith({ latitude: 52.52, longitude: 13.4 });
});

it("fails when the platform does, so that the city is asked for again", async () => {
  location.reverseGeocodeAsync.mockRejectedValue(new Error("Network error"));
  await expect(deviceGeocoder(MITTE)).rejects.toThrow("Network error");
});

it("uses the bundled list where the platform knows no city", async () => {
  location.reverseGeocodeAsync.mockResolvedValue([{ city: null, region: "BE" }]);
  expect((await deviceGeocoder(MITTE))?.name).toBe("Berlin");
});

it("uses the bundled list on Android until location is allowed", async () => {
  Platform.OS = "android";
  expect((await deviceGeocoder(MITTE))?.name).toBe("Berlin");
  expect(location.reverseGeocodeAsync).not.toHaveBeenCalled();

  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expect((await deviceGeocoder(MITTE))?.name).toBe("Berlino");
});

it("uses the bundled list on a phone that has no geocoder", async () => {
  location.reverseGeocodeAsync.mockRejectedValue({ code: "ERR_NO_GEOCODE" });
  expect((await deviceGeocoder(MITTE))?.name).toBe("Berlin");
});
