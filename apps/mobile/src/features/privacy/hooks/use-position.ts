import type { Position } from "@route-receipt/workout";
import { useQuery } from "@tanstack/react-query";
import { Accuracy, getCurrentPositionAsync } from "expo-location";

import { useLocationAccess } from "@/src/features/permissions/hooks/use-access";
import { within } from "@/src/lib/within";

const FIX_LIMIT_MS = 20_000;

async function readPosition(): Promise<Position> {
  const { coords } = await within(
    FIX_LIMIT_MS,
    getCurrentPositionAsync({ accuracy: Accuracy.High }),
  );
  return { lat: coords.latitude, lon: coords.longitude };
}

/** One fix, and only where access was given already. A rough one would put a zone in the wrong place. */
export function usePosition(): Position | undefined {
  const access = useLocationAccess();
  return useQuery({
    queryKey: ["position"],
    queryFn: readPosition,
    enabled: access?.grant === "granted" && access.precise,
    gcTime: 0,
  }).data;
}
