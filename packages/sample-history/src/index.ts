export { draftOf, type PlannedWorkout, sampleHistory, standardHistory } from "./history";
