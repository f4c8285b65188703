import {
  heightFigure,
  METRES_PER_UNIT,
  metresPerWorldUnit,
  type Outline,
  outlineSegments,
  positionAt,
  printFigure,
} from "@route-receipt/workout";

import { pictogram } from "./pictograms";
import { insetBox, routeHeight, routeIn, routeKey } from "./route";
import { headedRule } from "./rules";
import type { Locale } from "../facts/facts";
import type { Roll } from "../printer/roll";
import { DITHER_DOTS, framePath, polylinePath, rectPath } from "../printer/shapes";
import { FONTS } from "../type/fonts";
import { filledIn } from "../wording";

const GRID_PITCH = 44;
const LONGEST_SCALE_BAR = 130;
const SCALE_LENGTHS = [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02, 0.01];

/** The route on a gridded sheet with a north arrow. A masked route gets no scale. */
export function surveyMap(roll: Roll, outline: Outline, { words, units }: Locale): void {
  const sheet = roll.take(Math.max(200, routeHeight(outline, roll.width - 72, 340) + 72));
  roll.fill(framePath(sheet, 2));
  const left = sheet.x + ((sheet.width % GRID_PITCH) >> 1);
  const crosses = `m${GRID_PITCH} 0h2v2h-2z`.repeat(Math.floor(sheet.width / GRID_PITCH) - 1);
  for (let y = GRID_PITCH + 8; y < sheet.height - 36; y += GRID_PITCH)
    roll.fill(`M${left} ${sheet.y + y}${crosses}`);

  const { dotsPerWorldUnit, ends } = routeIn(roll, outline, insetBox(sheet, 36), 4, words);
  pictogram(roll, "north", roll.right - 21, sheet.y + 42, 26);
  roll.write(words.pictures.north, roll.right - 21, sheet.y + 10, FONTS.label, "centre");

  const { lat } = positionAt(0, (outline.bounds.minY + outline.bounds.maxY) / 2);
  const dotsPerUnit = (dotsPerWorldUnit / metresPerWorldUnit(lat)) * METRES_PER_UNIT[units];
  const length = SCALE_LENGTHS.find((it) => it * dotsPerUnit <= LONGEST_SCALE_BAR);
  if (length && !outline.masked) {
    const bar = {
      x: sheet.x + 12,
      y: roll.y - 21,
      width: Math.round(length * dotsPerUnit),
      height: 8,
    };
    roll.fill(framePath(bar, 2) + rectPath(bar.x, bar.y, bar.width >> 1, bar.height));
    roll.write(`${length} ${units}`, bar.x + bar.width + 8, bar.y - 3, FONTS.label);
  }
  routeKey(roll, ends, words);
}

type Station = { along: number; heightM: number };

function stationsOf(outline: Outline): Station[] {
  const { xy, altM } = outline;
  const stations: Station[] = [];
  let along = 0;
  for (const { from, to } of outlineSegments(outline)) {
    for (let i = from; i < to; i++) {
      if (i > from) along += Math.hypot(xy[2 * i] - xy[2 * i - 2], xy[2 * i + 1] - xy[2 * i - 1]);
      if (!Number.isNaN(altM[i])) stations.push({ along, heightM: altM[i] });
    }
  }
  return stations;
}

const PROFILE_HEIGHT = 110;
/** The least range that fills the chart, so that a flat route does not look like the Alps. */
const LEAST_RELIEF_M = 60;

/** Prints nothing where the heights are unknown or constant. */
export function elevationProfile(roll: Roll, outline: Outline, { words, units }: Locale): void {
  const stations = stationsOf(outline);
  const lowM = stations.reduce((low, { heightM }) => Math.min(low, heightM), Infinity);
  const highM = stations.reduce((high, { heightM }) => Math.max(high, heightM), -Infinity);
  if (!(highM > lowM)) return;

  headedRule(roll, words.permit.profile);
  const reliefM = highM - lowM;
  const rise = Math.round(PROFILE_HEIGHT * Math.min(1, reliefM / LEAST_RELIEF_M));
  const { x, y, width, height } = roll.take(rise + 24);
  const base = y + height - 4;
  const first = stations[0].along;
  const span = stations[stations.length - 1].along - first;
  const skyline: number[] = [];
  for (let column = 0, next = 1; column * DITHER_DOTS < width - 1; column++) {
    const along = first + (span * column * DITHER_DOTS) / (width - DITHER_DOTS);
    while (next < stations.length - 1 && stations[next].along < along) next++;
    const [before, after] = [stations[next - 1], stations[next]];
    const share = (along - before.along) / (after.along - before.along || 1);
    const heightM = before.heightM + share * (after.heightM - before.heightM);
    const dots = 14 + Math.round((rise * (heightM - lowM)) / reliefM);
    const [columnX, indent] = [x + column * DITHER_DOTS + 1, (column % 2) * DITHER_DOTS];
    roll.impression.dither += `M${columnX} ${base - indent}v${indent - dots}`;
    if (column % 2 === 0) skyline.push(columnX, base - dots);
  }
  roll.trace(polylinePath(skyline), 2);
  const labelled = (phrase: string, heightM: number): string =>
    filledIn(phrase, { height: printFigure(heightFigure(Math.round(heightM) + 0, units)) });
  roll.pair(labelled(words.permit.low, lowM), labelled(words.permit.high, highM), {
    font: FONTS.label,
  });
}
