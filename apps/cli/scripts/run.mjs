// `npm run cli`: runs the same bundle that npm installs, and builds it first if its sources changed.
import { execSync } from "node:child_process";
import { existsSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import { DIST, INPUTS_LIST, ROOT } from "./paths.mjs";

function isBuildCurrent() {
  if (!existsSync(INPUTS_LIST)) return false;
  const builtMs = statSync(INPUTS_LIST).mtimeMs;
  return readFileSync(INPUTS_LIST, "utf8")
    .split("\n")
    .every((path) => statSync(join(ROOT, path), { throwIfNoEntry: false })?.mtimeMs < builtMs);
}

// Standard output is kept for the command's own result.
if (!existsSync(join(ROOT, "node_modules")))
  execSync("node scripts/install.mjs", { cwd: ROOT, stdio: ["ignore", 2, 2] });
if (!isBuildCurrent()) await import("./build.mjs");

// npm moves to the root, but the user's paths are relative to where they stand.
process.chdir(process.env.INIT_CWD ?? ".");
await import(pathToFileURL(join(DIST, "route-receipt.js")).href);
