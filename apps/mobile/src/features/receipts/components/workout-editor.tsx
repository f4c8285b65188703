import { type Workout, WORKOUT_TYPES } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TYPE_ICONS } from "@/src/components/icon";
import { Label } from "@/src/components/label";
import { Pill } from "@/src/components/pill";
import { SwitchRow } from "@/src/components/row";
import { Sheet } from "@/src/components/sheet";
import { useChangeType, useSetHidden } from "@/src/features/workouts/hooks/use-workouts";

type Props = { workout: Workout; onClose: () => void };

export function WorkoutEditor({ workout, onClose }: Props) {
  const { t } = useTranslation(["receipts", "common"]);
  const changeType = useChangeType(workout.id);
  const setHidden = useSetHidden(workout.id);
  return (
    <Sheet title={t("edit.title")} onClose={onClose}>
      <Label size="caption" tone="muted">
        {t("edit.type")}
      </Label>
      <View className="mb-2 flex-row flex-wrap gap-x-1.5">
        {WORKOUT_TYPES.map((type) => (
          <Pill
            key={type}
            icon={TYPE_ICONS[type]}
            label={t(`common:types.${type}`)}
            on={type === workout.type}
            onPress={() => changeType(type)}
          />
        ))}
      </View>
      <SwitchRow
        icon="eye-off-outline"
        title={t("edit.hide")}
        detail={t("edit.hideDetail")}
        on={workout.hidden}
        onChange={setHidden}
      />
      <Label size="small" tone="muted" className="mt-2">
        {t("edit.source", { source: workout.sourceApp })}
      </Label>
    </Sheet>
  );
}
