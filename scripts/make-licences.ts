// Gathers what the Licences screen shows. Run it with: npx tsx scripts/make-licences.ts
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { bundledLibraries, ROOT } from "./bundled-libraries";

const read = (path: string): string => readFileSync(join(ROOT, path), "utf8");

/** Licence files are wrapped for a terminal, and a phone wraps them again. */
function paragraphsOf(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=*]{4,}|^#+ /gm, "")
        .replace(/\s+/g, " ")
        .trim(),
    )
    .filter(Boolean);
}

const MAP_SOURCES = [
  [
    "OpenStreetMap",
    "ODbL-1.0",
    "Coastlines and street packs © OpenStreetMap contributors, openstreetmap.org/copyright.",
  ],
  ["GeoNames", "CC-BY-4.0", "Place names from GeoNames, geonames.org, filtered and repacked."],
  [
    "GSHHG",
    "LGPL-3.0-or-later",
    "Shorelines, lakes and rivers from GSHHG, by Paul Wessel and Walter H. F. Smith.",
  ],
];

const maps = [
  ...MAP_SOURCES.map(([name, licence, credit]) => ({
    name,
    licence,
    paragraphs: [credit, ...paragraphsOf(read(`apps/mobile/assets/maps/licences/${licence}.txt`))],
  })),
  {
    name: "Natural Earth",
    licence: "Public domain",
    paragraphs: ["Made with Natural Earth, naturalearthdata.com."],
  },
];

const fontNotices = read("packages/receipt/src/type/faces/LICENSE.md").matchAll(
  /^## (.+)\n+```text\n([^]+?)```/gm,
);
const fonts = [
  ...[...fontNotices].map(([, name, text]) => ({
    name,
    licence: text.includes("OPEN FONT LICENSE") ? "OFL-1.1" : "Its own notice",
    paragraphs: paragraphsOf(text),
  })),
  {
    name: "Ionicons",
    licence: "MIT",
    paragraphs: ["Icons by Ionic, ionic.io/ionicons, as bundled in @expo/vector-icons."],
  },
];

const libraries = bundledLibraries().map((name) => {
  const folder = `node_modules/${name}`;
  const { license: licence } = JSON.parse(read(`${folder}/package.json`));
  const file = readdirSync(join(ROOT, folder)).find((entry) => /^licen[cs]e/i.test(entry));
  const text = file ? read(`${folder}/${file}`) : `Published under the ${licence} licence.`;
  return { name, licence, paragraphs: paragraphsOf(text) };
});

writeFileSync(
  join(ROOT, "apps/mobile/src/features/profile/licences/notices.json"),
  `${JSON.stringify({ maps, fonts, libraries }, null, 2)}\n`,
);
