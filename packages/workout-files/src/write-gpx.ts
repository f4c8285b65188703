import {
  maskTrack,
  pointsIn,
  type RoutePoint,
  segmentsOf,
  type Track,
  type Veil,
  type Workout,
  type WorkoutType,
} from "@route-receipt/workout";

/** Garmin's names, which other services read too. */
const GPX_TYPES: Record<WorkoutType, string> = {
  run: "running",
  walk: "walking",
  hike: "hiking",
  ride: "cycling",
  elliptical: "elliptical",
  strength: "strength_training",
  other: "other",
};

function trkptOf({ lat, lon, altM, timeMs }: RoutePoint): string {
  const ele = typeof altM === "number" ? `<ele>${altM.toFixed(1)}</ele>` : "";
  const time = new Date(timeMs).toISOString().replace(".000Z", "Z");
  return `<trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${ele}<time>${time}</time></trkpt>`;
}

/**
 * A GPX file to share, or null if the whole route is hidden. It holds the visible points and the
 * type: no name, device, bounds or totals, and no text that came from a user or a file.
 */
export function writeGpx(
  { type, virtual }: Pick<Workout, "type" | "virtual">,
  track: Track,
  veil: Veil,
): string | null {
  const visible = maskTrack(track, veil);
  if (!visible) return null;
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Route Receipt" xmlns="http://www.topografix.com/GPX/1/1">',
    `<trk><type>${virtual ? "virtual_" : ""}${GPX_TYPES[type]}</type>`,
    ...segmentsOf(visible).map(
      (span) => `<trkseg>\n${pointsIn(visible, span).map(trkptOf).join("\n")}\n</trkseg>`,
    ),
    "</trk>",
    "</gpx>\n",
  ].join("\n");
}
