import { type Drawing, toSvg } from "@route-receipt/receipt";

/** view-shot loses transparency in a browser, so the SVG goes straight onto a canvas. */
export async function capturePng(drawing: Drawing, pixelsPerDot: number): Promise<Uint8Array> {
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([toSvg(drawing)], { type: "image/svg+xml" }));
  await image.decode().finally(() => URL.revokeObjectURL(image.src));

  const canvas = new OffscreenCanvas(
    Math.round(drawing.width * pixelsPerDot),
    Math.round(drawing.height * pixelsPerDot),
  );
  // Asking to read keeps the canvas off the GPU, where thousands of small shapes are slower.
  canvas
    .getContext("2d", { willReadFrequently: true })
    ?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}

export function CaptureStage() {
  return null;
}
