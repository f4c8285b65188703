import type { WorkoutDraft } from "@route-receipt/workout";
import moment from "moment";
import Papa from "papaparse";

import { draftFrom } from "./draft";
import { type Sport, sportNamed } from "./sport";

/** The activities.csv of a Strava export. */
export type StravaList = {
  /** TCX knows only running and biking, and a type corrected on Strava is not written to the file. */
  sportByPath: Map<string, Sport>;
  /** Activities that were typed in, and so have no file. */
  manual: WorkoutDraft[];
};

const DATE_PATTERNS = ["MMM D, YYYY, h:mm:ss A", "D MMM YYYY, HH:mm:ss", "YYYY-MM-DD HH:mm:ss"];

/** Null unless it is Strava's list, in English. */
export function readStravaList(text: string): StravaList | null {
  const [header = [], ...rows] = Papa.parse<string[]>(text, { skipEmptyLines: "greedy" }).data;
  if (!["Activity Type", "Filename"].every((name) => header.includes(name))) return null;

  const list: StravaList = { sportByPath: new Map(), manual: [] };
  // "Distance" comes twice: in the athlete's own unit, then in metres. Old exports lack the second.
  const hasMetres = header.indexOf("Distance") !== header.lastIndexOf("Distance");
  for (const row of rows) {
    const cell = (name: string): string => row[header.lastIndexOf(name)]?.trim() ?? "";
    const sport = sportNamed(cell("Activity Type"));
    if (cell("Filename")) {
      list.sportByPath.set(cell("Filename"), sport);
      continue;
    }
    const date = cell("Activity Date").replace(/\s/g, " ").replace("Sept", "Sep");
    const startMs = moment.utc(date, DATE_PATTERNS, "en", true).valueOf();
    list.manual.push(
      draftFrom(
        { format: "strava-list", app: "Strava" },
        {
          ...sport,
          startMs,
          endMs: startMs + Number(cell("Elapsed Time")) * 1000,
          activeSeconds: Number(cell("Moving Time")),
          distanceM: hasMetres ? Number(cell("Distance")) : undefined,
          energyKcal: Number(cell("Calories")),
        },
      ),
    );
  }
  return list;
}
