import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const ROOT = process.env.GENERATED ?? join(import.meta.dirname, "../..");

/** A file of the prebuilt projects (ios/…, android/…) or of the exported bundles (dist/…). */
export function readGenerated(path: string): string {
  return readFileSync(join(ROOT, path), "utf8");
}

export function listGenerated(folder: string): string[] {
  return readdirSync(join(ROOT, folder), { recursive: true, encoding: "utf8" }).map((path) =>
    join(folder, path),
  );
}
