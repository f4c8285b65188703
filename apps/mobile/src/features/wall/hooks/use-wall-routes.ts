import { useIsFocused } from "@react-navigation/native";
import type { WallRoute } from "@route-receipt/wall";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { store } from "@/db";
import { isAtWork, syncState } from "@/src/features/health/sync";
import { useScreenVeil } from "@/src/features/privacy/hooks/use-veil";
import { useSignal } from "@/src/lib/use-signal";

import { readWall } from "../data/read-wall";
import { areSameRoutes } from "../domain/same-routes";

/** The wall fills in as an import goes, up to this many routes; the rest appear when it ends. */
const MOST_FOLLOWED = 100;

export function useWallRoutes(): UseQueryResult<WallRoute[]> {
  const veil = useScreenVeil();
  const isFocused = useIsFocused();
  const isImporting = isAtWork(useSignal(syncState));
  return useQuery({
    queryKey: ["workouts", "wall", veil],
    queryFn: () => readWall(store, veil),
    // Each batch of an import would have the whole history read and painted again.
    enabled: ({ state }) =>
      isFocused && !(isImporting && (state.data?.length ?? 0) > MOST_FOLLOWED),
    // A write that leaves the wall as it was must not send the camera home.
    structuralSharing: (before, after) =>
      before && areSameRoutes(before as WallRoute[], after as WallRoute[]) ? before : after,
  });
}
