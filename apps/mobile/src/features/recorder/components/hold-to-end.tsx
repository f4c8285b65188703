import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { Icon } from "@/src/components/icon";
import { Label } from "@/src/components/label";
import { useTheme } from "@/src/components/theme/theme-scope";

import { confirmEnd } from "../end-workout";

const HOLD_MS = 1000;
// The fill says how much longer to hold, so it runs even with reduced motion.
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** A plain tap, which is all that a screen reader or a keyboard sends, asks instead. */
export function HoldToEnd({ onEnd }: { onEnd: () => void }) {
  const { t } = useTranslation("recorder");
  const { colours } = useTheme();
  const progress = useSharedValue(0);
  const fill = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return (
    <Pressable
      role="button"
      aria-label={t("holdToEnd")}
      accessibilityHint={t("end.hint")}
      delayLongPress={HOLD_MS}
      onPressIn={() => progress.set(withTiming(1, FILLING))}
      onPressOut={() => progress.set(withTiming(0))}
      onPress={async () => (await confirmEnd()) && onEnd()}
      onLongPress={() => {
        impactAsync(ImpactFeedbackStyle.Heavy).catch(console.warn);
        onEnd();
      }}
      className="min-h-16 flex-1 select-none flex-row items-center justify-center gap-2 overflow-hidden rounded-card border border-border bg-card px-2"
    >
      <Animated.View
        style={[
          {
            position: "absolute",
            top: 0,
            bottom: 0,
            left: 0,
            opacity: 0.25,
            backgroundColor: colours.error,
          },
          fill,
        ]}
      />
      <Icon name="stop" tone="error" size={18} />
      <Label size="strong" tone="error" confined className="shrink text-center">
        {t("holdToEnd")}
      </Label>
    </Pressable>
  );
}
