import type { PeriodKind } from "@route-receipt/workout";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./icon-button";

type Props = {
  kind: PeriodKind;
  onStep: (steps: number) => void;
  isAtLatest: boolean;
  children: ReactNode;
};

/** Arrows on either side of a period's name. */
export function Stepper({ kind, onStep, isAtLatest, children }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <IconButton label={t(`previous.${kind}`)} icon="chevron-back" onPress={() => onStep(-1)} />
      <View className="flex-1 items-center">{children}</View>
      <IconButton
        label={t(`next.${kind}`)}
        icon="chevron-forward"
        disabled={isAtLatest}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
