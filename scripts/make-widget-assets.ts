// Writes apps/mobile/assets/widgets: the font for iOS, and the pictures for Android's widget picker.
import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { FAMILY_SIZES } from "@/src/features/widgets/slips/families";
import { SCENES } from "@/test/widgets/scenes";

import { cutFont, fontFileOf, WEIGHTS, WIDGET_ASSETS } from "./widgets/font";
import { androidTile, toPng } from "./widgets/pictures";

const PREVIEWS = [
  { file: "this-week.png", name: "ThisWeek", size: FAMILY_SIZES.systemMedium.most },
  { file: "streak.png", name: "Streak", size: FAMILY_SIZES.systemSmall.most },
] as const;

for (const weight of WEIGHTS) await writeFile(fontFileOf(weight), cutFont(weight));
for (const { file, name, size } of PREVIEWS) {
  const tile = await androidTile(SCENES["7 workouts"], name, size, "light");
  await writeFile(join(WIDGET_ASSETS, file), toPng(tile, 2));
}
