import { type Random, weekdayOf, type LocalDate } from "@route-receipt/workout";

import { BARCELONA } from "./cities/barcelona";
import type { City, Outing } from "./cities/city";
import { NEW_YORK } from "./cities/new-york";
import { SAN_FRANCISCO } from "./cities/san-francisco";

export type Indoors = "treadmill" | "elliptical" | "strength" | "yoga";

export type Entry = {
  activity: Outing | Indoors;
  /** Which of the city's favourites, where it matters. */
  rank?: number;
  /** Whether a bike computer recorded it as well as the watch. */
  isRecordedTwice?: boolean;
};

/** The morning's entry, then the evening's. */
type Day = { city: City; entries: Entry[] };

/** Today first. Every screen opens on these days, so they are chosen rather than drawn. */
const LATEST_DAYS: Entry[][] = [
  [{ activity: "easy", rank: 0 }],
  [{ activity: "easy", rank: 3 }, { activity: "strength" }],
  [
    { activity: "easy", rank: 4 },
    { activity: "walk", rank: 0 },
  ],
  [{ activity: "long", rank: 0 }],
  [{ activity: "ride", rank: 0, isRecordedTwice: true }],
  [{ activity: "easy", rank: 5 }, { activity: "yoga" }],
  [],
  [{ activity: "intervals" }],
  [{ activity: "easy" }, { activity: "elliptical" }],
  [{ activity: "treadmill" }],
  [{ activity: "hike", rank: 0 }],
  [{ activity: "long", rank: 1 }],
  [],
  [{ activity: "easy" }],
  // A day off absorbs the change from the device's clock to the city's.
  [],
];

export const LATEST_DAY_COUNT = LATEST_DAYS.length;

const TRIP_CYCLE_DAYS = 235;
const TRIPS = [
  { city: NEW_YORK, from: 38, to: 47 },
  { city: BARCELONA, from: 96, to: 104 },
];
/** Weeks ago, and again each year before: the marathon, and the half that led up to it. */
const RACE_WEEKS = [9, 23];
const WEEKS_PER_YEAR = 52;

type Odds = [activity: Entry["activity"], weight: number][];

const WEEKDAY: Odds = [
  ["easy", 72],
  ["intervals", 6],
  ["treadmill", 7],
  ["strength", 8],
  ["walk", 7],
  ["elliptical", 2],
  ["yoga", 2],
];
const WEEKEND: Odds = [
  ["long", 24],
  ["easy", 44],
  ["ride", 13],
  ["hike", 6],
  ["walk", 13],
];
const AWAY: Odds = [
  ["easy", 88],
  ["long", 12],
];
const EVENING: Odds = [
  ["walk", 40],
  ["easy", 25],
  ["strength", 25],
  ["yoga", 10],
];

function drawEntry(odds: Odds, random: Random): Entry {
  let left = random() * odds.reduce((sum, [, weight]) => sum + weight, 0);
  const [activity] = odds.find(([, weight]) => (left -= weight) < 0) ?? odds[0];
  return { activity, isRecordedTwice: activity === "ride" && random() < 0.12 };
}

/** `perDay` is the mean number of workouts on a day at home, and is at most 2. */
export function planDay(date: LocalDate, daysAgo: number, perDay: number, random: Random): Day {
  if (daysAgo < LATEST_DAY_COUNT) return { city: SAN_FRANCISCO, entries: LATEST_DAYS[daysAgo] };

  const dayOfCycle = daysAgo % TRIP_CYCLE_DAYS;
  const trip = TRIPS.find(({ from, to }) => from <= dayOfCycle && dayOfCycle <= to);
  const city = trip?.city ?? SAN_FRANCISCO;
  const weekday = weekdayOf(date);
  const race = RACE_WEEKS.indexOf(Math.floor(daysAgo / 7) % WEEKS_PER_YEAR);
  if (race >= 0 && weekday === 0 && !trip)
    return { city, entries: [{ activity: "race", rank: race }] };

  const isWeekend = weekday === 0 || weekday === 6;
  if (!trip && random() > perDay * (isWeekend ? 1.3 : 0.8)) return { city, entries: [] };
  const entries = [drawEntry(trip ? AWAY : isWeekend ? WEEKEND : WEEKDAY, random)];
  if (random() < Math.max(trip ? 0.3 : 0.07, perDay - 1)) entries.push(drawEntry(EVENING, random));
  return { city, entries };
}
