import type { Workout } from "@route-receipt/workout";
import { AppState, Platform } from "react-native";

import { store } from "@/db";
import { notifyOfWorkout } from "@/src/features/notifications/notify";
import { deleteWorkoutsFrom } from "@/src/features/workouts/data/edit-workouts";
import { readHoldings } from "@/src/features/workouts/data/holdings";
import { isFlagSet, setFlag } from "@/src/lib/flags";
import { queryClient } from "@/src/lib/query-client";
import { navigator } from "@/src/lib/routes";
import { createSignal } from "@/src/lib/signal";

import { importHealth, type ImportOptions, type ImportProgress } from "./data/import-health";
import { saveRoutes, settleRoute } from "./data/import-routes";
import { hasOtherAppsWorkouts, readNewestMissing } from "./data/records";
import { HealthBusyError, mayRead } from "./domain/health-store";
import { mayPrintOver, type Prompter } from "./domain/printing";
import { openSampleModule } from "./sample/availability";
import { healthStore } from "./stores/health-store";

type SyncState =
  | { step: "checking" | "idle" }
  | ImportProgress
  | { step: "waiting"; reason: HealthBusyError["reason"] }
  | { step: "incomplete"; unreadRouteCount: number }
  | { step: "failed"; error: unknown };

export const syncState = createSignal<SyncState>({ step: "checking" });

/** The last import was allowed to read, and nothing has ever come from another app. */
export const healthLooksEmpty = createSignal(false);

let lastTask: Promise<void> = Promise.resolve();
let queuedCount = 0;
let sampleRun = new AbortController();

function stateAfter(error: unknown): SyncState {
  return error instanceof HealthBusyError
    ? { step: "waiting", reason: error.reason }
    : { step: "failed", error };
}

/** Tasks run one after another and never reject: how the last one ended is the state. */
function enqueue(task: () => Promise<SyncState>): Promise<void> {
  queuedCount++;
  lastTask = lastTask.then(async () => {
    syncState.set({ step: "checking" });
    const ending = await task().catch(stateAfter);
    await queryClient.invalidateQueries({ queryKey: ["workouts", "health"] });
    if (--queuedCount === 0) syncState.set(ending);
  });
  return lastTask;
}

function present(workout: Workout, prompter: Prompter, isFirstImport: boolean): void {
  if (AppState.currentState === "background") {
    if (!isFirstImport) void notifyOfWorkout(workout);
  } else if (mayPrintOver(navigator.getCurrentRoute(), prompter)) {
    navigator.navigate("Receipt", { workoutId: workout.id, print: true });
  }
}

function reporting(prompter: Prompter): ImportOptions {
  return {
    onProgress: syncState.set,
    onNewest: (workout, { isFirstImport }) => present(workout, prompter, isFirstImport),
  };
}

async function runSample(prompter: Prompter): Promise<void> {
  const { signal } = sampleRun;
  const sample = await openSampleModule?.();
  // Made anew each day, the sample would otherwise print a receipt at every launch.
  const options = prompter === "user" ? reporting(prompter) : { onProgress: syncState.set };
  await sample?.loadSample(store, { ...options, signal });
}

/** A browser starts with the sample. A development build keeps it up once it has been asked for. */
async function keepSampleUp(prompter: Prompter): Promise<void> {
  if (!openSampleModule || (await isFlagSet("sample-removed"))) return;
  const holdings = await readHoldings(store);
  if (holdings === "own") await setFlag("sample-removed");
  else if (holdings === "sample" || Platform.OS === "web") await runSample(prompter);
}

async function bringUpToDate(prompter: Prompter): Promise<SyncState> {
  const outcome = mayRead(await healthStore.readAccess())
    ? await importHealth(store, healthStore, {
        ...reporting(prompter),
        looksForUnseenRoutes: prompter === "user",
      })
    : null;
  healthLooksEmpty.set(outcome !== null && !(await hasOtherAppsWorkouts(store, "health")));
  await keepSampleUp(prompter);
  return outcome?.unreadRouteCount
    ? { step: "incomplete", unreadRouteCount: outcome.unreadRouteCount }
    : { step: "idle" };
}

/** Imports whatever is new. Settles when the import has ended, well or badly. */
export function syncHealth(prompter: Prompter): Promise<void> {
  return enqueue(() => bringUpToDate(prompter));
}

/** Asks for the newest withheld route. If the user allows them all, the import then reads the rest. */
export function askForRoutes(): Promise<void> {
  return enqueue(async () => {
    const stored = await readNewestMissing(store, "withheld");
    const answer = stored && (await healthStore.requestRoute?.(stored.record.recordId));
    if (stored && answer) await saveRoutes(store, [settleRoute(stored, answer, Date.now())]);
    return bringUpToDate("user");
  });
}

export function addSample(): Promise<void> {
  return enqueue(async () => {
    await runSample("user");
    return { step: "idle" };
  });
}

export async function removeSample(): Promise<void> {
  await setFlag("sample-removed");
  sampleRun.abort();
  await enqueue(async () => {
    sampleRun = new AbortController();
    await deleteWorkoutsFrom(store, "sample");
    return { step: "idle" };
  });
}

export function isAtWork({ step }: SyncState): boolean {
  return step === "checking" || step === "workouts" || step === "routes";
}
