import { useMutation, useQuery } from "@tanstack/react-query";

import { store } from "@/db";

import { type Merge, mergeCities, readCities, renameCity } from "../data/cities";
import type { City } from "../domain/city";

const NONE: City[] = [];

export function useCities(): City[] {
  return (
    useQuery({ queryKey: ["workouts", "cities"], queryFn: () => readCities(store) }).data ?? NONE
  );
}

export function useRenameCity() {
  return useMutation({ mutationFn: (city: Pick<City, "id" | "name">) => renameCity(store, city) });
}

export function useMergeCities() {
  return useMutation({ mutationFn: (merge: Merge) => mergeCities(store, merge) });
}
