import { NO_VEIL, type Veil, veilOver } from "@route-receipt/workout";
import { z } from "zod";

import type { Store } from "@/db/store";
import { veilSecret, zones } from "@/db/tables/zones";
import { readSettings } from "@/src/features/settings/data/settings";

const storedCircles = z.array(
  z.object({ lat: z.number(), lon: z.number(), radiusM: z.number().positive() }),
);

/** For everything that leaves the phone. A damaged zone throws: nothing is shared rather than too much. */
export async function readSharingVeil({ db }: Store): Promise<Veil> {
  const circles = storedCircles.parse(await db.select().from(zones).orderBy(zones.id));
  if (circles.length === 0) return NO_VEIL;
  const [{ secret }] = await db.select().from(veilSecret);
  return veilOver(circles, secret);
}

/** For screens and widgets, which stay whole unless the user says otherwise. */
export async function readScreenVeil(store: Store): Promise<Veil> {
  return (await readSettings(store)).hideZonesOnPhone ? readSharingVeil(store) : NO_VEIL;
}
