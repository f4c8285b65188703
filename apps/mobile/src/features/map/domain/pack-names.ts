const EXTENSION = ".pmtiles";
const MAX_TITLE_LENGTH = 60;

export function titleOfPack(fileName: string): string {
  return fileName.replace(/\.pmtiles$/i, "");
}

/** A name that is safe as a file's, and that replaces no other pack. */
export function nameForPack(pickedName: string, taken: readonly string[]): string {
  const safe = titleOfPack(pickedName).replace(/[^\p{L}\p{M}\p{N}_-]+/gu, " ");
  const title = [...safe].slice(0, MAX_TITLE_LENGTH).join("").trim() || "map";
  for (let copy = 1; ; copy++) {
    const name = `${title}${copy > 1 ? ` ${copy}` : ""}${EXTENSION}`;
    if (!taken.some((other) => other.toLowerCase() === name.toLowerCase())) return name;
  }
}
