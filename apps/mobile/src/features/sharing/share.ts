import type { Veil } from "@route-receipt/workout";

import { store } from "@/db";
import { readSharingVeil } from "@/src/features/privacy/data/veil";
import { offerToHide } from "@/src/features/privacy/offer-to-hide";
import { checkIsPro, ensureAccess } from "@/src/features/pro/access";
import { isFree, type Perk } from "@/src/features/pro/domain/tiers";

import { handOver } from "./hand-over";

export type ShareTerms = { veil: Veil; freeMark: boolean };

export type ShareOrder = {
  /** Everything in the file that a tier could lock. */
  perks: Perk[];
  /** The workouts whose routes the file shows. */
  workoutIds: string[];
  /** Must hold no place. */
  fileName: string;
  render(terms: ShareTerms): Promise<Uint8Array>;
};

/** The one way out of the app for a receipt, a poster or a route. */
export async function share({ perks, workoutIds, fileName, render }: ShareOrder): Promise<void> {
  if (!(await ensureAccess(perks)) || !(await offerToHide(workoutIds))) return;
  // Read only now: the paywall and the offer may each have changed the terms.
  const terms = { veil: await readSharingVeil(store), freeMark: !(await checkIsPro()) };
  if (terms.freeMark && !perks.every(isFree)) return;
  await handOver(fileName, [await render(terms)]);
}
