export {
  draftOf,
  type PlannedWorkout,
  sampleHistory,
  type SampleOptions,
  standardHistory,
} from "./history";
