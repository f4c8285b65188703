import { FlateErrorCode, type FlateError, type Gunzip, type Inflate } from "fflate";

import { type SkipReason, Unreadable } from "../skips";
import type { SourceFile } from "../source-file";

export type Chunks = AsyncIterable<Uint8Array>;

const READ_BYTES = 128 * 1024;
/** Deflate can grow a thousandfold, so it is fed in sips. */
const SIP_BYTES = 4 * 1024;
/** Text made from pieces this small is collected as soon as it has been read. */
const PIECE_BYTES = 32 * 1024;

export async function* chunksOf(file: SourceFile, from = 0, to = file.size): Chunks {
  if (to > file.size) throw new Unreadable("cutOff");
  for (let offset = from; offset < to; offset += READ_BYTES)
    yield await file.read(offset, Math.min(READ_BYTES, to - offset));
}

export async function* unpacked(packed: Chunks, inflater: Inflate | Gunzip): Chunks {
  const output: Uint8Array[] = [];
  inflater.ondata = (chunk) => {
    for (let offset = 0; offset < chunk.length; offset += PIECE_BYTES)
      output.push(chunk.subarray(offset, offset + PIECE_BYTES));
  };
  try {
    for await (const chunk of packed) {
      for (let offset = 0; offset < chunk.length; offset += SIP_BYTES) {
        inflater.push(chunk.subarray(offset, offset + SIP_BYTES));
        yield* output.splice(0);
      }
    }
    inflater.push(new Uint8Array(0), true);
    yield* output;
  } catch (error) {
    const isCutOff = (error as FlateError).code === FlateErrorCode.UnexpectedEOF;
    throw isCutOff ? new Unreadable("cutOff") : error;
  }
}

export async function* limited(chunks: Chunks, maxBytes: number, reason: SkipReason): Chunks {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new Unreadable(reason);
    yield chunk;
  }
}

export function joinBytes(parts: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((size, { length }) => size + length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export async function allBytes(chunks: Chunks): Promise<Uint8Array<ArrayBuffer>> {
  const parts: Uint8Array[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  return joinBytes(parts);
}

export async function* decoded(chunks: Chunks): AsyncIterable<string> {
  const decoder = new TextDecoder();
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
}

/** Looks at the first bytes without using them up. */
export async function peek(
  chunks: Chunks,
  length: number,
): Promise<{ head: Uint8Array; whole: Chunks }> {
  const rest = chunks[Symbol.asyncIterator]();
  const seen: Uint8Array[] = [];
  for (let byteCount = 0; byteCount < length;) {
    const next = await rest.next();
    if (next.done) break;
    seen.push(next.value);
    byteCount += next.value.length;
  }
  async function* whole(): Chunks {
    yield* seen;
    yield* { [Symbol.asyncIterator]: () => rest };
  }
  return { head: joinBytes(seen.map((chunk) => chunk.subarray(0, length))), whole: whole() };
}
