import { queryOptions, useQuery } from "@tanstack/react-query";

import { queryClient } from "@/src/lib/query-client";
import { loadSkia } from "@/src/lib/skia";

type StageModule = typeof import("./components/sheet-stage");

/** Long enough for Home to be on screen. */
const WARM_UP_AFTER_MS = 1500;

// A query, since `lazy` suspends even for a module that is loaded, and that costs 300 ms.
const stageQuery = queryOptions({
  queryKey: ["wall stage"],
  queryFn: (): Promise<StageModule> => loadSkia().then(() => import("./components/sheet-stage")),
  gcTime: Infinity,
});

export function useStage(): StageModule | undefined {
  return useQuery({ ...stageQuery, throwOnError: true }).data;
}

/** Has Skia ready before the wall is opened. If that fails, the wall asks again and says so. */
export function warmUpStage(): () => void {
  const timer = setTimeout(() => queryClient.prefetchQuery(stageQuery), WARM_UP_AFTER_MS);
  return () => clearTimeout(timer);
}
