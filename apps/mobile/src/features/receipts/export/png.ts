const SIGNATURE_BYTES = 8;
/** Length, name and checksum. */
const CHUNK_FRAME_BYTES = 12;
const METADATA_CHUNKS = ["eXIf", "iTXt", "tEXt", "zTXt", "tIME"];

/** Apple's encoder adds Exif and XMP to every PNG. */
export function withoutMetadata(png: Uint8Array): Uint8Array {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const clean = png.slice();
  let length = SIGNATURE_BYTES;
  for (let start = SIGNATURE_BYTES, end; start < png.length; start = end) {
    end = start + CHUNK_FRAME_BYTES + view.getUint32(start);
    if (METADATA_CHUNKS.includes(String.fromCharCode(...png.subarray(start + 4, start + 8))))
      continue;
    clean.set(png.subarray(start, end), length);
    length += end - start;
  }
  return clean.subarray(0, length);
}
