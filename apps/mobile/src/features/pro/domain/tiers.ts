import type { MaterialId, TemplateId } from "@route-receipt/receipt";
import type { WallView } from "@route-receipt/wall";
import type { PeriodKind } from "@route-receipt/workout";

import type { IconId, ThemeColour } from "@/src/features/settings/domain/settings";

/** Something that a user can pick, and that is either free or Pro. */
export type Perk =
  | `template:${TemplateId}`
  | `material:${MaterialId}`
  | `period:${PeriodKind}`
  | `wall:${WallView}`
  | `colour:${ThemeColour}`
  | `icon:${IconId}`;

/** Every lock and the export check read this. What is not here is Pro; widgets are never locked. */
const FREE_PERKS: ReadonlySet<Perk> = new Set<Perk>([
  "template:standard",
  "material:plain",
  "period:day",
  "period:week",
  "wall:line",
  "wall:grid",
  "colour:classic",
  "icon:paper",
]);

export function isFree(perk: Perk): boolean {
  return FREE_PERKS.has(perk);
}
