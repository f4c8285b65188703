import { sleep } from "./sleep";

const SLICE_MS = 24;

/**
 * Awaited often, it hands the thread back to the screen once in each slice of time.
 * `beforeTurn` is the place to publish progress.
 */
export function createBreather(): (beforeTurn?: () => void) => Promise<void> {
  let sliceEndMs = performance.now() + SLICE_MS;
  return async (beforeTurn) => {
    if (performance.now() < sliceEndMs) return;
    beforeTurn?.();
    await sleep();
    sliceEndMs = performance.now() + SLICE_MS;
  };
}
