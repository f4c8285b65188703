/** Reads a browser's file a range at a time. */
export function blobRanges(blob: Blob): (offset: number, length: number) => Promise<Uint8Array> {
  return async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
}
