import type { SourceFile } from "@route-receipt/workout-files";

import { blobRanges } from "@/src/lib/blob-ranges";

export function browserFile(file: File): SourceFile {
  return { name: file.name, size: file.size, read: blobRanges(file) };
}

async function filesUnder(entry: FileSystemEntry): Promise<SourceFile[]> {
  if (entry.isFile) {
    const file = await new Promise<File>((...settle) =>
      (entry as FileSystemFileEntry).file(...settle),
    );
    return [{ ...browserFile(file), name: entry.fullPath.slice(1), incidental: true }];
  }
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  let files: SourceFile[] = [];
  // A folder is listed a hundred entries at a time.
  for (;;) {
    const page = await new Promise<FileSystemEntry[]>((...settle) => reader.readEntries(...settle));
    if (page.length === 0) return files;
    files = files.concat(...(await Promise.all(page.map(filesUnder))));
  }
}

/** Must be called during the drop event, after which its items are gone. */
export async function droppedFiles({ items }: DataTransfer): Promise<SourceFile[]> {
  const found = Array.from(items, async (item) => {
    const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
    if (entry?.isDirectory) return filesUnder(entry);
    return file ? [browserFile(file)] : [];
  });
  return (await Promise.all(found)).flat();
}
