import { selectRoutes, type WallFilter, type WallRoute } from "@route-receipt/wall";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Pill } from "@/src/components/pill";

import { CitySheet } from "./city-sheet";
import { FilterSheet } from "./filter-sheet";
import { useWording } from "../hooks/use-wording";

type Props = {
  all: readonly WallRoute[];
  filter: WallFilter;
  onChange: (change: WallFilter) => void;
};

export function FilterBar({ all, filter, onChange }: Props) {
  const { t } = useTranslation(["wall", "common"]);
  const wording = useWording();
  const [sheet, setSheet] = useState<"city" | "filter" | null>(null);
  const close = () => setSheet(null);
  const { cityId, types = [], year } = filter;
  const inCity = all.find(({ workout }) => workout.cityId === cityId);
  // The picker's counts are those that each choice would show.
  const inAnyCity = useMemo(
    () => selectRoutes(all, { ...filter, cityId: undefined }),
    [all, filter],
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-1.5 px-4"
    >
      <Pill
        icon="location-outline"
        label={inCity ? wording.city(inCity.workout) : t("cities.all")}
        onPress={() => setSheet("city")}
      />
      <Pill
        icon="funnel-outline"
        label={types.map((type) => t(`common:types.${type}`)).join(", ") || t("filters.allTypes")}
        onPress={() => setSheet("filter")}
      />
      <Pill
        icon="calendar-clear-outline"
        label={year?.toString() ?? t("filters.allYears")}
        onPress={() => setSheet("filter")}
      />
      {sheet === "city" && (
        <CitySheet
          routes={inAnyCity}
          chosenId={cityId}
          onChoose={(chosenId) => {
            close();
            onChange({ cityId: chosenId });
          }}
          onClose={close}
        />
      )}
      {sheet === "filter" && (
        <FilterSheet routes={all} filter={filter} onChange={onChange} onClose={close} />
      )}
    </ScrollView>
  );
}
