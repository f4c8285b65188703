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
import { sniff, SNIFF_BYTES } from "./sniff";

type Walk = {
  hasRouteAlready: (sourceId: string) => boolean;
  /** Awaited between files, which may come from memory with no read to wait for. */
  checkIn: () => Promise<void>;
  /** How many archives lie around the files in hand. */
  depth: number;
};
type Place = Walk & { shelf: Shelf };

const MAX_DEPTH = 4;
const MAC_EXTRA = /(^|\/)(__MACOSX\/|\._)/;
const WORKOUT_EXTENSION = /\.(gpx|tcx|fit)(\.gz)?$/i;
/** A Health export and Strava's list speak for other files, so they are read first. */
const INDEX_EXTENSION = /\.(xml|csv)(\.gz)?$/i;

const isIndex = ({ name }: Entry): boolean => INDEX_EXTENSION.test(name);

function deeper(place: Place): Place {
  if (place.depth >= MAX_DEPTH) throw new Unreadable("nestedTooDeep");
  return { ...place, depth: place.depth + 1 };
}

async function draftsIn(
  kind: "gpx" | "tcx" | "fit",
  entry: Entry,
  chunks: Chunks,
): Promise<WorkoutDraft[]> {
  if (kind === "fit")
    return (await import("./formats/fit")).readFit(await wholeBytes(entry, chunks));
  return (kind === "gpx" ? readGpx : readTcx)(await wholeText(entry, chunks));
}

/** The larger parsers are loaded when their first file turns up, so that start-up stays quick. */
async function* readContent(entry: Entry, place: Place, sport?: Sport): AsyncIterable<Reading> {
  const { name: file, incidental } = entry;
  const { head, whole } = await peek(entry.open(), SNIFF_BYTES);
  const kind = sniff(head);

  switch (kind) {
    case "gzip": {
      const open = (): Chunks => unpacked(entry.open(), new Gunzip());
      return yield* readContent({ name: file, incidental, open }, deeper(place), sport);
    }
    case "zip":
      return yield* walk(await listZip(await seekable(entry)), deeper(place));
    case "healthExport":
      return yield* readHealthExport(entry, whole, place);
    case "backup":
      return yield* (await import("./backup")).readBackup(file, whole);
    case "stravaList":
      return yield* (await import("./formats/strava-list")).readStravaList(
        entry,
        whole,
        place.shelf,
      );
    case "gpx":
    case "tcx":
    case "fit": {
      const drafts = await draftsIn(kind, entry, whole);
      // The list's one type cannot speak for the several legs of a race.
      return yield* drafts.map((draft) => ({
        file,
        draft: { ...draft, ...(drafts.length === 1 && sport) },
      }));
    }
    default:
      if (!incidental || WORKOUT_EXTENSION.test(file)) throw new Unreadable(kind);
  }
}

/** Reads files that came together. A file that fails is named, and costs no other. */
export async function* walk(entries: readonly Entry[], settings: Walk): AsyncIterable<Reading> {
  const wanted = entries.filter(({ name, incidental }) => !incidental || !MAC_EXTRA.test(name));
  const place: Place = { ...settings, shelf: new Shelf(wanted) };

  for (const entry of [...wanted.filter(isIndex), ...wanted.filter((other) => !isIndex(other))]) {
    if (place.shelf.isClaimed(entry)) continue;
    let isBarren = true;
    try {
      await place.checkIn();
      for await (const reading of readContent(entry, place, place.shelf.sports.get(entry))) {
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
