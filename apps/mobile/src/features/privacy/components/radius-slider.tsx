import Slider from "@react-native-community/slider";
import { printNumber, ZONE_RADIUS_M } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/src/components/icon-button";
import { Label } from "@/src/components/label";
import { useTheme } from "@/src/components/theme/theme-scope";

const STEP_M = 50;

type Props = { radiusM: number; onChange: (radiusM: number) => void };

export function RadiusSlider({ radiusM, onChange }: Props) {
  const { t } = useTranslation("privacy");
  const { colours } = useTheme();
  const { min, max } = ZONE_RADIUS_M;
  const reading = t("metres", { metres: printNumber(radiusM) });
  return (
    <View>
      <View className="flex-row items-baseline justify-between">
        <Label size="caption" tone="muted">
          {t("editor.radius")}
        </Label>
        <Label size="strong" aria-live="polite">
          {reading}
        </Label>
      </View>
      <View className="-mx-2 flex-row items-center">
        <IconButton
          label={t("editor.smaller")}
          icon="remove"
          disabled={radiusM <= min}
          onPress={() => onChange(Math.max(min, radiusM - STEP_M))}
        />
        <Slider
          aria-label={t("editor.radius")}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={radiusM}
          aria-valuetext={reading}
          style={{ flex: 1, height: 44 }}
          minimumValue={min}
          maximumValue={max}
          step={STEP_M}
          value={radiusM}
          onValueChange={(value) => onChange(Math.round(value))}
          minimumTrackTintColor={colours.accent}
          maximumTrackTintColor={colours.raised}
          thumbTintColor={colours.accent}
          tapToSeek
        />
        <IconButton
          label={t("editor.larger")}
          icon="add"
          disabled={radiusM >= max}
          onPress={() => onChange(Math.min(max, radiusM + STEP_M))}
        />
      </View>
    </View>
  );
}
