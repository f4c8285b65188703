import { useNavigation } from "@react-navigation/native";
import {
  printClock,
  printDistance,
  printFigure,
  tempoOf,
  wallClock,
  type Workout,
} from "@route-receipt/workout";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "@/src/components/icon";
import { Label } from "@/src/components/label";
import { Tag } from "@/src/components/tag";
import { useTheme } from "@/src/components/theme/theme-scope";
import { Paper } from "@/src/features/receipts/components/paper";
import { useReceipt } from "@/src/features/receipts/hooks/use-receipt";
import { useSettings } from "@/src/features/settings/hooks/use-settings";

/** Enough of the standard receipt to show its route. */
const PAPER = { width: 208, height: 280 };

type Props = { workout: Workout };

export function ReceiptCard({ workout }: Props) {
  const { t } = useTranslation(["home", "common"]);
  const navigation = useNavigation();
  const { units } = useSettings();
  const receipt = useReceipt({ kind: "workout", workoutId: workout.id });

  const type = t(`common:types.${workout.type}`);
  const title = workout.distanceM
    ? t("cardTitle", { type, distance: printDistance(workout.distanceM, units) })
    : type;
  const start = wallClock(workout.startMs, workout.utcOffsetMinutes);
  const tempo = tempoOf(workout, units);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Receipt", { workoutId: workout.id })}
      className="overflow-hidden rounded-card bg-card active:opacity-80"
    >
      <View className="flex-row items-center gap-3 p-3.5">
        <View
          className="w-1 self-stretch rounded-full"
          style={{ backgroundColor: useTheme().typeColours[workout.type] }}
        />
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Label size="heading">{title}</Label>
            <Label size="small" tone="muted">
              {t("startedAt", { time: start.format(t("common:dates.time")) })}
            </Label>
          </View>
          <View className="flex-row flex-wrap gap-1.5">
            <Tag icon="stopwatch-outline" label={printClock(workout.activeSeconds)} />
            {tempo && <Tag icon="speedometer-outline" label={printFigure(tempo)} />}
          </View>
        </View>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </View>
      <View className="items-center bg-desk pt-3">
        <View style={PAPER}>
          {receipt && (
            <Paper drawing={receipt.drawing} width={PAPER.width} maxHeight={PAPER.height} />
          )}
        </View>
      </View>
    </Pressable>
  );
}
