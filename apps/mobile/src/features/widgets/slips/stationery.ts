import { INK_COLOUR, PAPER_COLOUR } from "@route-receipt/receipt";

import { ACCENTS, type Scheme } from "@/src/components/theme/tokens";
import type { ThemeColour } from "@/src/features/settings/domain/settings";

import type { Tone } from "./piece";

/** The measures that every renderer shares, in points unless they are shares. */
export const MEASURES = {
  margin: 14,
  /** Between the last line and the teeth. */
  foot: 7,
  tearHeight: 8,
  /** Wider than any widget, and cut to fit, so that teeth are one size on all of them. */
  tearWidth: 400,
  /** The strip of ground under the teeth. */
  groundHeight: 7,
  ruleHeight: 1,
  dash: 3,
  /** The height of a capital, as a share of a text's size. */
  capShare: 19 / 24,
  /** The size that the font file is set in, as a share of a text's size. */
  emShare: 20 / 24,
  stampWeight: 1.5,
  ringWeight: 3,
  /** A missed day's dot, as a share of a stamp. */
  missedShare: 0.3,
} as const;

export const FONT_NAMES = { regular: "RouteReceiptTill", bold: "RouteReceiptTillBold" } as const;

export type Palette = Record<Tone | "band" | "paper" | "ground", string> & { paperOpacity: number };

/** `tinted` is for wherever the system keeps only brightness or opacity: tints and lock screens. */
export type Mode = Scheme | "tinted";

/** The exact inverse of the ink, so that one route picture serves both schemes. */
const CARBON_INK = "#E2E3DD";
const CARBON_PAPER = "#232228";

export function palettesOf(themeColour: ThemeColour): Record<Mode, Palette> {
  return {
    light: {
      ink: INK_COLOUR,
      faint: "#636167",
      band: INK_COLOUR,
      onBand: PAPER_COLOUR,
      paper: PAPER_COLOUR,
      paperOpacity: 1,
      ground: ACCENTS[themeColour].light,
    },
    dark: {
      ink: CARBON_INK,
      faint: "#A2A1A4",
      band: CARBON_INK,
      onBand: CARBON_PAPER,
      paper: CARBON_PAPER,
      paperOpacity: 1,
      ground: ACCENTS[themeColour].dark,
    },
    tinted: {
      ink: "#FFFFFF",
      faint: "#FFFFFFB8",
      band: "#FFFFFF38",
      onBand: "#FFFFFF",
      paper: PAPER_COLOUR,
      paperOpacity: 0.13,
      ground: "#00000000",
    },
  };
}
