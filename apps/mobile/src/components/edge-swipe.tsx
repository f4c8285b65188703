import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const EDGE_WIDTH = 32;
const FAR_ENOUGH = 90;

type Props = { onBack: () => void; children: ReactNode };

/** A swipe from the left edge goes back. On iOS the native stack does this itself. */
export function EdgeSwipe({ onBack, children }: Props) {
  const pulled = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ flex: 1, transform: [{ translateX: pulled.get() }] }));
  const swipe = Gesture.Pan()
    .enabled(Platform.OS !== "ios")
    .hitSlop({ left: 0, width: EDGE_WIDTH })
    .activeOffsetX(10)
    .failOffsetY([-20, 20])
    .onUpdate(({ translationX }) => pulled.set(Math.max(0, translationX)))
    .onEnd(({ translationX }, completed) => {
      if (completed && translationX > FAR_ENOUGH) scheduleOnRN(onBack);
      else pulled.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
