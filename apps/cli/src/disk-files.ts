import {
  closeSync,
  existsSync,
  openSync,
  readdirSync,
  readSync,
  realpathSync,
  statSync,
} from "node:fs";
import { dirname, join, sep } from "node:path";

import type { Skip, SourceFile } from "@route-receipt/workout-files";

import { systemMessage } from "./terminal";

const HEALTH_ROUTES_FOLDER = "workout-routes";

const nameOf = (path: string): string => path.split(sep).join("/");

/** Opens the file for each read, so that a folder of thousands holds no descriptors. */
function readRange(path: string, offset: number, length: number): Uint8Array {
  const descriptor = openSync(path, "r");
  try {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
  } finally {
    closeSync(descriptor);
  }
}

function diskFile(path: string, size: number, incidental: boolean): SourceFile {
  async function read(offset: number, length: number): Promise<Uint8Array> {
    try {
      return readRange(path, offset, length);
    } catch (error) {
      throw new Error(systemMessage(error));
    }
  }
  return { name: nameOf(path), size, incidental, read };
}

/** The files at and under the paths, each once. */
export function findFiles(paths: readonly string[]): { files: SourceFile[]; skipped: Skip[] } {
  const files: SourceFile[] = [];
  const skipped: Skip[] = [];
  const seen = new Set<string>();

  function visit(path: string, incidental: boolean): void {
    try {
      const stats = statSync(path);
      if (!stats.isFile() && !stats.isDirectory()) {
        if (incidental) return;
        throw new Error("not a file or folder");
      }
      const realPath = realpathSync(path);
      if (seen.has(realPath)) return;
      seen.add(realPath);

      if (stats.isFile()) files.push(diskFile(path, stats.size, incidental));
      else {
        const visible = readdirSync(path).filter((name) => !name.startsWith("."));
        for (const name of visible.sort()) visit(join(path, name), true);
      }
    } catch (error) {
      skipped.push({ file: nameOf(path), reason: "unreadable", detail: systemMessage(error) });
    }
  }

  for (const path of paths) visit(path, false);
  // Naming a Health export's XML is enough: its routes lie beside it.
  for (const path of paths.filter((named) => /\.xml$/i.test(named))) {
    const routes = join(dirname(path), HEALTH_ROUTES_FOLDER);
    if (existsSync(routes)) visit(routes, true);
  }
  return { files, skipped };
}
