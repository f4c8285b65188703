import type { Random, WorkoutDraft, WorkoutType } from "@route-receipt/workout";

import type { Atlas } from "./atlas";
import type { Outing } from "./cities/city";
import type { Entry, Indoors } from "./diary";
import type { Recording } from "./recording";

/** A workout that has no place on the clock yet. */
export type Session = {
  stated: Pick<WorkoutDraft, "distanceM" | "indoor"> & {
    type: WorkoutType;
    activeSeconds: number;
    energyKcal: number;
  };
  outdoors: Pick<Recording, "course" | "waitsSeconds" | "hillDrag"> | null;
};

type Gait = {
  type: WorkoutType;
  secondsPerKm: number;
  kcalPerKm: number;
  hillDrag: number;
  mostWaits: number;
};

const RUN = { type: "run", kcalPerKm: 68, hillDrag: 0.035 } as const;
const GAITS: Record<Outing, Gait> = {
  easy: { ...RUN, secondsPerKm: 312, mostWaits: 3 },
  long: { ...RUN, secondsPerKm: 326, mostWaits: 3 },
  intervals: { ...RUN, secondsPerKm: 280, mostWaits: 0 },
  race: { ...RUN, secondsPerKm: 298, mostWaits: 0 },
  walk: { type: "walk", secondsPerKm: 700, kcalPerKm: 52, hillDrag: 0.02, mostWaits: 0 },
  hike: { type: "hike", secondsPerKm: 820, kcalPerKm: 84, hillDrag: 0.04, mostWaits: 0 },
  ride: { type: "ride", secondsPerKm: 158, kcalPerKm: 25, hillDrag: 0.11, mostWaits: 4 },
};

const MACHINES: Record<Indoors, { type: WorkoutType; minutes: number; kcalPerMinute: number }> = {
  treadmill: { type: "run", minutes: 34, kcalPerMinute: 12 },
  elliptical: { type: "elliptical", minutes: 32, kcalPerMinute: 9 },
  strength: { type: "strength", minutes: 44, kcalPerMinute: 6 },
  yoga: { type: "other", minutes: 40, kcalPerMinute: 3.5 },
};

/** The runner was this much slower long ago, and has been closing the gap since. */
const PROGRESS = { slowdown: 0.2, overDays: 600 } as const;

const isIndoors = (activity: Entry["activity"]): activity is Indoors => activity in MACHINES;

export function planSession(
  { activity, rank }: Entry,
  daysAgo: number,
  atlas: Atlas,
  random: Random,
): Session {
  const giveOrTake = (share: number): number => 1 + share * (random() + random() - 1);
  const unfitness = 1 + PROGRESS.slowdown * (1 - Math.exp(-daysAgo / PROGRESS.overDays));

  if (isIndoors(activity)) {
    const { type, minutes, kcalPerMinute } = MACHINES[activity];
    const activeSeconds = Math.round(minutes * 60 * giveOrTake(0.35));
    const energyKcal = Math.round((activeSeconds / 60) * kcalPerMinute * giveOrTake(0.1));
    const beltKm = activeSeconds / (GAITS.easy.secondsPerKm * unfitness * giveOrTake(0.06));
    const distanceM = activity === "treadmill" ? Math.round(beltKm * 1000) : undefined;
    return { stated: { type, activeSeconds, energyKcal, distanceM, indoor: true }, outdoors: null };
  }

  const { type, secondsPerKm, kcalPerKm, hillDrag, mostWaits } = GAITS[activity];
  const course = atlas(activity, random, rank);
  // No two recordings of one route agree exactly.
  const km = (course.lengthM / 1000) * giveOrTake(0.004);
  const waitCount = Math.floor(random() ** 2 * (mostWaits + 1));
  return {
    stated: {
      type,
      distanceM: Math.round(km * 1000),
      activeSeconds: Math.round(
        km * secondsPerKm * (type === "run" ? unfitness : 1) * giveOrTake(0.07),
      ),
      energyKcal: Math.round(km * kcalPerKm * giveOrTake(0.06)),
    },
    outdoors: {
      course,
      hillDrag,
      waitsSeconds: Array.from({ length: waitCount }, () => Math.round(35 * giveOrTake(0.7))),
    },
  };
}
