import { useEffect, useEffectEvent } from "react";

import type { UseWheel } from "./use-wheel";

const PIXELS_PER_DOUBLING = 240;
/** A pinch on a trackpad arrives as a wheel with the control key down, in much smaller steps. */
const PINCH_GAIN = 4;
const PIXELS_PER_LINE = 32;
const REST_MS = 140;

export const useWheel: UseWheel = (view, onZoom, onRest) => {
  const zoom = useEffectEvent(onZoom);
  const rest = useEffectEvent(onRest);
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    let restTimer: ReturnType<typeof setTimeout>;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pixels = event.deltaY * (event.deltaMode === 0 ? 1 : PIXELS_PER_LINE);
      const doublings = (-pixels * (event.ctrlKey ? PINCH_GAIN : 1)) / PIXELS_PER_DOUBLING;
      zoom(2 ** doublings, { x: event.clientX - left, y: event.clientY - top });
      clearTimeout(restTimer);
      restTimer = setTimeout(() => rest(), REST_MS);
    };
    element.addEventListener("wheel", onWheel, { passive: false });
    return () => {
      element.removeEventListener("wheel", onWheel);
      clearTimeout(restTimer);
    };
  }, [view]);
};
