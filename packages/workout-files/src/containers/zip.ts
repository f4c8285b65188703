import { Inflate } from "fflate";

import { Unreadable } from "../skips";
import type { SourceFile } from "../source-file";
import { type Chunks, chunksOf, unpacked } from "./chunks";
import type { Entry } from "./entry";

// fflate lists a zip only when it is wholly in memory, so the directory is read here.
// Offsets follow PKWARE's APPNOTE.TXT, section 4.3.

const SIGNATURES = {
  member: 0x04034b50,
  listing: 0x02014b50,
  end: 0x06054b50,
  zip64Locator: 0x07064b50,
} as const;
const LENGTHS = { member: 30, listing: 46, end: 22, zip64Locator: 20, zip64End: 56 } as const;
const METHODS = { stored: 0, deflated: 8 } as const;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 64e6;
const IN_ZIP64_FIELD = 0xffffffff;

type Member = {
  path: string;
  locked: boolean;
  method: number;
  size: number;
  packedSize: number;
  offset: number;
};

async function viewOf(file: SourceFile, offset: number, length: number): Promise<DataView> {
  if (offset + length > file.size) throw new Unreadable("cutOff");
  const bytes = await file.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

const u16 = (view: DataView, at: number): number => view.getUint16(at, true);
const u32 = (view: DataView, at: number): number => view.getUint32(at, true);
const u64 = (view: DataView, at: number): number => u32(view, at) + u32(view, at + 4) * 2 ** 32;

async function readDirectory(file: SourceFile): Promise<DataView> {
  const tailLength = Math.min(file.size, LENGTHS.zip64Locator + LENGTHS.end + MAX_COMMENT_BYTES);
  const tail = await viewOf(file, file.size - tailLength, tailLength);
  let end = tailLength - LENGTHS.end;
  while (end >= 0 && u32(tail, end) !== SIGNATURES.end) end--;
  if (end < 0) throw new Unreadable("cutOff");

  let [length, offset] = [u32(tail, end + 12), u32(tail, end + 16)];
  const locator = end - LENGTHS.zip64Locator;
  if (locator >= 0 && u32(tail, locator) === SIGNATURES.zip64Locator) {
    const zip64End = await viewOf(file, u64(tail, locator + 8), LENGTHS.zip64End);
    [length, offset] = [u64(zip64End, 40), u64(zip64End, 48)];
  }
  if (length > MAX_DIRECTORY_BYTES) throw new Unreadable("damaged");
  return viewOf(file, offset, length);
}

/** Figures past 4 GB stand in an extra field, in this order, and only those that need to. */
function widen(member: Member, directory: DataView, from: number, to: number): void {
  for (let field = from; field + 4 <= to; field += 4 + u16(directory, field + 2)) {
    if (u16(directory, field) !== 1) continue;
    (["size", "packedSize", "offset"] as const)
      .filter((key) => member[key] === IN_ZIP64_FIELD)
      .forEach((key, order) => (member[key] = u64(directory, field + 4 + 8 * order)));
  }
}

function* membersIn(directory: DataView): Iterable<Member> {
  const decoder = new TextDecoder();
  for (let at = 0; at < directory.byteLength;) {
    if (u32(directory, at) !== SIGNATURES.listing) throw new Unreadable("damaged");
    const path = at + LENGTHS.listing;
    const extras = path + u16(directory, at + 28);
    const comment = extras + u16(directory, at + 30);
    const member: Member = {
      path: decoder
        .decode(new Uint8Array(directory.buffer, directory.byteOffset + path, extras - path))
        .replaceAll("\\", "/"),
      locked: (u16(directory, at + 8) & 1) === 1,
      method: u16(directory, at + 10),
      packedSize: u32(directory, at + 20),
      size: u32(directory, at + 24),
      offset: u32(directory, at + 42),
    };
    widen(member, directory, extras, comment);
    yield member;
    at = comment + u16(directory, at + 32);
  }
}

async function* contentOf(file: SourceFile, { method, offset, packedSize }: Member): Chunks {
  const header = await viewOf(file, offset, LENGTHS.member);
  if (u32(header, 0) !== SIGNATURES.member) throw new Unreadable("damaged");
  const start = offset + LENGTHS.member + u16(header, 26) + u16(header, 28);
  const packed = chunksOf(file, start, start + packedSize);
  if (method === METHODS.stored) yield* packed;
  else if (method === METHODS.deflated) yield* unpacked(packed, new Inflate());
  else throw new Unreadable("unknownCompression");
}

/** The files in a zip, in the order in which they lie. */
export async function listZip(file: SourceFile): Promise<Entry[]> {
  const members = [...membersIn(await readDirectory(file))]
    .filter(({ path }) => !path.endsWith("/"))
    .sort((a, b) => a.offset - b.offset);
  if (members.some(({ locked }) => locked)) throw new Unreadable("locked");
  // Members that share their bytes let a small zip unpack without end.
  if (members.some(({ offset, packedSize }, i) => offset + packedSize >= members[i + 1]?.offset))
    throw new Unreadable("damaged");
  return members.map((member) => ({
    name: `${file.name}/${member.path}`,
    incidental: true,
    size: member.size,
    open: () => contentOf(file, member),
  }));
}
