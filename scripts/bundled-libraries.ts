import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

export const ROOT = join(import.meta.dirname, "..");

/** What the app and its packages depend on directly at run time. */
export function bundledLibraries(): string[] {
  const workspaces = [
    "apps/mobile",
    ...readdirSync(join(ROOT, "packages"), { withFileTypes: true })
      .filter((entry) => entry.isDirectory())
      .map(({ name }) => `packages/${name}`),
  ];
  const names = workspaces.flatMap((workspace) =>
    Object.keys(
      JSON.parse(readFileSync(join(ROOT, workspace, "package.json"), "utf8")).dependencies ?? {},
    ),
  );
  return [...new Set(names)].filter((name) => !name.startsWith("@route-receipt/")).sort();
}
