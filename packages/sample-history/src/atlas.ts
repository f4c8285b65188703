import { type Random, seededRandom } from "@route-receipt/workout";

import type { City, Outing } from "./cities/city";
import { type Course, plannedCourse, wanderedCourse } from "./course";
import { buildNetwork, type Network } from "./network";

/** How often an outing leaves the favourites, and how far it then goes. */
const WANDERING: Partial<Record<Outing, { share: number; minM: number; maxM: number }>> = {
  easy: { share: 0.6, minM: 3800, maxM: 7600 },
  long: { share: 0.4, minM: 10_500, maxM: 15_000 },
  walk: { share: 0.5, minM: 2200, maxM: 4200 },
};

/** A long history starts to repeat itself after this many, which bounds the time spent on routing. */
const WANDERS_PER_OUTING = 160;

/** Gives a favourite by its rank, or else any course that suits. */
export type Atlas = (outing: Outing, random: Random, rank?: number) => Course;

/** Builds the network and each course when first needed, and keeps them. */
export function openAtlas(city: City): Atlas {
  let built: Network | undefined;
  const courses = new Map<string, Course>();
  const remembered = (name: string, make: (network: Network) => Course): Course => {
    const course = courses.get(name) ?? make((built ??= buildNetwork(city)));
    courses.set(name, course);
    return course;
  };

  return (outing, random, rank) => {
    const wandering = WANDERING[outing];
    if (rank === undefined && wandering && random() < wandering.share) {
      const name = `${outing} wander ${Math.floor(random() * WANDERS_PER_OUTING)}`;
      const whim = seededRandom(name);
      const lengthM = wandering.minM + whim() * (wandering.maxM - wandering.minM);
      return remembered(name, (network) => wanderedCourse(network, lengthM, whim));
    }
    const favourites = city.favourites[outing] ?? [];
    const chosen = rank ?? Math.floor(random() ** 1.5 * favourites.length);
    return remembered(`${outing} ${chosen}`, (network) =>
      plannedCourse(network, favourites[chosen]),
    );
  };
}
