import type { Camera, Point, Size, Viewport } from "@route-receipt/wall";
import { useLayoutEffect, useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { cameraOf, dragged, type Pose, poseOf, type Roam, zoomed } from "./pose";

export type TouchHandler = (point: Point, viewport: Viewport) => void;

export type CameraEvents = {
  /** At once, when a finger lifts. It may yet turn out to be half of a double tap. */
  onTouch?: TouchHandler;
  onTap?: TouchHandler;
  onDoubleTap?: () => void;
  onLongPress?: TouchHandler;
  /** The user has taken hold of the camera. */
  onGesture?: () => void;
};

type Options = CameraEvents & { size: Size; home: Camera; roam: Roam };

const GLIDE = { duration: 320, easing: Easing.out(Easing.cubic) };
/** A fling carries on for as far as it would go in this time at full speed. */
const FLING_SECONDS = GLIDE.duration / 3000;
const DOUBLE_TAP = { gapMs: 220, factor: 2.5 };
const TAP_SLOP = 10;

/** Moves a camera on the UI thread. React hears only when it starts to move and where it comes to rest. */
export function useCamera({
  size,
  home,
  roam,
  onTouch,
  onTap,
  onDoubleTap,
  onLongPress,
  onGesture,
}: Options) {
  const pose = useSharedValue(poseOf(home));
  const focus = useSharedValue<Point>({ x: 0, y: 0 });
  const [stop, setStop] = useState({ home, camera: home, isMoving: false });
  if (stop.home !== home) setStop({ home, camera: home, isMoving: false });
  useLayoutEffect(() => pose.set(poseOf(home)), [pose, home]);
  const viewport = useMemo(() => ({ ...stop.camera, ...size }), [stop.camera, size]);

  const restAt = (at: Pose) => setStop({ home, camera: cameraOf(at), isMoving: false });
  const takeHold = () => {
    setStop((last) => (last.isMoving ? last : { ...last, isMoving: true }));
    onGesture?.();
  };
  const glideTo = (to: Pose) => {
    "worklet";
    pose.set(
      withTiming(to, GLIDE, (hasArrived) => {
        if (hasArrived) scheduleOnRN(restAt, to);
      }),
    );
  };

  // The JavaScript thread may read a shared value, so taps need not pass through the UI thread.
  const reportTo =
    (handler?: TouchHandler) =>
    ({ x, y }: Point) =>
      handler?.({ x, y }, { ...cameraOf(pose.get()), ...size });
  const tap = () => Gesture.Tap().maxDistance(TAP_SLOP).runOnJS(true);
  const zoomBy = (factor: number, about: Point = { x: size.width / 2, y: size.height / 2 }) => {
    takeHold();
    glideTo(zoomed(pose.get(), factor, about, size, roam));
  };

  const pan = Gesture.Pan()
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onStart(() => scheduleOnRN(takeHold))
    .onChange(({ changeX: x, changeY: y }) => pose.set(dragged(pose.get(), { x, y }, size, roam)))
    .onEnd(({ velocityX, velocityY }) => {
      const fling = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
      glideTo(dragged(pose.get(), fling, size, roam));
    });
  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(takeHold))
    // In a browser the gesture's own focal point is measured from the page, not from the view.
    .onTouchesMove(({ allTouches: [first, second = first] }) => {
      if (first) focus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange }) =>
      pose.set(zoomed(pose.get(), scaleChange, focus.get(), size, roam)),
    )
    .onEnd(() => glideTo(pose.get()));
  const doubleTap = tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP.gapMs)
    .maxDistance(3 * TAP_SLOP)
    .onStart(({ x, y }) => {
      zoomBy(DOUBLE_TAP.factor, { x, y });
      onDoubleTap?.();
    });
  const longPress = Gesture.LongPress()
    .enabled(onLongPress !== undefined)
    .runOnJS(true)
    .onStart(reportTo(onLongPress));
  const gesture = Gesture.Simultaneous(
    tap().onStart(reportTo(onTouch)),
    Gesture.Race(
      Gesture.Simultaneous(pan, pinch),
      longPress,
      Gesture.Exclusive(doubleTap, tap().onStart(reportTo(onTap))),
    ),
  );

  return {
    pose,
    gesture,
    /** Where the camera last came to rest. */
    viewport,
    isMoving: stop.isMoving,
    zoomBy,
    moveTo: (camera: Camera) => glideTo(poseOf(camera)),
    turnWheel: (factor: number, about: Point) => {
      takeHold();
      pose.set(zoomed(pose.get(), factor, about, size, roam));
    },
    rest: () => restAt(pose.get()),
  };
}
