import type { WorkoutDraft } from "@route-receipt/workout";
import { Gunzip } from "fflate";

import { type Chunks, peek, unpacked } from "./containers/chunks";
import { type Entry, wholeBytes, wholeText } from "./containers/entry";
import { seekable } from "./containers/seekable";
import { Shelf } from "./containers/shelf";
import { listZip } from "./containers/zip";
import { readGpx } from "./formats/gpx";
import { readHealthExport } from "./formats/health-export";
import type { Sport } from "./formats/sport";
import { readTcx } from "./formats/tcx";
import type { Reading } from "./reading";
import { skipFor, Unreadable } from "./skips";
import { type Kind, sniff, SNIFF_BYTES } from "./sniff";
import { baseName } from "./source-file";

export type Walk = {
  hasRouteAlready: (sourceId: string) => boolean;
  /** Awaited between files, which may come from memory with no read to wait for. */
  checkIn: () => Promise<void>;
  /** How many archives lie around the files in hand. */
  depth: number;
};
type Place = Walk & { shelf: Shelf; sportByEntry: Map<Entry, Sport> };

const MAX_DEPTH = 4;
const MAC_EXTRA = /(^|\/)(__MACOSX\/|\._)/;
const WORKOUT_EXTENSION = /\.(gpx|tcx|fit)(\.gz)?$/i;
const STRAVA_LIST = /^activities\.csv$/i;

const isStravaList = ({ name }: Entry): boolean => STRAVA_LIST.test(baseName(name));
/** These speak for other files, so they are read first. */
const isIndex = (entry: Entry): boolean => isStravaList(entry) || /\.xml(\.gz)?$/i.test(entry.name);

function deeper(place: Place): Place {
  if (place.depth >= MAX_DEPTH) throw new Unreadable("nestedTooDeep");
  return { ...place, depth: place.depth + 1 };
}

/** Null where the file is no concern of ours. */
async function draftsIn(
  kind: Kind,
  entry: Entry,
  chunks: Chunks,
  place: Place,
): Promise<WorkoutDraft[] | null> {
  if (kind === "gpx") return readGpx(await wholeText(entry, chunks));
  if (kind === "tcx") return readTcx(await wholeText(entry, chunks));
  // The larger parsers are loaded when their first file turns up, so that start-up stays quick.
  if (kind === "fit")
    return (await import("./formats/fit")).readFit(await wholeBytes(entry, chunks));
  if (kind !== "unknown" || !isStravaList(entry)) return null;

  const list = (await import("./formats/strava-list")).readStravaList(
    await wholeText(entry, chunks),
  );
  for (const [path, sport] of list?.sportByPath ?? []) {
    const activity = place.shelf.find(path, entry);
    if (activity) place.sportByEntry.set(activity, sport);
  }
  return list && list.manual;
}

async function* readContent(entry: Entry, place: Place, sport?: Sport): AsyncIterable<Reading> {
  const file = entry.name;
  const { head, whole } = await peek(entry.open(), SNIFF_BYTES);
  const kind = sniff(head);

  if (kind === "gzip") {
    const open = (): Chunks => unpacked(entry.open(), new Gunzip());
    yield* readContent({ name: file, incidental: entry.incidental, open }, deeper(place), sport);
  } else if (kind === "zip") yield* walk(await listZip(await seekable(entry)), deeper(place));
  else if (kind === "healthExport") yield* readHealthExport(entry, whole, place);
  else if (kind === "backup") yield* (await import("./backup")).readBackup(file, whole);
  else {
    const drafts = await draftsIn(kind, entry, whole, place);
    // The list's one type cannot speak for the several legs of a race.
    const correction = drafts?.length === 1 && sport;
    if (drafts) for (const draft of drafts) yield { file, draft: { ...draft, ...correction } };
    else if (!entry.incidental || WORKOUT_EXTENSION.test(file))
      throw new Unreadable(kind === "empty" || kind === "utf16" ? kind : "unknownFormat");
  }
}

/** Reads files that came together. A file that fails is named, and costs no other. */
export async function* walk(entries: readonly Entry[], settings: Walk): AsyncIterable<Reading> {
  const wanted = entries.filter(({ name, incidental }) => !incidental || !MAC_EXTRA.test(name));
  const place: Place = { ...settings, shelf: new Shelf(wanted), sportByEntry: new Map() };

  for (const entry of [...wanted.filter(isIndex), ...wanted.filter((other) => !isIndex(other))]) {
    if (place.shelf.isClaimed(entry)) continue;
    let isBarren = true;
    try {
      await place.checkIn();
      for await (const reading of readContent(entry, place, place.sportByEntry.get(entry))) {
        isBarren = false;
        yield reading;
      }
      // Garmin's export has thousands of FIT files of sleep and steps, which nobody wants listed.
      const isMissed = !entry.incidental || /\.(gpx|tcx)(\.gz)?$/i.test(entry.name);
      if (isBarren && isMissed) yield { file: entry.name, reason: "noWorkouts" };
    } catch (error) {
      yield skipFor(entry.name, error);
    }
  }
}
