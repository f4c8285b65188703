import { getDocumentAsync } from "expo-document-picker";

import { selectionOf } from "./open-assets";
import type { Selection } from "./selection";

/** Null if the user backs out. Any file can be picked, since phones know no type for FIT or TCX. */
export async function pickFiles(): Promise<Selection | null> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return assets?.length ? selectionOf(assets) : null;
}
