import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import { expect, test } from "vitest";

registerDynamicLanguage({ kotlin, swift });

const APP_FOLDER = join(import.meta.dirname, "../..");

const SOURCES = ["modules", "plugins"].flatMap((folder) =>
  readdirSync(join(APP_FOLDER, folder), { recursive: true, encoding: "utf8" })
    .filter((path) => /\.(swift|kt)$/.test(path))
    .map((path) => join(folder, path)),
);

/** The parser makes up a missing bracket, with no width, and reports no error. */
function faultsIn(node: SgNode): string[] {
  const { start, end } = node.range();
  const isMadeUp = start.index === end.index && /^[)\]}]$/.test(`${node.kind()}`);
  return node.kind() === "ERROR" || isMadeUp
    ? [`line ${start.line + 1}: ${node.text() || `missing ${node.kind()}`}`]
    : node.children().flatMap(faultsIn);
}

const faultsOf = (path: string, source: string) =>
  faultsIn(parse(path.endsWith(".kt") ? "kotlin" : "swift", source).root());

test.each(SOURCES)("%s parses", (path) => {
  expect(faultsOf(path, readFileSync(join(APP_FOLDER, path), "utf8"))).toEqual([]);
});

test.each(SOURCES)("%s would not parse without its last brace", (path) => {
  const source = readFileSync(join(APP_FOLDER, path), "utf8");
  expect(faultsOf(path, source.slice(0, source.lastIndexOf("}")))).not.toEqual([]);
});
