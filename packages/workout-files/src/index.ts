export { type Found, type ReadOptions, readWorkoutFiles } from "./read";
export { explainSkip, type Skip, type SkipReason } from "./skips";
export { fileFromBytes, type SourceFile } from "./source-file";
