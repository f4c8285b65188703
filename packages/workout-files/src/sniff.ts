type Kind =
  | "empty"
  | "zip"
  | "gzip"
  | "fit"
  | "gpx"
  | "tcx"
  | "healthExport"
  | "backup"
  | "stravaList"
  | "utf16"
  | "unknownFormat";

export const SNIFF_BYTES = 8192;
export const BACKUP_FORMAT = "route-receipt-backup";

const SIGNATURES: [kind: Kind, offset: number, bytes: string][] = [
  ["zip", 0, "PK\x03\x04"],
  ["zip", 0, "PK\x05\x06"],
  ["gzip", 0, "\x1f\x8b"],
  ["fit", 8, ".FIT"],
  ["utf16", 0, "\xff\xfe"],
  ["utf16", 0, "\xfe\xff"],
];

const KIND_BY_ROOT = new Map<string | undefined, Kind>([
  ["gpx", "gpx"],
  ["TrainingCenterDatabase", "tcx"],
  ["HealthData", "healthExport"],
]);

/** A Health export's root comes after pages of DTD, so the DOCTYPE's name serves as well. */
const ROOT_NAME = /^\s*<(?:!DOCTYPE\s+)?(?:[\w.-]+:)?(\w+)/;
const STRAVA_HEADER = /^(?=[^\n<]*activity type)(?=[^\n<]*filename)/i;
const PROLOGUE = /<\?.*?\?>|<!--.*?-->/gs;

/** Goes by content alone: exports are often misnamed, and Apple translates its file names. */
export function sniff(head: Uint8Array): Kind {
  const signed = SIGNATURES.find(([, offset, bytes]) =>
    [...bytes].every((byte, i) => head[offset + i] === byte.charCodeAt(0)),
  );
  if (signed) return signed[0];

  const text = new TextDecoder().decode(head).trimStart();
  if (text === "" && head.length < SNIFF_BYTES) return "empty";
  if (text.startsWith(`{"format":"${BACKUP_FORMAT}"`)) return "backup";
  if (STRAVA_HEADER.test(text)) return "stravaList";
  return KIND_BY_ROOT.get(ROOT_NAME.exec(text.replace(PROLOGUE, ""))?.[1]) ?? "unknownFormat";
}
