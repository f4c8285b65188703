export const LIMITS = {
  workouts: 50_000,
  pointsPerWorkout: 500_000,
  workoutFileBytes: 200e6,
  healthExportBytes: 10e9,
} as const;
