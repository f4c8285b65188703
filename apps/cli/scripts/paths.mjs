import { join } from "node:path";

export const ROOT = join(import.meta.dirname, "../../..");
export const DIST = join(ROOT, "apps/cli/dist");
/** The source files of the last build, one a line. */
export const INPUTS_LIST = join(DIST, "inputs.txt");
