import type { Units, WorkoutType } from "@route-receipt/workout";

import type { WallWording } from "./wording";

export const WALL_VIEWS = ["line", "grid", "heat", "map"] as const;
export type WallView = (typeof WALL_VIEWS)[number];

export type WallTheme = "light" | "dark";
export type Look = {
  theme: WallTheme;
  units: Units;
  /** English, if left out. */
  wording?: WallWording;
};

type Palette = {
  paper: string;
  ink: string;
  faint: string;
  rule: string;
  highlight: string;
  /** Each is dark enough for white text in the light theme, and light enough for dark text in the dark one. */
  types: Record<WorkoutType, string>;
  /** From once to most often, in even steps of lightness away from the paper's. */
  heat: readonly string[];
};

export const WALL_PALETTES: Record<WallTheme, Palette> = {
  light: {
    paper: "#FAF8F3",
    ink: "#17161A",
    faint: "#66625B",
    rule: "#D6D1C6",
    highlight: "#059669",
    types: {
      run: "#D92D20",
      walk: "#B45309",
      hike: "#15803D",
      ride: "#1D63D8",
      elliptical: "#0E7490",
      strength: "#7E3AF2",
      other: "#636370",
    },
    heat: ["#F2A444", "#EE7538", "#DB4345", "#AD2463", "#6D1A74", "#23104F"],
  },
  dark: {
    paper: "#16171F",
    ink: "#F8F8F2",
    faint: "#A4A5B3",
    rule: "#383A4A",
    highlight: "#34D399",
    types: {
      run: "#FF7A70",
      walk: "#FFB86C",
      hike: "#5FD98A",
      ride: "#7AB2FF",
      elliptical: "#67DDF0",
      strength: "#C9A5FF",
      other: "#B4B4C2",
    },
    heat: ["#6A48C8", "#A845BC", "#E24E8A", "#FB7F58", "#FDBD58", "#FFF8CF"],
  },
};
