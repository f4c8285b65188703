import type { LocalDate, Period, Workout, WorkoutType } from "@route-receipt/workout";
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { store } from "@/db";

import { changeWorkoutType, setWorkoutHidden } from "../data/edit-workouts";
import {
  readCopiesOf,
  readHiddenWorkouts,
  readLatestWorkout,
  readStreak,
  readWorkoutsIn,
} from "../data/read-workouts";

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

export function useLatestWorkout(before?: LocalDate): UseQueryResult<Workout | null> {
  return useQuery({
    queryKey: ["workouts", "latest", before],
    queryFn: () => readLatestWorkout(store, before),
  });
}

export function useHiddenWorkouts(date: LocalDate): Workout[] {
  return (
    useQuery({
      queryKey: ["workouts", "hidden", date],
      queryFn: () => readHiddenWorkouts(store, date),
    }).data ?? []
  );
}

export function useCopiesOf(workout: Workout): Workout[] {
  return (
    useQuery({
      queryKey: ["workouts", "copies", workout.id],
      queryFn: () => readCopiesOf(store, workout),
    }).data ?? []
  );
}

export function useStreak(today: LocalDate): number {
  return (
    useQuery({ queryKey: ["workouts", "streak", today], queryFn: () => readStreak(store, today) })
      .data ?? 0
  );
}

export function useChangeType(id: string): (type: WorkoutType) => void {
  return useMutation({ mutationFn: (type: WorkoutType) => changeWorkoutType(store, id, type) })
    .mutate;
}

export function useSetHidden(id: string): (hidden: boolean) => void {
  return useMutation({ mutationFn: (hidden: boolean) => setWorkoutHidden(store, id, hidden) })
    .mutate;
}
