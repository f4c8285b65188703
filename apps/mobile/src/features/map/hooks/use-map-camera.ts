import type { Size, Viewport } from "@route-receipt/wall";
import type { Bounds, Circle } from "@route-receipt/workout";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";

import type { PanZoomHandle } from "@/src/components/canvas/pan-zoom-canvas";

import {
  boundsAround,
  boundsOfScene,
  cameraOn,
  hasStrayed,
  pointOf,
  type Scene,
} from "../domain/scene";

/** Opens on the scene, then moves only to follow the position, to a new focus, or for the user. */
export function useMapCamera(scene: Scene, focus: Circle | null | undefined) {
  const { position } = scene;
  const canvas = useRef<PanZoomHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isFollowing, setFollowing] = useState(true);

  // The scene may be empty at first, while its data loads or the first fix is on its way.
  const [opening, setOpening] = useState<Bounds | null>(null);
  if (!opening) {
    const subject = focus ?? position;
    const bounds = subject ? boundsAround(subject) : boundsOfScene(scene);
    if (bounds) setOpening(bounds);
  }

  // The canvas goes home whenever its size changes, and a keyboard must not lose the user's place.
  const lastRest = useRef<{ opening: Bounds | null; viewport: Viewport }>(null);
  const home = useCallback(
    (size: Size) =>
      lastRest.current?.opening === opening ? lastRest.current.viewport : cameraOn(opening, size),
    [opening],
  );

  const restingViewport = () => (lastRest.current?.opening === opening ? viewport : null);
  const show = (bounds: Bounds | null) =>
    viewport && canvas.current?.moveTo(cameraOn(bounds, viewport, viewport.x));

  const showFocus = useEffectEvent(() => focus && restingViewport() && show(boundsAround(focus)));
  useEffect(() => void showFocus(), [focus?.lat, focus?.lon]);

  useEffect(() => {
    if (
      position &&
      isFollowing &&
      viewport &&
      lastRest.current?.viewport === viewport &&
      hasStrayed(position, viewport)
    )
      canvas.current?.moveTo({ ...pointOf(position, viewport.x), scale: viewport.scale });
  }, [position, isFollowing, viewport]);

  return {
    canvas,
    home,
    viewport,
    isFollowing,
    onSettle(at: Viewport) {
      lastRest.current = { opening, viewport: at };
      setViewport(at);
    },
    onGesture: () => setFollowing(false),
    follow: () => setFollowing(true),
    fit: () => show(boundsOfScene(scene)),
    zoomBy(factor: number) {
      canvas.current?.zoomBy(factor);
      // The canvas reports this as a gesture, but the dot has not been left.
      setFollowing(isFollowing);
    },
  };
}
