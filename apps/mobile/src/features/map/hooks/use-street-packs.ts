import { useMutation, useQuery } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";

import { queryClient } from "@/src/lib/query-client";

import { MAP_KEY } from "./use-atlas";
import { deviceMapFiles } from "../data/device-map-files";
import { addStreetPack, readStreetPacks } from "../data/street-packs";

const refreshMaps = () => queryClient.invalidateQueries({ queryKey: [MAP_KEY] });

export function useStreetPacks() {
  return useQuery({ queryKey: [MAP_KEY, "packs"], queryFn: () => readStreetPacks(deviceMapFiles) });
}

/** Opens the file picker, and gives the new pack's name, or null if the user backs out. */
export function useAddStreetPack() {
  return useMutation({
    async mutationFn() {
      const { assets } = await getDocumentAsync();
      return assets && addStreetPack(deviceMapFiles, assets[0]);
    },
    onSuccess: refreshMaps,
    // The screen keeps the reason in view, where a toast would be gone before it was read.
    onError: () => {},
  });
}

export function useRemoveStreetPack() {
  return useMutation({ mutationFn: deviceMapFiles.removePack, onSuccess: refreshMaps });
}
