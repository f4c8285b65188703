import type { Drawing, Viewport } from "@route-receipt/wall";
import type { SkImage } from "@shopify/react-native-skia";
import { useEffect, useRef, useState } from "react";
import { PixelRatio } from "react-native";

import { paintImage } from "./paint";

export type Draw = (viewport: Viewport) => Drawing | Promise<Drawing>;

type Snapshot = {
  serial: number;
  image: SkImage;
  draw: Draw;
  viewport: Viewport;
  isWhole: boolean;
};

/** A new drawing shows what it has after this long, and again each time the wait has tripled. */
const FIRST_GLIMPSE_MS = 60;

let nextSerial = 0;

/**
 * Paints the drawing wherever the camera rests, and stops while it moves. Gives the pictures to show,
 * back to front: the widest one so far, which fills the edges during a gesture, and the newest.
 */
export function useSnapshots(
  draw: Draw,
  viewport: Viewport,
  background: string,
  isMoving: boolean,
): Snapshot[] {
  const [snapshots, setSnapshots] = useState<Snapshot[]>([]);
  const [fault, setFault] = useState<{ error: unknown }>();
  const lastWhole = useRef<Draw>(null);

  useEffect(() => {
    if (isMoving) return;
    const painting = new AbortController();
    const { signal } = painting;
    const show = (image: SkImage, isWhole: boolean) => {
      const newest = { serial: nextSerial++, image, draw, viewport, isWhole };
      if (isWhole) lastWhole.current = draw;
      setSnapshots((shown) => [...backdropFor(newest, shown), newest]);
    };

    const startMs = performance.now();
    // After a gesture the old picture, blurred, is better than half of the new one.
    let glimpseAfterMs = lastWhole.current === draw ? Infinity : FIRST_GLIMPSE_MS;
    const onSlice = (copy: () => SkImage) => {
      const waitedMs = performance.now() - startMs;
      if (waitedMs < glimpseAfterMs) return;
      glimpseAfterMs = 3 * waitedMs;
      show(copy(), false);
    };

    (async () => {
      const drawing = await draw(viewport);
      if (signal.aborted) return;
      const pixelRatio = PixelRatio.get();
      const image = await paintImage(drawing, {
        ...viewport,
        pixelRatio,
        background,
        signal,
        onSlice,
      });
      show(image, true);
    })().catch((error: unknown) => signal.aborted || setFault({ error }));
    return () => painting.abort();
  }, [draw, viewport, background, isMoving]);

  if (fault) throw fault.error;
  return snapshots;
}

function backdropFor(newest: Snapshot, shown: Snapshot[]): Snapshot[] {
  return shown
    .filter(
      ({ draw, isWhole, viewport }) =>
        isWhole && draw === newest.draw && viewport.scale <= newest.viewport.scale,
    )
    .slice(0, 1);
}
