import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { RefObject } from "react";
import type { View } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { withoutMetadata } from "./png";

/** A view as a PNG of an exact size, leaving no file behind. */
export async function photograph(
  view: RefObject<View | null>,
  pixels: { width: number; height: number },
): Promise<Uint8Array> {
  // The default way of capturing gives a blank image for a tall view on iOS.
  const shotUri = await captureRef(view, {
    format: "png",
    result: "tmpfile",
    useRenderInContext: true,
  });
  try {
    // Layout may be a pixel out on some screens, and a printer needs its exact width.
    const source = shotUri.startsWith("file:") ? shotUri : `file://${shotUri}`;
    const image = await ImageManipulator.manipulate(source).resize(pixels).renderAsync();
    const scaled = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
    return withoutMetadata(await scaled.bytes().finally(() => scaled.delete()));
  } finally {
    releaseCapture(shotUri);
  }
}
