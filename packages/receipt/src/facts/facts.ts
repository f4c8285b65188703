import type {
  Figure,
  LocalDate,
  Outline,
  Period,
  Units,
  Weekday,
  Workout,
  WorkoutType,
} from "@route-receipt/workout";

import type { ReceiptWording } from "../wording";

export type Locale = { words: ReceiptWording; units: Units; weekStart: Weekday };

export type Stat = Figure & { label: string };

/** One line of the bill: a split, or a workout, day, week or month of a period. */
export type Entry = {
  label: string;
  /** The figure that adds up to the subtotal. */
  amount: string;
  /** The sum of the amounts so far. */
  running: string;
  /** Whatever else is worth knowing: a tempo, a count. It may be empty. */
  note: string;
  /** Speed for a split, and quantity otherwise, as a share of the greatest. Zero for a rest. */
  share: number;
  mark: "best" | "partial" | null;
};

export type Itemisation = {
  title: string;
  /** What heads the column of labels, and the unit of the amounts. Either may be empty. */
  labelHead: string;
  amountUnit: string;
  /** The word for the marked entry. */
  bestWord: string;
  entries: Entry[];
  /** What the rounded amounts lack of the subtotal, if anything. */
  rounding: string | null;
  subtotal: string;
};

type SharedFacts = Locale & {
  id: string;
  serial: string;
  title: string;
  /** A workout's type, or a period's kind. */
  category: string;
  emblem: WorkoutType;
  date: string;
  /** What goes with the date: a workout's hours, or the types that a period covers. */
  detail: string;
  /** Clock times for a workout, and dates for a period. */
  from: string;
  until: string;
  place: string | null;
  /** The distance, or the time where there is no distance. */
  headline: Stat;
  /** Unrounded, and null where the headline is a time. */
  distanceM: number | null;
  activeSeconds: number;
  /** Every other figure that the data holds. */
  stats: Stat[];
  items: Itemisation | null;
  feats: string[];
};

export type WorkoutFacts = SharedFacts & { kind: "workout"; outline: Outline | null };

export type PeriodFacts = SharedFacts & {
  kind: "period";
  period: Period;
  /** Those that count, oldest first. */
  workouts: Workout[];
  byDate: ReadonlyMap<LocalDate, Workout[]>;
  outlines: ReadonlyMap<string, Outline>;
};

/** What a template prints: the same shape for a workout and for a period, already in words. */
export type Facts = WorkoutFacts | PeriodFacts;
