import { drawPoster, POSTER_SIZE, type PosterOptions, type WallRoute } from "@route-receipt/wall";
import type { SkImage } from "@shopify/react-native-skia";

import { loadSkia } from "@/src/lib/skia";

export type PosterDesign = Omit<PosterOptions, "freeMark" | "atlas">;

type Job = PosterOptions & { scale: number; signal?: AbortSignal };

export async function renderPoster<Encoded>(
  routes: readonly WallRoute[],
  { scale, signal, ...options }: Job,
  encode: (image: SkImage) => Encoded,
): Promise<Encoded> {
  await loadSkia();
  const { paintImage } = await import("@/src/components/canvas/paint");
  const drawing = await drawPoster(routes, options);
  const image = await paintImage(drawing, { ...POSTER_SIZE, pixelRatio: scale, signal });
  try {
    return encode(image);
  } finally {
    image.dispose();
  }
}
