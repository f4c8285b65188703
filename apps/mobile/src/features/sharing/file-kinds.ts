export type Chunks = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

type FileKind = { mimeType: string; UTI: string };

const KINDS: Record<string, FileKind> = {
  png: { mimeType: "image/png", UTI: "public.png" },
  gpx: { mimeType: "application/gpx+xml", UTI: "com.topografix.gpx" },
};

export function kindOfFile(fileName: string): FileKind {
  return (
    KINDS[fileName.slice(fileName.lastIndexOf(".") + 1)] ?? {
      mimeType: "application/octet-stream",
      UTI: "public.data",
    }
  );
}
