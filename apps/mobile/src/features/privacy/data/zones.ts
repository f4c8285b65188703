import type { Position, PrivacyZone } from "@route-receipt/workout";
import { eq } from "drizzle-orm";
import { randomUUID } from "expo-crypto";

import type { Store } from "@/db/store";
import { veilSecret, zones } from "@/db/tables/zones";
import { i18n } from "@/src/i18n";

import { USUAL_RADIUS_M, zoneSchema } from "../domain/zone";

/** For listing. What is hidden comes from `readSharingVeil`, which checks each zone. */
export function readZones({ db }: Store): Promise<PrivacyZone[]> {
  return db.select().from(zones).orderBy(zones.label);
}

/** Not saved yet. It takes the first label, "Zone 1", "Zone 2" and so on, that `others` leave free. */
export function draftZone({ lat, lon }: Position, others: readonly PrivacyZone[]): PrivacyZone {
  for (let number = 1; ; number++) {
    const label = i18n.t("privacy:numberedZone", { number });
    if (others.every((other) => other.label !== label))
      return { id: randomUUID(), label, lat, lon, radiusM: USUAL_RADIUS_M };
  }
}

export function saveZone(store: Store, draft: PrivacyZone): Promise<void> {
  return store.write(["zones"], async (db) => {
    const zone = zoneSchema.parse(draft);
    await db.insert(zones).values(zone).onConflictDoUpdate({ target: zones.id, set: zone });
    // Drawn once and kept even when the last zone goes: a new secret could be averaged with the old.
    if ((await db.select().from(veilSecret)).length === 0)
      await db.insert(veilSecret).values({ secret: randomUUID() });
  });
}

export async function hidePlace(store: Store, place: Position): Promise<void> {
  await saveZone(store, draftZone(place, await readZones(store)));
}

export function deleteZone(store: Store, id: string): Promise<void> {
  return store.write(["zones"], async (db) => {
    await db.delete(zones).where(eq(zones.id, id));
  });
}
