import { LIMITS, printNumber } from "@route-receipt/workout";

export const SKIP_WORDING = {
  empty: "The file is empty.",
  cutOff: "The file is cut off before its end. Export or download it again.",
  damaged: "The file is damaged. Export or download it again.",
  unreadable: "The file could not be opened.",
  unknownFormat: "This is not a GPX, TCX or FIT file, an Apple Health export, a backup or a zip.",
  utf16: "The file is saved as UTF-16. Save it as UTF-8.",
  locked: "The zip is locked with a password. Unpack it first.",
  unknownCompression: "The zip uses an unusual kind of compression. Unpack it first.",
  nestedTooDeep: "Too many archives are packed inside each other. Unpack it first.",
  noWorkouts: "The file holds no workouts.",
  plannedRoute: "The track has no usable times, so it is a planned route, not a workout.",
  noTimes: "The file does not say when the workout took place.",
  routesMissing:
    "Its workouts were read, but some route files are missing. Import the whole export.zip to add them.",
  newerBackup: "The backup was made by a newer version of the app. Update the app first.",
  tooLarge: `The file is over the limit of ${LIMITS.workoutFileBytes / 1e6} MB, unpacked.`,
  exportTooLarge: `The export is over the limit of ${LIMITS.healthExportBytes / 1e9} GB, unpacked.`,
  tooManyPoints: `The track is over the limit of ${printNumber(LIMITS.pointsPerWorkout)} points.`,
  tooManyWorkouts: `Reading stopped here, at the limit of ${printNumber(LIMITS.workouts)} workouts.`,
} as const;

export type SkipReason = keyof typeof SKIP_WORDING;

export type Skip = {
  file: string;
  reason: SkipReason;
  /** Where in the file, or what the system said. Not translated. */
  detail?: string;
};

export function explainSkip(
  { reason, detail }: Skip,
  wording: string = SKIP_WORDING[reason],
): string {
  return detail ? `${wording} (${detail})` : wording;
}

/** Thrown by a reader that gives up on its file. */
export class Unreadable extends Error {
  constructor(
    readonly reason: SkipReason,
    readonly detail?: string,
  ) {
    super(SKIP_WORDING[reason]);
  }
}

/** The formats' own libraries throw only at bytes that they cannot make sense of. */
export function skipFor(file: string, error: unknown): Skip {
  if (!(error instanceof Unreadable)) return { file, reason: "damaged" };
  return { file, reason: error.reason, ...(error.detail && { detail: error.detail }) };
}
