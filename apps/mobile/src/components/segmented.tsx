import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "./icon";
import { Label } from "./label";
import { useTheme } from "./theme/theme-scope";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string; locked?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Gives the track a colour that shows on a card. */
  inCard?: boolean;
};

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  inCard = false,
}: Props<Value>) {
  const { t } = useTranslation();
  const isDark = useTheme().scheme === "dark";
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-card px-1 ${inCard ? "bg-raised" : "bg-card"}`}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        const tone = !isChosen ? "muted" : isDark ? "accent" : "on-accent";
        const surface = !isChosen ? "bg-transparent" : isDark ? "bg-chrome" : "bg-accent";
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.locked ? t("proLabel", { label: option.label }) : option.label}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 py-1 active:opacity-70"
          >
            <View
              className={`flex-1 flex-row items-center justify-center gap-1 rounded-[10px] px-1 ${surface}`}
            >
              <Label
                size="small"
                tone={tone}
                className="shrink font-semibold"
                numberOfLines={1}
                confined
                adjustsFontSizeToFit
              >
                {option.label}
              </Label>
              {option.locked && <Icon name="lock-closed" size={11} tone={tone} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
