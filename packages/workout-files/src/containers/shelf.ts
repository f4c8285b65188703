import { groupBy } from "@route-receipt/workout";

import type { Sport } from "../formats/sport";
import { baseName } from "../source-file";
import type { Entry } from "./entry";

/** Files that came together, in one zip or one selection, and may refer to each other. */
export class Shelf {
  /** What a list says of the files that it names. */
  readonly sports = new Map<Entry, Sport>();
  private readonly byBaseName: Map<string, Entry[]>;
  private readonly claimed = new Set<Entry>();

  constructor(entries: readonly Entry[]) {
    this.byBaseName = groupBy(entries, ({ name }) => baseName(name));
  }

  /** A file picker drops the folders, so the name alone will do when the path matches nothing. */
  find(path: string, relativeTo: Entry): Entry | undefined {
    const folder = relativeTo.name.slice(0, -baseName(relativeTo.name).length);
    const namesakes = this.byBaseName.get(baseName(path)) ?? [];
    return namesakes.find(({ name }) => name === folder + path) ?? namesakes[0];
  }

  /** Marks a file as part of another, so that it is not read again as a workout of its own. */
  claim(entry: Entry): void {
    this.claimed.add(entry);
  }

  isClaimed(entry: Entry): boolean {
    return this.claimed.has(entry);
  }
}
