import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import polyline from "@mapbox/polyline";

import type { Position } from "@route-receipt/workout";

/** One workout of a corpus's long history. */
export type Activity = {
  run_id: number;
  type: string;
  distance: number;
  moving_time: string;
  start_date: string;
  start_date_local: string;
  summary_polyline: string | null;
};

export function readActivities(path: string): Activity[] {
  return JSON.parse(gunzipSync(readFileSync(path)).toString());
}

export function positionsIn(summaryLine: string): Position[] {
  return polyline.decode(summaryLine).map(([lat, lon]) => ({ lat, lon }));
}
