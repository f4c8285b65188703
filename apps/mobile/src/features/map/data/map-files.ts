import type { ReadRange } from "@route-receipt/wall/basemap";
import type { DocumentPickerAsset } from "expo-document-picker";

export type PackFile = { name: string; sizeBytes: number; read: ReadRange };

/** A file that the user has picked. It is the app's only once it is kept. */
export type PickedFile = {
  read: ReadRange;
  keep: (name: string) => Promise<void>;
  /** Lets go of it, kept or not. */
  release: () => void;
};

/** Where a platform keeps the bundled map and the user's street packs. */
export type MapFiles = {
  readWorld: ReadRange;
  listPacks: () => Promise<PackFile[]>;
  openPicked: (asset: DocumentPickerAsset) => PickedFile;
  removePack: (name: string) => Promise<void>;
};

export const PACK_FOLDER = "street-packs";
