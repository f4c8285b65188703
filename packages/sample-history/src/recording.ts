import {
  allocateTrack,
  METRES_PER_DEGREE,
  metresPerDegreeLon,
  type Random,
  seededRandom,
  type Track,
} from "@route-receipt/workout";

import type { Course } from "./course";
import { gapM } from "./plane";

export type Recording = {
  course: Course;
  startMs: number;
  activeSeconds: number;
  /** The length of each wait at traffic lights. */
  waitsSeconds: number[];
  /** The share of time added by each percent of climb. */
  hillDrag: number;
  everySeconds: number;
  seed: string;
};

/** GPS error is a slow wander: it heads for a new offset this often. */
const DRIFT = { everySeconds: 22, acrossM: 3.5, upM: 0.9 } as const;
const FORM = { everyM: 700, swing: 0.035, fatigue: 0.05 } as const;

/** A smooth curve through random values in ±1, one at each whole number from 0 to `length`. */
function wander(length: number, random: Random): (at: number) => number {
  const knots = Array.from({ length: Math.ceil(length) + 2 }, () => random() * 2 - 1);
  return (at) => {
    const index = at | 0;
    const share = at - index;
    return knots[index] + (knots[index + 1] - knots[index]) * share * share * (3 - 2 * share);
  };
}

/** The active seconds gone on reaching each mark. */
function timesAlong({ course, activeSeconds, hillDrag }: Recording, random: Random): Float64Array {
  const { marks, lengthM } = course;
  const formAt = wander(lengthM / FORM.everyM, random);
  // Some days end in a fade, and fewer in a fast finish.
  const fade = FORM.fatigue * (random() * 3 - 1.2);
  const efforts = new Float64Array(marks.length);
  for (let i = 1, alongM = 0; i < marks.length; i++) {
    const stepM = gapM(marks[i - 1], marks[i]);
    const percent = Math.max(
      -8,
      Math.min(15, (100 * (marks[i].altM - marks[i - 1].altM)) / (stepM || 1)),
    );
    alongM += stepM;
    const hill = 1 + hillDrag * (percent > 0 ? percent : percent * 0.45);
    const form = 1 + FORM.swing * formAt(alongM / FORM.everyM) + (fade * alongM) / lengthM;
    efforts[i] = efforts[i - 1] + stepM * marks[i].slowness * hill * form;
  }
  const total = efforts[marks.length - 1];
  return efforts.map((effort) => (effort / total) * activeSeconds);
}

/** What a watch would have recorded along a course. */
export function recordTrack(recording: Recording): Track {
  const { course, startMs, activeSeconds, waitsSeconds, everySeconds, seed } = recording;
  const { marks, origin } = course;
  const random = seededRandom(seed);
  const times = timesAlong(recording, random);
  const [driftEast, driftNorth, driftUp] = [0, 1, 2].map(() =>
    wander(activeSeconds / DRIFT.everySeconds, random),
  );
  const lonScale = metresPerDegreeLon(origin.lat);

  const steps = Math.round(activeSeconds / everySeconds);
  const track = allocateTrack(steps + 1);
  track.segmentStarts.push(0);
  let next = 1;
  let waits = 0;
  let waitedSeconds = 0;
  for (let i = 0; i <= steps; i++) {
    const seconds = Math.round((activeSeconds * i) / steps);
    while (next < marks.length - 1 && times[next] < seconds) next++;
    const from = marks[next - 1];
    const to = marks[next];
    const share = (seconds - times[next - 1]) / (times[next] - times[next - 1] || 1);
    const phase = seconds / DRIFT.everySeconds;
    const x = from.x + (to.x - from.x) * share + DRIFT.acrossM * driftEast(phase);
    const y = from.y + (to.y - from.y) * share + DRIFT.acrossM * driftNorth(phase);
    track.timeMs[i] = startMs + (seconds + waitedSeconds) * 1000;
    track.lat[i] = origin.lat + y / METRES_PER_DEGREE;
    track.lon[i] = origin.lon + x / lonScale;
    track.altM[i] = from.altM + (to.altM - from.altM) * share + DRIFT.upM * driftUp(phase);
    track.accuracyM[i] = 4;

    const isWaitDue =
      waits < waitsSeconds.length &&
      to.hasLights &&
      i / steps > (waits + 0.3) / waitsSeconds.length;
    if (isWaitDue && i > track.segmentStarts[waits] && i < steps - 1) {
      waitedSeconds += waitsSeconds[waits++];
      track.segmentStarts.push(i + 1);
    }
  }
  return track;
}
