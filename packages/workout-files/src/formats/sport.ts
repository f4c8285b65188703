import type { WorkoutDraft, WorkoutType } from "@route-receipt/workout";

export type Sport = Pick<WorkoutDraft, "type" | "virtual" | "indoor">;

/** The first match wins. Each is tried on the name's words, in lower case. */
const TYPE_BY_WORDS: [RegExp, WorkoutType][] = [
  [/motor|horse|wheelchair|\bcar\b/, "other"],
  [/\belliptical\b/, "elliptical"],
  [/\bstrength\b|\bweight ?(training|lifting)\b/, "strength"],
  [/\bhik(e|ing)\b/, "hike"],
  [/\bwalk(ing)?\b/, "walk"],
  [/(\b|trail|virtual)run(ning)?\b|\bjog(ging)?\b|\btreadmill\b/, "run"],
  [/cycl(e|ing)\b|bik(e|ing)\b|(\b|bike|virtual)ride\b|\bmtb\b|\bcyclocross\b/, "ride"],
];

/** Reads any writer's name for a sport: "trail_running", "EBikeRide", "Virtual Ride", "Biking". */
export function sportNamed(name: string | undefined): Sport {
  const words = (name ?? "")
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replaceAll("_", " ")
    .toLowerCase()
    .trim();
  // A bare number is some service's private code, and the speed says more than that.
  if (/^(\d*|unknown)$/.test(words)) return {};
  return {
    type: TYPE_BY_WORDS.find(([pattern]) => pattern.test(words))?.[1] ?? "other",
    ...(words.includes("virtual") && { virtual: true }),
    ...(/\b(indoor|treadmill|spin)\b/.test(words) && { indoor: true }),
  };
}
