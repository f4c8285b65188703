import type { DocumentPickerAsset } from "expo-document-picker";

import { browserFile } from "./browser-files";
import type { Selection } from "./selection";

export function selectionOf(assets: readonly DocumentPickerAsset[]): Selection {
  return {
    files: assets.flatMap(({ file }) => (file ? [browserFile(file)] : [])),
    release: () => assets.forEach(({ uri }) => URL.revokeObjectURL(uri)),
  };
}
