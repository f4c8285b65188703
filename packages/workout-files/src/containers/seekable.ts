import { Unreadable } from "../skips";
import { fileFromBytes, type SourceFile } from "../source-file";
import { joinBytes } from "./chunks";
import { type Entry, wholeBytes } from "./entry";

/** Enough for a zip's directory, so that it is unpacked twice at most: to list it, and to read it. */
const WINDOW_BYTES = 32e6;

type Piece = { offset: number; bytes: Uint8Array };

/** Random access to a zip that is itself packed, as in Garmin's export, without holding it all. */
export async function seekable(entry: Entry): Promise<SourceFile> {
  const { name, size, plain } = entry;
  if (plain) return plain;
  if (size === undefined) return fileFromBytes(name, await wholeBytes(entry));

  let stream = entry.open()[Symbol.asyncIterator]();
  let window: Piece[] = [];
  let reached = 0;

  async function read(offset: number, length: number): Promise<Uint8Array> {
    const end = offset + length;
    if (offset < (window[0]?.offset ?? 0)) {
      stream = entry.open()[Symbol.asyncIterator]();
      window = [];
      reached = 0;
    }
    while (reached < end) {
      const next = await stream.next();
      if (next.done) throw new Unreadable("cutOff");
      window.push({ offset: reached, bytes: next.value });
      reached += next.value.length;
      while (window[1]?.offset <= Math.min(offset, reached - WINDOW_BYTES)) window.shift();
    }
    return joinBytes(
      window
        .filter((piece) => piece.offset < end && piece.offset + piece.bytes.length > offset)
        .map((piece) =>
          piece.bytes.subarray(Math.max(0, offset - piece.offset), end - piece.offset),
        ),
    );
  }
  return { name, size, read };
}
