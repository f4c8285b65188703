import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/src/components/icon-button";
import { Pill } from "@/src/components/pill";
import { Row } from "@/src/components/row";

import type { NamedPlace } from "../data/surroundings";
import { useHidePlace } from "../hooks/use-zones";

type Props = { place: NamedPlace; onShow: () => void };

export function SuggestionRow({ place, onShow }: Props) {
  const { t } = useTranslation(["privacy", "common"]);
  const { mutate: hide, isPending, isSuccess } = useHidePlace();
  const words = { city: place.cityName ?? t("common:unknownCity"), count: place.workoutCount };
  return (
    <Row
      detail={words.city}
      title={t("suggestions.workouts", words)}
      trailing={
        <View className="flex-row items-center gap-1">
          <IconButton label={t("suggestions.show", words)} icon="map-outline" onPress={onShow} />
          <Pill
            label={t("suggestions.hide")}
            onPress={() => {
              if (!isPending && !isSuccess) hide(place);
              onShow();
            }}
          />
        </View>
      }
    />
  );
}
