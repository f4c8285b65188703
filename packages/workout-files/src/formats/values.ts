import { Unreadable } from "../skips";

const UTC_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const ANY_TIME =
  /^\s*(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:Z|([+-]\d\d):?(\d\d)?)?\s*$/i;

/** NaN where there is no time. One with no offset is UTC, as GPX and TCX define it. */
export function timeIn(text: string | undefined): number {
  if (text === undefined) return NaN;
  if (UTC_TIME.test(text)) return Date.parse(text);
  const [, date, clock, hours = "+00", minutes = "00"] = ANY_TIME.exec(text) ?? [];
  return date ? Date.parse(`${date}T${clock}${hours}:${minutes}`) : NaN;
}

export function offsetMinutesIn(text: string | undefined): number | undefined {
  const [, , , hours, minutes = "00"] = ANY_TIME.exec(text ?? "") ?? [];
  const offset = hours ? Number(hours) * 60 + Number(hours[0] + minutes) : 0;
  // "+00:00" is how many writers spell UTC, and says nothing of the place.
  return offset || undefined;
}

/** A total that the file states. Guessing at "1.609,3" could put a wrong figure on a receipt. */
export function figureIn(text: string | undefined): number | undefined {
  if (!text?.trim()) return undefined;
  const figure = Number(text);
  if (Number.isNaN(figure)) throw notANumber(text);
  return figure;
}

export function notANumber(text: string): Unreadable {
  return new Unreadable("damaged", `"${tidyName(text)}" is not a number`);
}

export function sumOf(figures: readonly (number | undefined)[]): number | undefined {
  return figures.reduce(
    (sum, figure) => (figure === undefined ? sum : (sum ?? 0) + figure),
    undefined,
  );
}

const MAX_NAME_LENGTH = 80;

/** One short line. It is built anew, since a slice would keep its whole file in memory. */
export function tidyName(text: string): string {
  const line = text.replace(/[\s\x00-\x1f\x7f-\x9f]+/g, " ").trim();
  return Array.from(line.slice(0, 2 * MAX_NAME_LENGTH))
    .slice(0, MAX_NAME_LENGTH)
    .join("");
}
