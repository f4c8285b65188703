import type { Size, Viewport } from "@route-receipt/wall";
import { Group } from "@shopify/react-native-skia";
import { type ReactNode, useEffect } from "react";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";

import { placeUnder, type Pose } from "./pose";

type Props = {
  painted: Viewport;
  pose: SharedValue<Pose>;
  size: Size;
  /** What the children draw, freed once they are gone. */
  holds: { dispose(): void };
  children: ReactNode;
};

/** Long enough for the last frame that used it to be drawn. */
const FREE_AFTER_MS = 500;

/** Keeps something that was painted for one viewport in its place as the camera moves. */
export function Layer({ painted, pose, size, holds, children }: Props) {
  const transform = useDerivedValue(() => {
    const { x, y, scale } = placeUnder(painted, pose.get(), size);
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  useEffect(() => () => void setTimeout(() => holds.dispose(), FREE_AFTER_MS), [holds]);
  return <Group transform={transform}>{children}</Group>;
}
