import {
  pausesBetween,
  LIMITS,
  type RoutePoint,
  trackFromSegments,
  withoutPauses,
  type WorkoutDraft,
} from "@route-receipt/workout";
import FitParser, {
  FitEncoder,
  getFitGarminProductDisplayName,
  type ParsedFit,
} from "fit-file-parser";

import { Unreadable } from "../skips";
import { draftFrom, type Provenance } from "./draft";
import { sportNamed } from "./sport";

type Session = NonNullable<ParsedFit["sessions"]>[number];

/** FIT keeps earlier times for "seconds since the device was switched on". */
const FIRST_REAL_TIME_MS = Date.UTC(1989, 11, 31) + 0x10000000 * 1000;
/** Legs of one race follow each other to within this. */
const LEG_SLACK_MS = 60_000;

/** Weight, monitoring, metrics, sleep and heart-rate variability. */
const DIARY_FILE_TYPES = new Set<number | undefined>([9, 15, 28, 32, 44, 49, 68]);

const timeOf = (date: Date | undefined): number => Number(date ?? NaN);

/** The parser's forgiving mode, which real devices need, would not notice either fault. */
function checkIntact(bytes: Uint8Array): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const dataEnd = bytes[0] + view.getUint32(4, true);
  if (dataEnd + 2 > bytes.length) throw new Unreadable("cutOff");
  if (FitEncoder.calculateCRC(bytes.subarray(0, dataEnd)) !== view.getUint16(dataEnd, true))
    throw new Unreadable("damaged", "wrong checksum");
}

/**
 * The type that a file gives itself in its first message. Most files in Garmin's export hold sleep
 * or steps, and this spares parsing them.
 */
function fileTypeOf(bytes: Uint8Array): number | undefined {
  const definition = bytes[0];
  const isFileId =
    (bytes[definition] & 0xe0) === 0x40 && !bytes[definition + 3] && !bytes[definition + 4];
  const fieldsEnd = definition + 6 + 3 * bytes[definition + 5];
  if (!isFileId || bytes[fieldsEnd] !== (bytes[definition] & 0x0f)) return undefined;
  for (let field = definition + 6, value = fieldsEnd + 1; field < fieldsEnd; field += 3) {
    if (bytes[field] === 0) return bytes[value];
    value += bytes[field + 1];
  }
}

function provenanceOf({ file_ids }: ParsedFit): Provenance {
  const { manufacturer, product, product_name, serial_number } = file_ids?.[0] ?? {};
  const maker = String(manufacturer ?? "FIT")
    .replaceAll("_", " ")
    .replace(/\b\w/g, (letter) => letter.toUpperCase());
  const model = manufacturer === "garmin" ? getFitGarminProductDisplayName(product) : product_name;
  return {
    format: "fit",
    app: model?.toLowerCase().startsWith(maker.toLowerCase()) ? model : `${maker} ${model ?? ""}`,
    serial: serial_number,
  };
}

/** A device that lost power leaves records and no session. */
function sessionsOf({ sessions, sports }: ParsedFit): Session[] {
  if (!sessions?.length) return [{ sport: sports?.[0]?.sport, sub_sport: sports?.[0]?.sub_sport }];
  return [...sessions].sort((a, b) => timeOf(a.start_time) - timeOf(b.start_time));
}

function draftsOf(fit: ParsedFit): WorkoutDraft[] {
  const points = (fit.records ?? []).map((record): RoutePoint => ({
    timeMs: timeOf(record.timestamp),
    lat: record.position_lat ?? NaN,
    lon: record.position_long ?? NaN,
    altM: record.enhanced_altitude ?? record.altitude,
  }));
  if (points.length > LIMITS.pointsPerWorkout) throw new Unreadable("tooManyPoints");
  const pauses = pausesBetween(
    (fit.events ?? [])
      .filter(({ event, event_type }) => event === "timer" && event_type !== "marker")
      .map(({ timestamp, event_type }) => ({
        timeMs: timeOf(timestamp),
        stops: event_type !== "start",
      })),
  );
  const offsetMs = timeOf(fit.activity?.local_timestamp) - timeOf(fit.activity?.timestamp);
  const provenance = provenanceOf(fit);

  return sessionsOf(fit).map((session, leg, sessions) => {
    const statedStartMs = timeOf(session.start_time);
    const nextStartMs = timeOf(sessions[leg + 1]?.start_time) || Infinity;
    const elapsedMs = (session.total_elapsed_time ?? NaN) * 1000;
    const own = points.filter(
      ({ timeMs }) => (leg === 0 || timeMs >= statedStartMs) && timeMs < nextStartMs,
    );
    // A leg that would run on into the next has a wrong start. Its first record knows better.
    const isStartTrue =
      statedStartMs > 0 && !(statedStartMs + elapsedMs > nextStartMs + LEG_SLACK_MS);
    const startMs = isStartTrue ? statedStartMs : (own[0]?.timeMs ?? statedStartMs);
    const endMs = elapsedMs > 0 ? startMs + elapsedMs : own.at(-1)?.timeMs;
    if (!(startMs >= FIRST_REAL_TIME_MS)) throw new Unreadable("noTimes");

    return draftFrom(provenance, {
      ...sportNamed([session.sport, session.sub_sport].join(" ")),
      startMs,
      endMs: endMs && Math.min(endMs, nextStartMs),
      utcOffsetMinutes: Number.isNaN(offsetMs) ? undefined : offsetMs / 60_000,
      activeSeconds: session.total_timer_time,
      distanceM: session.total_distance,
      energyKcal: session.total_calories,
      climbM: session.total_ascent,
      track: withoutPauses(
        trackFromSegments([own.filter(({ lat }) => !Number.isNaN(lat))]),
        pauses,
      ),
    });
  });
}

/** One draft for each leg. Files of sleep, steps or settings give none. */
export async function readFit(bytes: Uint8Array<ArrayBuffer>): Promise<WorkoutDraft[]> {
  if (DIARY_FILE_TYPES.has(fileTypeOf(bytes))) return [];
  checkIntact(bytes);
  const chained = await new FitParser({ force: true }).parseFilesAsync(bytes.buffer);
  return chained.flatMap((fit) => {
    const type = fit.file_ids?.[0]?.type;
    if (type === "course") throw new Unreadable("plannedRoute");
    const hasWorkout = fit.sessions?.length || (type === "activity" && fit.records?.length);
    return hasWorkout ? draftsOf(fit) : [];
  });
}
