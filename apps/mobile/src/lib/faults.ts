import { LIMITS, printNumber } from "@route-receipt/workout";

import { NewerDatabaseError } from "@/db/migrate";
import { i18n } from "@/src/i18n";

export class TooManyWorkoutsError extends Error {
  constructor() {
    super(`More than ${LIMITS.workouts} workouts`);
  }
}

function causesOf(error: unknown): unknown[] {
  return error instanceof Error && error.cause ? [error, ...causesOf(error.cause)] : [error];
}

/** Says what went wrong and what to do, in the user's words. */
export function explainFault(error: unknown): string {
  if (error instanceof NewerDatabaseError) return i18n.t("faults.newerDatabase");
  if (error instanceof TooManyWorkoutsError)
    return i18n.t("faults.tooManyWorkouts", { limit: printNumber(LIMITS.workouts) });

  // SQLite, the browser and the file system report these only as text. The outer error may quote a whole query.
  const cause = causesOf(error).at(-1);
  const text = cause instanceof Error ? cause.message : String(cause);
  if (/disk is full|SQLITE_FULL|quota|no space left/i.test(`${cause}`))
    return i18n.t("faults.storageFull");
  if (/NoModificationAllowedError|Access Handle/i.test(`${cause}`))
    return i18n.t("faults.secondTab");
  return i18n.t("faults.unexpected", { cause: text });
}
