import { type Directory, File } from "expo-file-system";

import { paintImage } from "@/src/components/canvas/paint";

import type { Picture } from "./entries";

/** Whole or not at all: the extension may read the folder at any moment. */
async function writePicture(folder: Directory, name: string, picture: Picture): Promise<void> {
  const image = await paintImage(picture.draw(), picture);
  try {
    const draft = new File(folder, `${name}.draft`);
    draft.write(image.encodeToBytes());
    draft.rename(name);
  } finally {
    image.dispose();
  }
}

/** Resolves to whether any was added. One that cannot be written is left for the next refresh. */
export async function addMissingPictures(
  folder: Directory,
  pictures: ReadonlyMap<string, Picture>,
): Promise<boolean> {
  const present = new Set(folder.list().map(({ name }) => name));
  let isAnyAdded = false;
  for (const [name, picture] of pictures) {
    if (present.has(name)) continue;
    try {
      await writePicture(folder, name, picture);
      isAnyAdded = true;
    } catch (error) {
      console.warn("A widget picture was not written.", error);
    }
  }
  return isAnyAdded;
}

export function removeOtherPictures(
  folder: Directory,
  pictures: ReadonlyMap<string, Picture>,
): void {
  for (const file of folder.list()) if (!pictures.has(file.name)) file.delete();
}
