import { expect, test } from "vitest";

import { bundledLibraries } from "./bundled-libraries";
import notices from "../apps/mobile/src/features/profile/licences/notices.json";

test("the Licences screen names every library (if not, run scripts/make-licences.ts)", () => {
  expect(notices.libraries.map(({ name }) => name)).toEqual(bundledLibraries());
});
