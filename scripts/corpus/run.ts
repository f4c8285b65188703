import { existsSync } from "node:fs";
import { join, resolve } from "node:path";

import { checkHistories } from "./history";
import { checkRecorder } from "./recorder";
import type { Step } from "./step";
import { checkStreetPacks } from "./street-packs";
import { checkWorkoutFiles } from "./workout-files";

const STEPS: Step[] = [checkWorkoutFiles, checkHistories, checkStreetPacks, checkRecorder];

const [path] = process.argv.slice(2);
const folder = resolve(process.env.INIT_CWD ?? ".", path ?? "");
if (!path || !existsSync(join(folder, "expected.json"))) {
  console.error(
    "Usage: npm run test:corpus -- DIR, where DIR holds expected.json and the files it names.",
  );
  process.exit(2);
}

let [passedCount, failedCount] = [0, 0];
for (const step of STEPS) {
  try {
    for await (const { name, problems, note } of step(folder)) {
      if (problems.length === 0) passedCount++;
      else failedCount++;
      if (problems.length > 0) console.log(`FAIL ${name}: ${problems.join("; ")}`);
      else if (note) console.log(`ok   ${name}: ${note}`);
    }
  } catch (error) {
    failedCount++;
    console.log(`FAIL ${step.name}:`, error);
  }
}
console.log(`${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
