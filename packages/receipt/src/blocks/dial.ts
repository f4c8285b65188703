import { pictogram } from "./pictograms";
import type { Facts } from "../facts/facts";
import type { Roll } from "../printer/roll";
import { type Box, discPath } from "../printer/shapes";
import { FONTS } from "../type/fonts";
import { filledIn } from "../wording";

const DIAL_DOTS = 60;
const MINUTES_PER_DOT = [1, 2, 5, 10, 15, 30, 60];
const CAPTION_HEIGHT = 28;

/** Where there is no route: a stopwatch of dots, filled for the time spent, around the type's sign. */
export function dial(roll: Roll, { activeSeconds, emblem, words }: Facts, box: Box): void {
  const spent = activeSeconds / 60;
  const minutes =
    MINUTES_PER_DOT.find((step) => spent <= step * DIAL_DOTS) ??
    60 * Math.ceil(spent / 60 / DIAL_DOTS);
  const reach = Math.min(box.width, box.height - CAPTION_HEIGHT) / 2 - 8;
  const x = box.x + (box.width >> 1);
  const y = box.y + ((box.height - CAPTION_HEIGHT) >> 1);
  const radius = Math.max(3, Math.floor(reach / 23));
  for (let dot = 0; dot < DIAL_DOTS; dot++) {
    const angle = (2 * Math.PI * dot) / DIAL_DOTS;
    const dotX = Math.round(x + reach * Math.sin(angle));
    const dotY = Math.round(y - reach * Math.cos(angle));
    roll.fill(
      discPath(dotX, dotY, dot < Math.round(spent / minutes) ? radius : radius > 3 ? 2 : 1),
      "heavy",
    );
  }
  pictogram(roll, emblem, x, y, reach * 1.1);
  const caption = filledIn(words.pictures.dial, { minutes });
  roll.write(caption, x, y + Math.round(reach) + 18, FONTS.label, "centre");
}
