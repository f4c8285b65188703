import { useMutation, useSuspenseQuery } from "@tanstack/react-query";

import { store } from "@/db";

import { readSettings, writeSettings } from "../data/settings";
import type { Settings } from "../domain/settings";

/** Suspends only at launch, while the database opens. */
export function useSettings(): Settings {
  return useSuspenseQuery({
    queryKey: ["settings"],
    queryFn: () => readSettings(store),
    structuralSharing: true,
  }).data;
}

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  return useMutation({ mutationFn: (changes: Partial<Settings>) => writeSettings(store, changes) })
    .mutate;
}
