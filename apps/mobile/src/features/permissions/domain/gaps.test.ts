import { expect, it } from "vitest";

import type { Access } from "./access";
import { bannerGap } from "./gaps";

const ALL: Access = {
  health: { read: "undisclosed", write: "granted" },
  healthLooksEmpty: false,
  location: { grant: "granted", precise: true, always: true },
  notifications: "granted",
};
const writeDenied = { read: "undisclosed", write: "denied" } as const;

it.each<[string, Partial<Access>, string | null, boolean]>([
  ["all is allowed", {}, null, false],
  [
    "there is no health store",
    { health: { read: "unavailable", write: "unavailable" } },
    null,
    false,
  ],
  ["only notifications are off", { notifications: "denied" }, null, false],
  [
    "health was never asked for",
    { health: { read: "unasked", write: "unasked" } },
    "healthUnasked",
    true,
  ],
  ["writing is denied", { health: writeDenied }, "healthWriteDenied", true],
  [
    "iOS was refused everything",
    { health: writeDenied, healthLooksEmpty: true },
    "healthDenied",
    true,
  ],
  ["nothing comes from other apps", { healthLooksEmpty: true }, "healthLooksEmpty", false],
  [
    "location is denied",
    { location: { ...ALL.location, grant: "denied" } },
    "locationDenied",
    false,
  ],
])("chooses the banner when %s", (_case, change, gap, isFirm) => {
  const access = { ...ALL, ...change };
  const shown = bannerGap(access, []);
  expect(shown).toBe(gap);
  expect(bannerGap(access, shown ? [shown] : [])).toBe(isFirm ? gap : null);
});
