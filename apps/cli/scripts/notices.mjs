import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { ROOT } from "./paths.mjs";

const PLACES =
  "Place names from GeoNames, geonames.org, filtered and repacked. They are under CC BY 4.0, " +
  "creativecommons.org/licenses/by/4.0. Region names from Natural Earth, in the public domain.";

const read = (path) => readFileSync(join(ROOT, path), "utf8").trim();

function libraryNotice(folder) {
  const { name, version, license } = JSON.parse(read(`${folder}/package.json`));
  const texts = readdirSync(join(ROOT, folder))
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .map((file) => `\`\`\`text\n${read(`${folder}/${file}`)}\n\`\`\``);
  return [`## ${name} ${version}`, `Licence: ${license}`, ...texts].join("\n\n");
}

/** The notices of the fonts, the place list and each library among a bundle's source files. */
export function noticesFor(sourcePaths) {
  const folders = sourcePaths.flatMap(
    (path) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
  );
  const parts = [
    read("packages/receipt/src/type/faces/LICENSE.md"),
    "# Places",
    PLACES,
    "# Libraries",
    ...[...new Set(folders)].sort().map(libraryNotice),
  ];
  return `${parts.join("\n\n")}\n`;
}
