import type { Size } from "@route-receipt/wall";

/** The names and families that app.json declares. */
export const WIDGETS = {
  ThisWeek: ["systemSmall", "systemMedium", "systemLarge"],
  Streak: ["systemSmall", "accessoryCircular", "accessoryRectangular", "accessoryInline"],
} as const;

export type WidgetName = keyof typeof WIDGETS;
export type FamilyOf<Name extends WidgetName> = (typeof WIDGETS)[Name][number];
export type Family = FamilyOf<WidgetName>;

export const WIDGET_NAMES = Object.keys(WIDGETS) as WidgetName[];

const size = (width: number, height: number): Size => ({ width, height });

/**
 * iOS does not tell a layout its size, so every slip fits the least (a 320-point screen) and its
 * pictures take up whatever a larger phone adds.
 */
export const FAMILY_SIZES: Record<Family, Record<"least" | "usual" | "most", Size>> = {
  systemSmall: { least: size(141, 141), usual: size(158, 158), most: size(170, 170) },
  systemMedium: { least: size(292, 141), usual: size(338, 158), most: size(364, 170) },
  systemLarge: { least: size(292, 311), usual: size(338, 354), most: size(364, 382) },
  accessoryCircular: { least: size(68, 68), usual: size(72, 72), most: size(76, 76) },
  accessoryRectangular: { least: size(153, 68), usual: size(160, 72), most: size(172, 76) },
  accessoryInline: { least: size(225, 26), usual: size(234, 26), most: size(257, 26) },
};
