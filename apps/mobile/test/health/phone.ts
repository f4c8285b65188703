import type { Pause, RoutePoint, WorkoutType } from "@route-receipt/workout";

export type Entry = {
  id: string;
  type: WorkoutType | "yoga";
  startMs: number;
  endMs: number;
  pauses: Pause[];
  distanceM?: number;
  points?: RoutePoint[];
  /** Only on what this app saved. */
  mark?: string;
};

const atFirst = () => ({
  entries: new Map<string, Entry>(),
  /** The id of each change, in order. Anchors and change tokens are places in it. */
  log: [] as string[],
  access: "granted" as "granted" | "denied" | "unasked",
  sharesRoutes: true,
  sharesFromMs: 0,
  isLocked: false,
  callsLeft: Infinity,
  tokensExpireBelow: 0,
  failsNextRouteWrite: false,
  routeReads: 0,
  liveProxies: 0,
});

/** What a phone's health store holds. Both faked libraries answer from it. */
export const phone = atFirst();

export const resetPhone = () => void Object.assign(phone, atFirst());

export function putEntry(entry: Entry) {
  phone.entries.set(entry.id, entry);
  phone.log.push(entry.id);
}

export function removeEntry(id: string) {
  phone.entries.delete(id);
  phone.log.push(id);
}

export function changesFrom(from: number, limit: number) {
  const slice = phone.log.slice(from, from + limit);
  const ids = [...new Set(slice)];
  return {
    present: ids.flatMap((id) => phone.entries.get(id) ?? []),
    deletedIds: ids.filter((id) => !phone.entries.has(id)),
    next: from + slice.length,
  };
}

/** Both stores work it out so. */
export function activeSecondsOf({ startMs, endMs, pauses }: Entry) {
  return pauses.reduce((ms, pause) => ms - (pause.endMs - pause.startMs), endMs - startMs) / 1000;
}
