import { z } from "zod";

import { UNITS } from "./figures";
import type { Route } from "./settle";
import { ORIGINS, type Workout, WORKOUT_TYPES } from "./workout";

// For whatever is read back from outside the program: the database and backups.

const amount = z.number().nonnegative();

export const workoutSchema: z.ZodType<Workout> = z.object({
  id: z.string(),
  sourceId: z.string(),
  sourceApp: z.string(),
  origin: z.enum(ORIGINS),
  type: z.enum(WORKOUT_TYPES),
  startMs: z.number(),
  endMs: z.number(),
  utcOffsetMinutes: z.number(),
  localDate: z.iso.date(),
  activeSeconds: amount,
  distanceM: amount.nullable(),
  distanceStated: z.boolean(),
  energyKcal: amount.nullable(),
  climbM: amount.nullable(),
  hasRoute: z.boolean(),
  virtual: z.boolean(),
  hidden: z.boolean(),
  cityId: z.string().nullable(),
  cityName: z.string().nullable(),
  duplicateOf: z.string().nullable(),
});

export const splitsSchema: z.ZodType<Route["splits"]> = z.record(
  z.enum(UNITS),
  z.array(z.object({ distanceM: z.number(), seconds: z.number(), partial: z.boolean() })),
);
