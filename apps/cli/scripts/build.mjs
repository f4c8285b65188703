// Bundles the command line and the packages that it uses into dist/, which is all that npm installs.
import { mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { build } from "esbuild";

import { noticesFor } from "./notices.mjs";
import { DIST, INPUTS_LIST, ROOT } from "./paths.mjs";

const { outputFiles, metafile } = await build({
  absWorkingDir: ROOT,
  entryPoints: { "route-receipt": "apps/cli/src/main.ts" },
  outdir: DIST,
  bundle: true,
  // Fonts, place names and the FIT profile are then parsed only by the runs that need them.
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  external: ["@resvg/resvg-js"],
  banner: {
    js: 'const require = process.getBuiltinModule("module").createRequire(import.meta.url);',
  },
  minify: true,
  metafile: true,
  write: false,
  logLevel: "error",
});

// Each file is swapped in whole, since another run may be starting from this folder.
mkdirSync(DIST, { recursive: true });
for (const { path, contents } of outputFiles) {
  const draft = join(DIST, `.${process.pid}`);
  writeFileSync(draft, contents, { mode: 0o755 });
  renameSync(draft, path);
}
for (const name of readdirSync(DIST).filter((file) => file.endsWith(".js"))) {
  if (!outputFiles.some(({ path }) => path === join(DIST, name)))
    rmSync(join(DIST, name), { force: true });
}
const sourcePaths = Object.keys(metafile.inputs);
writeFileSync(join(DIST, "NOTICES.md"), noticesFor(sourcePaths));
writeFileSync(INPUTS_LIST, sourcePaths.join("\n"));
