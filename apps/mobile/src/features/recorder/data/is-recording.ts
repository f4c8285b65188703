import { inArray } from "drizzle-orm";

import type { Store } from "@/db/store";
import { recordings } from "@/db/tables/recorder";

export async function isRecording({ db }: Store): Promise<boolean> {
  const underWay = inArray(recordings.state, ["recording", "paused", "saving"]);
  return (await db.select({ id: recordings.id }).from(recordings).where(underWay)).length > 0;
}
