import type { Pause, Track, Workout, WorkoutDraft } from "@route-receipt/workout";

export type Grant = "granted" | "denied" | "unasked" | "needsInstall" | "unavailable";

export type HealthAccess = {
  /** iOS keeps the answer to itself: there, a refusal looks like an empty store. */
  read: Grant | "undisclosed" | "recentOnly";
  write: Grant;
};

export type HealthWorkout = {
  /** The health store's own id. */
  recordId: string;
  /** Differs whenever the store has changed the workout or its route. */
  version: string;
  /** What this app saved comes back under the `sourceId` that it was saved with. */
  summary: Omit<WorkoutDraft, "track"> & { startMs: number; endMs: number };
  savedByThisApp: boolean;
  pauses: Pause[];
  /** A store that says "unknown" will not report a late or replaced route either. */
  route: "none" | "present" | "unknown";
};

export type WorkoutPage = {
  workouts: HealthWorkout[];
  deletedRecordIds: string[];
  /** Where the next read starts, now or in a month. */
  cursor: string;
  hasMore: boolean;
};

/** Android withholds other apps' routes until the user consents. */
export type RouteAnswer = Track | "withheld" | null;

export type FinishedRecording = {
  workout: Pick<Workout, "sourceId" | "type" | "startMs" | "endMs" | "activeSeconds" | "distanceM">;
  pauses: readonly Pause[];
  track: Track | null;
};

export type HealthStore = {
  readAccess(): Promise<HealthAccess>;
  /** Shows the system's prompt, if the system still has one to show. */
  requestAccess(): Promise<void>;
  /** Opens the place where access is changed, or where the store itself is installed. */
  openSettings?(): Promise<void>;
  /** What was added, changed or deleted since `cursor`, a page at a time. Null starts from nothing. */
  readWorkouts(cursor: string | null): Promise<WorkoutPage>;
  readRoute(recordId: string): Promise<RouteAnswer>;
  /** Asks the user for one withheld route. They may allow all of them at the same time. */
  requestRoute?(recordId: string): Promise<RouteAnswer>;
  /** Safe to repeat: the store ends with one copy. Rejects unless all of it was written. */
  saveWorkout(recording: FinishedRecording): Promise<void>;
  /** Calls back when the platform reports a change, which may wake the app. */
  watch?(onChange: () => void): () => void;
};

/** The store cannot be read just now, and can be later. */
export class HealthBusyError extends Error {
  constructor(readonly reason: "locked" | "quota") {
    super(`The health store cannot be read just now: ${reason}`);
  }
}

export class WriteRefusedError extends Error {
  constructor() {
    super("Writing to the health store is not allowed");
  }
}

export function mayRead({ read }: HealthAccess): boolean {
  return read === "granted" || read === "undisclosed" || read === "recentOnly";
}
