import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "@/src/components/icon";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string; locked: boolean; picture: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Swatches<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          aria-label={option.locked ? t("proLabel", { label: option.label }) : option.label}
          onPress={() => onChange(option.value)}
          className={`h-12 w-12 rounded-2xl border-2 p-[3px] active:opacity-70 ${option.value === value ? "border-accent" : "border-card"}`}
        >
          <View aria-hidden className="flex-1 overflow-hidden rounded-xl">
            {option.picture}
          </View>
          {option.locked && (
            <View className="absolute -bottom-0.5 -right-0.5 rounded-full bg-card p-1">
              <Icon name="lock-closed" size={11} tone="muted" />
            </View>
          )}
        </Pressable>
      ))}
    </View>
  );
}
