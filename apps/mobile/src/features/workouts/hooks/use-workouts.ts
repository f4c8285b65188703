import type { Period, Workout } from "@route-receipt/workout";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { store } from "@/db";

import { readWorkoutsIn } from "../data/read-workouts";

export function useWorkoutsIn({
  first,
  last,
}: Pick<Period, "first" | "last">): UseQueryResult<Workout[]> {
  return useQuery({
    queryKey: ["workouts", "between", first, last],
    queryFn: () => readWorkoutsIn(store, { first, last }),
    placeholderData: keepPreviousData,
  });
}
