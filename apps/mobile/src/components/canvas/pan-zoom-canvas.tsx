import type { Camera, Drawing, Size, Viewport } from "@route-receipt/wall";
import { Canvas, Image, Picture } from "@shopify/react-native-skia";
import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
} from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useSize } from "@/src/lib/use-size";

import { Layer } from "./layer";
import { recordPicture } from "./paint";
import { type Roam, WORLD_ROAM } from "./pose";
import { type CameraEvents, useCamera } from "./use-camera";
import { type Draw, useSnapshots } from "./use-snapshots";
import { useWheel } from "./use-wheel";

export type PanZoomHandle = {
  fit(): void;
  moveTo(camera: Camera): void;
  zoomBy(factor: number): void;
};

type Props = CameraEvents & {
  label: string;
  background: string;
  /** A new function repaints, and the camera stays. */
  draw: Draw;
  /** A new function, or a new size, moves the camera there. */
  home: (size: Size) => Camera;
  roam?: Roam;
  /** A few marks over the picture, redrawn at once. */
  overlay?: (viewport: Viewport) => Drawing;
  onSettle?: (viewport: Viewport) => void;
  ref?: Ref<PanZoomHandle>;
  /** Fixed on top. */
  children?: ReactNode;
};

/** Painted beyond each edge, in points, so that a short drag uncovers no blank. */
const OVERSCAN = 40;

/** Fills its parent with a drawing that can be panned and zoomed. A gesture moves finished pictures and paints nothing. */
export function PanZoomCanvas({ children, ...stage }: Props) {
  const [size, onLayout] = useSize();
  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: stage.background }}
      onLayout={onLayout}
    >
      {size && <Stage {...stage} size={size} />}
      {children}
    </View>
  );
}

function Stage(props: Omit<Props, "children"> & { size: Size }) {
  const {
    label,
    background,
    draw,
    home: homeFor,
    roam = WORLD_ROAM,
    overlay,
    onSettle,
    ref,
    size,
  } = props;
  const home = useMemo(() => homeFor(size), [homeFor, size]);
  const { pose, gesture, viewport, isMoving, zoomBy, moveTo, turnWheel, rest } = useCamera({
    ...props,
    home,
    roam,
  });
  useImperativeHandle(ref, () => ({ fit: () => moveTo(home), moveTo, zoomBy }));

  const view = useRef<View>(null);
  useWheel(view, turnWheel, rest);
  const reportSettled = useEffectEvent((at: Viewport) => onSettle?.(at));
  useEffect(() => reportSettled(viewport), [viewport]);

  const painted = useMemo(
    () => ({
      ...viewport,
      width: viewport.width + 2 * OVERSCAN,
      height: viewport.height + 2 * OVERSCAN,
      overscan: OVERSCAN,
    }),
    [viewport],
  );
  const snapshots = useSnapshots(draw, painted, background, isMoving);
  const picture = useMemo(
    () => overlay && recordPicture(overlay(painted), painted),
    [overlay, painted],
  );
  const newest = snapshots.at(-1);
  const isSharp =
    !isMoving && newest?.isWhole && newest.draw === draw && newest.viewport === painted;

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={view}
        accessible
        role="img"
        aria-label={label}
        aria-busy={!isSharp}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Canvas style={size} pointerEvents="none">
          {snapshots.map(({ serial, image, viewport: at }) => (
            <Layer key={serial} painted={at} pose={pose} size={size} holds={image}>
              <Image image={image} x={0} y={0} width={at.width} height={at.height} fit="fill" />
            </Layer>
          ))}
          {picture && (
            <Layer painted={painted} pose={pose} size={size} holds={picture}>
              <Picture picture={picture} />
            </Layer>
          )}
        </Canvas>
      </View>
    </GestureDetector>
  );
}
