import type { WorkoutDraft } from "@route-receipt/workout";
import moment from "moment";
import Papa from "papaparse";

import type { Chunks } from "../containers/chunks";
import { type Entry, wholeText } from "../containers/entry";
import type { Shelf } from "../containers/shelf";
import type { Reading } from "../reading";
import { skipFor, Unreadable } from "../skips";
import { draftFrom } from "./draft";
import { sportNamed } from "./sport";
import { figureIn, tidyName } from "./values";

/** The cells under a heading. Some headings come twice: for people, then in metres and seconds. */
type Row = (heading: string) => string[];

const DATE_PATTERNS = ["MMM D, YYYY, h:mm:ss A", "D MMM YYYY, HH:mm:ss", "YYYY-MM-DD HH:mm:ss"];

function rowsOf(text: string): Row[] {
  const [header, ...rows] = Papa.parse<string[]>(text.replaceAll("\r\n", "\n"), {
    skipEmptyLines: "greedy",
    transform: (cell) => cell.trim(),
  }).data;
  const headings = header.map((heading) => heading.toLowerCase());
  return rows.map(
    (cells) => (heading) => cells.filter((_, column) => headings[column] === heading),
  );
}

/**
 * One distance is in metres, and the other in a unit that the file does not name. Strava puts the
 * metres second. If a spreadsheet has moved them first, they are many times the other.
 */
function metresAmong([first, second]: string[]): number | undefined {
  const sizeOf = (cell = ""): number => parseFloat(cell.replaceAll(",", ""));
  return figureIn(sizeOf(first) > 5 * sizeOf(second) ? first : second);
}

function typedInDraft(row: Row): WorkoutDraft {
  const figure = (heading: string): number | undefined => figureIn(row(heading).at(-1));
  const [date = ""] = row("activity date");
  const start = moment.utc(tidyName(date).replace("Sept", "Sep"), DATE_PATTERNS, "en", true);
  if (!start.isValid()) throw new Unreadable("noTimes", `"${tidyName(date)}" is not a date`);
  const elapsedSeconds = figure("elapsed time") ?? 0;
  return draftFrom(
    { format: "strava-list", app: "Strava" },
    {
      ...sportNamed(row("activity type")[0]),
      startMs: start.valueOf(),
      endMs: start.valueOf() + elapsedSeconds * 1000,
      activeSeconds: figure("moving time"),
      distanceM: metresAmong(row("distance")),
      energyKcal: figure("calories"),
    },
  );
}

/**
 * Strava's activities.csv gives the type of each file: TCX knows only running and biking, and a type
 * corrected on Strava is not written to the file. Activities that were typed in have only their row.
 */
export async function* readStravaList(
  entry: Entry,
  chunks: Chunks,
  shelf: Shelf,
): AsyncIterable<Reading> {
  for (const row of rowsOf(await wholeText(entry, chunks))) {
    const [path] = row("filename");
    const activity = path ? shelf.find(path, entry) : undefined;
    if (activity) shelf.sports.set(activity, sportNamed(row("activity type")[0]));
    if (path) continue;
    try {
      yield { file: entry.name, draft: typedInDraft(row) };
    } catch (error) {
      yield skipFor(entry.name, error);
    }
  }
}
