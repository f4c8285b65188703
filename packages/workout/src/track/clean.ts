import type { WorkoutType } from "../workout";
import { judgeStep, PAUSE_AFTER_MS, type Step, stepLengthM } from "./steps";
import { findStretches, type Stretch } from "./stretches";
import { type Piece, spliceTrack, type Track } from "./track";

/** A believable track, with the metres covered on reaching each point. */
export type CleanTrack = { track: Track; alongM: Float64Array };

/** This many points that agree with each other are no glitch. */
const TRUSTED_POINTS = 8;

type Kept = Piece & Stretch;
type Judge = (from: number, to: number) => Step;

const sizeOf = ({ from, to }: Stretch): number => to - from;
const isBelievable = (step: Step): boolean => step === "move" || step === "pause";

/** Drops what cannot be true and breaks the track at pauses. Every segment left has two points or more. */
export function cleanTrack(raw: Track, type: WorkoutType): CleanTrack {
  const { stretches, stepsM } = findStretches(raw, type);
  const judge: Judge = (from, to) =>
    judgeStep(type, stepLengthM(raw, from, to), raw.timeMs[to] - raw.timeMs[from]);
  const pieces = withoutLonePoints(chain(withoutFalseStart(stretches, raw, judge), judge));

  const track = spliceTrack(raw, pieces);
  const alongM = new Float64Array(track.lat.length);
  let index = 0;
  let coveredM = 0;
  pieces.forEach(({ from, to, opensSegment }, order) => {
    if (!opensSegment) coveredM += stepLengthM(raw, pieces[order - 1].to - 1, from);
    alongM[index++] = coveredM;
    for (let i = from + 1; i < to; i++) alongM[index++] = coveredM += stepsM[i];
  });
  return { track, alongM };
}

/** A receiver often opens with its last known fix: from somewhere else, or long ago. */
function withoutFalseStart(stretches: Stretch[], { timeMs }: Track, judge: Judge): Stretch[] {
  const anchorSize = stretches.reduce(
    (size, stretch) => Math.max(size, Math.min(sizeOf(stretch), TRUSTED_POINTS)),
    0,
  );
  const anchor = stretches.find((stretch) => sizeOf(stretch) >= anchorSize);
  if (!anchor) return [];

  const [first, ...rest] = stretches.filter(
    (stretch) =>
      stretch.from >= anchor.from ||
      stretch.lap !== anchor.lap ||
      isBelievable(judge(stretch.to - 1, anchor.from)),
  );
  const firstStepMs = timeMs[first.from + 1] - timeMs[first.from];
  const secondStepMs = timeMs[first.from + 2] - timeMs[first.from + 1];
  const isStale = sizeOf(first) > 2 && firstStepMs > Math.max(PAUSE_AFTER_MS, 10 * secondStepMs);
  return [isStale ? { ...first, from: first.from + 1 } : first, ...rest];
}

/** Links each stretch to the last one kept, and decides which side of an impossible step is wrong. */
function chain(stretches: Stretch[], judge: Judge): Kept[] {
  const kept: Kept[] = [];
  for (const stretch of stretches) {
    let { from } = stretch;
    if (sizeOf(stretch) > 1 && endsOnStray(kept, from, judge)) dropLastPoint(kept);
    const last = kept.at(-1);
    if (!last) {
      kept.push({ ...stretch, opensSegment: true });
      continue;
    }
    while (from < stretch.to && judge(last.to - 1, from) === "backwards") from++;
    if (from === stretch.to) continue;

    const step = stretch.lap === last.lap ? judge(last.to - 1, from) : "pause";
    if (step === "jump" && stretch.to - from < TRUSTED_POINTS) continue;
    kept.push({ ...stretch, from, opensSegment: step !== "move" });
  }
  return kept;
}

/** Whether the last kept point is all that makes `next` unbelievable. */
function endsOnStray(kept: Kept[], next: number, judge: Judge): boolean {
  const last = kept.at(-1);
  if (!last || isBelievable(judge(last.to - 1, next))) return false;
  const beforeLast = sizeOf(last) > 1 ? last.to - 2 : (kept.at(-2)?.to ?? 0) - 1;
  return beforeLast >= 0 && isBelievable(judge(beforeLast, next));
}

function dropLastPoint(kept: Kept[]): void {
  const last = kept[kept.length - 1];
  if (--last.to === last.from) kept.pop();
}

function withoutLonePoints(pieces: Kept[]): Kept[] {
  return pieces.filter(
    (piece, order) =>
      sizeOf(piece) > 1 || !piece.opensSegment || pieces[order + 1]?.opensSegment === false,
  );
}
