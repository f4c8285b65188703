import { readFileSync } from "node:fs";
import { join } from "node:path";

/** Reference values, worked out by other software. Those named "device" are stated in the file. */
export type Reference = {
  type: string | null;
  startUtc: string | null;
  elapsedSeconds: number | null;
  deviceStartUtc?: string;
  deviceTimerSeconds?: number | null;
  deviceDistanceM: number | null;
  deviceUtcOffsetSeconds?: number;
  pointCount: number;
  untimedPoints?: number;
  segmentCount: number;
  computedDistanceM: number | null;
  maxStepM: number;
  maxStepSeconds: number;
  backwardTimeSteps: number;
  sessions?: {
    type: string;
    typeInFile: string;
    deviceStartUtc: string;
    deviceElapsedSeconds: number;
    deviceDistanceM: number;
  }[];
};

export type HistoryReference = {
  format: "running-page-json";
  totalsByLocalYear: Record<string, { count: number; deviceDistanceM: number }>;
};

type FileReference =
  | (Reference & { format: "gpx" | "tcx" | "fit" })
  | { format: "apple-health-xml"; workouts: Reference[] }
  | HistoryReference;

/** By path within the folder. */
export function readExpected(folder: string): [string, FileReference][] {
  return Object.entries(JSON.parse(readFileSync(join(folder, "expected.json"), "utf8")).files);
}

/** No problem, or one. */
export function compare(
  what: string,
  actual: number | null,
  expected: number,
  tolerance: number,
): string[] {
  const isNear = Math.abs((actual ?? 0) - expected) <= tolerance;
  return isNear ? [] : [`${what} is ${actual}, not ${expected} ± ${tolerance.toPrecision(2)}`];
}
