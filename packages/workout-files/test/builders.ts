import type { RoutePoint } from "@route-receipt/workout";
import { strToU8 } from "fflate";
import { FitBaseType, FitEncoder } from "fit-file-parser/encoder";

import { fileFromBytes, type Found, type ReadOptions, readWorkoutFiles, type Skip } from "../src";

// Made-up workout files, written the way real devices write them.

export type Content = string | Uint8Array;

export const bytesOf = (content: Content): Uint8Array =>
  typeof content === "string" ? strToU8(content) : content;

const iso = (timeMs: number): string => new Date(timeMs).toISOString();
const secondsOf = (points: RoutePoint[]): number =>
  (points.at(-1)!.timeMs - points[0].timeMs) / 1000;

export async function readAll(files: Record<string, Content>, options?: ReadOptions) {
  const sources = Object.entries(files).map(([name, content]) =>
    fileFromBytes(name, bytesOf(content)),
  );
  const found: Found[] = [];
  const skipped: Skip[] = [];
  for await (const finding of readWorkoutFiles(sources, options)) {
    if ("reason" in finding) skipped.push(finding);
    else found.push(finding);
  }
  return { found, workouts: found.map(({ workout }) => workout), skipped };
}

export function trkOf(segments: RoutePoint[][], type?: string): string {
  const trkpt = ({ lat, lon, timeMs, altM }: RoutePoint) =>
    `      <trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">
        <ele>${(altM ?? 20).toFixed(1)}</ele>${Number.isNaN(timeMs) ? "" : `\n        <time>${iso(timeMs)}</time>`}
      </trkpt>`;
  return `  <trk>
    <name>Morning &amp; coffee</name>${type ? `\n    <type>${type}</type>` : ""}
${segments.map((points) => `    <trkseg>\n${points.map(trkpt).join("\n")}\n    </trkseg>`).join("\n")}
  </trk>`;
}

export function gpxAround(body: string, creator = "Test Watch"): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${creator}" xmlns="http://www.topografix.com/GPX/1/1">
${body}
</gpx>
`;
}

export function gpxOf(
  points: RoutePoint[],
  { type, creator }: { type?: string; creator?: string } = {},
) {
  return gpxAround(trkOf([points], type), creator);
}

type TcxLap = { tracks: RoutePoint[][]; distanceM: number };

export function tcxOf(laps: TcxLap[], sport = "Running"): string {
  const position = ({ lat, lon }: RoutePoint) =>
    Number.isNaN(lat)
      ? ""
      : `<Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>`;
  const track = (points: RoutePoint[]) =>
    `<Track>${points.map((point) => `\n<Trackpoint><Time>${iso(point.timeMs)}</Time>${position(point)}<DistanceMeters>1</DistanceMeters></Trackpoint>`).join("")}</Track>`;
  const lap = ({ tracks, distanceM }: TcxLap) => `<Lap StartTime="${iso(tracks[0][0].timeMs)}">
