import zoneAt from "@photostructure/tz-lookup";

import { deviceOffsetMinutes } from "./calendar";
import type { Position } from "./geo";

const MAX_OFFSET_MINUTES = 14 * 60;

export type ZoneHints = { timeZone?: string; utcOffsetMinutes?: number };

// Making a formatter costs a hundred times more than using one.
const zoneClocks = new Map<string, Intl.DateTimeFormat | null>();

function makeZoneClock(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
  } catch {
    return null; // A source may name a zone that this device does not know.
  }
}

export function offsetInZone(timeZone: string, instantMs: number): number | undefined {
  if (!zoneClocks.has(timeZone)) zoneClocks.set(timeZone, makeZoneClock(timeZone));
  const reading = zoneClocks.get(timeZone)?.format(instantMs).match(/\d+/g);
  if (!reading) return undefined;

  const [day, hour, minute] = reading.map(Number);
  const utc = new Date(instantMs);
  const offset = (hour - utc.getUTCHours()) * 60 + minute - utc.getUTCMinutes();
  return day === utc.getUTCDate() ? offset : offset - Math.sign(offset) * 24 * 60;
}

/** The source's own word first, then the route's position, then this device. */
export function resolveUtcOffset(
  instantMs: number,
  hints: ZoneHints,
  start: Position | null,
): number {
  const { timeZone, utcOffsetMinutes } = hints;
  const isPossible =
    utcOffsetMinutes !== undefined && Math.abs(utcOffsetMinutes) <= MAX_OFFSET_MINUTES;
  return (
    (timeZone ? offsetInZone(timeZone, instantMs) : undefined) ??
    (isPossible ? Math.round(utcOffsetMinutes) : undefined) ??
    (start ? offsetInZone(zoneAt(start.lat, start.lon), instantMs) : undefined) ??
    deviceOffsetMinutes(instantMs)
  );
}
