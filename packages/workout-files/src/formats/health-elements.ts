import { LIMITS } from "@route-receipt/workout";

import { type Chunks, decoded } from "../containers/chunks";
import { Unreadable } from "../skips";

const OPENING = "<Workout";
const CLOSING = "</Workout>";
const EXPORT_END = "</HealthData>";
const START_TAG = /<Workout\s(?:[^>"']|"[^"]*"|'[^']*')*>/y;
/** No start tag is this long, so one that is still open has lost a quote. */
const MAX_TAG_LENGTH = 65_536;

function findWorkout(text: string): number {
  let start = text.indexOf(OPENING);
  while (start >= 0 && /[^\s]/.test(text.charAt(start + OPENING.length)))
    start = text.indexOf(OPENING, start + 1);
  return start;
}

/**
 * The text of each `Workout` element of a Health export. The rest, gigabytes of heart beats under a
 * DTD that is often malformed, is passed over without being parsed.
 */
export async function* workoutElements(chunks: Chunks): AsyncIterable<string> {
  let text = "";
  /** What has been seen of an element whose closing tag is still to come. */
  let unfinished: string | null = null;
  let hasEnded = false;

  for await (const piece of decoded(chunks)) {
    text += piece;
    for (;;) {
      if (unfinished === null) {
        const start = findWorkout(text);
        if (start < 0) break;
        text = text.slice(start);
        START_TAG.lastIndex = 0;
        const startTag = START_TAG.exec(text.slice(0, MAX_TAG_LENGTH))?.[0];
        if (!startTag && text.length > MAX_TAG_LENGTH) throw new Unreadable("damaged");
        if (!startTag) break;
        text = text.slice(startTag.length);
        if (startTag.endsWith("/>")) yield startTag;
        else unfinished = startTag;
      } else {
        const end = text.indexOf(CLOSING);
        if (end < 0) break;
        yield unfinished + text.slice(0, end) + CLOSING;
        text = text.slice(end);
        unfinished = null;
      }
    }
    if (unfinished === null && text.startsWith(OPENING)) continue;

    // A tag may lie across two pieces, so the last one is kept back.
    const lastTag = text.lastIndexOf("<");
    const kept = lastTag < 0 || text.length - lastTag > MAX_TAG_LENGTH ? text.length : lastTag;
    hasEnded ||= text.includes(EXPORT_END, Math.max(0, text.length - 1024));
    if (unfinished !== null) unfinished += text.slice(0, kept);
    if ((unfinished?.length ?? 0) > LIMITS.workoutFileBytes) throw new Unreadable("tooLarge");
    text = text.slice(kept);
  }
  if (unfinished !== null || !hasEnded) throw new Unreadable("cutOff");
}
