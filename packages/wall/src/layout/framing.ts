import { type Bounds, metresPerWorldUnit, positionAt } from "@route-receipt/workout";

import { type Camera, fitCamera, type Size, wrapShift } from "../camera";
import type { WallRoute } from "../routes";

/** A walk round the garden is not blown up beyond this span. */
const MIN_SPAN_M = 300;
/** No route is cropped to get closer than this, or a running track would crowd out its city. */
const NEIGHBOURHOOD_M = 3000;
/** Cropping a tenth of the routes must double the scale, and cropping half must gain 64 times. */
const COVERAGE_WEIGHT = 6;
/** A frame that crops nothing is worth this much scale. */
const WHOLE_BONUS = 1.35;
const PADDING_SHARE = 0.07;

export function quantile(values: readonly number[], share: number): number {
  return Float64Array.from(values).sort()[Math.round(share * (values.length - 1))];
}

/**
 * Frames where the routes really are. It takes them in from the middle outwards, and stops where
 * one more would cost more scale than it is worth. There must be a route.
 */
export function frameRoutes(routes: readonly WallRoute[], size: Size): Camera {
  const boxes = sideBySide(routes.map(({ outline }) => outline.bounds));
  const middleX = quantile(
    boxes.map(({ minX, maxX }) => (minX + maxX) / 2),
    0.5,
  );
  const middleY = quantile(
    boxes.map(({ minY, maxY }) => (minY + maxY) / 2),
    0.5,
  );
  const outwards = boxes
    .map((box) => ({
      box,
      reach: Math.max(
        (middleX - box.minX) / size.width,
        (box.maxX - middleX) / size.width,
        (middleY - box.minY) / size.height,
        (box.maxY - middleY) / size.height,
      ),
    }))
    .sort((a, b) => a.reach - b.reach);

  const shortSide = Math.min(size.width, size.height);
  const scaleToSpan = (metres: number): number =>
    (shortSide * metresPerWorldUnit(positionAt(middleX, middleY).lat)) / metres;
  const closestCrop = scaleToSpan(NEIGHBOURHOOD_M);

  let { minX, minY, maxX, maxY } = outwards[0].box;
  let best = outwards[0].box;
  let bestWorth = 0;
  outwards.forEach(({ box }, index) => {
    if (box.minX < minX) minX = box.minX;
    if (box.minY < minY) minY = box.minY;
    if (box.maxX > maxX) maxX = box.maxX;
    if (box.maxY > maxY) maxY = box.maxY;
    const share = (index + 1) / boxes.length;
    const scale = Math.min(closestCrop, size.width / (maxX - minX), size.height / (maxY - minY));
    const worth = scale * (share === 1 ? WHOLE_BONUS : share ** COVERAGE_WEIGHT);
    if (worth > bestWorth) {
      best = { minX, minY, maxX, maxY };
      bestWorth = worth;
    }
  });

  const camera = fitCamera(best, size, shortSide * PADDING_SHARE);
  return { ...camera, scale: Math.min(camera.scale, scaleToSpan(MIN_SPAN_M)) };
}

/** Brings boxes from both sides of the date line to the side of the first. */
function sideBySide(boxes: readonly Bounds[]): Bounds[] {
  return boxes.map((box) => {
    const shift = wrapShift(box.minX, boxes[0].minX);
    return shift === 0 ? box : { ...box, minX: box.minX + shift, maxX: box.maxX + shift };
  });
}
