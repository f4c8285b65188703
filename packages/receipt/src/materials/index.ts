import { crumpled } from "./crumpled";
import { faded } from "./faded";
import { glow } from "./glow";
import { greenbar } from "./greenbar";
import type { Material } from "./material";
import { plain } from "./plain";
import { stencil } from "./stencil";

export const MATERIAL_IDS = ["plain", "faded", "crumpled", "greenbar", "glow", "stencil"] as const;
export type MaterialId = (typeof MATERIAL_IDS)[number];

export const MATERIALS: Record<MaterialId, Material> = {
  plain,
  faded,
  crumpled,
  greenbar,
  glow,
  stencil,
};
