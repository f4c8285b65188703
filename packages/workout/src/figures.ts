import type { WorkoutType } from "./workout";

export const UNITS = ["km", "mi"] as const;
export type Units = (typeof UNITS)[number];

export const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };
export const METRES_PER_FOOT = 0.3048;

/** Under this, a distance is GPS noise: it has no pace and makes no split. */
export const MIN_MEASURABLE_M = 10;

/** A number and its unit, kept apart because they are often set in different type. */
export type Figure = { value: string; unit: string };

type Tempo = Figure & { kind: "pace" | "speed" };

export type Effort = { type: WorkoutType; distanceM: number | null; activeSeconds: number };

export function printNumber(value: number, decimals = 0): string {
  const text = value.toFixed(decimals);
  return value < 999 ? text : text.replace(/\B(?=(\d{3})+(\.|$))/g, ",");
}

export function printFigure({ value, unit }: Figure): string {
  return unit ? `${value} ${unit}` : value;
}

export function distanceFigure(distanceM: number, units: Units, decimals = 2): Figure {
  return { value: printNumber(distanceM / METRES_PER_UNIT[units], decimals), unit: units };
}

export function printDistance(distanceM: number, units: Units, decimals?: number): string {
  return printFigure(distanceFigure(distanceM, units, decimals));
}

export function heightFigure(heightM: number, units: Units): Figure {
  return units === "km"
    ? { value: printNumber(heightM), unit: "m" }
    : { value: printNumber(heightM / METRES_PER_FOOT), unit: "ft" };
}

/** m:ss, or h:mm:ss from an hour up. */
export function printClock(seconds: number): string {
  const whole = Math.round(seconds);
  const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}

/** Pace, or speed for a ride. Null where there is too little to measure. */
export function tempoOf({ type, distanceM, activeSeconds }: Effort, units: Units): Tempo | null {
  if (distanceM === null || distanceM < MIN_MEASURABLE_M || activeSeconds <= 0) return null;
  const secondsPerUnit = activeSeconds / (distanceM / METRES_PER_UNIT[units]);
  return type === "ride"
    ? {
        kind: "speed",
        value: printNumber(3600 / secondsPerUnit, 1),
        unit: units === "km" ? "km/h" : "mph",
      }
    : { kind: "pace", value: printClock(secondsPerUnit), unit: `/${units}` };
}
