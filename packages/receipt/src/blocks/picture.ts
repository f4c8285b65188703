import { METRES_PER_UNIT } from "@route-receipt/workout";

import { dial } from "./dial";
import { periodPicture } from "./period-pictures";
import { distanceMarks, routeHeight, routeIn, routeKey } from "./route";
import type { Facts } from "../facts/facts";
import type { Roll } from "../printer/roll";

const DIAL_HEIGHT = 270;

type Style = { tallest?: number; marksDistance?: boolean };

/** Whatever there is to draw: a period's routes, a workout's route, or else its dial. */
export function picture(
  roll: Roll,
  facts: Facts,
  { tallest = 260, marksDistance }: Style = {},
): void {
  roll.feed(12);
  if (facts.kind === "period") periodPicture(roll, facts);
  else if (facts.outline) {
    const box = roll.take(routeHeight(facts.outline, roll.width, tallest));
    const route = routeIn(roll, facts.outline, box, 4, facts.words);
    if (marksDistance && !facts.outline.masked)
      distanceMarks(roll, route, (facts.distanceM ?? 0) / METRES_PER_UNIT[facts.units]);
    routeKey(roll, route.ends, facts.words);
  } else dial(roll, facts, roll.take(Math.min(tallest, DIAL_HEIGHT)));
  roll.feed(8);
}
