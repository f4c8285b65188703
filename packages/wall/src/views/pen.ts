import type { Pane } from "../layout/sheet";

export type Pen = { strokeWidth: number; opacity: number };

const PHONE_PICTURE_SIDE = 400;

/**
 * One route is a bold stroke and a decade is a fine, thin ink that builds up where streets repeat.
 * Both grow as the picture does, whether by its panel or by zoom.
 */
export function penFor({ panel: { cluster, picture }, zoom }: Pane): Pen {
  const crowd = cluster.routes.length;
  const growth = (Math.sqrt(picture.width * picture.height) * zoom) / PHONE_PICTURE_SIDE;
  const boldness = Math.max(0.55, Math.min(1.8, growth ** 0.25));
  return {
    strokeWidth: roundToHundredth(Math.max(0.55, 2.1 * crowd ** -0.2) * boldness),
    opacity: roundToHundredth(
      Math.min(1, Math.max(0.26, crowd ** -0.2) * Math.max(1, boldness ** 0.5)),
    ),
  };
}

function roundToHundredth(value: number): number {
  return Math.round(value * 100) / 100;
}
