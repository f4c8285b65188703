import { useIsFocused } from "@react-navigation/native";
import type { WallRoute } from "@route-receipt/wall";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { store } from "@/db";
import { useScreenVeil } from "@/src/features/privacy/hooks/use-veil";

import { readWall } from "../data/read-wall";
import { areSameRoutes } from "../domain/same-routes";

export function useWallRoutes(): UseQueryResult<WallRoute[]> {
  const veil = useScreenVeil();
  return useQuery({
    queryKey: ["workouts", "wall", veil],
    queryFn: () => readWall(store, veil),
    // Out of sight, an import would have the whole history read again for each batch.
    enabled: useIsFocused(),
    // A write that leaves the wall as it was must not send the camera home.
    structuralSharing: (before, after) =>
      before && areSameRoutes(before as WallRoute[], after as WallRoute[]) ? before : after,
  });
}
