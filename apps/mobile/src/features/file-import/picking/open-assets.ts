import type { SourceFile } from "@route-receipt/workout-files";
import type { DocumentPickerAsset } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";

import type { Selection } from "./selection";

function sourceOf(name: string, file: File): SourceFile {
  async function read(offset: number, length: number): Promise<Uint8Array> {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  }
  return { name, size: file.size, read };
}

/** The picker hands over copies in the cache. They hold whole routes, so they do not stay there. */
export function selectionOf(assets: readonly DocumentPickerAsset[]): Selection {
  const copies = assets.map(({ uri }) => new File(uri));
  return {
    files: copies.map((copy, index) => sourceOf(assets[index].name, copy)),
    release: () => copies.filter(({ exists }) => exists).forEach((copy) => copy.delete()),
  };
}
