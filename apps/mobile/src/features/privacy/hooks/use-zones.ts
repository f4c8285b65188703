import type { Position, PrivacyZone } from "@route-receipt/workout";
import { keepPreviousData, useMutation, useQuery, useSuspenseQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { store } from "@/db";
import { showToast } from "@/src/lib/toast";

import { useScreenVeil } from "./use-veil";
import { readSurroundings } from "../data/surroundings";
import { deleteZone, hidePlace, readZones, saveZone } from "../data/zones";

export function useZones(): PrivacyZone[] {
  return useSuspenseQuery({ queryKey: ["zones", "list"], queryFn: () => readZones(store) }).data;
}

export function useSurroundings() {
  const veil = useScreenVeil();
  return useQuery({
    queryKey: ["workouts", "surroundings", veil],
    queryFn: () => readSurroundings(store, veil),
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}

export function useSaveZone() {
  return useMutation({ mutationFn: (zone: PrivacyZone) => saveZone(store, zone) });
}

export function useHidePlace() {
  return useMutation({ mutationFn: (place: Position) => hidePlace(store, place) });
}

export function useDeleteZone() {
  const { t } = useTranslation("privacy");
  const { mutate: putBack } = useSaveZone();
  return useMutation({
    mutationFn: ({ id }: PrivacyZone) => deleteZone(store, id),
    onSuccess: (_, zone) =>
      showToast(t("deleted", { label: zone.label }), {
        label: t("undo"),
        onPress: () => putBack(zone),
      }),
  });
}
