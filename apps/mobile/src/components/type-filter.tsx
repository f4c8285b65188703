import { WORKOUT_TYPES, type WorkoutType } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { TYPE_ICONS } from "./icon";
import { Pill } from "./pill";

type Props = {
  /** Empty means all. */
  chosen: readonly WorkoutType[];
  onChange: (chosen: WorkoutType[]) => void;
  types?: readonly WorkoutType[];
};

export function TypeFilter({ chosen, onChange, types = WORKOUT_TYPES }: Props) {
  const { t } = useTranslation();
  const toggle = (toggled: WorkoutType) =>
    onChange(types.filter((type) => chosen.includes(type) !== (type === toggled)));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="grow gap-1.5 px-4"
    >
      <Pill label={t("allTypes")} on={chosen.length === 0} onPress={() => onChange([])} />
      {types.map((type) => (
        <Pill
          key={type}
          label={t(`types.${type}`)}
          icon={TYPE_ICONS[type]}
          on={chosen.includes(type)}
          onPress={() => toggle(type)}
        />
      ))}
    </ScrollView>
  );
}
