import { LIMITS } from "@route-receipt/workout";

import { Unreadable } from "../skips";
import type { SourceFile } from "../source-file";
import { allBytes, type Chunks, chunksOf, limited } from "./chunks";

/** A file on its own, in a zip or under gzip. */
export type Entry = {
  name: string;
  incidental: boolean;
  /** Unpacked. Gzip does not say. */
  size?: number;
  /** Starts from the first byte each time. */
  open(): Chunks;
  /** Present where the bytes lie as they are, with nothing to unpack. */
  plain?: SourceFile;
};

export function entryOf(file: SourceFile): Entry {
  const { name, size, incidental = false } = file;
  return { name, size, incidental, open: () => chunksOf(file), plain: file };
}

/** For the formats that are parsed in one piece. */
export async function wholeBytes(
  entry: Entry,
  chunks = entry.open(),
): Promise<Uint8Array<ArrayBuffer>> {
  if ((entry.size ?? 0) > LIMITS.workoutFileBytes) throw new Unreadable("tooLarge");
  return allBytes(limited(chunks, LIMITS.workoutFileBytes, "tooLarge"));
}

export async function wholeText(entry: Entry, chunks?: Chunks): Promise<string> {
  return new TextDecoder().decode(await wholeBytes(entry, chunks));
}
