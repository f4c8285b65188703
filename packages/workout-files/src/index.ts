export { type Finding, type Found, type ReadOptions, readWorkoutFiles } from "./read";
export { explainSkip, type Skip, SKIP_WORDING, type SkipReason } from "./skips";
export { fileFromBytes, type SourceFile } from "./source-file";
