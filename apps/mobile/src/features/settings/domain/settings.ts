import { MATERIAL_IDS, TEMPLATE_IDS } from "@route-receipt/receipt";
import { UNITS } from "@route-receipt/workout";
import { z } from "zod";

export const APPEARANCES = ["system", "light", "dark"] as const;
export const THEME_COLOURS = ["classic", "ember", "ocean", "forest", "berry"] as const;
export const ICON_IDS = ["paper", "night", "greenbar", "glow", "stencil"] as const;

export const settingsSchema = z.object({
  units: z.enum(UNITS),
  weekStart: z.literal([0, 1, 2, 3, 4, 5, 6]),
  soundOn: z.boolean(),
  appearance: z.enum(APPEARANCES),
  themeColour: z.enum(THEME_COLOURS),
  iconId: z.enum(ICON_IDS),
  hideZonesOnPhone: z.boolean(),
  templateId: z.enum(TEMPLATE_IDS),
  materialId: z.enum(MATERIAL_IDS),
  showSplits: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemeColour = Settings["themeColour"];
export type IconId = Settings["iconId"];
