import type { Drawing } from "@route-receipt/receipt";
import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { Label } from "@/src/components/label";
import { HEADER_HEIGHT } from "@/src/components/screen";
import { useSettings } from "@/src/features/settings/hooks/use-settings";

import { CUT_MS, fedLength, feedStops, STEP_MS } from "./feed";
import { type PrinterEffects, startPrinterEffects } from "./printer-effects";
import { PrinterFace, SLOT_RISE, SlotShadow } from "./printer-face";
import { Paper } from "../components/paper";
import { PAPER_MARGIN, usePaperWidth } from "../hooks/use-paper-width";

type Props = { drawing: Drawing; onDone: () => void };

/** Feeds a receipt from a slot at the top of the screen, to exactly where its own screen shows it. */
export function Printer({ drawing, onDone }: Props) {
  const { t } = useTranslation("receipts");
  const { soundOn } = useSettings();
  const { top, bottom } = useSafeAreaInsets();
  const width = usePaperWidth();
  const pointsPerDot = width / drawing.width;
  const stops = useMemo(() => feedStops(drawing.lineStops), [drawing]);
  const effects = useRef<PrinterEffects>(null);
  const fed = useSharedValue(0);
  const fallen = useSharedValue(0);

  const tick = () => effects.current?.tick();
  const cut = () => {
    effects.current?.cut();
    fallen.set(
      withTiming(
        1,
        { duration: CUT_MS, easing: Easing.out(Easing.cubic) },
        (finished) => finished && scheduleOnRN(onDone),
      ),
    );
  };
  const start = useEffectEvent(() => {
    effects.current = startPrinterEffects(soundOn);
    fed.set(
      withTiming(
        1,
        { duration: (stops.length - 1) * STEP_MS, easing: Easing.linear },
        (finished) => finished && scheduleOnRN(cut),
      ),
    );
    return effects.current.stop;
  });
  useEffect(() => start(), []);

  useAnimatedReaction(
    () => Math.floor(fed.get() * (stops.length - 1)),
    (step, previous) => step !== previous && scheduleOnRN(tick),
  );
  const paperStyle = useAnimatedStyle(() => {
    const inside = stops[stops.length - 1] - fedLength(stops, fed.get() * (stops.length - 1));
    return {
      transform: [
        { translateY: fallen.get() * (SLOT_RISE + PAPER_MARGIN) - inside * pointsPerDot },
      ],
    };
  });
  const faceStyle = useAnimatedStyle(() => ({ opacity: 1 - fallen.get() ** 4 }));
  const faceHeight = top + HEADER_HEIGHT;

  return (
    <Pressable
      role="button"
      aria-label={t("printing")}
      accessibilityHint={t("skipPrinting")}
      onPress={onDone}
      className="absolute inset-0 bg-desk"
    >
      <View className="absolute inset-x-0 items-center" style={{ bottom: bottom + 24 }}>
        <Label size="small">{t("skipPrinting")}</Label>
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, faceStyle]}>
        <PrinterFace height={faceHeight} slotWidth={width} />
      </Animated.View>
      <View
        className="flex-1 items-center overflow-hidden"
        style={{ marginTop: faceHeight - SLOT_RISE }}
      >
        <Animated.View style={paperStyle}>
          <Paper drawing={drawing} width={width} />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, faceStyle]}>
          <SlotShadow width={width} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
