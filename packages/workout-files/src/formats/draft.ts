import type { WorkoutDraft } from "@route-receipt/workout";

import { tidyName } from "./values";

/** What a file says of a workout. */
export type Facts = Omit<WorkoutDraft, "sourceId" | "sourceApp" | "origin">;

export type Provenance = {
  format: "gpx" | "tcx" | "fit" | "health-export" | "strava-list";
  app: string;
  /** Tells two devices of one model apart. */
  serial?: string | number;
};

const VIRTUAL_APPS = /\b(zwift|rouvy|mywhoosh|bkool|kinomap|fulgaz)/i;

/** The id comes from who recorded it and when: never from the file's name, its layout or a position. */
export function draftFrom({ format, app, serial = "" }: Provenance, facts: Facts): WorkoutDraft {
  const timesMs = facts.track?.timeMs;
  const firstMs = facts.startMs ?? timesMs?.find(Number.isFinite) ?? 0;
  const lastMs = facts.endMs ?? timesMs?.findLast(Number.isFinite) ?? 0;
  const sourceApp = tidyName(app);
  const [first, last] = [firstMs, lastMs].map((timeMs) => Math.floor(timeMs / 1000));
  return {
    ...(VIRTUAL_APPS.test(app) && { virtual: true }),
    ...facts,
    origin: "file",
    sourceApp,
    sourceId: [format, sourceApp, tidyName(String(serial)), facts.type, first, last].join(":"),
  };
}
