import { WALL_PALETTES } from "@route-receipt/wall";
import type { WorkoutType } from "@route-receipt/workout";

import type { ThemeColour } from "@/src/features/settings/domain/settings";

export type Scheme = "light" | "dark";

const SURFACES = {
  light: {
    page: "#FFFFFF",
    chrome: "#FFFFFF",
    card: "#F5F5F5",
    raised: "#E9E9EC",
    desk: "#C3C4CC",
    border: "#E4E4E7",
    text: "#171717",
    muted: "#525252",
    live: "#047857",
    "on-live": "#FFFFFF",
    error: "#C81E1E",
    scrim: "#17171766",
  },
  dark: {
    page: "#2B2D3A",
    chrome: "#21222C",
    card: "#343746",
    raised: "#44475A",
    desk: "#1B1C24",
    border: "#44475A",
    text: "#F8F8F2",
    muted: "#BFBFC9",
    live: "#34D399",
    "on-live": "#10231C",
    error: "#FF8A8A",
    scrim: "#000000A6",
  },
} as const;

export const ACCENTS: Record<ThemeColour, Record<Scheme, string>> = {
  classic: { light: "#171717", dark: "#BD93F9" },
  ember: { light: "#B93C0B", dark: "#FFB86C" },
  ocean: { light: "#0B63B8", dark: "#8BE9FD" },
  forest: { light: "#166534", dark: "#86EFAC" },
  berry: { light: "#B0175C", dark: "#FF9BD5" },
};

const ON_ACCENT = { light: "#FFFFFF", dark: "#282A36" } as const;

export type ColourToken = keyof (typeof SURFACES)[Scheme] | "accent" | "on-accent";
export type Theme = {
  scheme: Scheme;
  colours: Record<ColourToken, string>;
  typeColours: Record<WorkoutType, string>;
};

export function themeOf(scheme: Scheme, themeColour: ThemeColour): Theme {
  const colours = {
    ...SURFACES[scheme],
    accent: ACCENTS[themeColour][scheme],
    "on-accent": ON_ACCENT[scheme],
  };
  return { scheme, colours, typeColours: WALL_PALETTES[scheme].types };
}
