import { NO_VEIL, type Veil } from "@route-receipt/workout";
import { queryOptions, useSuspenseQuery } from "@tanstack/react-query";

import { store } from "@/db";
import { useSettings } from "@/src/features/settings/hooks/use-settings";

import { readSharingVeil } from "../data/veil";

export const veilQuery = queryOptions({
  queryKey: ["zones", "veil"],
  queryFn: () => readSharingVeil(store),
  structuralSharing: true,
  gcTime: Infinity,
});

export function useSharingVeil(): Veil {
  return useSuspenseQuery(veilQuery).data;
}

/** Put it in the key of any query that reads outlines, so that a changed zone applies at once. */
export function useScreenVeil(): Veil {
  const veil = useSharingVeil();
  return useSettings().hideZonesOnPhone ? veil : NO_VEIL;
}