<TotalTimeSeconds>${tracks.reduce((sum, points) => sum + secondsOf(points), 0)}</TotalTimeSeconds>
<DistanceMeters>${distanceM}</DistanceMeters>
<Calories>50</Calories>
${tracks.map(track).join("\n")}
</Lap>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Activities><Activity Sport="${sport}"><Id>${iso(laps[0].tracks[0][0].timeMs)}</Id>
${laps.map(lap).join("\n")}
<Creator><Name>Test Watch</Name><UnitId>7</UnitId></Creator>
</Activity></Activities>
</TrainingCenterDatabase>
`;
}

export const FIT_SPORTS = { run: 1, ride: 2, transition: 3, swim: 5, training: 10, hike: 17 };
export const FIT_SUB_SPORTS = { treadmill: 1, strength: 20, virtual: 58 };
export const FIT_FILE_TYPES = { settings: 2, activity: 4, course: 6, monitoring: 32 };

type FitLeg = { sport?: number; subSport?: number; segments: RoutePoint[][]; distanceM: number };
type FitOptions = {
  fileType?: number;
  serial?: number;
  utcOffsetMinutes?: number;
  sessions?: boolean;
};

export function fitOf(
  legs: FitLeg[],
  {
    fileType = FIT_FILE_TYPES.activity,
    serial = 7,
    utcOffsetMinutes = 60,
    sessions = true,
  }: FitOptions = {},
): Uint8Array {
  const field = (baseType: FitBaseType, size: number) => (number: number, value: number) => ({
    number,
    size,
    baseType,
    value: Math.round(value),
  });
  const [byte, u16, u32, s32] = [
    field(FitBaseType.Enum, 1),
    field(FitBaseType.Uint16, 2),
    field(FitBaseType.Uint32, 4),
    field(FitBaseType.Sint32, 4),
  ];
  const time = (number: number, timeMs: number) =>
    u32(number, FitEncoder.toFitTimestamp(new Date(timeMs)));
  const semicircles = (degrees: number) =>
    Number.isNaN(degrees) ? 0x7fffffff : (degrees * 2 ** 31) / 180;

  const fit = new FitEncoder();
  fit.writeMessage(0, [
    u16(1, 1),
    u16(2, 2697),
    byte(0, fileType),
    field(FitBaseType.Uint32z, 4)(3, serial),
  ]);
  for (const { sport = FIT_SPORTS.run, subSport = 0, segments, distanceM } of legs) {
    for (const points of segments) {
      fit.writeMessage(21, [time(253, points[0].timeMs), byte(0, 0), byte(1, 0)]);
      for (const { timeMs, lat, lon } of points)
        fit.writeMessage(20, [
          time(253, timeMs),
          s32(0, semicircles(lat)),
          s32(1, semicircles(lon)),
        ]);
      fit.writeMessage(21, [time(253, points.at(-1)!.timeMs), byte(0, 0), byte(1, 4)]);
    }
    const all = segments.flat();
    const timerSeconds = segments.reduce((sum, points) => sum + secondsOf(points), 0);
    if (!sessions) continue;
    fit.writeMessage(18, [
      time(2, all[0].timeMs),
      byte(5, sport),
      byte(6, subSport),
      u32(7, secondsOf(all) * 1000),
      u32(8, timerSeconds * 1000),
      u32(9, distanceM * 100),
    ]);
    const endMs = all.at(-1)!.timeMs;
    fit.writeMessage(34, [time(253, endMs), time(5, endMs + utcOffsetMinutes * 60_000)]);
  }
  return fit.close();
}

export const healthDate = (timeMs: number): string =>
  `${iso(timeMs).slice(0, 19).replace("T", " ")} +0000`;

export function healthWorkoutOf(
  { startMs, endMs }: { startMs: number; endMs: number },
  { activity = "Running", attributes = "", children = "" } = {},
): string {
  const start = `<Workout workoutActivityType="HKWorkoutActivityType${activity}" sourceName="Ana’s Watch" device="&lt;&lt;HKDevice: 0x1&gt;, name:Watch>" ${attributes} startDate="${healthDate(startMs)}" endDate="${healthDate(endMs)}"`;
  return children ? ` ${start}>\n${children}\n </Workout>\n` : ` ${start}/>\n`;
}

export const routeReference = (name: string): string =>
  `<WorkoutRoute sourceName="Watch"><FileReference path="/workout-routes/${name}"/></WorkoutRoute>`;

/** With the faults of iOS 16: a DTD that is not well-formed, and a control character. */
export const HEALTH_HEAD = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE HealthData [
<!ELEMENT Workout ((MetadataEntry|WorkoutEvent|WorkoutRoute)*)>
<!ATTLIST Workout\n  workoutActivityType CDATA #REQUIRED\u000b
<!ELEMENT WorkoutEvent EMPTY>>
]>
<HealthData locale="en_US">
`;
export const HEALTH_RECORD = ` <Record type="HKQuantityTypeIdentifierHeartRate" sourceName="Ana’s Watch" unit="count/min" startDate="2026-05-03 06:30:00 +0000" endDate="2026-05-03 06:30:00 +0000" value="72">
  <MetadataEntry key="HKMetadataKeyHeartRateMotionContext" value="0"/>
 </Record>
`;
export const HEALTH_TAIL = "</HealthData>\n";

export const healthExportOf = (...workouts: string[]): string =>
  HEALTH_HEAD + HEALTH_RECORD + workouts.join("") + HEALTH_TAIL;
