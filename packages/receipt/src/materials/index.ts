import type { Material } from "./material";
import { plain } from "./plain";

export const MATERIAL_IDS = ["plain", "faded", "crumpled", "greenbar", "glow", "stencil"] as const;
export type MaterialId = (typeof MATERIAL_IDS)[number];

export const MATERIALS: Record<MaterialId, Material> = {
  plain,
  faded: plain,
  crumpled: plain,
  greenbar: plain,
  glow: plain,
  stencil: plain,
};
