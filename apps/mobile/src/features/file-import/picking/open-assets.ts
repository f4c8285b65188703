import type { SourceFile } from "@route-receipt/workout-files";
import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

import { readFileRange } from "@/src/lib/read-file-range";

import type { Selection } from "./selection";

function sourceOf(name: string, file: File): SourceFile {
  return {
    name,
    size: file.size,
    read: async (offset, length) => readFileRange(file, offset, length),
  };
}

/** The picker hands over copies in the cache. They hold whole routes, so they do not stay there. */
export function selectionOf(assets: readonly DocumentPickerAsset[]): Selection {
  const copies = assets.map(({ uri }) => new File(uri));
  return {
    files: copies.map((copy, index) => sourceOf(assets[index].name, copy)),
    release: () => copies.filter(({ exists }) => exists).forEach((copy) => copy.delete()),
  };
}
