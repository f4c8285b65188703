import { isRouteType, settleWorkout, stableId, type Workout } from "@route-receipt/workout";

import type { Store } from "@/db/store";
import type { HealthStore } from "@/src/features/health/domain/health-store";
import { readTracks } from "@/src/features/workouts/data/read-routes";
import { readWorkout } from "@/src/features/workouts/data/read-workouts";
import { saveWorkouts } from "@/src/features/workouts/data/save-workouts";

import { writeSession } from "./recordings";
import type { Odometer } from "../domain/odometer";
import { activeMsAt, advance, type Session } from "../domain/session";

const SOURCE_APP = "Route Receipt";

export function readWorkoutOf(store: Store, session: Session): Promise<Workout | null> {
  return readWorkout(store, stableId(session.id));
}

/** The distance is stated, not measured again, so that the receipt prints what the screen showed. */
export async function saveLocally(
  store: Store,
  session: Session,
  odometer: Odometer,
): Promise<Workout> {
  const { id, type, startMs, stoppedMs, lastSeenMs, utcOffsetMinutes } = session;
  const settled = settleWorkout({
    sourceId: id,
    sourceApp: SOURCE_APP,
    origin: "recorder",
    type,
    startMs,
    endMs: stoppedMs ?? lastSeenMs,
    utcOffsetMinutes,
    // Zero would count as not stated.
    activeSeconds: Math.max(1, Math.floor(activeMsAt(session, lastSeenMs) / 1000)),
    ...(isRouteType(type) && { distanceM: odometer.distanceM(), track: odometer.track() }),
  });
  if ("refused" in settled) throw new Error(`The recording was refused: ${settled.refused}`);
  await saveWorkouts(store, [settled]);
  return settled.workout;
}

/** Safe to repeat. Never rejects: a session that is not marked done is sent again at the next launch. */
export async function sendToHealth(
  store: Store,
  health: Pick<HealthStore, "saveWorkout">,
  session: Session,
  workout: Workout,
): Promise<"done" | "failed"> {
  const mark = (event: "succeed" | "fail"): Promise<void> =>
    writeSession(store, advance(session, event, session.lastSeenMs));
  try {
    const track = (await readTracks(store, [workout.id])).get(workout.id) ?? null;
    await health.saveWorkout({ workout, track, pauses: session.pauses });
    await mark("succeed");
    return "done";
  } catch (error) {
    console.warn("The workout was not written to the health store", error);
    await mark("fail").catch(console.warn);
    return "failed";
  }
}
