import type { SourceFile } from "@route-receipt/workout-files";

/** Files to import, and how to let go of them afterwards. */
export type Selection = { files: SourceFile[]; release(): void };
