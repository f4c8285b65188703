import { cafe } from "./cafe";
import { grocery } from "./grocery";
import { permit } from "./permit";
import { poster } from "./poster";
import { race } from "./race";
import { standard } from "./standard";
import { stub } from "./stub";
import { transit } from "./transit";
import type { Facts } from "../facts/facts";
import type { Roll } from "../printer/roll";

export const TEMPLATE_IDS = [
  "standard",
  "stub",
  "grocery",
  "race",
  "transit",
  "permit",
  "cafe",
  "poster",
] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

/** A template prints everything above the barcode, on a roll from 384 to 576 dots wide. */
type Template = (roll: Roll, facts: Facts) => void;

export const TEMPLATES: Record<TemplateId, Template> = {
  standard,
  stub,
  grocery,
  race,
  transit,
  permit,
  cafe,
  poster,
};
